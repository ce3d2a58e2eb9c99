import { tex, type Lessons } from '../core/move';

export const DIFFERENTIATION_LESSONS: Lessons = {
  'power rule': {
    title: 'Differentiating powers',
    askedBy: /power rule|what (?:is|are) (?:an? |the )?derivative|differentiation/i,
    idea: 'A derivative gives the slope of a graph at each point. For a power, bring the exponent down as a factor and lower it by one. A sum is differentiated term by term, a constant factor stays, and a constant term drops out because it never changes.',
    examples: [
      [
        tex`Start with $\frac{d}{dt}(2t^7 - 9t + 11)$.`,
        tex`Take each term in turn: $2 \times 7t^6 - 9$.`,
        'Tidy up: $14t^6 - 9$.',
      ],
      [
        tex`Start with $\frac{d}{dz}(3z^8 + 13z)$.`,
        tex`Take each term in turn: $3 \times 8z^7 + 13$.`,
        'Tidy up: $24z^7 + 13$.',
      ],
    ],
  },
  'product rule': {
    title: 'The product rule',
    askedBy: /product rule/i,
    idea: "When two changing quantities are multiplied, each changes the product in turn while the other is held still. That gives two terms: $(uv)' = u'v + uv'$.",
    examples: [
      [
        tex`Start with $\frac{d}{dt}(t^5 \cos t)$.`,
        tex`Differentiate one factor at a time: $5t^4 \cos t + t^5(-\sin t)$.`,
        tex`Tidy up: $5t^4 \cos t - t^5 \sin t$.`,
      ],
      [tex`Start with $\frac{d}{dz}(z^7 e^z)$.`, 'Differentiate one factor at a time: $7z^6 e^z + z^7 e^z$.'],
    ],
  },
  'quotient rule': {
    title: 'The quotient rule',
    askedBy: /quotient/i,
    idea: tex`A fraction grows when its top grows and shrinks when its bottom grows, so the two effects have opposite signs: $\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$. The order in the numerator matters.`,
    examples: [
      [
        tex`Start with $\frac{d}{dt}\left(\frac{3t}{t + 7}\right)$.`,
        tex`Apply the rule: $\frac{3(t + 7) - 3t}{(t + 7)^2}$.`,
        tex`Tidy up: $\frac{21}{(t + 7)^2}$.`,
      ],
      [
        tex`Start with $\frac{d}{dz}\left(\frac{z}{z - 9}\right)$.`,
        tex`Apply the rule: $\frac{(z - 9) - z}{(z - 9)^2}$.`,
        tex`Tidy up: $\frac{-9}{(z - 9)^2}$.`,
      ],
    ],
  },
  'chain rule': {
    title: 'Standard derivatives and the chain rule',
    askedBy: /chain rule|inside/i,
    idea: 'Each basic function has a standard derivative. When one function is inside another, their rates of change multiply: differentiate the outside, leaving the inside as it is, then multiply by the derivative of the inside.',
    examples: [
      [
        tex`Start with $\frac{d}{dt}\left((7t^2 + 1)^5\right)$.`,
        tex`Outside first, times the derivative of the inside: $5(7t^2 + 1)^4 \times 14t$.`,
        'Tidy up: $70t(7t^2 + 1)^4$.',
      ],
      [
        tex`Start with $\frac{d}{dz}\left(\cos(9z)\right)$.`,
        tex`Outside first, times the derivative of the inside: $-\sin(9z) \times 9$.`,
        tex`Tidy up: $-9\sin(9z)$.`,
      ],
    ],
  },
  slopes: {
    title: 'What the derivative says about a curve',
    askedBy: /tangent|stationary|turning point|critical point|maxim|minim|implicit|increasing/i,
    idea: 'The derivative gives the slope of a curve at each point. A tangent has that slope where it touches. Where the slope is zero the curve is level for a moment, and the sign of the slope on either side tells a maximum from a minimum.',
    examples: [
      ['Start with $w = n^2 - 26n$.', tex`Differentiate: $\frac{dw}{dn} = 2n - 26$.`],
      ['Start with $w = k^3 - 147k$.', tex`Differentiate: $\frac{dw}{dk} = 3k^2 - 147$.`],
    ],
  },
};

import type { Concept } from './move';

export interface Lesson {
  title: string;
  /** Words in a student's question that ask for this lesson. */
  askedBy: RegExp;
  idea: string;
  /** Two worked examples, line by line, in case one of them is too like the student's own problem. */
  examples: [string[], string[]];
}

const tex = String.raw;

export const LESSONS: Record<Concept, Lesson> = {
  balance: {
    title: 'Keeping an equation balanced',
    askedBy: /both sides|balanc|other side/i,
    idea: 'An equation says that two amounts are equal. They stay equal if you do the same thing to both, so you can undo what was done to the unknown, one operation at a time and in reverse order, until it stands alone.',
    examples: [
      [
        'Start with $5(n - 2) = 3n + 16$.',
        'Multiply out: $5n - 10 = 3n + 16$.',
        'Subtract $3n$ from both sides: $2n - 10 = 16$.',
        'Add $10$ to both sides: $2n = 26$.',
        'Divide by $2$: $n = 13$.',
      ],
      ['Start with $7k + 9 = 128$.', 'Subtract $9$ from both sides: $7k = 119$.', 'Divide by $7$: $k = 17$.'],
    ],
  },
  quadratic: {
    title: 'Solving a quadratic',
    askedBy: /quadratic|factori[sz]|two (?:solutions|answers|roots)|discriminant/i,
    idea: 'A product is zero only when one of its factors is. So bring everything to one side, write that side as a product, and set each factor to zero. There are usually two solutions, which is also why taking a square root needs both signs. If it will not factorise, the quadratic formula always works.',
    examples: [
      [
        'Start with $n^2 + 4n = 77$.',
        'Bring everything to one side: $n^2 + 4n - 77 = 0$.',
        'Factorise: $(n + 11)(n - 7) = 0$.',
        'One factor is zero: $n = -11$ or $n = 7$.',
      ],
      [
        'Start with $k^2 - k = 156$.',
        'Bring everything to one side: $k^2 - k - 156 = 0$.',
        'Factorise: $(k - 13)(k + 12) = 0$.',
        'One factor is zero: $k = 13$ or $k = -12$.',
      ],
    ],
  },
  inequality: {
    title: 'Solving an inequality',
    askedBy: /flip|revers|inequalit/i,
    idea: 'An inequality is solved like an equation, with one difference. Multiplying or dividing by a negative number mirrors the number line, so the sign reverses: $2 < 5$, but $-2 > -5$. The answer is a range of values, which you can test by trying one of them.',
    examples: [
      [
        'Start with $7 - 3n < 40$.',
        'Subtract $7$ from both sides: $-3n < 33$.',
        'Divide by $-3$ and reverse the sign: $n > -11$.',
      ],
      [
        tex`Start with $9 - 2k \ge 35$.`,
        tex`Subtract $9$ from both sides: $-2k \ge 26$.`,
        tex`Divide by $-2$ and reverse the sign: $k \le -13$.`,
      ],
    ],
  },
  formula: {
    title: 'Changing the subject of a formula',
    askedBy: /subject|rearrang/i,
    idea: 'Treat every other letter as a known number. List what is done to the letter that you want, then undo those operations in reverse order on both sides. If it appears more than once, gather its terms and take it out as a factor first.',
    examples: [
      [
        tex`To make $w$ the subject, start with $p = \frac{3w + q}{5}$.`,
        'Multiply by $5$: $5p = 3w + q$.',
        'Subtract $q$: $5p - q = 3w$.',
        tex`Divide by $3$: $w = \frac{5p - q}{3}$.`,
      ],
      [
        'To make $z$ the subject, start with $j = 7z - k$.',
        'Add $k$: $j + k = 7z$.',
        tex`Divide by $7$: $z = \frac{j + k}{7}$.`,
      ],
    ],
  },
  'adding fractions': {
    title: 'Adding and subtracting fractions',
    askedBy: /common denominator|add\w* fractions|mixed number/i,
    idea: 'The denominator names the size of the pieces, and the numerator counts them. Only pieces of one size can be counted together, so first rewrite the fractions over a common denominator, multiplying the top and the bottom of each by the same number.',
    examples: [
      [
        tex`Start with $\frac{2}{7} + \frac{3}{5}$.`,
        tex`Use a common denominator: $\frac{10}{35} + \frac{21}{35}$.`,
        tex`Add the numerators: $\frac{31}{35}$.`,
      ],
      [
        tex`Start with $\frac{7}{9} - \frac{1}{4}$.`,
        tex`Use a common denominator: $\frac{28}{36} - \frac{9}{36}$.`,
        tex`Subtract the numerators: $\frac{19}{36}$.`,
      ],
    ],
  },
  'multiplying fractions': {
    title: 'Multiplying, dividing and simplifying fractions',
    askedBy: /reciprocal|upside|(?:multipl|divid)\w* (?:by a )?fraction|cancel/i,
    idea: 'To multiply fractions, multiply the tops and multiply the bottoms. Dividing asks how many times one fits into the other, which is the same as multiplying by the reciprocal. A factor that the top and the bottom share can be cancelled without changing the value.',
    examples: [
      [
        tex`Start with $\frac{4}{7} \div \frac{6}{11}$.`,
        tex`Multiply by the reciprocal: $\frac{4}{7} \times \frac{11}{6}$.`,
        tex`Multiply across: $\frac{44}{42}$.`,
        tex`Cancel the common factor: $\frac{22}{21}$.`,
      ],
      [
        tex`Start with $\frac{5}{9} \times \frac{6}{13}$.`,
        tex`Multiply across: $\frac{30}{117}$.`,
        tex`Cancel the common factor: $\frac{10}{39}$.`,
      ],
    ],
  },
  order: {
    title: 'The order of operations',
    askedBy: /order of|b[io]dmas|pemdas/i,
    idea: 'So that an expression has one meaning, its operations are done in a fixed order: brackets, then powers and roots, then multiplication and division from left to right, then addition and subtraction from left to right. Change one thing on each line.',
    examples: [
      [
        tex`Start with $90 - 3 \times (7 - 4)^2$.`,
        tex`Brackets: $90 - 3 \times 3^2$.`,
        tex`Powers: $90 - 3 \times 9$.`,
        'Multiply: $90 - 27$.',
        'Subtract: $63$.',
      ],
      [
        tex`Start with $8 + 7 \times (15 - 2)$.`,
        tex`Brackets: $8 + 7 \times 13$.`,
        'Multiply: $8 + 91$.',
        'Add: $99$.',
      ],
    ],
  },
  'power rule': {
    title: 'Differentiating powers',
    askedBy: /power rule/i,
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
};

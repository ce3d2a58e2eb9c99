import { tex, type Lessons } from '../core/move';

export const DIFFERENTIAL_EQUATION_LESSONS: Lessons = {
  'differential equations': {
    title: 'Solving a differential equation',
    askedBy: /differential equation|\bode\b|separa\w+ (?:of |the )?variables|integrating factor|auxiliary/i,
    idea: 'A differential equation describes a function by its slope, and its solution is a whole family, with one constant for each order. The form of the equation tells you the method. Conditions then pick one member of the family, and putting your function back into the equation checks it.',
    examples: [
      [
        tex`Start with $\int \frac{1}{w} \, dw$.`,
        tex`Each side of a separated equation is integrated like this: $\ln|w| + C$.`,
      ],
      [
        'Start with $m^2 - 20m + 91 = 0$.',
        'An auxiliary equation is solved like any quadratic: $(m - 7)(m - 13) = 0$.',
        'Each root gives one exponential: $m = 7$ or $m = 13$.',
      ],
    ],
  },
};

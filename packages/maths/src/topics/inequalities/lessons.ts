import { tex, type Lessons } from '../core/move';

export const INEQUALITY_LESSONS: Lessons = {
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
};

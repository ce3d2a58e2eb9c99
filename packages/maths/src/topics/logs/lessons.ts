import { tex, type Lessons } from '../core/move';

export const LOG_LESSONS: Lessons = {
  logarithms: {
    title: 'Logarithms undo powers',
    askedBy: /\blog|\bln\b|exponential/i,
    idea: tex`$\log_b a$ is the power that $b$ must be raised to in order to give $a$. So a logarithm turns a product into a sum and brings an exponent down as a factor. Only positive numbers have logarithms, so check each solution in the original.`,
    examples: [
      [
        'Start with $7^n = 900$.',
        tex`Take logarithms: $n \ln 7 = \ln 900$.`,
        tex`Divide: $n = \frac{\ln 900}{\ln 7}$.`,
      ],
      [tex`Start with $\log_3(k + 14) = 5$.`, 'Write it as a power: $k + 14 = 3^5$.', 'Subtract: $k = 229$.'],
    ],
  },
};

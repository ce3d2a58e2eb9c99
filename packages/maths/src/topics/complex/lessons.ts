import type { Lessons } from '../core/move';

export const COMPLEX_LESSONS: Lessons = {
  'complex numbers': {
    title: 'Complex numbers',
    askedBy: /complex|imaginary|conjugate|modulus|argand|polar form/i,
    idea: 'Treat $i$ as a letter, and replace $i^2$ by $-1$ wherever it appears. A number times its conjugate is real, which is how to divide. As a point in the plane, a complex number has a distance from the origin and an angle, and multiplying multiplies the distances and adds the angles.',
    examples: [
      [
        'Start with $(7 + 2i)(6 + 5i)$.',
        'Multiply out: $42 + 35i + 12i + 10i^2$.',
        'Replace the square: $32 + 47i$.',
      ],
      ['Start with $(9 + 4i)(9 - 4i)$.', 'Multiply out: $81 - 16i^2$.', 'Replace the square: $97$.'],
    ],
  },
};

import { tex, type Lessons } from '../core/move';

export const GEOMETRY_LESSONS: Lessons = {
  'straight lines': {
    title: 'Straight lines and circles',
    askedBy: /gradient|slope|straight line|perpendicular|midpoint|circle|intercept/i,
    idea: 'The gradient of a line is its rise divided by its run. A gradient $m$ and one point $(a, b)$ fix the line as $y - b = m(x - a)$. Parallel lines share a gradient, and the gradients of perpendicular lines multiply to $-1$. Distances, and so circles, come from Pythagoras.',
    examples: [
      ['Start with $q - 31 = 7(p - 2)$.', 'Multiply out: $q - 31 = 7p - 14$.', 'Tidy: $q = 7p + 17$.'],
      [tex`Start with $\frac{58 - 6}{9 - 5}$.`, 'Divide the rise by the run: $13$.'],
    ],
  },
};

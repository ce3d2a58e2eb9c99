import { movesOf, tex, type Hints } from '../core/move';

const move = movesOf('straight lines');
const LINE = tex`A gradient $m$ and a point $(a, b)$ give $y - b = m(x - a)$.`;

export const geometryHints: Hints = ({ context, rule }) => {
  if (rule === 'equation of a circle')
    return move(
      'What do all the points of a circle have in common?',
      'With centre $(a, b)$ and radius $r$, a circle is $(x - a)^2 + (y - b)^2 = r^2$.',
      'Find the centre and the square of the radius',
    );
  if (rule === 'circle')
    return move(
      'What would the equation look like if you could read the centre from it?',
      'A circle is $(x - a)^2 + (y - b)^2 = r^2$.',
      'Complete the square in each letter',
    );
  if (rule === 'line through a point')
    return move(
      'What gradient must the line have?',
      `Parallel lines share a gradient, and perpendicular gradients multiply to $-1$. ${LINE}`,
      'Find the gradient first',
    );
  return move(
    'How far across and how far up is one point from the other?',
    /equation|line|gradient|slope/i.test(context.ask)
      ? `The gradient is the rise over the run. ${LINE}`
      : 'The distance is the hypotenuse of those two steps, and the midpoint is the mean of each coordinate.',
    'Subtract the coordinates, in the same order for both',
  );
};

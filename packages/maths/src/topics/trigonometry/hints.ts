import { maths } from '../../expr/print';
import { isConstant, keyOf, partsOf, TRIG } from '../../expr/tree';
import { sidesOf } from '../../read/statement';
import { equationsOf, expressionsOf } from '../core/givens';
import { movesOf, tex, type Hints } from '../core/move';

const move = movesOf('trigonometry');
const PYTHAGORAS = tex`$\sin^2 t + \cos^2 t = 1$`;

export const trigonometryHints: Hints = ({ context, rule, reached }) => {
  if (rule === 'sector')
    return move(
      'What fraction of a whole turn is the angle?',
      tex`In radians, an arc is $r\theta$ and a sector's area is $\frac{1}{2}r^2\theta$.`,
      'Put the angle into radians first',
    );
  if (rule === 'triangle')
    return move(
      'Which sides and angles do you know, and which face each other?',
      'With a right angle, use Pythagoras or a ratio. Otherwise use the sine rule if a side and the angle facing it are known, and the cosine rule if not.',
      'Sketch the triangle, label it, and write the rule with your values in it',
    );
  if (rule === 'ratios from known ratios')
    return move(
      'Which other ratios of this angle will you need, and what signs do they have in its quadrant?',
      `${PYTHAGORAS} gives one ratio from another, and the quadrant gives its sign.`,
      'Find the missing ratio first, then write the formula for what is asked',
    );
  const sides = reached
    ? sidesOf(reached)
    : [...equationsOf(context).flatMap((part) => part.sides), ...expressionsOf(context)];
  const ratios = [
    ...new Map(
      sides
        .flatMap(partsOf)
        .filter(({ op }) => TRIG.some((name) => name === op))
        .map((part) => [keyOf(part), part]),
    ).values(),
  ];
  const [ratio, other] =
    rule === 'trigonometric equation' ? ratios.filter((part) => !isConstant(part)) : ratios;
  if (!ratio) return undefined;
  if (rule !== 'trigonometric equation')
    return isConstant(ratio)
      ? move(
          `How is the angle of ${maths(ratio)} made from angles whose ratios you know?`,
          'Use the symmetry of the circle, or a compound-angle formula, to get to the standard angles.',
          'Write the angle in terms of standard ones, and mind the sign in its quadrant',
        )
      : move(
          `Which identity would change ${maths(ratio)} into something that cancels?`,
          `Write everything in sines and cosines of one angle, and look for ${PYTHAGORAS}.`,
          'Replace the double angles and the other ratios first',
        );
  if (other)
    return move(
      `There are both ${maths(ratio)} and ${maths(other)}. How could there be only one?`,
      `Use an identity such as ${PYTHAGORAS} or a double-angle formula, or take out a common factor. Dividing by a ratio can lose solutions.`,
      'Bring everything to one side, in ratios of one angle',
    );
  return sides.includes(ratio) || sides.some((side) => keyOf(side) === keyOf(ratio))
    ? move(
        `Which angles give ${maths(ratio)} this value?`,
        'The inverse function gives one angle. The symmetry of the circle gives a second, and whole turns give the rest.',
        'List every value of the whole angle in its range, before you solve for the letter',
      )
    : move(
        `What would you do if ${maths(ratio)} were a single letter?`,
        'Solve for the ratio first, and only then look for the angles.',
        `Solve the equation for ${maths(ratio)}`,
      );
};

import { maths } from '../../expr/print';
import { symbol } from '../../expr/tree';
import { solveSystem } from '../../numeric/systems';
import { printPart } from '../../read/printStatement';
import { subjectOf, unknownsOf } from '../../read/statement';
import { givensOf } from '../core/givens';
import { movesOf, type Hints } from '../core/move';

const move = movesOf('elimination');

export const systemHints: Hints = ({ context, rule, reached }) => {
  if (rule === 'no single solution')
    return move(
      'How must two lines lie if they do not meet in just one point?',
      'They are parallel when their coefficients are in the same ratio.',
      'Write an equation that says so',
    );
  if (rule === 'in terms of other letters')
    return move(
      'How is the expression built from the pieces that have letters?',
      'Rewrite it until each of those pieces appears by itself, and only then put the letters in.',
      'Split it into products, quotients and powers of what you are given',
    );
  const { equations } = givensOf(context);
  if (reached && unknownsOf(reached).length === 1)
    return move(
      'One letter is known now. Where can you use it?',
      'Any of the original equations links it to the others.',
      'Put it into the simplest equation, and solve for the next letter',
    );
  const solved = [...(reached?.parts ?? []), ...equations].find(subjectOf);
  const letter = solved && subjectOf(solved)?.name;
  if (solved && letter)
    return move(
      `What does ${printPart(solved)} let you replace?`,
      'Substitute: a letter can be replaced by what it equals, in brackets, in another equation.',
      `Put it in place of ${maths(symbol(letter))} in the other equation`,
    );
  return solveSystem(equations).linear
    ? move(
        'Which letter would be easiest to get rid of?',
        'Multiply the equations so that one letter has the same coefficient in two of them, then add or subtract those.',
        'Scale a whole equation, both sides, so that one letter matches',
      )
    : move(
        'Which equation is the simpler, and which letter could it give you?',
        'Make one letter the subject of the simpler equation, and substitute it into the other.',
        'Rearrange the simpler equation for one letter',
      );
};

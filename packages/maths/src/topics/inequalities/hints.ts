import { isInequality, statementOf } from '../../read/statement';
import { moveFromLine } from '../algebra/hints';
import { movesOf, type Hints } from '../core/move';

export const inequalityHints: Hints = ({ context, rule, reached }) => {
  if (rule === 'domain')
    return movesOf('inequality')(
      'Which parts of the formula can fail to have a value?',
      'A denominator cannot be zero, a square root needs at least zero, and a logarithm needs more than zero.',
      'Write a condition for each such part, and solve it',
    );
  const stated = context.stated.map(({ statement }) => statement).find(isInequality);
  const first = stated && !reached ? moveFromLine(statementOf(stated.parts[0])) : undefined;
  return (
    first ??
    movesOf('inequality')(
      reached && !isInequality(reached)
        ? 'You have found where the two sides are equal. On which side of that does the inequality hold?'
        : 'At which values could the inequality change between true and false?',
      'It can only change where the two sides are equal, or where one of them has no value. Those places cut the number line into stretches.',
      'Mark those places on a number line, and try one value from each stretch in the original inequality',
    )
  );
};

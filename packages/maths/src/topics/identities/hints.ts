import { maths } from '../../expr/print';
import { hasOp, TRIG } from '../../expr/tree';
import { movesOf, tex, type Hints } from '../core/move';

const move = movesOf('proof');

export const identityHints: Hints = ({ model, rule, reached, tail }) => {
  if (rule === 'induction')
    return reached
      ? move(
          'How is the next case built from the one that you assume?',
          'Write the next case so that the assumed one appears in it, and replace that part.',
          'Write down what you are aiming for, then work one side towards it',
        )
      : move(
          'What is the first case, and is it true?',
          'Show the first case. Then assume one case, and use it to show the next.',
          'Work out both sides for the first value',
        );
  if (rule === 'inequality proof')
    return move(
      'What would the difference of the two sides look like?',
      'Show that the difference is a square, or is made of positive parts. Multiply only by what you know to be positive.',
      'Clear any fractions, and bring everything to one side',
    );
  if (rule === 'property')
    return move(
      'What form would make the property plain to see?',
      'A multiple shows as a factor outside a bracket, and a positive number as a square plus something positive.',
      'Multiply out and collect the terms first',
    );
  const side = tail ?? model.subject;
  if (!side) return undefined;
  return move(
    `What does the other side have that ${maths(side)} does not?`,
    hasOp(side, ...TRIG)
      ? tex`Work on one side only. Write it in sines and cosines of one angle, combine any fractions, and look for $\sin^2 t + \cos^2 t$.`
      : 'Work on one side only. Multiply out or combine its terms, with an eye on the form that you want.',
    'Take the more complicated side, and rewrite it one step at a time',
  );
};

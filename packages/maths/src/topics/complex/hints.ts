import { evaluate } from '../../expr/evaluate';
import { maths } from '../../expr/print';
import { isComplex, operands, partsOf } from '../../expr/tree';
import { askedExpressions, givensOf } from '../core/givens';
import { movesOf, tex, type Hints } from '../core/move';

const move = movesOf('complex numbers');

export const complexHints: Hints = ({ context, rule, tail }) => {
  if (rule === 'complex roots')
    return move(
      'What would a root have to be, in parts or in polar form?',
      'For square roots, square $a + bi$ and compare parts. In general, take the root of the modulus and share out the argument, adding whole turns first.',
      'Write the equation that a root must satisfy',
    );
  if (rule === 'locus')
    return move(
      'What distance does each modulus stand for?',
      'Write the number as $x + iy$, and square both sides to be rid of the roots.',
      'Collect the real and the imaginary part inside each modulus',
    );
  if (rule === 'real or imaginary')
    return move(
      'Which part of the number has to be zero?',
      'Write it as a real part plus an imaginary part, and set the unwanted one to zero.',
      'Multiply out, using a conjugate to clear any denominator',
    );
  if (rule === 'complex equation')
    return move(
      'Is the unknown one complex number, or are there real letters?',
      'Two complex numbers are equal only if their real parts and their imaginary parts are. A polynomial is solved as usual, with $i$ for the root of $-1$, and with real coefficients its roots come in conjugate pairs.',
      'Multiply out, and bring the equation to a form that you can solve or compare',
    );
  if (rule === 'modulus and argument')
    return move(
      'Where is the number on an Argand diagram?',
      'The modulus is its distance from the origin. The argument is its angle from the positive real axis, which the inverse tangent gives only once you allow for the quadrant.',
      'Sketch the point, and draw its right-angled triangle',
    );
  const expr = tail ?? askedExpressions(context)[0];
  const parts = expr ? partsOf(givensOf(context).formulas.expand(expr)) : [];
  const quotient = parts.find((part) => part.op === 'div' && isComplex(operands(part)[1]));
  if (quotient?.op === 'div')
    return move(
      `What could you multiply ${maths(operands(quotient)[1])} by to make it real?`,
      'A complex number times its conjugate is real.',
      'Multiply the top and the bottom by the conjugate of the bottom',
    );
  return parts.some((part) => part.op === 'pow' && isComplex(part) && evaluate(operands(part)[1]) > 3)
    ? move(
        'What does raising to a power do to a modulus and an argument?',
        tex`It raises the modulus and multiplies the argument. The powers of $i$ itself repeat every four.`,
        'Find the modulus and the argument of the base',
      )
    : move(
        'What is $i^2$?',
        'Multiply out as with any letter, replace $i^2$, and collect the real and the imaginary parts.',
        'Write out every product before you simplify',
      );
};

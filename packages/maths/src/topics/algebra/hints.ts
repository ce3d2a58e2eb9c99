import { maths } from '../../expr/print';
import { isSimplified } from '../../expr/simplified';
import {
  contains,
  hasOp,
  isConstant,
  partsOf,
  symbol,
  termsOf,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { isSolvedInequality } from '../../numeric/inequalities';
import { isInequality, subjectOf, unknownsOf, type Statement } from '../../read/statement';
import { askedExpressions, definitionsOf, equationsOf, givensOf } from '../core/givens';
import { movesOf, tex, type Hints, type Move, type Place } from '../core/move';
import { arithmeticMove } from './arithmeticMoves';
import { rearrangingMove, solvingMove } from './equationMoves';

const brackets = movesOf('brackets');
const functions = movesOf('functions');
const quadratic = movesOf('quadratic');

/** The next step from an equation or inequality in one letter. Undefined once nothing is left to do to it. */
export function moveFromLine(line: Statement): Move | undefined {
  const [variable, other] = unknownsOf(line);
  if (!variable || other || line.parts.some(({ relations }) => relations.length === 0)) return undefined;
  const open = line.parts.find((part) =>
    isInequality(line) ? !isSolvedInequality({ ...line, parts: [part] }) : !subjectOf(part),
  );
  if (open) return solvingMove(open, variable);
  const tidying = line.parts
    .flatMap(({ sides }) => sides.slice(-1).filter(isConstant))
    .map(arithmeticMove)
    .find(Boolean);
  return tidying && { ...tidying, result: undefined };
}

function rewritingMove(expr: Expr, ask: string): Move | undefined {
  const shown = maths(expr);
  const bracket = partsOf(expr).find(
    (part) => (part.op === 'mul' || part.op === 'pow') && part.args.some((arg) => termsOf(arg).length > 1),
  );
  const fractions = termsOf(expr).filter((term) => hasOp(term, 'div') && variablesOf(term).length > 0);
  if (/partial fractions/i.test(ask))
    return brackets(
      `What are the factors of the denominator of ${shown}?`,
      'Write one fraction for each factor, with an unknown constant on top, and multiply through by the denominator.',
      'Put in the value that makes each factor zero, one at a time, to find each constant',
    );
  if (/complet\w+ the square/i.test(ask))
    return quadratic(
      `Which squared bracket would give the first two terms of ${shown}?`,
      'Halve the coefficient of the linear term to get the bracket, then take off the extra square that it brings.',
      'Take out any coefficient of the square first, then write the bracket with half the linear coefficient',
    );
  if (/factor/i.test(ask))
    return quadratic(
      `What do the terms of ${shown} have in common?`,
      'Take out any common factor first. Then look for a difference of squares, or for two numbers with the right sum and product.',
      'Write it as a product, and multiply it out again to check',
    );
  if (hasOp(expr, 'root'))
    return brackets(
      `Which parts of ${shown} hide a square?`,
      tex`Use $\sqrt{ab} = \sqrt{a}\sqrt{b}$ to take squares out of a root. To clear a root from a denominator, multiply above and below by it, or by its conjugate.`,
      'Simplify each root, then collect the ones that match',
    );
  if (fractions.length > 1)
    return movesOf('adding fractions')(
      `What denominator could all the fractions in ${shown} share?`,
      'Multiply the top and bottom of each fraction by what its denominator lacks.',
      'Write them over one denominator, keeping each numerator in brackets',
    );
  if (expr.op === 'div' && contains(expr, (part) => termsOf(part).length > 1))
    return movesOf('multiplying fractions')(
      `Do the top and the bottom of ${shown} share a factor?`,
      'Only a factor of the whole top and the whole bottom can be cancelled.',
      'Factorise the top and the bottom separately',
    );
  if (bracket)
    return brackets(
      `What does ${maths(bracket)} mean, written out?`,
      'Multiply every term in a bracket by everything outside it, signs included, and then collect like terms.',
      `Multiply out ${maths(bracket)}`,
    );
  if (hasOp(expr, 'pow') && termsOf(expr).length === 1)
    return brackets(
      `Which powers in ${shown} have the same base?`,
      'Add exponents to multiply, subtract them to divide, and multiply them for a power of a power.',
      'Deal with the numbers first, then with one letter at a time',
    );
  return isSimplified(expr)
    ? undefined
    : brackets(
        `Which terms of ${shown} are alike?`,
        'Terms with the same letters and powers can be added.',
        'Group the like terms, keeping each sign with its term',
      );
}

function expressionMove({ context, tail }: Place): Move | undefined {
  const expr = tail ?? askedExpressions(context)[0] ?? definitionsOf(context)[0]?.value;
  if (!expr || hasOp(expr, 'unit')) return undefined;
  const hasValues = equationsOf(context).length > 0 && askedExpressions(context).length > 0 && !tail;
  if (hasValues)
    return functions(
      `What does each letter in ${maths(expr)} stand for here?`,
      'Put each value in brackets in place of its letter, working from the inside outwards.',
      'Write the expression again with the values in, before working anything out',
    );
  return (isConstant(expr) ? arithmeticMove(expr) : undefined) ?? rewritingMove(expr, context.ask);
}

export const algebraHints: Hints = (place) => {
  const { context, rule, reached } = place;
  const [equation] = givensOf(context).equations;
  switch (rule) {
    case 'inverse function':
      return functions(
        'What does the function do to its input, and in what order?',
        'Set the formula equal to $y$, make the input the subject, and then swap the letters.',
        'Undo the last operation first',
      );
    case 'remainder theorem':
      return functions(
        'Which value makes the divisor zero?',
        'The remainder on dividing a polynomial by a linear factor is its value there. For a factor, that value is zero.',
        'Put that value into the polynomial',
      );
    case 'named roots':
      return quadratic(
        'What do the coefficients tell you about the roots, without solving?',
        tex`For $ax^2 + bx + c = 0$ the roots add to $-\frac{b}{a}$ and multiply to $\frac{c}{a}$.`,
        'Write what is asked in terms of that sum and that product',
      );
    case 'proportion':
      return functions(
        'What equation says that the one is proportional to the other?',
        'Write it with a constant $k$, and find $k$ from the pair of values that you are given.',
        'Put that pair into your equation',
      );
    case 'intercepts':
      return functions(
        'What is the other coordinate of a point on an axis?',
        'On the $x$-axis $y$ is zero, and on the $y$-axis $x$ is.',
        'Put zero in for that letter',
      );
    case 'range':
      return quadratic(
        'Where does the graph turn, and which way does it open?',
        'Completing the square shows the value at the turning point, which is one end of the range.',
        'Complete the square',
      );
    case 'amplitude and period':
      return movesOf('trigonometry')(
        'Which number stretches the wave upwards, and which squeezes it sideways?',
        'The factor outside gives the amplitude. A full turn divided by the factor inside gives the period.',
        'Pick out those two factors',
      );
    case 'division':
      return brackets(
        'What must the leading term of the divisor be multiplied by?',
        'Divide the leading terms, multiply the whole divisor by the result, subtract, and repeat.',
        'Find the first term of the quotient',
      );
    case 'standard form':
      return movesOf('order')(
        'Where must the decimal point go to leave one digit before it?',
        'The power of ten counts how many places the point has moved, and is negative for a small number.',
        'Move the point, counting the places',
      );
    case 'percentage':
      return movesOf('multiplying fractions')(
        'What is a tenth of the whole?',
        'A percentage is a number of hundredths, and "of" means multiply.',
        'Write the percentage as a decimal, or build it from tenths and hundredths',
      );
    case 'curve through points':
    case 'known root':
      return movesOf('elimination')(
        'What must be true of the equation at the values that you are given?',
        'Each given point or root fits the equation, and so gives an equation for the constants.',
        'Put each one in, and simplify',
      );
    case 'matching a form':
      return brackets(
        'What would the form look like multiplied out?',
        'Two expressions that are always equal have the same coefficient for each kind of term.',
        'Expand the form, and compare it with what you have, term by term',
      );
    case 'discriminant':
      return quadratic(
        'What tells you how many real roots a quadratic has?',
        'The discriminant $b^2 - 4ac$ is positive for two roots, zero for a repeated one, and negative for none.',
        'Read off $a$, $b$ and $c$, and write the condition on the discriminant',
      );
    case 'rearrange a formula': {
      const part = reached?.parts[0] ?? equation;
      return part && context.letter && subjectOf(part)?.name !== context.letter
        ? rearrangingMove(part, context.letter)
        : undefined;
    }
    case 'solve an equation': {
      if (askedExpressions(context).length > 0 && context.task !== 'solve') return expressionMove(place);
      const letters = variablesOf(...equationsOf(context).flatMap(({ sides }) => sides));
      if (!equation || reached) return undefined;
      return (
        (letters.length === 1 && !equation.sides.some((side) => hasOp(side, 'call'))
          ? solvingMove(equation, letters[0] ?? '')
          : undefined) ??
        movesOf('balance')(
          `What do you know, and what is ${maths(symbol(context.letter ?? letters[0] ?? 'x'))} tied to?`,
          'Put in what is given, so that one equation in one unknown is left. Then gather the unknown on one side.',
          'Write that equation down, and clear any brackets or fractions',
        )
      );
    }
    default:
      return expressionMove(place);
  }
};

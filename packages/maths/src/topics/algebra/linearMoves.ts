import { exact, negate, ratioOf, sum } from '../../expr/build';
import { fromPolynomial, polynomialOf, type Polynomial } from '../../expr/polynomial';
import { maths } from '../../expr/print';
import { hasOp, mentions, partsOf, symbol, termsOf, type Expr } from '../../expr/tree';
import { statementOf, type Part, type Statement } from '../../read/statement';
import { commonDenominator } from './arithmeticMoves';
import type { Move } from '../core/move';

const opensBracket = (term: Expr): boolean => hasOp(term, 'add', 'sub');

/** The next step of a linear equation or inequality, which may have three parts as in `1 < 2x + 3 < 9`. */
export function linearMove(part: Part, variable: string): Move | undefined {
  const sides = part.sides.map((side) => polynomialOf(side, variable));
  if (
    !sides.every((side): side is Polynomial => side !== undefined && side.length <= 2 && side.every(ratioOf))
  )
    return undefined;
  const isEquation = part.relations[0] === '=' || part.relations[0] === '\\approx';
  const concept = isEquation ? 'balance' : 'inequality';
  const all = sides.length > 2 ? 'all three parts' : 'both sides';
  const x = maths(symbol(variable));
  const show = (polynomial: Polynomial): Expr => fromPolynomial(polynomial, variable);
  const having = (changed: Expr[]): Statement => statementOf({ ...part, sides: changed as Part['sides'] });
  const terms = part.sides.flatMap(termsOf);

  const denominators = terms
    .flatMap(partsOf)
    .flatMap((piece) => (piece.op === 'div' && piece.args[1]?.op === 'number' ? [piece.args[1].value] : []));
  if (denominators.length > 0 && denominators.every(Number.isInteger)) {
    const common = denominators.reduce(commonDenominator);
    return {
      concept,
      nudge: 'The fractions make this look harder than it is. Could you get rid of them first?',
      technique: `Multiply every term on ${all} by a number that each denominator divides.`,
      action: `Multiply ${all} by ${maths(exact(common))}`,
      result: having(sides.map((side) => show(side.map((coefficient) => coefficient * common)))),
    };
  }
  const bracketed = terms.find(opensBracket);
  if (bracketed) {
    const opened = (side: Expr): Expr =>
      sum(termsOf(side).flatMap((term) => termsOf(show(polynomialOf(term, variable) ?? []))));
    return {
      concept,
      nudge: `Look at ${maths(bracketed)}. What would make its terms easier to move?`,
      technique:
        'Multiply out the bracket. What stands in front of it, with its sign, multiplies every term inside.',
      action: 'Multiply out the brackets',
      result: having(part.sides.map(opened)),
    };
  }
  const untidy = part.sides.find(
    (side, at) => termsOf(side).length > Math.max(1, sides[at]?.filter(Boolean).length ?? 0),
  );
  if (untidy) {
    return {
      concept,
      nudge: `Can any of the terms in ${maths(untidy)} be combined?`,
      technique: `Collect like terms on each side: the ${x} terms together, and the plain numbers together.`,
      action: 'Collect like terms',
      result: having(sides.map(show)),
    };
  }
  const removing = (term: Polynomial): Pick<Move, 'action' | 'result'> => {
    const isNegative = (term.at(-1) ?? 0) < 0;
    return {
      action: isNegative
        ? `Add ${maths(negate(show(term)))} to ${all}`
        : `Subtract ${maths(show(term))} from ${all}`,
      result: having(
        sides.map((side) => show([0, 1].map((power) => (side[power] ?? 0) - (term[power] ?? 0)))),
      ),
    };
  };
  const slopes = sides.flatMap((side) => side.slice(1));
  if (slopes.length > 1) {
    return {
      concept,
      nudge: `${x} appears on more than one side. Where would you like it to be?`,
      technique: `Gather the ${x} terms on one side by adding or subtracting the same ${x} term on ${all}.`,
      ...removing([0, Math.min(...slopes)]),
    };
  }
  const [constant = 0, slope] = sides.find((side) => side.length === 2) ?? [];
  const holder = part.sides.find((side) => mentions(side, variable));
  if (!slope || !holder) return undefined;
  if (constant !== 0) {
    return {
      concept,
      nudge: `In ${maths(holder)}, what keeps the ${x} term from standing alone?`,
      technique: `Undo an addition by subtracting, or a subtraction by adding, and do the same to ${all}.`,
      ...removing([constant]),
    };
  }
  if (slope === 1) return undefined;
  const turns = !isEquation && slope < 0;
  return {
    concept,
    nudge: `In ${maths(holder)}, what has been done to ${x}?${turns ? ' Notice the sign.' : ''}`,
    technique: `Undo a multiplication by dividing ${all}.${turns ? ' Dividing by a negative number reverses an inequality.' : ''}`,
    action: `Divide ${all} by ${maths(exact(slope))}${turns ? ', and reverse the inequality sign' : ''}`,
  };
}

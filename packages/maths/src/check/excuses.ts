import type { Context } from '../context/context';
import { goesByTrials, wantsSomeRoots } from '../context/wording';
import { contains, hasOp, isConstant, type Expr } from '../expr/tree';
import type { Outcome } from '../numeric/outcome';
import type { Claim } from '../read/line';
import { sidesOf, subjectOf } from '../read/statement';
import type { Entry } from '../steps/chain';

/** The 5 of `5g` stands for 5 kg, though only g has its unit. */
const hidesAUnit = (side: Expr): boolean =>
  !isConstant(side) &&
  !hasOp(side, 'unit') &&
  contains(side, (part) => part.op === 'mul' && part.args.some(({ op }) => op === 'number'));

/** Whether a step that calculation refutes may be innocent all the same. */
export function isExcused(
  { evidence, within }: Extract<Outcome, { verdict: 'wrong' }>,
  { unsure, readings: [statement] }: Claim,
  against: Entry | undefined,
  problem: Context,
): boolean {
  const isOwnArithmetic = unsure === 'lead' && within?.left && isConstant(within.left);
  return (
    Boolean(unsure && !isOwnArithmetic) ||
    problem.otherAlgebra ||
    against?.binding === false ||
    statement.parts.every(({ rejected }) => rejected) ||
    (evidence.rule.startsWith('lost') && wantsSomeRoots(problem.ask)) ||
    (goesByTrials(problem.ask) &&
      !within &&
      !statement.lead &&
      subjectOf(statement.parts[0]) !== undefined) ||
    (evidence.rule.endsWith(' units') && sidesOf(statement).some(hidesAUnit))
  );
}

/** The line is sound in itself, and only differs from what the problem was taken to say. */
export const restsOnReading = ({ evidence }: Extract<Outcome, { verdict: 'wrong' }>): boolean =>
  evidence.rule === 'does not fit' || evidence.rule === 'differs from the problem';

import type { Context } from '../context/context';
import { contains, hasOp, isConstant, type Expr } from '../expr/tree';
import type { Outcome } from '../numeric/outcome';
import type { Claim } from '../read/line';
import { sidesOf } from '../read/statement';
import type { Entry } from '../steps/chain';

const SOME_ROOTS =
  /\b(?:other|remaining) (?:\w+ )?(?:root|solution|zero)|\b(?:next|again|non-?zero|returns?)\b/i;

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
    (evidence.rule.startsWith('lost') && SOME_ROOTS.test(problem.ask)) ||
    (evidence.rule.endsWith(' units') && sidesOf(statement).some(hidesAUnit))
  );
}

import type { Context } from '../../context/context';
import { evaluate, near } from '../../expr/evaluate';
import {
  contains,
  hasOp,
  isConstant,
  isNumber,
  literalOf,
  node,
  num,
  operands,
  replace,
  sameNames,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { dimensionsOf, readUnit, sameDimensions, withoutUnits } from '../../expr/units';
import { wrong } from '../../numeric/outcome';
import type { Claim } from '../../read/line';
import type { Judge } from '../core/model';

const CONVERSION_FACTORS = [60, 3600, 3.6, 24, 100, 1000];
const GRAVITIES = [9.8, 9.81];
const CLAIMS_KEPT = 6;

/** Its sums add like to like, so its numbers have been matched with the right quantities. */
const isCoherent = (left: Expr, right: Expr): boolean => {
  const [own, theirs] = [dimensionsOf(left), dimensionsOf(right)];
  return own !== undefined && theirs !== undefined && sameDimensions(own, theirs);
};

/** The constants in an exponent have units that nobody writes. */
const hasLetterInPower = (expr: Expr): boolean =>
  contains(expr, (part) => part.op === 'pow' && !isConstant(operands(part)[1]));

/**
 * Finds a quantity that was used without being converted, as 20 g is in ½(20)v². Once a result has its unit, each number
 * that led to it is given the unit that it was stated with. If the dimensions then agree, so must the values.
 */
export function conversionJudge(context: Context): Judge {
  const gravity = GRAVITIES.map((g) => node('mul', num(g), readUnit('m/s^2') ?? num(1)));
  const known = [...context.quantities, ...gravity];
  let earlier: { claim: Claim; left: Expr; right: Expr }[] = [];
  const withUnits = (expr: Expr): Expr => {
    if (expr.op === 'number') {
      const asWritten = known.filter((one) => literalOf(one)?.value === expr.value);
      const [only, other] =
        asWritten.length > 0 ? asWritten : known.filter((one) => near(evaluate(one), expr.value));
      return only && (!other || near(evaluate(only), evaluate(other))) ? only : expr;
    }
    const isFixed =
      !('args' in expr) || (expr.op === 'div' && isNumber(expr.args[0], 1) && isNumber(operands(expr)[1], 2));
    return isFixed
      ? expr
      : ({
          ...expr,
          args: expr.args.map((arg, at) => (at > 0 && /pow|root/.test(expr.op) ? arg : withUnits(arg))),
        } as Expr);
  };
  const converts = (expr: Expr): boolean =>
    contains(
      expr,
      (part) =>
        part.op === 'unit' ||
        (part.op === 'number' &&
          (part.digits?.includes('e') || CONVERSION_FACTORS.includes(part.value)) &&
          !context.numbers.has(part.value)),
    );
  return (claim, _, head) => {
    const [first, ...others] = [...(head ? [head] : []), ...claim.readings[0].parts[0].sides];
    const result = others.at(-1);
    if (!first || !result) return undefined;
    earlier = [
      ...earlier,
      ...others
        .filter((side) => isConstant(side) || !isConstant(first) || others.length === 1)
        .map((right) => ({ claim, left: first, right })),
    ].slice(-CLAIMS_KEPT);
    if (first.op !== 'symbol' || !literalOf(result) || !hasOp(result, 'unit')) return undefined;
    const culprit = earlier.find(({ left, right }) => {
      if (
        !sameNames(variablesOf(left, right), [first.name]) ||
        hasLetterInPower(left) ||
        hasLetterInPower(right) ||
        converts(left) ||
        converts(right) ||
        (left.op === 'symbol' && literalOf(right))
      )
        return false;
      const [bare, dressed] = [withoutUnits(result), result].map(
        (value, at) =>
          [left, right].map((side) => replace(at === 0 ? side : withUnits(side), first.name, value)) as [
            Expr,
            Expr,
          ],
      );
      const ratio = ([a, b]: [Expr, Expr]): number => Math.abs(evaluate(a) / evaluate(b));
      return (
        bare &&
        dressed &&
        isCoherent(...dressed) &&
        near(ratio(bare), 1, 0.03) &&
        Math.abs(Math.log(ratio(dressed))) > 1
      );
    });
    known.push(result);
    earlier = [];
    return culprit && { ...wrong({ rule: 'unconverted unit' }), blames: culprit.claim };
  };
}

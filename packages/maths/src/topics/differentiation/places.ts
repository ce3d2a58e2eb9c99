import type { Context } from '../../context/context';
import { hasOp, isConstant, num, symbol } from '../../expr/tree';
import type { Case } from '../../numeric/solveAll';
import { equation, type Part } from '../../read/statement';
import { expandedBy, solveWithin } from '../core/equations';
import { definitionIn, equationsOf, numberAfter, pointsOf } from '../core/givens';
import type { Scene } from '../core/model';
import type { Curve } from './curve';

export const solve = (context: Context, { formulas, equation: own }: Curve, equations: Part[]): Case[] => {
  const { cases, complete } = solveWithin(
    context,
    expandedBy(formulas, own ? [own, ...equations] : equations),
  );
  return complete ? cases : [];
};

/** Where the problem puts us on the curve: "at x = 2", "when t = 1" or "at (3, -4)". */
export function placeOn(context: Context, curve: Curve): Case | undefined {
  const values = equationsOf(context).filter(
    (part) =>
      isConstant(definitionIn(part)?.value ?? part.sides[0]) &&
      !hasOp(part.sides[1] ?? part.sides[0], 'matrix'),
  );
  const [point] = pointsOf(context);
  const [x, y] = point?.at.args ?? [];
  const axis = curve.kind === 'explicit' ? curve.variable : 'x';
  const coordinate = numberAfter('x-coordinate(?: is| of)?', context);
  const equations =
    x && y
      ? [equation(symbol(axis), x), equation(symbol(curve.name), y)]
      : coordinate === undefined
        ? values
        : [equation(symbol(axis), num(coordinate))];
  const [only, other] = equations.length > 0 ? solve(context, curve, equations) : [];
  return other || !only?.has(curve.variable) ? undefined : only;
}

export const at = (curve: Curve, cases: readonly Case[], firm = false): Scene => ({
  formulas: curve.formulas,
  cases,
  firm,
});

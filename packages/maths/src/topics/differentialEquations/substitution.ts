import { differentiate } from '../../expr/differentiate';
import { evaluate, measure, type Point } from '../../expr/evaluate';
import { rootsOf } from '../../expr/roots';
import {
  hasOp,
  mentions,
  node,
  num,
  replace,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { slackAfter } from '../../numeric/rounding';
import { genericPoints } from '../../numeric/samples';
import { solveAll, type Solved } from '../../numeric/solveAll';
import { equation } from '../../read/statement';
import { primed, type Condition, type DifferentialEquation } from './problem';

// A solution is checked by putting it back into the equation, so no method of solving has to be known.

const ROUNDED = slackAfter([], { inherited: true });

/** Undefined where too few of the points give it a value. */
function vanishesAt(expr: Expr, points: readonly Point[]): boolean | undefined {
  const found = points
    .map((point) => measure(expr, point, ROUNDED))
    .filter(({ value, error }) => Number.isFinite(value + error));
  const zeros = found.filter(({ value, error }) => Math.abs(value) <= 10 * error + 1e-9);
  return found.length < 2 ? undefined : zeros.length === found.length;
}

const nearOrigin = (expr: Expr): Point[] =>
  genericPoints(variablesOf(expr)).filter((point) => Object.values(point).every((value) => value < 4));
export const vanishes = (expr: Expr): boolean | undefined => vanishesAt(expr, nearOrigin(expr));

/** `value` as the derivative of order `from`, with those above it. */
function derivativesOf(
  { name, variable, order }: DifferentialEquation,
  value: Expr,
  from: number,
): Map<string, Expr> {
  const all = new Map<string, Expr>();
  for (let at = from, next = value; at <= order; at++, next = differentiate(next, variable))
    all.set(primed(name, at), next);
  return all;
}

export const leftOver = (ode: DifferentialEquation, value: Expr, from = 0): Expr =>
  substitute(ode.residual, derivativesOf(ode, value, from));

export const constantsIn = ({ name, variable, parameters }: DifferentialEquation, expr: Expr): string[] =>
  variablesOf(expr).filter(
    (letter) => letter !== variable && letter.replace(/'/g, '') !== name && !parameters.includes(letter),
  );

/** The constants of an explicit solution, as the conditions fix them. */
export function fitConditions(ode: DifferentialEquation, value: Expr, from = 0): Solved {
  const all = derivativesOf(ode, value, from);
  const blowsUp = ({ order, at }: Condition): boolean => {
    const side = all.get(primed(ode.name, order));
    const [close = 0, closer = 0] = [1e-4, 1e-9].map((gap) =>
      side ? evaluate(side, { [ode.variable]: evaluate(at) + gap }) : 0,
    );
    return Math.abs(closer) > 2 * Math.abs(close) + 1;
  };
  if (ode.conditions.some(blowsUp)) return { cases: [], complete: true };
  return solveAll(
    ode.conditions.flatMap(({ order, at, value: wanted }) => {
      const side = all.get(primed(ode.name, order));
      return side ? [equation(replace(side, ode.variable, at), wanted)] : [];
    }),
  );
}

/** The coefficients that make a trial function a solution. */
export function fitTrial(ode: DifferentialEquation, trial: Expr): Solved {
  const rest = leftOver(ode, trial);
  const places = [0.3, 0.7, 1.1, 1.6, -0.4, -0.9].slice(0, constantsIn(ode, trial).length + 1);
  return solveAll(places.map((x) => equation(replace(rest, ode.variable, num(x)), num(0))));
}

/** Whether a relation between x and y, zero on its curves, follows the slope of a first-order equation. */
export function followsSlope(ode: DifferentialEquation, relation: Expr): boolean | undefined {
  const { name, variable, highest } = ode;
  const rate = replace(differentiate(relation, variable, new Map([[name, `${name}'`]])), `${name}'`, highest);
  if (hasOp(relation, 'integral')) return vanishes(rate);
  const [free = name] = constantsIn(ode, relation);
  if (!mentions(rate, free)) return vanishes(rate) || (free !== name ? false : undefined);
  const points = nearOrigin(node('add', relation, symbol(variable))).flatMap((point) =>
    rootsOf(relation, free, point)
      .slice(-1)
      .map((root) => ({ ...point, [free]: root })),
  );
  return vanishesAt(rate, points);
}

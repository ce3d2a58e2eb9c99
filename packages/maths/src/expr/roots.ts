import { spend } from '../limits';
import { evaluate, measure, near, type Point } from './evaluate';
import { quotientOf, type Polynomial } from './polynomial';
import { contains, hasConstant, mentions, TRIG, type Expr } from './tree';

/** The values that a letter may take, ends included. */
export interface Range {
  from: number;
  to: number;
}
const MOST_TURNS = 60;

type Curve = (x: number) => number;

/** The last point on the way from `inside` to `outside` at which `test` holds. */
function boundary(inside: number, outside: number, test: (x: number) => boolean): number {
  for (let step = 0; step < 200; step++) {
    const middle = inside * outside < 0 ? 0 : (inside + outside) / 2;
    if (middle === inside || middle === outside) break;
    if (test(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

function crossing(f: Curve, from: number, to: number): number {
  const sign = Math.sign(f(to));
  return boundary(from, to, (x) => Math.sign(f(x)) !== sign);
}

/** Between two turning points a polynomial has at most one root, so none is missed, however close or far. */
function polynomialRoots(p: Polynomial): number[] {
  const [constant = 0, linear = 1] = p;
  if (p.length <= 2) return p.length === 2 ? [-constant / linear || 0] : [];
  const f: Curve = (x) => {
    spend(p.length);
    const value = p.reduceRight((total, coefficient) => total * x + coefficient, 0);
    const size = p.reduceRight((total, coefficient) => total * Math.abs(x) + Math.abs(coefficient), 0);
    return Math.abs(value) <= 1e-15 * size ? 0 : value;
  };
  const reach = 2 + 2 * Math.max(...p.map((coefficient) => Math.abs(coefficient / (p.at(-1) ?? 1))));
  const turns = polynomialRoots(p.slice(1).map((coefficient, at) => coefficient * (at + 1)));
  return [-reach, ...turns, reach].flatMap((x, at, stops) => {
    const next = stops[at + 1] ?? x;
    if (f(x) === 0) return [x];
    return f(x) * f(next) < 0 ? [crossing(f, x, next)] : [];
  });
}

function lowestPoint(f: Curve, from: number, to: number): number {
  for (let step = 0; step < 60; step++) {
    const inset = (to - from) * 0.45;
    if (f(from + inset) < f(to - inset)) to -= inset;
    else from += inset;
  }
  return (from + to) / 2;
}

const steps = (count: number, at: (index: number) => number): number[] =>
  Array.from({ length: count }, (_, index) => at(index));
const POSITIVE = [
  ...steps(22, (index) => 10 ** (index - 23)),
  ...steps(60, (index) => (index + 1) / 5),
  ...steps(30, (index) => 12 * 1.25 ** (index + 1)),
  ...steps(22, (index) => 10 ** (index + 4)),
];
const WIDE_GRID = [...POSITIVE.map((x) => -x).reverse(), 0, ...POSITIVE];
/** A little over one turn each way. */
const TURN_GRID = steps(261, (index) => ((index - 130) * Math.PI) / 64);

export function isPeriodic(expr: Expr, variable: string): boolean {
  return contains(expr, (part) => TRIG.some((name) => name === part.op) && mentions(part, variable));
}

/** One full turn of `variable`, in the angle unit that the expression uses. */
export function turnOf(expr: Expr, variable: string): number {
  const inDegrees = contains(
    expr,
    (part) =>
      part.op === 'mul' && mentions(part.args[0], variable) && hasConstant(part.args[1] ?? part, 'degree'),
  );
  return inDegrees ? 360 : 2 * Math.PI;
}

/** Where the curve crosses or touches zero, jumps, or stops having a value. */
function scan(f: Curve, grid: readonly number[]): number[] {
  const values = grid.map(f);
  return grid.flatMap((x, at) => {
    const [before = NaN, here = NaN, after = NaN] = [values[at - 1], values[at], values[at + 1]];
    const [previous = x, next = x] = [grid[at - 1], grid[at + 1]];
    if (Number.isNaN(here)) return [];
    const found: number[] = [];
    for (const neighbour of [previous, next]) {
      if (!Number.isNaN(neighbour === previous ? before : after) || neighbour === x) continue;
      const edge = boundary(x, neighbour, (t) => !Number.isNaN(f(t)));
      found.push(edge, ...(f(edge) * here < 0 ? [crossing(f, x, edge)] : []));
    }
    if (here === 0) return x === 0 || (before !== 0 && after !== 0) ? [...found, x] : found;
    if (here * after < 0) return [...found, crossing(f, x, next)];
    const sign = Math.sign(here);
    if (before * sign > here * sign * 1.001 && after * sign >= here * sign) {
      const lowest = lowestPoint((t) => f(t) * sign, previous, next);
      const dips = f(lowest) * sign < -1e-12 * Math.abs(here);
      found.push(...(dips ? [crossing(f, previous, lowest), crossing(f, next, lowest)] : [lowest]));
    }
    return found;
  });
}

export function distinct(values: readonly number[]): number[] {
  return values.toSorted((a, b) => a - b).filter((x, at, all) => !near(x, all[at - 1] ?? NaN));
}

export function vanishes(expr: Expr, point: Point): boolean {
  const { value, error } = measure(expr, point);
  return Math.abs(value) <= error;
}

function gridFor(expr: Expr, variable: string, range?: Range): number[] {
  if (!isPeriodic(expr, variable)) return WIDE_GRID;
  const turn = turnOf(expr, variable);
  const { from = -Infinity, to = Infinity } = range ?? {};
  if (!Number.isFinite(to - from) || to - from > MOST_TURNS * turn)
    return TURN_GRID.map((x) => (x * turn) / (2 * Math.PI));
  const count = Math.max(144, Math.ceil((144 * (to - from)) / turn));
  return steps(count + 5, (index) => from + ((index - 2) * (to - from)) / count);
}

/** Every value at which the expression may change sign: its roots, poles and the ends of its domain. */
export function criticalValues(expr: Expr, variable: string, point: Point = {}, range?: Range): number[] {
  const at = { ...point };
  const f: Curve = (x) => {
    at[variable] = x;
    return evaluate(expr, at);
  };
  const quotient = quotientOf(expr, variable, point);
  const found = quotient?.flatMap(polynomialRoots) ?? scan(f, gridFor(expr, variable, range));
  const tidied = found.map((x) => {
    const short = !quotient && Math.abs(x) < 1e-30 ? 0 : Number(x.toPrecision(7));
    return near(short, x, 1e-13) || short === 0 || f(short) === 0 ? short : x;
  });
  return distinct(tidied);
}

/** The real roots: all of them for a rational function, and those that a scan finds for any other. */
export function rootsOf(expr: Expr, variable: string, point: Point = {}, range?: Range): number[] {
  const vanishesAt = (x: number): boolean => vanishes(expr, { ...point, [variable]: x });
  // Where the neighbours vanish too, the curve has only sunk below what a double can hold.
  return criticalValues(expr, variable, point, range).filter(
    (x) => vanishesAt(x) && (x === 0 || !vanishesAt(x * 1.03) || !vanishesAt(x * 0.97)),
  );
}

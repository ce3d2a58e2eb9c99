import { spend } from '../limits';
import { exact, raise, sum, times } from './build';
import { evaluate, type Point } from './evaluate';
import { mentions, num, operands, symbol, type Expr } from './tree';

/** Coefficients from the constant term up, with no zero at the end. */
export type Polynomial = number[];
type Quotient = [above: Polynomial, below: Polynomial];

const HIGHEST_DEGREE = 16;

function trimmed(p: Polynomial): Polynomial {
  return p.slice(0, p.findLastIndex((coefficient) => coefficient !== 0) + 1);
}

/** Treats what is left of 0.1 + 0.2 - 0.3 as nothing. */
const cancel = (a: number, b: number): number => (Math.abs(a + b) < 1e-13 * Math.abs(a) ? 0 : a + b);

function add(p: Polynomial, q: Polynomial): Polynomial {
  return trimmed((p.length > q.length ? p : q).map((_, at) => cancel(p[at] ?? 0, q[at] ?? 0)));
}

function multiply(p: Polynomial, q: Polynomial): Polynomial {
  spend(2 + p.length * q.length);
  const product: Polynomial = [];
  p.forEach((a, i) => q.forEach((b, j) => (product[i + j] = cancel(product[i + j] ?? 0, a * b))));
  return trimmed(product);
}

function combine(expr: Expr, variable: string, point: Point): Quotient | undefined {
  if (!mentions(expr, variable)) return [trimmed([evaluate(expr, point)]), [1]];
  if (expr.op === 'symbol') return [[0, 1], [1]];
  if (!('args' in expr) || expr.op === 'call') return undefined;
  const [left, right] = operands(expr);
  const [a, b] = quotientOf(left, variable, point) ?? [];
  if (!a || !b) return undefined;
  if (expr.op === 'neg') return [multiply(a, [-1]), b];
  if (expr.op === 'pow') {
    const exponent = mentions(right, variable) ? NaN : evaluate(right, point);
    if (!Number.isInteger(exponent) || Math.abs(exponent) > HIGHEST_DEGREE) return undefined;
    const raised = (p: Polynomial): Polynomial =>
      Array<Polynomial>(Math.abs(exponent)).fill(p).reduce(multiply, [1]);
    return exponent < 0 ? [raised(b), raised(a)] : [raised(a), raised(b)];
  }
  if (!['add', 'sub', 'mul', 'div'].includes(expr.op)) return undefined;
  const [c, d] = quotientOf(right, variable, point) ?? [];
  if (!c || !d) return undefined;
  if (expr.op === 'mul') return [multiply(a, c), multiply(b, d)];
  if (expr.op === 'div') return [multiply(a, d), multiply(b, c)];
  return [add(multiply(a, d), multiply(multiply(c, b), [expr.op === 'add' ? 1 : -1])), multiply(b, d)];
}

/** The expression as one polynomial over another, with the other variables taken from `point`. */
export function quotientOf(expr: Expr, variable: string, point: Point = {}): Quotient | undefined {
  const quotient = combine(expr, variable, point);
  const usable = (p: Polynomial): boolean => p.length <= HIGHEST_DEGREE + 1 && p.every(Number.isFinite);
  return quotient?.every(usable) && quotient[1].length > 0 ? quotient : undefined;
}

export function polynomialOf(expr: Expr, variable: string, point: Point = {}): Polynomial | undefined {
  const [above, below] = quotientOf(expr, variable, point) ?? [];
  return below?.length === 1 ? above?.map((coefficient) => coefficient / (below[0] ?? 1)) : undefined;
}

export function fromPolynomial(p: Polynomial, variable: string): Expr {
  const terms = p.map((coefficient, degree) =>
    times(exact(coefficient), raise(symbol(variable), num(degree))),
  );
  return sum(terms.reverse());
}

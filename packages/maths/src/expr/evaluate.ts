import { spend } from '../limits';
import type { Arithmetic, Expr, NumberNode, Operation } from './tree';

export type Point = Record<string, number>;

/** The real root, so that the cube root of -8 is -2 however it is written. */
function power(base: number, exponent: number): number {
  if (base >= 0 || Number.isInteger(exponent)) return base ** exponent;
  for (const denominator of [3, 5, 7, 9]) {
    const numerator = Math.round(exponent * denominator);
    if (Math.abs(exponent * denominator - numerator) < 1e-12) {
      return (numerator % 2 === 0 ? 1 : -1) * (-base) ** exponent;
    }
  }
  return NaN;
}

function factorial(n: number): number {
  if (!Number.isInteger(n) || n < 0 || n > 170) return NaN;
  spend(n);
  return n < 2 ? 1 : Array.from({ length: n }, (_, at) => at + 1).reduce((a, b) => a * b);
}

const OPERATIONS: Record<Arithmetic, (a: number, b: number) => number> = {
  add: (a, b) => a + b,
  mixed: (a, b) => a + b,
  sub: (a, b) => a - b,
  mul: (a, b) => a * b,
  div: (a, b) => a / b,
  neg: (a) => -a,
  pow: power,
  root: (a, index) => power(a, 1 / index),
  log: (a, base) => (base > 0 ? Math.log(a) / Math.log(base) : NaN),
  abs: Math.abs,
  factorial,
  ln: Math.log,
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  sec: (a) => 1 / Math.cos(a),
  csc: (a) => 1 / Math.sin(a),
  cot: (a) => 1 / Math.tan(a),
  arcsin: Math.asin,
  arccos: Math.acos,
  arctan: Math.atan,
  sinh: Math.sinh,
  cosh: Math.cosh,
  tanh: Math.tanh,
};

function apply(op: Arithmetic, a: number, b: number): number {
  if (Number.isNaN(a) || Number.isNaN(b)) return NaN;
  const value = OPERATIONS[op](a, b);
  return Number.isFinite(value) ? value : NaN;
}

const QUADRATURE_TOLERANCE = 1e-7;

/** Tanh-sinh quadrature, which bears a singular end. NaN unless two step sizes agree. */
function integrate({ args: [body, variable, lower, upper] }: Operation, point: Point): number {
  if (variable?.op !== 'symbol' || !lower || !upper) return NaN;
  const [from, to] = [evaluate(lower, point), evaluate(upper, point)];
  const half = (to - from) / 2;
  const at = { ...point };
  let [fine, coarse, size] = [0, 0, 0];
  for (let step = -96; step <= 96; step++) {
    const angle = (Math.PI / 2) * Math.sinh(step / 32);
    const gap = (2 * half) / (1 + Math.exp(2 * Math.abs(angle)));
    at[variable.name] = step < 0 ? from + gap : to - gap;
    const weight = (half * Math.PI * Math.cosh(step / 32)) / (64 * Math.cosh(angle) ** 2);
    const area = weight * evaluate(body, at);
    fine += area;
    size += Math.abs(area);
    if (step % 2 === 0) coarse += 2 * area;
  }
  if (Math.abs(fine) < 1e-12 * size && Math.abs(coarse) < 1e-12 * size) return 0;
  return Math.abs(fine - coarse) <= QUADRATURE_TOLERANCE * size ? fine : NaN;
}

/** The real value, or NaN where there is none. Doubles keep 9^9^9^9 as cheap as 9 + 9. */
export function evaluate(expr: Expr, point: Point = {}): number {
  spend();
  switch (expr.op) {
    case 'number':
    case 'constant':
    case 'unit':
      return expr.value;
    case 'symbol':
      return point[expr.name] ?? NaN;
    case 'integral':
      return integrate(expr, point);
    case 'call':
    case 'derivative':
    case 'between':
      return NaN;
    default: {
      const second = expr.args[1];
      return apply(expr.op, evaluate(expr.args[0], point), second ? evaluate(second, point) : 0);
    }
  }
}

export interface Measured {
  value: number;
  error: number;
}
/** How far a written number may be from the one that was meant. */
export type Slack = (number: NumberNode) => number;

const FLOAT_ERROR = 2e-15;
const VARIABLE_ERROR = 1e-11;

/** The value with a bound on its error, so that one test serves 10^-19 and 10^19 and survives cancellation. */
export function measure(expr: Expr, point: Point = {}, slack?: Slack): Measured {
  spend(3);
  if (!('args' in expr) || expr.op === 'call' || expr.op === 'derivative' || expr.op === 'between') {
    const value = evaluate(expr, point);
    if (expr.op !== 'number') {
      return { value, error: Math.abs(value) * (expr.op === 'symbol' ? VARIABLE_ERROR : FLOAT_ERROR) };
    }
    return {
      value,
      error: (Number.isSafeInteger(value) ? 0 : Math.abs(value) * FLOAT_ERROR) + (slack?.(expr) ?? 0),
    };
  }
  if (expr.op === 'integral') {
    const value = integrate(expr, point);
    return { value, error: Math.abs(value) * 10 * QUADRATURE_TOLERANCE };
  }
  const { op } = expr;
  const a = measure(expr.args[0], point, slack);
  const b = expr.args[1] ? measure(expr.args[1], point, slack) : { value: 0, error: 0 };
  const takesRoot = op === 'root' || (op === 'pow' && !Number.isInteger(b.value));
  const nearZero = Math.abs(a.value) <= a.error;
  if (takesRoot && nearZero) a.value = 0;
  const value = apply(op, a.value, b.value);
  const atPole =
    (op === 'div' && Math.abs(b.value) <= b.error) ||
    ((op === 'ln' || op === 'log') && nearZero) ||
    (['tan', 'sec', 'csc', 'cot'].includes(op) && Math.abs(value) > 1e9);
  if (atPole) return { value: NaN, error: NaN };
  const shift = (da: number, db: number): number =>
    Math.max(
      Math.abs(apply(op, a.value + da, b.value + db) - value) || 0,
      Math.abs(apply(op, a.value - da, b.value - db) - value) || 0,
    );
  const carried = (a.error && shift(a.error, 0)) + (b.error && shift(0, b.error));
  return { value, error: carried + Math.abs(value) * FLOAT_ERROR };
}

/** False when either has no value. */
export function agree(a: Measured, b: Measured): boolean {
  return Math.abs(a.value - b.value) <= (a.error + b.error) * 1.000001;
}

export function near(a: number, b: number, tolerance = 1e-7): boolean {
  return Number.isFinite(a - b) && Math.abs(a - b) <= tolerance * Math.max(Math.abs(a), Math.abs(b));
}

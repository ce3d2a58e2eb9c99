import { spend } from '../limits';
import { ANALYSIS_ERROR, integralOf, limitOf, sumOf } from './analysis';
import { complexValue, type Complex } from './complex';
import { hasConstant, isComplex, type Arithmetic, type Expr, type NumberNode, type Operation } from './tree';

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

/** A limit of an integral, sum or limit, which may be infinite. */
export function boundOf(expr: Expr, point: Point = {}): number {
  if (expr.op === 'neg') return -boundOf(expr.args[0], point);
  return expr.op === 'limit' ? analyse(expr, point) : evaluate(expr, point);
}

function analyse({ op, args: [body, variable, first, second] }: Operation, point: Point): number {
  if (variable?.op !== 'symbol' || !first || !second) return NaN;
  const at = { ...point };
  const curve = (x: number): number => {
    at[variable.name] = x;
    return evaluate(body, at);
  };
  const [from, to] = [boundOf(first, point), boundOf(second, point)];
  if (op === 'limit') return limitOf(curve, from, to);
  if (op !== 'between') return (op === 'sum' ? sumOf : integralOf)(curve, from, to);
  const [start, end] = [from, to].map((x, side) =>
    Number.isNaN(curve(x)) ? limitOf(curve, x, side === 0 ? 1 : -1) : curve(x),
  );
  return (end ?? NaN) - (start ?? NaN);
}

export const evaluateComplex = (expr: Expr, point: Point = {}): Complex =>
  complexValue(expr, (part) => evaluate(part, point));

/** The real part, where the imaginary part is only rounding error. */
function realValue(expr: Expr, point: Point): number {
  const { re, im } = evaluateComplex(expr, point);
  return Math.abs(im) <= 1e-12 * Math.abs(re) ? re : NaN;
}

const isArithmetic = (expr: Expr): expr is Operation & { op: Arithmetic } => expr.op in OPERATIONS;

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
    case 'between':
    case 'sum':
    case 'limit': {
      const value = analyse(expr, point);
      return Number.isFinite(value) ? value : NaN;
    }
    case 're':
    case 'im':
    case 'arg':
    case 'conj':
    case 'polar':
      return realValue(expr, point);
    default: {
      if (!isArithmetic(expr)) return NaN;
      const [first, second] = [evaluate(expr.args[0], point), expr.args[1]];
      if (expr.op === 'abs' && Number.isNaN(first) && isComplex(expr)) return realValue(expr, point);
      return apply(expr.op, first, second ? evaluate(second, point) : 0);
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

const isExactly = (expr: Expr): boolean => expr.op === 'sum' && !hasConstant(expr, 'infinity');

/** The value with a bound on its error, so that one test serves 10^-19 and 10^19 and survives cancellation. */
export function measure(expr: Expr, point: Point = {}, slack?: Slack): Measured {
  spend(3);
  if (!isArithmetic(expr) || (expr.op === 'abs' && isComplex(expr))) {
    const value = evaluate(expr, point);
    const size = Math.abs(value);
    if (expr.op === 'number') {
      const own = Number.isSafeInteger(value) ? 0 : size * (expr.digits ? FLOAT_ERROR : VARIABLE_ERROR);
      return { value, error: own + (slack?.(expr) ?? 0) };
    }
    if (expr.op === 'integral' || expr.op === 'limit' || expr.op === 'sum' || expr.op === 'between')
      return { value, error: size * (isExactly(expr) ? VARIABLE_ERROR : ANALYSIS_ERROR) + 1e-13 };
    if ('args' in expr) return { value, error: (size + 1) * VARIABLE_ERROR };
    return { value, error: size * (expr.op === 'symbol' ? VARIABLE_ERROR : FLOAT_ERROR) };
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

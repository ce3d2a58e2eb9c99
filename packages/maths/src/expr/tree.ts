import { spend } from '../limits';

export const TRIG = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot'] as const;
export const INVERSE_TRIG = ['arcsin', 'arccos', 'arctan'] as const;
export const FUNCTION_NAMES = [...TRIG, ...INVERSE_TRIG, 'sinh', 'cosh', 'tanh', 'ln'] as const;
export type FunctionName = (typeof FUNCTION_NAMES)[number];

/** `root` is [radicand, index] and `log` is [argument, base]. */
export type Arithmetic =
  | FunctionName
  | ('add' | 'sub' | 'mul' | 'div' | 'neg' | 'pow' | 'root' | 'log' | 'abs' | 'factorial' | 'mixed');
/** `polar` is [modulus, angle]. */
export type ComplexOperation = 're' | 'im' | 'arg' | 'conj' | 'polar';
/** Each is [body, variable], then any lower and upper limit, or the point and side that a limit is taken at. */
export const CALCULUS = ['derivative', 'integral', 'between', 'sum', 'limit'] as const;
export type Calculus = (typeof CALCULUS)[number];

export type ConstantName = 'pi' | 'e' | 'i' | 'percent' | 'degree' | 'infinity';

export interface NumberNode {
  op: 'number';
  value: number;
  /** The digits as they were written, which tell how far the number may have been rounded. */
  digits?: string;
}
export interface UnitNode {
  op: 'unit';
  name: string;
  /** In SI units. */
  value: number;
  dimensions: readonly number[];
}
export interface Operation {
  op: Arithmetic | ComplexOperation | Calculus | 'det' | 'adj';
  args: [Expr, ...Expr[]];
  /** How a product was written, which matters between vectors. */
  sign?: 'cross' | 'dot';
}
/** The entries row by row. A point or a vector is one column. */
export interface MatrixNode {
  op: 'matrix';
  columns: number;
  args: [Expr, ...Expr[]];
}
export type Expr =
  | NumberNode
  | UnitNode
  | Operation
  | MatrixNode
  | { op: 'constant'; name: ConstantName; value: number }
  /** The name is LaTeX. y' and dy/dx are symbols too. */
  | { op: 'symbol'; name: string }
  | { op: 'call'; name: string; args: [Expr] };

const CONSTANTS = {
  pi: Math.PI,
  e: Math.E,
  i: NaN,
  percent: 0.01,
  degree: Math.PI / 180,
  infinity: Infinity,
};

export const num = (value: number): Expr => ({ op: 'number', value });
export const symbol = (name: string): Expr => ({ op: 'symbol', name });
export const constant = (name: ConstantName): Expr => ({ op: 'constant', name, value: CONSTANTS[name] });
/** The degree sign where angles are counted in degrees, and not in radians. */
export const ONE_DEGREE: Expr = { op: 'constant', name: 'degree', value: 1 };
export const node = (op: Operation['op'], ...args: Operation['args']): Expr => ({ op, args });

export const argsOf = (expr: Expr): readonly Expr[] => ('args' in expr ? expr.args : []);
export const isNumber = (expr: Expr, value: number): boolean => expr.op === 'number' && expr.value === value;

/** The two operands of a binary operation. */
export function operands({ args }: Pick<Operation, 'args'>): [Expr, Expr] {
  return [args[0], args[1] ?? args[0]];
}

export function contains(expr: Expr, test: (part: Expr) => boolean): boolean {
  spend();
  return test(expr) || argsOf(expr).some((arg) => contains(arg, test));
}

export const hasOp = (expr: Expr, ...ops: readonly Expr['op'][]): boolean =>
  contains(expr, (part) => ops.includes(part.op));
export const hasConstant = (expr: Expr, name: ConstantName): boolean =>
  contains(expr, (part) => part.op === 'constant' && part.name === name);
export const isComplex = (expr: Expr): boolean =>
  contains(expr, (part) => part.op === 'polar' || (part.op === 'constant' && part.name === 'i'));
export const mentions = (expr: Expr, name: string): boolean =>
  contains(expr, (part) => part.op === 'symbol' && part.name === name);

/** Every node, parents first. */
export function partsOf(expr: Expr): Expr[] {
  const parts: Expr[] = [];
  contains(expr, (part) => parts.push(part) < 0);
  return parts;
}

/** Rebuilds the tree from the leaves up. */
export function rewrite(expr: Expr, change: (part: Expr) => Expr): Expr {
  spend(3);
  if (!('args' in expr)) return change(expr);
  return change({ ...expr, args: expr.args.map((arg) => rewrite(arg, change)) } as Expr);
}

export function substitute(expr: Expr, values: ReadonlyMap<string, Expr>): Expr {
  if (values.size === 0) return expr;
  spend(3);
  if (!('args' in expr)) return (expr.op === 'symbol' && values.get(expr.name)) || expr;
  const [, variable] = expr.args;
  const bound =
    expr.args.length > 2 && expr.op !== 'matrix' && variable?.op === 'symbol' ? variable.name : '';
  const inside = values.has(bound) ? new Map([...values].filter(([name]) => name !== bound)) : values;
  return { ...expr, args: expr.args.map((arg, at) => substitute(arg, at < 2 ? inside : values)) } as Expr;
}

export const replace = (expr: Expr, name: string, value: Expr): Expr =>
  substitute(expr, new Map([[name, value]]));

/** The free variables, sorted. */
export function variablesOf(...exprs: readonly Expr[]): string[] {
  const names = new Set<string>();
  const visit = (expr: Expr, bound: readonly string[]): void => {
    spend();
    if (expr.op === 'symbol' && !bound.includes(expr.name)) names.add(expr.name);
    const [body, variable, ...limits] = argsOf(expr);
    if (body && variable?.op === 'symbol' && limits.length > 0 && expr.op !== 'matrix') {
      visit(body, [...bound, variable.name]);
      limits.forEach((limit) => visit(limit, bound));
    } else argsOf(expr).forEach((arg) => visit(arg, bound));
  };
  exprs.forEach((expr) => visit(expr, []));
  return [...names].sort();
}

export const isConstant = (expr: Expr): boolean => variablesOf(expr).length === 0;
export const within = (some: readonly string[], all: readonly string[]): boolean =>
  some.every((name) => all.includes(name));
export const sameNames = (a: readonly string[], b: readonly string[]): boolean =>
  a.length === b.length && within(a, b);

/** Equal for trees that are written alike. */
export function keyOf(expr: Expr): string {
  spend();
  if (expr.op === 'number' || expr === ONE_DEGREE) return String('value' in expr && expr.value);
  const name = 'name' in expr ? `${expr.op} ${expr.name}` : expr.op;
  return 'args' in expr ? `${name}(${expr.args.map(keyOf).join()})` : name;
}

/** The terms of a sum, each with its sign. */
export function termsOf(expr: Expr): Expr[] {
  if (expr.op !== 'add' && expr.op !== 'sub') return [expr];
  const [left, right] = operands(expr);
  return [...termsOf(left), expr.op === 'add' ? right : node('neg', right)];
}

export function factorsOf(expr: Expr): Expr[] {
  spend();
  return expr.op === 'mul' ? expr.args.flatMap(factorsOf) : [expr];
}

/** The number in a plain value such as -3, 2.5 m/s or 20%. */
export function literalOf(expr: Expr): NumberNode | undefined {
  if (expr.op === 'number') return expr;
  if (expr.op === 'neg') return literalOf(expr.args[0]);
  if (expr.op !== 'mul' && expr.op !== 'div') return undefined;
  const [left, right] = operands(expr);
  const base = right.op === 'pow' ? right.args[0] : right;
  const isMark =
    base.op === 'unit' || (base.op === 'constant' && (base.name === 'percent' || base.name === 'degree'));
  return isMark ? literalOf(left) : undefined;
}

/** A plain value, a fraction of two or a mixed number: nothing is left to work out. */
export function isPlainValue(expr: Expr): boolean {
  if (expr.op === 'neg' || expr.op === 'matrix') return expr.args.every(isPlainValue);
  if (expr.op === 'div' && expr.args.every(literalOf)) return true;
  return expr.op === 'mixed' || literalOf(expr) !== undefined;
}

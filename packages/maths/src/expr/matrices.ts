import { spend } from '../limits';
import { evaluate } from './evaluate';
import { contains, node, num, operands, rewrite, type Expr, type MatrixNode } from './tree';

// Entries stay expressions, so that det(A - λI) comes out as a polynomial and rounded entries keep their digits.

type Rows = Expr[][];
const LARGEST = 5;
const NO_VALUE = num(NaN);

export const matrixOf = (rows: Rows): MatrixNode => ({
  op: 'matrix',
  columns: rows[0]?.length ?? 1,
  args: rows.flat() as MatrixNode['args'],
});
export const vectorOf = (entries: readonly Expr[]): MatrixNode => matrixOf(entries.map((entry) => [entry]));
export const heightOf = ({ args, columns }: MatrixNode): number => args.length / columns;
export const isVector = (expr: Expr): expr is MatrixNode =>
  expr.op === 'matrix' && (expr.columns === 1 || heightOf(expr) === 1);
export const isSquare = (expr: Expr): expr is MatrixNode =>
  expr.op === 'matrix' && heightOf(expr) === expr.columns;
export const hasMatrix = (expr: Expr): boolean => contains(expr, ({ op }) => op === 'matrix');

/** A row and a column of one length count as alike, since vectors are written both ways. */
export const sameShape = (a: MatrixNode, b: MatrixNode): boolean =>
  a.args.length === b.args.length && (a.columns === b.columns || (isVector(a) && isVector(b)));

const table = (height: number, width: number, at: (row: number, column: number) => Expr): Rows =>
  Array.from({ length: height }, (_, row) => Array.from({ length: width }, (__, column) => at(row, column)));
export const entryOf = ({ args, columns }: MatrixNode, row: number, column: number): Expr =>
  args[row * columns + column] ?? NO_VALUE;
export const identity = (size: number): MatrixNode =>
  matrixOf(table(size, size, (row, column) => num(row === column ? 1 : 0)));

const total = (terms: Expr[]): Expr => terms.reduce((sum, term) => node('add', sum, term));
const eachEntry = (a: MatrixNode, change: (entry: Expr, at: number) => Expr): MatrixNode => ({
  ...a,
  args: a.args.map(change) as MatrixNode['args'],
});

function cofactor(a: MatrixNode, row: number, column: number): Expr {
  const size = a.columns - 1;
  if (size === 0) return num(1);
  const minor = determinant(
    matrixOf(table(size, size, (r, c) => entryOf(a, r < row ? r : r + 1, c < column ? c : c + 1))),
  );
  return (row + column) % 2 === 0 ? minor : node('neg', minor);
}

function determinant(a: MatrixNode): Expr {
  spend(20);
  if (!isSquare(a as Expr) || a.columns > LARGEST) return NO_VALUE;
  if (a.columns === 1) return a.args[0];
  return total(a.args.slice(0, a.columns).map((entry, at) => node('mul', entry, cofactor(a, 0, at))));
}

const adjugate = (a: MatrixNode): MatrixNode =>
  matrixOf(table(a.columns, a.columns, (row, column) => cofactor(a, column, row)));

const dot = (a: MatrixNode, b: MatrixNode): Expr =>
  total(a.args.map((entry, at) => node('mul', entry, b.args[at] ?? NO_VALUE)));

function cross(a: MatrixNode, b: MatrixNode): Expr {
  if (a.args.length !== 3) return NO_VALUE;
  const rows = matrixOf([a.args, a.args, b.args]);
  return vectorOf([0, 1, 2].map((column) => cofactor(rows, 0, column)));
}

function product(a: MatrixNode, b: MatrixNode, sign?: 'cross' | 'dot'): Expr {
  if (isVector(a as Expr) && isVector(b as Expr) && sameShape(a, b) && sign)
    return sign === 'cross' ? cross(a, b) : dot(a, b);
  if (a.columns !== heightOf(b)) return NO_VALUE;
  spend(a.args.length * b.columns);
  const entry = (row: number, column: number): Expr =>
    total(
      Array.from({ length: a.columns }, (_, k) => node('mul', entryOf(a, row, k), entryOf(b, k, column))),
    );
  const result = matrixOf(table(heightOf(a), b.columns, entry));
  return result.args.length === 1 ? result.args[0] : result;
}

function power(a: MatrixNode, exponent: Expr): Expr {
  if (exponent.op === 'symbol' && exponent.name === 'T')
    return matrixOf(table(a.columns, heightOf(a), (row, column) => entryOf(a, column, row)));
  const times = evaluate(exponent);
  if (!isSquare(a as Expr) || a.columns > LARGEST) return NO_VALUE;
  if (times === -1) return eachEntry(adjugate(a), (entry) => node('div', entry, determinant(a)));
  if (!Number.isInteger(times) || times < 1 || times > 6) return NO_VALUE;
  return times === 1 ? a : product(power(a, num(times - 1)) as MatrixNode, a);
}

function onOneMatrix(op: Expr['op'], a: MatrixNode, b: Expr): Expr {
  switch (op) {
    case 'neg':
      return eachEntry(a, (entry) => node('neg', entry));
    case 'mul':
    case 'div':
      return eachEntry(a, (entry) => node(op, entry, b));
    case 'pow':
      return power(a, b);
    case 'abs':
      return isVector(a as Expr) ? node('root', dot(a, a), num(2)) : determinant(a);
    case 'det':
      return determinant(a);
    case 'adj':
      return isSquare(a as Expr) && a.columns <= LARGEST ? adjugate(a) : NO_VALUE;
    default:
      return NO_VALUE;
  }
}

/** Carries out every operation on matrices and vectors. What is not defined for them has no value. */
export function workOutMatrices(expr: Expr): Expr {
  return rewrite(expr, (part) => {
    if (!('args' in part) || part.op === 'matrix' || part.op === 'call') return part;
    const [a, b] = operands(part);
    if (a.op !== 'matrix') {
      if (b.op !== 'matrix') return part;
      return part.op === 'mul' ? eachEntry(b, (entry) => node('mul', a, entry)) : NO_VALUE;
    }
    if (b.op !== 'matrix' || part.args.length === 1) return onOneMatrix(part.op, a, b);
    if (part.op === 'mul') return product(a, b, part.sign);
    const { op } = part;
    return (op === 'add' || op === 'sub') && sameShape(a, b)
      ? eachEntry(a, (entry, at) => node(op, entry, b.args[at] ?? NO_VALUE))
      : NO_VALUE;
  });
}

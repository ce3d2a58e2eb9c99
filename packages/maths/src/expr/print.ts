import { spend } from '../limits';
import { exact, ratioOf } from './build';
import { FUNCTION_NAMES, isNumber, operands, type Expr, type MatrixNode, type Operation } from './tree';

const CONSTANTS = { pi: '\\pi ', e: 'e', i: 'i', percent: '\\%', degree: '^{\\circ}', infinity: '\\infty ' };

function decimal(value: number, figures: number): string {
  const rounded = Number.isSafeInteger(value) ? value : Number(value.toPrecision(figures));
  const small = rounded !== 0 && Math.abs(rounded) < 1e-4;
  const text = small || Math.abs(rounded) >= 1e12 ? rounded.toExponential() : String(rounded);
  return text.replace(/e\+?(-?\d+)/, '\\times 10^{$1}');
}

/** A computed value as a student would write it: an integer, a short decimal, a small fraction, or rounded. */
export function printValue(value: number, figures = 5): string {
  const denominator = ratioOf(value)?.[1] ?? 1;
  const isFraction = denominator <= 60 && 1000 % denominator !== 0;
  return isFraction
    ? print(exact(value))
    : decimal(value, 1000 % denominator === 0 && ratioOf(value) ? 12 : figures);
}

const isSum = (expr: Expr): boolean => expr.op === 'add' || expr.op === 'sub';
const bracket = (latex: string): string =>
  latex.includes('\\frac') ? `\\left(${latex}\\right)` : `(${latex})`;

function operand(expr: Expr): string {
  const latex = print(expr);
  return isSum(expr) || latex.startsWith('-') ? bracket(latex) : latex;
}

const isFunction = (expr: Expr): expr is Operation => FUNCTION_NAMES.some((name) => name === expr.op);

function product(left: Expr, right: Expr): string {
  const [first, second] = [isSum(left) ? operand(left) : print(left), operand(right)];
  if (right.op === 'constant' && right.name === 'degree' && first.includes('\\circ')) return print(left);
  if (right.op === 'unit') return `${first}\\,${second}`;
  return /^(?:\d|\\frac)/.test(second) ? `${first}\\times ${second}` : `${first}${second}`;
}

function power(base: Expr, exponent: Expr): string {
  if (isFunction(base) && exponent.op === 'number' && exponent.value > 0) {
    return `\\${base.op}^{${print(exponent)}}${bracket(print(base.args[0]))}`;
  }
  const latex = print(base);
  return `${'args' in base || /^-|\\times/.test(latex) ? bracket(latex) : latex}^{${print(exponent)}}`;
}

const SIDES: Record<string, string> = { '1': '^{+}', '-1': '^{-}' };
const NAMES = { re: 'Re', im: 'Im', adj: 'adj' };

function matrix({ args, columns }: MatrixNode): string {
  if (columns === 1) return bracket(args.map(print).join(', '));
  const cells = args.map(
    (entry, at) => `${at === 0 ? '' : at % columns === 0 ? ' \\\\ ' : ' & '}${print(entry)}`,
  );
  return `\\begin{pmatrix}${cells.join('')}\\end{pmatrix}`;
}

export function printName(name: string): string {
  return name.replace(/_([\w+-]+)/, '_{$1}').replace(/\\[A-Za-z]+$/, '$& ');
}

/** LaTeX that reads back as the same value. */
export function print(expr: Expr): string {
  spend(5);
  if (expr.op === 'number')
    return expr.digits?.replace(/e(-?\d+)/, '\\times 10^{$1}') ?? decimal(expr.value, 10);
  if (expr.op === 'constant') return CONSTANTS[expr.name];
  if (expr.op === 'symbol') return printName(expr.name);
  if (expr.op === 'unit') return `\\mathrm{${expr.name}}`;
  if (expr.op === 'call') return `${expr.name}${bracket(print(expr.args[0]))}`;
  if (expr.op === 'matrix') return matrix(expr);
  const [a, b] = operands(expr);
  const [lower, upper] = expr.args.slice(2).map(print);
  const limits = upper ? `_{${lower}}^{${upper}}` : '';
  switch (expr.op) {
    case 'add':
      return `${print(a)} + ${operand(b)}`;
    case 'sub':
      return `${print(a)} - ${operand(b)}`;
    case 'mixed':
      return print(a) + print(b);
    case 'neg':
      return `-${operand(a)}`;
    case 'mul':
      return product(a, b);
    case 'div':
      return a.op === 'div' || b.op === 'div'
        ? `${operand(a)}\\div ${b.op === 'mul' ? bracket(print(b)) : operand(b)}`
        : `\\frac{${print(a)}}{${print(b)}}`;
    case 'pow':
      return power(a, b);
    case 'root':
      return `\\sqrt${isNumber(b, 2) ? '' : `[${print(b)}]`}{${print(a)}}`;
    case 'log':
      return `\\log${isNumber(b, 10) ? '' : `_{${print(b)}}`}${bracket(print(a))}`;
    case 'abs':
      return `\\left|${print(a)}\\right|`;
    case 'factorial':
      return `${'args' in a ? bracket(print(a)) : print(a)}!`;
    case 'derivative':
      return `\\frac{d}{d${print(b)}}${bracket(print(a))}`;
    case 'integral':
      return `\\int${limits} ${operand(a)}\\,d${print(b)}`;
    case 'sum':
      return `\\sum_{${print(b)}=${lower}}^{${upper}} ${operand(a)}`;
    case 'limit':
      return `\\lim_{${print(b)}\\to ${lower}${SIDES[upper ?? ''] ?? ''}} ${operand(a)}`;
    case 'polar':
      return `${operand(a)}\\angle ${print(b)}`;
    case 'conj':
      return `\\overline{${print(a)}}`;
    case 're':
    case 'im':
    case 'adj':
      return `\\operatorname{${NAMES[expr.op]}}${bracket(print(a))}`;
    case 'between':
      return `\\left[${print(a)}\\right]${limits}`;
    default:
      return `\\${expr.op}${bracket(print(a))}`;
  }
}

/** For Markdown. */
export const maths = (content: Expr | string): string =>
  `$${(typeof content === 'string' ? content : print(content)).trim()}$`;

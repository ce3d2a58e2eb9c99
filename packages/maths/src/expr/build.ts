import { isNumber, node, num, operands, type Expr } from './tree';

// Constructors that leave out what changes nothing, so that a built expression reads as a person would write it.

export function negate(a: Expr): Expr {
  if (a.op === 'number') return num(-a.value || 0);
  if (a.op === 'mul' && a.args[0].op === 'number') return times(negate(a.args[0]), operands(a)[1]);
  return a.op === 'neg' ? a.args[0] : node('neg', a);
}

function isNegative(a: Expr): boolean {
  if (a.op === 'mul') return a.args[0].op === 'number' && a.args[0].value < 0;
  return a.op === 'neg' || (a.op === 'number' && a.value < 0);
}

export function plus(a: Expr, b: Expr): Expr {
  if (a.op === 'number' && b.op === 'number') return num(a.value + b.value);
  if (isNumber(a, 0)) return b;
  if (isNumber(b, 0)) return a;
  return isNegative(b) ? node('sub', a, negate(b)) : node('add', a, b);
}

export const minus = (a: Expr, b: Expr): Expr => plus(a, negate(b));

export function times(a: Expr, b: Expr): Expr {
  if (isNumber(a, 0) || isNumber(b, 0)) return num(0);
  if (a.op === 'number' && b.op === 'number') return num(a.value * b.value);
  if (b.op === 'number') return times(b, a);
  if (isNumber(a, 1)) return b;
  if (a.op === 'neg') return negate(times(a.args[0], b));
  if (b.op === 'neg') return negate(times(a, b.args[0]));
  if (b.op === 'mul' && b.args[0].op === 'number') return times(times(b.args[0], a), operands(b)[1]);
  if (a.op === 'mul' && a.args[0].op === 'number') {
    return times(a.args[0], times(operands(a)[1], b));
  }
  return isNumber(a, -1) ? node('neg', b) : node('mul', a, b);
}

export function over(a: Expr, b: Expr): Expr {
  return isNumber(a, 0) || isNumber(b, 1) ? a : node('div', a, b);
}

export function raise(base: Expr, exponent: Expr): Expr {
  if (isNumber(exponent, 0)) return num(1);
  return isNumber(exponent, 1) ? base : node('pow', base, exponent);
}

export const sum = (terms: readonly Expr[]): Expr => terms.reduce(plus, num(0));

/** The fraction with a denominator up to 10,000 that equals `value`, by continued fractions. */
export function ratioOf(value: number): [numerator: number, denominator: number] | undefined {
  let [rest, before, denominator] = [Math.abs(value), 0, 1];
  while (denominator <= 10_000 && Math.abs(value) < 1e12) {
    const numerator = Math.round(value * denominator);
    if (Math.abs(numerator / denominator - value) <= 1e-12 * Math.abs(value)) return [numerator, denominator];
    rest = 1 / (rest - Math.floor(rest));
    [before, denominator] = [denominator, Math.floor(rest) * denominator + before];
  }
  return undefined;
}

/** A value as an integer or a fraction in its lowest terms where it is one. */
export function exact(value: number): Expr {
  const [numerator, denominator] = ratioOf(value) ?? [value, 1];
  if (denominator === 1) return num(numerator);
  const size = node('div', num(Math.abs(numerator)), num(denominator));
  return value < 0 ? node('neg', size) : size;
}

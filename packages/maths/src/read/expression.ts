import {
  constant,
  hasConstant,
  literalOf,
  node,
  num,
  operands,
  symbol,
  termsOf,
  type Expr,
} from '../expr/tree';
import { spend } from '../limits';
import { takeAtom } from './atoms';
import { juxtapose, type Factor } from './juxtaposition';
import { MORE_TERMS, sumThrough } from './operators';
import { takeIf, type Reader, type Rest } from './reader';
import { contentOf, Unreadable, type Token } from './tokens';

// By precedence, loosest first: sums, products with a sign, polar form, things side by side, powers.

const PRODUCT_SIGNS = new Map<string, 'cross' | 'dot' | undefined>([
  ['\\times', 'cross'],
  ['\\cdot', 'dot'],
  ['.', 'dot'],
  ['*', undefined],
  ['of', undefined],
]);
const DIVISION_SIGNS = ['/', '\\div'];

/** 1 for plus and -1 for minus, taking it. */
function takeSign(rest: Rest, { sign }: Reader): number | undefined {
  const value = { '+': 1, '-': -1, '\\pm': sign, '\\mp': -sign }[rest[0]?.text ?? ''];
  if (typeof value !== 'number') return undefined;
  rest.shift();
  return value;
}

function takeFactor(rest: Rest, reader: Reader): Factor | undefined {
  spend(20);
  let factor: Factor | undefined = takeAtom(rest, reader);
  while (factor && /^[!^]$/.test(rest[0]?.text ?? '')) {
    const power = rest.shift()?.text === '^' ? reader.read(contentOf(rest.shift())) : undefined;
    if (!factor.prefix) {
      const { expr, bracketed }: Factor & { prefix?: undefined } = factor;
      factor = power
        ? { expr: node('pow', expr, power), bracketed, raised: bracketed ? [expr, power] : undefined }
        : { expr: node('factorial', expr) };
    } else if (power && factor.prefix !== 'derivative') factor = { ...factor, power };
    else throw new Unreadable();
  }
  return factor;
}

function takeRun(rest: Rest, reader: Reader): { expr: Expr; length: number } {
  const sign = takeSign(rest, reader);
  if (sign) {
    const run = takeRun(rest, reader);
    return sign < 0 ? { expr: node('neg', run.expr), length: 1 } : run;
  }
  const factors: Factor[] = [];
  for (let factor = takeFactor(rest, reader); factor; factor = takeFactor(rest, reader)) {
    factors.push(factor);
    // sin -30°
    if (factor.prefix && rest[0]?.text === '-') factors.push({ expr: takeRun(rest, reader).expr });
  }
  return { expr: juxtapose(factors, reader), length: factors.length };
}

/** The angle of 5∠30° is in degrees, marked or not, unless it holds π. A unit after it belongs to the whole. */
function takePolar(size: Expr, rest: Rest, reader: Reader): Expr {
  const end = rest.findIndex(
    ({ type, text }, at) => at > 0 && (type === 'unit' || /^(?:[-+*/°]|\\times|\\cdot|\\div)$/.test(text)),
  );
  const angle = reader.read(rest.splice(0, end < 0 ? rest.length : end).filter(({ text }) => text !== '°'));
  takeIf(rest, '°');
  const isRadians = hasConstant(angle, 'pi') || hasConstant(angle, 'degree');
  const polar = node('polar', size, isRadians ? angle : node('mul', angle, constant('degree')));
  const [next] = rest;
  return next?.type === 'unit' && rest.shift() ? node('mul', polar, next.unit) : polar;
}

function takeOperand(rest: Rest, reader: Reader): { expr: Expr; length: number } {
  const run = takeRun(rest, reader);
  return takeIf(rest, '\\angle') ? { expr: takePolar(run.expr, rest, reader), length: 1 } : run;
}

function takeProduct(rest: Rest, reader: Reader): Expr {
  let product = takeOperand(rest, reader).expr;
  for (
    let text = rest[0]?.text ?? '';
    PRODUCT_SIGNS.has(text) || DIVISION_SIGNS.includes(text);
    text = rest[0]?.text ?? ''
  ) {
    rest.shift();
    const { expr, length } = takeOperand(rest, reader);
    if (PRODUCT_SIGNS.has(text))
      product = { op: 'mul', args: [product, expr], sign: PRODUCT_SIGNS.get(text) };
    else if (
      length > 1 &&
      expr.op === 'mul' &&
      !literalOf(expr) &&
      reader.choose('division before juxtaposition')
    )
      product = node('mul', node('div', product, expr.args[0]), operands(expr)[1]);
    else product = node('div', product, expr);
  }
  return product;
}

const isEllipsis = (term: Expr): boolean => term.op === 'symbol' && term.name === MORE_TERMS;

function takeSum(rest: Rest, reader: Reader): Expr {
  let sum = takeProduct(rest, reader);
  let count = 1;
  for (let sign = takeSign(rest, reader); sign; sign = takeSign(rest, reader)) {
    const term = takeProduct(rest, reader);
    const op = sign > 0 ? 'add' : 'sub';
    const isPercentage =
      count++ === 1 && rest.length === 0 && literalOf(term) && hasConstant(term, 'percent');
    if (isEllipsis(term)) {
      sum = takeIf(rest, '+')
        ? sumThrough(termsOf(sum), takeProduct(rest, reader))
        : node('add', sum, symbol(MORE_TERMS));
    } else if (isPercentage && !hasConstant(sum, 'percent') && reader.choose('percentage change'))
      sum = node('mul', sum, node(op, num(1), term));
    else sum = node(op, sum, term);
  }
  return sum;
}

/** Throws Unreadable for anything that is not one whole expression. */
export function readExpression(tokens: readonly Token[], options: Omit<Reader, 'read'>): Expr {
  const read = (inner: readonly Token[]): Expr => {
    const rest = [...inner];
    const expr = takeSum(rest, reader);
    if (rest.length > 0) throw new Unreadable();
    return expr;
  };
  const reader: Reader = { ...options, read };
  return read(tokens);
}

import { evaluate } from '../expr/evaluate';
import { isComplex, isConstant, isNumber, node, num, operands, variablesOf, type Expr } from '../expr/tree';

// The library writes (x - 1)/2 as (1/2)*(-1+x), and divides by negative powers. This writes it as a person would.

interface Term {
  negative: boolean;
  above: Expr[];
  below: Expr[];
}

const flipped = ({ negative, above, below }: Term): Term => ({ negative, above: below, below: above });
const joined = (a: Term, b: Term): Term => ({
  negative: a.negative !== b.negative,
  above: [...a.above, ...b.above],
  below: [...a.below, ...b.below],
});

function termOf(expr: Expr): Term {
  const factor = (one: Expr): Term => ({ negative: false, above: isNumber(one, 1) ? [] : [one], below: [] });
  if (!('args' in expr)) return factor(expr);
  const [a, b] = operands(expr);
  if (expr.op === 'neg') return joined({ negative: true, above: [], below: [] }, termOf(a));
  if (expr.op === 'mul') return joined(termOf(a), termOf(b));
  if (expr.op === 'div') return joined(termOf(a), flipped(termOf(b)));
  if (expr.op === 'add' || expr.op === 'sub') return factor(tidy(expr));
  if (expr.op === 'pow' && evaluate(b) < 0 && a.op !== 'constant')
    return flipped(termOf(evaluate(b) === -1 ? a : node('pow', a, tidy(node('neg', b)))));
  return factor({ ...expr, args: expr.args.map(tidy) } as Expr);
}

/** Numbers, then constants, then letters and their powers, then the rest. */
function rankOf(factor: Expr): number {
  const base = factor.op === 'pow' ? factor.args[0] : factor;
  return factor.op === 'number'
    ? 0
    : isConstant(factor)
      ? isComplex(factor)
        ? 2
        : 1
      : base.op === 'symbol'
        ? 3
        : base.op === 'add' || base.op === 'sub'
          ? 4
          : 5;
}

/** How fast it grows, which puts the highest power first. */
function sizeOf(expr: Expr): number {
  const at = (value: number): number =>
    Math.abs(evaluate(expr, Object.fromEntries(variablesOf(expr).map((name) => [name, value]))));
  return isConstant(expr)
    ? -1e3 - (isComplex(expr) ? 2 : expr.op === 'number' ? 0 : 1)
    : Math.round(Math.log2(at(64) / at(32))) || 0;
}

function written({ above, below }: Term): Expr {
  const product = (factors: Expr[]): Expr =>
    factors.length === 0
      ? num(1)
      : factors
          .toSorted(
            (a, b) =>
              rankOf(a) - rankOf(b) || Math.abs(evaluate(a, { x: 0 })) - Math.abs(evaluate(b, { x: 0 })) || 0,
          )
          .reduce((left, right) => node('mul', left, right));
  return below.length > 0 ? node('div', product(above), product(below)) : product(above);
}

function termsIn(expr: Expr, negative = false): Term[] {
  if (expr.op !== 'add' && expr.op !== 'sub')
    return [joined({ negative, above: [], below: [] }, termOf(expr))];
  const [left, right] = operands(expr);
  return [...termsIn(left, negative), ...termsIn(right, negative !== (expr.op === 'sub'))];
}

export function tidy(expr: Expr): Expr {
  const [first, ...others] = termsIn(expr)
    .map((term) => ({ negative: term.negative, size: written(term) }))
    .sort((a, b) => sizeOf(b.size) - sizeOf(a.size));
  if (!first) return expr;
  const start = first.negative ? node('neg', first.size) : first.size;
  return others.reduce((sum, { negative, size }) => node(negative ? 'sub' : 'add', sum, size), start);
}

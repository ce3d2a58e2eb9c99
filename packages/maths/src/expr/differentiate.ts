import { spend } from '../limits';
import { exact, minus, negate, over, plus, raise, times } from './build';
import { evaluate } from './evaluate';
import {
  hasOp,
  isConstant,
  isNumber,
  mentions,
  node,
  num,
  operands,
  replace,
  symbol,
  type Expr,
  type FunctionName,
  type Operation,
} from './tree';

const square = (u: Expr): Expr => raise(u, num(2));
const reciprocal = (u: Expr): Expr => over(num(1), u);
const arcsinSlope = (u: Expr): Expr => reciprocal(node('root', minus(num(1), square(u)), num(2)));

export const SLOPES: Record<FunctionName, (u: Expr) => Expr> = {
  sin: (u) => node('cos', u),
  cos: (u) => negate(node('sin', u)),
  tan: (u) => square(node('sec', u)),
  sec: (u) => times(node('sec', u), node('tan', u)),
  csc: (u) => negate(times(node('csc', u), node('cot', u))),
  cot: (u) => negate(square(node('csc', u))),
  arcsin: arcsinSlope,
  arccos: (u) => negate(arcsinSlope(u)),
  arctan: (u) => reciprocal(plus(num(1), square(u))),
  sinh: (u) => node('cosh', u),
  cosh: (u) => node('sinh', u),
  tanh: (u) => reciprocal(square(node('cosh', u))),
  ln: reciprocal,
};

const lnOf = (base: Expr): Expr => (base.op === 'constant' && base.name === 'e' ? num(1) : node('ln', base));
const tidy = (expr: Expr): Expr => (hasOp(expr, 'symbol', 'constant', 'root') ? expr : exact(evaluate(expr)));

/**
 * The derivative, which has no value where no rule applies.
 * Each of `dependents` is an unknown function of `variable`, mapped to the name of its derivative.
 */
export function differentiate(expr: Expr, variable: string, dependents?: ReadonlyMap<string, string>): Expr {
  const slope = (part: Expr): Expr => differentiate(part, variable, dependents);
  spend(5);
  if (expr.op === 'symbol') {
    if (expr.name === variable) return num(1);
    const derivative = dependents?.get(expr.name);
    if (derivative) return symbol(derivative);
    return num([...(dependents?.values() ?? [])].includes(expr.name) ? NaN : 0);
  }
  if (!('args' in expr)) return num(0);
  if (expr.op === 'call') return num(NaN);
  if (expr.op === 'matrix') return { ...expr, args: expr.args.map(slope) as Operation['args'] };
  const [u, v] = operands(expr);
  switch (expr.op) {
    case 'add':
    case 'mixed':
      return plus(slope(u), slope(v));
    case 'sub':
      return minus(slope(u), slope(v));
    case 'neg':
      return negate(slope(u));
    case 'mul':
      return plus(times(slope(u), v), times(u, slope(v)));
    case 'div': {
      const below = slope(v);
      if (isNumber(below, 0)) return over(slope(u), v);
      return over(minus(times(slope(u), v), times(u, below)), square(v));
    }
    case 'pow':
      return plus(
        times(times(tidy(v), slope(u)), raise(u, tidy(minus(v, num(1))))),
        times(times(slope(v), lnOf(u)), expr),
      );
    case 'root':
      return isNumber(v, 2) ? over(slope(u), times(v, expr)) : slope(node('pow', u, reciprocal(v)));
    case 'log':
      return slope(node('div', node('ln', u), node('ln', v)));
    case 'abs':
      return times(over(u, expr), slope(u));
    case 'integral': {
      const [, , lower, upper] = expr.args;
      if (v.op !== 'symbol' || (v.name !== variable && mentions(u, variable))) return num(NaN);
      const at = (limit: Expr): Expr => times(slope(limit), replace(u, v.name, limit));
      return lower && upper ? minus(at(upper), at(lower)) : times(slope(v), u);
    }
    case 're':
    case 'im':
    case 'conj':
      return node(expr.op, slope(u));
    case 'factorial':
    case 'derivative':
    case 'between':
    case 'sum':
    case 'limit':
    case 'arg':
    case 'polar':
    case 'det':
    case 'adj':
      return isConstant(expr) ? num(0) : num(NaN);
    default: {
      const outer = SLOPES[expr.op](u);
      return outer.op === 'div' && isNumber(outer.args[0], 1)
        ? over(slope(u), operands(outer)[1])
        : times(slope(u), outer);
    }
  }
}

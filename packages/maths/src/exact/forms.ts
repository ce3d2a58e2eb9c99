import { exact, minus, over, plus, ratioOf, times } from '../expr/build';
import { differentiate } from '../expr/differentiate';
import { evaluate, evaluateComplex, near } from '../expr/evaluate';
import { fromPolynomial, polynomialOf } from '../expr/polynomial';
import { isSimplified } from '../expr/simplified';
import {
  constant,
  hasOp,
  isComplex,
  isConstant,
  node,
  num,
  partsOf,
  replace,
  symbol,
  variablesOf,
  type Expr,
  type Operation,
} from '../expr/tree';
import { isIdentity } from '../numeric/values';
import { ask, type Question } from './library';

const ROUNDED_FIGURES = 4;
/** A limit or an integral is calculated to seven figures, so only a simple fraction can be told from them. */
const SIMPLE_DENOMINATOR = 120;

const checked = (question: Question, expr: Expr, variable?: string): Expr | undefined =>
  ask(question, expr, variable).find((result) => isIdentity(expr, result));

function antiderivative({ args: [body, letter = body] }: Operation): Expr | undefined {
  const [variable = 'x'] = variablesOf(letter);
  return ask('integrate', body, variable).find((result) => isIdentity(differentiate(result, variable), body));
}

function simpleRatio(value: number): Expr | undefined {
  const below = Array.from({ length: SIMPLE_DENOMINATOR }, (_, at) => at + 1).find((count) =>
    near(value * count, Math.round(value * count), 2e-7),
  );
  return below && Math.abs(value) < 1e3 ? exact(Math.round(value * below) / below) : undefined;
}

/** A calculated value as a fraction, a multiple of π, a square root or a power of e, where it is one. */
function recognised(value: number, isRough: boolean): Expr | undefined {
  if (ratioOf(value)) return exact(value);
  const [ratio, turns, square, exponent] = [value, value / Math.PI, value ** 2, Math.log(value)].map(
    simpleRatio,
  );
  if (ratio && isRough) return ratio;
  if (turns)
    return turns.op === 'div'
      ? over(times(turns.args[0], constant('pi')), turns.args[1] ?? num(1))
      : times(turns, constant('pi'));
  if (square && !ratio)
    return checked('simplify', times(num(Math.sign(value)), node('root', square, num(2))));
  return exponent?.op === 'number' ? node('pow', constant('e'), exponent) : undefined;
}

function definite(integral: Operation): Expr | undefined {
  const [, letter, lower, upper] = integral.args;
  const primitive = letter?.op === 'symbol' ? antiderivative(integral) : undefined;
  if (!primitive || letter?.op !== 'symbol' || !lower || !upper) return undefined;
  const [value] = ask(
    'expand',
    minus(replace(primitive, letter.name, upper), replace(primitive, letter.name, lower)),
  );
  return value && isIdentity(value, integral) ? value : undefined;
}

/** `candidates` are exact values that it may be one of. Undefined where no exact form is found. */
export function exactValue(expr: Expr, candidates: () => readonly Expr[] = () => []): Expr | undefined {
  if (expr.op === 'matrix') {
    const entries = expr.args.map((entry) => exactValue(entry));
    return entries.includes(undefined) ? undefined : ({ ...expr, args: entries } as Expr);
  }
  const { re, im } = evaluateComplex(expr);
  if (isComplex(expr) && Math.abs(im) > 1e-12) {
    const [real, imaginary] = [re, im].map((part) => recognised(Math.abs(part) < 1e-12 ? 0 : part, false));
    return real && imaginary && plus(real, times(imaginary, constant('i')));
  }
  if (!Number.isFinite(re) || hasOp(expr, 'unit')) return undefined;
  if (Math.abs(re) < 1e9 && ratioOf(re)) return exact(re);
  const worked = expr.op === 'integral' ? definite(expr) : checked('expand', expr);
  if (worked && isSimplified(worked) && !hasOp(worked, 'sin', 'cos', 'tan')) return worked;
  return (
    candidates().find(
      (one) =>
        near(evaluate(one), re) && partsOf(one).every((part) => part.op !== 'number' || part.value < 1e5),
    ) ?? recognised(re, hasOp(expr, 'limit', 'integral', 'sum'))
  );
}

export function roundedValue(value: number): Expr {
  const size = Number(Math.abs(value).toPrecision(ROUNDED_FIGURES));
  const digits: Expr = { op: 'number', value: size, digits: String(size).replace('e+', 'e') };
  return value < 0 ? node('neg', digits) : digits;
}

export const exactRoots = (residual: Expr, variable: string): Expr[] =>
  ask('solve', residual, variable).filter(isConstant);

/** An expression in letters, in the form that `question` asks for. */
export function exactExpression(expr: Expr, question: Question): Expr | undefined {
  if (expr.op === 'integral') {
    const primitive = antiderivative(expr);
    return primitive && plus(primitive, symbol('C'));
  }
  const [variable = 'x', other] = variablesOf(expr);
  const isRational = !other && !hasOp(expr, 'constant', 'root', 'ln', 'log', 'unit');
  const polynomial =
    isRational && (question === 'simplify' || question === 'expand')
      ? polynomialOf(expr, variable)
      : undefined;
  if (polynomial?.every((coefficient) => Math.abs(coefficient) < 1e12))
    return fromPolynomial(polynomial, variable);
  return checked(question, expr, question === 'partfrac' ? variable : undefined);
}

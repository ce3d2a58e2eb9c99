import { evaluate } from '../expr/evaluate';
import {
  constant,
  contains,
  hasConstant,
  hasOp,
  INVERSE_TRIG,
  node,
  num,
  ONE_DEGREE,
  symbol,
  TRIG,
  type Expr,
} from '../expr/tree';
import { sameDimensions } from '../expr/units';
import { inDegrees } from './atoms';
import type { Atom, Prefix, Reader } from './reader';
import { Unreadable } from './tokens';

const KELVINS_BELOW_ZERO = { C: 273.15, F: 459.67 };

function multiply(left: Expr, right: Expr, { choose }: Reader): Expr {
  const scale = right.op === 'unit' ? /(?:°|circ\}?|deg)([CF])$/.exec(right.name)?.[1] : undefined;
  if ((scale === 'C' || scale === 'F') && choose('absolute temperature')) {
    return node('mul', node('add', left, num(KELVINS_BELOW_ZERO[scale])), right);
  }
  return node('mul', left, right);
}

/** Whether the angle of a trigonometric function is a number of degrees. */
function countsDegrees(angle: Expr, reader: Reader): boolean {
  const { angleUnit, hasCalculus } = reader.notation;
  if (contains(angle, (part) => part === ONE_DEGREE)) return true;
  if (hasConstant(angle, 'pi') || hasConstant(angle, 'degree') || angleUnit === 'radians') return false;
  // An angle of more than a turn in radians is far likelier to be in degrees.
  const large = !hasCalculus && angle.op === 'number' && angle.value > 2 * Math.PI;
  return angleUnit ? large || inDegrees(reader) : inDegrees(reader) !== large;
}

function applyFunction(prefix: Prefix, argument: Expr, reader: Reader): Expr {
  const { choose, notation } = reader;
  if (prefix.prefix === 'derivative') {
    const wrap = (body: Expr): Expr => node('derivative', body, symbol(prefix.variable));
    return Array.from({ length: prefix.order }).reduce(wrap, argument);
  }
  if (prefix.prefix === 'exp') return node('pow', constant('e'), argument);
  if (prefix.prefix === 'log') {
    if (prefix.base) return node('log', argument, prefix.base);
    const couldBeNatural = notation.hasCalculus || hasConstant(argument, 'e');
    return couldBeNatural && choose('natural log') ? node('ln', argument) : node('log', argument, num(10));
  }
  const name = prefix.prefix;
  const inRadians = (): Expr =>
    countsDegrees(argument, reader) ? node('mul', argument, constant('degree')) : argument;
  if (name === 'cis') return node('polar', num(1), inRadians());
  if (TRIG.some((trig) => trig === name)) return node(name, inRadians());
  const givesAngle = name === 'arg' || INVERSE_TRIG.some((trig) => trig === name);
  const applied = node(name, argument);
  return givesAngle && inDegrees(reader) ? node('div', applied, constant('degree')) : applied;
}

function applyPrefix(prefix: Prefix, argument: Expr, reader: Reader): Expr {
  if (!prefix.power) return applyFunction(prefix, argument, reader);
  if (evaluate(prefix.power) !== -1)
    return node('pow', applyFunction(prefix, argument, reader), prefix.power);
  const inverse = INVERSE_TRIG.find((name) => name === `arc${prefix.prefix}`);
  if (!inverse) throw new Unreadable();
  return applyFunction({ prefix: inverse }, argument, reader);
}

/** A bracket with an exponent: in \ln(x)^2 the exponent may belong to either. */
export type Factor = Atom & { raised?: [base: Expr, exponent: Expr] };

function takeFactor(rest: Factor[], reader: Reader): Expr {
  const first = rest.shift();
  if (!first) throw new Unreadable();
  if (!first.prefix) return first.expr;
  const [next] = rest;
  if (first.prefix === 'derivative') {
    const narrow =
      next && !next.prefix && next.bracketed && rest.length > 1 && reader.choose('narrow argument');
    return applyPrefix(first, juxtapose(rest.splice(0, narrow ? 1 : Infinity), reader), reader);
  }
  if (next?.raised && !reader.choose('wide argument')) {
    rest.shift();
    return node('pow', applyPrefix(first, next.raised[0], reader), next.raised[1]);
  }
  if (!next || next.prefix) return applyPrefix(first, takeFactor(rest, reader), reader);
  const lengthUntil = (ends: (factor: Factor) => unknown): number => {
    const end = rest.findIndex((factor, at) => at > 0 && ends(factor));
    return end < 0 ? rest.length : end;
  };
  const widest = lengthUntil((factor) => factor.prefix || hasOp(factor.expr, 'unit'));
  let length = next.bracketed
    ? 1
    : Math.min(
        widest,
        lengthUntil((factor) => factor.prefix || factor.bracketed),
      );
  const isLog = first.prefix === 'ln' || first.prefix === 'log';
  if (length < widest && (isLog || !next.bracketed) && reader.choose('wide argument')) length = widest;
  else if (length > 1 && (isLog || next.expr.op !== 'number') && reader.choose('narrow argument')) length = 1;
  return applyPrefix(first, juxtapose(rest.splice(0, length), reader), reader);
}

/** Things written side by side multiply, except that a function takes what follows it as its argument. */
export function juxtapose(factors: readonly Factor[], reader: Reader): Expr {
  const [, first, second, last] = factors.map((factor) => (factor.prefix ? undefined : factor.expr));
  const isMixed =
    factors.length === 4 && first?.op === 'unit' && second?.op === 'number' && last?.op === 'unit';
  // 1 h 30 min
  if (isMixed && sameDimensions(first.dimensions, last.dimensions)) {
    return node('add', juxtapose(factors.slice(0, 2), reader), juxtapose(factors.slice(2), reader));
  }
  const rest = [...factors];
  let product = takeFactor(rest, reader);
  while (rest.length > 0) product = multiply(product, takeFactor(rest, reader), reader);
  return product;
}

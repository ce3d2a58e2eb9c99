import type { Context } from '../../context/context';
import { negate, over } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import {
  hasOp,
  isConstant,
  mentions,
  num,
  replace,
  rewrite,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { derivativeNamed } from '../../read/notation';
import { lastSide, residualOf, type Part } from '../../read/statement';
import { definitionIn, equationsOf, goalOf, pointsOf, valueOfWord } from '../core/givens';
import { withSlope } from './differentials';

export interface Condition {
  order: number;
  at: Expr;
  value: Expr;
}

export interface DifferentialEquation {
  name: string;
  variable: string;
  order: number;
  /** Zero on a solution. Its derivatives are named with primes. */
  residual: Expr;
  /** The highest derivative in terms of the rest. */
  highest: Expr;
  conditions: Condition[];
  /** Letters of the equation that are neither the unknown nor its variable. */
  parameters: string[];
}

export const primed = (name: string, order: number): string => name + "'".repeat(order);

/** dy/dx and y'(x) both become y'. */
export function withPrimes(expr: Expr, name: string): Expr {
  return rewrite(expr, (part) => {
    if (part.op !== 'symbol' && (part.op !== 'call' || part.args[0].op !== 'symbol')) return part;
    const { of = part.name, order = 0 } = derivativeNamed(part.name) ?? {};
    return of === name ? symbol(primed(name, order)) : part;
  });
}

const namesIn = (expr: Expr): string[] => {
  const names: string[] = [];
  rewrite(expr, (part) => {
    if (part.op === 'symbol' || (part.op === 'call' && !isConstant(part))) names.push(part.name);
    return part;
  });
  return names;
};

function conditionsOf(context: Context, parts: readonly Part[], name: string, variable: string): Condition[] {
  const orderOf = (written: string): number | undefined =>
    written === name
      ? 0
      : derivativeNamed(written)?.of === name
        ? derivativeNamed(written)?.order
        : undefined;
  const values = parts.map(definitionIn);
  const places = values.flatMap((one, index) => (one?.name === variable ? [{ index, at: one.value }] : []));
  const placeFirst =
    places[0] && !values.slice(0, places[0].index).some((one) => one && orderOf(one.name) !== undefined);
  const stated = parts.flatMap((part, index): Condition[] => {
    const [left] = part.sides;
    const order = left.op === 'call' || left.op === 'symbol' ? orderOf(left.name) : undefined;
    const place = placeFirst
      ? places.findLast((one) => one.index < index)
      : places.find((one) => one.index > index);
    const at =
      left.op === 'call'
        ? left.args[0]
        : (place?.at ?? (/initial|at the start/i.test(context.prose) ? num(0) : undefined));
    return order !== undefined && at && isConstant(lastSide(part))
      ? [{ order, at, value: lastSide(part) }]
      : [];
  });
  const through = pointsOf(context).map(
    ({
      at: {
        args: [at, value = at],
      },
    }) => ({ order: 0, at, value }),
  );
  const inWords = [
    ...context.prose.matchAll(/(?<![\w.])(\d+(?:\.\d+)?)\D{0,12}? (?:at|when) (⟨\d+⟩)/g),
  ].flatMap(([, value, place]): Condition[] => {
    const at = valueOfWord(place, context);
    return at && stated.length === 0 ? [{ order: 0, at, value: num(Number(value)) }] : [];
  });
  return [...stated, ...through, ...inWords];
}

export function differentialEquationOf(context: Context): DifferentialEquation | undefined {
  const shown = /solve/i.test(context.ask) ? (goalOf(context)?.statement.parts ?? []) : [];
  const parts = [...equationsOf(context), ...shown].map(withSlope);
  const rates = (part: Part): string[] => part.sides.flatMap(namesIn).filter(derivativeNamed);
  const [main] = parts.filter((part) => rates(part).length > 0);
  const derivatives = (main ? rates(main) : []).map(
    (name) => derivativeNamed(name) ?? { of: name, order: 0 },
  );
  const [{ of: name = '', over: stated = undefined } = {}] = derivatives;
  const isDefined = parts.some(
    (part) => part !== main && definitionIn(part)?.name === name && variablesOf(lastSide(part)).length === 1,
  );
  const isSystem = parts.some((part) => rates(part).some((rate) => derivativeNamed(rate)?.of !== name));
  if (!main || isDefined || isSystem || hasOp(residualOf(main), 'derivative', 'integral')) return undefined;
  const residual = withPrimes(residualOf(main), name);
  const letters = variablesOf(residual).filter((letter) => letter.replace(/'/g, '') !== name);
  const others = parts.filter((part) => part !== main);
  const inWorking = ['x', 't'].filter((letter) => letter !== name && context.notation.variables.has(letter));
  const variable =
    stated ??
    ['x', 't'].find((letter) => letters.includes(letter)) ??
    (inWorking.length === 1 ? inWorking[0] : undefined) ??
    (/^[yf]$/.test(name) ? 'x' : 't');
  const order = Math.max(...derivatives.map((one) => one.order));
  const top = primed(name, order);
  const factor = differentiate(residual, top);
  if (mentions(factor, top) || order > 3) return undefined;
  return {
    name,
    variable,
    order,
    residual,
    highest: over(negate(replace(residual, top, num(0))), factor),
    conditions: conditionsOf(context, others, name, variable),
    parameters: letters.filter((letter) => letter !== variable),
  };
}

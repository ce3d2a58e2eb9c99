import type { Context } from '../../context/context';
import { evaluate, near } from '../../expr/evaluate';
import {
  constant,
  hasOp,
  isConstant,
  keyOf,
  literalOf,
  node,
  num,
  partsOf,
  type Expr,
  type NumberNode,
} from '../../expr/tree';
import { dimensionsOf, sameDimensions } from '../../expr/units';
import { wrong, type Outcome } from '../../numeric/outcome';
import { significantFigures } from '../../numeric/rounding';
import type { Claim } from '../../read/line';
import { sidesOf } from '../../read/statement';
import { formulaWithValue } from '../algebra/inWords';
import { equationModel } from '../core/equations';
import { definitionIn, equationsOf, expressionsOf, givensOf } from '../core/givens';
import type { Judge, Model, Rule } from '../core/model';
import { isWorkedOut, valueTarget } from '../core/targets';
import { formulaJudge } from './formulas';

const sorted = (digits: string): string => [...digits].sort().join('');
const isPowerOf = (base: number, ratio: number): boolean =>
  near(ratio, base ** Math.round(Math.log(ratio) / Math.log(base)), 1e-9);

/** 520 for 250, where the working never uses the 250. */
function isTransposed(written: NumberNode, given: number, { used }: Context): boolean {
  const [own, theirs] = [written.digits ?? '', String(given)];
  const isUsed = [...used].some((value) => significantFigures(value) === significantFigures(given));
  const changes = [...own].filter((digit, at) => digit !== theirs[at]).length;
  const isDerived =
    [2, 0.5, given].some((factor) => near(written.value, given * factor)) ||
    [1, 90, 100, 180].includes(given + written.value);
  return (
    own.length === theirs.length &&
    own.length > 2 &&
    changes === 2 &&
    sorted(own) === sorted(theirs) &&
    significantFigures(written.value) !== significantFigures(given) &&
    !isUsed &&
    !isDerived
  );
}

/** 47 × 10⁻⁵ for 47 μF: the figures of a quantity, with a power of ten that no unit of it has. */
function isMisconverted(written: NumberNode, quantity: Expr, { used }: Context): boolean {
  const given = literalOf(quantity);
  const base = evaluate(quantity);
  if (
    !given ||
    significantFigures(given.value) !== significantFigures(written.value) ||
    !isPowerOf(1000, base / given.value) ||
    near(base, given.value)
  )
    return false;
  if ([...used].some((value) => near(value, base))) return false;
  const [mantissa, exponent] = written.digits?.split('e') ?? [];
  const isSmallPrefix = Number(mantissa) === given.value && Number(exponent) < 0 && base < 1e-4 * given.value;
  const [, length, ...others] = dimensionsOf(quantity) ?? [];
  const hasCentimetres = Boolean(length) && others.every((power) => power === 0);
  return (
    isSmallPrefix ||
    (!hasCentimetres &&
      !isPowerOf(1000, written.value / base) &&
      (significantFigures(given.value).length > 1 || exponent !== undefined) &&
      others.some(Boolean))
  );
}

/** 72 m/s for 72 km/h. */
function isMislabelled(written: Expr, quantity: Expr): boolean {
  const [own, theirs] = [dimensionsOf(written), dimensionsOf(quantity)];
  return (
    Boolean(own && theirs && sameDimensions(own, theirs)) &&
    literalOf(written)?.value === literalOf(quantity)?.value &&
    !near(evaluate(written), evaluate(quantity))
  );
}

/** Looks at each number as it first enters the working, which is where a slip in copying shows. */
export function miscopyJudge(context: Context): Judge {
  const seen = new Set(context.numbers);
  const miscopied = (written: Expr, given: Expr | undefined): Outcome | undefined =>
    given && wrong({ rule: 'miscopied value', written, given });
  return ({ readings: [statement] }: Claim) => {
    const sides = sidesOf(statement);
    const [first] = sides.filter((side) =>
      partsOf(side).some((part) => part.op === 'number' && part.value > 2 !== part.value < 0.4),
    );
    const entering = (first && !literalOf(first) ? partsOf(first) : []).filter(
      (part): part is NumberNode => part.op === 'number' && !seen.has(part.value),
    );
    const isFirstLine = seen.size === context.numbers.size;
    for (const part of sides.flatMap(partsOf)) if (part.op === 'number') seen.add(part.value);
    if (
      first &&
      literalOf(first) &&
      hasOp(first, 'unit') &&
      isFirstLine &&
      !context.quantities.some((one) => near(evaluate(one), evaluate(first)))
    )
      return miscopied(
        first,
        context.quantities.find((quantity) => isMislabelled(first, quantity)),
      );
    return entering
      .map((number) => {
        const transposed = [...context.numbers].find((given) => isTransposed(number, given, context));
        return miscopied(
          number,
          transposed === undefined
            ? context.quantities.find(
                (quantity) => !hasOp(first ?? number, 'unit') && isMisconverted(number, quantity, context),
              )
            : { op: 'number', value: transposed },
        );
      })
      .find(Boolean);
  };
}

/** One letter often serves for several quantities in turn, so given values confirm a line and never refute it. */
function quantities(context: Context): Model | undefined {
  if (context.quantities.length === 0 || context.direct) return undefined;
  const hasFormula = equationsOf(context).some(
    (part) => !isConstant(definitionIn(part)?.value ?? part.sides[0]) || !definitionIn(part),
  );
  const model = equationModel(context);
  if (hasFormula && model) return model;
  return {
    scenes: model?.scenes.map((scene) => ({ ...scene, firm: false, fixes: undefined })) ?? [
      { formulas: givensOf(context).formulas },
    ],
    targets: [],
    judge: formulaJudge(context),
  };
}

function conversion(context: Context): Model | undefined {
  if (
    !/convert|express|change|write/i.test(context.ask) ||
    context.numbers.size > 3 ||
    /\bfind|calculate/i.test(context.ask)
  )
    return undefined;
  const degrees = /(\d+(?:\.\d+)?) ?(?:°|\^\{?\\circ|degrees).*radians/.exec(context.source)?.[1];
  const [quantity, other] = context.quantities;
  const [radians] = /(?:to|in) degrees/.test(context.ask) ? expressionsOf(context) : [];
  const value = degrees
    ? node('mul', num(Number(degrees)), constant('degree'))
    : (radians ?? (other || context.stated.length > 1 ? undefined : quantity));
  const form = (answer: Expr): boolean =>
    isWorkedOut(answer) &&
    keyOf(answer) !== keyOf(value ?? answer) &&
    (!radians || literalOf(answer) !== undefined);
  return value && !/°[CF]|kelvin|celsius/i.test(context.source)
    ? { scenes: [], targets: [valueTarget(value, { form, start: degrees ? value : undefined })] }
    : undefined;
}

export const QUANTITY_RULES: Rule[] = [
  {
    name: 'formula with a value',
    example: ['P = 500e^(0.04t). How long until P reaches 2000?'],
    read: formulaWithValue,
  },
  { name: 'conversion', example: ['Convert 225° to radians'], read: conversion },
  {
    name: 'quantities with units',
    example: ['A 2.2 kΩ resistor is across a 1.5 V cell. Find the current.'],
    read: quantities,
  },
];

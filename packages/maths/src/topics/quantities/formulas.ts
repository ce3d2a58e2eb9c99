import type { Context } from '../../context/context';
import { evaluate, near } from '../../expr/evaluate';
import { maths } from '../../expr/print';
import { hasOp, isConstant, literalOf, node, num, substitute, variablesOf, type Expr } from '../../expr/tree';
import { dimensionsOf, readUnit, sameDimensions } from '../../expr/units';
import { wrong } from '../../numeric/outcome';
import type { Judge } from '../core/model';
import { matches } from '../core/scenes';

/** The units of what a letter usually stands for. */
const USUAL_UNITS: Record<string, string[]> = {
  m: ['kg'],
  M: ['kg'],
  t: ['s'],
  u: ['m/s'],
  v: ['m/s', 'V'],
  a: ['m/s^2'],
  F: ['N'],
  k: ['N/m'],
  '\\rho': ['kg/m^3'],
  h: ['m'],
  s: ['m'],
  x: ['m'],
  d: ['m'],
  l: ['m'],
  r: ['m'],
  L: ['H', 'm'],
  A: ['m^2'],
  E: ['Pa', 'J', 'V'],
  W: ['J', 'N'],
  V: ['V', 'm^3'],
  I: ['A'],
  R: ['ohm'],
  C: ['F'],
  Q: ['C'],
  P: ['W'],
  f: ['Hz'],
};
const GRAVITIES = [9.8, 9.81, 10];
/** What working in the units as they are given, or in convenient ones, does to a bare number. */
const UNIT_FACTORS = [1, 60, 3600, 3.6, 3.6 ** 2];

/** The problem's quantity for each letter, where the letters and the quantities pair off in just one way. */
function pairOff(letters: readonly string[], context: Context): Map<string, Expr> | undefined {
  const isIn = (quantity: Expr, unit: string): boolean =>
    sameDimensions(dimensionsOf(quantity) ?? [NaN], readUnit(unit)?.dimensions ?? []);
  const quantities = context.quantities.filter(
    (quantity) => !(isIn(quantity, 'm/s^2') && GRAVITIES.includes(evaluate(quantity))),
  );
  const pairs = letters.flatMap((letter): [string, Expr][] => {
    const [only, other] = quantities.filter((quantity) =>
      USUAL_UNITS[letter]?.some((unit) => isIn(quantity, unit)),
    );
    const isHalved =
      (letter === 'r' && !/radius/i.test(context.prose)) || (letter === 'd' && /radius/i.test(context.prose));
    return only && !other && !isHalved ? [[letter, only]] : [];
  });
  const used = new Set(pairs.map(([, quantity]) => quantity));
  const hasOtherNumbers = [...context.numbers].some(
    (value) => value > 4 && !context.quantities.some((one) => literalOf(one)?.value === value),
  );
  const isOneToOne =
    pairs.length === letters.length && used.size === letters.length && used.size === quantities.length;
  return isOneToOne &&
    !hasOtherNumbers &&
    !/\b(?:two|three|four|each|both|twice|half|rms|peak|identical|pair)\b/i.test(context.prose)
    ? new Map(pairs)
    : undefined;
}

/** Holds the student to their own formula, with the problem's quantities put in for its letters. */
export function formulaJudge(context: Context): Judge {
  let expected: { subject: string; values: Expr[] } | undefined;
  let hasWorked = false;
  const gravities = GRAVITIES.filter((g) => context.numbers.has(g));
  return (
    {
      readings: [
        {
          parts: [part],
        },
      ],
    },
    leeway,
    head,
  ) => {
    const [first, ...others] = head ? [head, ...part.sides] : part.sides;
    const formula = others.find((side) => !isConstant(side));
    const letters = formula ? variablesOf(formula).filter((name) => name !== 'g') : [];
    const values =
      first?.op === 'symbol' && formula && !hasWorked && letters.length > 0
        ? pairOff(letters, context)
        : undefined;
    if (values && formula && first?.op === 'symbol') {
      const withG = (gravities.length > 0 ? gravities : GRAVITIES).map((g) =>
        node('mul', num(g), readUnit('m/s^2') ?? num(1)),
      );
      expected = {
        subject: first.name,
        values: withG.map((g) => substitute(formula, new Map([...values, ['g', g]]))),
      };
    }
    const numbers = others.filter(isConstant);
    hasWorked ||= numbers.some((side) => !literalOf(side));
    if (!expected || first?.op !== 'symbol' || first.name !== expected.subject || numbers.length === 0)
      return undefined;
    const { values: wanted } = expected;
    const hasUnit = hasOp(numbers.at(-1) ?? first, 'unit');
    if (hasUnit) expected = undefined;
    const side = numbers.at(-1) ?? first;
    const isSame = (value: Expr, by: Expr): boolean =>
      matches(value, by, leeway).verdict !== 'wrong' || near(evaluate(value), evaluate(by), 0.01);
    if (
      wanted.some((value) => isSame(value, side) && (hasUnit || near(evaluate(value), evaluate(side), 0.01)))
    )
      return undefined;
    const isInOtherUnits = wanted.some((value) =>
      UNIT_FACTORS.flatMap((factor) => [factor, 1 / factor]).some((factor) => {
        const power = Math.log10(Math.abs(evaluate(side) / evaluate(value) / factor));
        return Math.abs(power - Math.round(power)) < 0.005;
      }),
    );
    const subject = `${maths(first)}, by this formula,`;
    return Number.isNaN(evaluate(side) + evaluate(wanted[0] ?? side)) ||
      near(evaluate(side), -evaluate(wanted[0] ?? side), 0.01)
      ? undefined
      : {
          ...wrong({ rule: 'differs from the problem', subject }),
          ...(isInOtherUnits && !hasUnit && { unlessRedeemed: true }),
        };
  };
}

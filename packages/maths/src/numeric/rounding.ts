import { evaluate, near, type Slack } from '../expr/evaluate';
import { contains, hasConstant, hasOp, literalOf, partsOf, type Expr } from '../expr/tree';
import type { Domains } from './samples';

/** What a comparison may assume, beyond the two lines. */
export interface Leeway {
  /** The line says that it is rounded. */
  marked?: boolean;
  /** An earlier line was rounded, and the student may have gone on with the calculator's full value. */
  inherited?: boolean;
  /** The numbers of the problem, which nobody has rounded. */
  given?: ReadonlySet<number>;
  /** Whole numbers that earlier lines came to by rounding. */
  roundedWholes?: ReadonlySet<number>;
  /** The problem is about measurements, or asks for a rounded answer. */
  measured?: boolean;
  /** The problem's numbers whose units are not SI base units. Absent where it has no quantities. */
  scaled?: ReadonlySet<number>;
  /** The line is the final answer, so it may hold no value at which the problem has none. */
  final?: boolean;
  domains?: Domains;
}

/** Tables give the factors between systems of units to three figures or so. */
const CONVERSION_TOLERANCE = 0.01;
/** Covers 3.14 and 22/7. */
const PI_TOLERANCE = 0.0011;

export function precisionOf(digits: string): {
  place: number;
  figures: number;
  zeros: number;
  decimal: boolean;
} {
  const [mantissa = '', exponent = '0'] = digits.split('e');
  const [whole = '', fraction] = mantissa.split('.');
  const zeros = fraction === undefined ? whole.length - (whole.search(/[1-9]0*$/) + 1) : 0;
  return {
    place: 10 ** (Number(exponent) - (fraction?.length ?? 0)),
    figures: (whole + (fraction ?? '')).replace(/^0+/, '').length,
    zeros: Number(mantissa) === 0 ? 0 : zeros,
    decimal: fraction !== undefined || digits.includes('e'),
  };
}

/** A foot or an electronvolt, as opposed to a kilometre or an hour. */
const hasTabulatedUnit = (expr: Expr): boolean =>
  contains(
    expr,
    (part) =>
      part.op === 'unit' &&
      [1, 60, 3600, 1 / 60, 1 / 3600].every((factor) => {
        const power = Math.log10(part.value * factor);
        return Math.abs(power - Math.round(power)) > 1e-9;
      }),
  );

export const nearConverted = (a: number, b: number, lines: readonly Expr[]): boolean =>
  near(a, b, CONVERSION_TOLERANCE) && lines.some(hasTabulatedUnit);

/** Whether the plain value `written` is `truth` rounded or cut short, as a student might fairly write it. */
export function roundsTo(truth: number, written: Expr, before: readonly Expr[], leeway: Leeway): boolean {
  const number = literalOf(written);
  const value = evaluate(written);
  if (!number?.digits || number.value === 0) return false;
  const { place, figures, zeros, decimal } = precisionOf(number.digits);
  const target = (truth * number.value) / value;
  const gap = Math.abs(target - number.value);
  const hasUnits = [written, ...before].some((expr) => hasOp(expr, 'unit'));
  const measured = hasUnits || (leeway.measured && figures > 1);
  if (hasUnits && nearConverted(value, truth, [written, ...before])) return true;
  if (before.some((expr) => hasConstant(expr, 'pi')) && (decimal || measured) && !leeway.marked) {
    if (gap <= place / 2 + PI_TOLERANCE * number.value && figures > 2) return true;
  }
  const ends = near(target, Number(target.toPrecision(Math.min(figures + 3, 12))), 1e-12);
  const isWhole = near(target, Math.round(target), 1e-13);
  const dropsZeros = leeway.marked || ((measured || !isWhole) && figures - zeros > 1);
  const enoughFigures = leeway.marked || measured || figures >= (decimal ? 1 : 2) + (ends ? 1 : 0);
  // 3000 may have been rounded to one figure or to four, and three are usual.
  const dropped = !dropsZeros ? 0 : leeway.marked || figures - zeros > 1 ? zeros : Math.max(figures - 3, 0);
  if (enoughFigures && gap <= (place * 10 ** dropped * 1.000001) / 2) return true;
  if (measured && zeros > 0 && figures > 3 && gap <= 10 ** (figures - 3) / 2) return true;
  return decimal && !ends && figures > 1 && target > number.value && gap < place;
}

const EXACT_OPS = new Set(['add', 'sub', 'mul', 'neg', 'number', 'symbol', 'unit', 'mixed']);
const staysExact = (part: Expr): boolean =>
  EXACT_OPS.has(part.op) || (part.op === 'pow' && Number.isInteger(evaluate(part.args[1] ?? part)));

/**
 * Half a last digit for each number that may have been rounded on the way from `before`.
 * Between equations, both sides may have been divided by something.
 */
export function slackAfter(before: readonly Expr[], leeway: Leeway, divided = false): Slack {
  const mayRound = leeway.marked || before.some((expr) => contains(expr, (part) => !staysExact(part)));
  const copied = new Set(
    before.flatMap(partsOf).flatMap((part) => (part.op === 'number' ? [part.value] : [])),
  );
  return ({ digits, value }) => {
    if (!digits || leeway.given?.has(value)) return 0;
    const { place, figures, zeros, decimal } = precisionOf(digits);
    const isNew = !copied.has(value);
    if (!decimal) {
      const rounded =
        leeway.roundedWholes?.has(value) ||
        (isNew && leeway.measured && figures - zeros > 2 && (mayRound || divided || leeway.inherited));
      return rounded ? 10 ** Math.min(zeros, Math.max(figures - 3, 0)) / 2 : 0;
    }
    const rounded = leeway.inherited || (isNew && (mayRound || figures > (divided ? 2 : 3)));
    return rounded && figures >= (leeway.marked ? 1 : 2) ? place / 2 : 0;
  };
}

/** 47 for 0.0047 and for 4700. */
export const significantFigures = (value: number): string =>
  value.toExponential(9).replace(/\.|0*e.*/g, '') || '0';

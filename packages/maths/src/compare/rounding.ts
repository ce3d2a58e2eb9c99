import { evaluate, near, type Slack } from '../expr/evaluate';
import { contains, hasConstant, hasOp, literalOf, partsOf, type Expr } from '../expr/tree';

export interface Leeway {
  /** The line says that it is rounded. */
  marked?: boolean;
  /** An earlier line was rounded, and the student may have gone on with the calculator's full value. */
  inherited?: boolean;
}

const MEASUREMENT_TOLERANCE = 0.01;
/** Covers 3.14 and 22/7. */
const PI_TOLERANCE = 0.0011;

function precisionOf(digits: string): { place: number; figures: number; zeros: number; decimal: boolean } {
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

/** Whether the plain value `written` is `truth` rounded or cut short, as a student might fairly write it. */
export function roundsTo(truth: number, written: Expr, before: readonly Expr[], leeway: Leeway): boolean {
  const number = literalOf(written);
  const value = evaluate(written);
  if (!number?.digits || number.value === 0) return false;
  const { place, figures, zeros, decimal } = precisionOf(number.digits);
  const target = (truth * number.value) / value;
  const gap = Math.abs(target - number.value);
  const measured = [written, ...before].some((expr) => hasOp(expr, 'unit'));
  if (measured && near(value, truth, MEASUREMENT_TOLERANCE)) return true;
  if (decimal && before.some((expr) => hasConstant(expr, 'pi')) && !leeway.marked) {
    if (gap <= place / 2 + PI_TOLERANCE * number.value && figures > 2) return true;
  }
  const ends = near(target, Number(target.toPrecision(Math.min(figures + 3, 12))), 1e-12);
  const isWhole = near(target, Math.round(target), 1e-13);
  const dropsZeros = leeway.marked || ((measured || !isWhole) && figures - zeros > 1);
  const enoughFigures = leeway.marked || measured || figures >= (decimal ? 1 : 2) + (ends ? 1 : 0);
  if (enoughFigures && gap <= (place * (dropsZeros ? 10 ** zeros : 1) * 1.000001) / 2) return true;
  return decimal && !ends && !measured && figures > 1 && target > number.value && gap < place;
}

const EXACT_OPS = new Set(['add', 'sub', 'mul', 'neg', 'number', 'symbol', 'unit', 'mixed']);
const staysExact = (part: Expr): boolean =>
  EXACT_OPS.has(part.op) || (part.op === 'pow' && Number.isInteger(evaluate(part.args[1] ?? part)));

/** Half a last digit for each decimal that may have been rounded on the way from `before`. */
export function slackAfter(before: readonly Expr[], leeway: Leeway): Slack {
  const mayRound = leeway.marked || before.some((expr) => contains(expr, (part) => !staysExact(part)));
  const given = new Set(
    before.flatMap(partsOf).flatMap((part) => (part.op === 'number' ? [part.value] : [])),
  );
  return ({ digits, value }) => {
    if (!digits) return 0;
    const { place, figures, decimal } = precisionOf(digits);
    const rounded = leeway.inherited || (!given.has(value) && (mayRound || figures > 3));
    if (!decimal || !rounded || figures < (leeway.marked ? 1 : 2)) return 0;
    return place / 2;
  };
}

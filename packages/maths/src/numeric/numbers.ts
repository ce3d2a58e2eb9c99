import { times } from '../expr/build';
import { isFiniteComplex, nearComplex } from '../expr/complex';
import { agree, evaluate, evaluateComplex, measure, near } from '../expr/evaluate';
import {
  contains,
  hasConstant,
  hasOp,
  isComplex,
  isNumber,
  isPlainValue,
  literalOf,
  node,
  num,
  partsOf,
  type Expr,
} from '../expr/tree';
import { dimensionsOf, isPureNumber, sameDimensions, withoutUnits } from '../expr/units';
import { excused, FOLLOWS, ROUNDED, UNCHECKED, wrong, type Outcome } from './outcome';
import { nearConverted, roundsTo, slackAfter, type Leeway } from './rounding';

const ESTIMATE_TOLERANCE = 0.3;
const COMPLEX_TOLERANCE = 0.01;
export const NEAR_MISS = 0.003;

function compareReals(before: Expr, after: Expr, leeway: Leeway): Outcome | undefined {
  const [was, is] = [measure(before), measure(after)];
  if (agree(was, is)) return FOLLOWS;
  if (roundsTo(was.value, after, [before], leeway)) return ROUNDED;
  // 0.333 = 1/3 is the same rounding, written the other way round.
  if (isPlainValue(after) && after.op === 'div' && roundsTo(is.value, before, [after], leeway))
    return ROUNDED;
  const slack = slackAfter([before], leeway);
  const looseBefore = leeway.inherited ? measure(before, {}, slack) : was;
  if (literalOf(after) && !leeway.inherited) return undefined;
  if (agree(looseBefore, measure(after, {}, slack))) return ROUNDED;
  const ends = [-1, 1].map((side) => was.value + side * looseBefore.error);
  if (leeway.inherited && ends.some((end) => roundsTo(end, after, [before], leeway))) return ROUNDED;
  return nearConverted(was.value, is.value, [before, after]) ? ROUNDED : undefined;
}

function compareComplex(before: Expr, after: Expr): Outcome {
  const [was, is] = [evaluateComplex(before), evaluateComplex(after)];
  if (!isFiniteComplex(was)) return UNCHECKED;
  if (!isFiniteComplex(is)) {
    const dividesByZero = contains(
      after,
      (part) => part.op === 'div' && evaluate(part.args[1] ?? part) === 0,
    );
    return dividesByZero && !hasOp(before, 'limit') ? wrong({ rule: 'divides by zero' }) : UNCHECKED;
  }
  if (nearComplex(was, is)) return FOLLOWS;
  const rounds = hasOp(after, 'polar') || [before, after].some((expr) => contains(expr, isDecimal));
  if (rounds && nearComplex(was, is, COMPLEX_TOLERANCE)) return ROUNDED;
  if (rounds && nearComplex(was, is, 3 * COMPLEX_TOLERANCE)) return excused('nearly');
  if (hasOp(before, 'unit') || hasOp(after, 'unit')) {
    const bare = compareComplex(withoutUnits(before), withoutUnits(after));
    if (bare.verdict !== 'wrong') return bare;
  }
  const sameSize = near(Math.hypot(was.re, was.im), Math.hypot(is.re, is.im), COMPLEX_TOLERANCE);
  const part = hasOp(after, 'polar')
    ? sameSize
      ? 'angle'
      : 'size'
    : near(was.re, is.re)
      ? 'imaginary'
      : 'real';
  return wrong({ rule: 'different complex number', part });
}

const isDecimal = (part: Expr): boolean => part.op === 'number' && Boolean(part.digits?.includes('.'));

/** After rounding, a value that is out by less than a third of a percent proves nothing. */
function numericMismatch(before: Expr, after: Expr, leeway: Leeway): Outcome {
  return leeway.inherited && near(evaluate(before), evaluate(after), NEAR_MISS)
    ? excused('nearly')
    : wrong({ rule: 'different number', before, after });
}

function addsUnlikeUnits(expr: Expr): boolean {
  return contains(expr, (part) => {
    const terms =
      part.op === 'add' || part.op === 'sub' ? part.args.filter((term) => evaluate(term) !== 0) : [];
    const [a, b] = terms.map(dimensionsOf);
    return Boolean(a && b && !isPureNumber(a) && !isPureNumber(b) && !sameDimensions(a, b));
  });
}

/** The factors by which a side without units may fairly differ from the other. */
function conversionsBetween(before: Expr, after: Expr, { scaled }: Leeway): number[] {
  const holdsScaled = contains(before, (part) => part.op === 'number' && Boolean(scaled?.has(part.value)));
  const isCalculation = !hasOp(before, 'unit') && !literalOf(before);
  if (isCalculation && !holdsScaled && (scaled || evaluate(after) === evaluate(withoutUnits(after))))
    return [];
  const units = [before, after].flatMap(partsOf).flatMap((part) => (part.op === 'unit' ? [part.name] : []));
  const isMetric = scaled && !isCalculation && !units.some((name) => /c|h|min|d|y|ft|in|lb/.test(name));
  return isMetric
    ? [1e3, 1e6, 1e9]
    : [60, 3600, 3.6, 24, 12, 100, 1e3, 1e4, 1e6, 1e9, ...(isCalculation ? [] : [10])];
}

function compareQuantities(before: Expr, after: Expr, leeway: Leeway): Outcome {
  const [was, is] = [dimensionsOf(before), dimensionsOf(after)];
  if (was && addsUnlikeUnits(after)) return wrong({ rule: 'adds unlike units', where: 'here' });
  const bothHaveUnits = hasOp(before, 'unit') && hasOp(after, 'unit');
  if (addsUnlikeUnits(before) && is && bothHaveUnits) {
    return wrong({ rule: 'adds unlike units', where: 'above' });
  }
  if (bothHaveUnits && was && is) {
    if (sameDimensions(was, is)) {
      // A revolution is 2π radians, but also one cycle of a hertz.
      const turns = [before, after].some((expr) =>
        contains(expr, (part) => part.op === 'unit' && /rpm|rev|Hz/.test(part.name)),
      );
      const scales = turns ? [1, 2 * Math.PI, 1 / (2 * Math.PI)] : [1];
      const outcomes = scales.map((scale) => compareReals(times(num(scale), before), after, leeway));
      return outcomes.find(Boolean) ?? numericMismatch(before, after, leeway);
    }
    // In "2 kg × 9.8 = 19.6 N" the missing units belong to the bare number.
    const hasBareFactor =
      before.op === 'mul' && !literalOf(before) && before.args.some((arg) => arg.op === 'number');
    const extendsUnits =
      was.every((power, base) => power === 0 || is[base] !== 0) && is.filter(Boolean).length > 1;
    if (!hasBareFactor || !extendsUnits) {
      return wrong({ rule: 'unlike units', here: is, above: was });
    }
  }
  // Where units are left out, the bare numbers may be in the units as written or in SI.
  const versions = (expr: Expr): Expr[] => [withoutUnits(expr), expr];
  for (const from of [before, withoutUnits(before)]) {
    for (const to of versions(after).reverse()) {
      const outcome = compareReals(from, to, leeway);
      if (outcome) return outcome;
    }
  }
  const written = evaluate(withoutUnits(after));
  const bare = evaluate(withoutUnits(before));
  const scale = literalOf(after) ? evaluate(after) / written : 1;
  const asWritten = compareReals(node('mul', withoutUnits(before), num(scale)), after, leeway);
  if (asWritten) return asWritten;
  const converted = conversionsBetween(before, after, leeway).some(
    (factor) => near(written * factor, bare, 0.01) || near(written, bare * factor, 0.01),
  );
  if (converted) return excused('units on both sides');
  return was && is ? numericMismatch(withoutUnits(before), withoutUnits(after), leeway) : UNCHECKED;
}

/** Two expressions without variables. */
export function compareNumbers(before: Expr, after: Expr, leeway: Leeway): Outcome {
  if (Number.isNaN(evaluate(before)) || Number.isNaN(evaluate(after))) return compareComplex(before, after);
  // The unit of 12 - j5 Ω belongs to both parts.
  if (isComplex(before) && hasOp(before, 'unit')) return compareNumbers(withoutUnits(before), after, leeway);
  if (hasOp(before, 'unit') || hasOp(after, 'unit')) return compareQuantities(before, after, leeway);
  const outcome = compareReals(before, after, leeway);
  if (outcome) return outcome;
  const scaledToPercent =
    hasConstant(after, 'percent') &&
    !hasConstant(before, 'percent') &&
    contains(before, (part) => isNumber(part, 100));
  const asPercentage = scaledToPercent && compareReals(node('div', before, num(100)), after, leeway);
  if (asPercentage) return asPercentage;
  if (leeway.marked && !literalOf(after) && near(evaluate(before), evaluate(after), ESTIMATE_TOLERANCE)) {
    return excused('estimate');
  }
  return Number.isNaN(measure(before).value + measure(after).value)
    ? UNCHECKED
    : numericMismatch(before, after, leeway);
}

import { times } from '../expr/build';
import { evaluateComplex, isFiniteComplex, nearComplex } from '../expr/complex';
import { agree, evaluate, measure, near } from '../expr/evaluate';
import { maths, print, printValue } from '../expr/print';
import {
  contains,
  hasConstant,
  hasOp,
  isNumber,
  isPlainValue,
  literalOf,
  node,
  num,
  type Expr,
} from '../expr/tree';
import {
  dimensionsOf,
  isPureNumber,
  printDimensions,
  sameDimensions,
  withoutUnits,
  type Dimensions,
} from '../expr/units';
import { numericMismatch } from './numericMismatch';
import { ABOVE, excused, FOLLOWS, HERE, ROUNDED, UNCHECKED, wrong, type Outcome } from './outcome';
import { roundsTo, slackAfter, type Leeway } from './rounding';

const ESTIMATE_TOLERANCE = 0.3;
const CONVERSION_FACTORS = [60, 3600, 3.6, 24, 12, ...[1, 2, 3, 4, 6, 9].map((power) => 10 ** power)];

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
  return hasOp(after, 'unit') && near(was.value, is.value, 0.01) ? ROUNDED : undefined;
}

function compareComplex(before: Expr, after: Expr): Outcome {
  const [was, is] = [evaluateComplex(before), evaluateComplex(after)];
  if (!isFiniteComplex(was)) return UNCHECKED;
  if (!isFiniteComplex(is)) {
    const dividesByZero = contains(
      after,
      (part) => part.op === 'div' && evaluate(part.args[1] ?? part) === 0,
    );
    return dividesByZero ? wrong(`${HERE} divides by zero, but ${ABOVE} does not.`) : UNCHECKED;
  }
  if (nearComplex(was, is)) return FOLLOWS;
  if (print(after).includes('.') && nearComplex(was, is, 0.01)) return ROUNDED;
  const [part, value] = near(was.re, is.re) ? ['imaginary', is.im] : ['real', is.re];
  return wrong(`The ${part} part of ${HERE} is ${maths(printValue(value))}, but that of ${ABOVE} is not.`);
}

function addsUnlikeUnits(expr: Expr): boolean {
  return contains(expr, (part) => {
    const terms =
      part.op === 'add' || part.op === 'sub' ? part.args.filter((term) => evaluate(term) !== 0) : [];
    const [a, b] = terms.map(dimensionsOf);
    return Boolean(a && b && !isPureNumber(a) && !isPureNumber(b) && !sameDimensions(a, b));
  });
}

export function unlikeUnits(was: Dimensions, is: Dimensions): Outcome {
  return wrong(
    `The units do not match. In base units ${HERE} is in ${maths(printDimensions(is))}, but ${ABOVE} is in ${maths(printDimensions(was))}.`,
  );
}

function compareQuantities(before: Expr, after: Expr, leeway: Leeway): Outcome {
  const [was, is] = [dimensionsOf(before), dimensionsOf(after)];
  if (was && addsUnlikeUnits(after))
    return wrong(`${HERE} adds quantities whose units measure different things.`);
  const bothHaveUnits = hasOp(before, 'unit') && hasOp(after, 'unit');
  if (addsUnlikeUnits(before) && is && bothHaveUnits) {
    return wrong(`${ABOVE} adds quantities whose units measure different things, so it has no single value.`);
  }
  if (bothHaveUnits && was && is) {
    if (sameDimensions(was, is)) {
      // A revolution is 2π radians, but also one cycle of a hertz.
      const turns = [before, after].some((expr) =>
        contains(expr, (part) => part.op === 'unit' && /rpm|rev|Hz/.test(part.name)),
      );
      const scales = turns ? [1, 2 * Math.PI, 1 / (2 * Math.PI)] : [1];
      const outcomes = scales.map((scale) => compareReals(times(num(scale), before), after, leeway));
      return outcomes.find(Boolean) ?? numericMismatch(before, after);
    }
    // In "2 kg × 9.8 = 19.6 N" the missing units belong to the bare number.
    const hasBareFactor =
      before.op === 'mul' && !literalOf(before) && before.args.some((arg) => arg.op === 'number');
    const extendsUnits =
      was.every((power, base) => power === 0 || is[base] !== 0) && is.filter(Boolean).length > 1;
    if (!hasBareFactor || !extendsUnits) {
      return unlikeUnits(was, is);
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
  const converted = CONVERSION_FACTORS.some(
    (factor) => near(written * factor, bare, 0.01) || near(written, bare * factor, 0.01),
  );
  if (converted) return excused('Write the units on both sides, so that the conversion can be checked.');
  return was && is ? numericMismatch(withoutUnits(before), withoutUnits(after)) : UNCHECKED;
}

/** Two expressions without variables. */
export function compareNumbers(before: Expr, after: Expr, leeway: Leeway): Outcome {
  if (Number.isNaN(evaluate(before)) || Number.isNaN(evaluate(after))) return compareComplex(before, after);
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
    return excused('An estimate.');
  }
  return Number.isNaN(measure(before).value + measure(after).value)
    ? UNCHECKED
    : numericMismatch(before, after);
}

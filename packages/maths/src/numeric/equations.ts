import { nearComplex } from '../expr/complex';
import { complexRoots } from '../expr/complexRoots';
import { agree, evaluate, measure, near, type Point } from '../expr/evaluate';
import { polynomialOf } from '../expr/polynomial';
import { isPeriodic, turnOf, vanishes } from '../expr/roots';
import {
  hasOp,
  isComplex,
  isConstant,
  isPlainValue,
  mentions,
  node,
  partsOf,
  substitute,
  type Expr,
} from '../expr/tree';
import { dimensionsOf, sameDimensions } from '../expr/units';
import { lastSide, residualOf, sidesOf, subjectOf, type Part, type Statement } from '../read/statement';
import { NEAR_MISS } from './numbers';
import { excused, FOLLOWS, ROUNDED, UNCHECKED, wrong, type Outcome } from './outcome';
import type { Leeway } from './rounding';
import { at, differenceOf, solutionsOf, type Difference, type Unknown } from './solutions';

export const isSolved = (statement: Statement): boolean =>
  statement.parts.every((part) => {
    const subject = subjectOf(part);
    return subject !== undefined && isConstant(subject.value);
  });

/** `x = 3` or `x = 2 or x = -1/2`, with nothing left to work out. */
export const listsValues = (statement: Statement): boolean =>
  statement.parts.every((part) => {
    const value = subjectOf(part)?.value;
    return value !== undefined && isPlainValue(value);
  });

/** Squaring or clearing a denominator or a logarithm brings in such values, which are weeded out at the end. */
function isCandidate(before: Part, after: Part, point: Point, variable: string): boolean {
  const residual = residualOf(before);
  if (Number.isNaN(measure(residual, point).value)) return true;
  const signed = partsOf(residual)
    .filter(
      (part) =>
        ['root', 'abs', ...(isPeriodic(residualOf(after), variable) ? ['sin', 'cos'] : [])].includes(
          part.op,
        ) ||
        (part.op === 'pow' && evaluate(part.args[1] ?? part) === 0.5),
    )
    .filter((part) => mentions(part, variable))
    .slice(0, 3);
  const flipping = (mask: number, expr: Expr): Expr => {
    const inner =
      'args' in expr ? ({ ...expr, args: expr.args.map((arg) => flipping(mask, arg)) } as Expr) : expr;
    return signed.includes(expr) && mask & (1 << signed.indexOf(expr)) ? node('neg', inner) : inner;
  };
  return Array.from({ length: 2 ** signed.length - 1 }, (_, index) => flipping(index + 1, residual)).some(
    (flipped) => vanishes(flipped, point),
  );
}

/** Both sides were squared, or multiplied by something that is zero at this point. */
function changedBothSides(before: Part, after: Part, point: Point, variable: string): boolean {
  const [left, right] = [before.sides[0], lastSide(before)];
  const [newLeft, newRight] = [after.sides[0], lastSide(after)];
  const opposite = agree(measure(left, point), measure(node('neg', right), point));
  const squared =
    opposite && [newLeft, newRight].every((side) => near(evaluate(side, point), evaluate(left, point) ** 2));
  return squared || [newLeft, newRight].every((side) => mentions(side, variable) && vanishes(side, point));
}

/** Where neither line has a real solution. */
function compareComplexSolutions(before: Statement, after: Statement, variable: string): Outcome {
  const [was = [], is = []] = [before, after].map(({ parts }) =>
    parts.flatMap((part) => complexRoots(residualOf(part), variable)),
  );
  if (was.length === 0 || is.length === 0) {
    const [p, q] = [before, after].map(({ parts }) => polynomialOf(residualOf(parts[0]), variable));
    const proportional =
      p &&
      q &&
      p.length === q.length &&
      p.every((c, power) => near(c * (q.at(-1) ?? 0), (q[power] ?? 0) * (p.at(-1) ?? 0)));
    return proportional ? FOLLOWS : UNCHECKED;
  }
  const tolerance = sidesOf(after)
    .flatMap(partsOf)
    .some((part) => part.op === 'number' && part.digits?.includes('.'))
    ? 0.01
    : 1e-7;
  const stray = is.find((root) => !was.some((other) => nearComplex(root, other, tolerance)));
  if (!stray) {
    const lost = was.some((root) => !is.some((other) => nearComplex(root, other, tolerance)));
    return lost ? wrong({ rule: 'lost complex root' }) : FOLLOWS;
  }
  const equation = isSolved(before) ? undefined : before.parts[0];
  return wrong({ rule: 'stray complex root', variable, root: stray, equation });
}

/** Polynomials of one degree can share their real roots and still differ, as a cubic with a wrong quadratic factor does. */
function haveOtherFactors(before: Expr, after: Expr, variable: string): boolean {
  const [p, q] = [before, after].map((expr) => polynomialOf(expr, variable));
  if (!p || !q || p.length !== q.length || p.length < 4) return false;
  return !p.every(
    (c, power) => near(c * (q.at(-1) ?? 0), (q[power] ?? 0) * (p.at(-1) ?? 0), 0.01) || c === q[power],
  );
}

function unitMismatch(before: Part, after: Part): Outcome | undefined {
  const subject = subjectOf(after);
  const fullyDimensioned = before.sides.every((side) => side.op === 'symbol' || hasOp(side, 'unit'));
  if (!subject || !hasOp(subject.value, 'unit') || !fullyDimensioned) return undefined;
  const [left, right] = [before.sides[0], lastSide(before)].map((side) =>
    dimensionsOf(substitute(side, new Map([[subject.name, subject.value]]))),
  );
  if (!left || !right || sameDimensions(left, right)) return undefined;
  return wrong({ rule: 'unbalanced units', left, right });
}

export const lostSolutions = ({ kept, lost }: Difference): Outcome =>
  wrong({ rule: 'lost root', kept, lost });

/**
 * Two equations in one unknown. Only the working around a step can tell whether it may leave
 * a solution out, so `onLoss` decides that.
 */
export function compareEquations(
  before: Statement,
  after: Statement,
  variable: string,
  leeway: Leeway,
  onLoss: (difference: Difference) => Outcome = lostSolutions,
): Outcome {
  if ([before, after].some((statement) => sidesOf(statement).some(isComplex)))
    return compareComplexSolutions(before, after, variable);
  const unknown: Unknown = { variable, range: leeway.domains?.[variable] };
  const difference = differenceOf(before, after, unknown, leeway);
  const { kept, lost, gained } = difference;
  const [first] = before.parts;
  const residual = residualOf(first);
  // Roots are only looked for within a turn, so one beyond it may be the rounding of a root that was not found.
  const reach =
    isPeriodic(residual, variable) && !isPeriodic(residualOf(after.parts[0]), variable)
      ? turnOf(residual, variable)
      : Infinity;
  const stray = gained.find((root) => {
    const point = at(unknown, root);
    if (Math.abs(root) > reach && kept.length > 0) return false;
    const innocent = (part: Part): boolean =>
      isCandidate(part, after.parts[0], point, variable) ||
      (!isSolved(after) && changedBothSides(part, after.parts[0], point, variable));
    return (lost.length > 0 && (kept.length === 0 || reach === Infinity)) || !before.parts.some(innocent);
  });
  // Whatever is true at a known value follows from it, though it may be true elsewhere too.
  if (stray !== undefined && lost.length === 0 && isSolved(before) && !isSolved(after)) return FOLLOWS;
  if (stray !== undefined) {
    const equation = before.parts.length > 1 || isSolved(before) ? undefined : first;
    const isNearMiss = leeway.inherited && lost.some((root) => near(root, stray, NEAR_MISS));
    return isNearMiss
      ? excused('nearly')
      : wrong({ rule: 'stray root', point: at(unknown, stray), equation });
  }
  if (lost.length > 0) return onLoss(difference);
  if (gained.length > 0) return { verdict: 'follows', note: 'extra values' };
  if (solutionsOf(after, unknown).length === 0) return compareComplexSolutions(before, after, variable);
  const factorsDiffer =
    before.parts.length + after.parts.length === 2 &&
    !difference.rounded &&
    !leeway.inherited &&
    haveOtherFactors(residual, residualOf(after.parts[0]), variable);
  if (factorsDiffer) return compareComplexSolutions(before, after, variable);
  return unitMismatch(first, after.parts[0]) ?? (difference.rounded ? ROUNDED : FOLLOWS);
}

import { differentiate } from '../expr/differentiate';
import { evaluate, measure, near, type Point } from '../expr/evaluate';
import { vanishes } from '../expr/roots';
import { isConstant, literalOf, variablesOf, type Expr } from '../expr/tree';
import { residualOf, subjectOf, type Part, type Statement } from '../read/statement';
import { FOLLOWS, ROUNDED, UNCHECKED, wrong, type Outcome } from './outcome';
import { roundsTo, slackAfter, type Leeway } from './rounding';
import { genericPoints, mirrored } from './samples';

const dot = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((total, x, at) => total + x * (b[at] ?? 0), 0);

/** The shortest step that zeroes the linearised equations, by Gram-Schmidt, and how many of them are independent. */
function shortestStep(
  rows: readonly { slopes: number[]; value: number }[],
  size: number,
): { step: number[]; rank: number } {
  const basis: number[][] = [];
  let step = Array<number>(size).fill(0);
  for (const { slopes, value } of rows) {
    const fresh = basis.reduce((rest, axis) => {
      const along = dot(rest, axis) / dot(axis, axis);
      return rest.map((x, at) => x - along * (axis[at] ?? 0));
    }, slopes);
    if (!(dot(fresh, fresh) > 1e-18 * dot(slopes, slopes))) continue;
    basis.push(fresh);
    const length = (-value - dot(slopes, step)) / dot(slopes, fresh);
    step = step.map((x, at) => x + length * (fresh[at] ?? 0));
  }
  return { step, rank: basis.length };
}

const alternating = (point: Point): Point =>
  Object.fromEntries(
    Object.entries(point).map(([name, value], at) => [name, at % 2 === 0 ? 3 * value : -value]),
  );

export interface SystemSolutions {
  points: Point[];
  /** There are as many independent equations as unknowns. */
  determined: boolean;
  linear: boolean;
  rank: number;
}

/** Newton's method from several starts: exact for a linear system, and a sample of the solutions of any other. */
export function solveSystem(equations: readonly Part[]): SystemSolutions {
  const residuals = equations.map(residualOf);
  const variables = variablesOf(...residuals);
  const gradients = residuals.map((residual) => variables.map((name) => differentiate(residual, name)));
  const linear = gradients.flat().every(isConstant);
  const generic = genericPoints(variables);
  const starts = linear
    ? generic.slice(0, 2)
    : generic
        .slice(0, 5)
        .flatMap((point) => [point, mirrored(point), alternating(point), mirrored(alternating(point))]);
  let rank = 0;
  const points = starts.flatMap((start) => {
    const point = { ...start };
    for (let round = 0; round < (linear ? 3 : 30); round++) {
      const rows = residuals.map((residual, row) => ({
        value: evaluate(residual, point),
        slopes: (gradients[row] ?? []).map((slope) => evaluate(slope, point)),
      }));
      const next = shortestStep(rows, variables.length);
      rank = Math.max(rank, next.rank);
      variables.forEach((name, at) => (point[name] = (point[name] ?? 0) + (next.step[at] ?? 0)));
      if (!(Math.hypot(...next.step) > 1e-14)) break;
    }
    const largest = Math.max(1, ...Object.values(point).map(Math.abs));
    for (const name of variables) if (Math.abs(point[name] ?? 0) < 1e-12 * largest) point[name] = 0;
    return residuals.every((residual) => vanishes(residual, point)) ? [point] : [];
  });
  const same = (a: Point, b: Point): boolean =>
    variables.every((name) => near(a[name] ?? 0, b[name] ?? 0, 1e-5));
  const apart = points.filter((point, at) => !points.slice(0, at).some((other) => same(point, other)));
  return { points: apart, linear, rank, determined: rank === variables.length };
}

/** Values that fit the line and all but one of the equations. They are not the solution, so they give nothing away. */
export function systemMismatch(equations: readonly Part[], claim: Part): Outcome {
  for (const left of equations.toReversed()) {
    const kept = equations.filter((other) => other !== left);
    const [point] = solveSystem([...kept, claim]).points;
    if (point && Number.isFinite(evaluate(residualOf(left), point)) && !vanishes(residualOf(left), point)) {
      return wrong({ rule: 'system misfit', kept, broken: { equation: left, point } });
    }
  }
  return wrong({ rule: 'system misfit', kept: [...equations] });
}

/** Whether `after` holds where all the equations do. Wrong only where they are linear and fix every unknown. */
export function compareWithSystem(equations: readonly Part[], after: Statement, leeway: Leeway): Outcome {
  const { points, linear, determined } = solveSystem(equations);
  const given: Expr[] = equations.flatMap((part) => part.sides);
  const slack = slackAfter(given, leeway, true);
  const holdsAt = (point: Point): boolean => after.parts.some((part) => vanishes(residualOf(part), point));
  const roughlyAt = (point: Point): boolean =>
    after.parts.some((part) => {
      const subject = subjectOf(part);
      const { value, error } = measure(residualOf(part), point, slack);
      const plain = subject && literalOf(subject.value);
      if (plain && roundsTo(point[subject.name] ?? NaN, subject.value, given, leeway)) return true;
      return (!plain || leeway.inherited) && Math.abs(value) <= error;
    });
  const enough = (test: (point: Point) => boolean): boolean =>
    determined ? points.some(test) : points.every(test);
  if (points.length === 0) return UNCHECKED;
  if (enough(holdsAt)) return FOLLOWS;
  if (enough(roughlyAt)) return ROUNDED;
  return linear && determined ? systemMismatch(equations, after.parts[0]) : UNCHECKED;
}

import { evaluate, measure, near, type Point } from '../expr/evaluate';
import { distinct, rootsOf, vanishes, type Range } from '../expr/roots';
import { literalOf, type Expr } from '../expr/tree';
import { residualOf, sidesOf, subjectOf, type Part, type Statement } from '../read/statement';
import { nearConverted, roundsTo, slackAfter, type Leeway } from './rounding';

/** One variable to solve for, with any others held at `point`. */
export interface Unknown {
  variable: string;
  point?: Point;
  /** Where to look for the roots of a periodic equation. */
  range?: Range;
}

export const at = ({ variable, point }: Unknown, value: number): Point => ({ ...point, [variable]: value });

const solved = new WeakMap<Part, { range?: Range; roots: number[] }>();

function partSolutions(part: Part, { variable, point, range }: Unknown): number[] {
  const subject = subjectOf(part);
  if (subject?.name === variable) return [evaluate(subject.value, point)].filter(Number.isFinite);
  if (point) return rootsOf(residualOf(part), variable, point);
  const known = solved.get(part);
  const roots = known && known.range === range ? known.roots : rootsOf(residualOf(part), variable, {}, range);
  solved.set(part, { range, roots });
  return roots;
}

export function solutionsOf(statement: Statement, unknown: Unknown): number[] {
  return distinct(statement.parts.flatMap((part) => partSolutions(part, unknown)));
}

export function satisfies(statement: Statement, unknown: Unknown, value: number): boolean {
  return (
    statement.parts.some((part) => vanishes(residualOf(part), at(unknown, value))) ||
    solutionsOf(statement, unknown).some((root) => near(root, value))
  );
}

export interface Difference {
  kept: number[];
  lost: number[];
  gained: number[];
  rounded: boolean;
}

export function differenceOf(
  before: Statement,
  after: Statement,
  unknown: Unknown,
  leeway: Leeway,
): Difference {
  const given = sidesOf(before);
  const [was, is] = [solutionsOf(before, unknown), solutionsOf(after, unknown)];
  const exact = was.filter((root) => satisfies(after, unknown, root));
  const slack = slackAfter(given, leeway, true);
  const nearlyZero = (residual: Expr, root: number): boolean => {
    const { value, error } = measure(residual, at(unknown, root), slack);
    return Math.abs(value) <= error;
  };
  const roundsRoot = (part: Part, root: number): boolean => {
    const value = subjectOf(part)?.value;
    const own = partSolutions(part, unknown);
    if (own.length > 0 && own.every((other) => exact.some((kept) => near(kept, other)))) return false;
    if (value && literalOf(value) && roundsTo(root, value, given, leeway)) return true;
    if (own.some((other) => nearConverted(other, root, [...part.sides, ...given]))) return true;
    if (
      leeway.inherited &&
      own.some((other) =>
        before.parts.some((from) => near(other, root, 0.05) && nearlyZero(residualOf(from), other)),
      )
    ) {
      return true;
    }
    return (leeway.inherited || !value || !literalOf(value)) && nearlyZero(residualOf(part), root);
  };
  const rounded = was.filter(
    (root) => !exact.includes(root) && after.parts.some((part) => roundsRoot(part, root)),
  );
  const nearest = (root: number): number | undefined =>
    is.toSorted((a, b) => Math.abs(a - root) - Math.abs(b - root))[0];
  const roundings = rounded.map(nearest);
  return {
    kept: [...exact, ...rounded],
    lost: was.filter((root) => !exact.includes(root) && !rounded.includes(root)),
    gained: is.filter((root) => !roundings.includes(root) && !satisfies(before, unknown, root)),
    rounded: rounded.length > 0,
  };
}

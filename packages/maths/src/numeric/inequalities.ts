import { agree, measure, near, type Point } from '../expr/evaluate';
import { quotientOf } from '../expr/polynomial';
import { criticalValues, distinct, isPeriodic } from '../expr/roots';
import { contains, isConstant, node, operands, type Expr } from '../expr/tree';
import {
  equation,
  linksOf,
  sidesOf,
  statementOf,
  type Part,
  type Relation,
  type Statement,
} from '../read/statement';
import { bestOf, FOLLOWS, ROUNDED, UNCHECKED, wrong, type Outcome } from './outcome';
import type { Leeway } from './rounding';
import { at, differenceOf, type Unknown } from './solutions';

const SIGNS: Record<Relation, number[]> = {
  '<': [-1],
  '\\le': [-1, 0],
  '>': [1],
  '\\ge': [0, 1],
  '=': [0],
  '\\approx': [0],
  '\\ne': [-1, 1],
  and: [-1, 0, 1],
};

/** `x > 3` or `1 < x < 9`. */
export const isSolvedInequality = (statement: Statement): boolean =>
  sidesOf(statement).every((side) => side.op === 'symbol' || isConstant(side));

/** Undefined where a side has no value. */
export function truthOfPart(part: Part, point: Point): boolean | undefined {
  const truths = linksOf(part).map(({ left, right, relation }) => {
    const [a, b] = [measure(left, point), measure(right, point)];
    return Number.isNaN(a.value + b.value)
      ? undefined
      : SIGNS[relation].includes(agree(a, b) ? 0 : Math.sign(a.value - b.value));
  });
  return truths.includes(undefined) ? undefined : truths.every(Boolean);
}

export function truthOf({ parts, joiner }: Statement, point: Point): boolean | undefined {
  const truths = parts.map((part) => truthOfPart(part, point));
  if (truths.every((truth) => truth === undefined)) return undefined;
  return joiner === 'and' ? truths.every(Boolean) : truths.some(Boolean);
}

/** Every value at which the statement may change between true and false. */
export function boundariesOf(statement: Statement, { variable, point, range }: Unknown): number[] {
  const links = statement.parts.flatMap(linksOf);
  return distinct(
    links.flatMap(({ left, right }) => criticalValues(node('sub', left, right), variable, point, range)),
  );
}

/** The inequality with each sign made an equals sign. */
export function boundaryEquation(statement: Statement): Statement {
  const [first = statement.parts[0], ...others] = statement.parts
    .flatMap(linksOf)
    .map(({ left, right }) => equation(left, right));
  return { ...statementOf(first), parts: [first, ...others] };
}

/** An easy value in each stretch between the boundaries, then the boundaries themselves. */
export function testValues(boundaries: readonly number[]): number[] {
  const between = [-Infinity, ...boundaries].map((from, index) => {
    const to = boundaries[index] ?? Infinity;
    const easy = [0, Math.floor(from + 1e-6) + 1, Math.ceil(to - 1e-6) - 1];
    return (
      easy.find((x) => x > from && x < to && !near(x, from) && !near(x, to)) ??
      (Number.isFinite(from + to) ? (from + to) / 2 : 2 * (Number.isFinite(from) ? from : to))
    );
  });
  return [...between, ...boundaries];
}

function compareSets(before: Statement, after: Statement, unknown: Unknown, leeway: Leeway): Outcome {
  const [was, is] = [boundariesOf(before, unknown), boundariesOf(after, unknown)];
  // Leaving a domain behind is fair on the way, but an answer may not hold a value that divides by zero.
  const includesPoles =
    leeway.final ||
    (isSolvedInequality(after) &&
      sidesOf(before).every((side) => quotientOf(side, unknown.variable, unknown.point)));
  const { from = -Infinity, to = Infinity } = leeway.domains?.[unknown.variable] ?? {};
  const differs = (value: number): boolean => {
    if (value <= from || value >= to) return false;
    const [earlier, later] = [truthOf(before, at(unknown, value)), truthOf(after, at(unknown, value))];
    // Far out, a power has no value only because it overflows.
    if (earlier === undefined && later && includesPoles)
      return (
        Math.abs(value) < 100 ||
        !sidesOf(before).some((side) =>
          contains(side, (part) => part.op === 'pow' && !isConstant(operands(part)[1])),
        )
      );
    return earlier !== undefined && earlier !== (later ?? false);
  };
  const value = testValues(distinct([...was, ...is, from, to].filter(Number.isFinite))).find((x) =>
    differs(x),
  );
  if (value === undefined) return FOLLOWS;
  const edges = differenceOf(boundaryEquation(before), boundaryEquation(after), unknown, leeway);
  if (edges.rounded && edges.lost.length + edges.gained.length === 0) {
    const away = testValues(was)
      .slice(0, was.length + 1)
      .filter((x) => !is.some((edge) => near(edge, x)));
    if (!away.some((x) => differs(x))) return ROUNDED;
  }
  const point = at(unknown, value);
  const reads = before.parts.length === 1 && !before.parts[0].sides.some((side) => side.op === 'symbol');
  const inequality = reads && !before.parts[0].relations.includes('and') ? before.parts[0] : undefined;
  return wrong({ rule: 'different range', point, holdsAbove: truthOf(before, point), inequality });
}

/** Two inequalities must hold for the same values. A comma, or a loose "and", may mean either "or" or "and". */
export function compareInequalities(
  before: Statement,
  after: Statement,
  unknown: Unknown,
  leeway: Leeway,
): Outcome {
  const isPeriodicIn = (side: Expr): boolean => isPeriodic(side, unknown.variable);
  if (sidesOf(before).some(isPeriodicIn) && !unknown.range) return UNCHECKED;
  const meanings = (statement: Statement): Statement[] => {
    const asAnd: Statement = { ...statement, joiner: 'and' };
    const neverTrue = (): boolean =>
      !testValues(boundariesOf(asAnd, unknown)).some((x) => truthOf(asAnd, at(unknown, x)));
    const loose = statement.joiner === 'comma' || (statement.joiner === 'and' && neverTrue());
    return loose ? [{ ...statement, joiner: 'or' }, asAnd] : [statement];
  };
  const outcomes = meanings(before).flatMap((from) =>
    meanings(after).map((to) => compareSets(from, to, unknown, leeway)),
  );
  return bestOf(outcomes);
}

import { differentiate } from '../expr/differentiate';
import { agree, evaluate, measure, type Point, type Slack } from '../expr/evaluate';
import { isVector, sameShape } from '../expr/matrices';
import { hasOp, isComplex, node, partsOf, termsOf, variablesOf, type Expr } from '../expr/tree';
import type { Evidence } from './evidence';
import { compareNumbers } from './numbers';
import { excused, FOLLOWS, ROUNDED, UNCHECKED, worstOf, wrong, type Outcome } from './outcome';
import { slackAfter, type Leeway } from './rounding';
import { easyPoints, genericPoints, mirrored, type Domains } from './samples';

type Sample = 'same' | 'different' | 'no value';

function sampleAt(before: Expr, after: Expr, point: Point, slack?: Slack): Sample {
  const [was, is] = [measure(before, point), measure(after, point, slack)];
  // With so few good digits left, agreeing would prove nothing.
  const blurred = !slack && was.error + is.error > 1e-4 * (1 + Math.abs(was.value));
  if (Number.isNaN(was.value + is.value) || blurred) return 'no value';
  return agree(was, is) ? 'same' : 'different';
}

/** Makes whole the letters that count something: the top of a sum, or what is under a factorial. */
function withWholeCounters(points: Point[], exprs: readonly Expr[]): Point[] {
  const counters = exprs.flatMap(partsOf).flatMap((part) => {
    if (part.op === 'sum') return variablesOf(...part.args.slice(2));
    const alternates = part.op === 'pow' && evaluate(part.args[0]) < 0;
    return part.op === 'factorial' || alternates ? variablesOf(part) : [];
  });
  if (counters.length === 0) return points;
  return points.map((point, round) => ({
    ...point,
    ...Object.fromEntries([...new Set(counters)].map((name, at) => [name, 2 + round + 3 * at])),
  }));
}

const realAndImaginary = (left: Expr, right: Expr): [Expr, Expr][] =>
  (['re', 'im'] as const).map((op) => [node(op, left), node(op, right)]);

/** Whether the two have one value wherever both have any, for positive variables or those of `domains`. */
export function isIdentity(left: Expr, right: Expr, domains?: Domains): boolean {
  if (left.op === 'matrix' || right.op === 'matrix' || isComplex(left) || isComplex(right)) {
    const outcome = compareValues(left, right, { domains });
    return outcome.verdict === 'follows' && !outcome.rounded;
  }
  const variables = variablesOf(left, right);
  if (variables.length === 0) return sampleAt(left, right, {}) === 'same';
  let agreed = 0;
  for (const point of withWholeCounters(genericPoints(variables, domains), [left, right])) {
    const sample = sampleAt(left, right, point);
    if (sample === 'different') return false;
    if (sample === 'same') agreed++;
  }
  return agreed > 1;
}

type Witness = (found: { point: Point; here: number; above: number }) => Evidence;

function compareBySampling(before: Expr, after: Expr, leeway: Leeway, evidenceOf: Witness): Outcome {
  const variables = variablesOf(before, after);
  const isPlaced = variables.some((name) => leeway.domains?.[name]);
  const positive = withWholeCounters(genericPoints(variables, leeway.domains), [before, after]);
  const defined = isPlaced || positive.some((point) => sampleAt(before, after, point) !== 'no value');
  const points = defined ? positive : positive.map(mirrored);
  const samples = points.map((point) => sampleAt(before, after, point));
  if (!samples.includes('different')) {
    if (!samples.includes('same')) return UNCHECKED;
    const differsForNegatives = points
      .slice(0, 2)
      .some((point) => sampleAt(before, after, mirrored(point)) === 'different');
    return differsForNegatives && !isPlaced ? { verdict: 'follows', note: 'positive only' } : FOLLOWS;
  }
  const bends = [before, after].some((expr) => hasOp(expr, 'root', 'abs', 'arcsin', 'arccos', 'arctan'));
  // Far out, different curves can come too close to tell apart.
  const nearby = points.filter(
    (point, at) => samples[at] === 'same' && Object.values(point).every((x) => Math.abs(x) < 4),
  );
  if (bends && !isPlaced && nearby.length > 0) {
    return excused('some values only');
  }
  const slack = slackAfter([before], leeway);
  if (points.every((point) => sampleAt(before, after, point, slack) !== 'different')) return ROUNDED;
  if (leeway.marked) return UNCHECKED;
  const differs = (point: Point): boolean => sampleAt(before, after, point) === 'different';
  const point = [...easyPoints(variables, leeway.domains), ...points].find(differs) ?? {};
  return wrong(evidenceOf({ point, here: evaluate(after, point), above: evaluate(before, point) }));
}

export const isIntegrationConstant = (name: string): boolean => /^(?:[CcKk]|[Cc]_\d)$/.test(name);

const addsConstant = (expr: Expr): boolean =>
  termsOf(expr).some((term) => term.op === 'symbol' && isIntegrationConstant(term.name));

/** The variables of the integrals that have no limits. */
export function integrationVariables(expr: Expr): string[] {
  return partsOf(expr).flatMap((part) =>
    part.op === 'integral' && part.args.length === 2 ? variablesOf(...part.args.slice(1)) : [],
  );
}

export function areAntiderivatives(before: Expr, after: Expr, pageHasIntegrals: boolean): boolean {
  return [before, after].some(
    (expr) => integrationVariables(expr).length > 0 || (pageHasIntegrals && addsConstant(expr)),
  );
}

/** Antiderivatives may differ by a constant, so it is their derivatives that must agree. */
export function compareAntiderivatives(before: Expr, after: Expr, leeway: Leeway): Outcome {
  const letters = variablesOf(before, after).filter((name) => !isIntegrationConstant(name));
  const integrated = new Set([before, after].flatMap(integrationVariables));
  const [variable = letters.includes('x') ? 'x' : letters[0]] = integrated;
  if (!variable || integrated.size > 1) return UNCHECKED;
  const outcome = compareBySampling(
    differentiate(before, variable),
    differentiate(after, variable),
    leeway,
    (found) => ({ rule: 'different slopes', integrand: before.op === 'integral', ...found }),
  );
  const lacksConstant =
    integrationVariables(after).length === 0 && !variablesOf(after).some(isIntegrationConstant);
  return outcome.verdict === 'follows' && lacksConstant
    ? { verdict: 'follows', note: 'constant of integration' }
    : outcome;
}

function compareEntries(before: Expr, after: Expr, leeway: Leeway): Outcome {
  if (before.op !== 'matrix' || after.op !== 'matrix' || !sameShape(before, after)) return UNCHECKED;
  const outcomes = before.args.map((entry, at) => compareValues(entry, after.args[at] ?? entry, leeway));
  const at = outcomes.findIndex(({ verdict }) => verdict === 'wrong');
  if (at < 0) return worstOf(outcomes);
  const { columns } = after;
  const place = isVector(after)
    ? { row: at + 1 }
    : { row: Math.floor(at / columns) + 1, column: (at % columns) + 1 };
  return wrong({ rule: 'different entry', ...place });
}

/** Whether `after` has the value of `before`. */
export function compareValues(before: Expr, after: Expr, leeway: Leeway = {}): Outcome {
  if (before.op === 'matrix' || after.op === 'matrix') return compareEntries(before, after, leeway);
  if (variablesOf(before, after).length === 0) return compareNumbers(before, after, leeway);
  if (!isComplex(before) && !isComplex(after))
    return compareBySampling(before, after, leeway, (found) => ({ rule: 'different values', ...found }));
  return worstOf(
    realAndImaginary(before, after).map(([was, is], at) =>
      compareBySampling(was, is, leeway, () => ({
        rule: 'different complex number',
        part: at === 0 ? 'real' : 'imaginary',
      })),
    ),
  );
}

import { differentiate } from '../expr/differentiate';
import { agree, evaluate, measure, type Point, type Slack } from '../expr/evaluate';
import { hasOp, partsOf, termsOf, variablesOf, type Expr } from '../expr/tree';
import { compareNumbers } from './numbers';
import {
  ABOVE,
  excused,
  FOLLOWS,
  HERE,
  ROUNDED,
  shownApart,
  shownPoint,
  UNCHECKED,
  wrong,
  type Outcome,
} from './outcome';
import { slackAfter, type Leeway } from './rounding';
import { easyPoints, genericPoints, mirrored } from './samples';

type Sample = 'same' | 'different' | 'no value';

function sampleAt(before: Expr, after: Expr, point: Point, slack?: Slack): Sample {
  const [was, is] = [measure(before, point), measure(after, point, slack)];
  // With so few good digits left, agreeing would prove nothing.
  const blurred = !slack && was.error + is.error > 1e-4 * (1 + Math.abs(was.value));
  if (Number.isNaN(was.value + is.value) || blurred) return 'no value';
  return agree(was, is) ? 'same' : 'different';
}

/** Whether the two have one value wherever both have any, for positive variables. */
export function isIdentity(left: Expr, right: Expr): boolean {
  let agreed = 0;
  for (const point of genericPoints(variablesOf(left, right))) {
    const sample = sampleAt(left, right, point);
    if (sample === 'different') return false;
    if (sample === 'same') agreed++;
  }
  return agreed > 1;
}

type Wording = (where: string, here: string, above: string) => string;

function compareBySampling(before: Expr, after: Expr, leeway: Leeway, word: Wording): Outcome {
  const variables = variablesOf(before, after);
  const positive = genericPoints(variables);
  const defined = positive.some((point) => sampleAt(before, after, point) !== 'no value');
  const points = defined ? positive : positive.map(mirrored);
  const samples = points.map((point) => sampleAt(before, after, point));
  if (!samples.includes('different')) {
    if (!samples.includes('same')) return UNCHECKED;
    const differsForNegatives = points
      .slice(0, 2)
      .some((point) => sampleAt(before, after, mirrored(point)) === 'different');
    return differsForNegatives
      ? { verdict: 'follows', note: 'This holds only for positive values.' }
      : FOLLOWS;
  }
  const bends = [before, after].some((expr) => hasOp(expr, 'root', 'abs', 'arcsin', 'arccos', 'arctan'));
  // Far out, different curves can come too close to tell apart.
  const nearby = points.filter(
    (point, at) => samples[at] === 'same' && Object.values(point).every((x) => Math.abs(x) < 4),
  );
  if (bends && nearby.length > 0) {
    return excused('This holds only for some values.');
  }
  const slack = slackAfter([before], leeway);
  if (points.every((point) => sampleAt(before, after, point, slack) !== 'different')) return ROUNDED;
  if (leeway.marked) return UNCHECKED;
  const witness =
    [...easyPoints(variables), ...points].find((point) => sampleAt(before, after, point) === 'different') ??
    {};
  const where = variables.length > 0 ? `At ${shownPoint(witness)}, ` : '';
  return wrong(word(where, ...shownApart(evaluate(after, witness), evaluate(before, witness))));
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
  const above = before.op === 'integral' ? `the integrand in ${ABOVE} is` : `that of ${ABOVE} is`;
  const outcome = compareBySampling(
    differentiate(before, variable),
    differentiate(after, variable),
    leeway,
    (where, here, was) =>
      `Differentiate to check. ${where || 'Here, '}the derivative of ${HERE} is ${here}, but ${above} ${was}.`,
  );
  const lacksConstant =
    integrationVariables(after).length === 0 && !variablesOf(after).some(isIntegrationConstant);
  return outcome.verdict === 'follows' && lacksConstant
    ? { verdict: 'follows', note: 'Remember the constant of integration.' }
    : outcome;
}

/** Whether `after` has the value of `before`. */
export function compareValues(before: Expr, after: Expr, leeway: Leeway = {}): Outcome {
  if (variablesOf(before, after).length === 0) return compareNumbers(before, after, leeway);
  return compareBySampling(
    before,
    after,
    leeway,
    (where, here, above) => `${where}${HERE} gives ${here}, but ${ABOVE} gives ${above}.`,
  );
}

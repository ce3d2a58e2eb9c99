import { evaluate, near } from '../expr/evaluate';
import type { Expr } from '../expr/tree';
import type { Evidence } from '../numeric/evidence';
import { isCleared, UNCHECKED, type Outcome } from '../numeric/outcome';
import type { Leeway } from '../numeric/rounding';
import type { Claim } from '../read/line';
import { isEquality, mapParts, relationsOf, type Statement } from '../read/statement';
import type { Judgement } from '../steps/chain';
import type { Model } from '../topics/core/model';
import { judgeInScenes, MISFIT } from '../topics/core/scenes';

// A claim is judged twice: as a step from the lines before it, and against what the problem makes true.

/** Whether a claim is true of the problem, in any of its readings. `head` is the first side of a line that starts with =. */
export function judgeAgainstProblem(
  claim: Claim,
  head: Expr | undefined,
  model: Model,
  leeway: Leeway,
): Outcome | undefined {
  const special = model.judge?.(claim, leeway, head);
  if (special) return special;
  const whole = (reading: Statement): Statement =>
    mapParts(reading, (part) =>
      head ? { sides: [head, ...part.sides], relations: ['=', ...part.relations] } : part,
    );
  const outcomes: (Outcome | undefined)[] = [];
  for (const reading of claim.readings.map(whole)) {
    const relations = relationsOf(reading);
    const outcome =
      relations.length > 0 && relations.every(isEquality)
        ? judgeInScenes(reading, model.scenes, leeway)
        : undefined;
    if (outcome?.verdict === 'follows') return outcome;
    outcomes.push(outcome);
  }
  return outcomes[0];
}

/** A step that changes the solutions stays wrong though it keeps the right ones, unless what it gains is one of them. */
function changesSolutions(step: Outcome, truth: Outcome, { scenes }: Model): boolean {
  if (step.verdict !== 'wrong' || truth.verdict !== 'follows') return false;
  const { evidence } = step;
  if (evidence.rule.startsWith('lost')) return Boolean(truth.partial);
  if (evidence.rule !== 'stray root' || truth.rounded) return false;
  const entries = Object.entries(evidence.point);
  const known = scenes
    .flatMap(({ cases = [] }) => cases)
    .filter((one) => entries.every(([name]) => one.has(name)));
  return (
    known.length > 0 &&
    !known.some((one) =>
      entries.every(
        ([name, value]) =>
          near(evaluate(one.get(name) as Expr), value, 1e-2) ||
          (value === 0 && evaluate(one.get(name) as Expr) === 0),
      ),
    )
  );
}

export interface Reconciled extends Judgement {
  /** It is true of the problem, or for some of its solutions. */
  truth?: 'whole' | 'partial' | 'false';
  /** Why it is false, where it was put forward as true. */
  refutation?: Evidence;
}

/** After a ring, later lines are false of the problem through no fault of their own. */
export function reconcile(
  claim: Claim,
  step: Judgement,
  truth: Outcome | undefined,
  model: Model,
  afterRing: boolean,
): Reconciled {
  if (!truth || (truth.verdict === 'unchecked' && !truth.excused)) return step;
  if (truth.verdict === 'unchecked')
    return step.outcome.verdict === 'wrong'
      ? { ...step, outcome: UNCHECKED, against: undefined, opens: true }
      : step;
  if (truth.verdict === 'follows') {
    const listsAStray =
      step.outcome.verdict === 'wrong' &&
      truth.partial &&
      claim.readings[0].parts.length > 1 &&
      step.outcome.evidence.rule !== 'stray root';
    if (listsAStray || changesSolutions(step.outcome, truth, model)) return step;
    if (truth.note === 'extra values' && !isCleared(step.outcome))
      return { ...step, refutation: afterRing ? undefined : MISFIT };
    const extent = truth.partial ? 'partial' : 'whole';
    return step.outcome.verdict === 'follows'
      ? { ...step, opens: false, truth: extent }
      : { outcome: truth, keep: step.keep, truth: extent };
  }
  const isTrial =
    claim.assumed ||
    claim.unsure ||
    claim.checking ||
    (claim.rejecting &&
      truth.evidence.rule === 'does not fit' &&
      claim.readings[0].parts.some(({ rejected }) => rejected));
  const refutation = isTrial || afterRing ? undefined : truth.evidence;
  const takesACase =
    isCleared(step.outcome) &&
    !step.opens &&
    !truth.blames &&
    (truth.evidence.rule === 'does not fit' || step.outcome.verdict !== 'follows');
  if (step.outcome.verdict === 'wrong' || afterRing || isTrial || takesACase || truth.unlessRedeemed)
    return { ...step, truth: 'false', refutation };
  return { outcome: truth, keep: step.keep, truth: 'false', refutation };
}

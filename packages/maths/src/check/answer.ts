import { isConstant } from '../expr/tree';
import { isSolvedInequality } from '../numeric/inequalities';
import { UNCHECKED, wrong } from '../numeric/outcome';
import { isInequality, lastSide, subjectOf } from '../read/statement';
import { assertionsIn, isWorkedOut, together } from '../topics/core/targets';
import type { Finding, SectionCheck } from './SectionCheck';

export type AnswerState = 'right' | 'wrong' | 'unfinished' | 'unconfirmed';

function looksFinal({ claim, head }: Finding): boolean {
  const statement = claim?.readings[0];
  if (!statement) return false;
  if (isInequality(statement)) return isSolvedInequality(statement);
  return statement.parts.every((part) => {
    const isValue =
      head !== undefined ||
      part.sides.length !== 2 ||
      part.sides[0].op === 'call' ||
      isConstant(part.sides[0]) ||
      subjectOf(part);
    return isValue && isWorkedOut(subjectOf(part)?.value ?? lastSide(part));
  });
}

/** A solution that is in the right answer was not lost, and a line that led there was no dead end. */
function withdrawWeakRings(findings: Finding[]): void {
  const rings = findings.filter(({ outcome }) => outcome.verdict === 'wrong');
  const isWeak = ({ outcome }: Finding): boolean =>
    outcome.verdict === 'wrong' && /^(?:lost|does not fit)/.test(outcome.evidence.rule);
  if (!rings.every(isWeak)) return;
  for (const ring of rings) Object.assign(ring, { outcome: UNCHECKED, untrue: false });
  for (const finding of findings) finding.tainted = false;
}

/** Says how the working ends, and rings an answer that is surely wrong where no line has been ringed. */
export function settleAnswer(check: SectionCheck): AnswerState {
  const { findings, setUp } = check;
  const { targets } = setUp.model;
  const last = (assertionsIn(findings) as Finding[]).at(-1);
  const found = targets.length > 0 ? together(targets.map((target) => target.assess(findings))) : undefined;
  if (found?.state === 'met') withdrawWeakRings(findings);
  const hasRing = findings.some(({ outcome, claim }) => outcome.verdict === 'wrong' && claim);
  if (found?.state === 'missed') {
    const line = found.by as Finding;
    const unsure = setUp.model.unsure || check.mayBeMisread;
    const rings = found.evidence && !check.afterRing && !unsure;
    if (found.evidence && rings) {
      Object.assign(line, {
        outcome: wrong(found.evidence),
        against: line.against?.source === 'problem' ? line.against : undefined,
        opens: false,
        tainted: true,
      });
      check.afterRing = true;
    }
    for (const later of findings) if (later.line >= line.line) later.standing = undefined;
    return unsure && !hasRing ? 'unconfirmed' : 'wrong';
  }
  if (!last) return found?.state === 'met' ? 'right' : 'unconfirmed';
  if (hasRing)
    return !last.tainted || found?.state === 'met'
      ? 'unconfirmed'
      : looksFinal(last)
        ? 'wrong'
        : 'unfinished';
  if (found?.state === 'met') {
    const end = Math.max(...found.by.map(({ line }) => line));
    const goesOn = findings.some(
      (one) =>
        one.line > end &&
        one.claim &&
        !one.traced &&
        (!one.sound || Boolean(one.against && !one.against.standing)) &&
        !one.claim.checking &&
        !one.claim.assumed &&
        !one.claim.rejecting &&
        looksFinal(one),
    );
    if (goesOn || findings.some(({ untrue }) => untrue)) return 'unconfirmed';
    for (const said of found.by as Finding[])
      if (said.claim)
        Object.assign(said, {
          standing: 'traced',
          opens: false,
          outcome: said.outcome.verdict === 'follows' ? said.outcome : { verdict: 'follows' },
        });
    return 'right';
  }
  if (found?.note && last.outcome.verdict === 'follows') {
    last.outcome = { ...last.outcome, note: found.note };
    last.standing &&= 'provisional';
    return 'unfinished';
  }
  // What looks like an answer, but is not known to be the one that was asked for, earns no tick.
  if (looksFinal(last) && !found) last.standing &&= 'provisional';
  return last.traced && found && !targets.some(({ unjudged }) => unjudged) ? 'unfinished' : 'unconfirmed';
}

import type { ReadLine } from '@whiteboard/contract';
import { holds, type Calculation, type StepCheck } from '../working/calculation';
import { isMaths, isReadable, isUnread, type Work, type WorkLine } from '../working/work';

export interface Finding extends Pick<ReadLine, 'verdict' | 'by'> {
  line: WorkLine;
  step: StepCheck;
  /** The line is right, traced back to the problem. Only this earns a tick. */
  traced?: boolean;
  /** The error that gets the ring: the first of the request, or in a review the first of its page. */
  ringed?: boolean;
  /** Calculation calls the step wrong and the model calls it sound, so the student gets a question. */
  disputed?: boolean;
  /** For an error: the other lines that, if misread, would make it none. */
  restsOn?: WorkLine[];
  /** For a carried line: the error that it carries. */
  carries?: WorkLine;
  /** The verdict would rest on a line that is not read for certain, so none is given. */
  withheld?: boolean;
}

type Ruling = Pick<Finding, 'verdict' | 'by' | 'disputed'>;

export const UNCHECKED: Ruling = { verdict: 'unchecked' };

const accuses = ({ opinion }: WorkLine): boolean =>
  opinion?.verdict === 'wrong' || opinion?.verdict === 'wrong_setup';

/** Calculation decides what it can. The model may add that a sound step has the wrong set-up. */
function rulingOn(line: WorkLine, step: StepCheck): Ruling {
  const opinion = line.opinion?.verdict;
  if (step.verdict === 'wrong')
    return opinion === 'follows' ? { ...UNCHECKED, disputed: true } : { verdict: 'wrong', by: 'calculation' };
  if (opinion === 'wrong_setup' && step.verdict !== 'right') return { verdict: 'wrong', by: 'model' };
  if (holds(step)) return { verdict: 'follows', by: 'calculation' };
  if (opinion === 'wrong') return { verdict: 'wrong', by: 'model' };
  return opinion === 'follows' ? { verdict: 'follows', by: 'model' } : UNCHECKED;
}

/**
 * The line that it was compared with, any unread line since, and the lines that nothing bears out, because
 * the checker may have taken a value from one of those.
 */
function basisOf(before: Finding[], step: StepCheck, abandoned: ReadonlySet<number>): WorkLine[] {
  const isProved = step.verdict === 'wrong';
  if (isProved && step.against === undefined) return [];
  const above = before.findLastIndex(({ line }) => isReadable(line) && line.role !== 'side');
  const compared = !isProved ? above : typeof step.against === 'number' ? step.against : -1;
  const bearsOn = ({ line, step: own }: Finding, at: number): boolean => {
    if (at === compared) return true;
    if (abandoned.has(at)) return false;
    return isUnread(line) ? at > compared : isReadable(line) && isMaths(line) && !holds(own);
  };
  return before.filter(bearsOn).map(({ line }) => line);
}

/** Gives each line its verdict, from the calculation and the model's opinions, taking every reading as true. */
export function findingsOf(work: Work, { steps, abandoned }: Calculation): Finding[] {
  const findings: Finding[] = [];
  const ringedScopes = new Set<string>();
  const provedScopes = new Set<string>();
  /** The first error of the attempt or part, and whether the checker knows of it. */
  let slip: { line: WorkLine; proved: boolean; disputed?: boolean } | undefined;

  function sound(line: WorkLine, step: StepCheck, ruling: Ruling): Omit<Finding, 'line' | 'step'> {
    if (step.verdict === 'right') return { ...ruling, traced: true };
    const dependsOnSlip = step.verdict === 'carried' || ruling.by === 'model' || slip?.proved === false;
    if (!slip || !dependsOnSlip || line.role === 'side') return ruling;
    return slip.disputed ? UNCHECKED : { ...ruling, verdict: 'carried', carries: slip.line };
  }

  function judge(line: WorkLine, step: StepCheck, index: number): Omit<Finding, 'line' | 'step'> {
    const startsAfresh = abandoned.has(index - 1) && !abandoned.has(index);
    if (startsAfresh || line.role === 'label') slip = undefined;
    if (!isReadable(line)) return UNCHECKED;
    const ruling = rulingOn(line, step);
    if (ruling.verdict === 'follows') return sound(line, step, ruling);
    if (ruling.verdict !== 'wrong' && !ruling.disputed) return ruling;

    const proved = step.verdict === 'wrong';
    if (line.role !== 'side') slip ??= { line, proved, disputed: ruling.disputed };
    if (line.earlier) return ruling;
    // Later errors wait for the next check, but an opinion never hides the first counterexample.
    const scope = work.mode === 'review' ? line.pageId : 'request';
    const isFirst = !ringedScopes.has(scope);
    if (!isFirst && (!proved || provedScopes.has(scope))) return UNCHECKED;
    if (!ruling.disputed) ringedScopes.add(scope);
    if (!ruling.disputed && proved) provedScopes.add(scope);
    const restsOn = basisOf(findings, step, abandoned);
    return { ...ruling, restsOn, ringed: isFirst && !ruling.disputed };
  }

  work.lines.forEach((line, index) => {
    const step = steps[index] ?? { verdict: 'unchecked' };
    findings.push({ line, step, ...judge(line, step, index) });
  });
  return findings;
}

/** Whether the model's view of the lines is the one that stands, so that its prose can be shown beside it. */
export function modelAgrees(findings: Finding[]): boolean {
  return findings.every(({ line, step, verdict, by, ringed, disputed, withheld }) => {
    if (disputed) return false;
    if (verdict === 'wrong') return accuses(line) || (by === 'calculation' && !ringed && !line.opinion);
    return !accuses(line) || !(holds(step) || withheld || !isReadable(line));
  });
}

import type { ReadLine } from '@whiteboard/contract';
import type { Calculation, StepCheck } from '../working/calculation';
import { isReadable, isUnclear, type Work, type WorkLine } from '../working/work';

export interface Finding extends Pick<ReadLine, 'verdict' | 'by'> {
  line: WorkLine;
  step: StepCheck;
  /** The line that this one was compared with or, failing that, the one above it. */
  basis?: WorkLine;
  /** The error that gets the ring: the first of the request, or in a review the first of its page. */
  ringed?: boolean;
  /** The verdict would rest on a line that is not read for certain, so none is given. */
  withheld?: boolean;
}

type Ruling = Pick<ReadLine, 'verdict' | 'by'>;

const UNCHECKED: Ruling = { verdict: 'unchecked' };

export const holds = (step: StepCheck): boolean => step.verdict === 'follows' || step.verdict === 'carried';

/** Calculation decides what it can. The model may add only that a sound step has the wrong set-up. */
function rulingOn({ opinion }: WorkLine, step: StepCheck): Ruling {
  if (step.verdict === 'wrong') return { verdict: 'wrong', by: 'calculation' };
  if (opinion?.verdict === 'wrong_setup' && !(holds(step) && step.against === 'problem')) {
    return { verdict: 'wrong', by: 'model' };
  }
  if (holds(step)) return { verdict: 'follows', by: 'calculation' };
  if (opinion?.verdict === 'wrong') return { verdict: 'wrong', by: 'model' };
  return opinion?.verdict === 'follows' ? { verdict: 'follows', by: 'model' } : UNCHECKED;
}

/** Where the stretch of lines that a verdict rests on begins. */
function startOfBasis(step: StepCheck, index: number, above: number | undefined): number {
  if (step.verdict !== 'wrong') return above ?? 0;
  if (step.against === undefined) return index;
  return typeof step.against === 'number' ? step.against : 0;
}

/** Gives each line its verdict, from the calculation and whatever opinions the lines carry. */
export function findingsOf(work: Work, { steps }: Calculation): Finding[] {
  const ringedScopes = new Set<string>();
  const provedScopes = new Set<string>();
  const doubtedPages = new Set<string>();
  let lastUnclear = -1;
  let above: number | undefined;
  let afterError = false;
  let afterOpinedError = false;

  return work.lines.map((line, index): Finding => {
    const step = steps[index] ?? { verdict: 'unchecked' };
    const from = startOfBasis(step, index, above);
    const finding = { line, step, basis: from < index && above !== undefined ? work.lines[from] : undefined };
    if (isUnclear(line)) lastUnclear = index;
    if (isUnclear(line) && line.otherReading !== undefined) doubtedPages.add(line.pageId);
    if (!isReadable(line)) return { ...finding, ...UNCHECKED };
    if (line.role === 'label') afterError = afterOpinedError = false;
    if (line.role !== 'side') above = index;

    const ruling = rulingOn(line, step);
    // The slip could be in the line that we could not read, or be no slip at all.
    if (doubtedPages.has(line.pageId) || (ruling.verdict === 'wrong' && lastUnclear >= from)) {
      return { ...finding, ...UNCHECKED, withheld: true };
    }
    if (ruling.verdict === 'follows') {
      const carries = afterError && (step.verdict === 'carried' || afterOpinedError || ruling.by === 'model');
      return { ...finding, ...ruling, verdict: carries && line.role !== 'side' ? 'carried' : 'follows' };
    }
    if (ruling.verdict !== 'wrong') return { ...finding, ...ruling };

    // Later errors wait for the next check, but an opinion never hides the first counterexample.
    const scope = work.mode === 'review' ? line.pageId : 'request';
    const ringed = !ringedScopes.has(scope);
    const isFirstProof = ruling.by === 'calculation' && !provedScopes.has(scope);
    ringedScopes.add(scope);
    if (isFirstProof) provedScopes.add(scope);
    if (line.role !== 'side') afterError = true;
    if (ruling.by === 'model') afterOpinedError = true;
    return ringed || isFirstProof ? { ...finding, ...ruling, ringed } : { ...finding, ...UNCHECKED };
  });
}

/** Whether the model's view of the lines is the one that stands, so that its prose can be shown beside it. */
export function modelAgrees(findings: Finding[]): boolean {
  return findings.every(({ line, step, verdict, by, ringed, withheld }) => {
    const accuses = line.opinion?.verdict === 'wrong' || line.opinion?.verdict === 'wrong_setup';
    if (verdict === 'wrong') return accuses || (by === 'calculation' && !ringed && !line.opinion);
    return !accuses || !(holds(step) || withheld || !isReadable(line));
  });
}

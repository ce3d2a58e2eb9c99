import type { AnswerState } from '@whiteboard/contract';
import type { Calculation } from '../working/calculation';
import {
  isConfirmed,
  isDoubtful,
  isMaths,
  isReadable,
  isUnread,
  type Work,
  type WorkLine,
} from '../working/work';
import { findingsOf, UNCHECKED, type Finding } from './findings';

/** The findings that can be told, given how surely each line was read. */
export interface Judgement extends Omit<Calculation, 'steps' | 'abandoned'> {
  findings: Finding[];
  /** The lines that the student must confirm before the rest can be told, in reading order. */
  questions: WorkLine[];
  /** A line of an earlier page that holds back a verdict. It cannot be asked about here. */
  earlierDoubt?: WorkLine;
  /** The first error on an earlier page that the student has not left behind by starting afresh. */
  earlierSlip?: WorkLine;
}

/** From this confidence up, a line that the checker cannot use is taken to be beyond it, and not misread. */
const CLEAR_CONFIDENCE = 0.9;

const isUnsure = ({ line, step }: Finding): boolean =>
  isUnread(line) || isDoubtful(line) || (!isConfirmed(line) && step.verdict === 'wrong');

/** The first accusation that rests on an unsure line of an earlier page, and that line. */
function blockedByEarlierPage(findings: Finding[]): { at: number; by?: WorkLine } {
  const unsure = findings.filter((finding) => finding.line.earlier && isUnsure(finding));
  for (const [at, { restsOn }] of findings.entries()) {
    const blocker = unsure.findLast(({ line }) => restsOn?.includes(line));
    if (blocker) return { at, by: blocker.line };
  }
  return { at: findings.length };
}

/** The lines that an accusation rests on, its own included. A wrong answer with no ring could be in any untraced line. */
function linesBehindAccusations(findings: Finding[], { answer, parts }: Calculation): WorkLine[] {
  const accusations = findings.filter(({ restsOn }) => restsOn);
  if (accusations.length > 0) return accusations.flatMap(({ line, restsOn = [] }) => [...restsOn, line]);
  if (answer !== 'wrong' && !parts.some((part) => part.answer === 'wrong')) return [];
  return findings
    .filter(({ line, traced }) => !traced && isReadable(line) && isMaths(line))
    .map(({ line }) => line);
}

/** A misread symbol can make the next step undecidable, which would hide its slip. So look where the checker first loses the thread. */
function linesAtBreak(findings: Finding[], { answer }: Calculation): WorkLine[] {
  const working = findings.filter(({ line }) => isReadable(line) && isMaths(line));
  const at = working.findIndex(({ step }, index) => index > 0 && step.verdict === 'unchecked');
  if (at < 0 || answer === 'right' || findings.some(({ restsOn }) => restsOn)) return [];
  return working
    .slice(at - 1, at + 1)
    .flatMap(({ line, traced }) => (!traced && (line.confidence ?? 1) < CLEAR_CONFIDENCE ? line : []));
}

function questionsOf(work: Work, findings: Finding[], calculation: Calculation): WorkLine[] {
  const behind = new Set(
    [...linesBehindAccusations(findings, calculation), ...linesAtBreak(findings, calculation)].filter(
      (line) => !line.earlier && !isConfirmed(line),
    ),
  );
  // Once the ring is certain, a doubtful line below it is not worth a question.
  const ring = work.mode === 'review' || behind.size > 0 ? -1 : findings.findIndex(({ ringed }) => ringed);
  return findings
    .map(({ line }) => line)
    .filter((line, at) => behind.has(line) || (!line.earlier && isDoubtful(line) && (ring < 0 || at < ring)));
}

/** No line is accused on an unconfirmed reading, and none is marked on a doubtful one. */
export function judge(work: Work, calculation: Calculation): Judgement {
  const taken = findingsOf(work, calculation);
  const blocked = blockedByEarlierPage(taken);
  const questions = work.mode === 'explain' ? [] : questionsOf(work, taken.slice(0, blocked.at), calculation);
  const firstAsked = questions[0] ? work.lines.indexOf(questions[0]) : Infinity;
  const findings = taken.map((finding, at): Finding => {
    const { line, step } = finding;
    const isHeld = at >= Math.min(firstAsked, blocked.at) || (!line.earlier && isDoubtful(line));
    return isHeld ? { line, step, ...UNCHECKED, withheld: true } : finding;
  });

  const last = work.lines.findLast((line) => isUnread(line) || (isReadable(line) && isMaths(line)));
  const isRinged = findings.some(({ ringed }) => ringed);
  const isOpen =
    findings.some(({ withheld, disputed }) => withheld || disputed) || (!!last && isUnread(last));
  const told = (answer: AnswerState): AnswerState =>
    isOpen && !(isRinged && answer === 'wrong') ? 'unconfirmed' : answer;
  return {
    findings,
    questions,
    earlierDoubt: blocked.by,
    earlierSlip: taken.find(
      ({ line, verdict }, at) => line.earlier && verdict === 'wrong' && !calculation.abandoned.has(at),
    )?.line,
    start: calculation.start,
    assumed: calculation.assumed,
    answer: told(calculation.answer),
    // A part that was tried twice stands by its last try.
    parts: [
      ...new Map(
        calculation.parts.map(({ label, answer }) => [label, { label, answer: told(answer) }]),
      ).values(),
    ],
  };
}

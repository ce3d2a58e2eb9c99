import type { AnswerState, Feedback } from '@whiteboard/contract';
import type { LineCheck, Working, WorkingCheck } from '@whiteboard/maths';
import type { TutorTask } from './task';
import { isReadable, type ModelContext, type Work, type WorkLine } from './work';

/** Its `against` is an index into the work's lines. */
export type StepCheck = LineCheck;

export interface Calculation extends Pick<WorkingCheck, 'start'> {
  /** One for each of the work's lines. */
  steps: StepCheck[];
  answer: AnswerState;
  parts: NonNullable<Feedback['parts']>;
  assumed: string[];
  /** The indices of the lines that the student gave up on, by starting afresh on a later page. */
  abandoned: ReadonlySet<number>;
}

export const UNCHECKED: StepCheck = { verdict: 'unchecked' };

export const holds = ({ verdict }: StepCheck): boolean => verdict !== 'wrong' && verdict !== 'unchecked';

export const noCalculation = (work: Work): Calculation => ({
  start: 'unchecked',
  answer: 'unconfirmed',
  parts: [],
  assumed: [],
  abandoned: new Set(),
  steps: work.lines.map(() => UNCHECKED),
});

/** Some of the work's lines, as one piece of working. */
export function workingOf({ problem, subject }: Work, lines: WorkLine[]): Working {
  // In a program, `x = x + 1` is no false equation, whatever it looked like to the reader.
  const isCode = subject === 'coding';
  return { problem, lines: lines.map(({ text, role }) => ({ text, role: isCode ? 'code' : role })) };
}

/** Checks the readable lines that were not abandoned. If time runs out, every line is unchecked. */
export async function calculateWithout(
  task: TutorTask,
  abandoned: ReadonlySet<number>,
  context?: ModelContext,
): Promise<Calculation> {
  const { maths, work, answerKey } = task;
  const sent = work.lines.flatMap((line, index) =>
    !abandoned.has(index) && isReadable(line) ? [index] : [],
  );
  const working = workingOf(
    work,
    sent.map((index) => work.lines[index]!),
  );
  const found =
    sent.length > 0 ? await maths.call('checkWorking', { ...working, key: answerKey, context }) : undefined;
  if (!found) return noCalculation(work);

  const { steps } = noCalculation(work);
  sent.forEach((index, position) => {
    const { against, ...step } = found.lines[position] ?? UNCHECKED;
    steps[index] = { ...step, against: typeof against === 'number' ? sent[against] : against };
  });
  const parts = found.parts.flatMap(({ label, answer }) => (label ? [{ label, answer }] : []));
  return { start: found.start, answer: found.answer, assumed: found.assumed, parts, steps, abandoned };
}

import type { AnswerState, Feedback } from '@whiteboard/contract';
import type { LineCheck, Working, WorkingCheck } from '@whiteboard/maths';
import type { TutorTask } from './task';
import { isMaths, isReadable, type ModelContext, type Work, type WorkLine } from './work';

/** Its `against` is an index into the work's lines. */
export interface StepCheck extends Omit<LineCheck, 'verdict'> {
  verdict: 'right' | LineCheck['verdict'];
}

export interface Calculation extends Pick<WorkingCheck, 'start'> {
  /** One for each of the work's lines. */
  steps: StepCheck[];
  answer: AnswerState;
  parts: NonNullable<Feedback['parts']>;
  assumed: string[];
  /** The indices of the lines at which the student began again. */
  restarts: number[];
}

interface Check extends Omit<Calculation, 'steps' | 'parts' | 'restarts'> {
  lines: StepCheck[];
  parts: { label?: string; answer: AnswerState }[];
}

const UNCHECKED: StepCheck = { verdict: 'unchecked' };

export const holds = ({ verdict }: StepCheck): boolean => verdict !== 'wrong' && verdict !== 'unchecked';

export const noCalculation = (work: Work): Calculation => ({
  start: 'unchecked',
  answer: 'unconfirmed',
  parts: [],
  assumed: [],
  restarts: [],
  steps: work.lines.map(() => UNCHECKED),
});

/** Some of the work's lines, as one piece of working. */
export function workingOf({ problem, subject }: Work, lines: WorkLine[]): Working {
  // In a program, `x = x + 1` is no false equation, whatever it looked like to the reader.
  const isCode = subject === 'coding';
  return { problem, lines: lines.map(({ text, role }) => ({ text, role: isCode ? 'code' : role })) };
}

async function check(
  { maths }: TutorTask,
  working: Working,
  _context?: ModelContext,
): Promise<Check | undefined> {
  // INTERIM: the checker does not yet say which lines are traced back to the problem.
  const found = await maths.call('checkWorking', working);
  if (!found) return undefined;
  const lines: StepCheck[] = [];
  for (const line of found.lines) {
    const isTraced = line.against === 'problem' || lines[line.against ?? -1]?.verdict === 'right';
    lines.push(line.verdict === 'follows' && isTraced ? { ...line, verdict: 'right' } : line);
  }
  const isKnown =
    found.answer === 'unfinished' || (found.answer === 'right' && lines.at(-1)?.verdict === 'right');
  const answer = isKnown ? (found.answer as AnswerState) : 'unconfirmed';
  return { lines, start: found.start, answer, parts: [], assumed: [] };
}

/** Checks the readable lines from `from` on. If time runs out, every line is unchecked. */
async function calculateFrom(task: TutorTask, from: number, context?: ModelContext): Promise<Calculation> {
  const { work } = task;
  const sent = work.lines.flatMap((line, index) => (index >= from && isReadable(line) ? [index] : []));
  const working = workingOf(
    work,
    sent.map((index) => work.lines[index]!),
  );
  const found = sent.length > 0 ? await check(task, working, context) : undefined;
  if (!found) return noCalculation(work);

  const { steps } = noCalculation(work);
  sent.forEach((index, position) => {
    const { against, ...step } = found.lines[position] ?? UNCHECKED;
    steps[index] = { ...step, against: typeof against === 'number' ? sent[against] : against };
  });
  const parts = found.parts.flatMap(({ label, answer }) => (label ? [{ label, answer }] : []));
  return { start: found.start, answer: found.answer, assumed: found.assumed, parts, steps, restarts: [] };
}

/** The index of the first line of working on each page. */
function pageOpenings({ lines }: Work): number[] {
  const openings = new Map<string, number>();
  lines.forEach((line, index) => {
    if (isReadable(line) && isMaths(line) && !openings.has(line.pageId)) openings.set(line.pageId, index);
  });
  return [...openings.values()];
}

/** A page that starts rightly from the problem, after a slip on a page before, is a new attempt. */
async function calculateAttempts(task: TutorTask, context?: ModelContext): Promise<Calculation> {
  let whole = await calculateFrom(task, 0, context);
  const restarts: number[] = [];
  for (const opening of pageOpenings(task.work)) {
    const before = whole.steps.slice(restarts.at(-1) ?? 0, opening);
    if (!before.some(({ verdict }) => verdict === 'wrong')) continue;
    const afresh = await calculateFrom(task, opening, context);
    if (afresh.steps[opening]?.verdict !== 'right') continue;
    whole = { ...afresh, steps: [...whole.steps.slice(0, opening), ...afresh.steps.slice(opening)] };
    restarts.push(opening);
  }
  return { ...whole, restarts };
}

/** A model's context can lift a ring. It is only the model's word, so it proves no line right or wrong. */
function weighed(plain: StepCheck, informed: StepCheck): StepCheck {
  if (plain.verdict === informed.verdict || plain.verdict === 'right') return plain;
  if (informed.verdict === 'right' || informed.verdict === 'follows')
    return { ...informed, verdict: 'follows' };
  return plain.verdict === 'follows' ? plain : UNCHECKED;
}

/** Runs the step checker. */
export async function calculate(task: TutorTask): Promise<Calculation> {
  const plain = await calculateAttempts(task);
  const context = task.work.advice?.context;
  if (!context) return plain;
  const informed = await calculateAttempts(task, context);
  const agreed = (first: AnswerState, second?: AnswerState) => (first === second ? first : 'unconfirmed');
  return {
    ...informed,
    steps: plain.steps.map((step, index) => weighed(step, informed.steps[index] ?? step)),
    answer: agreed(plain.answer, informed.answer),
    parts: plain.parts.map(({ label, answer }, at) => ({
      label,
      answer: agreed(answer, informed.parts[at]?.answer),
    })),
  };
}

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
  /** The indices of the lines that the student gave up on, by starting afresh on a later page. */
  abandoned: ReadonlySet<number>;
}

/** Each page that is tried as a fresh start costs another run of the checker. */
const PAGES_TRIED_AFRESH = 12;
const UNCHECKED: StepCheck = { verdict: 'unchecked' };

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

const check = (
  task: TutorTask,
  working: Working,
  context?: ModelContext,
): Promise<WorkingCheck | undefined> =>
  task.maths.call('checkWorking', { ...working, key: task.answerKey, context });

/** Checks the readable lines that were not abandoned. If time runs out, every line is unchecked. */
async function calculateWithout(
  task: TutorTask,
  abandoned: ReadonlySet<number>,
  context?: ModelContext,
): Promise<Calculation> {
  const { work } = task;
  const sent = work.lines.flatMap((line, index) =>
    !abandoned.has(index) && isReadable(line) ? [index] : [],
  );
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
  return { start: found.start, answer: found.answer, assumed: found.assumed, parts, steps, abandoned };
}

/** The index of the first line of working on each of the last pages. */
function pageOpenings({ lines }: Work): number[] {
  const openings = new Map<string, number>();
  lines.forEach((line, index) => {
    if (isReadable(line) && isMaths(line) && !openings.has(line.pageId)) openings.set(line.pageId, index);
  });
  return [...openings.values()].slice(-PAGES_TRIED_AFRESH);
}

/** The latest slip before a line or, if that one rests on others, the first of them. */
function slipBefore({ steps, abandoned }: Calculation, opening: number): number | undefined {
  let slip: number | undefined;
  let at: StepCheck['against'] = steps.findLastIndex(
    ({ verdict }, index) => index < opening && verdict === 'wrong' && !abandoned.has(index),
  );
  for (; typeof at === 'number' && at >= 0; at = steps[at]?.against) {
    if (steps[at]?.verdict === 'wrong') slip = at;
  }
  return slip;
}

const isSound = (step?: StepCheck): boolean =>
  step?.verdict === 'right' || (step?.verdict === 'follows' && step.against !== undefined);

/** A page whose first line is sound once an earlier page's slip and its sequel are taken away is a new attempt. */
async function calculateAttempts(task: TutorTask, context?: ModelContext): Promise<Calculation> {
  const { lines } = task.work;
  let whole = await calculateWithout(task, new Set(), context);
  for (const opening of pageOpenings(task.work)) {
    const slip = slipBefore(whole, opening);
    const startsAnotherPart = whole.parts.length > 1 && isSound(whole.steps[opening]);
    if (slip === undefined || whole.steps[opening]?.verdict === 'carried' || startsAnotherPart) continue;
    const dropped = [...lines.keys()]
      .slice(slip, opening)
      .filter((at) => lines[at]?.pageId !== lines[opening]?.pageId);
    const afresh = await calculateWithout(task, new Set([...whole.abandoned, ...dropped]), context);
    if (isSound(afresh.steps[opening]))
      whole = { ...afresh, steps: [...whole.steps.slice(0, opening), ...afresh.steps.slice(opening)] };
  }
  return whole;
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

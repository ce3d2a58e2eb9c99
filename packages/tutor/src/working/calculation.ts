import type { LineCheck, Working, WorkingCheck } from '@whiteboard/maths';
import type { Calculator } from './calculator';
import { isReadable, type Work } from './work';

export interface StepCheck extends Omit<LineCheck, 'against'> {
  /** What the line was compared with: an index into the work's lines, or something before them. */
  against?: number | 'problem' | 'earlier';
}

export interface Calculation extends Pick<WorkingCheck, 'start' | 'answer'> {
  /** One for each of the work's lines. */
  steps: StepCheck[];
}

const UNCHECKED: StepCheck = { verdict: 'unchecked' };

export const noCalculation = (work: Work): Calculation => ({
  start: 'unchecked',
  answer: 'unchecked',
  steps: work.lines.map(() => UNCHECKED),
});

/** The earlier pages and the readable lines, as one piece of working. */
export function workingOf(work: Work): Working {
  const lines = [
    ...work.earlier.map((text) => ({ text, role: undefined })),
    ...work.lines.filter(isReadable),
  ];
  // In a program, `x = x + 1` is no false equation, whatever it looked like to the reader.
  const isCode = work.subject === 'coding';
  return {
    problem: work.problem,
    lines: lines.map(({ text, role }) => ({ text, role: isCode ? 'code' : role })),
  };
}

/** Runs the step checker. If it runs out of time, every line is unchecked. */
export async function calculate(maths: Calculator, work: Work): Promise<Calculation> {
  const sent = work.lines.flatMap((line, index) => (isReadable(line) ? [index] : []));
  const check = sent.length > 0 ? await maths.call('checkWorking', workingOf(work)) : undefined;
  if (!check) return noCalculation(work);

  const { steps } = noCalculation(work);
  const offset = work.earlier.length;
  sent.forEach((index, position) => {
    const { against, ...step } = check.lines[offset + position] ?? UNCHECKED;
    steps[index] = {
      ...step,
      against: typeof against === 'number' ? (sent[against - offset] ?? 'earlier') : against,
    };
  });
  return { start: check.start, answer: check.answer, steps };
}

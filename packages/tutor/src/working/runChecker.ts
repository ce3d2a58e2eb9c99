import type { AnswerState } from '@whiteboard/contract';
import { calculateAttempts } from './attempts';
import { UNCHECKED, type Calculation, type StepCheck } from './calculation';
import type { TutorTask } from './task';

/** A model's context can lift a ring. It is only the model's word, so it proves no line right or wrong. */
function weighed(plain: StepCheck, informed: StepCheck): StepCheck {
  if (plain.verdict === informed.verdict || plain.verdict === 'right') return plain;
  if (informed.verdict === 'right' || informed.verdict === 'follows')
    return { ...informed, verdict: 'follows' };
  return plain.verdict === 'follows' ? plain : UNCHECKED;
}

/** Runs the step checker, and again with the model's context if it gave any. */
export async function runChecker(task: TutorTask): Promise<Calculation> {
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

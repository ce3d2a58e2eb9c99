import { answerFilter } from '../verdicts/answerFilter';
import { workingOf, type Calculation } from '../working/calculation';
import type { TutorTask } from '../working/task';
import { isReadable } from '../working/work';

async function candidatesFor(
  { maths, work }: TutorTask,
  { restarts }: Calculation,
): Promise<(string | undefined)[]> {
  const attempt = work.lines.slice(restarts.at(-1) ?? 0).filter(isReadable);
  if (work.mode === 'hint') {
    const ladder = await maths.call('hintLadder', workingOf(work, attempt));
    return ladder?.hints.slice(0, work.hintLevel).reverse() ?? [];
  }
  const lassoed = attempt.filter((line) => line.focus);
  const working = workingOf(work, lassoed.length > 0 ? lassoed : attempt);
  return [(await maths.call('explainConcept', { ...working, ask: work.ask }))?.text];
}

/** A hint or an explanation worked out from the problem itself, for the topics that calculation knows. */
export async function builtInGuidance(
  task: TutorTask,
  calculation: Calculation,
): Promise<string | undefined> {
  if (task.work.subject === 'coding') return undefined;
  const givesAnswer = answerFilter(task);
  for (const text of await candidatesFor(task, calculation)) {
    if (text && !(await givesAnswer(text))) return text;
  }
  return undefined;
}

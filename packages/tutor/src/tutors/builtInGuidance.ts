import { answerFilter } from '../verdicts/answerFilter';
import { workingOf, type Calculation } from '../working/calculation';
import { runChecker } from '../working/runChecker';
import type { TutorTask } from '../working/task';
import { isConfirmed, isDoubtful, isReadable, type WorkLine } from '../working/work';

const standing = (lines: WorkLine[], abandoned: Calculation['abandoned']): WorkLine[] =>
  lines.filter((line, at) => isReadable(line) && !abandoned.has(at));

/** An explanation asks the student nothing, so it stops before the first line that would need a question. */
async function trustedLines(task: TutorTask): Promise<WorkLine[]> {
  const { steps, abandoned } = await runChecker(task);
  const { lines } = task.work;
  const end = lines.findIndex(
    (line, at) =>
      !abandoned.has(at) && (isDoubtful(line) || (!isConfirmed(line) && steps[at]?.verdict === 'wrong')),
  );
  return standing(lines.slice(0, end < 0 ? undefined : end), abandoned);
}

async function candidatesFor(task: TutorTask, { abandoned }: Calculation): Promise<(string | undefined)[]> {
  const { maths, work } = task;
  if (work.mode === 'hint') {
    const ladder = await maths.call('hintLadder', workingOf(work, standing(work.lines, abandoned)));
    return ladder?.hints.slice(0, work.hintLevel).reverse() ?? [];
  }
  const lassoed = work.lines.filter((line) => line.focus);
  const lines = await trustedLines(
    lassoed.length > 0 ? { ...task, work: { ...work, lines: lassoed } } : task,
  );
  return [(await maths.call('explainConcept', { ...workingOf(work, lines), ask: work.ask }))?.text];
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

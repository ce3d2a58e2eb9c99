import { LIMITS } from '@whiteboard/contract';
import { answerFilter, type AnswerFilter } from '../verdicts/answerFilter';
import { findingsOf } from '../verdicts/findings';
import type { Calculation } from '../working/calculation';
import { withdrawnFrom } from '../working/corrections';
import { isChecking, type ModelContext, type Work, type WorkLine } from '../working/work';
import { askFeedback, needsCopy, type ModelFeedback } from './askFeedback';
import { ModelRefusal, type ModelTask } from './askModel';
import { withReading } from './readings';

const MOST_FACTS = 12;

/** Finds the item that names a line. One that names no known line is never found. */
function finderOf<Item extends { page: number | null; line: number }>(work: Work, items: Item[]) {
  const isOnlyPage = work.pages.length === 1;
  const earlierPages = new Set(work.lines.filter((line) => line.earlier).map((line) => line.page));
  const isOnPage = ({ page }: Item, line: WorkLine): boolean =>
    page === line.page || (isOnlyPage && (page === null || !earlierPages.has(page)));
  return (line: WorkLine): Item | undefined =>
    line.earlier ? undefined : items.find((item) => item.line === line.id && isOnPage(item, line));
}

async function contextOf(facts: string[], givesAnswer: AnswerFilter): Promise<ModelContext | undefined> {
  const angleUnit = (['degrees', 'radians'] as const).find((unit) => facts.includes(unit));
  const maths: string[] = [];
  for (const fact of facts.slice(0, MOST_FACTS)) {
    // The student is shown what was assumed.
    if (fact !== angleUnit && fact.length <= LIMITS.lineLength && !(await givesAnswer(`$${fact}$`)))
      maths.push(fact);
  }
  if (maths.length === 0 && !angleUnit) return undefined;
  const isValue = (fact: string): boolean => /^[^<>!]*=/.test(fact);
  return { values: maths.filter(isValue), conditions: maths.filter((fact) => !isValue(fact)), angleUnit };
}

/** Asks the model, and returns its reply with a filter that knows the model's own answer too. */
async function ask(task: ModelTask, calculation: Calculation, rejected?: ModelFeedback) {
  const reply = await askFeedback(task, findingsOf(task.work, calculation), rejected?.feedback);
  const givesAnswer = answerFilter(task, [reply.finalAnswer, rejected?.finalAnswer]);
  if (reply.cannotHelp) throw new ModelRefusal((await givesAnswer(reply.cannotHelp)) ? '' : reply.cannotHelp);
  if (!reply.feedback && !isChecking(task.work)) throw new ModelRefusal();
  return { reply, givesAnswer, isSafe: !(await givesAnswer(reply.feedback)) };
}

/**
 * Adds the model's advice to the work: its text, its opinion of each line, and its copy of each line that had
 * only one reader. Whatever holds the answer is dropped, but a hint or an explanation is first rewritten once.
 */
export async function consult(task: ModelTask, calculation: Calculation): Promise<Work> {
  const { work } = task;
  const first = await ask(task, calculation);
  const { reply, givesAnswer, isSafe } =
    first.isSafe || isChecking(work) ? first : await ask(task, calculation, first.reply);

  const notes = reply.judgements.map((each) => (each.verdict === 'follows' ? '' : each.note));
  const notesAreSafe = !(await givesAnswer(notes.join('\n\n')));
  const opinionOf = finderOf(
    work,
    reply.judgements.map((each, index) => ({ ...each, note: notesAreSafe ? notes[index]! : '' })),
  );
  const copyOf = finderOf(work, first.reply.copies);
  const lines = work.lines.map((line): WorkLine => {
    const opinion = opinionOf(line);
    const read = needsCopy(task, line) ? withReading(line, copyOf(line)) : line;
    return { ...read, opinion: opinion && { verdict: opinion.verdict, note: opinion.note } };
  });
  const advised: Work = {
    ...work,
    lines,
    photoText: reply.photoText.slice(0, LIMITS.problemLength) || work.photoText,
    advice: { text: isSafe ? reply.feedback : '', context: await contextOf(reply.facts, givesAnswer) },
  };
  // Where its copy differs from our reading, the model judged some other line.
  const firstDifference = lines.findIndex((line, at) => line.otherReading !== work.lines[at]?.otherReading);
  return withdrawnFrom(advised, firstDifference);
}

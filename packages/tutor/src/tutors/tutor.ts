import type { Feedback, Refusal } from '@whiteboard/contract';
import { needsCopy } from '../model/askFeedback';
import { ModelRefusal, type ModelTask } from '../model/askModel';
import { consult } from '../model/consult';
import { transcribe } from '../model/transcribe';
import { feedbackOf } from '../reply/feedback';
import { refusalOf } from '../reply/refusals';
import { judge } from '../verdicts/judgement';
import { noCalculation, type Calculation } from '../working/calculation';
import { runChecker } from '../working/runChecker';
import type { TutorResult, TutorTask } from '../working/task';
import { isChecking, isReadable, needsAdvice, ownLines, type Work } from '../working/work';
import { refusalOfEmptyPage, replyTo } from './replies';

const calculationFor = async (task: TutorTask): Promise<Calculation> =>
  task.work.mode === 'explain' ? noCalculation(task.work) : runChecker(task);

async function byCalculation(task: TutorTask): Promise<TutorResult> {
  return { work: task.work, reply: await replyTo(task, await calculationFor(task)) };
}

function hasSomethingToAsk({ work, pictures }: TutorTask): boolean {
  if (pictures?.photo || work.photoText || ownLines(work).some(isReadable)) return true;
  return !isChecking(work) && !!(work.problem || work.ask || work.lines.some(isReadable));
}

/** Advice on a line that the student has yet to confirm would rest on a guess, so it waits for the recheck. */
function waitsForStudent(task: TutorTask, calculation: Calculation): boolean {
  // A photo is not kept, so the model has to see it now.
  if (task.pictures?.photo) return false;
  return judge(task.work, calculation).questions.some((line) => !needsCopy(task, line));
}

async function withAdvice(task: ModelTask): Promise<TutorResult> {
  const { work } = task;
  if (!hasSomethingToAsk(task)) return { work, reply: refusalOfEmptyPage(task) };
  const calculation = await calculationFor(task);
  if (!needsAdvice(work) || waitsForStudent(task, calculation))
    return { work, reply: await replyTo(task, calculation) };

  const advised = { ...task, work: await consult(task, calculation) };
  const isStillValid = !advised.work.advice?.context && !work.advice?.context;
  return isStillValid
    ? { work: advised.work, reply: await replyTo(advised, calculation) }
    : byCalculation(advised);
}

/** Answers a new request. Readers read, code checks and points, and a model, if there is one, explains. */
export async function tutor(given: TutorTask): Promise<TutorResult> {
  if (!given.model) return byCalculation(given);
  const finished = new AbortController();
  const task = {
    ...given,
    model: { ...given.model, signal: AbortSignal.any([given.model.signal, finished.signal]) },
  };
  try {
    return await withAdvice({ ...task, work: await transcribe(task) });
  } catch (error) {
    if (!(error instanceof ModelRefusal)) throw error;
    const reply = refusalOf('declined', 'model');
    return { work: task.work, reply: { ...reply, refusal: error.message || reply.refusal } };
  } finally {
    // When one page's call fails, the other pages' calls are still running.
    finished.abort();
  }
}

/** Answers again after corrections. The model is asked only if its advice is missing or outdated. */
export async function tutorAgain(task: TutorTask): Promise<TutorResult> {
  const { model } = task;
  try {
    return await (model ? withAdvice({ ...task, model }) : byCalculation(task));
  } catch (error) {
    if (!(error instanceof ModelRefusal)) throw error;
    return byCalculation({ ...task, model: undefined });
  }
}

/** A recheck answers with feedback even when it can decide nothing, so that the lines can still be corrected. */
export function feedbackSaying(work: Work, { refusal, engine = 'built-in' }: Refusal): Feedback {
  const { confirm: _, ...feedback } = feedbackOf(work, judge(work, noCalculation(work)), engine, refusal);
  return feedback;
}

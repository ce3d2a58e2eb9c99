import type { AskModel } from '@whiteboard/contract/model';
import { askAdvice, withOpinions, type Advice } from '../model/advice';
import { askingUntil, ModelRefusal, type Ask } from '../model/askModel';
import { Confirmation } from '../model/confirmation';
import { readInk } from '../model/transcribe';
import { feedbackOf } from '../reply/feedback';
import { refusalOf } from '../reply/refusals';
import { checkSummary, paragraphs, readingNotices } from '../reply/wording';
import { answerFilter, type AnswerFilter } from '../verdicts/answerFilter';
import { findingsOf, modelAgrees } from '../verdicts/verdicts';
import { calculate, noCalculation, type Calculation } from '../working/calculation';
import type { TutorResult, TutorTask } from '../working/task';
import { isChecking, isReadable, isUnclear, type Work } from '../working/work';
import { builtInGuidance } from './builtInTutor';

/** A task whose ink has been read and calculated. */
interface Prepared extends TutorTask {
  ask: Ask;
  calculation: Calculation;
  confirmation: Confirmation;
}

const hasDoubt = (work: Work): boolean => work.lines.some((line) => line.otherReading !== undefined);

/** Asks the model, and returns its advice with a filter that knows the model's own answer too. */
async function consult(task: Prepared, rejected?: Advice): Promise<[Advice, AnswerFilter]> {
  const { ask, maths, work, calculation, answerKey } = task;
  const advice = await askAdvice(ask, task, findingsOf(work, calculation), rejected?.feedback);
  const givesAnswer = answerFilter(maths, work, [answerKey, advice.finalAnswer, rejected?.finalAnswer]);
  if (advice.cannotHelp)
    throw new ModelRefusal((await givesAnswer(advice.cannotHelp)) ? '' : advice.cannotHelp);
  return [advice, givesAnswer];
}

/** Adds the model's opinions to the work, with its prose if that can stand beside the verdicts. */
async function judge(task: Prepared): Promise<{ work: Work; prose?: string }> {
  const { calculation, confirmation } = task;
  const [advice, givesAnswer] = await consult(task);
  const shown = advice.judgements.map((each) => (each.verdict === 'follows' ? { ...each, note: '' } : each));
  const notesAreSafe = !(await givesAnswer(paragraphs(...shown.map((each) => each.note))));
  const judgements = notesAreSafe ? shown : shown.map((each) => ({ ...each, note: '' }));

  const work = await confirmation.confirm(withOpinions(task.work, judgements), calculation);
  const stands = modelAgrees(findingsOf(work, calculation)) && !(await givesAnswer(advice.feedback));
  return { work, prose: stands ? advice.feedback : undefined };
}

async function check(task: Prepared): Promise<TutorResult> {
  // Until the student says what they wrote, an opinion on the step would rest on a guess.
  const waitsForStudent = task.work.mode === 'step_check' && hasDoubt(task.work);
  const { work, prose } = waitsForStudent ? { work: task.work, prose: undefined } : await judge(task);
  const findings = findingsOf(work, task.calculation);
  if (!prose && !hasDoubt(work) && findings.every((finding) => finding.verdict === 'unchecked')) {
    return { work, reply: refusalOf(work.lines.some(isUnclear) ? 'illegible' : 'undecided', 'model') };
  }
  return {
    work,
    reply: feedbackOf(work, findings, 'model', checkSummary(work, task.calculation, findings, prose)),
  };
}

/** A hint or an explanation. One that holds the answer is rewritten once, then replaced by the built-in one. */
async function guide(task: Prepared): Promise<TutorResult> {
  const { maths, work, calculation, answerKey } = task;
  const replyWith = (text: string, engine: 'model' | 'built-in'): TutorResult => ({
    work,
    reply: feedbackOf(work, findingsOf(work, calculation), engine, paragraphs(text, readingNotices(work))),
  });

  let rejected: Advice | undefined;
  for (let attempt = 0; attempt < 2; attempt++) {
    const [advice, givesAnswer] = await consult(task, rejected);
    if (!advice.feedback) throw new ModelRefusal();
    if (!(await givesAnswer(advice.feedback))) return replyWith(advice.feedback, 'model');
    rejected = advice;
  }
  const guidance = await builtInGuidance(maths, work, answerKey);
  return guidance ? replyWith(guidance, 'built-in') : { work, reply: refusalOf('wouldGiveAnswer', 'model') };
}

async function tutor(ask: Ask, task: TutorTask): Promise<TutorResult> {
  const { maths, pictures } = task;
  const read = await readInk({ ask, pictures }, task.work);
  const hasContext = !isChecking(read) && (read.problem || read.ask || read.earlier.length > 0);
  if (!read.lines.some(isReadable) && !pictures.photo && !hasContext) {
    const cause = isChecking(read) ? 'noWorking' : 'noProblem';
    return { work: read, reply: refusalOf(read.lines.some(isUnclear) ? 'illegible' : cause, 'model') };
  }
  const calculation = read.mode === 'explain' ? noCalculation(read) : await calculate(maths, read);
  const confirmation = new Confirmation({ ask, pictures }, maths);
  const work = await confirmation.confirm(read, calculation);
  return (isChecking(work) ? check : guide)({ ...task, work, ask, calculation, confirmation });
}

/** The model reads and explains; code checks and points. */
export async function modelTutor(
  askModel: AskModel,
  signal: AbortSignal,
  task: TutorTask,
): Promise<TutorResult> {
  const finished = new AbortController();
  try {
    return await tutor(askingUntil(AbortSignal.any([signal, finished.signal]), askModel), task);
  } catch (error) {
    if (!(error instanceof ModelRefusal)) throw error;
    const reply = refusalOf('declined', 'model');
    return { work: task.work, reply: { ...reply, refusal: error.message || reply.refusal } };
  } finally {
    // When one page's call fails, the other pages' calls are still running.
    finished.abort();
  }
}

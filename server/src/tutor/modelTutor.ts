import type { Provider } from '../provider';
import { askAdvice, withOpinions, type Advice } from './advice';
import { answerFilter, type AnswerFilter } from './answerFilter';
import { askerOf, ModelRefusal, type AskModel } from './askModel';
import { builtInGuidance, type Lesson, type Tutoring } from './builtInTutor';
import { calculate, noCalculation, type Calculation } from './calculation';
import { Confirmation } from './confirmation';
import { feedbackOf } from './feedback';
import { readInk } from './reading';
import { refusalOf } from './refusals';
import { findingsOf, modelAgrees } from './verdicts';
import { checkSummary, paragraphs, readingNotices } from './wording';
import { isChecking, isReadable, isUnclear, type Work } from './work';

/** A lesson whose ink has been read and calculated. */
interface Prepared extends Lesson {
  ask: AskModel;
  calculation: Calculation;
  confirmation: Confirmation;
}

const hasDoubt = (work: Work): boolean => work.lines.some((line) => line.otherReading !== undefined);

/** Asks the model, and returns its advice with a filter that knows the model's own answer too. */
async function consult(lesson: Prepared, rejected?: Advice): Promise<[Advice, AnswerFilter]> {
  const { ask, maths, work, calculation, answerKey } = lesson;
  const advice = await askAdvice(ask, lesson, findingsOf(work, calculation), rejected?.feedback);
  const givesAnswer = answerFilter(maths, work, [answerKey, advice.finalAnswer, rejected?.finalAnswer]);
  if (advice.cannotHelp)
    throw new ModelRefusal((await givesAnswer(advice.cannotHelp)) ? '' : advice.cannotHelp);
  return [advice, givesAnswer];
}

/** Adds the model's opinions to the work, with its prose if that can stand beside the verdicts. */
async function judge(lesson: Prepared): Promise<{ work: Work; prose?: string }> {
  const { calculation, confirmation } = lesson;
  const [advice, givesAnswer] = await consult(lesson);
  const shown = advice.judgements.map((each) => (each.verdict === 'follows' ? { ...each, note: '' } : each));
  const notesAreSafe = !(await givesAnswer(paragraphs(...shown.map((each) => each.note))));
  const judgements = notesAreSafe ? shown : shown.map((each) => ({ ...each, note: '' }));

  const work = await confirmation.confirm(withOpinions(lesson.work, judgements), calculation);
  const stands = modelAgrees(findingsOf(work, calculation)) && !(await givesAnswer(advice.feedback));
  return { work, prose: stands ? advice.feedback : undefined };
}

async function check(lesson: Prepared): Promise<Tutoring> {
  // Until the student says what they wrote, an opinion on the step would rest on a guess.
  const waitsForStudent = lesson.work.mode === 'step_check' && hasDoubt(lesson.work);
  const { work, prose } = waitsForStudent ? { work: lesson.work, prose: undefined } : await judge(lesson);
  const findings = findingsOf(work, lesson.calculation);
  if (!prose && !hasDoubt(work) && findings.every((finding) => finding.verdict === 'unchecked')) {
    return { work, reply: refusalOf(work.lines.some(isUnclear) ? 'illegible' : 'undecided', 'model') };
  }
  return {
    work,
    reply: feedbackOf(work, findings, 'model', checkSummary(work, lesson.calculation, findings, prose)),
  };
}

/** A hint or an explanation. One that holds the answer is rewritten once, then replaced by the built-in one. */
async function guide(lesson: Prepared): Promise<Tutoring> {
  const { maths, work, calculation, answerKey } = lesson;
  const replyWith = (text: string, engine: 'model' | 'built-in'): Tutoring => ({
    work,
    reply: feedbackOf(work, findingsOf(work, calculation), engine, paragraphs(text, readingNotices(work))),
  });

  let rejected: Advice | undefined;
  for (let attempt = 0; attempt < 2; attempt++) {
    const [advice, givesAnswer] = await consult(lesson, rejected);
    if (!advice.feedback) throw new ModelRefusal();
    if (!(await givesAnswer(advice.feedback))) return replyWith(advice.feedback, 'model');
    rejected = advice;
  }
  const guidance = await builtInGuidance(maths, work, answerKey);
  return guidance ? replyWith(guidance, 'built-in') : { work, reply: refusalOf('wouldGiveAnswer', 'model') };
}

async function tutor(ask: AskModel, lesson: Lesson): Promise<Tutoring> {
  const { maths, pictures } = lesson;
  const read = await readInk({ ask, pictures }, lesson.work);
  const hasContext = !isChecking(read) && (read.problem || read.ask || read.earlier.length > 0);
  if (!read.lines.some(isReadable) && !pictures.photo && !hasContext) {
    const cause = isChecking(read) ? 'noWorking' : 'noProblem';
    return { work: read, reply: refusalOf(read.lines.some(isUnclear) ? 'illegible' : cause, 'model') };
  }
  const calculation = read.mode === 'explain' ? noCalculation(read) : await calculate(maths, read);
  const confirmation = new Confirmation({ ask, pictures }, maths);
  const work = await confirmation.confirm(read, calculation);
  return (isChecking(work) ? check : guide)({ ...lesson, work, ask, calculation, confirmation });
}

/** The model reads and explains; code checks and points. */
export async function modelTutor(provider: Provider, signal: AbortSignal, lesson: Lesson): Promise<Tutoring> {
  const finished = new AbortController();
  try {
    return await tutor(askerOf(provider, AbortSignal.any([signal, finished.signal])), lesson);
  } catch (error) {
    if (!(error instanceof ModelRefusal)) throw error;
    const reply = refusalOf('declined', 'model');
    return { work: lesson.work, reply: { ...reply, refusal: error.message || reply.refusal } };
  } finally {
    // When one page's call fails, the other pages' calls are still running.
    finished.abort();
  }
}

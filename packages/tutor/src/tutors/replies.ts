import type { Engine, Refusal, TutorReply } from '@whiteboard/contract';
import { feedbackOf } from '../reply/feedback';
import { refusalOf } from '../reply/refusals';
import { checkSummary, paragraphs, readingNotices } from '../reply/wording';
import { modelAgrees } from '../verdicts/findings';
import { judge, type Judgement } from '../verdicts/judgement';
import type { Calculation } from '../working/calculation';
import { isCopiedFrom } from '../working/sameReading';
import type { TutorTask } from '../working/task';
import { isChecking, isReadable, isUnread, ownLines, type Work } from '../working/work';
import { builtInGuidance } from './builtInGuidance';

const WITHDRAWN =
  'The AI’s opinion rested on the earlier reading, so I have withdrawn it. Send a new request for a fresh one.';
const OUTDATED = 'This was written before your correction. Send a new request for one that takes it in.';

const currentAdvice = ({ advice }: Work): string | undefined => (advice?.outdated ? undefined : advice?.text);

const engineOf = ({ model, work }: TutorTask): Engine =>
  model || currentAdvice(work) || work.lines.some((line) => line.opinion) ? 'model' : 'built-in';

function hasUnreadInk({ work, pictures, model }: TutorTask): boolean {
  const hasUnnumberedInk = work.pages.some((page) => !page.numbered && pictures?.ink.has(page.pageId));
  return ownLines(work).some(isUnread) || (!model && hasUnnumberedInk);
}

/** Why a request with no readable working gets nothing. */
export function refusalOfEmptyPage(task: TutorTask): Refusal {
  const { work, pictures, model } = task;
  if (hasUnreadInk(task)) return refusalOf('illegible', engineOf(task));
  if (!model && pictures?.photo) return refusalOf('photoNeedsModel', 'built-in');
  if (!model && ownLines(work).some((line) => line.role === 'prose' || line.role === 'code'))
    return refusalOf('stepsNeedModel', 'built-in');
  return refusalOf(isChecking(work) ? 'noWorking' : 'noProblem', engineOf(task));
}

/** A tick on the problem, copied out above working that could not be judged, tells the student nothing. */
function decidesSomething({ problem = '' }: Work, { findings, answer, earlierSlip }: Judgement): boolean {
  const own = findings.filter(({ line }) => !line.earlier && isReadable(line));
  if (own.length > 0 && (earlierSlip || answer === 'right' || answer === 'wrong')) return true;
  const [first, ...rest] = own.filter(({ verdict, disputed }) => verdict !== 'unchecked' || disputed);
  if (!first || rest.length > 0 || !first.traced) return !!first;
  return own.length === 1 || !isCopiedFrom(problem, first.line.text);
}

function checkReply(task: TutorTask, judgement: Judgement): TutorReply {
  const { work } = task;
  const engine = engineOf(task);
  const prose = modelAgrees(judgement.findings) ? currentAdvice(work) : undefined;
  if (prose || decidesSomething(work, judgement)) {
    const text = paragraphs(checkSummary(work, judgement, prose), work.advice?.outdated && WITHDRAWN);
    return feedbackOf(work, judgement, engine, text);
  }
  if (judgement.earlierDoubt)
    return { refusal: readingNotices(work, judgement), reason: 'nothing_to_check', engine };
  if (hasUnreadInk(task) || !ownLines(work).some(isReadable)) return refusalOfEmptyPage(task);
  return refusalOf(task.model || work.advice ? 'undecided' : 'stepsNeedModel', engine);
}

function unreadInkNotice(task: TutorTask, judgement: Judgement): string {
  return hasUnreadInk(task) && !task.model && !ownLines(task.work).some(isReadable)
    ? 'This starts from the problem, because your ink was not read. Type your lines for help from where you have got to.'
    : readingNotices(task.work, judgement);
}

/** A hint or an explanation. Its engine is whoever wrote it. */
async function guidanceReply(
  task: TutorTask,
  calculation: Calculation,
  judgement: Judgement,
): Promise<TutorReply> {
  const { work } = task;
  if (judgement.earlierDoubt)
    return { refusal: readingNotices(work, judgement), reason: 'nothing_to_check', engine: engineOf(task) };
  const saying = (engine: Engine, ...texts: string[]): TutorReply =>
    feedbackOf(work, judgement, engine, paragraphs(...texts, unreadInkNotice(task, judgement)));

  const advice = currentAdvice(work);
  if (advice) return saying('model', advice);
  const guidance = await builtInGuidance(task, calculation);
  const isRepeat =
    work.mode === 'explain' && !!guidance && work.thread?.some(({ text }) => text.includes(guidance));
  if (isRepeat && !work.advice) return refusalOf('sameLesson', 'built-in');
  if (guidance) return saying('built-in', guidance);
  if (work.advice)
    return work.advice.text
      ? saying('model', work.advice.text, OUTDATED)
      : refusalOf('wouldGiveAnswer', 'model');
  const hasTopic = work.problem || work.ask || work.lines.some(isReadable);
  return hasTopic ? refusalOf('topicNeedsModel', 'built-in') : refusalOfEmptyPage(task);
}

/** Puts the work as it stands into words and marks. It calls no model. */
export async function replyTo(task: TutorTask, calculation: Calculation): Promise<TutorReply> {
  const { work } = task;
  const judgement = judge(work, calculation);
  if (judgement.questions.length > 0)
    return feedbackOf(work, judgement, engineOf(task), readingNotices(work, judgement));
  return isChecking(work) ? checkReply(task, judgement) : guidanceReply(task, calculation, judgement);
}

import type { Feedback, Refusal } from '@whiteboard/contract';
import { refusalOf } from '../reply/refusals';
import { paragraphs } from '../reply/wording';
import { isChecking, isReadable, isUnread, ownLines, type Work } from '../working/work';

export interface Answered {
  work: Work;
  reply: Feedback;
}

const readableText = (work: Work): string =>
  JSON.stringify([work.answerKey, work.lines.filter(isReadable).map((line) => line.text)]);

/** Whether an earlier request was of the same kind, about the same problem and pages. */
export const isLike = (work: Work, earlier: Work): boolean =>
  work.mode === earlier.mode &&
  work.problem === earlier.problem &&
  work.pages.map(({ pageId }) => pageId).join() === earlier.pages.map(({ pageId }) => pageId).join();

/** Whether the reply could turn out to tell the student nothing new. */
export const mayRepeat = (work: Work): boolean =>
  work.mode === 'hint' || (isChecking(work) && ownLines(work).some(isUnread));

/** Tells the work which hint came before it. */
export const following = (work: Work, last?: Answered): Work =>
  work.mode === 'hint' && last && !last.reply.confirm ? { ...work, lastHint: last.reply.text } : work;

/** A free refusal in place of a reply that would tell the student only what the last one of its kind did. */
export function refusalOfRepeat({ work, reply }: Answered, last: Answered): Refusal | undefined {
  if (reply.confirm || last.reply.confirm) return undefined;
  if (work.mode === 'hint' && reply.text === last.reply.text) {
    const repeat = refusalOf('sameHint', reply.engine);
    return { ...repeat, refusal: paragraphs(repeat.refusal, reply.text) };
  }
  const readsNothingNew =
    isChecking(work) && ownLines(work).some(isUnread) && readableText(work) === readableText(last.work);
  return readsNothingNew ? refusalOf('nothingNew', reply.engine) : undefined;
}

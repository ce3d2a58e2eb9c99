import type { TutorReply } from '@whiteboard/contract';
import { answerFilter } from './answerFilter';
import { calculate, noCalculation, workingOf } from './calculation';
import { feedbackOf } from './feedback';
import type { MathsPool } from './mathsPool';
import type { Pictures } from './pictures';
import { refusalOf } from './refusals';
import { findingsOf } from './verdicts';
import { checkSummary, nameOf, paragraphs } from './wording';
import { isChecking, isReadable, isUnclear, type Work } from './work';

export interface Lesson {
  maths: MathsPool;
  work: Work;
  pictures: Pictures;
  answerKey?: string;
}

/** The reply, and the work as it was read and judged. */
export interface Tutoring {
  reply: TutorReply;
  work: Work;
}

/** A hint or an explanation worked out from the problem itself, for the topics that calculation knows. */
export async function builtInGuidance(
  maths: MathsPool,
  work: Work,
  answerKey?: string,
): Promise<string | undefined> {
  if (work.subject === 'coding') return undefined;
  const lassoed = work.lines.filter((line) => line.focus && isReadable(line));
  const candidates =
    work.mode === 'hint'
      ? (await maths.call('hintLadder', workingOf(work)))?.hints.slice(0, work.hintLevel).reverse()
      : [
          (
            await maths.call('explainConcept', {
              ...workingOf(lassoed.length > 0 ? { ...work, earlier: [], lines: lassoed } : work),
              ask: work.ask,
            })
          )?.text,
        ];
  const givesAnswer = answerFilter(maths, work, [answerKey]);
  for (const text of candidates ?? []) {
    if (text && !(await givesAnswer(text))) return text;
  }
  return undefined;
}

function hasUnreadInk({ work, pictures }: Lesson): boolean {
  return (
    work.lines.some(isUnclear) || work.pages.some((page) => !page.numbered && pictures.ink.has(page.pageId))
  );
}

async function check(lesson: Lesson): Promise<TutorReply> {
  const { maths, work, pictures } = lesson;
  const calculation = await calculate(maths, work);
  const findings = findingsOf(work, calculation);
  if (findings.some((finding) => finding.verdict !== 'unchecked')) {
    return feedbackOf(work, findings, 'built-in', checkSummary(work, calculation, findings));
  }
  if (hasUnreadInk(lesson)) return refusalOf('inkNeedsModel', 'built-in');
  if (work.lines.some(isReadable)) return refusalOf('stepsNeedModel', 'built-in');
  return refusalOf(pictures.photo ? 'photoNeedsModel' : 'noWorking', 'built-in');
}

function unreadInkNotice(work: Work): string {
  return work.lines.some(isReadable)
    ? `The built-in tutor cannot read handwriting, so this leaves out ${nameOf(work, ...work.lines.filter(isUnclear)) || 'your ink'}.`
    : 'The built-in tutor cannot read handwriting, so your ink was not read and this starts from the problem. Type your lines for help from where you have got to.';
}

async function guide(lesson: Lesson): Promise<TutorReply> {
  const { maths, work, pictures, answerKey } = lesson;
  const guidance = await builtInGuidance(maths, work, answerKey);
  if (guidance) {
    const calculation = work.mode === 'hint' ? await calculate(maths, work) : noCalculation(work);
    const text = paragraphs(guidance, hasUnreadInk(lesson) && unreadInkNotice(work));
    return feedbackOf(work, findingsOf(work, calculation), 'built-in', text);
  }
  if (work.problem || work.ask || work.lines.some(isReadable))
    return refusalOf('topicNeedsModel', 'built-in');
  if (hasUnreadInk(lesson)) return refusalOf('inkNeedsModel', 'built-in');
  return refusalOf(pictures.photo ? 'photoNeedsModel' : 'noProblem', 'built-in');
}

/** Answers from typed text alone, when no provider is set. */
export async function builtInTutor(lesson: Lesson): Promise<Tutoring> {
  return { work: lesson.work, reply: await (isChecking(lesson.work) ? check(lesson) : guide(lesson)) };
}

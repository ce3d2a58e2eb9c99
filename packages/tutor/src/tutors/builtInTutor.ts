import type { TutorReply } from '@whiteboard/contract';
import { feedbackOf } from '../reply/feedback';
import { refusalOf } from '../reply/refusals';
import { checkSummary, nameOf, paragraphs } from '../reply/wording';
import { answerFilter } from '../verdicts/answerFilter';
import { findingsOf } from '../verdicts/verdicts';
import { calculate, noCalculation, workingOf } from '../working/calculation';
import type { Calculator } from '../working/calculator';
import type { TutorResult, TutorTask } from '../working/task';
import { isChecking, isReadable, isUnclear, type Work } from '../working/work';

/** A hint or an explanation worked out from the problem itself, for the topics that calculation knows. */
export async function builtInGuidance(
  maths: Calculator,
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

function hasUnreadInk({ work, pictures }: TutorTask): boolean {
  return (
    work.lines.some(isUnclear) || work.pages.some((page) => !page.numbered && pictures.ink.has(page.pageId))
  );
}

async function check(task: TutorTask): Promise<TutorReply> {
  const { maths, work, pictures } = task;
  const calculation = await calculate(maths, work);
  const findings = findingsOf(work, calculation);
  if (findings.some((finding) => finding.verdict !== 'unchecked')) {
    return feedbackOf(work, findings, 'built-in', checkSummary(work, calculation, findings));
  }
  if (hasUnreadInk(task)) return refusalOf('inkNeedsModel', 'built-in');
  if (work.lines.some(isReadable)) return refusalOf('stepsNeedModel', 'built-in');
  return refusalOf(pictures.photo ? 'photoNeedsModel' : 'noWorking', 'built-in');
}

function unreadInkNotice(work: Work): string {
  return work.lines.some(isReadable)
    ? `The built-in tutor cannot read handwriting, so this leaves out ${nameOf(work, ...work.lines.filter(isUnclear)) || 'your ink'}.`
    : 'The built-in tutor cannot read handwriting, so your ink was not read and this starts from the problem. Type your lines for help from where you have got to.';
}

async function guide(task: TutorTask): Promise<TutorReply> {
  const { maths, work, pictures, answerKey } = task;
  const guidance = await builtInGuidance(maths, work, answerKey);
  if (guidance) {
    const calculation = work.mode === 'hint' ? await calculate(maths, work) : noCalculation(work);
    const text = paragraphs(guidance, hasUnreadInk(task) && unreadInkNotice(work));
    return feedbackOf(work, findingsOf(work, calculation), 'built-in', text);
  }
  if (work.problem || work.ask || work.lines.some(isReadable))
    return refusalOf('topicNeedsModel', 'built-in');
  if (hasUnreadInk(task)) return refusalOf('inkNeedsModel', 'built-in');
  return refusalOf(pictures.photo ? 'photoNeedsModel' : 'noProblem', 'built-in');
}

/** Answers from typed text alone, when no provider is set. */
export async function builtInTutor(task: TutorTask): Promise<TutorResult> {
  return { work: task.work, reply: await (isChecking(task.work) ? check(task) : guide(task)) };
}

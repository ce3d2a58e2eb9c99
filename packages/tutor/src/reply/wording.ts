import type { Finding } from '../verdicts/findings';
import type { Judgement } from '../verdicts/judgement';
import { isConfirmed, isReadable, isUnread, ownLines, type Work, type WorkLine } from '../working/work';
import { nameBeside, nameOf } from './names';

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const sentence = (text: string): string => capitalised(/[.?!]$/.test(text) ? text : `${text}.`);

export const paragraphs = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n\n');
const sentences = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' ');

/** A sentence about some lines, or nothing if there are none. */
function about(work: Work, some: Finding[], one: string, many: string): string | undefined {
  const lines = some.map((finding) => finding.line);
  return lines.length > 0
    ? sentence(`${nameOf(work, ...lines)} ${lines.length > 1 ? many : one}`)
    : undefined;
}

export function counterexampleOf(work: Work, { line, step: { against, counterexample } }: Finding): string {
  const basis = typeof against === 'number' ? work.lines[against] : undefined;
  const claim = basis
    ? `does not follow from ${nameBeside(work, basis, line)}`
    : against === 'problem'
      ? 'does not agree with the problem'
      : 'does not hold';
  return sentences(sentence(`${nameOf(work, line)} ${claim}`), counterexample && sentence(counterexample));
}

export function opinedErrorOf(work: Work, { line }: Finding): string {
  const claim = line.opinion?.verdict === 'wrong_setup' ? 'does not seem to fit the problem' : 'looks wrong';
  return sentences(sentence(`${nameOf(work, line)} ${claim}`), line.opinion?.note);
}

export const disputeOf = (work: Work, { line, step }: Finding): string =>
  sentences(
    `Calculation doubts ${nameOf(work, line)}, but the AI thinks that it is sound.`,
    step.counterexample && sentence(step.counterexample),
    'Does the step rest on a condition that rules this out?',
  );

const errorIn = (work: Work, line: WorkLine): string =>
  `the ${isConfirmed(line) ? 'error' : 'likely error'} in ${nameOf(work, line)}`;

/** Names the error where it is on another page, since the student cannot see its ring. */
export const errorCarriedBy = (work: Work, { line, carries }: Finding): string =>
  !carries || carries.pageId === line.pageId ? 'the error' : errorIn(work, carries);

/** What the student should know about lines that were not read for certain. */
export function readingNotices(work: Work, { questions, earlierDoubt }: Judgement): string {
  const asked = questions.filter(isReadable);
  const unread = ownLines(work).filter(isUnread);
  return paragraphs(
    asked.length > 0 &&
      `Before I go on, tell me what you wrote on ${nameOf(work, ...asked)}. Answering is free.`,
    unread.length > 0 &&
      `I could not read ${nameOf(work, ...unread)}. Type ${unread.length > 1 ? 'them' : 'it'} under “What I read”, and I will check again for free.`,
    earlierDoubt &&
      `This page rests on ${nameOf(work, earlierDoubt)}, which I could not read for certain. Check that page first.`,
  );
}

/** Steps that all follow can still answer the wrong question, so this says how far the checking reached. */
function reachOf({ start, answer }: Judgement): string | undefined {
  if (start === 'differs')
    return 'Your first line is not the same as the problem, so check how you set it up.';
  if (answer === 'wrong')
    return 'The slip behind your answer lies in the set-up, or in a step that I could not check.';
  if (start === 'unchecked' && answer !== 'right')
    return 'Calculation cannot tell whether your set-up fits the problem, so the answer is only as good as your first line.';
  return undefined;
}

function carriedSentences(work: Work, carried: Finding[]): (string | undefined)[] {
  return [...new Set(carried.map((finding) => errorCarriedBy(work, finding)))].map((error) =>
    about(
      work,
      carried.filter((finding) => errorCarriedBy(work, finding) === error),
      `only carries ${error} forward`,
      `only carry ${error} forward`,
    ),
  );
}

/** The text of a step check or a review, with what was proved kept apart from what the model thinks. */
export function checkSummary(work: Work, judgement: Judgement, prose?: string): string {
  const findings = judgement.findings.filter(({ line }) => !line.earlier);
  const where = (verdict: Finding['verdict'], by: Finding['by']): Finding[] =>
    findings.filter((finding) => finding.verdict === verdict && finding.by === by);

  const sound = where('follows', 'calculation');
  const { earlierSlip } = judgement;
  const isSlipNamed = findings.some(({ carries }) => carries === earlierSlip);
  const isClean = !findings.some(
    ({ verdict, line, withheld, disputed }) =>
      verdict === 'wrong' || verdict === 'carried' || withheld || disputed || isUnread(line),
  );
  const proved = sentences(
    ...where('wrong', 'calculation').map((finding) => counterexampleOf(work, finding)),
    ...carriedSentences(work, where('carried', 'calculation')),
    about(
      work,
      sound.filter(({ traced }) => traced),
      'is right',
      'are right',
    ),
    about(
      work,
      sound.filter(({ traced }) => !traced),
      'follows from what comes before',
      'follow from what comes before',
    ),
    earlierSlip && !isSlipNamed && `Go back to ${errorIn(work, earlierSlip)}.`,
    isClean && !earlierSlip && (sound.length > 0 || judgement.answer === 'wrong') && reachOf(judgement),
  );
  const opined = paragraphs(
    sentences(
      ...where('wrong', 'model').map((finding) => opinedErrorOf(work, finding)),
      !prose && about(work, where('follows', 'model'), 'looks right', 'look right'),
    ),
    prose,
  );
  const undecided = findings.filter(
    ({ line, verdict, step }) =>
      verdict === 'unchecked' && isReadable(line) && !step.opens && (line.role ?? 'working') === 'working',
  );
  return paragraphs(
    ...findings.filter(({ disputed }) => disputed).map((finding) => disputeOf(work, finding)),
    proved && `**Checked by calculation**\n\n${proved}`,
    opined && `**The AI’s opinion**\n\n${opined}`,
    isClean && about(work, undecided, 'could not be checked', 'could not be checked'),
    readingNotices(work, judgement),
  );
}

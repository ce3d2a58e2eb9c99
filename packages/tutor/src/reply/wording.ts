import type { Finding } from '../verdicts/verdicts';
import type { Calculation } from '../working/calculation';
import { isReadable, isUnclear, pageNumberOf, type Work, type WorkLine } from '../working/work';

const list = new Intl.ListFormat('en-GB');
const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const sentence = (text: string): string => capitalised(/[.?!]$/.test(text) ? text : `${text}.`);

export const paragraphs = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n\n');
const sentences = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' ');

/** "2, 3 and 5 to 9" */
function numbersOf(lines: WorkLine[]): string {
  const runs: number[][] = [];
  for (const { id } of lines) {
    const run = runs.at(-1);
    if (run?.at(-1) === id - 1) run.push(id);
    else runs.push([id]);
  }
  return list.format(
    runs.flatMap((run) => (run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run.map(String))),
  );
}

/** "line 2", or across pages "lines 2 and 3 of page 1 and line 1 of page 4" */
export function nameOf(work: Work, ...lines: WorkLine[]): string {
  const names = work.pages.flatMap(({ pageId, number }) => {
    const own = lines.filter((line) => line.pageId === pageId);
    if (own.length === 0) return [];
    const name = `${own.length > 1 ? 'lines' : 'line'} ${numbersOf(own)}`;
    return work.pages.length > 1 ? `${name} of page ${number}` : name;
  });
  return list.format(names);
}

/** A sentence about some lines, or nothing if there are none. */
function about(work: Work, lines: WorkLine[], one: string, many: string): string | undefined {
  return lines.length > 0
    ? sentence(`${nameOf(work, ...lines)} ${lines.length > 1 ? many : one}`)
    : undefined;
}

export function counterexampleOf(work: Work, { line, step: { against, counterexample } }: Finding): string {
  const basis = typeof against === 'number' ? work.lines[against] : undefined;
  const claim =
    (basis &&
      `does not follow from ${basis.pageId === line.pageId ? `line ${basis.id}` : `line ${basis.id} of page ${pageNumberOf(work, basis)}`}`) ??
    (against === 'problem' ? 'does not agree with the problem' : undefined) ??
    (against === 'earlier' ? 'does not follow from the working on the page before' : 'does not hold');
  return sentences(sentence(`${nameOf(work, line)} ${claim}`), counterexample && sentence(counterexample));
}

export function opinedErrorOf(work: Work, { line }: Finding): string {
  const claim = line.opinion?.verdict === 'wrong_setup' ? 'does not seem to fit the problem' : 'looks wrong';
  return sentences(sentence(`${nameOf(work, line)} ${claim}`), line.opinion?.note);
}

export const whichReading = (work: Work, line: WorkLine): string =>
  `I read ${nameOf(work, line)} in two different ways, so I have not judged it or what follows. Which did you write? Tell me under “What I read”, and I will check it again for free.`;

/** What the student should know about lines that were not read for certain. */
export function readingNotices(work: Work): string {
  const unclear = work.lines.filter(isUnclear);
  const unread = unclear.filter((line) => line.source === 'unread');
  return paragraphs(
    ...unclear.filter((line) => line.source !== 'unread').map((line) => whichReading(work, line)),
    unread.length > 0 &&
      `I could not read ${nameOf(work, ...unread)}. Type ${unread.length > 1 ? 'them' : 'it'} under “What I read”, and I will check again for free.`,
  );
}

/** Steps that all follow can still answer the wrong question, so this says how far the checking reached. */
function reachOf({ start, answer }: Calculation): string {
  if (start === 'differs')
    return 'Your first line is not the same as the problem, so check how you set it up.';
  if (answer === 'wrong')
    return 'As I read it, though, the result does not fit where the working began, so a slip lies in a step that I could not check.';
  if (start === 'unchecked')
    return 'Calculation cannot tell whether your set-up fits the problem, so the answer is only as good as your first line.';
  if (answer === 'right') return 'Your working starts from the problem, and your answer satisfies it.';
  return `Your working starts from the problem${answer === 'unfinished' ? ', and is not finished yet' : ''}.`;
}

/** The text of a step check or a review, with what was proved kept apart from what the model thinks. */
export function checkSummary(
  work: Work,
  calculation: Calculation,
  findings: Finding[],
  prose?: string,
): string {
  const where = (verdict: Finding['verdict'], by: Finding['by']): Finding[] =>
    findings.filter((finding) => finding.verdict === verdict && finding.by === by);
  const linesOf = (some: Finding[]): WorkLine[] => some.map((finding) => finding.line);

  const sound = linesOf(where('follows', 'calculation'));
  const isClean = !findings.some(({ verdict, line }) => verdict === 'wrong' || isUnclear(line));
  const proved = sentences(
    ...where('wrong', 'calculation').map((finding) => counterexampleOf(work, finding)),
    about(
      work,
      linesOf(where('carried', 'calculation')),
      'only carries the error forward',
      'only carry the error forward',
    ),
    about(work, sound, 'checks out', 'check out'),
    isClean && sound.length > 0 && reachOf(calculation),
  );
  const opined = paragraphs(
    sentences(
      ...where('wrong', 'model').map((finding) => opinedErrorOf(work, finding)),
      !prose && about(work, linesOf(where('follows', 'model')), 'looks right', 'look right'),
    ),
    prose,
  );
  const undecided = findings.filter(
    ({ line, verdict, step }) =>
      verdict === 'unchecked' && isReadable(line) && !step.opens && (line.role ?? 'working') === 'working',
  );
  return paragraphs(
    proved && `**Checked by calculation**\n\n${proved}`,
    opined && `**The AI’s opinion**\n\n${opined}`,
    isClean && about(work, linesOf(undecided), 'could not be checked', 'could not be checked'),
    readingNotices(work),
  );
}

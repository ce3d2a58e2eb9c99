import type { EarlierLine, PageLine, TutorRequest } from '@whiteboard/contract';
import type { Work, WorkLine } from './work';

/** A request or a correction that contradicts itself. The message names the field. */
export class InvalidWork extends Error {}

const hasRepeats = (values: unknown[]): boolean => new Set(values).size < values.length;

function contentOf({
  text,
  reading,
  role,
}: PageLine): Pick<WorkLine, 'source' | 'text' | 'role' | 'confidence'> {
  if (text?.trim()) return { source: 'typed', text };
  if (!role && reading?.text.trim()) return { source: 'read', ...reading };
  return { source: 'unread', text: '', role: role === 'unreadable' ? undefined : role };
}

function earlierLineOf(given: string | EarlierLine, index: number): WorkLine {
  const { text, page, line, confidence }: Partial<EarlierLine> & { text: string } =
    typeof given === 'string' ? { text: given } : given;
  const source = !text.trim() ? 'unread' : confidence === undefined ? 'typed' : 'read';
  // The space keeps this apart from every real page's id.
  return { pageId: `earlier ${page}`, page, id: line ?? index + 1, earlier: true, source, text, confidence };
}

export const earlierLinesOf = (earlier: (string | EarlierLine)[] = []): WorkLine[] =>
  earlier.filter((line) => typeof line !== 'string' || line.trim()).map(earlierLineOf);

export function workOf(request: TutorRequest): Work {
  const { pageRefs } = request;
  if (hasRepeats(pageRefs.map((page) => page.pageId)))
    throw new InvalidWork('pageRefs: a page is listed twice');
  if (pageRefs.some((page) => hasRepeats(page.lines?.map((line) => line.id) ?? [])))
    throw new InvalidWork('pageRefs.lines: two lines of a page have the same id');

  const numbers = pageRefs.map((page, index) => page.number ?? index + 1);
  const numberOf = (index: number): number => (hasRepeats(numbers) ? undefined : numbers[index]) ?? index + 1;
  const lines = pageRefs.flatMap(({ pageId, lines = [] }, index) =>
    lines
      .filter((line) => line.box || line.reading || line.text === undefined || line.text.trim())
      .sort((a, b) => a.id - b.id)
      .map((line): WorkLine => {
        const { id, ignore, focus } = line;
        return { pageId, page: numberOf(index), id, ignored: ignore, focus, ...contentOf(line) };
      }),
  );
  return {
    mode: request.mode,
    hintLevel: request.hintLevel ?? 1,
    subject: request.subject,
    problem: request.text?.trim() || undefined,
    ask: request.ask?.trim() || undefined,
    thread: request.thread,
    questionId: request.questionId,
    answerKey: request.answerKey?.trim() || undefined,
    pages: pageRefs.map(({ pageId, lines }, index) => ({
      pageId,
      number: numberOf(index),
      numbered: lines !== undefined,
    })),
    lines: [...earlierLinesOf(request.earlier), ...lines],
  };
}

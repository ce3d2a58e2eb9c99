import {
  checksWorking,
  type HintLevel,
  type LineRole,
  type Subject,
  type TutorMode,
  type TutorRequest,
} from '@whiteboard/contract';

/** A request or a correction that contradicts itself. The message names the field. */
export class InvalidWork extends Error {}

/** What the model thinks of a line. */
export interface Opinion {
  verdict: 'follows' | 'wrong' | 'wrong_setup' | 'unsure';
  note: string;
}

export interface WorkLine {
  pageId: string;
  id: number;
  /** `unread` is ink that nobody has read, or whose `text` is only a guess. */
  source: 'typed' | 'read' | 'unread';
  text: string;
  role?: LineRole;
  ignored?: boolean;
  focus?: boolean;
  /** A second reading that differed from `text`. */
  otherReading?: string;
  opinion?: Opinion;
}

export interface WorkPage {
  pageId: string;
  number: number;
  /** Whether the app numbered this page's lines. If not, there is nothing to put a mark on. */
  numbered: boolean;
}

/** A request as far as it has been read, without its pictures. It is all that a recheck needs. */
export interface Work {
  mode: TutorMode;
  hintLevel: HintLevel;
  subject?: Subject;
  problem?: string;
  ask?: string;
  questionId?: string;
  earlier: string[];
  pages: WorkPage[];
  /** In reading order, page after page. */
  lines: WorkLine[];
}

const hasRepeats = (values: unknown[]): boolean => new Set(values).size < values.length;

export function workOf(request: TutorRequest): Work {
  const { pageRefs } = request;
  if (hasRepeats(pageRefs.map((page) => page.pageId))) {
    throw new InvalidWork('pageRefs: a page is listed twice');
  }
  if (pageRefs.some((page) => hasRepeats(page.lines?.map((line) => line.id) ?? []))) {
    throw new InvalidWork('pageRefs.lines: two lines of a page have the same id');
  }
  const numbers = pageRefs.map((page, index) => page.number ?? index + 1);
  return {
    mode: request.mode,
    hintLevel: request.hintLevel ?? 1,
    subject: request.subject,
    problem: request.text?.trim() || undefined,
    ask: request.ask?.trim() || undefined,
    questionId: request.questionId,
    earlier: (request.earlier ?? [])
      .map((line) => (typeof line === 'string' ? line : line.text))
      .filter((text) => text.trim()),
    pages: pageRefs.map(({ pageId, lines }, index) => ({
      pageId,
      number: (hasRepeats(numbers) ? undefined : numbers[index]) ?? index + 1,
      numbered: lines !== undefined,
    })),
    lines: pageRefs.flatMap(({ pageId, lines = [] }) =>
      lines
        .filter((line) => line.box || line.text === undefined || line.text.trim())
        .toSorted((a, b) => a.id - b.id)
        .map(({ id, text, ignore, focus }): WorkLine => {
          const line: WorkLine = { pageId, id, source: 'unread', text: '', ignored: ignore, focus };
          return withTypedText(line, text ?? '');
        }),
    ),
  };
}

/** The student's own word on a line settles its text, and shows that it is meant to be checked. */
export function withTypedText(line: WorkLine, text: string): WorkLine {
  if (!text.trim()) return { ...line, source: 'unread', text: '', otherReading: undefined };
  const role =
    line.role === 'crossed_out' || line.role === 'diagram' || line.role === 'prose' ? undefined : line.role;
  return { ...line, source: 'typed', text, role, otherReading: undefined };
}

export const isChecking = ({ mode }: Work): boolean => checksWorking(mode);

/** Whether the line is part of the work at all. */
export const counts = (line: WorkLine): boolean => !line.ignored && line.role !== 'crossed_out';

export const isReadable = (line: WorkLine): boolean => counts(line) && line.source !== 'unread';

/** Whether the line could hold a step that we have not seen for certain. */
export const isUnclear = (line: WorkLine): boolean =>
  counts(line) && line.role !== 'diagram' && (line.source === 'unread' || line.otherReading !== undefined);

export function pageNumberOf(work: Work, line: WorkLine): number | undefined {
  return work.pages.find((page) => page.pageId === line.pageId)?.number;
}

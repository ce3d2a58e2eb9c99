import type { Annotation, Feedback, ReadLine } from '@whiteboard/contract';
import type { AskedLine, StoredRequest } from '../../storage/tutorRequests';
import { feedbackOf } from './requestRules';

export interface LineRef {
  pageId: string;
  lineId: number;
}

/** One line of working with all that the tutor said about it. */
export interface FeedbackLine extends LineRef {
  asked: AskedLine;
  reading?: ReadLine;
  text: string;
  status: ReadLine['verdict'] | 'right' | 'ignored' | 'leftOut' | 'unread' | 'unsure' | 'asked';
  kinds: Annotation['kind'][];
  notes: string[];
}

export const isSameLine = (a: LineRef, b: LineRef | undefined): boolean =>
  a.pageId === b?.pageId && a.lineId === b.lineId;

/** The tutor cannot go on until the student says what the line is. */
export const needsStudent = ({ status }: FeedbackLine): boolean =>
  ['unread', 'unsure', 'asked'].includes(status);

const VERDICT_OF_MARK = {
  tick: 'follows',
  follows: 'follows',
  error: 'wrong',
  carried: 'carried',
  note: 'unchecked',
} as const;

const NOT_WORKING = ['diagram', 'prose', 'code', 'crossed_out'] as const;

/** What the line was taken for, if not for working. */
export function asideKindOf({
  asked,
  reading,
}: Pick<FeedbackLine, 'asked' | 'reading'>): (typeof NOT_WORKING)[number] | undefined {
  const role = reading?.text ? reading.role : (reading?.role ?? asked.role);
  return NOT_WORKING.find((kind) => kind === role);
}

function statusOf(line: Omit<FeedbackLine, 'status'>, feedback?: Feedback): FeedbackLine['status'] {
  const { pageId, lineId, asked, reading, text, kinds } = line;
  if (reading ? reading.ignored : asked.ignore) return 'ignored';
  if (feedback?.confirm?.some((each) => each.pageId === pageId && each.id === lineId)) return 'asked';
  if (reading?.otherReading !== undefined) return 'unsure';
  // In replies without `answer`, from 0.1.0, a tick said only that a line follows.
  if (kinds.includes('tick') && feedback?.answer) return 'right';
  const verdict = reading?.verdict ?? VERDICT_OF_MARK[kinds[0] ?? 'note'];
  if (verdict !== 'unchecked') return verdict;
  if (asideKindOf(line) && kinds.length === 0) return 'leftOut';
  return text.trim() ? verdict : 'unread';
}

/** The feedback line by line, and the notes that name no line that was sent. */
export function sortFeedback(request: StoredRequest): { lines: FeedbackLine[]; looseNotes: string[] } {
  const feedback = feedbackOf(request);
  const { annotations = [], lines: readings = [] } = feedback ?? {};
  const place = (pageId: string, lineId: number): string => `${lineId} ${pageId}`;
  const readingAt = new Map(readings.map((reading) => [place(reading.pageId, reading.id), reading]));
  const lines = new Map<string, Omit<FeedbackLine, 'status'>>();
  for (const { pageId, lines: askedLines } of request.asked.pageRefs) {
    for (const asked of askedLines) {
      const reading = readingAt.get(place(pageId, asked.id));
      const text = reading?.text ?? asked.text ?? asked.reading?.text ?? '';
      lines.set(place(pageId, asked.id), {
        pageId,
        lineId: asked.id,
        asked,
        reading,
        text,
        kinds: [],
        notes: [],
      });
    }
  }
  const looseNotes: string[] = [];
  for (const { pageId, lineId, kind, note } of annotations) {
    const line = lines.get(place(pageId, lineId));
    line?.kinds.push(kind);
    if (note?.trim()) (line?.notes ?? looseNotes).push(note);
  }
  return {
    looseNotes,
    lines: [...lines.values()].map((line) => ({ ...line, status: statusOf(line, feedback) })),
  };
}

/** The whole reply as the student saw it. */
export function replyText(request: StoredRequest): string {
  const { reply } = request;
  if (!reply || 'refusal' in reply) return reply?.refusal ?? '';
  return [reply.text, ...reply.annotations.flatMap(({ note }) => note ?? [])].join('\n\n');
}

import type { Annotation, ReadLine } from '@whiteboard/contract';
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
  status: ReadLine['verdict'] | 'ignored' | 'unread' | 'unsure';
  kinds: Annotation['kind'][];
  notes: string[];
}

export const isSameLine = (a: LineRef, b: LineRef | undefined): boolean =>
  a.pageId === b?.pageId && a.lineId === b.lineId;

/** The tutor cannot go on until the student says what the line is. */
export const needsStudent = ({ status }: FeedbackLine): boolean => status === 'unread' || status === 'unsure';

const VERDICT_OF_MARK = {
  tick: 'follows',
  follows: 'follows',
  error: 'wrong',
  carried: 'carried',
  note: 'unchecked',
} as const;

function statusOf({ asked, reading, text, kinds }: Omit<FeedbackLine, 'status'>): FeedbackLine['status'] {
  if (reading ? reading.ignored : asked.ignore) return 'ignored';
  if (reading?.otherReading !== undefined) return 'unsure';
  const verdict = reading?.verdict ?? VERDICT_OF_MARK[kinds[0] ?? 'note'];
  const hasNoWords = reading?.role === 'diagram' || reading?.role === 'crossed_out';
  return verdict === 'unchecked' && !text.trim() && !hasNoWords ? 'unread' : verdict;
}

/** The feedback line by line, and the notes that name no line that was sent. */
export function sortFeedback(request: StoredRequest): { lines: FeedbackLine[]; looseNotes: string[] } {
  const { annotations = [], lines: readings = [] } = feedbackOf(request) ?? {};
  const place = (pageId: string, lineId: number): string => `${lineId} ${pageId}`;
  const readingAt = new Map(readings.map((reading) => [place(reading.pageId, reading.id), reading]));
  const lines = new Map<string, Omit<FeedbackLine, 'status'>>();
  for (const { pageId, lines: askedLines } of request.asked.pageRefs) {
    for (const asked of askedLines) {
      const reading = readingAt.get(place(pageId, asked.id));
      const text = reading?.text ?? asked.text ?? '';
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
  return { looseNotes, lines: [...lines.values()].map((line) => ({ ...line, status: statusOf(line) })) };
}

/** The whole reply as the student saw it. */
export function replyText(request: StoredRequest): string {
  const { reply } = request;
  if (!reply || 'refusal' in reply) return reply?.refusal ?? '';
  return [reply.text, ...reply.annotations.flatMap(({ note }) => note ?? [])].join('\n\n');
}

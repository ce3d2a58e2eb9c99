import { LIMITS } from '@whiteboard/contract';
import type { StoredRequest } from '../../storage/tutorRequests';
import type { Notebook } from '../notebook/notebook';
import { needsStudent, sortFeedback, type FeedbackLine } from './feedbackLines';
import { workingLinesOf } from './workingLines';

/** Stands for ink that nobody has read, so that the next line is not judged against the one before it. */
export const UNREAD_GAP = '\\text{(unread working)}';

const isAside = ({ status, reading }: FeedbackLine): boolean =>
  status === 'ignored' ||
  reading?.role === 'crossed_out' ||
  reading?.role === 'diagram' ||
  reading?.role === 'side';

/** What was last read or typed of the lines that still stand on the pages before this one. */
export async function earlierWorking(
  notebook: Notebook,
  pageId: string,
  newestFirst: readonly StoredRequest[],
): Promise<string[]> {
  const { pages } = notebook.store.getState();
  const before = pages.slice(
    0,
    Math.max(
      0,
      pages.findIndex(({ id }) => id === pageId),
    ),
  );
  if (before.length === 0) return [];
  const lastRead = new Map<string, FeedbackLine>();
  for (const line of [...newestFirst].reverse().flatMap((request) => sortFeedback(request).lines)) {
    if (line.reading && line.asked.box && !needsStudent(line)) lastRead.set(line.asked.key, line);
  }

  const backwards: string[] = [];
  for (const { id } of before.reverse()) {
    if (backwards.length >= LIMITS.earlierLines) break;
    for (const line of (await workingLinesOf(await notebook.readPage(id))).reverse()) {
      const read = line.text ? undefined : lastRead.get(line.key);
      if (line.ignored || (read && isAside(read))) continue;
      const text = (line.text || read?.text || UNREAD_GAP).slice(0, LIMITS.lineLength);
      if (text !== UNREAD_GAP || backwards.at(-1) !== UNREAD_GAP) backwards.push(text);
    }
  }
  return backwards.some((text) => text !== UNREAD_GAP)
    ? backwards.slice(0, LIMITS.earlierLines).reverse()
    : [];
}

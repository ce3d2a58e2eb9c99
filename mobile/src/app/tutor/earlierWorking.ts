import { LIMITS, type EarlierLine } from '@whiteboard/contract';
import type { StoredRequest } from '../../storage/tutorRequests';
import type { Notebook } from '../notebook/notebook';
import type { Handwriting } from '../reading/handwriting';
import { MOST_STROKES_READ, type WorkingLine } from '../reading/workingLines';
import { needsStudent, sortFeedback, type FeedbackLine } from './feedbackLines';
import { whatWasRead } from './whatWasRead';

type Content = Pick<EarlierLine, 'text' | 'confidence'>;

/** Ink that nobody could read, so that the next line is not judged against the one before it. */
const GAP: Content = { text: '' };

/** The lines that a model has read from a picture, by their keys. */
function readByModel(newestFirst: readonly StoredRequest[]): Map<string, FeedbackLine> {
  const lines = newestFirst
    .filter(({ reply }) => reply?.engine !== 'built-in')
    .reverse()
    .flatMap((request) => sortFeedback(request).lines)
    .filter((line) => line.reading && line.asked.box && !needsStudent(line));
  return new Map(lines.map((line) => [line.asked.key, line]));
}

/** The student's word comes first, then a model's, then the device's. Undefined for what is not working. */
function contentOf(line: WorkingLine, seen: FeedbackLine | undefined): Content | undefined {
  if (line.ignored) return undefined;
  if (line.text.trim()) return { text: line.text };
  if (seen) {
    const isAside = seen.status === 'ignored' || seen.status === 'leftOut' || seen.reading?.role === 'side';
    return isAside ? undefined : { text: seen.text.slice(0, LIMITS.lineLength) };
  }
  const { reading, role = 'unreadable' } = whatWasRead(line);
  return reading ?? (role === 'unreadable' ? GAP : undefined);
}

/** The working that stands on the pages before this one. */
export async function earlierWorking(
  notebook: Notebook,
  handwriting: Handwriting,
  pageId: string,
  newestFirst: readonly StoredRequest[],
): Promise<EarlierLine[]> {
  const { pages } = notebook.store.getState();
  const seen = readByModel(newestFirst);
  let earlier: EarlierLine[] = [];
  for (
    let page = pages.findIndex(({ id }) => id === pageId);
    page > 0 && earlier.length < LIMITS.earlierLines;
    page--
  ) {
    const { id, strokeCount } = pages[page - 1]!;
    if (strokeCount > MOST_STROKES_READ) {
      earlier = [{ ...GAP, page, line: 1 }, ...earlier];
      continue;
    }
    const lines = await handwriting.readNow({
      ...(await notebook.readPage(id)),
      sessionId: notebook.sessionId,
    });
    const onPage = lines.flatMap((line) => {
      const content = contentOf(line, seen.get(line.key));
      return content ? { ...content, page, line: line.id } : [];
    });
    earlier = [...onPage, ...earlier];
  }
  return earlier.some(({ text }) => text) ? earlier.slice(-LIMITS.earlierLines) : [];
}

import { LIMITS, type TutorMode } from '@whiteboard/contract';
import { newId } from '../../lib/ids';
import type { Session } from '../../storage/sessions';
import type { AskedLine, AskedPage, NewRequest, Snapshot, StoredRequest } from '../../storage/tutorRequests';
import type { Notebook } from '../notebook/notebook';
import type { Handwriting } from '../reading/handwriting';
import { MOST_STROKES_READ, type WorkingLine } from '../reading/workingLines';
import { earlierWorking } from './earlierWorking';
import { inkPicture, photoPicture } from './pictures';
import { lastHint, nextHintLevel } from './requestRules';
import { threadThrough } from './thread';
import { whatWasRead } from './whatWasRead';

export interface Question {
  mode: TutorMode;
  pageIds: readonly string[];
  ask?: string;
  /** The strokes that the student lassoed to ask about. */
  focus?: readonly string[];
  /** The request whose reply the student is asking about. */
  replyTo?: StoredRequest;
}

/** The page has more strokes or lines than the tutor can take. Nothing is sent. */
export class PageTooFullError extends Error {
  constructor(
    readonly pageNumber: number,
    readonly of: 'strokes' | 'lines',
  ) {
    super(`The page has too many ${of}`);
  }
}

function askedLine(line: WorkingLine, focus: Set<string>): AskedLine {
  const { id, key, box, text, ignored, strokes, leftOut } = line;
  return {
    id,
    key,
    box,
    ...(text.trim() ? { text } : whatWasRead(line)),
    leftOut: leftOut.length > 0 ? leftOut : undefined,
    ignore: ignored || undefined,
    focus: strokes.some((stroke) => focus.has(stroke.id)) || undefined,
  };
}

/** Gathers the pages as they are now, and all that goes with them. A page's next change then raises its revision. */
export async function prepareRequest(
  notebook: Notebook,
  handwriting: Handwriting,
  session: Session,
  history: readonly StoredRequest[],
  { mode, pageIds, ask, focus, replyTo }: Question,
): Promise<NewRequest> {
  const { pages } = notebook.store.getState();
  const photoPage = pages.find(({ backgroundImagePath }) => backgroundImagePath);
  const focused = new Set(focus);
  const pageRefs: AskedPage[] = [];
  const snapshots: Snapshot[] = [];
  for (const [index, { id: pageId }] of pages.entries()) {
    if (!pageIds.includes(pageId)) continue;
    const page = await notebook.markReferenced(pageId);
    if (page.strokes.length > MOST_STROKES_READ) throw new PageTooFullError(index + 1, 'strokes');
    const lines = await handwriting.readNow({ ...page, sessionId: session.id });
    if (lines.length > LIMITS.linesPerPage) throw new PageTooFullError(index + 1, 'lines');
    const written = lines.filter(({ box }) => box).map(({ strokes }) => strokes);
    const seen = { pageId, ink: page.strokes, lines: written };
    snapshots.push({ ...seen, picture: inkPicture(seen, photoPage !== undefined) });
    pageRefs.push({
      pageId,
      revision: page.revision,
      number: index + 1,
      lines: lines.map((line) => askedLine(line, focused)),
    });
  }
  const [first] = pageRefs;
  if (!first) throw new Error('The pages have been deleted');

  const firstPage = { id: first.pageId, revision: first.revision };
  const before = replyTo ?? (mode === 'hint' ? lastHint(history, firstPage) : undefined);
  const earlier = await earlierWorking(notebook, handwriting, first.pageId, history);
  return {
    id: newId(),
    sessionId: session.id,
    snapshots,
    photo: photoPage ? await photoPicture(await notebook.readPage(photoPage.id)) : null,
    asked: {
      mode,
      pageRefs,
      subject: session.subject,
      text: session.problemText ?? undefined,
      questionId: session.questionId ?? undefined,
      thread: before && threadThrough(before),
      answerKey: session.answerKey?.trim() || undefined,
      ask: ask?.trim() || undefined,
      hintLevel: mode === 'hint' ? nextHintLevel(history, firstPage) : undefined,
      earlier: earlier.length > 0 ? earlier : undefined,
    },
  };
}

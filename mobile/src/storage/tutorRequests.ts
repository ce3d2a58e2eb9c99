import type { PageLine, PageRef, TutorReply, TutorRequest } from '@whiteboard/contract';
import type { Stroke } from '@whiteboard/ink';
import type { MarkShape } from '@whiteboard/ink/marks';
import type { FailureCode } from '../lib/failureCode';
import { database } from './database';
import { bundleStrokes, unbundleStrokes } from './strokeBundle';

export interface AskedLine extends PageLine {
  /** The same for as long as the line's ink is. It stays on the device. */
  key: string;
  /** Positions among the line's strokes that were not read. They stay on the device too. */
  leftOut?: number[];
}

export interface AskedPage extends PageRef {
  lines: AskedLine[];
}

export interface Asked extends Omit<TutorRequest, 'id' | 'image' | 'photo' | 'pageRefs'> {
  pageRefs: AskedPage[];
}

export interface StoredRequest {
  id: string;
  sessionId: string;
  state: 'sending' | 'done' | 'failed' | 'cancelled';
  asked: Asked;
  reply: TutorReply | null;
  errorCode: FailureCode | null;
  errorMessage: string | null;
  marks: 'shown' | 'hidden' | 'cleared';
  createdAt: number;
}

/** A page as the tutor saw it. */
export interface Snapshot {
  pageId: string;
  /** Base64. A page with no writing has none. */
  picture: string | null;
  ink: readonly Stroke[];
  /** The strokes of line 1, line 2 and so on. */
  lines: readonly (readonly Stroke[])[];
}

export interface NewRequest extends Pick<StoredRequest, 'id' | 'sessionId' | 'asked'> {
  snapshots: Snapshot[];
  photo: string | null;
}

export interface TutorMark {
  pageId: string;
  lineId: number;
  shape: MarkShape;
  strokes: Stroke[];
}

export function insertRequest({ id, sessionId, asked, snapshots, photo }: NewRequest): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run(
      "INSERT INTO tutorRequests (id, sessionId, state, asked, createdAt, photo) VALUES (?, ?, 'sending', ?, ?, ?)",
      [id, sessionId, JSON.stringify(asked), Date.now(), photo],
    );
    for (const { pageId, picture, ink, lines } of snapshots) {
      const positions = new Map(ink.map((stroke, position) => [stroke, position]));
      await tx.run(
        'INSERT INTO tutorSnapshots (requestId, pageId, picture, lines, ink) VALUES (?, ?, ?, ?, ?)',
        [
          id,
          pageId,
          picture,
          JSON.stringify(lines.map((line) => line.map((stroke) => positions.get(stroke)))),
          bundleStrokes(ink),
        ],
      );
    }
  });
}

/** Newest first. */
export async function listRequests(sessionId: string): Promise<StoredRequest[]> {
  const rows = await database.all<
    Omit<StoredRequest, 'asked' | 'reply'> & { asked: string; reply: string | null }
  >(
    `SELECT id, sessionId, state, asked, reply, errorCode, errorMessage, marks, createdAt
     FROM tutorRequests WHERE sessionId = ? ORDER BY rowid DESC`,
    [sessionId],
  );
  return rows.map((row) => ({
    ...row,
    asked: JSON.parse(row.asked) as Asked,
    reply: row.reply === null ? null : (JSON.parse(row.reply) as TutorReply),
  }));
}

export async function readSnapshots(
  requestId: string,
): Promise<{ snapshots: Snapshot[]; photo: string | null }> {
  const rows = await database.all<{ pageId: string; picture: string | null; lines: string; ink: string }>(
    'SELECT pageId, picture, lines, hex(ink) AS ink FROM tutorSnapshots WHERE requestId = ? ORDER BY rowid',
    [requestId],
  );
  const request = await database.first<{ photo: string | null }>(
    'SELECT photo FROM tutorRequests WHERE id = ?',
    [requestId],
  );
  const snapshots = rows.map(({ pageId, picture, ...row }) => {
    const strokes = unbundleStrokes(row.ink);
    const lines = (JSON.parse(row.lines) as number[][]).map((line) =>
      line.flatMap((at) => strokes[at] ?? []),
    );
    return { pageId, picture, lines, ink: strokes.flatMap((stroke) => stroke ?? []) };
  });
  return { snapshots, photo: request?.photo ?? null };
}

export async function setRequestState(
  id: string,
  state: 'sending' | 'failed' | 'cancelled',
  error?: { code: FailureCode; message?: string },
): Promise<void> {
  await database.run('UPDATE tutorRequests SET state = ?, errorCode = ?, errorMessage = ? WHERE id = ?', [
    state,
    error?.code ?? null,
    error?.message ?? null,
    id,
  ]);
}

/** Puts a reply and its marks in place of any earlier ones. The page or session may be gone by now. */
export function saveReply(id: string, reply: TutorReply, marks: readonly TutorMark[]): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run(
      `UPDATE tutorRequests SET state = 'done', reply = ?, errorCode = NULL, errorMessage = NULL, marks = 'shown'
       WHERE id = ?`,
      [JSON.stringify(reply), id],
    );
    await tx.run('DELETE FROM tutorMarks WHERE requestId = ?', [id]);
    for (const { pageId, lineId, shape, strokes } of marks) {
      await tx.run(
        `INSERT INTO tutorMarks (requestId, pageId, lineId, shape, ink)
         SELECT tutorRequests.id, pages.id, ?, ?, ? FROM tutorRequests, pages
         WHERE tutorRequests.id = ? AND pages.id = ?`,
        [lineId, shape, bundleStrokes(strokes), id, pageId],
      );
    }
  });
}

export async function listMarks(requestId: string): Promise<TutorMark[]> {
  const rows = await database.all<Omit<TutorMark, 'strokes'> & { ink: string }>(
    'SELECT pageId, lineId, shape, hex(ink) AS ink FROM tutorMarks WHERE requestId = ? ORDER BY rowid',
    [requestId],
  );
  return rows
    .map(({ ink, ...mark }) => ({ ...mark, strokes: unbundleStrokes(ink).flatMap((stroke) => stroke ?? []) }))
    .filter(({ strokes }) => strokes.length > 0);
}

export function setMarks(id: string, marks: StoredRequest['marks']): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run('UPDATE tutorRequests SET marks = ? WHERE id = ?', [marks, id]);
    if (marks === 'cleared') await tx.run('DELETE FROM tutorMarks WHERE requestId = ?', [id]);
  });
}

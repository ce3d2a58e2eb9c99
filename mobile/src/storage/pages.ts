import {
  FIRST_REVISION,
  HOME_VIEW,
  type PageStroke,
  type PageView,
  type RevisionState,
} from '@whiteboard/ink';
import { newId } from '../lib/ids';
import { database, type Queries } from './database';
import { files } from './files';
import { bundleStrokes } from './strokeBundle';
import { deleteStrokes, writeStrokes } from './strokes';

export interface StoredPage extends RevisionState {
  id: string;
  backgroundImagePath: string | null;
  view: PageView;
  strokeCount: number;
}

/** What changed on a page since it was last saved. Saving it twice does no harm. */
export interface PageUpdate extends RevisionState {
  id: string;
  view: PageView;
  written: readonly PageStroke[];
  deleted: readonly number[];
}

type PageRow = Omit<StoredPage, 'view' | 'referenced'> & PageView & { referenced: number };

/** In order. */
export async function listPages(sessionId: string): Promise<StoredPage[]> {
  const rows = await database.all<PageRow>(
    `SELECT id, revision, referenced, backgroundImagePath, viewX AS x, viewY AS y, zoom,
       (SELECT count(*) FROM strokes WHERE strokes.inkKey = pages.inkKey) AS strokeCount
     FROM pages WHERE sessionId = ? ORDER BY position`,
    [sessionId],
  );
  return rows.map(({ x, y, zoom, referenced, ...page }) => ({
    ...page,
    referenced: referenced === 1,
    view: Number.isFinite(x + y + zoom) ? { x, y, zoom } : HOME_VIEW,
  }));
}

function touchSession(tx: Queries, sessionId: string) {
  return tx.run('UPDATE sessions SET updatedAt = ? WHERE id = ?', [Date.now(), sessionId]);
}

/** Adds a blank page after the last. */
export async function insertPage(sessionId: string): Promise<StoredPage> {
  const id = newId();
  await database.transaction(async (tx) => {
    await tx.run(
      `INSERT INTO pages (id, sessionId, position, updatedAt)
       SELECT ?, ?, coalesce(max(position) + 1, 0), ? FROM pages WHERE sessionId = ?`,
      [id, sessionId, Date.now(), sessionId],
    );
    await touchSession(tx, sessionId);
  });
  return { id, ...FIRST_REVISION, backgroundImagePath: null, view: HOME_VIEW, strokeCount: 0 };
}

export async function removePage(
  sessionId: string,
  { id, backgroundImagePath }: Pick<StoredPage, 'id' | 'backgroundImagePath'>,
): Promise<void> {
  await database.transaction(async (tx) => {
    await tx.run(
      `UPDATE pages SET position = position - 1
       WHERE sessionId = ? AND position > (SELECT position FROM pages WHERE id = ?)`,
      [sessionId, id],
    );
    await tx.run('DELETE FROM pages WHERE id = ?', [id]);
    // Its feedback stays, without the ink and the pictures that were sent.
    await tx.run("UPDATE tutorSnapshots SET picture = NULL, lines = '[]', ink = ? WHERE pageId = ?", [
      bundleStrokes([]),
      id,
    ]);
    if (backgroundImagePath)
      await tx.run('UPDATE tutorRequests SET photo = NULL WHERE sessionId = ?', [sessionId]);
    await touchSession(tx, sessionId);
  });
  // The page is gone either way, and a file left behind goes with its session.
  if (backgroundImagePath) await files.remove(backgroundImagePath).catch(() => undefined);
}

/** All or nothing. An update of a page that has since been deleted is dropped. */
export function savePages(updates: readonly PageUpdate[]): Promise<void> {
  return database.transaction(async (tx) => {
    for (const { id, revision, referenced, view, written, deleted } of updates) {
      const edited = written.length + deleted.length > 0;
      const page = await tx.first<{ inkKey: number; sessionId: string }>(
        `UPDATE pages SET revision = ?, referenced = ?, viewX = ?, viewY = ?, zoom = ?,
           edits = edits + ?, updatedAt = coalesce(?, updatedAt)
         WHERE id = ? RETURNING inkKey, sessionId`,
        [
          revision,
          Number(referenced),
          view.x,
          view.y,
          view.zoom,
          Number(edited),
          edited ? Date.now() : null,
          id,
        ],
      );
      if (!page || !edited) continue;
      await deleteStrokes(tx, page.inkKey, deleted);
      await writeStrokes(tx, page.inkKey, written);
      await touchSession(tx, page.sessionId);
    }
  });
}

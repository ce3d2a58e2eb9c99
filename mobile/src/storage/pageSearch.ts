import { database } from './database';

/** A page that has changed since its words were last stored for search. */
export interface UnreadPage {
  id: string;
  sessionId: string;
  edits: number;
  strokeCount: number;
}

/** The one that was edited last. */
export function nextUnreadPage(exceptIds: readonly string[]): Promise<UnreadPage | null> {
  return database.first<UnreadPage>(
    `SELECT id, sessionId, edits, (SELECT count(*) FROM strokes WHERE inkKey = pages.inkKey) AS strokeCount
     FROM pages WHERE edits <> editsRead AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY updatedAt DESC LIMIT 1`,
    [JSON.stringify(exceptIds)],
  );
}

export async function countUnreadPages(): Promise<number> {
  const row = await database.first<{ count: number }>(
    'SELECT count(*) AS count FROM pages WHERE edits <> editsRead',
  );
  return row?.count ?? 0;
}

/** The page stays unread if it has been edited meanwhile, or if only some of it could be read. */
export async function savePageWords(
  { id, edits }: UnreadPage,
  words: readonly string[],
  isWhole: boolean,
): Promise<void> {
  await database.run('UPDATE pages SET searchText = ?, editsRead = coalesce(?, editsRead) WHERE id = ?', [
    words.join(' '),
    isWhole ? edits : null,
    id,
  ]);
}

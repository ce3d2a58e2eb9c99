import { database } from './database';

/** The student's own word on a line of working. */
export interface TypedLine {
  key: string;
  text: string;
  ignored: boolean;
}

export async function readTypedLines(pageId: string): Promise<Map<string, TypedLine>> {
  const rows = await database.all<{ key: string; text: string; ignored: number }>(
    'SELECT lineKey AS key, text, ignored FROM typedLines WHERE pageId = ? ORDER BY lineKey',
    [pageId],
  );
  return new Map(rows.map((row) => [row.key, { ...row, ignored: row.ignored === 1 }]));
}

/** The lines that the student has typed or confirmed on any page of a session, the latest first. */
export async function listTypedTexts(sessionId: string, limit: number): Promise<string[]> {
  const rows = await database.all<{ text: string }>(
    `SELECT text FROM typedLines JOIN pages ON pages.id = pageId
     WHERE sessionId = ? AND NOT ignored ORDER BY typedLines.rowid DESC LIMIT ?`,
    [sessionId, limit],
  );
  return rows.map(({ text }) => text);
}

/** A blank line that is not ignored is forgotten. Nothing is kept for a page that has been deleted. */
export function saveTypedLine(pageId: string, { key, text, ignored }: TypedLine): Promise<void> {
  return database.transaction(async (tx) => {
    if ((await tx.run('UPDATE pages SET edits = edits + 1 WHERE id = ?', [pageId])) === 0) return;
    await (text.trim() || ignored
      ? tx.run('REPLACE INTO typedLines (pageId, lineKey, text, ignored) VALUES (?, ?, ?, ?)', [
          pageId,
          key,
          text,
          Number(ignored),
        ])
      : tx.run('DELETE FROM typedLines WHERE pageId = ? AND lineKey = ?', [pageId, key]));
  });
}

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

/** A blank line that is not ignored is forgotten. Nothing is kept for a page that has been deleted. */
export async function saveTypedLine(pageId: string, { key, text, ignored }: TypedLine): Promise<void> {
  await (text.trim() || ignored
    ? database.run(
        'REPLACE INTO typedLines (pageId, lineKey, text, ignored) SELECT id, ?, ?, ? FROM pages WHERE id = ?',
        [key, text, Number(ignored), pageId],
      )
    : database.run('DELETE FROM typedLines WHERE pageId = ? AND lineKey = ?', [pageId, key]));
}

import type { LineReading } from '@whiteboard/handwriting';
import { database } from './database';

export interface CachedReading {
  contextHash: number;
  reading: LineReading;
}

/** By the key of the ink that was read. */
export async function readCachedReadings(pageId: string): Promise<Map<string, CachedReading>> {
  const rows = await database.all<{ inkKey: string; contextHash: number; reading: string }>(
    'SELECT inkKey, contextHash, reading FROM lineReadings WHERE pageId = ? AND json_valid(reading)',
    [pageId],
  );
  return new Map(
    rows.map(({ inkKey, contextHash, reading }) => [
      inkKey,
      { contextHash, reading: JSON.parse(reading) as LineReading },
    ]),
  );
}

export async function cacheReading(
  pageId: string,
  inkKey: string,
  { contextHash, reading }: CachedReading,
): Promise<void> {
  await database.run(
    'REPLACE INTO lineReadings (pageId, inkKey, contextHash, reading) SELECT id, ?, ?, ? FROM pages WHERE id = ?',
    [inkKey, contextHash, JSON.stringify(reading), pageId],
  );
}

export async function dropReadingsExcept(pageId: string, inkKeys: readonly string[]): Promise<void> {
  await database.run(
    'DELETE FROM lineReadings WHERE pageId = ? AND inkKey NOT IN (SELECT value FROM json_each(?))',
    [pageId, JSON.stringify(inkKeys)],
  );
}

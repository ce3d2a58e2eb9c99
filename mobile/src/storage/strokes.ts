import { decodeStroke, encodeStroke, type PageStroke } from '@whiteboard/ink';
import { database, type Queries } from './database';

export interface StoredInk {
  /** In writing order. */
  strokes: PageStroke[];
  /** Rows that could not be read. They stay in the database untouched. */
  damaged: number;
  /** Past every row, the damaged ones included. */
  nextOrder: number;
}

interface StrokeRow {
  position: number;
  createdRevision: number;
  inkHex: string;
}

/** Keeps a statement under the 999 parameters that every build of SQLite allows. */
const ROWS_PER_STATEMENT = 240;

function* inBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT)
    yield items.slice(start, start + ROWS_PER_STATEMENT);
}

/** For SQLite's own hex, where 0 to 9 have the codes 48 to 57, and A to F 65 to 70. */
export function bytesOfHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let i = 0, at = 0; at < hex.length; i++) {
    const high = hex.charCodeAt(at++);
    const low = hex.charCodeAt(at++);
    bytes[i] = (high - (high > 57 ? 55 : 48)) * 16 + low - (low > 57 ? 55 : 48);
  }
  return bytes;
}

export async function loadStrokes(pageId: string): Promise<StoredInk> {
  // In a browser expo-sqlite returns blobs as views of memory that the next row overwrites.
  const rows = await database.all<StrokeRow>(
    `SELECT position, createdRevision, hex(ink) AS inkHex FROM strokes
     WHERE inkKey = (SELECT inkKey FROM pages WHERE id = ?) ORDER BY position`,
    [pageId],
  );
  const strokes: PageStroke[] = [];
  let nextOrder = 0;
  for (const { position, createdRevision, inkHex } of rows) {
    if (!Number.isSafeInteger(position)) continue;
    nextOrder = position + 1;
    const stroke = decodeStroke(bytesOfHex(inkHex));
    if (stroke) strokes.push({ ...stroke, order: position, createdRevision });
  }
  return { strokes, damaged: rows.length - strokes.length, nextOrder };
}

export async function writeStrokes(
  tx: Queries,
  inkKey: number,
  strokes: readonly PageStroke[],
): Promise<void> {
  for (const batch of inBatches(strokes)) {
    await tx.run(
      `INSERT OR REPLACE INTO strokes (inkKey, position, createdRevision, ink)
       VALUES ${batch.map(() => '(?, ?, ?, ?)').join()}`,
      batch.flatMap((stroke) => [inkKey, stroke.order, stroke.createdRevision, encodeStroke(stroke)]),
    );
  }
}

export async function deleteStrokes(tx: Queries, inkKey: number, orders: readonly number[]): Promise<void> {
  for (const batch of inBatches(orders)) {
    const list = batch.map(() => '?').join();
    await tx.run(`DELETE FROM strokes WHERE inkKey = ? AND position IN (${list})`, [inkKey, ...batch]);
  }
}

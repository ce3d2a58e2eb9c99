import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { sourceChunks, sources } from './schema';

export type StoredSource = typeof sources.$inferSelect;
type Part = typeof sourceChunks.$inferSelect.part;

const CHUNK_BYTES = 64 * 1024;
/** Past either, a student's oldest sources make room. The app sends one again when it is next needed. */
const KEPT = { sources: 100, bytes: 200 * 2 ** 20 };
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

export const unknownSource = (): ApiError => new ApiError('not_found', 'This source is not on the server.');

export async function findSource(db: Database, lockerId: string, id: string): Promise<StoredSource> {
  const owned = and(eq(sources.id, id), eq(sources.lockerId, lockerId), eq(sources.complete, true));
  const [source] = await db.select().from(sources).where(owned);
  if (!source) throw unknownSource();
  return source;
}

/** Bytes travel as hex, because the embedded database's driver converts them one at a time. */
async function writePart(
  db: Database,
  sourceId: string,
  part: Part,
  content: Uint8Array,
  signal: AbortSignal,
) {
  const buffer = Buffer.from(content.buffer, content.byteOffset, content.length);
  for (let position = 0; position * CHUNK_BYTES < buffer.length; position++) {
    signal.throwIfAborted();
    const chunk = buffer.toString('hex', position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES);
    await db.insert(sourceChunks).values({ sourceId, part, position, content: sql`decode(${chunk}, 'hex')` });
    await nextTurn();
  }
}

export async function readPart(db: Database, sourceId: string, part: Part): Promise<Uint8Array> {
  const chunks: Buffer[] = [];
  // Only the last chunk can be short.
  while ((chunks.at(-1)?.length ?? CHUNK_BYTES) === CHUNK_BYTES) {
    const [row] = await db
      .select({ hex: sql<string>`encode(${sourceChunks.content}, 'hex')` })
      .from(sourceChunks)
      .where(
        and(
          eq(sourceChunks.sourceId, sourceId),
          eq(sourceChunks.part, part),
          eq(sourceChunks.position, chunks.length),
        ),
      );
    if (!row) break;
    chunks.push(Buffer.from(row.hex, 'hex'));
    await nextTurn();
  }
  // Deleted while it was being read.
  if ((await db.$count(sources, eq(sources.id, sourceId))) === 0) throw unknownSource();
  return Buffer.concat(chunks);
}

async function makeRoom(db: Database, lockerId: string): Promise<void> {
  const newestFirst = await db
    .select()
    .from(sources)
    .where(eq(sources.lockerId, lockerId))
    .orderBy(desc(sources.createdAt));
  let total = 0;
  const surplus = newestFirst.filter(
    ({ storedBytes }, index) => (total += storedBytes) > KEPT.bytes || index >= KEPT.sources,
  );
  if (surplus.length > 0)
    await db.delete(sources).where(
      inArray(
        sources.id,
        surplus.map(({ id }) => id),
      ),
    );
}

interface NewSource {
  lockerId: string;
  createdAt: Date;
  file?: Uint8Array;
  /** The file is written while it is still being read, and taken out again if reading refuses it. */
  reading: Promise<{ pages?: number; passages: Uint8Array }>;
}

export async function saveSource(
  db: Database,
  { file, reading, ...fields }: NewSource,
  signal: AbortSignal,
): Promise<string> {
  const id = randomUUID();
  const refusal = new AbortController();
  reading.catch((error: unknown) => refusal.abort(error));
  await db.insert(sources).values({ ...fields, id, storedBytes: 0 });
  try {
    if (file) await writePart(db, id, 'file', file, AbortSignal.any([signal, refusal.signal]));
    const { pages, passages } = await reading;
    await writePart(db, id, 'passages', passages, signal);
    signal.throwIfAborted();
    const storedBytes = passages.length + (file?.length ?? 0);
    await db.update(sources).set({ pages, storedBytes, complete: true }).where(eq(sources.id, id));
  } catch (error) {
    await deleteSource(db, id);
    throw error;
  }
  await makeRoom(db, fields.lockerId);
  return id;
}

export async function deleteSource(db: Database, id: string): Promise<void> {
  await db.delete(sources).where(eq(sources.id, id));
}

/** What a server that stopped in mid-upload left behind. */
export async function deleteAbandonedSources(db: Database, now: Date): Promise<void> {
  const before = new Date(now.getTime() - ABANDONED_AFTER_MS);
  await db.delete(sources).where(and(eq(sources.complete, false), lt(sources.createdAt, before)));
}

import { LIMITS } from '@whiteboard/contract';
import type { Checked } from '@whiteboard/tutor';
import { subHours } from 'date-fns';
import { and, eq, like, lt, sql, type SQL } from 'drizzle-orm';
import { storedReplies } from '../allowance/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { tutorReadings } from './schema';

/** Under a day, with room for the wait until the next sweep. */
const KEPT_HOURS = 23;

export interface ReadingKey {
  lockerId: string;
  requestId: string;
}

const matching = ({ lockerId, requestId }: ReadingKey): SQL | undefined =>
  and(eq(tutorReadings.lockerId, lockerId), eq(tutorReadings.requestId, requestId));

export async function saveReading(
  db: Database,
  key: ReadingKey,
  checked: Checked,
  createdAt: Date,
): Promise<void> {
  await db
    .insert(tutorReadings)
    .values({ ...key, checked, createdAt })
    .onConflictDoUpdate({
      target: [tutorReadings.lockerId, tutorReadings.requestId],
      set: { checked, createdAt, rechecks: 0 },
    });
}

/** Counts a recheck before it runs, so that many sent at once cannot pass the limit. */
export async function takeRecheck(db: Database, key: ReadingKey): Promise<Checked> {
  const [reading] = await db
    .update(tutorReadings)
    .set({ rechecks: sql`${tutorReadings.rechecks} + 1` })
    .where(matching(key))
    .returning();
  if (!reading) throw new ApiError('not_found', 'The server does not hold that request. Send a new one.');
  if (reading.rechecks > LIMITS.rechecksPerRequest) {
    const message = `A request can be checked again ${LIMITS.rechecksPerRequest} times. Send a new one.`;
    throw new ApiError('recheck_limit', message);
  }
  return reading.checked;
}

export async function updateReading(db: Database, key: ReadingKey, checked: Checked): Promise<void> {
  await db.update(tutorReadings).set({ checked }).where(matching(key));
}

/** A stored reply quotes every line of the page, so it goes when the reading does. */
export async function sweepReadings(db: Database, now: Date): Promise<void> {
  const oldest = subHours(now, KEPT_HOURS);
  await db.delete(tutorReadings).where(lt(tutorReadings.createdAt, oldest));
  await db
    .delete(storedReplies)
    .where(and(lt(storedReplies.createdAt, oldest), like(storedReplies.requestKey, '["/tutor",%')));
}

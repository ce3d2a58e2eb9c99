import { utc } from '@date-fns/utc';
import { addDays, formatISO, startOfDay } from 'date-fns';
import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { dailyCounts } from './schema';

export const dayOf = (now: Date): string => formatISO(now, { representation: 'date', in: utc });
export const nextDay = (now: Date): Date => startOfDay(addDays(now, 1, { in: utc }));

/** Counts one more for today (UTC), across all instances. False when that would pass the cap. */
export async function countToday(db: Database, name: string, cap: number, now: Date): Promise<boolean> {
  if (cap === 0) return false;
  const counted = await db
    .insert(dailyCounts)
    .values({ name, day: dayOf(now), count: 1 })
    .onConflictDoUpdate({
      target: [dailyCounts.name, dailyCounts.day],
      set: { count: sql`${dailyCounts.count} + 1` },
      setWhere: lt(dailyCounts.count, cap),
    })
    .returning({ count: dailyCounts.count });
  return counted.length > 0;
}

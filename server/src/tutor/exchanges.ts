import { LIMITS, type RecheckRequest } from '@whiteboard/contract';
import { earlierLinesOf, isLike, needsAdvice, withCorrections, type Work } from '@whiteboard/tutor';
import { subHours } from 'date-fns';
import { and, desc, eq, like, lt, type SQL } from 'drizzle-orm';
import { refund, type Payment } from '../allowance/ledger';
import { storedReplies } from '../allowance/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { tutorReadings, type Exchange } from './schema';

/** Under a day, with room for the wait until the next sweep. */
const KEPT_HOURS = 23;

/** How many of a request's rechecks may ask the model again. */
const CONSULTATIONS = 4;
/** How far back to look for the student's last request about the same page. */
const RECENT_REQUESTS = 6;

const WATCH_EVERY_MS = 1000;

export interface ExchangeKey {
  lockerId: string;
  requestId: string;
}

/** One recheck's view of an exchange, with its own corrections and all earlier ones in place. */
export interface Turn {
  key: ExchangeKey;
  /** Counts from 1. */
  number: number;
  exchange: Exchange;
  mayConsult: boolean;
}

const matching = ({ lockerId, requestId }: ExchangeKey): SQL | undefined =>
  and(eq(tutorReadings.lockerId, lockerId), eq(tutorReadings.requestId, requestId));

const isLatest = ({ key, number }: Turn): SQL | undefined =>
  and(matching(key), eq(tutorReadings.rechecks, number));

/** 0.1.0 kept the lines of earlier pages apart, as bare text, and no page number on a line. */
function upgraded(exchange: Exchange): Exchange {
  const { earlier, ...work } = exchange.work as Work & { earlier?: string[] };
  if (!earlier) return exchange;
  const numbers = new Map(work.pages.map(({ pageId, number }) => [pageId, number]));
  const lines = work.lines.map((line) => ({ ...line, page: numbers.get(line.pageId) }));
  return { ...exchange, work: { ...work, lines: [...earlierLinesOf(earlier), ...lines] } };
}

export async function saveExchange(
  db: Database,
  key: ExchangeKey,
  checked: Exchange,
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

export async function lastExchangeLike(
  db: Database,
  lockerId: string,
  work: Work,
): Promise<Exchange | undefined> {
  const recent = await db
    .select({ exchange: tutorReadings.checked })
    .from(tutorReadings)
    .where(eq(tutorReadings.lockerId, lockerId))
    .orderBy(desc(tutorReadings.createdAt))
    .limit(RECENT_REQUESTS);
  return recent.map(({ exchange }) => upgraded(exchange)).find((exchange) => isLike(work, exchange.work));
}

/** Stores and counts corrections before they are checked, so that many sent at once all hold and pass no limit. */
export function takeTurn(db: Database, key: ExchangeKey, edits: RecheckRequest['lines']): Promise<Turn> {
  return db.transaction(async (tx) => {
    const [row] = await tx.select().from(tutorReadings).where(matching(key)).for('update');
    if (!row) throw new ApiError('not_found', 'The server does not hold that request. Send a new one.');
    if (row.rechecks >= LIMITS.rechecksPerRequest) {
      const message = `A request can be checked again ${LIMITS.rechecksPerRequest} times. Send a new one.`;
      throw new ApiError('recheck_limit', message);
    }
    const { work: before, consultations = 0, ...rest } = upgraded(row.checked);
    const work = withCorrections(before, edits);
    const mayConsult = needsAdvice(work) && consultations < CONSULTATIONS;
    const exchange = { ...rest, work, consultations: consultations + Number(mayConsult) };
    const number = row.rechecks + 1;
    await tx.update(tutorReadings).set({ checked: exchange, rechecks: number }).where(matching(key));
    return { key, number, exchange, mayConsult };
  });
}

/** Calls `onPurged` if the student's work is purged, on any instance. Returns the function that stops watching. */
export function watchTurn(db: Database, { key }: Turn, onPurged: () => void): () => void {
  const look = async (): Promise<void> => {
    if ((await db.$count(tutorReadings, matching(key))) === 0) onPurged();
  };
  // If the database is down, storing the result will say so.
  const timer = setInterval(() => look().catch(() => {}), WATCH_EVERY_MS);
  return () => clearInterval(timer);
}

/** Stores a turn's result, unless a later turn has begun, which has this one's corrections too. */
export async function finishTurn(db: Database, turn: Turn, checked: Exchange): Promise<void> {
  await db.update(tutorReadings).set({ checked }).where(isLatest(turn));
}

/** Ends an exchange and gives its credit back, unless a later turn has begun. */
export function refundTurn(db: Database, turn: Turn, payment: Payment): Promise<boolean> {
  return db.transaction(async (tx) => {
    const ended = await tx
      .delete(tutorReadings)
      .where(isLatest(turn))
      .returning({ id: tutorReadings.requestId });
    if (ended.length > 0) await refund(tx, payment);
    return ended.length > 0;
  });
}

/** A stored reply quotes every line of the page, so it goes when the exchange does. */
export async function sweepExchanges(db: Database, now: Date): Promise<void> {
  const oldest = subHours(now, KEPT_HOURS);
  await db.delete(tutorReadings).where(lt(tutorReadings.createdAt, oldest));
  await db
    .delete(storedReplies)
    .where(and(lt(storedReplies.createdAt, oldest), like(storedReplies.requestKey, '["/tutor",%')));
}

import type { CreditKind } from '@whiteboard/contract';
import { and, eq, lt, sql } from 'drizzle-orm';
import { lockers } from '../accounts/schema';
import { onlyRow, type Database } from '../db/database';
import { ApiError, cancelled } from '../http/ApiError';
import { LEASE_END } from './leases';
import { meters, reservations, storedReplies } from './schema';

/** One request's claim on one credit. */
export interface Claim {
  lockerId: string;
  requestKey: string;
  kind: CreditKind;
  meterId: string;
  limit: number;
  resetAt: Date;
}

/** Names a credit that was taken. */
export type Payment = Pick<Claim, 'lockerId' | 'requestKey' | 'kind' | 'meterId'>;

export type Admission =
  | { state: 'reserved'; reservationId: string }
  | { state: 'answered'; reply: unknown }
  | { state: 'in_flight' };

// Every transaction locks in the order locker, meter, reservation, so none can deadlock with another.
async function holdLocker(tx: Database, lockerId: string): Promise<void> {
  const found = await tx
    .select({ id: lockers.id })
    .from(lockers)
    .where(eq(lockers.id, lockerId))
    .for('key share');
  if (found.length === 0) throw cancelled();
}

const sameRequest = (table: typeof reservations | typeof storedReplies, { lockerId, requestKey }: Payment) =>
  and(eq(table.lockerId, lockerId), eq(table.requestKey, requestKey));

async function lockMeter(tx: Database, { meterId, resetAt }: Claim) {
  const locked = await tx
    .insert(meters)
    .values({ id: meterId, resetAt })
    .onConflictDoUpdate({ target: meters.id, set: { resetAt } })
    .returning();
  return onlyRow(locked);
}

/** Reserves a credit, unless this request has been answered already or is being answered now. */
export function admit(db: Database, claim: Claim): Promise<Admission> {
  const { lockerId, requestKey, kind, meterId, limit, resetAt } = claim;
  return db.transaction(async (tx) => {
    await holdLocker(tx, lockerId);
    const meter = await lockMeter(tx, claim);
    // The same request may stand on an earlier meter, when the month or the plan changed in between.
    const rivals = sql`(${eq(reservations.meterId, meterId)} or ${sameRequest(reservations, claim)})`;
    await tx.delete(reservations).where(and(rivals, lt(reservations.expiresAt, sql`clock_timestamp()`)));

    // One statement, so that a twin which commits meanwhile is seen either in flight or answered.
    const { held, twins, stored } = onlyRow(
      await tx
        .select({
          held: sql`count(*) filter (where ${eq(reservations.kind, kind)})`.mapWith(Number),
          twins: sql`count(*) filter (where ${sameRequest(reservations, claim)})`.mapWith(Number),
          stored: sql<unknown>`(${tx
            .select({ reply: storedReplies.reply })
            .from(storedReplies)
            .where(sameRequest(storedReplies, claim))})`.mapWith(storedReplies.reply),
        })
        .from(reservations)
        .where(rivals),
    );
    if (stored !== null) return { state: 'answered', reply: stored };
    if (twins > 0) return { state: 'in_flight' };
    if (meter[kind] + held >= limit) {
      throw new ApiError('limit_reached', `This month's ${kind} are used up.`, {
        resetAt: resetAt.toISOString(),
      });
    }

    const [reserved] = await tx
      .insert(reservations)
      .values({ lockerId, requestKey, meterId, kind, expiresAt: LEASE_END })
      .onConflictDoNothing()
      .returning({ id: reservations.id });
    return reserved ? { state: 'reserved', reservationId: reserved.id } : { state: 'in_flight' };
  });
}

/** Turns the reservation into a used credit and stores the reply. Call it inside a transaction. */
export async function settle(
  tx: Database,
  claim: Claim,
  reservationId: string,
  answer: { reply: unknown; createdAt: Date },
): Promise<void> {
  const { lockerId, requestKey, kind, meterId } = claim;
  await holdLocker(tx, lockerId);
  await tx
    .update(meters)
    .set({ [kind]: sql`${meters[kind]} + 1` })
    .where(eq(meters.id, meterId));
  // A lapsed reservation may have gone to another request.
  if (!(await release(tx, reservationId))) throw interrupted();
  await tx.insert(storedReplies).values({ lockerId, requestKey, ...answer });
}

/** Gives a credit back, and forgets the reply that it bought. Call it inside a transaction. */
export async function refund(tx: Database, payment: Payment): Promise<void> {
  const { kind, meterId } = payment;
  await tx
    .update(meters)
    .set({ [kind]: sql`${meters[kind]} - 1` })
    .where(eq(meters.id, meterId));
  await tx.delete(storedReplies).where(sameRequest(storedReplies, payment));
}

export async function release(db: Database, reservationId: string): Promise<boolean> {
  const released = await db
    .delete(reservations)
    .where(eq(reservations.id, reservationId))
    .returning({ id: reservations.id });
  return released.length > 0;
}

const interrupted = () =>
  new ApiError('unavailable', 'The request was interrupted. Nothing was charged; try again.');

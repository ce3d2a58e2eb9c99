import { inArray, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/database';
import { reservations } from './schema';

const RENEW_EVERY_MS = 1000;

/** On the database's clock, which all instances share. A killed instance holds its credits this long. */
export const LEASE_END = sql`clock_timestamp() + interval '10 seconds'`;

/** Keeps this instance's reservations alive, and notices those that a purge on any instance removed. */
export class Leases {
  private readonly held = new Map<string, () => void>();
  private readonly timer = setInterval(() => void this.tick(), RENEW_EVERY_MS).unref();
  private renewing = false;

  constructor(
    private readonly db: Database,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Returns the function that stops renewing. */
  hold(reservationId: string, onLost: () => void): () => void {
    this.held.set(reservationId, onLost);
    return () => this.held.delete(reservationId);
  }

  async renew(): Promise<void> {
    const ids = [...this.held.keys()];
    if (ids.length === 0) return;
    const mine = () =>
      this.db
        .select({ id: reservations.id })
        .from(reservations)
        .where(sql`${reservations.id} = any(${sql.param(ids)}::uuid[])`);
    // Waiting for rows that a purge is deleting could deadlock with it.
    await this.db
      .update(reservations)
      .set({ expiresAt: LEASE_END })
      .where(inArray(reservations.id, mine().for('update', { skipLocked: true })));
    const alive = new Set((await mine()).map(({ id }) => id));
    for (const id of ids) if (!alive.has(id)) this.held.get(id)?.();
  }

  close(): void {
    clearInterval(this.timer);
  }

  private async tick(): Promise<void> {
    if (this.renewing) return;
    this.renewing = true;
    await this.renew().catch((err) => this.log.warn({ err }, 'could not renew reservations'));
    this.renewing = false;
  }
}

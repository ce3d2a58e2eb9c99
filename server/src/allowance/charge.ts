import { setTimeout as sleep } from 'node:timers/promises';
import { NO_RECIPIENT, RECIPIENT_HEADER, type CreditKind } from '@whiteboard/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { LimitFunction } from 'p-limit';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import { ApiError, cancelled } from '../http/ApiError';
import { untilAborted, withDeadline } from '../http/deadline';
import type { Leases } from './leases';
import { admit, release, settle, type Claim, type Payment } from './ledger';
import { standingOf } from './standing';

const TWIN_POLL_MS = 250;

export interface ChargeServices {
  db: Database;
  settings: Settings;
  now: () => Date;
  leases: Leases;
  /** Queues the ledger's transactions, so that a burst of them leaves connections free for quick reads. */
  ledgerTurn: LimitFunction;
}

export interface Outcome<Reply> {
  /** Free, and not stored, when it has a `refusal`. */
  reply: Reply;
  /** Stores what belongs with a charged reply, in the transaction that takes the credit. */
  save?: (tx: Database, payment: Payment) => Promise<unknown>;
}

export interface ChargedJob<Reply> {
  /** The id that the app saved before sending. */
  id: string;
  kind: CreditKind;
  /** The signal aborts at the deadline, on a disconnect and on a purge. */
  work: (signal: AbortSignal) => Promise<Outcome<Reply>>;
}

export function checkRecipient({ settings: { recipient } }: ChargeServices, request: FastifyRequest): void {
  const agreed = request.headers[RECIPIENT_HEADER];
  if (agreed === undefined || agreed === recipient || recipient === NO_RECIPIENT) return;
  throw new ApiError('recipient_changed', `This server now sends work to ${recipient}.`, { recipient });
}

/** Names a request among the stored replies of its student. */
export const requestKeyOf = (request: FastifyRequest, id: string): string =>
  JSON.stringify([request.routeOptions.url, request.params, id]);

function claimFor(
  { settings, now }: ChargeServices,
  request: FastifyRequest,
  id: string,
  kind: CreditKind,
): Claim {
  const { plan, meterId, resetAt } = standingOf(request.student, now());
  return {
    lockerId: request.student.lockerId,
    requestKey: requestKeyOf(request, id),
    kind,
    meterId,
    limit: settings.allowances[plan][kind],
    resetAt,
  };
}

async function admitAfterTwins({ db, ledgerTurn }: ChargeServices, claim: Claim, signal: AbortSignal) {
  for (;;) {
    const admission = await ledgerTurn(() => {
      signal.throwIfAborted();
      return admit(db, claim);
    });
    if (admission.state !== 'in_flight') return admission;
    await sleep(TWIN_POLL_MS);
  }
}

/**
 * Runs a request that costs a credit. The credit is reserved first and kept only with a stored
 * reply, which the same id then gets again for free. Anything else leaves no trace.
 */
export async function charge<Reply extends object>(
  services: ChargeServices,
  response: FastifyReply,
  { id, kind, work }: ChargedJob<Reply>,
): Promise<Reply> {
  const { db, leases, ledgerTurn, now } = services;
  checkRecipient(services, response.request);
  const claim = claimFor(services, response.request, id, kind);

  return withDeadline(services, response, async (signal, abort) => {
    const admission = await admitAfterTwins(services, claim, signal);
    if (admission.state === 'answered') return admission.reply as Reply;

    const { reservationId } = admission;
    const stopRenewing = leases.hold(reservationId, () => abort(cancelled()));
    let charged = false;
    try {
      const { reply, save } = await untilAborted(signal, work);
      if ('refusal' in reply) return reply;
      await ledgerTurn(() =>
        db.transaction(async (tx) => {
          await settle(tx, claim, reservationId, { reply, createdAt: now() });
          await save?.(tx, claim);
          signal.throwIfAborted();
        }),
      );
      charged = true;
      return reply;
    } finally {
      stopRenewing();
      // If the database is down, the reservation lapses by itself.
      if (!charged)
        await release(db, reservationId).catch((err) => response.log.warn({ err }, 'release failed'));
    }
  });
}

import { formatDistanceStrict } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import pLimit from 'p-limit';
import type { AccountServices } from '../accounts/student';
import { createSigner } from '../accounts/tokens';
import type { ChargeServices } from '../allowance/charge';
import { Leases } from '../allowance/leases';
import { countToday, nextDay } from '../caps/dailyCaps';
import type { Settings } from '../config/settings';
import type { Connection } from '../db/database';
import { ApiError } from '../http/ApiError';
import { createProvider, type Provider } from '../provider';
import { MathsPool } from '../workers/MathsPool';
import { Upkeep } from './upkeep';

const LEDGER_CONNECTIONS = 3;

export interface Services extends AccountServices, ChargeServices {
  log: FastifyBaseLogger;
  upkeep: Upkeep;
  /** Absent when the built-in tutor answers. Its calls count towards the operator's daily cap. */
  provider?: Provider;
  maths: MathsPool;
  close: () => Promise<void>;
}

/** A topic's routes. */
export type Routes = FastifyPluginAsyncZod<{ services: Services }>;

export async function createServices(
  settings: Settings,
  { db, close }: Connection,
  log: FastifyBaseLogger,
  now = (): Date => new Date(),
): Promise<Services> {
  const signer = await createSigner(db, settings.tokenSecret);
  const leases = new Leases(db, log);
  const upkeep = new Upkeep(db, log, now);
  const maths = new MathsPool(log);
  // All calls count on one row, so more at once would only hold connections. Taking turns also spreads
  // the building of provider requests over the event loop, and lets other requests in between.
  const countingTurn = pLimit(1);
  async function countProviderCall() {
    if (await countingTurn(countToday, db, 'provider calls', settings.providerCallsPerDay, now())) return;
    log.warn('PROVIDER_CALLS_PER_DAY is reached');
    const resetAt = nextDay(now());
    const wait = formatDistanceStrict(resetAt, now(), { roundingMethod: 'ceil' });
    const message = `The tutor has reached its limit for today, and is back in ${wait}. Nothing was charged.`;
    throw new ApiError('unavailable', message, { resetAt: resetAt.toISOString() });
  }
  return {
    settings,
    db,
    log,
    now,
    signer,
    leases,
    upkeep,
    ledgerTurn: pLimit(LEDGER_CONNECTIONS),
    maths,
    provider: settings.provider && createProvider(settings.provider, countProviderCall),
    async close() {
      leases.close();
      upkeep.close();
      await Promise.all([maths.close(), close()]);
    },
  };
}

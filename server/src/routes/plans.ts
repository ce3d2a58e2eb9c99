import { entitlementSchema, purchaseRequestSchema, type Entitlement } from '@whiteboard/contract';
import { eq } from 'drizzle-orm';
import { accounts } from '../accounts/schema';
import type { Student } from '../accounts/student';
import { meters } from '../allowance/schema';
import { standingOf } from '../allowance/standing';
import { onlyRow, type Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { purchases } from '../plans/schema';
import { verifiersFor, type VerifiedPurchase } from '../plans/verifiers';
import type { Routes, Services } from '../services';

async function readEntitlement({ db, settings, now }: Services, student: Student): Promise<Entitlement> {
  const { plan, period, meterId, resetAt } = standingOf(student, now());
  const [used] = await db.select().from(meters).where(eq(meters.id, meterId));
  const { allowances } = settings;
  return {
    plan,
    period,
    checksUsed: used?.checks ?? 0,
    checksLimit: allowances[plan].checks,
    creationsUsed: used?.creations ?? 0,
    creationsLimit: allowances[plan].creations,
    periodResetAt: resetAt.toISOString(),
    allowances,
  };
}

/** A known purchase keeps its start, so that a renewal or a change of plan keeps its meter. */
function grant(db: Database, accountId: string, verified: VerifiedPurchase): Promise<VerifiedPurchase> {
  const { plan, period, expiresAt } = verified;
  return db.transaction(async (tx) => {
    const saved = await tx
      .insert(purchases)
      .values(verified)
      .onConflictDoUpdate({ target: purchases.id, set: { plan, period, expiresAt } })
      .returning();
    await tx.update(accounts).set({ purchaseId: verified.id }).where(eq(accounts.id, accountId));
    return onlyRow(saved);
  });
}

export const planRoutes: Routes = async (app, { services }) => {
  const verifiers = verifiersFor(services.settings);
  const response = { 200: entitlementSchema };

  app.get(
    '/entitlement',
    { schema: { summary: 'The plan, its limits and their use', response } },
    (request) => readEntitlement(services, request.student),
  );

  app.post(
    '/purchases',
    { schema: { summary: 'Claim or restore a purchase', body: purchaseRequestSchema, response } },
    async ({ body: { store, receipt }, student }) => {
      const verify = verifiers.get(store);
      if (!verify) throw new ApiError('invalid_receipt', 'This server takes no purchases from that store.');
      const verified = await verify(receipt, services.now());
      if (!verified) throw new ApiError('invalid_receipt', 'The receipt was not accepted.');
      // Restoring a lapsed subscription must not displace a live one.
      if (verified.expiresAt <= services.now()) return readEntitlement(services, student);
      const purchase = await grant(services.db, student.accountId, {
        ...verified,
        id: `${store}:${verified.id}`,
      });
      return readEntitlement(services, { ...student, purchase });
    },
  );
};

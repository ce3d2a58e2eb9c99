import type { PaidPlan, Period } from '@whiteboard/contract';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../db/columns';

/** Outlives the accounts that restored it, so that reinstalling does not refill its allowance. */
export const purchases = pgTable('purchases', {
  id: text('id').primaryKey(),
  plan: text('plan').$type<PaidPlan>().notNull(),
  period: text('period').$type<Period>().notNull(),
  startedAt: moment('started_at').notNull(),
  expiresAt: moment('expires_at').notNull(),
});

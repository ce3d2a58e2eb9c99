import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../db/columns';
import { purchases } from '../plans/schema';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  deviceKeyHash: text('device_key_hash').notNull().unique(),
  purchaseId: text('purchase_id').references(() => purchases.id),
  createdAt: moment('created_at').notNull(),
});

const accountColumn = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: accountColumn(),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/**
 * All of a student's work hangs from their locker. A purge swaps the locker for a new one, so the
 * work goes by cascade, and a request that began before the purge has nowhere to store its result.
 */
export const lockers = pgTable('lockers', {
  id: uuid('id').primaryKey().defaultRandom(),
  accountId: accountColumn().unique(),
});

/** Every table that holds a student's work has this column, or cascades from a table that does. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder type is only practical inferred
export const lockerColumn = () =>
  uuid('locker_id')
    .notNull()
    .references(() => lockers.id, { onDelete: 'cascade' });

export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});

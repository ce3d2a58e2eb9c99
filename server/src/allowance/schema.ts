import type { CreditKind } from '@whiteboard/contract';
import { index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { lockerColumn } from '../accounts/schema';
import { jsonText, moment } from '../db/columns';

/** A meter counts one month of one allowance: an account's free one, or a purchase's. */
export const meters = pgTable('meters', {
  id: text('id').primaryKey(),
  checks: integer('checks').notNull().default(0),
  creations: integer('creations').notNull().default(0),
  resetAt: moment('reset_at').notNull(),
});

/** A credit held for a request in flight. It lapses unless its instance keeps renewing it. */
export const reservations = pgTable(
  'reservations',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    lockerId: lockerColumn(),
    requestKey: text('request_key').notNull(),
    meterId: text('meter_id').notNull(),
    kind: text('kind').$type<CreditKind>().notNull(),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [unique().on(table.lockerId, table.requestKey), index().on(table.meterId)],
);

export const storedReplies = pgTable(
  'stored_replies',
  {
    lockerId: lockerColumn(),
    requestKey: text('request_key').notNull(),
    reply: jsonText('reply').notNull(),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.lockerId, table.requestKey] }), index().on(table.createdAt)],
);

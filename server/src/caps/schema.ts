import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const dailyCounts = pgTable(
  'daily_counts',
  { name: text('name').notNull(), day: date('day').notNull(), count: integer('count').notNull() },
  (table) => [primaryKey({ columns: [table.name, table.day] })],
);

import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { lockerColumn } from '../accounts/schema';
import { bytes, moment } from '../db/columns';

export const sources = pgTable(
  'sources',
  {
    id: text('id').primaryKey(),
    lockerId: lockerColumn(),
    /** Null for a text file. */
    pages: integer('pages'),
    storedBytes: integer('stored_bytes').notNull(),
    /** False until its last chunk is written. */
    complete: boolean('complete').notNull().default(false),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [index('sources_locker').on(table.lockerId)],
);

/** A source is kept in pieces, so that no one query holds up an embedded database for long. */
export const sourceChunks = pgTable(
  'source_chunks',
  {
    sourceId: text('source_id')
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    /** The packed passages, or a PDF itself, from which its pages are drawn. */
    part: text('part').$type<'passages' | 'file'>().notNull(),
    position: integer('position').notNull(),
    content: bytes('content').notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.part, table.position] })],
);

import type { Difficulty } from '@whiteboard/contract';
import type { SavedQuestion } from '@whiteboard/sources';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { lockerColumn } from '../accounts/schema';
import { jsonText } from '../db/columns';
import { sources } from '../sources/schema';

export const questions = pgTable(
  'questions',
  {
    lockerId: lockerColumn(),
    /** Unique only in its locker, because a restored question brings its own. */
    id: text('id').notNull(),
    sourceId: text('source_id')
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    /** The id of the request that made its set. */
    setId: text('set_id'),
    /** Names the stored reply that also holds it. */
    requestKey: text('request_key'),
    difficulty: text('difficulty').$type<Difficulty>().notNull(),
    content: jsonText('content').$type<SavedQuestion>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.lockerId, table.id] }),
    index('questions_source').on(table.sourceId),
  ],
);

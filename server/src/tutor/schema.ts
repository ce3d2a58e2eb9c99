import type { ReportRequest } from '@whiteboard/contract';
import type { Answered } from '@whiteboard/tutor';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { lockerColumn } from '../accounts/schema';
import type { Payment } from '../allowance/ledger';
import { jsonText, moment } from '../db/columns';

/** A request and its rechecks, as far as they have got. */
export interface Exchange extends Answered {
  /** Set while the student has been asked only what they wrote, and has had nothing for the credit yet. */
  refundable?: Payment;
  consultations?: number;
}

/** What was read of a request, kept so that it can be checked again. Pictures are never stored. */
export const tutorReadings = pgTable(
  'tutor_readings',
  {
    lockerId: lockerColumn(),
    requestId: text('request_id').notNull(),
    checked: jsonText('checked').$type<Exchange>().notNull(),
    rechecks: integer('rechecks').notNull().default(0),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.lockerId, table.requestId] }), index().on(table.createdAt)],
);

export const feedbackReports = pgTable(
  'feedback_reports',
  {
    lockerId: lockerColumn(),
    requestId: text('request_id').notNull(),
    reason: text('reason').$type<ReportRequest['reason']>().notNull(),
    content: jsonText('content').$type<Pick<ReportRequest, 'feedback' | 'comment'>>().notNull(),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.lockerId, table.requestId] }), index().on(table.createdAt)],
);

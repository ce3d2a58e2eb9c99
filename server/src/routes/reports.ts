import { doneSchema, reportRequestSchema } from '@whiteboard/contract';
import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import { countToday } from '../caps/dailyCaps';
import { ApiError } from '../http/ApiError';
import type { Routes } from '../services';
import { feedbackReports } from '../tutor/schema';

const KEPT_DAYS = 30;
const REPORTS_PER_DAY = 50;

export const reportRoutes: Routes = async (app, { services: { db, now, upkeep } }) => {
  upkeep.add((tx, time) =>
    tx.delete(feedbackReports).where(lt(feedbackReports.createdAt, subDays(time, KEPT_DAYS))),
  );

  app.post(
    '/reports',
    {
      schema: {
        summary: "Report a tutor's reply to the operator",
        body: reportRequestSchema,
        response: { 200: doneSchema },
      },
    },
    async ({ body: { requestId, reason, ...content }, student, log }) => {
      if (!(await countToday(db, `reports of ${student.accountId}`, REPORTS_PER_DAY, now()))) {
        throw new ApiError('rate_limited', 'Too many reports today. Try again tomorrow.');
      }
      const report = { reason, content, createdAt: now() };
      await db
        .insert(feedbackReports)
        .values({ lockerId: student.lockerId, requestId, ...report })
        .onConflictDoUpdate({ target: [feedbackReports.lockerId, feedbackReports.requestId], set: report });
      log.warn({ reason }, 'a student reported feedback');
      return { ok: true } as const;
    },
  );
};

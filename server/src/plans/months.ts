import { utc } from '@date-fns/utc';
import { addMonths, differenceInCalendarMonths } from 'date-fns';

export const monthsAfter = (date: Date, months: number): Date =>
  new Date(addMonths(date, months, { in: utc }));

/**
 * The allowance month that holds `now`. Each is counted in UTC from the anchor, never from the
 * month before, so that an anchor on the 31st returns to the 31st after February.
 */
export function allowanceMonth(anchor: Date, now: Date): { index: number; end: Date } {
  const calendarMonths = differenceInCalendarMonths(now, anchor, { in: utc });
  const index = Math.max(0, monthsAfter(anchor, calendarMonths) > now ? calendarMonths - 1 : calendarMonths);
  return { index, end: monthsAfter(anchor, index + 1) };
}

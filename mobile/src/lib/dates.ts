import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** "6 Jan", with the year when it is not this one. */
export function formatDay(date: string | number): string {
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

import type { Period, Plan } from '@whiteboard/contract';
import { min } from 'date-fns';
import type { Student } from '../accounts/student';
import { allowanceMonth } from '../plans/months';

export interface Standing {
  plan: Plan;
  period?: Period;
  meterId: string;
  resetAt: Date;
}

/** The plan that a student is on now, and the meter that counts their use of it. */
export function standingOf({ accountId, createdAt, purchase }: Student, now: Date): Standing {
  if (!purchase || purchase.expiresAt <= now) {
    const { index, end } = allowanceMonth(createdAt, now);
    return { plan: 'free', meterId: `${accountId}/${index}`, resetAt: end };
  }
  const { index, end } = allowanceMonth(purchase.startedAt, now);
  return {
    plan: purchase.plan,
    period: purchase.period,
    meterId: `${purchase.id}/${index}`,
    resetAt: min([end, purchase.expiresAt]),
  };
}

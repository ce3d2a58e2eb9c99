import { localReceiptSchema, type PaidPlan, type Period } from '@whiteboard/contract';
import { addDays } from 'date-fns';
import type { Settings } from '../config/settings';
import { monthsAfter } from './months';

export interface VerifiedPurchase {
  /** The store's id for the subscription, which stays the same across renewals and reinstalls. */
  id: string;
  plan: PaidPlan;
  period: Period;
  startedAt: Date;
  expiresAt: Date;
}

/** Gives undefined for a receipt that the store does not vouch for. */
export type ReceiptVerifier = (receipt: string, now: Date) => Promise<VerifiedPurchase | undefined>;

const MONTHS_PAID: Record<Period, number> = { monthly: 1, annual: 12 };

function readLocalReceipt(receipt: string) {
  try {
    return localReceiptSchema.parse(JSON.parse(receipt));
  } catch {
    return undefined;
  }
}

/** Believes whatever the app's local store wrote, so it must never run in production. */
const verifyLocalReceipt: ReceiptVerifier = async (text, now) => {
  const receipt = readLocalReceipt(text);
  if (!receipt) return undefined;
  const { purchaseId: id, plan, period } = receipt;
  const startedAt = new Date(receipt.purchasedAt);
  // A day's grace for a device whose clock runs ahead.
  if (startedAt > addDays(now, 1)) return undefined;
  return { id, plan, period, startedAt, expiresAt: monthsAfter(startedAt, MONTHS_PAID[period]) };
};

/** Verifiers by the name of their store. */
export function verifiersFor({ production }: Settings): Map<string, ReceiptVerifier> {
  return new Map(production ? [] : [['local', verifyLocalReceipt]]);
}

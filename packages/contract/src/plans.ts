import { z } from 'zod';

export const planSchema = z.enum(['free', 'study', 'pro']);
export type Plan = z.infer<typeof planSchema>;
export type PaidPlan = Exclude<Plan, 'free'>;

export const periodSchema = z.enum(['monthly', 'annual']);
export type Period = z.infer<typeof periodSchema>;

export const allowanceSchema = z.object({ checks: z.int().min(0), creations: z.int().min(0) });
export type Allowance = z.infer<typeof allowanceSchema>;
export type CreditKind = keyof Allowance;

export const DEFAULT_ALLOWANCES: Record<Plan, Allowance> = {
  free: { checks: 20, creations: 3 },
  study: { checks: 150, creations: 20 },
  pro: { checks: 600, creations: 100 },
};

export const entitlementSchema = z.object({
  plan: planSchema,
  period: periodSchema.optional(),
  checksUsed: z.int(),
  checksLimit: z.int(),
  creationsUsed: z.int(),
  creationsLimit: z.int(),
  periodResetAt: z.iso.datetime(),
  allowances: z.record(planSchema, allowanceSchema).optional().describe("Every plan's limits on this server"),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseRequestSchema = z.object({
  store: z.string().min(1).max(32).describe('Chooses the verifier, such as "local"'),
  receipt: z.string().min(1).max(32_768),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

/** What the local store writes, as JSON, into `receipt`. Production refuses it. */
export const localReceiptSchema = z.object({
  purchaseId: z.uuid(),
  plan: planSchema.exclude(['free']),
  period: periodSchema,
  purchasedAt: z.iso.datetime(),
});
export type LocalReceipt = z.infer<typeof localReceiptSchema>;

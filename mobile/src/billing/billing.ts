import type { PaidPlan, Period, PurchaseRequest } from '@whiteboard/contract';

export interface PlanOffer {
  planId: PaidPlan;
  period: Period;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export interface StorePurchase {
  planId: PaidPlan;
  period: Period;
  /** What the server verifies before it grants the plan. */
  proof: PurchaseRequest;
}

/** What an app store does for us. The server, not the store, decides the plan and its limits. */
export interface Billing {
  /** No money changes hands, and the paywall says so. */
  readonly isLocal: boolean;
  getPlans(): Promise<PlanOffer[]>;
  /** Null when the user backs out. */
  purchase(planId: PaidPlan, period: Period): Promise<StorePurchase | null>;
  /** Asks the store for the user's subscription, if there is one. */
  restore(): Promise<StorePurchase | null>;
  openManagement(): Promise<void>;
  /** The subscription that this run of the app has bought or restored. */
  currentEntitlement(): Promise<StorePurchase | null>;
}

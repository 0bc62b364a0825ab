export const PLAN_IDS = ['yearly', 'monthly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  /** The price as the store formats it for the user's account. */
  displayPrice: string;
  /** The same price as a number, for comparing plans. */
  price: number;
  /** The free trial that this user is eligible for. */
  trial: {count: number; unit: 'day' | 'month' | 'year'} | null;
}

export interface Entitlement {
  premium: boolean;
  plan: PlanId | null;
  /** ISO datetime. Null for lifetime, and where the store does not report it. */
  expiresAt: string | null;
  /** ISO datetime of the store's answer. */
  checkedAt: string;
}

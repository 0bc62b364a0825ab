import {DAY_MS} from './calendarDate';
import {roundToDecimals} from './rounding';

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

const MAX_CACHE_AGE_MS = 7 * DAY_MS;

/**
 * Returns whether `entitlement` can replace the result of a failed check. `expiresAt` is
 * ignored, because the store renews a subscription while the phone is offline.
 */
export function isCacheValid(entitlement: Entitlement, now: number): boolean {
  const age = now - Date.parse(entitlement.checkedAt);
  return age >= 0 && age <= MAX_CACHE_AGE_MS;
}

/** Returns the yearly plan's saving on twelve months, in percent, rounded down. */
export function getYearlySaving(plans: readonly Plan[]): number | undefined {
  const yearly = plans.find(({id}) => id === 'yearly');
  const monthly = plans.find(({id}) => id === 'monthly');
  if (!yearly || !monthly?.price) {
    return undefined;
  }
  const percent = 100 - (100 * yearly.price) / (12 * monthly.price);
  // Removes binary rounding error, which could turn an exact 50 into 49.
  const saving = Math.floor(roundToDecimals(percent, 6));
  return saving > 0 ? saving : undefined;
}

/** Returns `plans` in the order of `PLAN_IDS`. */
export function sortPlans(plans: readonly Plan[]): Plan[] {
  return PLAN_IDS.flatMap(id => plans.find(plan => plan.id === id) ?? []);
}

import type {Entitlement, Plan, PlanId} from '../../domain/entitlement';
import type {
  StoreOffer,
  StorePricingPhase,
  StorePurchase,
} from '../../specs/NativeStoreBilling';

/** The product ids in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'com.troyline.app.premium.monthly',
  yearly: 'com.troyline.app.premium.yearly',
  lifetime: 'com.troyline.app.premium.lifetime',
};

const PLANS_BY_PRECEDENCE = ['lifetime', 'yearly', 'monthly'] as const;

const DAYS_PER_UNIT = {day: 1, month: 30, year: 365};

function parseTrial({period, cycleCount}: StorePricingPhase): Plan['trial'] {
  const match = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/.exec(period);
  if (!match) {
    return null;
  }
  const [years, months, weeks, days] = match
    .slice(1)
    .map(digits => Number(digits ?? 0) * cycleCount);
  if (years > 0) {
    return {count: years, unit: 'year'};
  }
  return months > 0
    ? {count: months, unit: 'month'}
    : {count: weeks * 7 + days, unit: 'day'};
}

function getTrial({phases}: StoreOffer): Plan['trial'] {
  return phases.length > 1 && phases[0].price === 0
    ? parseTrial(phases[0])
    : null;
}

function getTrialDays(offer: StoreOffer): number {
  const trial = getTrial(offer);
  return trial ? trial.count * DAYS_PER_UNIT[trial.unit] : 0;
}

/** Prefers the longest free trial, and then the offer with the fewest phases. */
export function selectOffer(
  offers: StoreOffer[],
  plan: PlanId,
): StoreOffer | undefined {
  return offers
    .filter(({productId}) => productId === PRODUCT_IDS[plan])
    .sort(
      (left, right) =>
        getTrialDays(right) - getTrialDays(left) ||
        left.phases.length - right.phases.length,
    )[0];
}

export function createPlan(id: PlanId, offer: StoreOffer): Plan {
  const {displayPrice, price} = offer.phases[offer.phases.length - 1];
  return {id, displayPrice, price, trial: getTrial(offer)};
}

/** Google Play refunds a purchase that stays unacknowledged for three days. */
export function needsFinishing(purchase: StorePurchase): boolean {
  return (
    purchase.isVerified && !purchase.isFinished && purchase.state !== 'pending'
  );
}

export function deriveEntitlement(
  purchases: StorePurchase[],
  now: number,
): Entitlement {
  const checkedAt = new Date(now).toISOString();
  for (const plan of PLANS_BY_PRECEDENCE) {
    const purchase = purchases.find(
      ({productId, state, isVerified}) =>
        productId === PRODUCT_IDS[plan] && state === 'active' && isVerified,
    );
    if (purchase) {
      // In a billing grace period, access continues past the reported expiry.
      const expiresAt =
        purchase.expiresAt !== undefined && purchase.expiresAt > now
          ? new Date(purchase.expiresAt).toISOString()
          : null;
      return {premium: true, plan, expiresAt, checkedAt};
    }
  }
  return {premium: false, plan: null, expiresAt: null, checkedAt};
}

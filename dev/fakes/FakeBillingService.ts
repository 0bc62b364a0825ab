import {DAY_MS} from '../../src/domain/calendarDate';
import type {Entitlement, Plan, PlanId} from '../../src/domain/entitlement';
import type {
  BillingService,
  PurchaseResult,
} from '../../src/services/BillingService';
import type {Unsubscribe} from '../../src/services/deviceServices';

export const STORE_OUTCOMES = ['succeed', 'fail', 'timeout'] as const;
export const PURCHASE_OUTCOMES = [
  ...STORE_OUTCOMES,
  'cancel',
  'pending',
] as const;

type StoreOutcome = (typeof STORE_OUTCOMES)[number];
type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

/** A call with the outcome `timeout` rejects after this delay. */
export const FAKE_STORE_TIMEOUT_MS = 30_000;

const FIXED_PLANS: Plan[] = [
  {id: 'monthly', displayPrice: '$4.99', price: 4.99, trial: null},
  {
    id: 'yearly',
    displayPrice: '$29.99',
    price: 29.99,
    trial: {count: 7, unit: 'day'},
  },
  {id: 'lifetime', displayPrice: '$79.99', price: 79.99, trial: null},
];

const PERIOD_DAYS = {monthly: 31, yearly: 365};

async function simulateOutcome(outcome: PurchaseOutcome): Promise<void> {
  if (outcome === 'timeout') {
    await new Promise<void>(resolve =>
      setTimeout(resolve, FAKE_STORE_TIMEOUT_MS),
    );
  }
  if (outcome === 'timeout' || outcome === 'fail') {
    throw new Error(`The store call was rejected with outcome ${outcome}.`);
  }
}

export class FakeBillingService implements BillingService {
  plans = FIXED_PLANS;
  plansOutcome: StoreOutcome = 'succeed';
  purchaseOutcome: PurchaseOutcome = 'succeed';
  restoreOutcome: StoreOutcome = 'succeed';
  checkOutcome: StoreOutcome = 'succeed';
  /** The plan that this device knows of. Assigning it notifies no listener. */
  ownedPlan: PlanId | null = null;
  /** A plan of the store account that only `restore` finds. */
  restorablePlan: PlanId | null = null;
  managementOpenCount = 0;

  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  /** `onPlanAcquired` reports each successful purchase and restore. */
  constructor(private readonly onPlanAcquired?: (plan: PlanId) => void) {}

  async getPlans(): Promise<Plan[]> {
    await simulateOutcome(this.plansOutcome);
    return this.plans;
  }

  async purchase(plan: PlanId): Promise<PurchaseResult> {
    await simulateOutcome(this.purchaseOutcome);
    if (this.purchaseOutcome === 'cancel') {
      return {outcome: 'cancelled'};
    }
    if (this.purchaseOutcome === 'pending') {
      return {outcome: 'pending'};
    }
    this.acquirePlan(plan);
    return {outcome: 'purchased', entitlement: this.createEntitlement()};
  }

  async restore(): Promise<Entitlement> {
    await simulateOutcome(this.restoreOutcome);
    if (this.restorablePlan) {
      this.acquirePlan(this.restorablePlan);
    }
    return this.createEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    const entitlement = this.createEntitlement();
    await simulateOutcome(this.checkOutcome);
    return entitlement;
  }

  onEntitlementChange(
    listener: (entitlement: Entitlement) => void,
  ): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openManagement(): Promise<void> {
    this.managementOpenCount += 1;
  }

  /** Simulates a purchase that completes outside the app; null is a refund. */
  emitPlanChange(plan: PlanId | null): void {
    this.ownedPlan = plan;
    this.listeners.forEach(listener => listener(this.createEntitlement()));
  }

  private acquirePlan(plan: PlanId): void {
    this.ownedPlan = plan;
    this.onPlanAcquired?.(plan);
  }

  private createEntitlement(): Entitlement {
    const plan = this.ownedPlan;
    const now = Date.now();
    return {
      premium: plan !== null,
      plan,
      expiresAt:
        plan === null || plan === 'lifetime'
          ? null
          : new Date(now + PERIOD_DAYS[plan] * DAY_MS).toISOString(),
      checkedAt: new Date(now).toISOString(),
    };
  }
}

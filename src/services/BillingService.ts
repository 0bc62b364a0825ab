import type {Entitlement, Plan, PlanId} from '../domain/entitlement';
import type {Unsubscribe} from './deviceServices';

export type PurchaseResult =
  | {outcome: 'purchased'; entitlement: Entitlement}
  | {outcome: 'pending' | 'cancelled'};

/** The app stores' billing. Every method rejects when the store fails. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  /** Synchronizes with the store account, which may ask the user to sign in. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports a purchase that completes later or outside the app, and a refund. */
  onEntitlementChange(
    listener: (entitlement: Entitlement) => void,
  ): Unsubscribe;
  /** Opens the store's page for managing subscriptions. */
  openManagement(): Promise<void>;
}

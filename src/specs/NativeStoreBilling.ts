import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface StorePricingPhase {
  displayPrice: string;
  price: number;
  /** ISO 8601 duration of one cycle, such as `P1W`. Empty for a one-time price. */
  period: string;
  cycleCount: number;
}

/** One way to buy a product that the user is eligible for. */
export interface StoreOffer {
  productId: string;
  /** Selects the offer on Google Play. Empty on the App Store. */
  offerToken: string;
  /** In billing order; the last phase is the regular price. */
  phases: StorePricingPhase[];
}

export interface StorePurchase {
  /** The transaction id on the App Store, the purchase token on Google Play. */
  id: string;
  productId: string;
  /** `inactive` is expired, refunded or replaced. A grace period is `active`. */
  state: 'active' | 'inactive' | 'pending';
  /** Whether the store's signature is valid. */
  isVerified: boolean;
  /** Finished on the App Store, acknowledged on Google Play. */
  isFinished: boolean;
  /** Epoch milliseconds. Google Play reports no expiry to the device. */
  expiresAt?: number;
}

export interface StorePurchaseResult {
  outcome: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  purchases: StorePurchase[];
}

export interface Spec extends TurboModule {
  /** Products that the store does not know are omitted. */
  getOffers(
    subscriptionIds: string[],
    oneTimeIds: string[],
  ): Promise<StoreOffer[]>;
  /** Returns every current purchase and every unfinished one. */
  getPurchases(): Promise<StorePurchase[]>;
  purchaseOffer(
    productId: string,
    offerToken: string,
  ): Promise<StorePurchaseResult>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Reloads the account's purchases, which may ask the user to sign in. */
  syncPurchases(): Promise<void>;
  /** Starts `onPurchasesChange` events. Later calls have no effect. */
  observePurchases(): void;
  /** Reports a change that is not the result of `purchaseOffer`. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');

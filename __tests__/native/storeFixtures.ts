import {PRODUCT_IDS} from '../../src/native/billing/storeProducts';
import type {
  Spec,
  StoreOffer,
  StorePricingPhase,
  StorePurchase,
} from '../../src/specs/NativeStoreBilling';

export const REGULAR_PHASE = {
  displayPrice: '29,99 €',
  price: 29.99,
  period: 'P1Y',
  cycleCount: 0,
};

export function createFreePhase(period: string, cycleCount = 1) {
  return {displayPrice: 'Free', price: 0, period, cycleCount};
}

export function createYearlyOffer(
  offerToken: string,
  ...introductoryPhases: StorePricingPhase[]
): StoreOffer {
  return {
    productId: PRODUCT_IDS.yearly,
    offerToken,
    phases: [...introductoryPhases, REGULAR_PHASE],
  };
}

export function createPurchase(
  overrides: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    id: 'purchase-1',
    productId: PRODUCT_IDS.yearly,
    state: 'active',
    isVerified: true,
    isFinished: false,
    ...overrides,
  };
}

/** A native module that sells the yearly plan to a user who owns nothing. */
export function createStoreMock(): jest.Mocked<Spec> {
  return {
    getOffers: jest.fn().mockResolvedValue([createYearlyOffer('base')]),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseOffer: jest
      .fn()
      .mockResolvedValue({outcome: 'completed', purchases: [createPurchase()]}),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    observePurchases: jest.fn(),
    onPurchasesChange: jest.fn().mockReturnValue({remove: jest.fn()}),
  };
}

import {createBillingService} from '../../src/native/billing/createBillingService';
import {PRODUCT_IDS} from '../../src/native/billing/storeProducts';
import type {BillingService} from '../../src/services/BillingService';
import {
  createFreePhase,
  createPurchase,
  createStoreMock,
  createYearlyOffer,
} from './storeFixtures';

let store: ReturnType<typeof createStoreMock>;
let billing: BillingService;

beforeEach(() => {
  store = createStoreMock();
  billing = createBillingService(store);
});

describe('getPlans', () => {
  it('omits a plan that the store does not offer', async () => {
    const plans = await billing.getPlans();

    expect(plans.map(({id}) => id)).toEqual(['yearly']);
  });

  it('rejects when the store offers no plan', async () => {
    store.getOffers.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow('no offer');
  });
});

describe('purchase', () => {
  it('buys the offer whose trial the paywall shows', async () => {
    store.getOffers.mockResolvedValue([
      createYearlyOffer('base'),
      createYearlyOffer('trial', createFreePhase('P1W')),
    ]);

    await billing.purchase('yearly');

    expect(store.purchaseOffer).toHaveBeenCalledWith(
      PRODUCT_IDS.yearly,
      'trial',
    );
  });

  it('grants premium for a verified purchase', async () => {
    expect(await billing.purchase('yearly')).toMatchObject({
      outcome: 'purchased',
      entitlement: {premium: true, plan: 'yearly'},
    });
  });

  it('finishes a verified purchase', async () => {
    await billing.purchase('yearly');

    expect(store.finishPurchase).toHaveBeenCalledWith('purchase-1');
  });

  it('grants premium although finishing fails', async () => {
    store.finishPurchase.mockRejectedValue(new Error('offline'));

    expect((await billing.purchase('yearly')).outcome).toBe('purchased');
  });

  it('rejects an unverified purchase', async () => {
    store.purchaseOffer.mockResolvedValue({
      outcome: 'completed',
      purchases: [createPurchase({isVerified: false})],
    });

    await expect(billing.purchase('yearly')).rejects.toThrow('no verified');
  });

  it.each(['cancelled', 'pending'] as const)(
    'passes on the outcome %s',
    async outcome => {
      store.purchaseOffer.mockResolvedValue({outcome, purchases: []});

      expect(await billing.purchase('yearly')).toEqual({outcome});
    },
  );

  it('reports an unpaid Google Play purchase as pending', async () => {
    store.purchaseOffer.mockResolvedValue({
      outcome: 'completed',
      purchases: [createPurchase({state: 'pending'})],
    });

    expect(await billing.purchase('yearly')).toEqual({outcome: 'pending'});
  });

  it('grants premium for a product that the account already owns', async () => {
    store.purchaseOffer.mockResolvedValue({
      outcome: 'alreadyOwned',
      purchases: [],
    });
    store.getPurchases.mockResolvedValue([createPurchase()]);

    expect((await billing.purchase('yearly')).outcome).toBe('purchased');
  });
});

describe('getEntitlement', () => {
  it('finishes exactly the verified, paid and unfinished purchases', async () => {
    store.getPurchases.mockResolvedValue([
      createPurchase({id: 'active'}),
      createPurchase({id: 'expired', state: 'inactive'}),
      createPurchase({id: 'finished', isFinished: true}),
      createPurchase({id: 'pending', state: 'pending'}),
      createPurchase({id: 'unverified', isVerified: false}),
    ]);

    await billing.getEntitlement();

    expect(store.finishPurchase.mock.calls).toEqual([['active'], ['expired']]);
  });

  it('rejects, instead of reporting a free user, when the store fails', async () => {
    store.getPurchases.mockRejectedValue(new Error('unavailable'));

    await expect(billing.getEntitlement()).rejects.toThrow('unavailable');
  });
});

describe('restore', () => {
  it('reads the purchases after the account is synchronized', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([createPurchase()]);
    });

    expect((await billing.restore()).premium).toBe(true);
  });
});

describe('onEntitlementChange', () => {
  function emitPurchasesChange() {
    return store.onPurchasesChange.mock.calls[0][0]();
  }

  it('starts the native observer', () => {
    billing.onEntitlementChange(jest.fn());

    expect(store.observePurchases).toHaveBeenCalled();
  });

  it('reports a purchase that completes outside the app', async () => {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    store.getPurchases.mockResolvedValue([createPurchase()]);

    await emitPurchasesChange();

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({premium: true}),
    );
  });

  it('reports nothing when the store fails', async () => {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    store.getPurchases.mockRejectedValue(new Error('unavailable'));

    await emitPurchasesChange();

    expect(listener).not.toHaveBeenCalled();
  });
});

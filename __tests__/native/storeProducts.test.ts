import {
  createPlan,
  deriveEntitlement,
  PRODUCT_IDS,
  selectOffer,
} from '../../src/native/billing/storeProducts';
import {
  createFreePhase,
  createPurchase,
  createYearlyOffer,
  REGULAR_PHASE,
} from './storeFixtures';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const DISCOUNT_PHASE = {...REGULAR_PHASE, price: 9.99, cycleCount: 1};

describe('createPlan', () => {
  it('shows the regular price of an offer that starts with a discount', () => {
    const plan = createPlan('yearly', createYearlyOffer('', DISCOUNT_PHASE));

    expect(plan).toEqual({
      id: 'yearly',
      displayPrice: '29,99 €',
      price: 29.99,
      trial: null,
    });
  });

  it.each([
    ['P3D', 1, {count: 3, unit: 'day'}],
    ['P1W', 1, {count: 7, unit: 'day'}],
    ['P4W2D', 1, {count: 30, unit: 'day'}],
    ['P1M', 3, {count: 3, unit: 'month'}],
    ['P1Y', 1, {count: 1, unit: 'year'}],
  ])('reads a free period %s with %i cycles', (period, cycles, expected) => {
    const offer = createYearlyOffer('', createFreePhase(period, cycles));

    expect(createPlan('yearly', offer).trial).toEqual(expected);
  });

  it('promises no trial when its period is unknown', () => {
    const offer = createYearlyOffer('', createFreePhase(''));

    expect(createPlan('yearly', offer).trial).toBeNull();
  });
});

describe('selectOffer', () => {
  it('prefers the longest free trial', () => {
    const offers = [
      createYearlyOffer('base'),
      createYearlyOffer('month', createFreePhase('P1M')),
      createYearlyOffer('twoWeeks', createFreePhase('P2W')),
    ];

    expect(selectOffer(offers, 'yearly')?.offerToken).toBe('month');
  });

  it('prefers the base plan to an offer whose terms the paywall cannot show', () => {
    const offers = [
      createYearlyOffer('discount', DISCOUNT_PHASE),
      createYearlyOffer('base'),
    ];

    expect(selectOffer(offers, 'yearly')?.offerToken).toBe('base');
  });

  it('ignores the offers of another product', () => {
    expect(selectOffer([createYearlyOffer('base')], 'monthly')).toBeUndefined();
  });
});

describe('deriveEntitlement', () => {
  it('reports the plan and expiry of an active subscription', () => {
    const expiresAt = Date.parse('2027-01-01T00:00:00Z');

    expect(deriveEntitlement([createPurchase({expiresAt})], NOW)).toEqual({
      premium: true,
      plan: 'yearly',
      expiresAt: '2027-01-01T00:00:00.000Z',
      checkedAt: '2026-06-01T12:00:00.000Z',
    });
  });

  it('keeps premium without an expiry in a billing grace period', () => {
    const purchase = createPurchase({expiresAt: NOW - 1});

    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      premium: true,
      expiresAt: null,
    });
  });

  it('prefers lifetime to a subscription', () => {
    const purchases = [
      createPurchase(),
      createPurchase({productId: PRODUCT_IDS.lifetime}),
    ];

    expect(deriveEntitlement(purchases, NOW).plan).toBe('lifetime');
  });

  it.each([
    ['unverified', createPurchase({isVerified: false})],
    ['pending', createPurchase({state: 'pending'})],
    ['inactive', createPurchase({state: 'inactive'})],
    ['of an unknown product', createPurchase({productId: 'other'})],
  ])('grants nothing for a purchase that is %s', (_name, purchase) => {
    expect(deriveEntitlement([purchase], NOW)).toMatchObject({
      premium: false,
      plan: null,
    });
  });
});

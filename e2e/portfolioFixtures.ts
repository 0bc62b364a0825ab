import type {Holding, Portfolio} from '../src/domain/portfolio/types';

/** Returns an unsold holding: one 1 oz bar at 1800 USD, unless `fields` differ. */
export function createHoldingFixture(
  id: string,
  fields: Partial<Holding> = {},
): Holding {
  return {
    id,
    unitType: 'bar1oz',
    quantity: 1,
    karat: 24,
    pricePerUnit: 1800,
    currency: 'USD',
    purchasedAt: '2024-01-15',
    isGift: false,
    note: '',
    remainingQty: fields.quantity ?? 1,
    createdAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  };
}

/** Bars, coins, jewelry, a gift and three sales. It suits `SHOWCASE_SPOT`. */
export const SHOWCASE_PORTFOLIO: Portfolio = {
  holdings: [
    createHoldingFixture('bars-2022', {
      quantity: 3,
      remainingQty: 2,
      pricePerUnit: 1950,
      purchasedAt: '2022-03-04',
    }),
    createHoldingFixture('bar-2025', {
      pricePerUnit: 3310,
      purchasedAt: '2025-06-09',
    }),
    createHoldingFixture('wedding-bar', {
      pricePerUnit: 0,
      purchasedAt: '2023-12-25',
      isGift: true,
      note: 'Wedding',
    }),
    createHoldingFixture('necklace', {
      unitType: 'g',
      quantity: 50,
      karat: 18,
      pricePerUnit: 63.8,
      purchasedAt: '2024-10-02',
      note: 'Rope chain',
    }),
    createHoldingFixture('krugerrands', {
      unitType: 'krugerrand',
      quantity: 2,
      karat: 22,
      pricePerUnit: 2085,
      purchasedAt: '2023-05-16',
    }),
    createHoldingFixture('sovereigns-2022', {
      unitType: 'sovereign',
      quantity: 2,
      remainingQty: 0,
      karat: 22,
      pricePerUnit: 452,
      purchasedAt: '2022-09-12',
    }),
    createHoldingFixture('sovereigns-2026', {
      unitType: 'sovereign',
      quantity: 4,
      remainingQty: 2,
      karat: 22,
      pricePerUnit: 1040,
      purchasedAt: '2026-02-20',
    }),
  ],
  sales: [
    {
      id: 'bar-sale',
      unitType: 'bar1oz',
      quantity: 1,
      pricePerUnit: 2550,
      currency: 'USD',
      soldAt: '2024-09-18',
      costBasis: 1950,
      realizedGain: 600,
      lots: [{holdingId: 'bars-2022', qty: 1}],
    },
    {
      id: 'sovereign-sale',
      unitType: 'sovereign',
      quantity: 3,
      pricePerUnit: 965,
      currency: 'USD',
      soldAt: '2026-08-03',
      costBasis: 1944,
      realizedGain: 951,
      lots: [
        {holdingId: 'sovereigns-2022', qty: 2},
        {holdingId: 'sovereigns-2026', qty: 1},
      ],
    },
    {
      id: 'sovereign-loss',
      unitType: 'sovereign',
      quantity: 1,
      pricePerUnit: 985,
      currency: 'USD',
      soldAt: '2026-11-24',
      costBasis: 1040,
      realizedGain: -55,
      lots: [{holdingId: 'sovereigns-2026', qty: 1}],
    },
  ],
};

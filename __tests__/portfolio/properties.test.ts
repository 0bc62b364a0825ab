import Big from 'big.js';
import fc from 'fast-check';

import {
  filterEligibleLots,
  getOpenQuantity,
  groupOpenLots,
} from '../../src/domain/portfolio/fifo';
import {addHolding} from '../../src/domain/portfolio/holdings';
import {removeSale} from '../../src/domain/portfolio/sales';
import {portfolioSchema} from '../../src/domain/portfolio/schema';
import type {Portfolio} from '../../src/domain/portfolio/types';
import {createHoldingFixture} from '../../e2e/portfolioFixtures';
import {computeTotals, createPortfolio, sellLots} from './builders';

const PARAMETERS = {seed: 5, numRuns: 300};

const quantityArbitrary = fc
  .tuple(fc.integer({min: 1, max: 2_000_000_000}), fc.integer({min: 6, max: 8}))
  .map(([digits, decimals]) => Number(`${digits}e-${decimals}`));
const priceArbitrary = fc
  .integer({min: 0, max: 500_000})
  .map(cents => cents / 100);
const dateArbitrary = fc
  .integer({min: 2015, max: 2026})
  .map(year => `${year}-06-01`);
const unitArbitrary = fc.constantFrom('g' as const, 'tola' as const);

const holdingArbitrary = fc.record({
  unitType: unitArbitrary,
  quantity: quantityArbitrary,
  karat: fc.constantFrom(14, 22, 24),
  pricePerUnit: priceArbitrary,
  purchasedAt: dateArbitrary,
  isGift: fc.boolean(),
});

const orderArbitrary = fc.record({
  unitType: unitArbitrary,
  quantity: quantityArbitrary,
  karat: fc.constantFrom(undefined, undefined, 22),
  pricePerUnit: priceArbitrary,
  soldAt: dateArbitrary,
});

/** Each state follows from the one before by one sale, and passes through JSON. */
const historyArbitrary = fc
  .tuple(
    fc.array(holdingArbitrary, {minLength: 3, maxLength: 12}),
    fc.array(orderArbitrary, {minLength: 3, maxLength: 12}),
  )
  .map(([holdings, orders]) => {
    const states = [createPortfolio(...holdings)];
    for (const order of orders) {
      const state = states[states.length - 1];
      const openLots = groupOpenLots(state.holdings).get(order.unitType) ?? [];
      const available = getOpenQuantity(filterEligibleLots(openLots, order));
      if (available > 0) {
        const quantity = Math.min(order.quantity, available);
        const sold = sellLots(state, {...order, quantity});
        states.push(portfolioSchema.parse(JSON.parse(JSON.stringify(sold))));
      }
    }
    return states;
  })
  .filter(states => states.length > 1);

const portfolioArbitrary = historyArbitrary.map(
  states => states[states.length - 1],
);

function sumExactly(values: number[]): string {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed();
}

it('conserves quantity exactly', () => {
  fc.assert(
    fc.property(portfolioArbitrary, ({holdings, sales}) => {
      const remaining = holdings.map(holding => holding.remainingQty);
      const sold = sales.map(sale => sale.quantity);

      expect(sumExactly([...remaining, ...sold])).toBe(
        sumExactly(holdings.map(holding => holding.quantity)),
      );
    }),
    PARAMETERS,
  );
});

it('undoes a sale by deleting it', () => {
  fc.assert(
    fc.property(historyArbitrary, states => {
      states.slice(1).forEach((state, index) => {
        expect(removeSale(state, `s${index}`)).toEqual(states[index]);
      });
    }),
    PARAMETERS,
  );
});

it('returns to the purchases when the sales are deleted oldest first', () => {
  fc.assert(
    fc.property(historyArbitrary, states => {
      const last = states[states.length - 1];

      const restored = last.sales.reduce<Portfolio>(
        (state, sale) => portfolioSchema.parse(removeSale(state, sale.id)),
        last,
      );

      expect(restored).toEqual(states[0]);
    }),
    PARAMETERS,
  );
});

it('has gains equal to proceeds plus value minus cost, gifts aside', () => {
  fc.assert(
    fc.property(portfolioArbitrary, priceArbitrary, (portfolio, spotPrice) => {
      const purchases = portfolio.holdings.filter(holding => !holding.isGift);
      let expected = 0;
      for (const holding of purchases) {
        const grams = holding.unitType === 'g' ? 1 : 11.6638038;
        const ounces = (grams / 31.1034768) * (holding.karat / 24);
        expected += holding.remainingQty * ounces * spotPrice;
        expected -= holding.quantity * holding.pricePerUnit;
        for (const sale of portfolio.sales) {
          const lot = sale.lots.find(({holdingId}) => holdingId === holding.id);
          expected += (lot?.qty ?? 0) * sale.pricePerUnit;
        }
      }

      const {realizedGain, unrealizedGain} = computeTotals(
        portfolio,
        spotPrice,
      );

      expect(Number(realizedGain) + Number(unrealizedGain)).toBeCloseTo(
        expected,
        4,
      );
    }),
    PARAMETERS,
  );
});

it('changes neither gain when a gift is added', () => {
  fc.assert(
    fc.property(portfolioArbitrary, holdingArbitrary, (portfolio, fields) => {
      const gift = createHoldingFixture('gift', {...fields, isGift: true});
      const {realizedGain, unrealizedGain} = computeTotals(portfolio);

      expect(computeTotals(addHolding(portfolio, gift))).toMatchObject({
        realizedGain,
        unrealizedGain,
      });
    }),
    PARAMETERS,
  );
});

import type {CurrencyCode} from '../../src/domain/currency';
import type {ExchangeRates} from '../../src/domain/exchangeRates';
import {recordSale, type SaleOrder} from '../../src/domain/portfolio/sales';
import {
  summarizePortfolio,
  valuePosition,
} from '../../src/domain/portfolio/summary';
import type {Holding, Portfolio} from '../../src/domain/portfolio/types';
import {FIXTURE_RATES} from '../../dev/api-stub/fixtureInstruments';
import {createHoldingFixture} from '../../e2e/portfolioFixtures';
import {createSeries} from '../support/series';

export const NO_RATES: ExchangeRates = {latest: undefined, history: {}};

/** The latest rate is 0.90 EUR per USD. */
export function createEuroRates(
  history: Record<string, number>,
): ExchangeRates {
  return {
    latest: {...FIXTURE_RATES, EUR: 0.9},
    history: {EUR: createSeries(history)},
  };
}

/** The holdings get the ids `h0`, `h1` and so on. */
export function createPortfolio(...holdings: Partial<Holding>[]): Portfolio {
  return {
    holdings: holdings.map((fields, index) =>
      createHoldingFixture(`h${index}`, fields),
    ),
    sales: [],
  };
}

/** Sells one 1 oz bar at 2100 USD, unless `order` differs. Ids start at `s0`. */
export function sellLots(
  portfolio: Portfolio,
  order: Partial<SaleOrder> = {},
  rates = NO_RATES,
): Portfolio {
  return recordSale(
    portfolio,
    {
      unitType: 'bar1oz',
      quantity: 1,
      pricePerUnit: 2100,
      currency: 'USD',
      soldAt: '2026-06-01',
      ...order,
    },
    `s${portfolio.sales.length}`,
    rates,
  );
}

export function computeTotals(
  portfolio: Portfolio,
  spotPrice = 2000,
  currency: CurrencyCode = 'USD',
  rates = NO_RATES,
) {
  const summary = summarizePortfolio(portfolio, {currency, rates});
  return {
    ...valuePosition(summary, spotPrice),
    cost: summary.cost?.amount,
    realizedGain: summary.realizedGain?.amount,
    isEstimated: summary.cost?.isEstimated,
  };
}

export function listRemainingQuantities(portfolio: Portfolio): number[] {
  return portfolio.holdings.map(holding => holding.remainingQty);
}

import type {CurrencyCode} from '../currency';
import {
  type ConvertedAmount,
  convertOnDate,
  type ExchangeRates,
} from '../exchangeRates';
import type {Holding, Portfolio} from './types';

/** The target currency of every figure, and the rates that convert to it. */
export interface Conversion {
  currency: CurrencyCode;
  rates: ExchangeRates;
}

export const ZERO_AMOUNT: ConvertedAmount = {amount: 0, isEstimated: false};

/** A sum is unknown when a term is unknown, and estimated when a term is. */
export function addAmounts(
  left: ConvertedAmount | undefined,
  right: ConvertedAmount | undefined,
): ConvertedAmount | undefined {
  return (
    left &&
    right && {
      amount: left.amount + right.amount,
      isEstimated: left.isEstimated || right.isEstimated,
    }
  );
}

/**
 * Returns what `quantity` units of `holding` cost, at the rate of the purchase
 * date. A gift costs 0. Returns undefined when no rate is known.
 */
export function getLotCost(
  holding: Holding,
  quantity: number,
  {currency, rates}: Conversion,
): ConvertedAmount | undefined {
  if (holding.isGift) {
    return ZERO_AMOUNT;
  }
  return convertOnDate(
    quantity * holding.pricePerUnit,
    holding.currency,
    currency,
    holding.purchasedAt,
    rates,
  );
}

/** Returns the currencies of every purchase and sale. */
export function listCurrencies({holdings, sales}: Portfolio): CurrencyCode[] {
  const currencies = new Set<CurrencyCode>();
  holdings.forEach(({currency}) => currencies.add(currency));
  sales.forEach(({currency}) => currencies.add(currency));
  return Array.from(currencies);
}

import {z} from 'zod';

import {CURRENCY_CODES, roundMoney} from './currency';
import {type ExchangeRates, getLatestRate} from './exchangeRates';
import {isQuoteFresh, type Quote} from './quote';
import {getOuncesPerPriceUnit, PRICE_UNITS} from './units';

export const ALERT_DIRECTIONS = ['above', 'below'] as const;

export const MAX_ALERT_COUNT = 50;

export const priceAlertSchema = z.object({
  id: z.string(),
  direction: z.enum(ALERT_DIRECTIONS),
  /** In `currency` per `priceUnit`. */
  targetPrice: z.number().positive(),
  currency: z.enum(CURRENCY_CODES),
  priceUnit: z.enum(PRICE_UNITS),
  /** False from a crossing until the price is back on the other side. */
  isArmed: z.boolean(),
  /** Quotes with a `ts` up to this one cannot change the alert. */
  lastQuoteTs: z.number(),
  lastCrossing: z
    .object({price: z.number(), ts: z.number(), isDelivered: z.boolean()})
    .nullable(),
});

export type PriceAlert = z.infer<typeof priceAlertSchema>;
export type AlertDirection = PriceAlert['direction'];
export type PriceBasis = Pick<PriceAlert, 'currency' | 'priceUnit'>;
export type AlertTarget = PriceBasis &
  Pick<PriceAlert, 'direction' | 'targetPrice'>;

/** The gold quote in USD, and the latest exchange rates. */
export interface AlertMarket {
  quote: Quote | undefined;
  rates: ExchangeRates['latest'];
}

export type TargetError = 'notPositive' | 'alreadyReached' | 'duplicate';

/** Returns the price as it is displayed, so that an alert agrees with Market. */
export function getAlertPrice(
  basis: PriceBasis,
  {quote, rates}: AlertMarket,
): number | undefined {
  const rate = getLatestRate({latest: rates}, basis.currency);
  if (!quote || rate === undefined) {
    return undefined;
  }
  const ounces = getOuncesPerPriceUnit(basis.priceUnit);
  return roundMoney(quote.price * rate * ounces, basis.currency);
}

function isTargetReached(target: AlertTarget, price: number): boolean {
  return target.direction === 'above'
    ? price >= target.targetPrice
    : price <= target.targetPrice;
}

export function findTargetError(
  target: AlertTarget,
  alerts: readonly PriceAlert[],
  market: AlertMarket,
): TargetError | undefined {
  if (target.targetPrice <= 0) {
    return 'notPositive';
  }
  const price = getAlertPrice(target, market);
  if (price !== undefined && isTargetReached(target, price)) {
    return 'alreadyReached';
  }
  const isDuplicate = alerts.some(
    alert =>
      alert.direction === target.direction &&
      alert.targetPrice === target.targetPrice &&
      alert.currency === target.currency &&
      alert.priceUnit === target.priceUnit,
  );
  return isDuplicate ? 'duplicate' : undefined;
}

export function createAlert(
  id: string,
  target: AlertTarget,
  quote: Quote | undefined,
): PriceAlert {
  const lastQuoteTs = quote?.ts ?? 0;
  return {...target, id, isArmed: true, lastQuoteTs, lastCrossing: null};
}

/** Returns `alert` itself unless a fresh, newer quote has crossed its target. */
export function evaluateAlert(
  alert: PriceAlert,
  market: AlertMarket,
  now: number,
): PriceAlert {
  const {quote} = market;
  const price = getAlertPrice(alert, market);
  if (!quote || price === undefined) {
    return alert;
  }
  if (!isQuoteFresh(quote, now) || quote.ts <= alert.lastQuoteTs) {
    return alert;
  }
  const isReached = isTargetReached(alert, price);
  if (isReached && alert.isArmed) {
    const lastCrossing = {price, ts: quote.ts, isDelivered: false};
    return {...alert, isArmed: false, lastQuoteTs: quote.ts, lastCrossing};
  }
  if (!isReached && !alert.isArmed) {
    return {...alert, isArmed: true, lastQuoteTs: quote.ts};
  }
  return alert;
}

export function isAwaitingDelivery(alert: PriceAlert): boolean {
  return alert.lastCrossing?.isDelivered === false;
}

export function markDelivered(alert: PriceAlert): PriceAlert {
  return alert.lastCrossing && isAwaitingDelivery(alert)
    ? {...alert, lastCrossing: {...alert.lastCrossing, isDelivered: true}}
    : alert;
}

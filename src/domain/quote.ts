import {DAY_MS, HOUR_MS, MINUTE_MS} from './calendarDate';

export const GOLD_SYMBOL = 'XAU';
export const SILVER_SYMBOL = 'XAG';
export const BITCOIN_SYMBOL = 'BTC';

export const QUOTE_STALE_AFTER_MS = 5 * MINUTE_MS;

export interface Quote {
  symbol: string;
  price: number;
  prevClose: number;
  high: number;
  low: number;
  ts: number;
}

export function isQuoteFresh(quote: Quote, now: number): boolean {
  return now - quote.ts <= QUOTE_STALE_AFTER_MS;
}

/** True for spot gold and gold futures, which are priced per troy ounce. */
export function isGoldByWeight(symbol: string): boolean {
  return symbol === GOLD_SYMBOL || /^GC(=F|[A-Z]\d{2}\.CMX)$/.test(symbol);
}

/** Returns the relative change since the previous close. */
export function getDayChange(quote: Quote): number {
  return quote.price / quote.prevClose - 1;
}

/** Returns where the price lies in the day range, from 0 at the low to 1. */
export function getRangePosition({price, low, high}: Quote): number {
  return high > low
    ? Math.min(Math.max((price - low) / (high - low), 0), 1)
    : 0.5;
}

function isReplacement(current: Quote, incoming: Quote): boolean {
  // The server can correct a price, range or previous close at the same `ts`.
  const isCorrection =
    incoming.ts === current.ts &&
    (incoming.price !== current.price ||
      incoming.prevClose !== current.prevClose ||
      incoming.high !== current.high ||
      incoming.low !== current.low);
  return incoming.ts > current.ts || isCorrection;
}

/** Keeps the newest quote of each symbol; unchanged quotes keep their identity. */
export function mergeQuotes(
  current: readonly Quote[],
  incoming: readonly Quote[],
): Quote[] {
  const merged = new Map(current.map(quote => [quote.symbol, quote]));
  for (const quote of incoming) {
    const existing = merged.get(quote.symbol);
    if (!existing || isReplacement(existing, quote)) {
      merged.set(quote.symbol, quote);
    }
  }
  return [...merged.values()];
}

/** Multiplies every price of `quote` by a currency or unit `factor`. */
export function scaleQuote(quote: Quote, factor: number): Quote {
  return {
    ...quote,
    price: quote.price * factor,
    prevClose: quote.prevClose * factor,
    high: quote.high * factor,
    low: quote.low * factor,
  };
}

function floorToUtcDay(timestamp: number): number {
  return Math.floor(timestamp / DAY_MS) * DAY_MS;
}

function findSundayFrom(year: number, monthIndex: number, day: number): number {
  const start = Date.UTC(year, monthIndex, day);
  return start + ((7 - new Date(start).getUTCDay()) % 7) * DAY_MS;
}

/**
 * US daylight saving time runs from the second Sunday of March to the first
 * Sunday of November. It changes while every New York market is closed, so the
 * hour of the change does not affect a trading date.
 */
function getNewYorkOffset(timestamp: number): number {
  const year = new Date(timestamp).getUTCFullYear();
  const isDaylightTime =
    timestamp >= findSundayFrom(year, 2, 8) &&
    timestamp < findSundayFrom(year, 10, 1);
  return (isDaylightTime ? -4 : -5) * HOUR_MS;
}

/**
 * Returns UTC midnight of the trading date of `quote`. Bitcoin trades in UTC
 * days and stocks in New York days. The next day's session of spot metals and
 * gold futures opens at 18:00 New York time.
 */
export function getTradingDay(quote: Pick<Quote, 'symbol' | 'ts'>): number {
  if (quote.symbol === BITCOIN_SYMBOL) {
    return floorToUtcDay(quote.ts);
  }
  const isMetal =
    isGoldByWeight(quote.symbol) || quote.symbol === SILVER_SYMBOL;
  const sessionShift = isMetal ? 6 * HOUR_MS : 0;
  return floorToUtcDay(quote.ts + getNewYorkOffset(quote.ts) + sessionShift);
}

import {DAY_MS, type IsoDate, toUtcMidnight} from '../calendarDate';
import {convertOnDate, getLatestRate} from '../exchangeRates';
import {findLastUntil, type Series} from '../series';
import {getFineOunces} from '../units';
import type {Conversion} from './cost';
import type {ConsumedLot} from './fifo';

const MAX_CLOSE_AGE_MS = 7 * DAY_MS;

/** Gold in USD per troy ounce. */
interface SpotPrices {
  today: IsoDate;
  livePrice: number | undefined;
  dailyCloses: Series;
}

/**
 * Returns the live price for today, and otherwise the last close on or up to 7
 * days before `date`, at that date's rate. Returns undefined without one.
 */
export function getSpotOnDate(
  date: IsoDate,
  {today, livePrice, dailyCloses}: SpotPrices,
  {currency, rates}: Conversion,
): number | undefined {
  if (date >= today) {
    const rate = getLatestRate(rates, currency);
    return livePrice && rate ? livePrice * rate : undefined;
  }
  const day = toUtcMidnight(date);
  const close = findLastUntil(dailyCloses, day);
  return close && day - close.t <= MAX_CLOSE_AGE_MS
    ? convertOnDate(close.c, 'USD', currency, date, rates)?.amount
    : undefined;
}

/** Returns the mean fine ounces in one unit of `lots`, which must not be empty. */
export function getMeanOuncesPerUnit(lots: readonly ConsumedLot[]): number {
  let ounces = 0;
  let quantity = 0;
  for (const {holding, qty} of lots) {
    ounces += getFineOunces(qty, holding.unitType, holding.karat);
    quantity += qty;
  }
  return ounces / quantity;
}

import {DAY_MS, type IsoDate, toUtcMidnight} from './calendarDate';
import type {CurrencyCode} from './currency';
import {type Candle, findLastUntil, type Series} from './series';

const MAX_RATE_AGE_MS = 7 * DAY_MS;

/** All rates are units of the currency per US dollar. */
export interface ExchangeRates {
  latest: Record<CurrencyCode, number> | undefined;
  history: Partial<Record<CurrencyCode, Series>>;
}

export interface ConvertedAmount {
  amount: number;
  /** True when the latest rate replaced a missing historical rate. */
  isEstimated: boolean;
}

export interface ConvertedSeries {
  series: Series;
  /** True when the latest rate replaced a missing historical rate. */
  isEstimated: boolean;
}

export function getLatestRate(
  rates: Pick<ExchangeRates, 'latest'>,
  currency: CurrencyCode,
): number | undefined {
  return currency === 'USD' ? 1 : rates.latest?.[currency];
}

function isRateValidOn(rate: Candle | undefined, day: number): rate is Candle {
  return rate !== undefined && day - rate.t <= MAX_RATE_AGE_MS;
}

function getRateOnDate(
  rates: ExchangeRates,
  currency: CurrencyCode,
  date: IsoDate,
): ConvertedAmount | undefined {
  if (currency === 'USD') {
    return {amount: 1, isEstimated: false};
  }
  const day = toUtcMidnight(date);
  const rate = findLastUntil(rates.history[currency] ?? [], day);
  if (isRateValidOn(rate, day)) {
    return {amount: rate.c, isEstimated: false};
  }
  const latestRate = getLatestRate(rates, currency);
  return latestRate === undefined
    ? undefined
    : {amount: latestRate, isEstimated: true};
}

/** Converts at the rate of `date`. Returns undefined when no rate is known. */
export function convertOnDate(
  amount: number,
  source: CurrencyCode,
  target: CurrencyCode,
  date: IsoDate,
  rates: ExchangeRates,
): ConvertedAmount | undefined {
  if (source === target) {
    return {amount, isEstimated: false};
  }
  const sourceRate = getRateOnDate(rates, source, date);
  const targetRate = getRateOnDate(rates, target, date);
  if (!sourceRate || !targetRate) {
    return undefined;
  }
  return {
    amount: (amount / sourceRate.amount) * targetRate.amount,
    isEstimated: sourceRate.isEstimated || targetRate.isEstimated,
  };
}

export function scaleSeries(series: Series, factor: number): Series {
  return factor === 1 ? series : series.map(({t, c}) => ({t, c: c * factor}));
}

/**
 * Converts daily USD closes, each at its own date's rate, in one pass. Closes
 * before the first rate or inside a gap of the rates, such as August 1971, are
 * omitted, because their rates never arrive. Returns undefined without any rate.
 */
export function convertDailySeries(
  usdSeries: Series,
  currency: CurrencyCode,
  rates: ExchangeRates,
): ConvertedSeries | undefined {
  if (currency === 'USD') {
    return {series: usdSeries, isEstimated: false};
  }
  const latestRate = getLatestRate(rates, currency);
  if (latestRate === undefined) {
    return undefined;
  }
  const history = rates.history[currency] ?? [];
  if (history.length === 0) {
    return {series: scaleSeries(usdSeries, latestRate), isEstimated: true};
  }

  const series: Candle[] = [];
  let isEstimated = false;
  let rateIndex = -1;
  for (const {t, c} of usdSeries) {
    while (rateIndex + 1 < history.length && history[rateIndex + 1].t <= t) {
      rateIndex += 1;
    }
    const rate = history[rateIndex];
    if (isRateValidOn(rate, t)) {
      series.push({t, c: c * rate.c});
    } else if (rateIndex === history.length - 1) {
      series.push({t, c: c * latestRate});
      isEstimated = true;
    }
  }
  return {series, isEstimated};
}

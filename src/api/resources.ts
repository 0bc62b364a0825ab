import {isIntradayRange} from '../domain/chart/ranges';
import type {CurrencyCode} from '../domain/currency';
import {mergeQuotes} from '../domain/quote';
import {
  fxRatesSchema,
  instrumentsSchema,
  marketHoursSchema,
  newsSchema,
  oddsSchema,
  priceSeriesSchema,
  quotesSchema,
  realRateSchema,
} from './responseSchemas';
import {type PackedSeries, packSeries, unpackSeries} from './seriesPacking';
import type {Resource} from './snapshot';
import type {Candle, CandleRange, Quote, RealRate} from './types';

export interface CandlesRequest {
  symbol: string;
  range: CandleRange;
}

const PRICE_SERIES = {
  schema: priceSeriesSchema,
  merge: (cached: Candle[], reply: Candle[]) =>
    reply.length > 0 ? reply : cached,
  packing: {pack: packSeries, unpack: unpackSeries},
};

function isEmptySeries(series: Candle[]): boolean {
  return series.length === 0;
}

export function getQuotesResource(
  symbols: readonly string[],
): Resource<Quote[]> {
  return {
    key: 'quotes',
    path: '/quotes',
    params: {symbols: symbols.join(',')},
    schema: quotesSchema,
    merge: mergeQuotes,
  };
}

export function getCandlesResource({
  symbol,
  range,
}: CandlesRequest): Resource<Candle[]> {
  return {
    key: `candles-${symbol}-${range}`,
    path: '/candles',
    params: {symbol, range},
    // A session without trades has no intraday candles.
    isIncomplete: isIntradayRange(range) ? undefined : isEmptySeries,
    ...PRICE_SERIES,
  };
}

export function getFxHistoryResource(
  currency: CurrencyCode,
): Resource<Candle[]> {
  return {
    key: `fx-${currency}`,
    path: '/fx/history',
    params: {currency},
    isIncomplete: isEmptySeries,
    ...PRICE_SERIES,
  };
}

export const FX_RESOURCE = {key: 'fx', path: '/fx', schema: fxRatesSchema};

export const REAL_RATE_RESOURCE: Resource<RealRate> = {
  key: 'real-rate',
  path: '/rates/real',
  schema: realRateSchema,
  packing: {
    pack: data => ({...data, history: packSeries(data.history)}),
    unpack: (stored: {history: PackedSeries}) => ({
      ...stored,
      history: unpackSeries(stored.history),
    }),
  },
};

export const NEWS_RESOURCE = {key: 'news', path: '/news', schema: newsSchema};

export const ODDS_RESOURCE = {key: 'odds', path: '/odds', schema: oddsSchema};

export const INSTRUMENTS_RESOURCE = {
  key: 'instruments',
  path: '/instruments',
  schema: instrumentsSchema,
};

export const MARKET_HOURS_RESOURCE = {
  key: 'market-hours',
  path: '/market/hours',
  schema: marketHoursSchema,
};

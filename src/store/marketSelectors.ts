import {marketApi, selectInstrumentsQuery} from '../api/marketApi';
import type {Snapshot} from '../api/snapshot';
import type {FxRates, MarketHours} from '../api/types';
import {getLatestRate} from '../domain/exchangeRates';
import {GOLD_SYMBOL, type Quote} from '../domain/quote';
import {selectCurrency} from './settingsSlice';
import type {RootState} from './types';

const {getQuotes, getFxRates, getMarketHours} = marketApi.endpoints;

export const selectQuotesQuery = getQuotes.select(undefined);
export const selectFxRatesQuery = getFxRates.select(undefined);
const selectMarketHoursQuery = getMarketHours.select(undefined);

/** Returns the quote in USD. */
export function selectQuote(
  state: RootState,
  symbol: string,
): Quote | undefined {
  return selectQuotesQuery(state).data?.data.find(
    quote => quote.symbol === symbol,
  );
}

export function selectLatestRates(
  state: RootState,
): FxRates['rates'] | undefined {
  return selectFxRatesQuery(state).data?.data.rates;
}

/** Returns units of the display currency per US dollar. */
export function selectDisplayRate(state: RootState): number | undefined {
  const latest = selectLatestRates(state);
  return getLatestRate({latest}, selectCurrency(state));
}

/** Returns the price of one troy ounce of gold in the display currency. */
export function selectSpotPrice(state: RootState): number | undefined {
  const quote = selectQuote(state, GOLD_SYMBOL);
  const rate = selectDisplayRate(state);
  return quote && rate ? quote.price * rate : undefined;
}

export function selectMarketHours(state: RootState): MarketHours | undefined {
  return selectMarketHoursQuery(state).data?.data;
}

export function selectIsConnected(state: RootState): boolean {
  return state.marketApi.config.online;
}

export function selectIsForeground(state: RootState): boolean {
  return state.marketApi.config.focused;
}

/** Returns whether the loaded quotes lack an instrument of the current list. */
export function selectHasUnquotedInstrument(state: RootState): boolean {
  const instruments = selectInstrumentsQuery(state).data?.data ?? [];
  return (
    selectQuotesQuery(state).data !== undefined &&
    instruments.some(({symbol}) => !selectQuote(state, symbol))
  );
}

export function selectHasFailedQuery(state: RootState): boolean {
  return Object.values(state.marketApi.queries).some(query => query?.error);
}

/** `signals` is the news and the odds; `prices` is every other resource. */
export type DataSource = 'prices' | 'signals';

function getDataSource(endpointName: string | undefined): DataSource {
  return endpointName === 'getNews' || endpointName === 'getOdds'
    ? 'signals'
    : 'prices';
}

/**
 * Returns the time of the cached data that `source` shows without a connection
 * or after a failed request: the gold quote's if quotes are affected, else the
 * oldest `fetchedAt`. Returns undefined when no cached data is affected.
 */
export function selectOfflineSince(
  state: RootState,
  source: DataSource,
): number | undefined {
  const isStale = (query: {data?: unknown; error?: unknown}) =>
    query.data !== undefined &&
    (query.error !== undefined || !selectIsConnected(state));

  if (source === 'prices' && isStale(selectQuotesQuery(state))) {
    return selectQuote(state, GOLD_SYMBOL)?.ts;
  }
  const fetchTimes = Object.values(state.marketApi.queries).flatMap(query =>
    query && getDataSource(query.endpointName) === source && isStale(query)
      ? (query.data as Snapshot<unknown>).fetchedAt
      : [],
  );
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
}

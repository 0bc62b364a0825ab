import {marketApi} from '../api/marketApi';
import type {FxRates, Instrument, MarketHours} from '../api/types';
import {getLatestRate} from '../domain/exchangeRates';
import {GOLD_SYMBOL, type Quote} from '../domain/quote';
import {selectCurrency} from './settingsSlice';
import type {RootState} from './types';

const {
  getQuotes,
  getFxRates,
  getInstruments,
  getMarketHours,
  getNews,
  getOdds,
} = marketApi.endpoints;

export const selectQuotesQuery = getQuotes.select(undefined);
export const selectFxRatesQuery = getFxRates.select(undefined);
const selectInstrumentsQuery = getInstruments.select(undefined);
const selectMarketHoursQuery = getMarketHours.select(undefined);
const selectNewsQuery = getNews.select(undefined);
const selectOddsQuery = getOdds.select(undefined);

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

/** Returns the live price of `symbol` in the display currency. */
export function selectLivePrice(
  state: RootState,
  symbol: string,
): number | undefined {
  const quote = selectQuote(state, symbol);
  const rate = selectDisplayRate(state);
  return quote && rate ? quote.price * rate : undefined;
}

/** Returns the price of one troy ounce of gold in the display currency. */
export function selectSpotPrice(state: RootState): number | undefined {
  return selectLivePrice(state, GOLD_SYMBOL);
}

export function selectInstruments(state: RootState): Instrument[] | undefined {
  return selectInstrumentsQuery(state).data?.data;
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

export type DataSource = 'prices' | 'signals';

/**
 * Returns the time of the cached data while it stands in for `source`: without
 * a connection, or after a failed request. Otherwise returns undefined.
 */
export function selectOfflineSince(
  state: RootState,
  source: DataSource,
): number | undefined {
  const queries =
    source === 'prices'
      ? [selectQuotesQuery(state)]
      : [selectNewsQuery(state), selectOddsQuery(state)];
  const staleQuery = queries.find(
    ({data, error}) =>
      data && (error !== undefined || !selectIsConnected(state)),
  );
  if (!staleQuery) {
    return undefined;
  }
  return source === 'prices'
    ? selectQuote(state, GOLD_SYMBOL)?.ts
    : staleQuery.data?.fetchedAt;
}

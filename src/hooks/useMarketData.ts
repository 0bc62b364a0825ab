import {skipToken} from '@reduxjs/toolkit/query';

import {DATA_POLL_INTERVAL_MS, marketApi} from '../api/marketApi';
import type {Snapshot} from '../api/snapshot';
import type {
  Candle,
  CandleRange,
  Instrument,
  MarketOdds,
  NewsItem,
  RealRate,
} from '../api/types';
import {GOLD_SYMBOL, type Quote} from '../domain/quote';
import {
  selectDisplayRate,
  selectFxRatesQuery,
  selectQuote,
  selectQuotesQuery,
  selectSpotPrice,
} from '../store/marketSelectors';
import {useAppSelector} from './storeHooks';

/** `ready` includes cached data; `error` means that there is no data to show. */
export type LoadStatus = 'loading' | 'error' | 'ready';

export interface Loadable<T> {
  status: LoadStatus;
  data: T | undefined;
}

interface QueryState<T> {
  currentData?: Snapshot<T>;
  /** Unlike `isError`, this stays set while a retry is running. */
  error?: unknown;
}

/** Selects only data and status, so that an unchanged poll causes no render. */
function toLoadable<T>({currentData, error}: QueryState<T>): Loadable<T> {
  if (currentData) {
    return {status: 'ready', data: currentData.data};
  }
  return {status: error ? 'error' : 'loading', data: undefined};
}

/** Returns `error` if any status is `error`, else `loading` if any is `loading`. */
export function combineStatuses(...statuses: LoadStatus[]): LoadStatus {
  if (statuses.includes('error')) {
    return 'error';
  }
  return statuses.includes('loading') ? 'loading' : 'ready';
}

export const DATA_POLLING = {
  pollingInterval: DATA_POLL_INTERVAL_MS,
  skipPollingIfUnfocused: true,
};

/** Returns candles in USD. An undefined `symbol` requests nothing. */
export function useCandles(
  symbol: string | undefined,
  range: CandleRange,
): Loadable<Candle[]> {
  return marketApi.useGetCandlesQuery(symbol ? {symbol, range} : skipToken, {
    ...DATA_POLLING,
    selectFromResult: toLoadable<Candle[]>,
  });
}

export function useNews(): Loadable<NewsItem[]> {
  return marketApi.useGetNewsQuery(undefined, {
    ...DATA_POLLING,
    selectFromResult: toLoadable<NewsItem[]>,
  });
}

export function useOdds(): Loadable<MarketOdds[]> {
  return marketApi.useGetOddsQuery(undefined, {
    ...DATA_POLLING,
    selectFromResult: toLoadable<MarketOdds[]>,
  });
}

export function useRealRate(): Loadable<RealRate> {
  return marketApi.useGetRealRateQuery(undefined, {
    ...DATA_POLLING,
    selectFromResult: toLoadable<RealRate>,
  });
}

export function useInstruments(): Loadable<Instrument[]> {
  return marketApi.endpoints.getInstruments.useQueryState(undefined, {
    selectFromResult: toLoadable<Instrument[]>,
  });
}

/** Returns the quote in USD. Re-renders on each new quote of `symbol`. */
export function useQuote(symbol: string): Quote | undefined {
  return useAppSelector(state => selectQuote(state, symbol));
}

/** Returns gold per troy ounce in the display currency. Re-renders on each quote. */
export function useSpotPrice(): number | undefined {
  return useAppSelector(selectSpotPrice);
}

/** Returns whether a price can be shown. Does not re-render on each quote. */
export function usePriceStatus(symbol = GOLD_SYMBOL): LoadStatus {
  return useAppSelector(state => {
    const quotes = selectQuotesQuery(state);
    if (!selectQuote(state, symbol)) {
      return quotes.error || quotes.data ? 'error' : 'loading';
    }
    if (selectDisplayRate(state) === undefined) {
      return selectFxRatesQuery(state).error ? 'error' : 'loading';
    }
    return 'ready';
  });
}

import {useMemo} from 'react';

import type {CandleRange} from '../api/types';
import {isIntradayRange} from '../domain/chart/ranges';
import {
  convertDailySeries,
  type ConvertedSeries,
  getLatestRate,
  scaleSeries,
} from '../domain/exchangeRates';
import {selectDisplayRate, selectFxRatesQuery} from '../store/marketSelectors';
import {selectCurrency} from '../store/settingsSlice';
import {useAppSelector} from './storeHooks';
import {useExchangeRates} from './useExchangeRates';
import {type Loadable, useCandles} from './useMarketData';

/**
 * Returns the candles of `symbol` in the display currency, without the live
 * price. `data` keeps its identity across quotes. An undefined `symbol`
 * requests nothing.
 */
export function useDisplaySeries(
  symbol: string | undefined,
  range: CandleRange,
): Loadable<ConvertedSeries> {
  const currency = useAppSelector(selectCurrency);
  const hasFxError = useAppSelector(
    state =>
      selectDisplayRate(state) === undefined &&
      selectFxRatesQuery(state).error !== undefined,
  );
  const isIntraday = isIntradayRange(range);
  const {status, data: candles} = useCandles(symbol, range);
  const {rates, isLoading} = useExchangeRates(isIntraday ? [] : [currency]);

  const data = useMemo(() => {
    const latestRate = getLatestRate(rates, currency);
    if (!candles || isLoading || latestRate === undefined) {
      return undefined;
    }
    return isIntraday
      ? {series: scaleSeries(candles, latestRate), isEstimated: false}
      : convertDailySeries(candles, currency, rates);
  }, [candles, currency, isIntraday, isLoading, rates]);

  if (data) {
    return {status: 'ready', data};
  }
  return {status: status === 'error' || hasFxError ? 'error' : 'loading', data};
}

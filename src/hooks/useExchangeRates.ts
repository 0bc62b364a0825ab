import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {marketApi} from '../api/marketApi';
import {CURRENCY_CODES, type CurrencyCode} from '../domain/currency';
import type {ExchangeRates} from '../domain/exchangeRates';
import {selectLatestRates} from '../store/marketSelectors';
import type {RootState} from '../store/types';
import {useAppDispatch, useAppSelector} from './storeHooks';
import {DATA_POLLING} from './useMarketData';

const {getFxHistory} = marketApi.endpoints;

const HISTORY_SELECTORS = new Map(
  CURRENCY_CODES.map(code => [code, getFxHistory.select(code)]),
);

function selectHistoryQuery(state: RootState, currency: CurrencyCode) {
  return HISTORY_SELECTORS.get(currency)?.(state);
}

export interface ExchangeRatesResult {
  /** Keeps its identity until a rate changes. */
  rates: ExchangeRates;
  /** True until every history has arrived or failed once. */
  isLoading: boolean;
}

/** Returns the latest rates, and the daily history of each of `currencies`. */
export function useExchangeRates(
  currencies: readonly CurrencyCode[],
): ExchangeRatesResult {
  const dispatch = useAppDispatch();
  const currencyList = currencies.join();
  const foreignCurrencies = useMemo(
    () =>
      CURRENCY_CODES.filter(
        code => code !== 'USD' && currencyList.includes(code),
      ),
    [currencyList],
  );

  useEffect(() => {
    const subscriptions = foreignCurrencies.map(code =>
      dispatch(
        getFxHistory.initiate(code, {subscriptionOptions: DATA_POLLING}),
      ),
    );
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, foreignCurrencies]);

  const latest = useAppSelector(selectLatestRates);
  const history = useAppSelector(
    state =>
      Object.fromEntries(
        foreignCurrencies.map(code => [
          code,
          selectHistoryQuery(state, code)?.data?.data,
        ]),
      ),
    shallowEqual,
  );
  const isLoading = useAppSelector(state =>
    foreignCurrencies.some(code => {
      const query = selectHistoryQuery(state, code);
      return !query?.data && !query?.error;
    }),
  );

  const rates = useMemo(() => ({latest, history}), [latest, history]);
  return {rates, isLoading};
}

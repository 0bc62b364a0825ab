import {createSelector} from '@reduxjs/toolkit';

import type {AlertMarket} from '../../domain/alerts';
import {GOLD_SYMBOL} from '../../domain/quote';
import {
  selectFxRatesQuery,
  selectLatestRates,
  selectQuote,
} from '../marketSelectors';
import type {RootState} from '../types';

export const selectAlertMarket = createSelector(
  [(state: RootState) => selectQuote(state, GOLD_SYMBOL), selectLatestRates],
  (quote, rates): AlertMarket => ({quote, rates}),
);

/**
 * Omits the rates while they are requested. At a launch, a new quote at a cached
 * rate gives a wrong price, which could fire an alert.
 */
export const selectSettledAlertMarket = createSelector(
  [
    selectAlertMarket,
    (state: RootState) => selectFxRatesQuery(state).isLoading,
  ],
  (market, areRatesLoading): AlertMarket =>
    areRatesLoading ? {...market, rates: undefined} : market,
);

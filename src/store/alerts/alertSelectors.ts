import {createSelector} from '@reduxjs/toolkit';

import type {AlertMarket} from '../../domain/alerts';
import {GOLD_SYMBOL} from '../../domain/quote';
import {selectLatestRates, selectQuote} from '../marketSelectors';
import type {RootState} from '../types';

export const selectAlertMarket = createSelector(
  [(state: RootState) => selectQuote(state, GOLD_SYMBOL), selectLatestRates],
  (quote, rates): AlertMarket => ({quote, rates}),
);

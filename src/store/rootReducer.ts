import {combineSlices} from '@reduxjs/toolkit';

import {marketApi} from '../api/marketApi';
import {alertsSlice} from './alerts/alertsSlice';
import {calculatorSlice} from './calculatorSlice';
import {entitlementSlice} from './entitlement/entitlementSlice';
import {portfolioSlice} from './portfolio/portfolioSlice';
import {settingsSlice} from './settingsSlice';
import {toastSlice} from './toastSlice';

export const rootReducer = combineSlices(
  marketApi,
  alertsSlice,
  calculatorSlice,
  entitlementSlice,
  portfolioSlice,
  settingsSlice,
  toastSlice,
);

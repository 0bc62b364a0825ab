import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {CURRENCY_CODES} from '../domain/currency';
import {PRICE_UNITS} from '../domain/units';
import {persistPreferences} from './persistence/persistPreferences';
import type {AppThunk} from './types';

export const CHART_STYLES = ['line', 'dot'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  currency: z.enum(CURRENCY_CODES),
  priceUnit: z.enum(PRICE_UNITS),
  chartStyle: z.enum(CHART_STYLES),
  appearance: z.enum(APPEARANCES),
  areAmountsHidden: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ChartStyle = Settings['chartStyle'];

export const DEFAULT_SETTINGS: Settings = {
  currency: 'USD',
  priceUnit: 'oz',
  chartStyle: 'line',
  appearance: 'system',
  areAmountsHidden: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
    selectCurrency: state => state.currency,
    selectPriceUnit: state => state.priceUnit,
    selectChartStyle: state => state.chartStyle,
    selectAppearance: state => state.appearance,
    selectAreAmountsHidden: state => state.areAmountsHidden,
  },
});

export const {settingsChanged} = settingsSlice.actions;
export const {
  selectSettings,
  selectCurrency,
  selectPriceUnit,
  selectChartStyle,
  selectAppearance,
  selectAreAmountsHidden,
} = settingsSlice.selectors;

export function loadSettings(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {services}) => {
    const currency =
      CURRENCY_CODES.find(code => code === services.deviceCurrency) ??
      DEFAULT_SETTINGS.currency;
    return dispatch(
      persistPreferences<Settings>({
        format: {name: 'settings', version: 1, parse: settingsSchema.parse},
        selectData: selectSettings,
        restoreData: settings => settingsChanged(settings ?? {currency}),
      }),
    );
  };
}

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {CHART_RANGES} from '../domain/chart/ranges';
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
  chartRange: z.enum(CHART_RANGES),
  appearance: z.enum(APPEARANCES),
  areAmountsHidden: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ChartStyle = Settings['chartStyle'];

const DEFAULT_SETTINGS: Settings = {
  currency: 'USD',
  priceUnit: 'oz',
  chartStyle: 'line',
  chartRange: '1Y',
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
    selectChartRange: state => state.chartRange,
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
  selectChartRange,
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

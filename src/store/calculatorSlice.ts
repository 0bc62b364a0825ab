import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  ADJUSTMENT_KINDS,
  type Percentages,
  type PricingTerms,
} from '../domain/calculator';
import {MIN_KARAT, PURE_KARAT} from '../domain/karat';
import {NUMBER_LIMITS} from '../domain/numberInput';
import {WEIGHT_UNITS} from '../domain/units';
import {persistPreferences} from './persistence/persistPreferences';
import type {AppThunk} from './types';

const percentSchema = z.number().min(0).max(NUMBER_LIMITS.percent);

const termsSchema = z.object({
  unitType: z.enum(WEIGHT_UNITS),
  karat: z.int().min(MIN_KARAT).max(PURE_KARAT),
  adjustmentKind: z.enum(ADJUSTMENT_KINDS),
  percentages: z.object({
    premium: percentSchema,
    making: percentSchema,
    tax: percentSchema,
    payout: percentSchema,
  }),
});

const DEFAULT_PRICING_TERMS: PricingTerms = {
  unitType: 'g',
  karat: PURE_KARAT,
  adjustmentKind: 'off',
  percentages: {premium: 0, making: 0, tax: 0, payout: 100},
};

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: DEFAULT_PRICING_TERMS,
  reducers: {
    pricingTermsChanged(state, action: PayloadAction<Partial<PricingTerms>>) {
      Object.assign(state, action.payload);
    },
    percentagesChanged(state, action: PayloadAction<Partial<Percentages>>) {
      Object.assign(state.percentages, action.payload);
    },
  },
  selectors: {selectPricingTerms: state => state},
});

export const {pricingTermsChanged, percentagesChanged} =
  calculatorSlice.actions;
export const {selectPricingTerms} = calculatorSlice.selectors;

export function loadCalculator(): AppThunk<Promise<void>> {
  return persistPreferences<PricingTerms>({
    format: {name: 'calculator', version: 1, parse: termsSchema.parse},
    selectData: selectPricingTerms,
    restoreData: terms => pricingTermsChanged(terms ?? {}),
  });
}

import {useCallback} from 'react';

import {useFormatter} from '../context/FormatterContext';
import type {NumberOptions} from '../domain/formatting/numberFormatter';
import {selectCurrency} from '../store/settingsSlice';
import {useAppSelector} from './storeHooks';

/** Returns a stable function that formats money in the display currency. */
export function useMoneyFormatter(): (
  amount: number | undefined,
  options?: NumberOptions,
) => string {
  const {formatMoney} = useFormatter();
  const currency = useAppSelector(selectCurrency);
  return useCallback(
    (amount, options) => formatMoney(amount, currency, options),
    [currency, formatMoney],
  );
}

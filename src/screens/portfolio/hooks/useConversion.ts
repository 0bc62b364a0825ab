import {useMemo} from 'react';

import type {CurrencyCode} from '../../../domain/currency';
import {type Conversion, listCurrencies} from '../../../domain/portfolio/cost';
import type {Portfolio} from '../../../domain/portfolio/types';
import {useExchangeRates} from '../../../hooks/useExchangeRates';

/** Loads the rates that express `portfolio` in `currency`, if it needs any. */
export function useConversion(
  portfolio: Portfolio,
  currency: CurrencyCode,
): Conversion {
  const otherCurrencies = useMemo(
    () => listCurrencies(portfolio).filter(code => code !== currency),
    [currency, portfolio],
  );
  const {rates} = useExchangeRates(
    otherCurrencies.length > 0 ? [currency, ...otherCurrencies] : [],
  );
  return useMemo(() => ({currency, rates}), [currency, rates]);
}

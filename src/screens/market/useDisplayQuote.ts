import {useMemo} from 'react';

import {isGoldByWeight, type Quote, scaleQuote} from '../../domain/quote';
import {getOuncesPerPriceUnit} from '../../domain/units';
import {useAppSelector} from '../../hooks/storeHooks';
import {useQuote} from '../../hooks/useMarketData';
import {selectDisplayRate} from '../../store/marketSelectors';
import {selectPriceUnit} from '../../store/settingsSlice';

/** Returns the factor from a price per troy ounce to the chosen price unit. */
export function useUnitFactor(symbol: string): number {
  const priceUnit = useAppSelector(selectPriceUnit);
  return isGoldByWeight(symbol) ? getOuncesPerPriceUnit(priceUnit) : 1;
}

/** Returns the quote in the display currency and, for gold, the price unit. */
export function useDisplayQuote(symbol: string): Quote | undefined {
  const quote = useQuote(symbol);
  const rate = useAppSelector(selectDisplayRate);
  const unitFactor = useUnitFactor(symbol);
  return useMemo(
    () => (quote && rate ? scaleQuote(quote, rate * unitFactor) : undefined),
    [quote, rate, unitFactor],
  );
}

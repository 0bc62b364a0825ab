import type {IsoDate} from '../../../domain/calendarDate';
import type {CurrencyCode} from '../../../domain/currency';
import {getSpotOnDate} from '../../../domain/portfolio/spotOnDate';
import {GOLD_SYMBOL} from '../../../domain/quote';
import {useToday} from '../../../hooks/useClock';
import {useExchangeRates} from '../../../hooks/useExchangeRates';
import {useCandles} from '../../../hooks/useMarketData';

/** Returns gold per troy ounce in `currency` on `date`. `livePrice` is in USD. */
export function useSpotOnDate(
  date: IsoDate,
  currency: CurrencyCode,
  livePrice: number | undefined,
): number | undefined {
  const today = useToday();
  const {data: dailyCloses = []} = useCandles(GOLD_SYMBOL, 'MAX');
  const {rates} = useExchangeRates([currency]);
  return getSpotOnDate(
    date,
    {today, livePrice, dailyCloses},
    {currency, rates},
  );
}

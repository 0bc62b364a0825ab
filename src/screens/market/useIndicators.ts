import {useMemo} from 'react';

import {getPulse, type Pulse} from '../../domain/indicators/pulse';
import {
  getNewsTone,
  getSentiment,
  type Sentiment,
} from '../../domain/indicators/sentiment';
import {getTrend} from '../../domain/indicators/trend';
import {getTradingDay, GOLD_SYMBOL, scaleQuote} from '../../domain/quote';
import {isHistoryCurrent} from '../../domain/tradingSessions';
import {useAppSelector} from '../../hooks/storeHooks';
import {useCurrentMinute} from '../../hooks/useClock';
import {useDisplaySeries} from '../../hooks/useDisplaySeries';
import {useNews, useQuote} from '../../hooks/useMarketData';
import {selectDisplayRate} from '../../store/marketSelectors';

export interface Indicators {
  pulse: Pulse;
  /** Its prices are per troy ounce, in the display currency. */
  sentiment: Sentiment | undefined;
  headlineCount: number;
}

/** Returns undefined while loading. A new quote does not iterate over the history. */
export function useIndicators(): Indicators | undefined {
  const usdQuote = useQuote(GOLD_SYMBOL);
  const rate = useAppSelector(selectDisplayRate);
  const history = useDisplaySeries(GOLD_SYMBOL, 'MAX');
  const news = useNews().data;
  const now = useCurrentMinute();

  const tradingDay = usdQuote && getTradingDay(usdQuote);
  // Closes at a substitute exchange rate could report a false record.
  const closes = history.data?.isEstimated ? undefined : history.data?.series;
  const trend = useMemo(
    () =>
      closes && tradingDay && isHistoryCurrent(closes, tradingDay)
        ? getTrend(closes, tradingDay)
        : undefined,
    [closes, tradingDay],
  );

  if (!usdQuote || !rate || history.status === 'loading') {
    return undefined;
  }
  const quote = scaleQuote(usdQuote, rate);
  const {meanTone, headlineCount} = getNewsTone(news ?? [], now);
  return {
    pulse: getPulse(quote, trend),
    sentiment: trend && getSentiment(quote.price, trend, meanTone),
    headlineCount,
  };
}

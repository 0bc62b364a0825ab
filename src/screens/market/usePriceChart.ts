import {useMemo} from 'react';

import type {ChartLine} from '../../components/chart/types';
import {type ChartRange, isIntradayRange} from '../../domain/chart/ranges';
import {scaleSeries} from '../../domain/exchangeRates';
import {getTradingDay} from '../../domain/quote';
import {
  appendLivePoint,
  getLastPoint,
  getRelativeChange,
} from '../../domain/series';
import {useDisplaySeries} from '../../hooks/useDisplaySeries';
import type {LoadStatus} from '../../hooks/useMarketData';
import {useDisplayQuote, useUnitFactor} from './useDisplayQuote';

export interface PriceChartData {
  range: ChartRange;
  status: LoadStatus;
  /** One line, ending at the live price. */
  lines: ChartLine[];
  /** The relative change over the range. 1D counts from the previous close. */
  change: number | undefined;
  isEstimated: boolean;
}

export function usePriceChart(
  symbol: string,
  name: string,
  range: ChartRange,
): PriceChartData {
  const {status, data} = useDisplaySeries(symbol, range);
  const unitFactor = useUnitFactor(symbol);
  const quote = useDisplayQuote(symbol);

  const history = useMemo(
    () => scaleSeries(data?.series ?? [], unitFactor),
    [data, unitFactor],
  );
  const lines = useMemo((): ChartLine[] => {
    const livePoint = quote && {
      t: isIntradayRange(range) ? quote.ts : getTradingDay(quote),
      c: quote.price,
    };
    const series =
      history.length > 0 ? appendLivePoint(history, livePoint) : [];
    return [{name, color: 'chartLine', series}];
  }, [history, name, quote, range]);

  const base = range === '1D' ? quote?.prevClose : history[0]?.c;
  const current = quote?.price ?? getLastPoint(history)?.c;
  return {
    range,
    status,
    lines,
    change: base && current ? getRelativeChange(base, current) : undefined,
    isEstimated: data?.isEstimated ?? false,
  };
}

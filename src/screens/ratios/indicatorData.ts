import {useCallback, useMemo} from 'react';

import {useFormatter} from '../../context/FormatterContext';
import {sliceToRange} from '../../domain/chart/ranges';
import {divideSeries} from '../../domain/indicators/ratio';
import {
  BITCOIN_SYMBOL,
  getTradingDay,
  GOLD_SYMBOL,
  SILVER_SYMBOL,
} from '../../domain/quote';
import {appendLivePoint, getLastPoint, type Series} from '../../domain/series';
import {
  combineStatuses,
  type LoadStatus,
  useCandles,
  useQuote,
  useRealRate,
} from '../../hooks/useMarketData';
import type {RatioKind} from '../../navigation/routes';
import type {ColorName} from '../../theme';

export const RATIO_RANGES = ['1Y', '5Y', '10Y', 'MAX'] as const;

export type RatioRange = (typeof RATIO_RANGES)[number];
export type PriceRatioKind = Exclude<RatioKind, 'realRate'>;

export const INDICATOR_COLORS: Record<RatioKind, ColorName> = {
  goldSilver: 'chartLine',
  bitcoinGold: 'seriesPurple',
  realRate: 'seriesBlue',
};

const RATIO_SYMBOLS: Record<PriceRatioKind, [string, string]> = {
  goldSilver: [GOLD_SYMBOL, SILVER_SYMBOL],
  bitcoinGold: [BITCOIN_SYMBOL, GOLD_SYMBOL],
};

export interface IndicatorData {
  /** The status of `series`; `latest` can be known without it. */
  status: LoadStatus;
  series: Series;
  latest: number | undefined;
  formatValue: (value: number | undefined) => string;
}

export function usePriceRatio(
  kind: PriceRatioKind,
  range: RatioRange,
): IndicatorData {
  const {formatNumber} = useFormatter();
  const [numeratorSymbol, denominatorSymbol] = RATIO_SYMBOLS[kind];
  const numerator = useCandles(numeratorSymbol, range);
  const denominator = useCandles(denominatorSymbol, range);
  const numeratorQuote = useQuote(numeratorSymbol);
  const denominatorQuote = useQuote(denominatorSymbol);

  const history = useMemo(
    () => divideSeries(numerator.data ?? [], denominator.data ?? []),
    [denominator.data, numerator.data],
  );
  const livePoint = useMemo(
    () =>
      numeratorQuote &&
      denominatorQuote && {
        t: Math.min(
          getTradingDay(numeratorQuote),
          getTradingDay(denominatorQuote),
        ),
        c: numeratorQuote.price / denominatorQuote.price,
      },
    [denominatorQuote, numeratorQuote],
  );
  const series = useMemo(
    () => (history.length > 0 ? appendLivePoint(history, livePoint) : history),
    [history, livePoint],
  );

  return {
    status: combineStatuses(numerator.status, denominator.status),
    series,
    latest: livePoint?.c ?? getLastPoint(history)?.c,
    formatValue: useCallback(
      // Early bitcoin bought less than a hundredth of an ounce.
      value => formatNumber(value, {decimals: value && value < 0.1 ? 5 : 2}),
      [formatNumber],
    ),
  };
}

/** Values are in percent, as the API sends them. */
export function useRealRateIndicator(range: RatioRange): IndicatorData {
  const {formatPercent} = useFormatter();
  const {status, data} = useRealRate();

  return {
    status,
    series: useMemo(
      () => sliceToRange(data?.history ?? [], range),
      [data, range],
    ),
    latest: data && data.treasuryYield - data.breakevenInflation,
    formatValue: useCallback(
      value => formatPercent(value === undefined ? undefined : value / 100),
      [formatPercent],
    ),
  };
}

import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {toUtcMidnight} from '../../domain/calendarDate';
import {getTradingDay, GOLD_SYMBOL, type Quote} from '../../domain/quote';
import {
  ASSET_SYMBOLS,
  type AssetRecord,
  type AssetSymbol,
} from '../../domain/whatIf/assets';
import type {CoverageError} from '../../domain/whatIf/backtest';
import {runComparison} from '../../domain/whatIf/comparison';
import {type Valuation, valueBacktest} from '../../domain/whatIf/valuation';
import {useAppSelector} from '../../hooks/storeHooks';
import {useToday} from '../../hooks/useClock';
import {useDisplaySeries} from '../../hooks/useDisplaySeries';
import {usePriceStatus} from '../../hooks/useMarketData';
import {
  selectDisplayRate,
  selectIsConnected,
  selectQuote,
} from '../../store/marketSelectors';
import type {WhatIfValues} from './formValues';

export type AssetError =
  CoverageError | {reason: 'notCached' | 'loadFailed' | 'noQuote'};

/** With neither a `valuation` nor an `error`, the asset is loading. */
export interface AssetOutcome {
  symbol: AssetSymbol;
  valuation?: Valuation;
  error?: AssetError;
}

export interface AssetOutcomes {
  /** Gold, then each selected benchmark. Keeps its identity until one changes. */
  outcomes: AssetOutcome[];
  /** True when the latest exchange rate replaced a historical one. */
  isEstimated: boolean;
}

function useHistories(symbols: readonly AssetSymbol[]) {
  const getRequest = (symbol: AssetSymbol) =>
    symbols.includes(symbol) ? symbol : undefined;
  const XAU = useDisplaySeries(GOLD_SYMBOL, 'MAX');
  const SPX = useDisplaySeries(getRequest('SPX'), 'MAX');
  const GLD = useDisplaySeries(getRequest('GLD'), 'MAX');
  const IAU = useDisplaySeries(getRequest('IAU'), 'MAX');
  const SGOL = useDisplaySeries(getRequest('SGOL'), 'MAX');

  const histories = useMemo(
    () => ({
      XAU: XAU.data?.series,
      SPX: SPX.data?.series,
      GLD: GLD.data?.series,
      IAU: IAU.data?.series,
      SGOL: SGOL.data?.series,
    }),
    [XAU.data, SPX.data, GLD.data, IAU.data, SGOL.data],
  );
  const statuses = useMemo(
    () => ({
      XAU: XAU.status,
      SPX: SPX.status,
      GLD: GLD.status,
      IAU: IAU.status,
      SGOL: SGOL.status,
    }),
    [XAU.status, SPX.status, GLD.status, IAU.status, SGOL.status],
  );
  return {histories, statuses, isEstimated: XAU.data?.isEstimated ?? false};
}

/**
 * Backtests the scenario for an amount of 1. The histories are read again only
 * when they, the start date, the mode or the day change.
 */
export function useAssetOutcomes({
  startDate,
  mode,
  benchmarks,
}: Omit<WhatIfValues, 'amountText'>): AssetOutcomes {
  const symbols = useMemo(
    () =>
      ASSET_SYMBOLS.filter(
        symbol => symbol === GOLD_SYMBOL || benchmarks.includes(symbol),
      ),
    [benchmarks],
  );
  const {histories, statuses, isEstimated} = useHistories(symbols);
  const quotes: AssetRecord<Quote> = useAppSelector(
    state =>
      Object.fromEntries(
        symbols.map(symbol => [symbol, selectQuote(state, symbol)]),
      ),
    shallowEqual,
  );
  const displayRate = useAppSelector(selectDisplayRate);
  const isConnected = useAppSelector(selectIsConnected);
  const arePricesLoading = usePriceStatus() === 'loading';

  const today = toUtcMidnight(useToday());
  const goldQuote = quotes[GOLD_SYMBOL];
  const liveDay = goldQuote ? getTradingDay(goldQuote) : today;
  const scenario = useMemo(
    () => ({mode, startDay: toUtcMidnight(startDate), today, liveDay}),
    [liveDay, mode, startDate, today],
  );
  const results = useMemo(
    () => runComparison(histories, scenario),
    [histories, scenario],
  );

  const outcomes = useMemo(
    () =>
      symbols.map((symbol): AssetOutcome => {
        const {backtest, error} = results[symbol] ?? {};
        const quote = quotes[symbol];
        if (statuses[symbol] === 'error') {
          const reason = isConnected ? 'loadFailed' : 'notCached';
          return {symbol, error: {reason}};
        }
        if (!backtest || arePricesLoading) {
          return {symbol, error};
        }
        if (!quote || displayRate === undefined) {
          return {symbol, error: {reason: 'noQuote'}};
        }
        const livePoint = {
          t: getTradingDay(quote),
          c: quote.price * displayRate,
        };
        return {
          symbol,
          valuation: valueBacktest(backtest, livePoint, scenario),
        };
      }),
    [
      arePricesLoading,
      displayRate,
      isConnected,
      quotes,
      results,
      scenario,
      statuses,
      symbols,
    ],
  );

  return {outcomes, isEstimated};
}

import {appendLivePoint, type Candle, type Series} from '../series';
import {solveAnnualReturn, YEAR_MS} from './annualReturn';
import {type Backtest, INDEX_BASE} from './backtest';
import type {Scenario} from './schedule';

const SIGNIFICANT_DIGITS = 15;

/** A backtest at the live price. Multiply by the amount to get money or units. */
export interface Valuation {
  /** Final value ÷ amount. */
  growthFactor: number;
  /** Units bought ÷ amount. */
  unitsPerAmount: number;
  /** Undefined when the start date is less than one year ago. */
  annualReturn: number | undefined;
  purchaseDays: readonly number[];
  /** The backtest's index, continued to the live price. */
  indexSeries: Series;
}

/** `livePoint` is the asset's live price on its trading day. */
export function valueBacktest(
  {purchaseDays, unitsAtCloses, liveShare, indexSeries}: Backtest,
  livePoint: Candle,
  {startDay, today}: Pick<Scenario, 'startDay' | 'today'>,
): Valuation {
  // Floating-point error would otherwise show an unchanged price as a loss.
  const growthFactor = Number(
    (unitsAtCloses * livePoint.c + liveShare).toPrecision(SIGNIFICANT_DIGITS),
  );
  return {
    growthFactor,
    unitsPerAmount: growthFactor / livePoint.c,
    annualReturn:
      today - startDay >= YEAR_MS && purchaseDays[0] < today
        ? solveAnnualReturn(purchaseDays, growthFactor, today)
        : undefined,
    purchaseDays,
    indexSeries: appendLivePoint(indexSeries, {
      t: Math.max(livePoint.t, purchaseDays[0]),
      c: growthFactor * INDEX_BASE,
    }),
  };
}

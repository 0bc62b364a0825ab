import {selectDrawnIndexes} from '../chart/downsample';
import {GOLD_SYMBOL} from '../quote';
import {findFirstIndexFrom, type Series} from '../series';
import {ASSET_SYMBOLS, type AssetRecord} from './assets';
import {
  type Backtest,
  type CoverageError,
  runBacktest,
  validateCoverage,
} from './backtest';
import {createSchedule, type Scenario} from './schedule';

/** More buckets than a phone's chart has columns. */
const OVERLAY_BUCKET_COUNT = 400;

export type BacktestResult =
  | {backtest: Backtest; error?: undefined}
  | {backtest?: undefined; error: CoverageError};

/** Keeps the last point of `series`, and the point in effect on each of `days`. */
function resampleSeries(series: Series, days: readonly number[]): Series {
  const indexes = [...days, Infinity].map(
    day => findFirstIndexFrom(series, day + 1) - 1,
  );
  return [...new Set(indexes)]
    .filter(index => index >= 0)
    .map(index => series[index]);
}

/**
 * Runs gold's schedule on every history. Returns nothing without gold's history,
 * and only gold's error when that history does not cover the scenario.
 *
 * This is the only step that reads whole histories. Each `indexSeries` is reduced
 * to the same few hundred days, so adding a live point has a bounded cost.
 */
export function runComparison(
  histories: AssetRecord<Series>,
  scenario: Scenario,
): AssetRecord<BacktestResult> {
  const goldSeries = histories[GOLD_SYMBOL];
  if (!goldSeries) {
    return {};
  }
  const schedule = createSchedule(goldSeries, scenario);
  const lastPurchaseDay = schedule[schedule.length - 1];
  const results: AssetRecord<BacktestResult> = {};
  let overlayDays: number[] | undefined;

  for (const symbol of ASSET_SYMBOLS) {
    const series = histories[symbol];
    if (!series) {
      continue;
    }
    const error = validateCoverage(series, scenario.startDay, lastPurchaseDay);
    if (error) {
      results[symbol] = {error};
      if (symbol === GOLD_SYMBOL) {
        break;
      }
      continue;
    }
    const {indexSeries, ...purchases} = runBacktest(series, schedule);
    // Gold comes first, so its highs and lows select the days.
    overlayDays ??= selectDrawnIndexes(indexSeries, OVERLAY_BUCKET_COUNT).map(
      index => indexSeries[index].t,
    );
    results[symbol] = {
      backtest: {
        ...purchases,
        indexSeries: resampleSeries(indexSeries, overlayDays),
      },
    };
  }
  return results;
}

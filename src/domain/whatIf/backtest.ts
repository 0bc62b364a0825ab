import {DAY_MS} from '../calendarDate';
import {
  type Candle,
  findFirstIndexFrom,
  getLastPoint,
  type Series,
} from '../series';
import {isHistoryCurrent} from '../tradingSessions';

export const INDEX_BASE = 100;

const MAX_START_DELAY_MS = 7 * DAY_MS;

/** Equal purchases of one asset, for a total amount of 1. */
export interface Backtest {
  /** The days on which the asset was bought. */
  purchaseDays: readonly number[];
  /** The units bought at daily closes. */
  unitsAtCloses: number;
  /** The share of the amount, 0 to 1, that buys at the live price. */
  liveShare: number;
  /** Value ÷ amount invested so far × `INDEX_BASE`, at each close. */
  indexSeries: Series;
}

export type CoverageError =
  | {reason: 'noHistory'}
  | {reason: 'startsLate' | 'endsEarly'; boundaryDay: number};

/** Checks that `series` can price every purchase from `startDay` to `endDay`. */
export function validateCoverage(
  series: Series,
  startDay: number,
  endDay: number,
): CoverageError | undefined {
  const last = getLastPoint(series);
  if (!last) {
    return {reason: 'noHistory'};
  }
  if (series[0].t - startDay > MAX_START_DELAY_MS) {
    return {reason: 'startsLate', boundaryDay: series[0].t};
  }
  return isHistoryCurrent(series, endDay)
    ? undefined
    : {reason: 'endsEarly', boundaryDay: last.t};
}

/** Buys at the first close on or after each day of `schedule`, in one pass. */
export function runBacktest(
  series: Series,
  schedule: readonly number[],
): Backtest {
  const purchaseDays = [...schedule];
  const indexSeries: Candle[] = [];
  let filledCount = 0;
  // Each purchase spends 1 here; the result is scaled to a total of 1.
  let units = 0;

  const firstIndex = findFirstIndexFrom(series, schedule[0]);
  for (let index = firstIndex; index < series.length; index++) {
    const {t, c} = series[index];
    while (filledCount < schedule.length && schedule[filledCount] <= t) {
      purchaseDays[filledCount] = t;
      units += 1 / c;
      filledCount += 1;
    }
    indexSeries.push({t, c: (units * c * INDEX_BASE) / filledCount});
  }

  return {
    purchaseDays,
    unitsAtCloses: units / schedule.length,
    liveShare: 1 - filledCount / schedule.length,
    indexSeries,
  };
}

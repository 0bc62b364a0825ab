import {subMonths} from 'date-fns/subMonths';

import {
  DAY_MS,
  toLocalDate,
  toLocalNoon,
  toUtcDate,
  toUtcMidnight,
} from '../calendarDate';
import {findFirstIndexFrom, getLastPoint, type Series} from '../series';

export const CHART_RANGES = [
  '1D',
  '5D',
  '1M',
  '6M',
  '1Y',
  '5Y',
  '10Y',
  'MAX',
] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

export function isIntradayRange(range: ChartRange): boolean {
  return range === '1D' || range === '5D';
}

const RANGE_MONTHS: Partial<Record<ChartRange, number>> = {
  '1M': 1,
  '6M': 6,
  '1Y': 12,
  '5Y': 60,
  '10Y': 120,
};

/** Weekends and holidays can delay a range's first close by this much. */
const START_TOLERANCE_MS = 10 * DAY_MS;

/** Returns the start of a daily `range` that ends with `series`. */
function getRangeStart(series: Series, range: ChartRange): number | undefined {
  const last = getLastPoint(series);
  const monthCount = RANGE_MONTHS[range];
  if (!last || monthCount === undefined) {
    return undefined;
  }
  const lastDate = toLocalNoon(toUtcDate(last.t));
  return toUtcMidnight(toLocalDate(subMonths(lastDate, monthCount)));
}

export function sliceToRange(series: Series, range: ChartRange): Series {
  const start = getRangeStart(series, range);
  return start === undefined
    ? series
    : series.slice(findFirstIndexFrom(series, start));
}

/** False for a shorter `series`, as of a new listing, or a longer one, as of an old cache. */
export function matchesRange(series: Series, range: ChartRange): boolean {
  const start = getRangeStart(series, range);
  return (
    start === undefined || Math.abs(series[0].t - start) <= START_TOLERANCE_MS
  );
}

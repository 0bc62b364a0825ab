import {differenceInBusinessDays} from 'date-fns/differenceInBusinessDays';

import {toLocalNoon, toUtcDate} from './calendarDate';
import {getLastPoint, type Series} from './series';

/** The longest market holiday, in weekdays. */
const MAX_MISSING_SESSIONS = 2;

/** Returns the number of weekdays after the last close and before `tradingDay`. */
export function countMissingSessions(
  closes: Series,
  tradingDay: number,
): number {
  const lastDay = getLastPoint(closes)?.t ?? tradingDay;
  const weekdayCount = differenceInBusinessDays(
    toLocalNoon(toUtcDate(tradingDay)),
    toLocalNoon(toUtcDate(lastDay)),
  );
  return Math.max(0, weekdayCount - 1);
}

/** Returns false when `closes` end too early for `tradingDay`, as in an old cache. */
export function isHistoryCurrent(closes: Series, tradingDay: number): boolean {
  return countMissingSessions(closes, tradingDay) <= MAX_MISSING_SESSIONS;
}

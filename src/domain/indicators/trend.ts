import {findFirstIndexFrom, type Series} from '../series';
import {countMissingSessions} from '../tradingSessions';

const MOMENTUM_SESSIONS = 5;
const SHORT_AVERAGE_SESSIONS = 50;
const LONG_AVERAGE_SESSIONS = 200;
const CROSS_SESSIONS = 3;

/** What the indicators need from daily history. It does not depend on the price. */
export interface Trend {
  /** True when a weekday between the last close and the trading day has no close. */
  hasMissingSession: boolean;
  /** The highest close before the trading day. */
  highestClose: number | undefined;
  /** True when `highestClose` beat an earlier close, which made it a record. */
  isHighestCloseRecord: boolean;
  /** Consecutive higher closes, or lower closes as a negative count. */
  streak: number;
  /** Where the 50-day average went relative to the 200-day, if it just crossed. */
  cross: 'above' | 'below' | undefined;
  /** The close five sessions before the trading day. */
  momentumBase: number | undefined;
  shortAverage: number | undefined;
}

/** Returns the mean of the `length` closes that end before index `end`. */
function getAverage(series: Series, end: number, length: number): number {
  let sum = 0;
  for (let index = end - length; index < end; index++) {
    sum += series[index].c;
  }
  return sum / length;
}

function getStreak(series: Series): number {
  const getDirection = (index: number) =>
    Math.sign(series[index].c - series[index - 1].c);
  const lastIndex = series.length - 1;
  if (lastIndex < 1) {
    return 0;
  }
  const direction = getDirection(lastIndex);
  let index = lastIndex;
  while (index > 0 && getDirection(index) === direction) {
    index -= 1;
  }
  return direction * (lastIndex - index);
}

function findCross(series: Series): Trend['cross'] {
  const isShortAbove = (end: number) =>
    getAverage(series, end, SHORT_AVERAGE_SESSIONS) >
    getAverage(series, end, LONG_AVERAGE_SESSIONS);
  const oldestEnd = Math.max(
    series.length - CROSS_SESSIONS,
    LONG_AVERAGE_SESSIONS,
  );
  for (let end = series.length; end > oldestEnd; end--) {
    if (isShortAbove(end) !== isShortAbove(end - 1)) {
      return isShortAbove(end) ? 'above' : 'below';
    }
  }
  return undefined;
}

/** Summarizes completed daily `closes` for a quote of `tradingDay`. */
export function getTrend(closes: Series, tradingDay: number): Trend {
  const earlierCount = findFirstIndexFrom(closes, tradingDay);
  let highestIndex = 0;
  for (let index = 1; index < earlierCount; index++) {
    if (closes[index].c > closes[highestIndex].c) {
      highestIndex = index;
    }
  }

  return {
    hasMissingSession: countMissingSessions(closes, tradingDay) > 0,
    highestClose: earlierCount > 0 ? closes[highestIndex].c : undefined,
    isHighestCloseRecord: highestIndex > 0,
    streak: getStreak(closes),
    cross: findCross(closes),
    momentumBase: closes[earlierCount - MOMENTUM_SESSIONS]?.c,
    shortAverage:
      closes.length >= SHORT_AVERAGE_SESSIONS
        ? getAverage(closes, closes.length, SHORT_AVERAGE_SESSIONS)
        : undefined,
  };
}

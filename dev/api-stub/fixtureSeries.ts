import type {Candle} from '../../src/api/types';
import {DAY_MS, toUtcMidnight} from '../../src/domain/calendarDate';
import {getTradingDay, GOLD_SYMBOL} from '../../src/domain/quote';

/** A level that a fixture series passes through on an ISO date. */
export type Anchor = [date: string, level: number];

/** Returns a Park-Miller generator of values from -1 to 1, seeded by `seedText`. */
function createNoise(seedText: string): () => number {
  let state = [...seedText].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 2147483647,
    7,
  );
  return () => {
    state = (state * 48271) % 2147483647;
    return (2 * state) / 2147483647 - 1;
  };
}

/** Returns a random walk over `times` that starts at `first` and ends at `last`. */
export function createWalk(
  seedText: string,
  times: number[],
  first: number,
  last: number,
  volatility: number,
): Candle[] {
  const getNoise = createNoise(seedText);
  let position = 0;
  const positions = times.map((_, index) =>
    index === 0 ? 0 : (position += getNoise() * volatility),
  );
  const drift = Math.log(last / first) - position;
  return times.map((t, index) => {
    const progress = times.length > 1 ? index / (times.length - 1) : 1;
    const level = first * Math.exp(positions[index] + drift * progress);
    return {t, c: Number(level.toPrecision(7))};
  });
}

function isWeekday(utcMidnight: number): boolean {
  // Day 0 of the epoch is a Thursday, so 2 and 3 are the weekend.
  return ![2, 3].includes((utcMidnight / DAY_MS) % 7);
}

export function listWeekdays(start: number, end: number): number[] {
  const days: number[] = [];
  for (let day = start; day < end; day += DAY_MS) {
    if (isWeekday(day)) {
      days.push(day);
    }
  }
  return days;
}

/** Returns the multiples of `step` in a time span, without spot gold's weekend. */
export function listSessionTimes(
  start: number,
  end: number,
  step: number,
): number[] {
  const times: number[] = [];
  for (let ts = Math.ceil(start / step) * step; ts < end; ts += step) {
    if (isWeekday(getTradingDay({symbol: GOLD_SYMBOL, ts}))) {
      times.push(ts);
    }
  }
  return times;
}

/** Returns weekday closes through `anchors`, ending at `last` before `endDay`. */
export function createDailySeries(
  seedText: string,
  anchors: Anchor[],
  endDay: number,
  last: number,
  volatility: number,
): Candle[] {
  const points = anchors
    .map(([date, c]) => ({t: toUtcMidnight(date), c}))
    .filter(({t}) => t < endDay)
    .concat({t: endDay, c: last});
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const days = listWeekdays(start.t, end.t);
    return createWalk(seedText + end.t, days, start.c, end.c, volatility);
  });
}

import {DAY_MS} from '../../src/domain/calendarDate';
import type {Candle} from '../../src/domain/series';

/** Returns one candle a day, the last one on `lastDate`. */
export function createCloses(
  values: number[],
  lastDate = '2027-01-10',
): Candle[] {
  return values.map((c, index) => ({
    t: Date.parse(lastDate) - (values.length - 1 - index) * DAY_MS,
    c,
  }));
}

export function createSeries(closesByDate: Record<string, number>): Candle[] {
  return Object.entries(closesByDate).map(([date, c]) => ({
    t: Date.parse(date),
    c,
  }));
}

export function repeatValue(value: number, count: number): number[] {
  return new Array(count).fill(value);
}

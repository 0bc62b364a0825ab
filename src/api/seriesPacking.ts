import {DAY_MS} from '../domain/calendarDate';
import type {Candle} from './types';

/**
 * A series in the file cache, at under a third of its JSON size. On a phone,
 * reading or writing a byte costs far more than parsing it.
 */
export interface PackedSeries {
  /** Days since the previous point; the first counts from the epoch. */
  steps: number[];
  closes: number[];
}

export function packSeries(series: Candle[]): PackedSeries {
  return {
    steps: series.map(
      ({t}, index) => (t - (series[index - 1]?.t ?? 0)) / DAY_MS,
    ),
    closes: series.map(({c}) => c),
  };
}

export function unpackSeries({steps, closes}: PackedSeries): Candle[] {
  let t = 0;
  return steps.map((step, index) => {
    t += Math.round(step * DAY_MS);
    return {t, c: closes[index]};
  });
}

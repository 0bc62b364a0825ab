import {toUtcMidnight} from '../../src/domain/calendarDate';
import type {Candle} from '../../src/domain/series';

/** Builds a daily series from closes keyed by ascending ISO dates. */
export function createSeries(closes: Record<string, number>): Candle[] {
  return Object.entries(closes).map(([date, c]) => ({
    t: toUtcMidnight(date),
    c,
  }));
}

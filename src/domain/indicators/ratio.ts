import type {Candle, Series} from '../series';

/** Divides two daily series on the dates that both have. */
export function divideSeries(numerator: Series, denominator: Series): Candle[] {
  const ratios: Candle[] = [];
  let index = 0;
  for (const {t, c} of numerator) {
    while (index < denominator.length && denominator[index].t < t) {
      index += 1;
    }
    if (denominator[index]?.t === t) {
      ratios.push({t, c: c / denominator[index].c});
    }
  }
  return ratios;
}

export interface SeriesStatistics {
  low: number;
  mean: number;
  high: number;
}

export function getStatistics(series: Series): SeriesStatistics | undefined {
  if (series.length === 0) {
    return undefined;
  }
  let low = Infinity;
  let high = -Infinity;
  let sum = 0;
  for (const {c} of series) {
    low = Math.min(low, c);
    high = Math.max(high, c);
    sum += c;
  }
  return {low, mean: sum / series.length, high};
}

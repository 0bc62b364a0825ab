/** A point of a time series: epoch milliseconds and a close. */
export interface Candle {
  t: number;
  c: number;
}

/** Points in ascending order of `t`. */
export type Series = readonly Candle[];

/** Returns the index of the first point with `t >= timestamp`, or the length. */
export function findFirstIndexFrom(series: Series, timestamp: number): number {
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (series[middle].t < timestamp) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the last point with `t <= timestamp`. */
export function findLastUntil(
  series: Series,
  timestamp: number,
): Candle | undefined {
  return series[findFirstIndexFrom(series, timestamp + 1) - 1];
}

export function getLastPoint(series: Series): Candle | undefined {
  return series[series.length - 1];
}

/** Appends `point` unless the series already reaches its time. */
export function appendLivePoint(
  series: Series,
  point: Candle | undefined,
): Series {
  const last = getLastPoint(series);
  return !point || (last && last.t >= point.t) ? series : series.concat(point);
}

/** Returns `current / base - 1`, or undefined when `base` is not positive. */
export function getRelativeChange(
  base: number,
  current: number,
): number | undefined {
  return base > 0 ? current / base - 1 : undefined;
}

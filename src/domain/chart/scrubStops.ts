import {findFirstIndexFrom, type Series} from '../series';
import type {Projection, Resolution, SampledSeries} from './geometry';

/** Where the cursor rests while the finger is over one column of the plot. */
export interface ScrubStop {
  /** Index into the full series. */
  index: number;
  x: number;
  y: number;
}

function findNearestIndex(series: Series, timestamp: number): number {
  const after = Math.min(
    findFirstIndexFrom(series, timestamp),
    series.length - 1,
  );
  const isBeforeCloser =
    after > 0 && timestamp - series[after - 1].t < series[after].t - timestamp;
  return isBeforeCloser ? after - 1 : after;
}

/**
 * Returns one stop for each column from 0 to `width`. The UI thread gets this
 * table instead of the full series. A column can hold months of points, so the
 * columns of the overall low and high stop exactly on them.
 */
export function createScrubStops(
  {series, minIndex, maxIndex}: SampledSeries,
  resolution: Resolution,
  {timeDomain: [start, end], getX, getY}: Projection,
  width: number,
): ScrubStop[] {
  const lastColumn = Math.max(1, Math.round(width));
  const indexes = Array.from({length: lastColumn + 1}, (_, column) => {
    const ratio = column / lastColumn;
    return resolution === 'daily'
      ? findNearestIndex(series, start + ratio * (end - start))
      : Math.round(ratio * (series.length - 1));
  });

  if (series.length > lastColumn) {
    for (const index of [minIndex, maxIndex]) {
      const column = Math.round(getX(series, index));
      // The outer columns stay on the first and the last point.
      indexes[Math.min(Math.max(column, 1), lastColumn - 1)] = index;
    }
  }
  return indexes.map(index => ({
    index,
    x: getX(series, index),
    y: getY(series[index].c),
  }));
}

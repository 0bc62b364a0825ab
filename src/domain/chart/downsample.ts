import type {Series} from '../series';

/**
 * Returns the ascending indexes of the points to draw: the first, the last, and
 * the minimum and maximum of each of `bucketCount` equal buckets.
 */
export function selectDrawnIndexes(
  series: Series,
  bucketCount: number,
): number[] {
  const pointCount = series.length;
  if (pointCount <= 2 * bucketCount) {
    return series.map((_, index) => index);
  }

  const indexes = [0];
  const innerCount = pointCount - 2;
  for (let bucket = 0; bucket < bucketCount; bucket++) {
    const start = 1 + Math.floor((bucket * innerCount) / bucketCount);
    const end = 1 + Math.floor(((bucket + 1) * innerCount) / bucketCount);
    let minIndex = start;
    let maxIndex = start;
    let min = series[start].c;
    let max = min;
    for (let index = start + 1; index < end; index++) {
      const value = series[index].c;
      if (value < min) {
        min = value;
        minIndex = index;
      } else if (value > max) {
        max = value;
        maxIndex = index;
      }
    }
    indexes.push(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) {
      indexes.push(Math.max(minIndex, maxIndex));
    }
  }
  indexes.push(pointCount - 1);
  return indexes;
}

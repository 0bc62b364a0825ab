import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';

import type {Series} from '../series';
import {selectDrawnIndexes} from './downsample';

/**
 * `daily` spaces points by date. `intraday` spaces them evenly, so that closed
 * hours take no width; it supports one series only.
 */
export type Resolution = 'daily' | 'intraday';

export type Point = [x: number, y: number];

export interface PlotSize {
  width: number;
  height: number;
}

export interface SampledSeries {
  series: Series;
  drawnIndexes: number[];
  minIndex: number;
  maxIndex: number;
}

export interface Projection {
  timeDomain: [start: number, end: number];
  getX(series: Series, index: number): number;
  getY(value: number): number;
}

/** Keeps strokes and end markers inside the plot. */
const VERTICAL_PADDING = 8;

const TICK_SPACING = 52;

/** `series` must not be empty. */
export function sampleSeries(
  series: Series,
  bucketCount: number,
): SampledSeries {
  const drawnIndexes = selectDrawnIndexes(series, Math.max(1, bucketCount));
  let minIndex = 0;
  let maxIndex = 0;
  for (const index of drawnIndexes) {
    if (series[index].c < series[minIndex].c) {
      minIndex = index;
    } else if (series[index].c > series[maxIndex].c) {
      maxIndex = index;
    }
  }
  return {series, drawnIndexes, minIndex, maxIndex};
}

/** Returns the extremes of `samples`, widened when the data is flat. */
export function getValueDomain(samples: SampledSeries[]): [number, number] {
  const min = Math.min(...samples.map(s => s.series[s.minIndex].c));
  const max = Math.max(...samples.map(s => s.series[s.maxIndex].c));
  const magnitude = Math.abs(max) || 1;
  const margin = max - min < magnitude * 1e-9 ? magnitude * 0.01 : 0;
  return [min - margin, max + margin];
}

export interface ValueTicks {
  values: number[];
  /** The decimals that tell neighbouring ticks apart. */
  decimals: number;
}

/** Returns round values inside `domain`, at least two and usually three or more. */
export function getValueTicks(
  domain: [number, number],
  plotHeight: number,
): ValueTicks {
  const scale = scaleLinear(domain, [0, 1]);
  const count = Math.max(2, Math.floor(plotHeight / TICK_SPACING));
  const sparseValues = scale.ticks(count);
  const values =
    sparseValues.length > 2 ? sparseValues : scale.ticks(count + 2);
  const stepExponent = Math.floor(Math.log10(values[1] - values[0]) + 1e-6);
  return {values, decimals: Math.max(0, -stepExponent)};
}

export function createProjection(
  samples: SampledSeries[],
  resolution: Resolution,
  {width, height}: PlotSize,
): Projection {
  const start = Math.min(...samples.map(({series}) => series[0].t));
  const end = Math.max(
    ...samples.map(({series}) => series[series.length - 1].t),
  );
  const [min, max] = getValueDomain(samples);
  const yScale = (height - 2 * VERTICAL_PADDING) / (max - min);

  return {
    timeDomain: [start, end],
    getX(series, index) {
      if (start === end) {
        return width / 2;
      }
      return resolution === 'daily'
        ? (width * (series[index].t - start)) / (end - start)
        : (width * index) / (series.length - 1);
    },
    getY: value => VERTICAL_PADDING + (max - value) * yScale,
  };
}

export function projectPoints(
  {series, drawnIndexes}: SampledSeries,
  {getX, getY}: Projection,
): Point[] {
  return drawnIndexes.map(index => [
    getX(series, index),
    getY(series[index].c),
  ]);
}

const lineGenerator = line().digits(1);

export function createLinePath(points: Point[]): string {
  return lineGenerator(points) ?? '';
}

/** Closes a line path down to `baselineY`, without formatting its points again. */
export function createAreaPath(
  linePath: string,
  points: Point[],
  baselineY: number,
): string {
  return `${linePath}V${baselineY}H${points[0][0]}Z`;
}

/** Returns all dots as one path of short segments, to stroke with round caps. */
export function createDotsPath(points: Point[]): string {
  return points
    .map(([x, y]) => `M${x.toFixed(1)},${y.toFixed(1)}h0.01`)
    .join('');
}

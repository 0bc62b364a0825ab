import fc from 'fast-check';

import {HOUR_MS, toUtcDate} from '../../src/domain/calendarDate';
import {
  createLinePath,
  createProjection,
  getValueDomain,
  getValueTicks,
  projectPoints,
  type Resolution,
  sampleSeries,
} from '../../src/domain/chart/geometry';
import {matchesRange, sliceToRange} from '../../src/domain/chart/ranges';
import {createScrubStops} from '../../src/domain/chart/scrubStops';
import {getTimeTicks} from '../../src/domain/chart/timeTicks';
import type {Series} from '../../src/domain/series';
import {createCloses, repeatValue} from '../support/series';

const SIZE = {width: 300, height: 200};

function layOutSeries(series: Series, resolution: Resolution = 'daily') {
  const sample = sampleSeries(series, 20);
  const projection = createProjection([sample], resolution, SIZE);
  return {sample, projection, points: projectPoints(sample, projection)};
}

/** Hourly points of a Friday and the following Monday, in local time. */
const ACROSS_WEEKEND = [8, 11].flatMap(day =>
  Array.from({length: 24}, (_, hour) => ({
    t: new Date(2027, 0, day).getTime() + hour * HOUR_MS,
    c: 100 + hour,
  })),
);

it('draws the extremes of the data', () => {
  const values = fc.array(fc.integer({min: -1e6, max: 1e6}), {
    minLength: 1,
    maxLength: 2000,
    size: 'max',
  });

  fc.assert(
    fc.property(values, closes => {
      const {drawnIndexes} = sampleSeries(createCloses(closes), 20);
      const drawn = drawnIndexes.map(index => closes[index]);

      expect([Math.min(...drawn), Math.max(...drawn)]).toEqual([
        Math.min(...closes),
        Math.max(...closes),
      ]);
    }),
    {seed: 1},
  );
});

it('draws at most two points a bucket, plus both ends', () => {
  const closes = createCloses(
    Array.from({length: 14000}, (_, index) => Math.sin(index)),
  );

  expect(layOutSeries(closes).points).toHaveLength(42);
});

it('centres a single point', () => {
  expect(layOutSeries(createCloses([5])).points[0]).toEqual([
    150,
    expect.closeTo(100),
  ]);
});

it.each([0, 2000, -1])('centres a flat series of %d', value => {
  const {points} = layOutSeries(createCloses([value, value]));

  expect(createLinePath(points)).toBe('M0,100L300,100');
});

it('draws a negative series inside the plot', () => {
  const {points} = layOutSeries(createCloses([-1, -3]));

  expect(createLinePath(points)).toBe('M0,8L300,192');
});

it('gives closed hours no width on an intraday chart', () => {
  const {projection} = layOutSeries(ACROSS_WEEKEND, 'intraday');

  const gap =
    projection.getX(ACROSS_WEEKEND, 24) - projection.getX(ACROSS_WEEKEND, 23);

  expect(gap).toBeCloseTo(SIZE.width / 47);
});

it('labels no day without trading on an intraday chart', () => {
  const {projection} = layOutSeries(ACROSS_WEEKEND, 'intraday');

  const ticks = getTimeTicks(
    ACROSS_WEEKEND,
    'intraday',
    projection,
    SIZE.width,
  );

  expect(ticks.map(tick => new Date(tick.timestamp).getDate())).toEqual([11]);
});

it('puts the date ticks of a year on the first of a month', () => {
  const series = createCloses(repeatValue(1, 365));

  const ticks = getTimeTicks(
    series,
    'daily',
    layOutSeries(series).projection,
    SIZE.width,
  );

  expect(ticks.map(tick => toUtcDate(tick.timestamp))).toEqual([
    '2026-04-01',
    '2026-07-01',
    '2026-10-01',
    '2027-01-01',
  ]);
});

it.each([
  [[3412, 4218], {values: [3600, 3800, 4000, 4200], decimals: 0}],
  [[1.93, 2.21], {values: [2, 2.1, 2.2], decimals: 1}],
])('picks round value ticks for %j', (closes, expected) => {
  const domain = getValueDomain([sampleSeries(createCloses(closes), 20)]);

  expect(getValueTicks(domain, SIZE.height)).toEqual(expected);
});

it('lets the scrubber reach a one-day peak in a long series', () => {
  const values = repeatValue(100, 14000);
  values[7777] = 5415.7;
  const {sample, projection} = layOutSeries(createCloses(values));

  const stops = createScrubStops(sample, 'daily', projection, SIZE.width);

  expect(stops.map(stop => stop.index)).toContain(7777);
});

it('slices a series to its last year', () => {
  const series = sliceToRange(createCloses(repeatValue(1, 800)), '1Y');

  expect(toUtcDate(series[0].t)).toBe('2026-01-10');
});

it('reports that two years of history are not five', () => {
  expect(matchesRange(createCloses(repeatValue(1, 730)), '5Y')).toBe(false);
});

it('reports that two months of history are not one month', () => {
  expect(matchesRange(createCloses(repeatValue(1, 60)), '1M')).toBe(false);
});

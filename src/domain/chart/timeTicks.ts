import {scaleTime, scaleUtc} from 'd3-scale';

import {DAY_MS, HOUR_MS} from '../calendarDate';
import type {DateStyle} from '../formatting/dateFormatter';
import {findFirstIndexFrom, type Series} from '../series';
import type {Projection, Resolution} from './geometry';

export interface TimeTick {
  x: number;
  timestamp: number;
  style: DateStyle;
}

const MIN_TICK_SPACING = 44;
const PREFERRED_TICK_SPACING = 72;

/** A label centred closer than this to the left edge would be cut off. */
const EDGE_MARGIN = 16;

function getDailyStyle(date: Date, span: number): DateStyle {
  if (date.getUTCDate() !== 1 || span < 60 * DAY_MS) {
    return 'monthDay';
  }
  return date.getUTCMonth() === 0 ? 'year' : 'month';
}

function getDailyTicks(domain: [number, number], width: number): TimeTick[] {
  const scale = scaleUtc(domain, [0, width]);
  return scale
    .ticks(width / PREFERRED_TICK_SPACING)
    .filter(date => date.getTime() % DAY_MS === 0)
    .map(date => ({
      x: scale(date),
      timestamp: date.getTime(),
      style: getDailyStyle(date, domain[1] - domain[0]),
    }));
}

function getIntradayTicks(
  series: Series,
  {timeDomain, getX}: Projection,
  width: number,
): TimeTick[] {
  const span = timeDomain[1] - timeDomain[0];
  const isMultiDay = span > 36 * HOUR_MS;
  const count = isMultiDay ? span / DAY_MS : width / PREFERRED_TICK_SPACING;
  const boundaries = scaleTime(timeDomain, [0, 1]).ticks(count).map(Number);

  return boundaries.flatMap((timestamp, boundaryIndex) => {
    const index = findFirstIndexFrom(series, timestamp);
    // A day or an hour with no trading, such as a Saturday, has no label.
    const hasTrading =
      series[index].t < (boundaries[boundaryIndex + 1] ?? Infinity);
    const hourStyle = new Date(timestamp).getMinutes() === 0 ? 'hour' : 'time';
    const style = isMultiDay ? 'weekday' : hourStyle;
    return hasTrading ? {x: getX(series, index), timestamp, style} : [];
  });
}

/** Returns calendar boundaries along the x-axis, far enough apart to label. */
export function getTimeTicks(
  series: Series,
  resolution: Resolution,
  projection: Projection,
  width: number,
): TimeTick[] {
  const candidates =
    resolution === 'daily'
      ? getDailyTicks(projection.timeDomain, width)
      : getIntradayTicks(series, projection, width);

  // From the right, so that a short session's tick is dropped, not the next one.
  const ticks: TimeTick[] = [];
  for (const tick of candidates.reverse()) {
    const nextX = ticks[0]?.x ?? Infinity;
    if (tick.x >= EDGE_MARGIN && nextX - tick.x >= MIN_TICK_SPACING) {
      ticks.unshift(tick);
    }
  }
  return ticks;
}

import {getDayChange, type Quote} from '../quote';
import type {Trend} from './trend';

const LARGE_MOVE_RATIO = 0.02;
const MIN_STREAK = 4;

/** Absorbs binary rounding, so that a move of exactly 2% counts. */
const EPSILON = 1e-12;

export type Pulse =
  | {kind: 'record'}
  | {kind: 'move'; change: number}
  | {kind: 'streak'; streak: number}
  | {kind: 'cross'; direction: 'above' | 'below'}
  | {kind: 'range'};

function isRecord({price, prevClose}: Quote, trend: Trend): boolean {
  // The previous close may be the one that the history lacks.
  if (trend.hasMissingSession && price < prevClose) {
    return false;
  }
  return (
    price > (trend.highestClose ?? Infinity) ||
    (price === trend.highestClose && trend.isHighestCloseRecord)
  );
}

/** Selects the most notable fact. `quote` and `trend` share one currency. */
export function getPulse(quote: Quote, trend: Trend | undefined): Pulse {
  const change = getDayChange(quote);
  if (trend && isRecord(quote, trend)) {
    return {kind: 'record'};
  }
  if (Math.abs(change) >= LARGE_MOVE_RATIO - EPSILON) {
    return {kind: 'move', change};
  }
  if (trend && Math.abs(trend.streak) >= MIN_STREAK) {
    return {kind: 'streak', streak: trend.streak};
  }
  return trend?.cross
    ? {kind: 'cross', direction: trend.cross}
    : {kind: 'range'};
}

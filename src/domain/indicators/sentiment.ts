import {DAY_MS} from '../calendarDate';
import {roundToDecimals} from '../rounding';
import type {Trend} from './trend';

const WEIGHTS = {momentum: 0.4, trend: 0.4, news: 0.2};
export const SENTIMENT_THRESHOLD = 0.3;

export type SentimentLabel = 'bullish' | 'bearish' | 'neutral';

export interface NewsTone {
  meanTone: number;
  headlineCount: number;
}

export interface Sentiment {
  label: SentimentLabel;
  score: number;
  /** Each term's weighted share of `score`. */
  terms: typeof WEIGHTS;
  fiveDayReturn: number;
  shortAverage: number;
}

/** Returns the mean tone of the last 24 hours, which is 0 without news. */
export function getNewsTone(
  news: readonly {publishedAt: number; tone: number}[],
  now: number,
): NewsTone {
  const recent = news.filter(item => now - item.publishedAt <= DAY_MS);
  const toneSum = recent.reduce((sum, item) => sum + item.tone, 0);
  return {
    meanTone: recent.length > 0 ? toneSum / recent.length : 0,
    headlineCount: recent.length,
  };
}

function getLabel(score: number): SentimentLabel {
  if (Math.abs(score) <= SENTIMENT_THRESHOLD) {
    return 'neutral';
  }
  return score > 0 ? 'bullish' : 'bearish';
}

/** Returns undefined when the history is too short for the 50-day average. */
export function getSentiment(
  price: number,
  {momentumBase, shortAverage}: Trend,
  meanTone: number,
): Sentiment | undefined {
  if (momentumBase === undefined || shortAverage === undefined) {
    return undefined;
  }
  const fiveDayReturn = price / momentumBase - 1;
  const terms = {
    momentum: WEIGHTS.momentum * Math.sign(fiveDayReturn),
    trend: price > shortAverage ? WEIGHTS.trend : -WEIGHTS.trend,
    news: WEIGHTS.news * meanTone,
  };
  // In binary, 0.4 - 0.1 exceeds 0.3; rounding keeps the threshold exact.
  const score = roundToDecimals(terms.momentum + terms.trend + terms.news, 9);
  return {label: getLabel(score), score, terms, fiveDayReturn, shortAverage};
}

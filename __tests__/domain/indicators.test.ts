import {DAY_MS} from '../../src/domain/calendarDate';
import {getPulse} from '../../src/domain/indicators/pulse';
import {divideSeries} from '../../src/domain/indicators/ratio';
import {getSeasonality} from '../../src/domain/indicators/seasonality';
import {getNewsTone, getSentiment} from '../../src/domain/indicators/sentiment';
import {getTrend} from '../../src/domain/indicators/trend';
import {createCloses, createSeries, repeatValue} from '../support/series';

const TRADING_DAY = Date.parse('2027-01-11');

function getTrendOf(values: number[], lastDate?: string) {
  return getTrend(createCloses(values, lastDate), TRADING_DAY);
}

describe('Pulse', () => {
  function getPulseAt(price: number, values: number[], lastDate?: string) {
    const prevClose = values[values.length - 1];
    const quote = {
      symbol: 'XAU',
      price,
      prevClose,
      high: price,
      low: price,
      ts: 0,
    };
    return getPulse(quote, getTrendOf(values, lastDate));
  }

  it('ranks a record above a large move', () => {
    expect(getPulseAt(110, [100, 101, 100])).toEqual({kind: 'record'});
  });

  it('counts a record close of the trading day that equals the price', () => {
    expect(getPulseAt(105, [100, 101, 105], '2027-01-11')).toEqual({
      kind: 'record',
    });
  });

  it('counts an earlier record close that equals the price', () => {
    expect(getPulseAt(105, [100, 101, 105])).toEqual({kind: 'record'});
  });

  it('sees no record in a flat history', () => {
    expect(getPulseAt(100, [100, 100, 100])).toEqual({kind: 'range'});
  });

  it('ranks a move of exactly 2% above a streak', () => {
    expect(getPulseAt(98, [200, 104, 103, 102, 100]).kind).toBe('move');
  });

  it('reports four higher closes as a streak', () => {
    expect(getPulseAt(104, [200, 100, 101, 102, 103, 104])).toEqual({
      kind: 'streak',
      streak: 4,
    });
  });

  it('does not count the live price towards a streak', () => {
    expect(getPulseAt(104, [200, 100, 101, 102, 103]).kind).toBe('range');
  });

  it('ends a streak at an unchanged close', () => {
    expect(getPulseAt(104, [200, 100, 101, 102, 103, 104, 104]).kind).toBe(
      'range',
    );
  });

  it.each([
    [3, {kind: 'cross', direction: 'above'}],
    [4, {kind: 'range'}],
  ])('reports a cross %d sessions back as %j', (sessionCount, expected) => {
    const values = [
      300,
      ...repeatValue(100, 220),
      ...repeatValue(101, sessionCount),
    ];

    expect(getPulseAt(101, values)).toEqual(expected);
  });

  it('reports a cross below the 200-day average', () => {
    const values = [300, ...repeatValue(100, 200), ...repeatValue(101, 20), 50];

    expect(getPulseAt(50, values)).toEqual({kind: 'cross', direction: 'below'});
  });
});

describe('sentiment', () => {
  const flatTrend = getTrendOf(repeatValue(100, 50));

  it('is bullish above both the recent close and the average', () => {
    expect(getSentiment(101, flatTrend, 0)).toMatchObject({
      label: 'bullish',
      score: 0.8,
    });
  });

  it('is bearish below both, even with good news', () => {
    expect(getSentiment(99, flatTrend, 1)).toMatchObject({
      label: 'bearish',
      score: -0.6,
    });
  });

  it('is neutral at a score of exactly 0.3', () => {
    const trend = getTrendOf([...repeatValue(90, 45), ...repeatValue(100, 5)]);

    expect(getSentiment(100, trend, -0.5)).toMatchObject({
      label: 'neutral',
      score: 0.3,
    });
  });

  it('measures momentum from the close five sessions back', () => {
    const trend = getTrendOf([...repeatValue(100, 45), 80, 100, 100, 100, 100]);

    expect(getSentiment(100, trend, 0)?.fiveDayReturn).toBeCloseTo(0.25);
  });

  it('is absent with fewer than 50 closes', () => {
    expect(
      getSentiment(100, getTrendOf(repeatValue(100, 49)), 0),
    ).toBeUndefined();
  });

  it('ignores news older than 24 hours', () => {
    const news = [{publishedAt: TRADING_DAY - DAY_MS - 1, tone: 1}];

    expect(getNewsTone(news, TRADING_DAY)).toEqual({
      meanTone: 0,
      headlineCount: 0,
    });
  });
});

describe('seasonality', () => {
  /** Month-end closes from December 2016: up 10% each January, else flat. */
  const closes = Array.from({length: 121}, (_, month) => ({
    t: Date.UTC(2017, month, 0),
    c: 1.1 ** Math.ceil(month / 12),
  }));

  it('averages each calendar month over the last ten full years', () => {
    const percents = getSeasonality(closes, 2027)?.map(mean =>
      Math.round(mean * 100),
    );

    expect(percents).toEqual([10, ...repeatValue(0, 11)]);
  });

  it('needs the December close before the first year', () => {
    expect(getSeasonality(closes.slice(1), 2027)).toBeUndefined();
  });
});

it('joins a ratio on common dates only', () => {
  const bitcoin = createSeries({
    '2027-01-08': 40000,
    '2027-01-09': 41000,
    '2027-01-11': 42000,
  });
  const gold = createSeries({
    '2027-01-07': 1900,
    '2027-01-08': 2000,
    '2027-01-11': 2100,
  });

  expect(divideSeries(bitcoin, gold)).toEqual(
    createSeries({'2027-01-08': 20, '2027-01-11': 20}),
  );
});

import {subMonths} from 'date-fns/subMonths';

import type {
  Candle,
  CandleRange,
  FxRates,
  Instrument,
  MarketHours,
  MarketOdds,
  NewsItem,
  Quote,
  RealRate,
} from '../../src/api/types';
import {HOUR_MS, MINUTE_MS, toUtcDate} from '../../src/domain/calendarDate';
import type {CurrencyCode} from '../../src/domain/currency';
import {getTradingDay, GOLD_SYMBOL} from '../../src/domain/quote';
import {FIXTURE_INSTRUMENTS, FIXTURE_RATES} from './fixtureInstruments';
import {
  type Anchor,
  createDailySeries,
  createWalk,
  listSessionTimes,
} from './fixtureSeries';
import {createFixtureNews, FIXTURE_ODDS} from './fixtureSignals';

const DEFAULT_SPOT = 2000;
const RANGE_MONTHS = {'1M': 1, '6M': 6, '1Y': 12, '5Y': 60, '10Y': 120};
const INTRADAY_WINDOWS = {
  '1D': {step: 5 * MINUTE_MS, duration: 15 * HOUR_MS},
  '5D': {step: 30 * MINUTE_MS, duration: 160 * HOUR_MS},
};

export interface FixtureOptions {
  /** The time of every quote. Defaults to the current time. */
  now?: number;
  /** Gold in USD; every other price and history scales with it. */
  spot?: number;
}

/** Deterministic market data. A test may assign any field, or call a setter. */
export class MarketFixture {
  readonly now: number;
  instruments: Instrument[];
  quotes: Quote[];
  fxRates: FxRates;
  hours: MarketHours = {isOpen: true, nextChangeAt: null};
  news: NewsItem[];
  odds: MarketOdds[] = FIXTURE_ODDS;

  private readonly scale: number;
  private readonly histories = new Map<string, Candle[]>();

  constructor({now = Date.now(), spot = DEFAULT_SPOT}: FixtureOptions = {}) {
    this.now = now;
    this.scale = spot / DEFAULT_SPOT;
    this.instruments = FIXTURE_INSTRUMENTS.map(({symbol, name, kind}) => ({
      symbol,
      name,
      kind,
    }));
    this.quotes = FIXTURE_INSTRUMENTS.map(({symbol, price, dayChange}) => {
      const roundPrice = (factor: number) =>
        Number((price * this.scale * factor).toFixed(2));
      return {
        symbol,
        price: roundPrice(1),
        prevClose: roundPrice(1 / (1 + dayChange)),
        high: roundPrice(1.0025 - Math.min(dayChange, 0)),
        low: roundPrice(0.9985 - Math.max(dayChange, 0)),
        ts: now,
      };
    });
    this.fxRates = {
      base: 'USD',
      date: toUtcDate(now),
      rates: {...FIXTURE_RATES},
    };
    this.news = createFixtureNews(now);
  }

  /** Changes a quote. Unless `changes` sets `ts`, it advances by one second. */
  setQuote(symbol: string, changes: Partial<Quote>): void {
    this.quotes = this.quotes.map(quote =>
      quote.symbol === symbol
        ? {...quote, ts: quote.ts + 1000, ...changes}
        : quote,
    );
  }

  /** Replaces the daily closes of a symbol, or the rates of a currency. */
  setHistory(key: string, history: Candle[]): void {
    this.histories.set(key, history);
  }

  getCandles(symbol: string, range: CandleRange): Candle[] | undefined {
    const instrument = FIXTURE_INSTRUMENTS.find(item => item.symbol === symbol);
    if (!instrument) {
      return undefined;
    }
    const price = instrument.price * this.scale;
    const prevClose = price / (1 + instrument.dayChange);
    if (range === '1D' || range === '5D') {
      const {step, duration} = INTRADAY_WINDOWS[range];
      const times = listSessionTimes(this.now - duration, this.now, step);
      const first = prevClose * (range === '1D' ? 1 : 0.99);
      return createWalk(symbol + range, times, first, price, step / 4e8);
    }
    const anchors = instrument.anchors.map(([date, level]): Anchor => [
      date,
      level * this.scale,
    ]);
    // ETFs and futures share gold's random walk, so that they track it.
    const tracksGold =
      instrument.kind === 'etf' || instrument.kind === 'future';
    const seedText = tracksGold ? GOLD_SYMBOL : symbol;
    const history = this.getHistory(
      symbol,
      anchors,
      prevClose,
      0.011,
      seedText,
    );
    const start =
      range === 'MAX' ? 0 : subMonths(this.now, RANGE_MONTHS[range]).getTime();
    return history.filter(({t}) => t >= start);
  }

  getFxHistory(currency: CurrencyCode): Candle[] {
    const rate = FIXTURE_RATES[currency];
    const startDate = currency === 'EUR' ? '1999-01-04' : '1971-01-04';
    return this.getHistory(currency, [[startDate, rate * 0.9]], rate, 0.003);
  }

  getRealRate(): RealRate {
    // The walk is multiplicative, so it runs 2 points above the real rate.
    const anchors: Anchor[] = [
      ['2003-01-02', 4.4],
      ['2012-12-10', 1.2],
      ['2018-11-08', 3.1],
      ['2021-08-03', 0.9],
      ['2023-10-25', 4.5],
    ];
    const history = this.getHistory('real', anchors, 3.95, 0.012).map(
      ({t, c}) => ({t, c: Number((c - 2).toFixed(2))}),
    );
    return {
      date: toUtcDate(history[history.length - 1].t),
      treasuryYield: 4.25,
      breakevenInflation: 2.3,
      history,
    };
  }

  private getHistory(
    key: string,
    anchors: Anchor[],
    last: number,
    volatility: number,
    seedText = key,
  ): Candle[] {
    const endDay = getTradingDay({symbol: key, ts: this.now});
    const history =
      this.histories.get(key) ??
      createDailySeries(seedText, anchors, endDay, last, volatility);
    this.histories.set(key, history);
    return history;
  }
}

import {MarketFixture} from '../../dev/api-stub/MarketFixture';
import {toUtcMidnight} from '../../src/domain/calendarDate';
import {findLastUntil, type Series} from '../../src/domain/series';
import type {AssetRecord} from '../../src/domain/whatIf/assets';
import {runBacktest} from '../../src/domain/whatIf/backtest';
import {runComparison} from '../../src/domain/whatIf/comparison';
import type {PurchaseMode} from '../../src/domain/whatIf/schedule';
import {createSeries} from '../support/series';

const TODAY = toUtcMidnight('2027-01-11');

const GOLD = createSeries({
  '2026-11-02': 100,
  '2026-12-01': 200,
  '2027-01-04': 400,
  '2027-01-08': 400,
});

function compareAssets(
  histories: AssetRecord<Series>,
  startDate: string,
  mode: PurchaseMode = 'lumpSum',
) {
  const startDay = toUtcMidnight(startDate);
  return runComparison(histories, {
    mode,
    startDay,
    today: TODAY,
    liveDay: TODAY,
  });
}

it('indexes a lump sum to 100 at its purchase', () => {
  const {XAU} = compareAssets({XAU: GOLD}, '2026-12-01');

  expect(XAU?.backtest?.indexSeries.map(({c}) => c)).toEqual([100, 200, 200]);
});

it('indexes monthly purchases to the amount invested so far', () => {
  const {XAU} = compareAssets({XAU: GOLD}, '2026-11-02', 'monthly');

  expect(XAU?.backtest?.indexSeries.map(({c}) => Math.round(c))).toEqual([
    100, 150, 233, 233,
  ]);
});

it('buys a benchmark on its own next trading day', () => {
  const SPX = createSeries({
    '2026-11-30': 10,
    '2026-12-02': 20,
    '2027-01-08': 30,
  });

  const results = compareAssets({XAU: GOLD, SPX}, '2026-11-28');

  expect(results.SPX?.backtest).toMatchObject({
    purchaseDays: [toUtcMidnight('2026-12-02')],
    unitsAtCloses: 1 / 20,
  });
});

it('accepts a history that starts 7 days after the start date', () => {
  const GLD = createSeries({'2026-11-09': 10, '2027-01-08': 30});

  const results = compareAssets({XAU: GOLD, GLD}, '2026-11-02');

  expect(results.GLD?.backtest?.unitsAtCloses).toBe(1 / 10);
});

it('rejects only the benchmark that starts 8 days after the start date', () => {
  const GLD = createSeries({'2026-11-10': 10, '2027-01-08': 30});

  const results = compareAssets({XAU: GOLD, GLD, IAU: GOLD}, '2026-11-02');

  expect(results.GLD?.error).toEqual({
    reason: 'startsLate',
    boundaryDay: toUtcMidnight('2026-11-10'),
  });
  expect(results.IAU?.backtest?.unitsAtCloses).toBe(1 / 100);
});

it('runs no benchmark when gold starts too late', () => {
  const SPX = createSeries({'2026-01-02': 10, '2027-01-08': 30});

  const results = compareAssets({XAU: GOLD, SPX}, '2026-01-02');

  expect(results).toEqual({
    XAU: {error: {reason: 'startsLate', boundaryDay: GOLD[0].t}},
  });
});

it('rejects an outdated history that misses a purchase', () => {
  const {XAU} = compareAssets({XAU: GOLD.slice(0, 2)}, '2026-11-02', 'monthly');

  expect(XAU?.error).toEqual({reason: 'endsEarly', boundaryDay: GOLD[1].t});
});

it('does not buy at the live price in place of missing closes', () => {
  const {XAU} = compareAssets({XAU: GOLD.slice(0, 3)}, '2027-01-05');

  expect(XAU?.error).toEqual({reason: 'endsEarly', boundaryDay: GOLD[2].t});
});

it('accepts an outdated history that holds every purchase', () => {
  const {XAU} = compareAssets({XAU: GOLD.slice(0, 2)}, '2026-11-02');

  expect(XAU?.backtest?.unitsAtCloses).toBe(1 / 100);
});

it('rejects an empty history', () => {
  const {SPX} = compareAssets({XAU: GOLD, SPX: []}, '2026-11-02');

  expect(SPX?.error).toEqual({reason: 'noHistory'});
});

describe('an overlay of 57 years', () => {
  const market = new MarketFixture({now: TODAY});
  const XAU = market.getCandles('XAU', 'MAX') ?? [];
  const SPX = market.getCandles('SPX', 'MAX') ?? [];
  const results = compareAssets({XAU, SPX}, '1970-01-01');
  const goldOverlay = results.XAU?.backtest?.indexSeries ?? [];
  const benchmarkOverlay = results.SPX?.backtest?.indexSeries ?? [];

  it('has a bounded number of points', () => {
    expect(goldOverlay.length).toBeGreaterThan(400);
    expect(goldOverlay.length).toBeLessThan(1000);
  });

  it("keeps gold's highest value", () => {
    const findMaximum = (series: Series) => Math.max(...series.map(({c}) => c));

    expect(findMaximum(goldOverlay)).toBe(
      findMaximum(runBacktest(XAU, [XAU[0].t]).indexSeries),
    );
  });

  it("keeps a benchmark's exact value on each of gold's days", () => {
    const {indexSeries} = runBacktest(SPX, [XAU[0].t]);

    expect(
      goldOverlay.map(({t}) => findLastUntil(benchmarkOverlay, t)),
    ).toEqual(goldOverlay.map(({t}) => findLastUntil(indexSeries, t)));
  });
});

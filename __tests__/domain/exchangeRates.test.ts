import {FIXTURE_RATES} from '../../dev/api-stub/fixtureInstruments';
import {
  convertDailySeries,
  convertOnDate,
} from '../../src/domain/exchangeRates';
import {createSeries} from '../support/series';

const RATES = {
  latest: FIXTURE_RATES,
  history: {
    EUR: createSeries({'2020-01-03': 0.8, '2020-02-03': 0.85}),
    GBP: createSeries({'2020-01-03': 0.6}),
  },
};
const NO_RATES = {latest: undefined, history: {}};

describe('convertOnDate', () => {
  it('uses a rate up to seven days old', () => {
    expect(convertOnDate(1500, 'USD', 'EUR', '2020-01-10', RATES)).toEqual({
      amount: 1200,
      isEstimated: false,
    });
  });

  it('estimates at the latest rate when the last rate is eight days old', () => {
    expect(convertOnDate(1500, 'USD', 'EUR', '2020-01-11', RATES)).toEqual({
      amount: 1350,
      isEstimated: true,
    });
  });

  it('crosses two currencies through the dollar', () => {
    expect(
      convertOnDate(80, 'EUR', 'GBP', '2020-01-03', RATES)?.amount,
    ).toBeCloseTo(60);
  });

  it('needs no rate for an amount already in the target currency', () => {
    expect(convertOnDate(5, 'EUR', 'EUR', '2020-01-03', NO_RATES)?.amount).toBe(
      5,
    );
  });

  it('gives no amount without any rate', () => {
    expect(
      convertOnDate(5, 'USD', 'EUR', '2020-01-03', NO_RATES),
    ).toBeUndefined();
  });
});

describe('convertDailySeries', () => {
  it('converts each close at the rate of its own date', () => {
    const closes = createSeries({'2020-01-06': 100, '2020-02-03': 100});

    expect(convertDailySeries(closes, 'EUR', RATES)).toEqual({
      series: createSeries({'2020-01-06': 80, '2020-02-03': 85}),
      isEstimated: false,
    });
  });

  it('starts where the rates start', () => {
    const closes = createSeries({'2019-12-31': 100, '2020-01-03': 100});

    expect(convertDailySeries(closes, 'EUR', RATES)?.series).toEqual(
      createSeries({'2020-01-03': 80}),
    );
  });

  it('omits the closes inside a gap of the rates', () => {
    const closes = createSeries({'2020-01-20': 100, '2020-02-03': 100});

    expect(convertDailySeries(closes, 'EUR', RATES)).toEqual({
      series: createSeries({'2020-02-03': 85}),
      isEstimated: false,
    });
  });

  it('estimates at the latest rate after the end of the history', () => {
    const closes = createSeries({'2020-02-11': 100});

    expect(convertDailySeries(closes, 'EUR', RATES)).toEqual({
      series: createSeries({'2020-02-11': 90}),
      isEstimated: true,
    });
  });

  it('estimates at the latest rate until the history arrives', () => {
    const closes = createSeries({'2020-01-03': 100});

    expect(convertDailySeries(closes, 'CAD', RATES)).toEqual({
      series: createSeries({'2020-01-03': 140}),
      isEstimated: true,
    });
  });
});

import {toUtcDate, toUtcMidnight} from '../../src/domain/calendarDate';
import {
  createSchedule,
  type PurchaseMode,
} from '../../src/domain/whatIf/schedule';
import {createSeries} from '../support/series';

const GOLD = createSeries({
  '2026-10-01': 1,
  '2026-10-19': 1,
  '2026-10-30': 1,
  '2026-11-02': 1,
  '2026-11-03': 1,
  '2026-12-01': 1,
  '2026-12-31': 1,
});

function getPurchaseDates(
  mode: PurchaseMode,
  startDate: string,
  {today = '2026-12-31', liveDate = '2026-12-31'} = {},
) {
  return createSchedule(GOLD, {
    mode,
    startDay: toUtcMidnight(startDate),
    today: toUtcMidnight(today),
    liveDay: toUtcMidnight(liveDate),
  }).map(toUtcDate);
}

describe('a lump sum', () => {
  it('buys on a start date that is a trading day', () => {
    expect(getPurchaseDates('lumpSum', '2026-10-19')).toEqual(['2026-10-19']);
  });

  it('buys on the trading day after a weekend start', () => {
    expect(getPurchaseDates('lumpSum', '2026-10-17')).toEqual(['2026-10-19']);
  });

  it('buys on a start date that follows the last quote', () => {
    const dates = getPurchaseDates('lumpSum', '2027-01-02', {
      today: '2027-01-02',
    });

    expect(dates).toEqual(['2027-01-02']);
  });
});

describe('monthly purchases', () => {
  it('follow the start with the first trading day of each later month', () => {
    expect(getPurchaseDates('monthly', '2026-10-17')).toEqual([
      '2026-10-19',
      '2026-11-02',
      '2026-12-01',
    ]);
  });

  it('buy once in a month that the start date rolls into', () => {
    expect(getPurchaseDates('monthly', '2026-10-31')).toEqual([
      '2026-11-02',
      '2026-12-01',
    ]);
  });

  it('include a first trading day that is still in session', () => {
    const dates = getPurchaseDates('monthly', '2026-12-01', {
      today: '2027-01-04',
      liveDate: '2027-01-04',
    });

    expect(dates).toEqual(['2026-12-01', '2027-01-04']);
  });

  it('leave out a month that has had no trading day', () => {
    const dates = getPurchaseDates('monthly', '2026-12-01', {
      today: '2027-01-02',
    });

    expect(dates).toEqual(['2026-12-01']);
  });

  it('leave out a session whose trading date is after today', () => {
    const dates = getPurchaseDates('monthly', '2026-12-01', {
      today: '2027-01-03',
      liveDate: '2027-01-04',
    });

    expect(dates).toEqual(['2026-12-01']);
  });
});

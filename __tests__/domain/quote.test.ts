import {toUtcDate} from '../../src/domain/calendarDate';
import {
  getRangePosition,
  getTradingDay,
  mergeQuotes,
} from '../../src/domain/quote';

const QUOTE = {
  symbol: 'XAU',
  price: 2000,
  prevClose: 1990,
  high: 2010,
  low: 1980,
  ts: 1000,
};

describe('mergeQuotes', () => {
  it('replaces a quote with a newer one', () => {
    const newer = {...QUOTE, price: 2001, ts: 2000};

    expect(mergeQuotes([QUOTE], [newer])).toEqual([newer]);
  });

  it('ignores an older quote', () => {
    expect(mergeQuotes([QUOTE], [{...QUOTE, price: 1, ts: 999}])).toEqual([
      QUOTE,
    ]);
  });

  it('keeps the identity of an unchanged quote', () => {
    expect(mergeQuotes([QUOTE], [{...QUOTE}])[0]).toBe(QUOTE);
  });

  it('keeps a symbol that the reply omits', () => {
    expect(mergeQuotes([QUOTE], [{...QUOTE, symbol: 'GLD'}])).toContain(QUOTE);
  });
});

it.each([
  ['XAU', '2027-01-08T17:00:00-05:00', '2027-01-08'],
  ['XAU', '2027-01-10T18:00:00-05:00', '2027-01-11'],
  ['XAU', '2026-07-13T17:59:00-04:00', '2026-07-13'],
  ['XAU', '2026-07-13T18:00:00-04:00', '2026-07-14'],
  ['XAU', '2026-03-08T18:00:00-04:00', '2026-03-09'],
  ['XAU', '2026-11-02T17:30:00-05:00', '2026-11-02'],
  ['GCJ27.CMX', '2027-01-11T19:00:00-05:00', '2027-01-12'],
  ['GLD', '2027-01-11T19:59:00-05:00', '2027-01-11'],
  ['BTC', '2027-01-11T19:59:00-05:00', '2027-01-12'],
])('dates a %s quote of %s on %s', (symbol, time, expected) => {
  expect(toUtcDate(getTradingDay({symbol, ts: Date.parse(time)}))).toBe(
    expected,
  );
});

it('centres the price in a day range of zero width', () => {
  expect(getRangePosition({...QUOTE, low: 2000, high: 2000})).toBe(0.5);
});

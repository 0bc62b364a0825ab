import {CURRENCY_CODES} from '../../src/domain/currency';
import {createDateFormatter} from '../../src/domain/formatting/dateFormatter';
import {getDisplayLocale} from '../../src/domain/formatting/displayLocale';
import {createNumberFormatter} from '../../src/domain/formatting/numberFormatter';

const english = createNumberFormatter('en-US');

describe('numbers', () => {
  it.each([
    ['en-US', 'USD', '$12,345,678.90'],
    ['en-IN', 'INR', '₹1,23,45,678.90'],
    ['en-US', 'JPY', '¥12,345,679'],
    ['de-DE', 'EUR', '12.345.678,90\u00a0€'],
    ['en-US', 'CHF', 'CHF\u00a012,345,678.90'],
  ] as const)('formats money in %s and %s', (locale, currency, expected) => {
    expect(
      createNumberFormatter(locale).formatMoney(12345678.9, currency),
    ).toBe(expected);
  });

  it.each(['en-US', 'en-CA', 'zh-CN'])(
    'tells all currencies apart in %s',
    locale => {
      const {formatMoney} = createNumberFormatter(locale);

      const texts = CURRENCY_CODES.map(code =>
        formatMoney(1, code, {decimals: 0}),
      );

      expect(new Set(texts).size).toBe(CURRENCY_CODES.length);
    },
  );

  it('drops the sign of an amount that rounds to zero', () => {
    expect(english.formatMoney(-0.001, 'USD', {sign: 'always'})).toBe('$0.00');
  });

  it('puts the sign before the symbol', () => {
    expect(english.formatMoney(-220, 'USD')).toBe('-$220.00');
  });

  it('rounds a tie up', () => {
    expect(english.formatMoney(2500.5, 'JPY')).toBe('¥2,501');
  });

  it('adds a plus on request', () => {
    expect(english.formatPercent(0.0087, {sign: 'always'})).toBe('+0.87%');
  });

  it.each([NaN, Infinity, undefined])('shows %s as a dash', value => {
    expect(english.formatPercent(value)).toBe('—');
  });

  it('writes a tiny quantity without an exponent', () => {
    expect(english.formatInput(0.00000001)).toBe('0.00000001');
  });
});

describe('dates', () => {
  const localMorning = new Date(2027, 0, 11, 9, 5).getTime();

  it('formats a calendar date', () => {
    const formatter = createDateFormatter({
      languageTag: 'en-US',
      uses24HourClock: true,
    });

    expect(formatter.formatDate('2026-08-15')).toBe('Aug 15, 2026');
  });

  it.each([
    [true, /^09:05$/],
    [false, /^9:05\sAM$/],
  ])('follows a 24-hour clock setting of %s', (uses24HourClock, expected) => {
    const formatter = createDateFormatter({
      languageTag: 'en-US',
      uses24HourClock,
    });

    expect(formatter.formatInstant(localMorning, 'time')).toMatch(expected);
  });
});

it.each([
  ['de-DE', 'de-DE'],
  ['ja-JP', 'ja-JP'],
  ['ar-EG', 'en'],
  ['th-TH', 'en'],
  ['mr-IN', 'en-IN'],
])('displays %s as %s', (languageTag, expected) => {
  expect(getDisplayLocale(languageTag)).toBe(expected);
});

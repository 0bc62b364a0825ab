import {roundToDecimals} from './rounding';

export const CURRENCY_CODES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'CHF',
  'INR',
  'JPY',
  'CNY',
  'HKD',
] as const;

export type CurrencyCode = (typeof CURRENCY_CODES)[number];

/** Fixed symbols: locale data would show `$` or `¥` for several currencies. */
export const CURRENCY_SYMBOLS: Record<CurrencyCode, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  CAD: 'CA$',
  AUD: 'A$',
  CHF: 'CHF',
  INR: '₹',
  JPY: '¥',
  CNY: 'CN¥',
  HKD: 'HK$',
};

export function getCurrencyDecimals(currency: CurrencyCode): number {
  return currency === 'JPY' ? 0 : 2;
}

/** Rounds `amount` as it is displayed in `currency`. */
export function roundMoney(amount: number, currency: CurrencyCode): number {
  return roundToDecimals(amount, getCurrencyDecimals(currency));
}

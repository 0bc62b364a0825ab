import Big from 'big.js';

import {
  CURRENCY_SYMBOLS,
  type CurrencyCode,
  getCurrencyDecimals,
} from '../currency';
import type {DecimalSeparator} from '../numberInput';
import {roundToDecimals} from '../rounding';

/** Shown in place of a figure that cannot be computed. */
export const MISSING_VALUE = '—';

const NO_BREAK_SPACE = '\u00a0';

export interface NumberOptions {
  decimals?: number;
  /** `always` adds a plus to positive values. Zero never has a sign. */
  sign?: 'negative' | 'always' | 'never';
}

/** Every method returns `MISSING_VALUE` for undefined, NaN and infinite input. */
export interface NumberFormatter {
  decimalSeparator: DecimalSeparator;
  formatNumber(value: number | undefined, options?: NumberOptions): string;
  formatMoney(
    value: number | undefined,
    currency: CurrencyCode,
    options?: NumberOptions,
  ): string;
  /** Formats a ratio: 0.05 is 5.00%. */
  formatPercent(ratio: number | undefined, options?: NumberOptions): string;
  /** Formats without trailing zeros. */
  formatQuantity(value: number | undefined, maxDecimals?: number): string;
  /** Formats without grouping, so that `parseNumberInput` reads it back. */
  formatInput(value: number, maxDecimals?: number): string;
}

function isDisplayable(value: number | undefined): value is number {
  return value !== undefined && Number.isFinite(value);
}

/** Hermes on iOS has no `signDisplay`, so the sign is added to the magnitude. */
function addSign(
  value: number,
  magnitudeText: string,
  sign: NumberOptions['sign'] = 'negative',
): string {
  const isZeroAfterRounding = !/[1-9]/.test(magnitudeText);
  if (sign === 'never' || isZeroAfterRounding) {
    return magnitudeText;
  }
  if (value < 0) {
    return `-${magnitudeText}`;
  }
  return sign === 'always' ? `+${magnitudeText}` : magnitudeText;
}

/** `languageTag` must be a result of `getDisplayLocale`. */
export function createNumberFormatter(languageTag: string): NumberFormatter {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formats = new Map<string, Intl.NumberFormat>();

  function getFormat(
    style: 'decimal' | 'percent',
    minimumFractionDigits: number,
    maximumFractionDigits = minimumFractionDigits,
  ): Intl.NumberFormat {
    const key = `${style}:${minimumFractionDigits}:${maximumFractionDigits}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(languageTag, {
        style,
        minimumFractionDigits,
        maximumFractionDigits,
      });
    formats.set(key, format);
    return format;
  }

  const decimalSeparator = getFormat('decimal', 1).format(1.5).includes(',')
    ? ','
    : '.';
  const isSymbolTrailing = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: 'EUR',
  })
    .format(1)
    .endsWith('€');

  /** Rounds first: Hermes on iOS rounds ties to even, and other engines round up. */
  function formatMagnitude(
    value: number,
    style: 'decimal' | 'percent',
    minDecimals: number,
    maxDecimals = minDecimals,
  ): string {
    const decimals = style === 'percent' ? maxDecimals + 2 : maxDecimals;
    const rounded = roundToDecimals(Math.abs(value), decimals);
    return getFormat(style, minDecimals, maxDecimals).format(rounded);
  }

  function addSymbol(digits: string, currency: CurrencyCode): string {
    const symbol = CURRENCY_SYMBOLS[currency];
    if (isSymbolTrailing) {
      return `${digits}${NO_BREAK_SPACE}${symbol}`;
    }
    return `${symbol}${symbol === currency ? NO_BREAK_SPACE : ''}${digits}`;
  }

  return {
    decimalSeparator,

    formatNumber(value, {decimals = 2, sign} = {}) {
      if (!isDisplayable(value)) {
        return MISSING_VALUE;
      }
      const digits = formatMagnitude(value, 'decimal', decimals);
      return addSign(value, digits, sign);
    },

    formatMoney(value, currency, options = {}) {
      if (!isDisplayable(value)) {
        return MISSING_VALUE;
      }
      const decimals = options.decimals ?? getCurrencyDecimals(currency);
      const digits = formatMagnitude(value, 'decimal', decimals);
      return addSign(value, addSymbol(digits, currency), options.sign);
    },

    formatPercent(ratio, {decimals = 2, sign} = {}) {
      if (!isDisplayable(ratio)) {
        return MISSING_VALUE;
      }
      const digits = formatMagnitude(ratio, 'percent', decimals);
      return addSign(ratio, digits, sign);
    },

    formatQuantity(value, maxDecimals = 8) {
      if (!isDisplayable(value)) {
        return MISSING_VALUE;
      }
      return addSign(value, formatMagnitude(value, 'decimal', 0, maxDecimals));
    },

    formatInput(value, maxDecimals = 20) {
      const digits = new Big(value).round(maxDecimals).toFixed();
      return digits.replace('.', decimalSeparator);
    },
  };
}

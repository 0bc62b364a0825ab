import Big from 'big.js';

import {CURRENCY_CODES, type CurrencyCode} from '../../currency';
import {
  type DecimalSeparator,
  NUMBER_LIMITS,
  parseNumberInput,
} from '../../numberInput';
import {
  hasSupportedPrecision,
  MAX_QUANTITY_DECIMALS,
} from '../../portfolio/quantity';
import type {UnitType} from '../../units';
import type {CellReader} from './CellReader';
import type {Column} from './columns';
import {parseCurrencies, parseUnit} from './names';
import {
  getProvenSeparator,
  hasAmbiguousSeparator,
  splitNumberCell,
} from './numberCells';

const SEPARATORS = ['.', ','] as const;
const PRICE_BASES = ['perUnit', 'total'] as const;

/** The rounding error of an amount that a spreadsheet shows to the cent. */
const HALF_CENT = 0.005;

interface NumberCell {
  value: number;
  label: string;
}

export interface QuantityCell {
  value: number;
  /** The unit that the cell or its header names. */
  unitType?: UnitType;
}

export interface Price {
  pricePerUnit: number;
  currency: CurrencyCode;
}

function resolveSeparator(
  reader: CellReader,
  column: Column,
  digits: string,
): DecimalSeparator | undefined {
  if (!hasAmbiguousSeparator(digits)) {
    return getProvenSeparator(digits) ?? '.';
  }
  const proven = reader.getProvenSeparators();
  if (proven.length > 1) {
    return reader.reportError('number.ambiguous', column);
  }
  // Scales print a decimal point in every country, whatever the prices use.
  const isWeight = column.field === 'quantity' || column.field === 'remaining';
  const mayBeScaleReading =
    isWeight && proven[0] === ',' && digits.includes('.');
  return proven.length === 0 || mayBeScaleReading
    ? reader.askQuestion('decimalSeparator', SEPARATORS, column)
    : proven[0];
}

function readNumber(
  reader: CellReader,
  column: Column,
): NumberCell | undefined {
  const text = reader.getText(column);
  const cell = splitNumberCell(text);
  if (!cell) {
    return reader.reportError(text ? 'number.invalid' : 'empty', column);
  }
  const {digits, exponent, label} = cell;
  // A mantissa has no grouping.
  const mantissaSeparator = digits.includes(',') ? ',' : '.';
  const separator = exponent
    ? mantissaSeparator
    : resolveSeparator(reader, column, digits);
  if (!separator) {
    return undefined;
  }
  // `price` has the widest range and allows 0; callers narrow it.
  const {value, error} = parseNumberInput(digits, 'price', separator);
  if (error) {
    return reader.reportError(`number.${error}`, column);
  }
  return {
    value: exponent ? new Big(value).times(`1e${exponent}`).toNumber() : value,
    label,
  };
}

/** Reads a purchased or remaining quantity. Only the latter may be 0. */
export function readQuantity(
  reader: CellReader,
  column: Column,
): QuantityCell | undefined {
  const cell = readNumber(reader, column);
  if (!cell) {
    return undefined;
  }
  const unitType = cell.label
    ? reader.parseOnce(parseUnit, cell.label)
    : column.unitType;
  if (cell.label && !unitType) {
    return reader.reportError('number.invalid', column);
  }
  // A spreadsheet formula gives up to 15 digits.
  const value = hasSupportedPrecision(cell.value)
    ? cell.value
    : Number(cell.value.toFixed(MAX_QUANTITY_DECIMALS));
  if (value > NUMBER_LIMITS.quantity) {
    return reader.reportError('number.tooLarge', column);
  }
  return value === 0 && column.field === 'quantity'
    ? reader.reportError('number.notPositive', column)
    : {value, unitType};
}

/** Returns the currencies that the Currency cell allows; all when it is empty. */
function readCurrencyCell(reader: CellReader): readonly CurrencyCode[] {
  const column = reader.table.columns.currency;
  const text = reader.getText(column);
  const currencies = text
    ? reader.parseOnce(parseCurrencies, text)
    : CURRENCY_CODES;
  if (currencies.length === 0) {
    reader.reportError('unknownCurrency', column);
    return CURRENCY_CODES;
  }
  return currencies;
}

function readAmount(
  reader: CellReader,
  column: Column,
  rowCurrencies: readonly CurrencyCode[],
): {value: number; currency: CurrencyCode} | undefined {
  const cell = readNumber(reader, column);
  if (!cell) {
    return undefined;
  }
  const named = cell.label
    ? reader.parseOnce(parseCurrencies, cell.label)
    : undefined;
  if (named?.length === 0) {
    return reader.reportError('unknownCurrency', column);
  }
  const currencies = rowCurrencies.filter(
    code =>
      named?.includes(code) !== false &&
      column.currencies?.includes(code) !== false,
  );
  const currency =
    currencies.length > 1
      ? reader.askQuestion('currency', currencies, column)
      : currencies[0];
  if (currencies.length === 0 || (currency && !currencies.includes(currency))) {
    return reader.reportError('currencyMismatch', column);
  }
  return currency && {value: cell.value, currency};
}

function readPriceColumn(
  reader: CellReader,
  column: Column,
  quantity: number,
  currencies: readonly CurrencyCode[],
): Price | undefined {
  const amount = readAmount(reader, column, currencies);
  const isBasisUnknown =
    column.field === 'price' &&
    quantity !== 1 &&
    !reader.table.columns.totalPrice;
  const fixedBasis = column.field === 'totalPrice' ? 'total' : 'perUnit';
  const basis = isBasisUnknown
    ? reader.askQuestion('priceBasis', PRICE_BASES, column)
    : fixedBasis;
  if (!amount || !basis) {
    return undefined;
  }
  const pricePerUnit =
    basis === 'total' ? amount.value / quantity : amount.value;
  return pricePerUnit > NUMBER_LIMITS.price
    ? reader.reportError('number.tooLarge', column)
    : {pricePerUnit, currency: amount.currency};
}

/** Returns the total where the unit price is its rounding; otherwise asks. */
function reconcilePrices(
  reader: CellReader,
  totalColumn: Column,
  perUnit: Price,
  total: Price,
  quantity: number,
): Price | undefined {
  const gap = Math.abs(perUnit.pricePerUnit - total.pricePerUnit);
  if (
    perUnit.currency === total.currency &&
    gap <= HALF_CENT + HALF_CENT / quantity
  ) {
    return total;
  }
  const source = reader.askQuestion('priceSource', PRICE_BASES, totalColumn);
  return source && {perUnit, total}[source];
}

/** Reads the price per unit and its currency from whichever columns give them. */
export function readPrice(
  reader: CellReader,
  quantity: number,
  isGift: boolean,
): Price | undefined {
  const {unitPrice, totalPrice, price} = reader.table.columns;
  const currencies = readCurrencyCell(reader);
  const unitColumn = reader.getText(unitPrice) ? unitPrice : price;
  const hasUnitPrice = unitColumn && reader.getText(unitColumn) !== '';
  const hasTotal = totalPrice && reader.getText(totalPrice) !== '';

  if (!hasUnitPrice && !hasTotal) {
    const currency =
      currencies.length === 1 ? currencies[0] : reader.options.displayCurrency;
    return isGift
      ? {pricePerUnit: 0, currency}
      : reader.reportError('empty', unitPrice ?? price ?? totalPrice);
  }
  const perUnit = hasUnitPrice
    ? readPriceColumn(reader, unitColumn, quantity, currencies)
    : undefined;
  if (!hasTotal) {
    return perUnit;
  }
  const total = readPriceColumn(reader, totalPrice, quantity, currencies);
  return hasUnitPrice
    ? perUnit &&
        total &&
        reconcilePrices(reader, totalPrice, perUnit, total, quantity)
    : total;
}

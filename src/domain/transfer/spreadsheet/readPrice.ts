import {CURRENCY_CODES, type CurrencyCode} from '../../currency';
import {NUMBER_LIMITS} from '../../numberInput';
import type {CellReader} from './CellReader';
import type {Column} from './columns';
import {parseCurrencies} from './names';
import {readNumber} from './readNumber';

const PRICE_BASES = ['perUnit', 'total'] as const;

/** The rounding error of an amount that a spreadsheet shows to the cent. */
const HALF_CENT = 0.005;

export interface Price {
  pricePerUnit: number;
  currency: CurrencyCode;
}

/** The currencies that a cell or a header allows; undefined when it names none. */
type Candidates = readonly CurrencyCode[] | undefined;

function intersectCurrencies(left: Candidates, right: Candidates): Candidates {
  return left && right
    ? left.filter(code => right.includes(code))
    : (left ?? right);
}

function readCurrencyCell(reader: CellReader): Candidates {
  const column = reader.table.columns.currency;
  const text = reader.getText(column);
  const currencies = text ? reader.parseOnce(parseCurrencies, text) : undefined;
  return currencies?.length === 0
    ? reader.reportError('unknownCurrency', column)
    : currencies;
}

function readAmount(
  reader: CellReader,
  column: Column,
  rowCurrencies: Candidates,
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
  const currencies =
    intersectCurrencies(
      intersectCurrencies(named, column.currencies),
      rowCurrencies,
    ) ?? CURRENCY_CODES;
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
  currencies: Candidates,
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
      currencies?.length === 1 ? currencies[0] : reader.options.displayCurrency;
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

import Big from 'big.js';
import Papa from 'papaparse';

import {roundMoney} from '../currency';
import type {ExchangeRates} from '../exchangeRates';
import {createLotResolver, valueSale} from '../portfolio/sales';
import type {Holding, Portfolio} from '../portfolio/types';
import {FORMULA_START} from './formulaEscape';
import {getUnitName} from './spreadsheet/names';
import {hasAmbiguousSeparator} from './spreadsheet/numberCells';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const HOLDING_HEADERS = [
  'Purchase date',
  'Unit',
  'Quantity',
  'Remaining',
  'Karat',
  'Price per unit',
  'Currency',
  'Gift',
  'Note',
];

const SALE_HEADERS = [
  'Sale date',
  'Unit',
  'Quantity',
  'Price per unit',
  'Currency',
  'Proceeds',
  'Gift proceeds',
  'Cost basis',
  'Realized gain',
];

/** Writes every digit with no exponent, and 31.103 as the unambiguous 31.1030. */
function formatDecimal(value: number): string {
  const text = value < 1e-6 ? new Big(value).toFixed() : String(value);
  return hasAmbiguousSeparator(text) ? `${text}0` : text;
}

/** Strings that start like a formula are escaped; numbers never are. */
function encodeCsv(fields: string[], data: (string | number)[][]): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({fields, data}, {escapeFormulae: FORMULA_START})
  );
}

export function encodeHoldingsCsv(holdings: readonly Holding[]): string {
  const rows = holdings.map(holding => [
    holding.purchasedAt,
    getUnitName(holding.unitType),
    formatDecimal(holding.quantity),
    formatDecimal(holding.remainingQty),
    holding.karat,
    formatDecimal(holding.pricePerUnit),
    holding.currency,
    holding.isGift ? 'yes' : 'no',
    holding.note,
  ]);
  return encodeCsv(HOLDING_HEADERS, rows);
}

/**
 * Values each sale in its own currency. Where `rates` lacks the history for
 * that, the figures stored with the sale are written instead.
 */
export function encodeSalesCsv(
  portfolio: Portfolio,
  rates: ExchangeRates,
): string {
  const resolveLots = createLotResolver(portfolio);
  const rows = portfolio.sales.map(sale => {
    const {currency} = sale;
    const {proceeds, giftProceeds, cost, gain} = valueSale(
      sale,
      resolveLots(sale),
      {currency, rates},
    );
    const amounts =
      gain && !gain.isEstimated
        ? [proceeds, giftProceeds, cost, gain.amount]
        : [proceeds, giftProceeds, sale.costBasis, sale.realizedGain];
    return [
      sale.soldAt,
      getUnitName(sale.unitType),
      formatDecimal(sale.quantity),
      formatDecimal(sale.pricePerUnit),
      currency,
      ...amounts.map(amount =>
        amount === undefined ? '' : roundMoney(amount, currency),
      ),
    ];
  });
  return encodeCsv(SALE_HEADERS, rows);
}

import type {CurrencyCode} from '../../currency';
import type {UnitType} from '../../units';
import {ImportError} from '../ImportError';
import {indexNames, parseCurrencies, parseUnit, toNameKey} from './names';

const FIELD_NAMES = {
  unit: 'unit, unit type, weight unit, unit of measure, uom',
  quantity: 'quantity, qty, weight, gold weight, net weight, count, pieces',
  remaining: 'remaining, remaining qty, remaining quantity',
  karat: 'karat, carat, k, kt, ct, purity, fineness',
  unitPrice:
    'price per unit, unit price, price/unit, price each, cost each, cost per unit, unit cost, purchase price per unit, rate',
  totalPrice:
    'total, total price, total cost, total paid, total amount, amount paid',
  /** A price that may be per unit or in total. */
  price: 'price, cost, purchase price, buy price, price paid, paid',
  currency: 'currency, ccy, currency code',
  date: 'date, purchase date, date of purchase, date purchased, purchased, purchased at, purchased on, bought, bought on, date bought, buy date, acquired, date acquired',
  gift: 'gift, is gift, gift?, gifted',
  note: 'note, comment, memo, remark',
  /** Names the piece: it can give the unit or the metal, and joins the note. */
  item: 'item, description, name, product, coin',
  size: 'size, coin size',
  metal: 'metal',
  action: 'action, transaction, transaction type, side, buy/sell, status, type',
  saleDate: 'sale date, date sold, sold at, sold on, sell date',
};

type Field = keyof typeof FIELD_NAMES;

const FIELDS_BY_NAME = indexNames(FIELD_NAMES);

export interface Column {
  index: number;
  header: string;
  field: Field;
  /** From a header such as `Weight (g)` or `Price per gram`. */
  unitType?: UnitType;
  /** From a header such as `Price (EUR)`. */
  currencies?: CurrencyCode[];
}

export interface Columns extends Partial<Record<Field, Column>> {
  date: Column;
  quantity: Column;
  /** Every column whose text goes into the note. */
  notes: Column[];
  /** Every column that can mark a row as a sale, a gift or another metal. */
  markers: Column[];
}

export const NOTE_FIELDS: readonly Field[] = ['note', 'item', 'size'];
const MARKER_FIELDS: readonly Field[] = ['item', 'metal', 'action', 'saleDate'];

type ColumnMeaning = Omit<Column, 'index' | 'header'>;

const MAX_HEADER_LENGTH = 60;

/** Each pattern splits a header into a name and the qualifier after it. */
const QUALIFIER_PATTERNS = [
  {kind: 'rate', pattern: /^(.+?)[\s_(]*(?:\/|[\s_(]per[\s_])([^/)]+)\)?$/i},
  {kind: 'remark', pattern: /^(.+?)\s*[([](?:in\s+)?([^([]+)[)\]]$/i},
  {kind: 'suffix', pattern: /^(.+?)(?:\s+in)?[\s_]+([^\s_]+)$/i},
] as const;

function qualifyMeaning(
  meaning: ColumnMeaning,
  qualifier: string,
  kind: (typeof QUALIFIER_PATTERNS)[number]['kind'],
): ColumnMeaning | undefined {
  const {field} = meaning;
  const unitType = parseUnit(qualifier);
  if (field === 'quantity' || field === 'remaining') {
    return unitType && {field, unitType};
  }
  if (field === 'price' || field === 'unitPrice' || field === 'totalPrice') {
    const currencies = parseCurrencies(qualifier);
    if (unitType && kind === 'rate') {
      return {...meaning, field: 'unitPrice', unitType};
    }
    return currencies.length > 0 ? {...meaning, currencies} : undefined;
  }
  return kind === 'remark' ? meaning : undefined;
}

export function parseHeader(header: string): ColumnMeaning | undefined {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const field = FIELDS_BY_NAME.get(toNameKey(header));
  if (field) {
    return {field};
  }
  for (const {kind, pattern} of QUALIFIER_PATTERNS) {
    const [, name, qualifier] = pattern.exec(header) ?? [];
    const base = name === undefined ? undefined : parseHeader(name);
    const meaning = base && qualifyMeaning(base, qualifier, kind);
    if (meaning) {
      return meaning;
    }
  }
  const unitType = parseUnit(header);
  return unitType && {field: 'quantity', unitType};
}

/** Maps a header row to fields. Throws when a value has two columns, or none. */
export function mapColumns(headers: string[]): Columns {
  const known = headers.flatMap((header, index) => {
    const meaning = parseHeader(header);
    return meaning ? {...meaning, index, header} : [];
  });
  const notes = known.filter(({field}) => NOTE_FIELDS.includes(field));
  const markers = known.filter(({field}) => MARKER_FIELDS.includes(field));

  const byField: Partial<Record<Field, Column>> = {};
  for (const column of known) {
    const earlier = byField[column.field];
    if (earlier && !notes.includes(column) && !markers.includes(column)) {
      const code =
        column.field === 'quantity' ? 'twoQuantities' : 'duplicateColumn';
      throw new ImportError(code, {
        first: earlier.header,
        second: column.header,
      });
    }
    byField[column.field] = column;
  }

  const {date, quantity, saleDate, unitPrice, totalPrice, price} = byField;
  if (!date) {
    throw new ImportError(saleDate ? 'salesFile' : 'missingDate');
  }
  if (!quantity) {
    throw new ImportError('missingQuantity');
  }
  if (!unitPrice && !totalPrice && !price) {
    throw new ImportError('missingPrice');
  }
  // Beside a unit price, a column named just `Cost` is the total.
  if (unitPrice && price && !totalPrice) {
    byField.totalPrice = {...price, field: 'totalPrice'};
    byField.price = undefined;
  }
  return {...byField, date, quantity, notes, markers};
}

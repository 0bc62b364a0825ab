import {KARATS, PURE_KARAT} from '../../karat';
import {isKaratAllowed} from '../../portfolio/schema';
import {UNITS, type UnitType} from '../../units';
import type {CellReader} from './CellReader';
import type {Column} from './columns';
import {isOunceCoin, parseItemUnit, parseKarat, parseUnit} from './names';
import type {QuantityCell} from './readNumber';

/** Mints strike coins of 1, 1/2, 1/4, 1/10 and 1/20 oz. */
const NOMINAL_STEPS_PER_OUNCE = 20;

const ONE_OUNCE = /^1([.,]0+)?\s*(troy )?(ozt?|ounce)?$/i;

/** Returns the unit that an item name such as `Krugerrand` gives. */
function findItemUnit(
  reader: CellReader,
  columns: readonly Column[],
): UnitType | undefined {
  return columns
    .map(column => reader.parseOnce(parseItemUnit, reader.getText(column)))
    .find(Boolean);
}

export function readUnit(
  reader: CellReader,
  quantity: QuantityCell | undefined,
): UnitType | undefined {
  const {columns} = reader.table;
  const text = reader.getText(columns.unit);
  if (text) {
    const unitType = reader.parseOnce(parseUnit, text);
    if (unitType && quantity?.unitType && quantity.unitType !== unitType) {
      return reader.reportError('unitMismatch', columns.quantity);
    }
    return unitType ?? reader.reportError('unknownUnit', columns.unit);
  }
  if (columns.unit) {
    return quantity?.unitType ?? reader.reportError('empty', columns.unit);
  }
  return (
    quantity &&
    (quantity.unitType ??
      findItemUnit(reader, [...columns.markers, ...columns.notes]) ??
      reader.reportError('noUnit', columns.quantity))
  );
}

/** Reports a fractional coin, which its name alone would make a full ounce. */
export function checkCoinSize(reader: CellReader, unitType: UnitType): void {
  const column = reader.table.columns.size;
  const text = reader.getText(column);
  if (text && isOunceCoin(unitType) && !ONE_OUNCE.test(text)) {
    reader.reportError('coinSize', column);
  }
}

export function readKarat(
  reader: CellReader,
  unitType: UnitType | undefined,
): number | undefined {
  const {karat: column, quantity} = reader.table.columns;
  const text = reader.getText(column);
  if (text) {
    const karat = reader.parseOnce(parseKarat, text);
    if (karat && unitType && !isKaratAllowed(unitType, karat)) {
      return reader.reportError('fixedKarat', column);
    }
    return karat ?? reader.reportError('unknownKarat', column);
  }
  if (!unitType) {
    return undefined;
  }
  const {kind, fixedKarat = PURE_KARAT} = UNITS[unitType];
  if (kind !== 'weight') {
    return fixedKarat;
  }
  return column
    ? reader.reportError('empty', column)
    : reader.askQuestion('karat', KARATS, quantity);
}

/**
 * Returns the coin of a row that states its nominal weight. "1 oz" of a 22K
 * Krugerrand is its fine weight, so the karat must not reduce it again.
 */
export function findNominalCoin(
  reader: CellReader,
  ounces: number,
  karat: number,
): UnitType | undefined {
  const coin = findItemUnit(reader, reader.table.columns.markers);
  const isNominal = Number.isInteger(ounces * NOMINAL_STEPS_PER_OUNCE);
  return coin && isNominal && isOunceCoin(coin) && isKaratAllowed(coin, karat)
    ? coin
    : undefined;
}

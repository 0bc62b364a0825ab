import {KARATS, PURE_KARAT} from '../../karat';
import {
  type HoldingInput,
  isKaratAllowed,
  isNoteLengthValid,
} from '../../portfolio/schema';
import {UNITS, type UnitType} from '../../units';
import {unescapeFormula} from '../formulaEscape';
import type {CellReader} from './CellReader';
import {parseFlag, parseKarat, parseUnit} from './names';
import {readDate} from './readDate';
import {type QuantityCell, readQuantity} from './readNumber';
import {readPrice} from './readPrice';

export interface ImportedRow {
  /** Its `quantity` is what the user still holds: 0 for a fully sold row. */
  holding: HoldingInput;
  purchasedQuantity: number;
}

const NOTE_SEPARATOR = ' · ';
const SALE_WORDS = /\b(sell|sold|sale|closed)\b/i;
const GOLD_WORDS = /gold|^x?au$/i;
const OTHER_METAL_WORDS = /\b(silver|platinum|palladium)\b/i;

function checkMarkers(reader: CellReader): void {
  for (const column of reader.table.columns.markers) {
    const text = reader.getText(column);
    if (text === '') {
      continue;
    }
    if (column.field === 'saleDate' || SALE_WORDS.test(text)) {
      reader.reportError('sale', column);
    } else if (
      column.field === 'metal'
        ? !GOLD_WORDS.test(text)
        : OTHER_METAL_WORDS.test(text)
    ) {
      reader.reportError('otherMetal', column);
    }
  }
}

/** Without a Unit column, an item name such as `Krugerrand` gives the unit. */
function findUnitInNotes(reader: CellReader): UnitType | undefined {
  const {notes, markers} = reader.table.columns;
  return [...notes, ...markers]
    .map(column => reader.parseOnce(parseUnit, reader.getText(column)))
    .find(Boolean);
}

function readUnit(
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
      findUnitInNotes(reader) ??
      reader.reportError('noUnit', columns.quantity))
  );
}

function readKarat(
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

function readGiftFlag(reader: CellReader): boolean | undefined {
  const column = reader.table.columns.gift;
  const text = reader.getText(column);
  return (
    text !== '' &&
    (reader.parseOnce(parseFlag, text) ??
      reader.reportError('unknownFlag', column))
  );
}

function readNote(reader: CellReader): string | undefined {
  const {notes} = reader.table.columns;
  const note = notes
    .map(column =>
      unescapeFormula(reader.row.cells[column.index]?.trim() ?? ''),
    )
    .filter(Boolean)
    .join(NOTE_SEPARATOR);
  return isNoteLengthValid(note)
    ? note
    : reader.reportError('noteTooLong', notes[0]);
}

function readRemaining(
  reader: CellReader,
  purchased: number,
  unitType: UnitType,
): number | undefined {
  const column = reader.table.columns.remaining;
  if (!column) {
    return purchased;
  }
  // A dash is how accounting formats show 0, so only a blank means "none sold".
  if (!reader.row.cells[column.index]?.trim()) {
    return purchased;
  }
  const cell = readQuantity(reader, column);
  if (cell?.unitType && cell.unitType !== unitType) {
    return reader.reportError('unitMismatch', column);
  }
  return cell && cell.value > purchased
    ? reader.reportError('remainingTooLarge', column)
    : cell?.value;
}

/** Reads `reader.row`. Returns undefined when it has an error or an open question. */
export function readRow(reader: CellReader): ImportedRow | undefined {
  const {columns, maxCellCount} = reader.table;
  if (reader.row.cells.length > maxCellCount) {
    return reader.reportError('extraCells');
  }
  checkMarkers(reader);
  const purchased = readQuantity(reader, columns.quantity);
  const unitType = readUnit(reader, purchased);
  const karat = readKarat(reader, unitType);
  const isGift = readGiftFlag(reader);
  const price = readPrice(reader, purchased?.value ?? 1, isGift !== false);
  const purchasedAt = readDate(reader);
  const note = readNote(reader);
  if (!purchased || !unitType) {
    return undefined;
  }

  const rateUnit = columns.unitPrice?.unitType ?? unitType;
  if (rateUnit !== unitType && reader.getText(columns.unitPrice)) {
    return reader.reportError('unitMismatch', columns.unitPrice);
  }
  const quantity = readRemaining(reader, purchased.value, unitType);
  if (
    !karat ||
    !price ||
    !purchasedAt ||
    quantity === undefined ||
    isGift === undefined ||
    note === undefined
  ) {
    return undefined;
  }
  const {pricePerUnit, currency} = price;
  return {
    holding: {
      unitType,
      quantity,
      karat,
      pricePerUnit,
      currency,
      purchasedAt,
      isGift,
      note,
    },
    purchasedQuantity: purchased.value,
  };
}

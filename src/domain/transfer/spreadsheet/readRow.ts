import {type HoldingInput, isNoteLengthValid} from '../../portfolio/schema';
import type {UnitType} from '../../units';
import {unescapeFormula} from '../formulaEscape';
import type {CellReader} from './CellReader';
import {parseFlag} from './names';
import {readDate} from './readDate';
import {readQuantity} from './readNumber';
import {readPrice} from './readPrice';
import {checkCoinSize, findNominalCoin, readKarat, readUnit} from './readUnit';

export interface ImportedRow {
  /** Its `quantity` is what the user still holds: 0 for a fully sold row. */
  holding: HoldingInput;
  purchasedQuantity: number;
}

const NOTE_SEPARATOR = ' · ';
const SALE_WORDS = /\b(sell|sold|sale|closed)\b/i;
const GIFT_WORD = /^gift$/i;
const GOLD_WORDS = /gold|^x?au$/i;
const OTHER_METAL_WORDS = /\b(silver|platinum|palladium)\b/i;

function checkMarkers(reader: CellReader): void {
  for (const column of reader.table.columns.markers) {
    const text = reader.getText(column);
    if (text === '') {
      continue;
    }
    const {field} = column;
    if (field === 'saleDate' || (field !== 'item' && SALE_WORDS.test(text))) {
      reader.reportError('sale', column);
    } else if (
      !GOLD_WORDS.test(text) &&
      (field === 'metal' || OTHER_METAL_WORDS.test(text))
    ) {
      reader.reportError('otherMetal', column);
    }
  }
}

function readGiftFlag(reader: CellReader): boolean | undefined {
  const {gift: column, markers} = reader.table.columns;
  const text = reader.getText(column);
  if (text === '') {
    return markers.some(marker => GIFT_WORD.test(reader.getText(marker)));
  }
  return (
    reader.parseOnce(parseFlag, text) ??
    reader.reportError('unknownFlag', column)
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
  // A dash is how accounting formats show 0, so only a blank means "none sold".
  if (!column || !reader.row.cells[column.index]?.trim()) {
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

  checkCoinSize(reader, unitType);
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
  const coin =
    unitType === 'oz'
      ? findNominalCoin(reader, purchased.value, karat)
      : undefined;
  return {
    holding: {
      unitType: coin ?? unitType,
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

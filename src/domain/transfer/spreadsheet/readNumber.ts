import {type DecimalSeparator, NUMBER_LIMITS} from '../../numberInput';
import {
  hasSupportedPrecision,
  MAX_QUANTITY_DECIMALS,
} from '../../portfolio/quantity';
import type {UnitType} from '../../units';
import type {CellReader} from './CellReader';
import type {Column} from './columns';
import {parseUnit} from './names';
import {DECIMAL_SEPARATORS, parseNumberCell} from './numberCells';

interface LabelledNumber {
  value: number;
  label: string;
}

export interface QuantityCell {
  value: number;
  /** The unit that the cell or its header names. */
  unitType?: UnitType;
}

/** Chooses between the readings of `1,800`: by the file, else by asking. */
function resolveSeparator(
  reader: CellReader,
  column: Column,
  digits: string,
): DecimalSeparator | undefined {
  const proven = reader.getProvenSeparators();
  if (proven.length > 1) {
    return reader.reportError('number.ambiguous', column);
  }
  // Scales print a decimal point in every country, whatever the prices use.
  const isWeight = column.field === 'quantity' || column.field === 'remaining';
  const mayBeScaleReading =
    isWeight && proven[0] === ',' && digits.includes('.');
  return proven.length === 0 || mayBeScaleReading
    ? reader.askQuestion('decimalSeparator', DECIMAL_SEPARATORS, column)
    : proven[0];
}

export function readNumber(
  reader: CellReader,
  column: Column,
): LabelledNumber | undefined {
  const text = reader.getText(column);
  const cell = reader.parseOnce(parseNumberCell, text);
  if (!cell) {
    return reader.reportError(text ? 'number.invalid' : 'empty', column);
  }
  const {digits, label, values} = cell;
  const separator =
    values['.'] === values[',']
      ? '.'
      : resolveSeparator(reader, column, digits);
  return separator && {value: values[separator], label};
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

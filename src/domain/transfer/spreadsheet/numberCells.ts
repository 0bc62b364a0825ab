import type {DecimalSeparator} from '../../numberInput';
import {getCellText, type Table} from './table';

export interface LabelledNumber {
  digits: string;
  /** The `+03` of `1.8E+03`; empty when there is none. */
  exponent: string;
  /** The unit or currency beside the digits; empty when there is none. */
  label: string;
}

const MAX_CELL_LENGTH = 60;
const LABELLED_NUMBER =
  /^((?:(?:rs|s?fr)\.|[^\d.,()−–-])*)([.,]?\d(?:[\d.,\s'’]*\d)?)(?:e([+-]\d{1,2}))?([^\d()−–-]*)$/i;

/** Ends a whole amount in India (`500/-`) and Switzerland (`500.–`). */
const WHOLE_AMOUNT_MARK = /[/.,][–-]$/;

/** Splits `€ 1.800,50` or `10 g`. Returns undefined for any other text. */
export function splitNumberCell(text: string): LabelledNumber | undefined {
  if (text.length > MAX_CELL_LENGTH) {
    return undefined;
  }
  const match =
    LABELLED_NUMBER.exec(text) ??
    LABELLED_NUMBER.exec(text.normalize('NFKC').replace(WHOLE_AMOUNT_MARK, ''));
  return match
    ? {
        digits: match[2],
        exponent: match[3] ?? '',
        label: (match[1] + match[4]).trim(),
      }
    : undefined;
}

/** True for `1,800` and `31.103`, whose separator may be decimal or grouping. */
export function hasAmbiguousSeparator(digits: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
}

/** Returns the decimal separator that `digits` proves by itself, if any. */
export function getProvenSeparator(
  digits: string,
): DecimalSeparator | undefined {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex < 0 || hasAmbiguousSeparator(digits)) {
    return undefined;
  }
  const isRepeated = digits.indexOf(digits[lastIndex]) < lastIndex;
  return (digits[lastIndex] === '.') === isRepeated ? ',' : '.';
}

/** Returns every decimal separator that a number of `table` proves. */
export function findProvenSeparators(table: Table): DecimalSeparator[] {
  const {quantity, remaining, unitPrice, totalPrice, price} = table.columns;
  const separators = new Set<DecimalSeparator>();
  for (const column of [quantity, remaining, unitPrice, totalPrice, price]) {
    for (const row of column ? table.rows : []) {
      const cell = splitNumberCell(getCellText(row, column));
      const separator = cell && getProvenSeparator(cell.digits);
      if (separator) {
        separators.add(separator);
      }
    }
  }
  return Array.from(separators);
}

import Big from 'big.js';

import {type DecimalSeparator, parseNumberInput} from '../../numberInput';

interface NumberCell {
  digits: string;
  /** The unit or currency beside the digits; empty when there is none. */
  label: string;
  /** The value under each decimal separator. They differ for `1,800`. */
  values: Record<DecimalSeparator, number>;
  /** The decimal separator that this cell proves for its file. */
  provenSeparator?: DecimalSeparator;
}

export const DECIMAL_SEPARATORS = ['.', ','] as const;

const MAX_CELL_LENGTH = 60;

/** Captures a prefix, the digits, an exponent and a suffix. No sign matches. */
const LABELLED_NUMBER =
  /^((?:(?:rs|s?fr)\.|[^\d.,()−–-])*)([.,]?\d(?:[\d.,\s'’]*\d)?)(e[+-]\d\d?)?([^\d()−–-]*)$/i;

/** Ends a whole amount in India (`500/-`) and Switzerland (`500.–`). */
const WHOLE_AMOUNT_MARK = /[/.,][–-]$/;

/** True for `1,800` and `31.103`, whose separator may be decimal or grouping. */
export function hasAmbiguousSeparator(digits: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
}

/** The last separator is the decimal one, unless it repeats. */
function findDecimalSeparator(digits: string): DecimalSeparator | undefined {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex < 0) {
    return undefined;
  }
  const isRepeated = digits.indexOf(digits[lastIndex]) < lastIndex;
  return (digits[lastIndex] === '.') === isRepeated ? ',' : '.';
}

/** Parses `€ 1.800,50`, `10 g` or `1.8E+03`. Returns undefined for other text. */
export function parseNumberCell(text: string): NumberCell | undefined {
  const match =
    text.length <= MAX_CELL_LENGTH &&
    (LABELLED_NUMBER.exec(text) ??
      LABELLED_NUMBER.exec(
        text.normalize('NFKC').replace(WHOLE_AMOUNT_MARK, ''),
      ));
  if (!match) {
    return undefined;
  }
  const digits = match[2];
  const exponent = match[3];
  const label = (match[1] + match[4]).trim();
  const separator = findDecimalSeparator(digits);
  // `price` has the widest range and allows 0; callers narrow it.
  const {value: mantissa, error} = parseNumberInput(
    digits,
    'price',
    separator ?? '.',
  );
  if (error) {
    return error === 'tooLarge'
      ? {digits, label, values: {'.': Infinity, ',': Infinity}}
      : undefined;
  }

  const value = exponent
    ? new Big(mantissa).times(`1${exponent}`).toNumber()
    : mantissa;
  if (exponent || !hasAmbiguousSeparator(digits)) {
    return {
      digits,
      label,
      values: {'.': value, ',': value},
      provenSeparator: separator,
    };
  }
  const grouped = Number(digits.replace(/[.,]/, ''));
  const values =
    separator === '.' ? {'.': value, ',': grouped} : {'.': grouped, ',': value};
  return {digits, label, values};
}

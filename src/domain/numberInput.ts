export type DecimalSeparator = '.' | ',';

/** `quantity` is a weight or a count; `price` is any amount of money. */
export type NumberKind = 'quantity' | 'price' | 'percent';

export const NUMBER_LIMITS: Record<NumberKind, number> = {
  quantity: 1e9,
  price: 1e12,
  percent: 1000,
};

export type NumberError =
  'required' | 'invalid' | 'ambiguous' | 'notPositive' | 'tooLarge';

export type NumberResult =
  {value: number; error?: undefined} | {value?: undefined; error: NumberError};

const MAX_TEXT_LENGTH = 40;
const SPACING = /[\s'’]/g;

// A leading 0 is never a group. The second form is Indian grouping: 1,00,000.
const GROUPED_DIGITS = /^([1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

function isGrouped(text: string): boolean {
  return GROUPED_DIGITS.test(text.replace(/[., ]/g, '_'));
}

/** Maps full-width and Arabic-Indic characters, and any spacing, to ASCII. */
function normalizeText(text: string): string {
  return text
    .trim()
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/\u066b/g, '.')
    .replace(SPACING, ' ');
}

/** Returns the index of the decimal separator in `text`, or -1 for an integer. */
function findDecimalIndex(text: string, separator: DecimalSeparator): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isGrouping =
    text[lastIndex] !== separator &&
    !text.includes(separator) &&
    !text.includes(' ') &&
    isGrouped(text);
  return isGrouping ? -1 : lastIndex;
}

/**
 * Parses a non-negative number as typed in a locale whose decimal separator is
 * `separator`. The other separator is grouping only where it forms valid groups.
 */
export function parseNumberInput(
  input: string,
  kind: NumberKind,
  separator: DecimalSeparator,
): NumberResult {
  if (input.trim() === '') {
    return {error: 'required'};
  }
  if (input.length > MAX_TEXT_LENGTH) {
    return {error: 'invalid'};
  }
  // An import reads thousands of numbers, and most need no normalization.
  const text = /^[\d.,]+$/.test(input) ? input : normalizeText(input);
  const decimalIndex = findDecimalIndex(text, separator);
  const integerText = decimalIndex < 0 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : text.slice(decimalIndex + 1);

  const isValid =
    /\d/.test(text) &&
    /^[\d., ]+$/.test(text) &&
    /^\d*$/.test(fractionText) &&
    (/^\d*$/.test(integerText) || isGrouped(integerText)) &&
    (decimalIndex < 0 || !integerText.includes(text[decimalIndex]));
  if (!isValid) {
    return {error: 'invalid'};
  }
  // Scales print a decimal point in every country, so 31.103 g has two readings.
  if (kind === 'quantity' && decimalIndex < 0 && /^\d+\.\d+$/.test(text)) {
    return {error: 'ambiguous'};
  }

  const value = Number(`0${integerText.replace(/\D/g, '')}.${fractionText}`);
  if (kind === 'quantity' && value === 0) {
    return {error: 'notPositive'};
  }
  return value > NUMBER_LIMITS[kind] ? {error: 'tooLarge'} : {value};
}

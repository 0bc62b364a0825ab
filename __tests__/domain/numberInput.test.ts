import fc from 'fast-check';

import {createNumberFormatter} from '../../src/domain/formatting/numberFormatter';
import {type NumberKind, parseNumberInput} from '../../src/domain/numberInput';

function parseInLocale(
  locale: string,
  text: string,
  kind: NumberKind = 'quantity',
) {
  const {decimalSeparator} = createNumberFormatter(locale);
  return parseNumberInput(text, kind, decimalSeparator);
}

it.each([
  ['de-DE', '1.800,50', 1800.5],
  ['de-DE', '0,5', 0.5],
  ['de-DE', '31.1034768', 31.1034768],
  ['de-DE', '0.500', 0.5],
  ['de-DE', '1.000.000', 1000000],
  ['de-DE', '1,800.50', 1800.5],
  ['en-US', '1,800', 1800],
  ['en-US', '0,5', 0.5],
  ['en-US', '0,500', 0.5],
  ['en-US', '1,800.25', 1800.25],
  ['en-US', ' 12. ', 12],
  ['en-US', '.5', 0.5],
  ['en-IN', '1,00,000', 100000],
  ['fr-FR', '1\u202f800,5', 1800.5],
  ['de-CH', '1’800.50', 1800.5],
  ['ja-JP', '１２．５', 12.5],
  ['ar-EG', '١٢٫٥', 12.5],
])('reads %s "%s" as %d', (locale, text, expected) => {
  expect(parseInLocale(locale, text)).toEqual({value: expected});
});

it.each([
  '1,2,3',
  '1e5',
  '-1',
  'abc',
  '.',
  '1.2.3',
  '1 2',
  '1,80.5',
  'Infinity',
])('rejects "%s"', text => {
  expect(parseInLocale('en-US', text)).toEqual({error: 'invalid'});
});

it('rejects a weight that has two readings', () => {
  expect(parseInLocale('de-DE', '31.103')).toEqual({error: 'ambiguous'});
});

it('reads a grouped price in a decimal-comma locale as an integer', () => {
  expect(parseInLocale('de-DE', '1.800', 'price')).toEqual({value: 1800});
});

it('requires a value', () => {
  expect(parseInLocale('en-US', '  ')).toEqual({error: 'required'});
});

it('rejects a quantity of zero', () => {
  expect(parseInLocale('en-US', '0')).toEqual({error: 'notPositive'});
});

it('accepts a price of zero', () => {
  expect(parseInLocale('en-US', '0', 'price')).toEqual({value: 0});
});

it.each([
  ['quantity', '1000000001'],
  ['price', '1000000000001'],
] as const)('rejects a %s of %s', (kind, text) => {
  expect(parseInLocale('en-US', text, kind)).toEqual({error: 'tooLarge'});
});

it.each(['en-US', 'de-DE'])(
  'reads back what formatInput writes in %s',
  locale => {
    const {formatInput} = createNumberFormatter(locale);
    const quantities = fc
      .integer({min: 1, max: 1e12})
      .map(units => units / 1e8);

    fc.assert(
      fc.property(quantities, value => {
        expect(parseInLocale(locale, formatInput(value))).toEqual({value});
      }),
      {seed: 1},
    );
  },
);

import {
  parseKarat,
  parseUnit,
} from '../../src/domain/transfer/spreadsheet/names';
import {HEADER, listQuestionKinds, readErrors} from './support';

describe('karats and units', () => {
  it.each([
    ['22K', 22],
    ['9 ct', 9],
    ['.585', 14],
    ['916', 22],
    ['91.6%', 22],
    ['999.9', 24],
    ['9999', 24],
    ['21.6', undefined],
    ['900', undefined],
    ['8K', undefined],
  ])('reads the karat %s as %s', (text, expected) => {
    expect(parseKarat(text)).toBe(expected);
  });

  it('asks for the karat of weights when the file has none', () => {
    expect(
      listQuestionKinds(['Date,Weight (g),Total', '2020-03-15,2,€90']),
    ).toEqual(['karat']);
  });

  it('refuses a karat that the coin does not have', () => {
    expect(readErrors([HEADER, '2020-03-15,1,Krugerrand,24,1800,USD'])).toEqual(
      [[2, 'Karat', 'fixedKarat']],
    );
  });

  it.each(['gr', '1.0 oz bar', '1/10 oz bar'])(
    'does not guess the unit %s',
    text => {
      expect(parseUnit(text)).toBeUndefined();
    },
  );
});

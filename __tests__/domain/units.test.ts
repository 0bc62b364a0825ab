import {getFinenessLabel} from '../../src/domain/karat';
import {getFineOunces, getOuncesPerPriceUnit} from '../../src/domain/units';

it.each([
  [31.1034768, 'g', 18, 1500],
  [1, 'tael', 24, 2406.74],
  [1, 'tola', 24, 750],
  [20, 'dwt', 24, 2000],
  [480, 'grain', 24, 2000],
  [1, 'lb', 24, 24000],
  [1, 'bar5oz', 24, 10000],
  [1, 'bar1kg', 24, 64301.49],
  [1, 'krugerrand', 22, 2000],
  [1, 'sovereign', 22, 470.84],
] as const)(
  'values %d %s of %dK at %d when spot is 2000',
  (quantity, unit, karat, expected) => {
    expect(getFineOunces(quantity, unit, karat) * 2000).toBeCloseTo(
      expected,
      2,
    );
  },
);

it.each([
  [24, '.999'],
  [23, '.958'],
  [22, '.916'],
  [21, '.875'],
  [20, '.833'],
  [19, '.792'],
  [18, '.750'],
  [14, '.585'],
  [10, '.417'],
  [9, '.375'],
])('labels %dK as %s', (karat, expected) => {
  expect(getFinenessLabel(karat)).toBe(expected);
});

it('prices 10 grams as ten times one gram', () => {
  expect(getOuncesPerPriceUnit('g10')).toBeCloseTo(
    10 * getOuncesPerPriceUnit('g'),
    12,
  );
});

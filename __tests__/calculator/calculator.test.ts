import fc from 'fast-check';

import {
  ADJUSTMENT_KINDS,
  appraiseTotal,
  appraiseWeight,
  getWeightDecimals,
  type PricingTerms,
} from '../../src/domain/calculator';
import {KARATS} from '../../src/domain/karat';
import {WEIGHT_UNITS} from '../../src/domain/units';

const SPOT = 2000;

const TERMS: PricingTerms = {
  unitType: 'g',
  karat: 22,
  adjustmentKind: 'off',
  percentages: {premium: 0, making: 10, tax: 3, payout: 80},
};

it('ignores the percentages while adjustments are off', () => {
  expect(appraiseWeight(10, TERMS, SPOT).total).toBeCloseTo(589.43, 2);
});

it('values one tael of 24K', () => {
  const terms: PricingTerms = {...TERMS, unitType: 'tael', karat: 24};

  expect(appraiseWeight(1, terms, SPOT).total).toBeCloseTo(2406.74, 2);
});

it('taxes the sum of melt value and making charge', () => {
  const {total} = appraiseWeight(
    10,
    {...TERMS, adjustmentKind: 'selling'},
    SPOT,
  );

  expect(total).toBeCloseTo(667.82, 2);
});

it('itemizes each percentage on the subtotal before it', () => {
  const terms: PricingTerms = {
    unitType: 'oz',
    karat: 24,
    adjustmentKind: 'selling',
    percentages: {premium: 5, making: 10, tax: 20, payout: 80},
  };

  expect(appraiseWeight(1, terms, SPOT).lineItems).toEqual([
    {name: 'premium', percent: 5, amount: 100},
    {name: 'making', percent: 10, amount: 210},
    {name: 'tax', percent: 20, amount: 462},
  ]);
});

it('lists no line item for a percentage of 0', () => {
  const {lineItems} = appraiseWeight(
    10,
    {...TERMS, adjustmentKind: 'selling'},
    SPOT,
  );

  expect(lineItems.map(({name}) => name)).toEqual(['making', 'tax']);
});

it('pays a percentage of melt for scrap, without making charge or tax', () => {
  const {total} = appraiseWeight(10, {...TERMS, adjustmentKind: 'scrap'}, SPOT);

  expect(total).toBeCloseTo(471.54, 2);
});

it('finds no weight for a payout of 0', () => {
  const percentages = {...TERMS.percentages, payout: 0};

  expect(
    appraiseTotal(100, {...TERMS, adjustmentKind: 'scrap', percentages}, SPOT),
  ).toBeUndefined();
});

it('converts a total back to its weight in every unit, karat and adjustment', () => {
  const termsArbitrary = fc.record({
    unitType: fc.constantFrom(...WEIGHT_UNITS),
    karat: fc.constantFrom(...KARATS),
    adjustmentKind: fc.constantFrom(...ADJUSTMENT_KINDS),
    percentages: fc.constant(TERMS.percentages),
  });
  fc.assert(
    fc.property(
      termsArbitrary,
      fc.double({min: 0.001, max: 1e6, noNaN: true}),
      (terms, weight) => {
        const {total} = appraiseWeight(weight, terms, SPOT);

        expect(appraiseTotal(total, terms, SPOT)?.weight).toBeCloseTo(
          weight,
          6,
        );
      },
    ),
  );
});

it.each([
  ['grain', 1],
  ['g', 3],
  ['oz', 4],
  ['kg', 6],
] as const)('shows a weight in %s with %i decimals', (unitType, decimals) => {
  expect(getWeightDecimals(unitType)).toBe(decimals);
});

import fc from 'fast-check';

import {DAY_MS, toUtcMidnight} from '../../src/domain/calendarDate';
import {solveAnnualReturn, YEAR_MS} from '../../src/domain/whatIf/annualReturn';
import {runBacktest} from '../../src/domain/whatIf/backtest';
import {valueBacktest} from '../../src/domain/whatIf/valuation';
import {createSeries} from '../support/series';

const TODAY = toUtcMidnight('2027-01-11');

const GOLD = createSeries({
  '2025-01-11': 1000,
  '2026-01-12': 1250,
  '2027-01-08': 4339.65,
});

function valuePurchases(purchaseDates: string[], livePrice: number) {
  const schedule = purchaseDates.map(toUtcMidnight);
  return valueBacktest(
    runBacktest(GOLD, schedule),
    {t: TODAY, c: livePrice},
    {startDay: schedule[0], today: TODAY},
  );
}

it('values a lump sum at the live price', () => {
  expect(valuePurchases(['2025-01-11'], 2000)).toMatchObject({
    growthFactor: 2,
    unitsPerAmount: 0.001,
  });
});

it('splits the amount evenly over the purchases', () => {
  const {growthFactor} = valuePurchases(['2025-01-11', '2026-01-12'], 2000);

  expect(growthFactor).toBeCloseTo((2 + 1.6) / 2, 12);
});

it('buys at the live price on a day without a close', () => {
  expect(valuePurchases(['2025-01-11', '2027-01-11'], 2000)).toMatchObject({
    growthFactor: 1.5,
    unitsPerAmount: 0.00075,
  });
});

it('returns exactly the amount at an unchanged price', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e8}), cents => {
      const close = {t: TODAY, c: cents / 100};

      const valuation = valueBacktest(runBacktest([close], [TODAY]), close, {
        startDay: TODAY,
        today: TODAY,
      });

      expect(valuation.growthFactor).toBe(1);
    }),
  );
});

it('ends the overlay at the live value', () => {
  const {indexSeries} = valuePurchases(['2025-01-11'], 2000);

  expect(indexSeries.at(-1)).toEqual({t: TODAY, c: 200});
});

it('compounds the annual return of a lump sum', () => {
  expect(valuePurchases(['2025-01-11'], 1210).annualReturn).toBeCloseTo(0.1, 9);
});

it('leaves out the annual return under one year', () => {
  expect(valuePurchases(['2026-01-12'], 2000).annualReturn).toBeUndefined();
});

it('gives an annual return for a start exactly one year ago', () => {
  expect(valuePurchases(['2026-01-11'], 1375).annualReturn).toBeCloseTo(0.1, 2);
});

it('weights the annual return by the time that each purchase was held', () => {
  const purchaseDays = [TODAY - 2 * YEAR_MS, TODAY - YEAR_MS];

  expect(solveAnnualReturn(purchaseDays, (1.21 + 1.1) / 2, TODAY)).toBeCloseTo(
    0.1,
    9,
  );
});

it('recovers any annual rate from up to 57 years of monthly purchases', () => {
  fc.assert(
    fc.property(
      fc.double({min: -0.9, max: 3, noNaN: true}),
      fc.integer({min: 13, max: 690}),
      (rate, purchaseCount) => {
        const purchaseDays = Array.from(
          {length: purchaseCount},
          (_, index) => TODAY - (purchaseCount - 1 - index) * 30 * DAY_MS,
        );
        const finalValue = purchaseDays.reduce(
          (sum, day) => sum + (1 + rate) ** ((TODAY - day) / YEAR_MS),
          0,
        );

        const solvedRate = solveAnnualReturn(
          purchaseDays,
          finalValue / purchaseCount,
          TODAY,
        );

        expect(solvedRate).toBeCloseTo(rate, 7);
      },
    ),
  );
});

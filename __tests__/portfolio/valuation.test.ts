import {getSpotOnDate} from '../../src/domain/portfolio/spotOnDate';
import {
  summarizePortfolio,
  valuePosition,
} from '../../src/domain/portfolio/summary';
import {createValueHistory} from '../../src/domain/portfolio/valueHistory';
import {createSeries} from '../support/series';
import {
  computeTotals,
  createEuroRates,
  createPortfolio,
  NO_RATES,
  sellLots,
} from './builders';

const IN_USD = {currency: 'USD', rates: NO_RATES} as const;

describe('value', () => {
  it.each([
    ['g', 31.1034768, 18, 1500],
    ['tael', 1, 24, 2406.74],
    ['krugerrand', 1, 22, 2000],
    ['americanEagle', 1, 22, 2000],
    ['mapleLeaf', 1, 24, 2000],
    ['britannia', 1, 24, 2000],
    ['philharmonic', 1, 24, 2000],
    ['sovereign', 1, 22, 470.84],
    ['halfSovereign', 1, 22, 235.42],
    ['bar10g', 1, 24, 643.01],
    ['bar50g', 1, 24, 3215.07],
    ['bar100g', 1, 24, 6430.15],
    ['lb', 1, 24, 24000],
  ] as const)(
    'of %s × %d at %dK is %d',
    (unitType, quantity, karat, expected) => {
      const portfolio = createPortfolio({unitType, quantity, karat});

      expect(computeTotals(portfolio).marketValue).toBeCloseTo(expected, 2);
    },
  );

  it('includes a gift, which has no cost and no gain', () => {
    const portfolio = createPortfolio({}, {isGift: true, pricePerUnit: 500});

    expect(computeTotals(portfolio)).toMatchObject({
      marketValue: 4000,
      giftValue: 2000,
      cost: 1800,
      unrealizedGain: 200,
    });
  });

  it('is unknown without a spot price, and so is the gain', () => {
    const summary = summarizePortfolio(createPortfolio({}), IN_USD);

    const {marketValue, unrealizedGain} = valuePosition(summary, undefined);

    expect([marketValue, unrealizedGain]).toEqual([undefined, undefined]);
  });

  it('has no percentage at zero cost', () => {
    expect(computeTotals(createPortfolio({pricePerUnit: 0}))).toMatchObject({
      unrealizedGain: 2000,
      unrealizedRatio: undefined,
    });
  });

  it('groups open holdings by unit type, most gold first', () => {
    const portfolio = sellLots(
      createPortfolio(
        {unitType: 'g', quantity: 0.1},
        {unitType: 'g', quantity: 0.2},
        {unitType: 'kg'},
        {unitType: 'bar1oz'},
      ),
    );

    expect(summarizePortfolio(portfolio, IN_USD).groups).toMatchObject([
      {unitType: 'kg', quantity: 1},
      {unitType: 'g', quantity: 0.3},
    ]);
  });
});

describe('cost in another currency', () => {
  const portfolio = createPortfolio({
    pricePerUnit: 1500,
    purchasedAt: '2024-01-15',
  });

  it('converts at the rate of the purchase date', () => {
    const rates = createEuroRates({'2024-01-15': 0.8});

    expect(computeTotals(portfolio, 1800, 'EUR', rates)).toMatchObject({
      cost: 1200,
      marketValue: 1800,
      unrealizedGain: 600,
      isEstimated: false,
    });
  });

  it('is estimated at the latest rate when the last rate is 8 days old', () => {
    const rates = createEuroRates({'2024-01-07': 0.8});

    expect(computeTotals(portfolio, 1800, 'EUR', rates)).toMatchObject({
      cost: 1350,
      isEstimated: true,
    });
  });

  it('is unknown without any rate, instead of leaving a holding out', () => {
    const mixed = createPortfolio({}, {currency: 'EUR'});

    expect(computeTotals(mixed)).toMatchObject({
      marketValue: 4000,
      cost: undefined,
      unrealizedGain: undefined,
    });
  });

  it('is not converted when it is in the display currency', () => {
    const inEuros = createPortfolio({pricePerUnit: 1234.56, currency: 'EUR'});

    expect(computeTotals(inEuros, 1800, 'EUR')).toMatchObject({
      cost: 1234.56,
      isEstimated: false,
    });
  });
});

describe('value history', () => {
  const closes = createSeries({
    '2026-05-28': 1000,
    '2026-05-29': 1100,
    '2026-06-01': 1200,
    '2026-06-02': 1300,
    '2026-06-03': 1400,
  });

  it('follows purchases and sales from the first purchase to yesterday', () => {
    const portfolio = sellLots(
      createPortfolio(
        {quantity: 2, purchasedAt: '2026-05-29'},
        {purchasedAt: '2026-05-30', isGift: true},
      ),
      {quantity: 2, soldAt: '2026-06-02'},
    );

    expect(createValueHistory(portfolio, closes, '2026-06-03')).toEqual(
      createSeries({
        '2026-05-29': 2200,
        '2026-06-01': 3600,
        '2026-06-02': 1300,
      }),
    );
  });

  it('counts gold that was bought before the first close', () => {
    const portfolio = createPortfolio({purchasedAt: '1975-01-02'});

    expect(createValueHistory(portfolio, closes, '2026-06-04')).toEqual(closes);
  });

  it('is empty without holdings', () => {
    expect(createValueHistory(createPortfolio(), closes, '2026-06-04')).toEqual(
      [],
    );
  });
});

describe('spot on a date', () => {
  const prices = {
    today: '2026-07-01',
    livePrice: 2000,
    dailyCloses: createSeries({'2026-05-29': 1500}),
  };
  const inEuros = {
    currency: 'EUR',
    rates: createEuroRates({'2026-05-29': 0.8}),
  } as const;

  it.each([
    ['the live price at the latest rate today', '2026-07-01', 1800],
    ["Friday's close at Friday's rate on a Sunday", '2026-05-31', 1200],
    ['unknown 8 days after the last close', '2026-06-06', undefined],
    ['unknown before the first close', '2026-05-28', undefined],
  ])('is %s', (_description, date, expected) => {
    expect(getSpotOnDate(date, prices, inEuros)).toBe(expected);
  });
});

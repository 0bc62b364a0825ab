import {
  listClosedPositions,
  removeSale,
} from '../../src/domain/portfolio/sales';
import {
  computeTotals,
  createEuroRates,
  createPortfolio,
  listRemainingQuantities,
  NO_RATES,
  sellLots,
} from './builders';

const IN_USD = {currency: 'USD', rates: NO_RATES} as const;

describe('lot order', () => {
  it('consumes the oldest purchase first', () => {
    const portfolio = createPortfolio(
      {pricePerUnit: 2000, purchasedAt: '2025-01-01'},
      {quantity: 2, pricePerUnit: 1800, purchasedAt: '2024-01-01'},
    );

    const sold = sellLots(portfolio, {quantity: 2});

    expect(computeTotals(sold)).toMatchObject({realizedGain: 600, cost: 2000});
  });

  it('orders the lots of one date by creation time, whatever its offset', () => {
    const portfolio = createPortfolio(
      {createdAt: '2026-01-01T08:00:00Z'},
      {createdAt: '2026-01-01T12:00:00+05:30'},
    );

    expect(listRemainingQuantities(sellLots(portfolio))).toEqual([1, 0]);
  });

  it('consumes purchased lots before older gift lots', () => {
    const portfolio = createPortfolio(
      {isGift: true, purchasedAt: '2020-01-01'},
      {purchasedAt: '2025-01-01'},
    );

    expect(listRemainingQuantities(sellLots(portfolio))).toEqual([1, 0]);
  });

  it('includes a lot bought on the sale date', () => {
    const portfolio = createPortfolio({purchasedAt: '2026-06-01'});

    const sold = sellLots(portfolio, {soldAt: '2026-06-01'});

    expect(listRemainingQuantities(sold)).toEqual([0]);
  });

  it('skips a lot bought after the sale date', () => {
    const portfolio = createPortfolio(
      {purchasedAt: '2026-06-02'},
      {isGift: true},
    );

    const sold = sellLots(portfolio, {soldAt: '2026-06-01'});

    expect(listRemainingQuantities(sold)).toEqual([1, 0]);
  });

  it('never takes from another unit type', () => {
    const portfolio = createPortfolio({}, {unitType: 'oz', quantity: 5});

    expect(() => sellLots(portfolio, {quantity: 2})).toThrow('insufficient');
  });

  it.each([
    [14, 30],
    [undefined, -220],
  ])('gains, with karat %s chosen, %d', (karat, expected) => {
    const portfolio = createPortfolio(
      {unitType: 'g', quantity: 10, karat: 24, pricePerUnit: 60},
      {unitType: 'g', quantity: 10, karat: 14, pricePerUnit: 35},
    );

    const sold = sellLots(portfolio, {
      unitType: 'g',
      quantity: 10,
      pricePerUnit: 38,
      karat,
    });

    expect(sold.sales[0].realizedGain).toBe(expected);
  });
});

describe('arithmetic', () => {
  it('leaves exactly 0 after 0.1 and 0.2 are sold from 0.3', () => {
    const sold = [0.1, 0.2].reduce(
      (portfolio, quantity) => sellLots(portfolio, {unitType: 'g', quantity}),
      createPortfolio({unitType: 'g', quantity: 0.3}),
    );

    expect(listRemainingQuantities(sold)).toEqual([0]);
  });

  it('does not round a unit price that came from a total', () => {
    const sold = [1, 1, 1].reduce(
      (portfolio, quantity) =>
        sellLots(portfolio, {unitType: 'g', quantity, pricePerUnit: 40}),
      createPortfolio({unitType: 'g', quantity: 3, pricePerUnit: 100 / 3}),
    );

    expect(computeTotals(sold).realizedGain).toBeCloseTo(20, 10);
  });

  it('refuses a remainder that a JSON number cannot hold', () => {
    const portfolio = createPortfolio({quantity: 1e9});

    expect(() => sellLots(portfolio, {quantity: 1e-8})).toThrow('tooPrecise');
  });

  it('keeps gift proceeds out of the gain', () => {
    const sold = sellLots(createPortfolio({}, {isGift: true}), {quantity: 2});

    expect(listClosedPositions(sold, IN_USD)).toMatchObject([
      {proceeds: 4200, giftProceeds: 2100, cost: 1800, gain: {amount: 300}},
    ]);
  });
});

describe('currency', () => {
  const rates = createEuroRates({'2024-01-15': 0.8, '2026-06-01': 0.5});
  const portfolio = createPortfolio({pricePerUnit: 1500});
  const order = {currency: 'EUR', pricePerUnit: 1300} as const;

  it("stores cost and gain in the sale's currency", () => {
    expect(sellLots(portfolio, order, rates).sales).toMatchObject([
      {currency: 'EUR', costBasis: 1200, realizedGain: 100},
    ]);
  });

  it('shows proceeds at the rate of the sale date', () => {
    const sold = sellLots(portfolio, order, rates);

    expect(listClosedPositions(sold, {currency: 'USD', rates})).toMatchObject([
      {proceeds: 2600, cost: 1500, gain: {amount: 1100}},
    ]);
  });

  it('corrects an estimated gain once the rate history arrives', () => {
    const sold = sellLots(portfolio, order, createEuroRates({}));

    expect(computeTotals(sold, 1800, 'EUR', rates).realizedGain).toBe(100);
  });

  it('refuses a sale whose cost no rate can convert', () => {
    expect(() => sellLots(portfolio, order)).toThrow('No exchange rate');
  });
});

describe('closed positions', () => {
  it('keeps a running total in the order of the sale dates', () => {
    const first = sellLots(createPortfolio({quantity: 2}), {
      soldAt: '2026-06-01',
    });
    const sold = sellLots(first, {soldAt: '2025-06-01', pricePerUnit: 1700});

    expect(listClosedPositions(sold, IN_USD)).toMatchObject([
      {sale: {id: 's1'}, runningGain: {amount: -100}},
      {sale: {id: 's0'}, runningGain: {amount: 200}},
    ]);
  });

  it('leaves a later sale on its lots when an earlier one is deleted', () => {
    const sold = sellLots(sellLots(createPortfolio({}, {pricePerUnit: 2000})));

    const restored = removeSale(sold, 's0');

    expect(listRemainingQuantities(restored)).toEqual([1, 0]);
    expect(restored.sales).toEqual([sold.sales[1]]);
  });
});

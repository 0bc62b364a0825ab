import type {Holding} from '../src/domain/portfolio/types';
import {createHoldingFixture} from './portfolioFixtures';
import {
  addPurchase,
  addSale,
  expectTotals,
  openPortfolio,
} from './portfolioSteps';
import {expect, test} from './support/fixtures';

const COINS = [
  {unitType: 'sovereign', karat: 22, firstPrice: 300},
  {unitType: 'krugerrand', karat: 22, firstPrice: 1250},
  {unitType: 'mapleLeaf', karat: 24, firstPrice: 1270},
  {unitType: 'halfSovereign', karat: 22, firstPrice: 155},
] as const;

/** One purchase a quarter since 2017, at rising prices. Every ninth is a gift. */
function createQuarterlyPurchase(index: number): Holding {
  const {unitType, karat, firstPrice} = COINS[index % COINS.length];
  const year = 2017 + Math.floor(index / 4);
  const month = String(1 + (index % 4) * 3).padStart(2, '0');
  return createHoldingFixture(`purchase-${index}`, {
    unitType,
    karat,
    quantity: 1 + (index % 3),
    pricePerUnit: (firstPrice * (100 + 2 * index)) / 100,
    purchasedAt: `${year}-${month}-15`,
    isGift: index % 9 === 4,
  });
}

// The expected figures were computed apart from the app, in exact fractions.
test('a coin collector with 40 purchases sells three times and undoes one sale', async ({
  app,
  page,
}) => {
  const holdings = Array.from({length: 37}, (_, index) =>
    createQuarterlyPurchase(index),
  );
  await openPortfolio(app, {holdings, sales: []});

  await test.step('add a forgotten purchase, a new one and a gift', async () => {
    await addPurchase(app, {
      unit: 'Sovereign',
      quantity: '2',
      price: '288.40',
      date: '2016-11-05',
    });
    await addPurchase(app, {
      unit: 'Britannia',
      quantity: '3',
      price: '2,074.99',
    });
    await addPurchase(app, {
      unit: 'Half Sovereign',
      quantity: '1',
      date: '2026-12-25',
    });

    await expect(page.getByText('46.18 troy oz fine gold')).toBeVisible();
    await expectTotals(page, {
      value: '$92,360.62',
      gifts: '$9,647.94',
      cost: '$71,191.37',
      unrealized: '▲ $11,521.31 (16.18%)',
    });
  });

  await test.step('sell some Sovereigns, every Krugerrand and some Maples', async () => {
    await addSale(app, {unit: 'Sovereign', quantity: '7', price: '476.50'});
    await expectTotals(page, {realized: '+$1,042.70', cost: '$68,898.57'});
    await addSale(app, {unit: 'Krugerrand', quantity: '18', price: '2040'});
    await addSale(app, {unit: 'Maple Leaf', quantity: '4', price: '1395.25'});
  });

  await test.step('find the same totals after a relaunch', async () => {
    await openPortfolio(app);

    await expectTotals(page, {
      value: '$45,064.74',
      gifts: '$5,647.94',
      cost: '$36,813.77',
      unrealized: '▲ $2,603.03 (7.07%)',
      realized: '+$7,178.90',
    });
  });

  await test.step('review the Krugerrand sale', async () => {
    await app.pressButton(/^Closed positions/);
    await app.pressButton(
      /^18 × Krugerrand.*\+\$5,940\.00, Total \+\$6,982\.70$/,
    );

    await expect(page.getByTestId('sale-gift-proceeds')).toHaveText(
      '$4,080.00',
    );
    await app.pressButton('Close');
  });

  await test.step('delete the sale of Maples', async () => {
    await app.pressButton(/^4 × Maple Leaf/);
    await app.pressButton('Delete sale');
    await app.pressButton('Delete');
    await app.pressButton('Back');

    await expectTotals(page, {
      value: '$53,064.74',
      cost: '$42,198.57',
      unrealized: '▲ $5,218.23 (12.37%)',
      realized: '+$6,982.70',
    });
  });
});

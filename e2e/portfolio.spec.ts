import {createHoldingFixture, SHOWCASE_PORTFOLIO} from './portfolioFixtures';
import {
  addPurchase,
  addSale,
  enterSale,
  expectTotals,
  openPortfolio,
} from './portfolioSteps';
import {expect, test} from './support/fixtures';

test('acceptance 1: a fresh install shows the empty state and Add', async ({
  app,
  page,
}) => {
  await openPortfolio(app);

  await expect(page.getByText('No holdings yet')).toBeVisible();
  await expect(app.getControl('button', 'Add purchase')).toBeVisible();
});

test('acceptance 2: 31.1034768 g of 18K is worth 1500.00', async ({
  app,
  page,
}) => {
  await openPortfolio(app);

  await addPurchase(app, {
    unit: 'Grams',
    quantity: '31.1034768',
    karat: '18K',
    price: '40',
  });

  await expectTotals(page, {value: '$1,500.00'});
});

test('acceptance 3: a sale consumes the oldest bars first', async ({
  app,
  page,
}) => {
  const unit = '1 oz bar';
  await openPortfolio(app);
  await addPurchase(app, {unit, quantity: '1', price: '2000'});
  await addPurchase(app, {
    unit,
    quantity: '2',
    price: '1800',
    date: '2025-03-03',
  });

  await addSale(app, {quantity: '2', price: '2100'});

  await expectTotals(page, {realized: '+$600.00', cost: '$2,000.00'});
  await expect(page.getByRole('button', {name: /^1 oz bar,/})).toHaveText(
    /1 × 24K.*\$2,000\.00\seach/,
  );
});

test('acceptance 4: selling more than is open is blocked', async ({
  app,
  page,
}) => {
  await openPortfolio(app);
  await addPurchase(app, {unit: 'Grams', quantity: '1', price: '60'});
  await enterSale(app, {quantity: '5', price: '64'});

  await app.pressButton('Confirm sale');

  await expect(page.getByText('Only 1 available')).toBeVisible();
  await openPortfolio(app);
  await expectTotals(page, {cost: '$60.00', realized: '$0.00'});
});

test('acceptance 5: a gift adds value and no unrealized gain', async ({
  app,
  page,
}) => {
  const unrealized = '▲ $200.00 (11.11%)';
  await openPortfolio(app, {
    holdings: [createHoldingFixture('bar')],
    sales: [],
  });
  await expectTotals(page, {value: '$2,000.00', unrealized});

  await addPurchase(app, {unit: 'Troy ounces', quantity: '1'});

  await expectTotals(page, {
    value: '$4,000.00',
    gifts: '$2,000.00',
    unrealized,
  });
});

test('acceptance 7: in airplane mode, prices are cached and a holding saves', async ({
  app,
  page,
  stub,
}) => {
  await openPortfolio(app, {
    holdings: [createHoldingFixture('bar')],
    sales: [],
  });
  await expect(page.getByRole('img', {name: /^Portfolio value/})).toBeVisible();
  await expectTotals(page, {value: '$2,000.00'});
  stub.setSwitches({fault: 'offline'});

  await openPortfolio(app, undefined, {network: 'offline'});
  await expect(page.getByText(/^Offline · updated 09:41/).last()).toBeVisible();
  await expectTotals(page, {value: '$2,000.00'});
  await addPurchase(app, {unit: 'Krugerrand', quantity: '1', price: '2050'});
  await openPortfolio(app, undefined, {network: 'offline'});

  await expectTotals(page, {value: '$4,000.00', cost: '$3,850.00'});
});

test('scrubbing the chart shows a date, and no amount while hidden', async ({
  app,
  page,
}) => {
  const callout = page.getByTestId('chart-callout');
  await openPortfolio(app, SHOWCASE_PORTFOLIO);
  await expect(page.getByRole('img', {name: /^Portfolio value/})).toBeVisible();
  await app.scrubChart(0.5);
  await expect(callout).toHaveText(/^\$[\d,.]+Aug \d+, 2024$/);
  await page.mouse.up();

  await app.pressButton('Hide amounts');
  await app.scrubChart(0.5);

  await expect(callout).toHaveText(/^HiddenAug \d+, 2024$/);
});

test.describe('at 00:30 in Hong Kong', () => {
  test.use({timezoneId: 'Asia/Hong_Kong'});

  test('the local date is valid, though it is tomorrow in UTC', async ({
    app,
    page,
  }) => {
    await page.clock.setSystemTime('2027-01-12T00:30:00+08:00');
    await openPortfolio(app);

    await addPurchase(app, {unit: 'Taels (HK)', quantity: '1', price: '2400'});

    await expect(
      page.getByRole('button', {name: /^Taels/}),
    ).toHaveAccessibleName(/Jan 12, 2027.*\$2,406\.74/);
  });
});

for (const timezoneId of ['Asia/Kolkata', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a picked date and a stored date show as the same day', async ({
      app,
      page,
    }) => {
      const date = '2026-08-15';
      const stored = createHoldingFixture('bar', {purchasedAt: date});
      await openPortfolio(app, {holdings: [stored], sales: []});

      await addPurchase(app, {
        unit: '1 oz bar',
        quantity: '1',
        price: '1',
        date,
      });

      await expect(
        page.getByRole('button', {name: /Aug 15, 2026/}),
      ).toHaveCount(2);
    });
  });
}

import type {Portfolio} from '../src/domain/portfolio/types';
import {createHoldingFixture, SHOWCASE_PORTFOLIO} from './portfolioFixtures';
import {
  addSale,
  enterPurchase,
  enterSale,
  openPortfolio,
} from './portfolioSteps';
import {expect, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

const SHOWCASE_FILE = JSON.stringify({version: 1, data: SHOWCASE_PORTFOLIO});

const VAULT_PORTFOLIO: Portfolio = {
  holdings: [
    createHoldingFixture('kilobars', {
      unitType: 'bar1kg',
      quantity: 1250,
      pricePerUnit: 61234.56,
      note: 'Allocated account, vault 4, shelf 12, serial numbers on the bar list',
    }),
    createHoldingFixture('scrap', {
      unitType: 'tael',
      quantity: 12345.6789,
      karat: 22,
      pricePerUnit: 2300,
    }),
  ],
  sales: [],
};

test('overview', async ({app, page}) => {
  await openPortfolio(app, SHOWCASE_PORTFOLIO);
  await expect(page.getByRole('img', {name: /^Portfolio value/})).toBeVisible();
  await app.captureScreenshot('portfolio');
  await app.scrubChart(0.6);
  await app.captureScreenshot('portfolio-scrub');
  await page.mouse.up();
  await app.scrollBy(600);
  await app.captureScreenshot('portfolio-holdings');
  await app.scrollBy(-600);
  await app.pressButton('Hide amounts');
  await app.captureScreenshot('portfolio-hidden');
});

test('empty, and a first purchase', async ({app}) => {
  await openPortfolio(app, undefined, {storage: 'full'});
  await app.captureScreenshot('portfolio-empty');
  await app.pressButton('Add purchase');
  await app.pressButton('Save');
  await app.captureScreenshot('portfolio-editor-errors');
  await app.pressButton(/^Unit,/);
  await app.scrollBy(400);
  await app.captureScreenshot('portfolio-editor-units');
  await app.chooseRadio('Troy ounces');
  await app.pressButton('Close');
  await enterPurchase(app, {unit: 'Sovereign', quantity: '4', price: '1045'});
  await app.captureScreenshot('portfolio-editor');
  await app.pressButton('Save');
  await app.captureScreenshot('portfolio-editor-failed');
  await app.pressButton('Close');
  await app.captureScreenshot('portfolio-editor-discard');
});

test('a holding that a sale consumed', async ({app}) => {
  await openPortfolio(app, SHOWCASE_PORTFOLIO);
  await app.pressButton(/Mar 4, 2022/);
  await app.captureScreenshot('portfolio-editor-locked');
  await app.scrollBy(900);
  await app.captureScreenshot('portfolio-editor-locked-end');
});

test('sell', async ({app}) => {
  await openPortfolio(app, SHOWCASE_PORTFOLIO);
  await enterSale(app, {quantity: '3', price: '4200'});
  await app.captureScreenshot('portfolio-sell');
  await app.pressButton('Sell all');
  await app.scrollBy(600);
  await app.captureScreenshot('portfolio-sell-gift');
  await app.fillField('Quantity', '9');
  await app.captureScreenshot('portfolio-sell-oversold');
});

test('closed positions', async ({app}) => {
  await openPortfolio(app, SHOWCASE_PORTFOLIO);
  await app.pressButton(/^Closed positions/);
  await app.captureScreenshot('portfolio-closed');
  await app.pressButton(/Aug 3, 2026/);
  await app.captureScreenshot('portfolio-closed-sale');
  await app.pressButton('Delete sale');
  await app.captureScreenshot('portfolio-closed-delete');
});

for (const [currency, locale] of [
  ['INR', 'en-IN'],
  ['JPY', 'ja-JP'],
]) {
  test(`long amounts in ${currency}`, async ({app, page}) => {
    await openPortfolio(app, VAULT_PORTFOLIO, {currency, locale});
    await expect(page.getByRole('img', {name: /^Portfolio/})).toBeVisible();
    await app.captureScreenshot(`portfolio-${currency.toLowerCase()}`);
    await enterSale(app, {
      unit: 'Taels (HK)',
      quantity: '12000',
      price: '765432',
    });
    await app.captureScreenshot(`portfolio-${currency.toLowerCase()}-sell`);
  });
}

test('no sales', async ({app}) => {
  await openPortfolio(app, VAULT_PORTFOLIO);
  await app.pressButton(/^Closed positions/);
  await app.captureScreenshot('portfolio-closed-empty');
});

test('everything sold', async ({app}) => {
  await openPortfolio(app, {
    holdings: [createHoldingFixture('bar')],
    sales: [],
  });
  await addSale(app, {quantity: '1', price: '4200'});
  await app.captureScreenshot('portfolio-sold-out');
});

test('loading prices', async ({app, stub}) => {
  stub.setSwitches({delayMs: 9000});
  await openPortfolio(app, SHOWCASE_PORTFOLIO);
  await app.captureScreenshot('portfolio-loading');
});

test('offline without a cache', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'offline'});
  await openPortfolio(app, SHOWCASE_PORTFOLIO, {network: 'offline'});
  await expect(page.getByText(/^No gold price yet/)).toBeVisible();
  await app.captureScreenshot('portfolio-offline-uncached');
});

test('offline with a cache and estimated rates', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'error', match: '/fx/history'});
  await openPortfolio(app, SHOWCASE_PORTFOLIO, {currency: 'EUR'});
  await expect(page.getByRole('img', {name: /^Portfolio value/})).toBeVisible();
  await expect(page.getByTestId('portfolio-value')).toContainText('€');
  stub.setSwitches({fault: 'offline'});
  await openPortfolio(app, undefined, {currency: 'EUR', network: 'offline'});
  await expect(page.getByRole('img', {name: /^Portfolio value/})).toBeVisible();
  await app.captureScreenshot('portfolio-offline');
});

test('recovered', async ({app}) => {
  await app.seedFiles({
    'documents/portfolio.1.json': SHOWCASE_FILE,
    'documents/portfolio.2.json': SHOWCASE_FILE.slice(0, 200),
  });
  await openPortfolio(app);
  await app.captureScreenshot('portfolio-recovered');
});

test('unreadable', async ({app}) => {
  await app.seedFiles({'documents/portfolio.1.json': '{"version":1,"da'});
  await openPortfolio(app);
  await app.captureScreenshot('portfolio-unreadable');
  await app.pressButton('Start again');
  await app.captureScreenshot('portfolio-restart');
});

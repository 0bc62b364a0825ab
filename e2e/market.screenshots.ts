import {expect, NOW, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

test('market, from top to bottom', async ({app}) => {
  await app.launch({entitlement: 'premium'});
  await expect(app.getChart()).toBeVisible();
  await app.captureScreenshot('market');
  for (const part of [2, 3, 4]) {
    await app.scrollBy(620);
    await app.captureScreenshot(`market-${part}`);
  }
});

test('market for a free user', async ({app}) => {
  await app.launch();
  await expect(app.getChart()).toBeVisible();
  await app.scrollBy(2000);
  await app.captureScreenshot('market-locked');
});

test('chart ranges and styles', async ({app}) => {
  await app.launch();
  for (const range of ['1D', '5D', '1M', 'MAX']) {
    await app.chooseRadio(range);
    await expect(app.getChart()).toBeVisible();
    await app.captureScreenshot(`market-range-${range}`);
  }
  await app.chooseRadio('1Y');
  await app.chooseRadio('Dots');
  await app.scrubChart(0.4);
  await app.captureScreenshot('market-dots-scrub');
});

test('market sheets', async ({app}) => {
  await app.launch();
  await app.pressButton(/^Sentiment,/);
  await app.captureScreenshot('market-sentiment');
  await app.pressButton('Close');
  await app.pressButton(/^Currency and unit/);
  await app.captureScreenshot('market-display-picker');
});

test('market with long amounts', async ({app}) => {
  await app.launch({entitlement: 'premium', locale: 'en-IN', currency: 'INR'});
  await app.selectOption('Currency and unit', 'Kilogram');
  await expect(app.getChart()).toBeVisible();
  await app.captureScreenshot('market-long');
  await app.scrollBy(1300);
  await app.captureScreenshot('market-long-2');
});

test('market while loading', async ({app, stub}) => {
  stub.setSwitches({delayMs: 8000});
  await app.launch();
  await app.captureScreenshot('market-loading');
});

test('market offline', async ({app, stub, page}) => {
  stub.setSwitches({fault: 'offline'});
  await app.launch({network: 'offline'});
  await expect(page.getByText('No price yet')).toBeVisible();
  await app.captureScreenshot('market-offline-empty');
  stub.setSwitches({fault: 'error', match: 'candles'});
  await app.launch();
  await expect(page.getByText('Chart unavailable').first()).toBeVisible();
  await app.captureScreenshot('market-chart-error');
  stub.setSwitches();
  await app.launch();
  await expect(app.getChart()).toBeVisible();
  stub.setSwitches({fault: 'offline'});
  await page.clock.fastForward('29:00');
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await app.captureScreenshot('market-offline-cached');
});

test('market closed', async ({app, stub, page}) => {
  stub.market.hours = {isOpen: false, nextChangeAt: NOW + 29_940_000};
  stub.market.setQuote('XAU', {ts: NOW - 3_600_000});
  await app.launch();
  await expect(page.getByText(/^Market closed/)).toBeVisible();
  await app.captureScreenshot('market-closed');
});

test('fullscreen chart', async ({app, page}) => {
  await app.launch();
  await expect(app.getChart()).toBeVisible();
  const {width, height} = page.viewportSize()!;
  await page.setViewportSize({width: height, height: width});
  await expect(page.getByTestId('fullscreen-chart')).toBeVisible();
  await app.scrubChart(0.35);
  await app.captureScreenshot('fullscreen-chart');
});

test('instrument', async ({app}) => {
  await app.launch({entitlement: 'premium'});
  await app.pressButton(/^GLD,/);
  await app.captureScreenshot('instrument-etf');
  await app.pressButton('Back');
  await app.pressButton(/^Gold Apr 2027,/);
  await app.captureScreenshot('instrument-future');
});

test('ratios', async ({app}) => {
  await app.launch({entitlement: 'premium'});
  await app.pressButton(/^Gold \/ Silver,/);
  await app.captureScreenshot('ratios-gold-silver');
  await app.chooseRadio('BTC/Gold');
  await app.captureScreenshot('ratios-bitcoin');
  await app.chooseRadio('Real rate');
  await app.chooseRadio('MAX');
  await app.captureScreenshot('ratios-real-rate');
});

test('ratios for a free user', async ({app}) => {
  await app.launch();
  await app.pressButton(/^Gold \/ Silver,/);
  await app.chooseRadio('Real rate');
  await app.captureScreenshot('ratios-locked');
});

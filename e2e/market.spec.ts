import {expect, NOW, test} from './support/fixtures';

const LANDSCAPE = {width: 844, height: 390};
const PORTRAIT = {width: 390, height: 844};
const CALLOUT_DATE = /[A-Z][a-z]{2} \d{1,2}, \d{4}/;

test('acceptance 6: switching to EUR shows 0.9 times the USD spot', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(page.getByTestId('spot-price')).toHaveText('$2,000.00');

  await app.selectOption('Currency and unit', 'EUR');

  await expect(page.getByTestId('spot-price')).toHaveText('€1,800.00');
  await expect(app.getControl('button', /^GLD,/)).toContainText('€165.19');
  await expect(page.getByText('$')).toHaveCount(0);
});

test('acceptance 7: an offline relaunch shows cached prices under the banner', async ({
  app,
  page,
  stub,
}) => {
  await app.launch();
  await expect(page.getByTestId('spot-price')).toBeVisible();
  await expect(app.getChart()).toBeVisible();
  stub.setSwitches({fault: 'offline'});

  await app.launch({network: 'offline'});

  await expect(page.getByTestId('spot-price')).toHaveText('$2,000.00');
  await expect(page.getByText('Offline · updated 09:41')).toBeVisible();
  await expect(app.getChart()).toBeVisible();
});

test('acceptance 10: rotating opens fullscreen, and a drag shows a dated callout above the finger', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(app.getChart()).toBeVisible();

  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByTestId('fullscreen-chart')).toBeVisible();
  const finger = await app.scrubChart(0.4);

  const callout = page.getByTestId('chart-callout');
  await expect(callout).toContainText(CALLOUT_DATE);
  await expect(async () => {
    const box = (await callout.boundingBox())!;
    expect(box.y + box.height).toBeLessThan(finger.y);
    expect(Math.abs(box.x + box.width / 2 - finger.x)).toBeLessThan(10);
  }).toPass();
});

test('acceptance 11: Pulse names the record after an all-time high close', async ({
  app,
  page,
  stub,
}) => {
  const history = stub.market.getCandles('XAU', 'MAX')!;
  const recordClose = {t: Date.parse('2027-01-11'), c: 2500};
  stub.market.setHistory('XAU', [...history, recordClose]);
  stub.market.setQuote('XAU', {price: 2500, high: 2500});

  await app.launch();

  await expect(
    page.getByText('Gold set a new record at $2,500.00.'),
  ).toBeVisible();
});

test('fullscreen keeps the range and style of Market', async ({app, page}) => {
  await app.launch();
  await app.chooseRadio('5Y');
  await app.chooseRadio('Dots');

  await page.setViewportSize(LANDSCAPE);

  const fullscreen = page.getByTestId('fullscreen-chart');
  await expect(fullscreen.getByRole('radio', {name: '5Y'})).toBeChecked();
  await expect(fullscreen.getByTestId('chart-dots')).toHaveCount(1);
});

test('rotating back to portrait closes fullscreen', async ({app, page}) => {
  await app.launch();
  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByTestId('fullscreen-chart')).toBeVisible();

  await page.setViewportSize(PORTRAIT);

  await expect(page.getByTestId('fullscreen-chart')).toHaveCount(0);
});

test('rotating on another tab does not open fullscreen', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Signals');

  await page.setViewportSize(LANDSCAPE);

  await app.pressButton('See all');
  await expect(page.getByTestId('fullscreen-chart')).toHaveCount(0);
});

for (const ratio of [0.01, 0.99]) {
  test(`the callout stays inside the screen at ${ratio} of the width`, async ({
    app,
    page,
  }) => {
    await app.launch();

    await app.scrubChart(ratio);

    await expect(page.getByTestId('chart-callout')).toBeInViewport({ratio: 1});
  });
}

test('a vertical swipe on the chart scrolls the page', async ({app, page}) => {
  await app.launch();
  const chartBox = (await app.getChart().boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const x = chartBox.x + 100;
  const y = chartBox.y + 200;

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x, y}],
  });
  for (const distance of [20, 60, 120, 180]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x, y: y - distance}],
    });
  }

  await expect
    .poll(async () => (await app.getChart().boundingBox())!.y)
    .toBeLessThan(chartBox.y - 50);
  await expect(page.getByTestId('chart-callout')).toHaveCount(0);
});

test('the currency and the price unit survive a relaunch', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.selectOption('Currency and unit', 'GBP');
  await app.selectOption('Currency and unit', 'Gram');
  await app.chooseRadio('5Y');
  await expect(app.getChart()).toHaveAccessibleName(/2022/);

  await app.launch();

  await expect(page.getByTestId('spot-price')).toHaveText('£50.16');
});

test('an investor in EUR keeps a correct price on a bad connection', async ({
  app,
  page,
  stub,
}) => {
  const price = page.getByTestId('spot-price');
  const banner = page.getByText(/^Offline · updated/);

  await test.step('a slow first launch shows skeletons, then the price', async () => {
    stub.setSwitches({delayMs: 1000});
    await app.launch({currency: 'EUR', locale: 'de-DE'});
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await expect(price).toHaveText('1.800,00 €');
  });

  for (const fault of ['error', 'empty'] as const) {
    await test.step(`after an ${fault} reply, the price stays under the banner`, async () => {
      stub.setSwitches({fault});
      await page.clock.fastForward(30_000);
      await expect(banner).toBeVisible();
      await expect(price).toHaveText('1.800,00 €');
      stub.setSwitches();
      await page.clock.fastForward(30_000);
      await expect(banner).toHaveCount(0);
    });
  }

  await test.step('the next good poll brings the new price', async () => {
    stub.market.setQuote('XAU', {price: 2010, ts: NOW + 120_000});
    await page.clock.fastForward(30_000);
    await expect(price).toHaveText('1.809,00 €');
  });
});

import type {AppDriver} from './support/AppDriver';
import {expect, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

async function openWhatIf(app: AppDriver, parameters = {}): Promise<void> {
  await app.launch({entitlement: 'premium', ...parameters});
  await app.openTab('What-If');
}

test('what-if results', async ({app, page}) => {
  await openWhatIf(app);
  await expect(page.getByTestId('legend-GLD')).toContainText('a year');
  await app.captureScreenshot('what-if');

  await app.chooseRadio('Monthly (DCA)');
  await app.chooseRadio('20Y');
  await app.getControl('checkbox', 'IAU').click();
  await app.getControl('checkbox', 'SGOL').click();
  await expect(page.getByTestId('legend-SGOL')).toContainText('History starts');
  await app.scrubChart(0.6);
  await app.captureScreenshot('what-if-callout');
  await page.mouse.up();
  await app.scrollBy(2000);
  await app.captureScreenshot('what-if-details');
});

test('what-if long amounts', async ({app, page}) => {
  await openWhatIf(app, {locale: 'en-IN', currency: 'INR'});
  await app.fillField('If I had put', '5,00,00,000');
  await app.pickDate('Into gold on', '1975-01-02');
  await expect(page.getByTestId('legend-SPX')).toContainText('a year');
  await app.captureScreenshot('what-if-inr');
  await app.scrollBy(2000);
  await app.captureScreenshot('what-if-inr-details');
});

test('what-if estimated', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'error', match: '/fx/history'});
  await openWhatIf(app, {currency: 'JPY'});
  await app.fillField('If I had put', '9000000000');
  await expect(page.getByText('Worth today · estimated')).toBeVisible();
  await app.scrollBy(200);
  await app.captureScreenshot('what-if-jpy-estimated');
});

test('what-if invalid input', async ({app, page}) => {
  await openWhatIf(app, {currency: 'EUR'});
  await app.fillField('If I had put', '1,2,3');
  await expect(page.getByTestId('legend-GLD')).toContainText('a year');
  await app.captureScreenshot('what-if-invalid');

  await app.fillField('If I had put', '10000');
  await app.pickDate('Into gold on', '1980-01-21');
  await expect(page.getByText('No prices that far back')).toBeVisible();
  await app.captureScreenshot('what-if-early-start');
});

test('what-if loading', async ({app, page, stub}) => {
  stub.setSwitches({delayMs: 9000, match: '/candles'});
  await openWhatIf(app);
  await expect(page.getByTestId('legend-XAU')).toBeVisible();
  await app.captureScreenshot('what-if-loading');
});

test('what-if error', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'error', match: '/candles'});
  await openWhatIf(app);
  await expect(page.getByText('History could not be loaded')).toBeVisible();
  await app.captureScreenshot('what-if-error');
});

test('what-if offline with a cache', async ({app, page, stub}) => {
  await openWhatIf(app);
  await expect(page.getByTestId('legend-GLD')).toContainText('a year');
  stub.setSwitches({fault: 'offline'});
  await openWhatIf(app, {network: 'offline'});
  await app.getControl('checkbox', 'IAU').click();
  await expect(page.getByTestId('legend-IAU')).toContainText('not saved');
  await app.scrollBy(160);
  await app.captureScreenshot('what-if-offline');
});

test('what-if offline without a cache', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'offline'});
  await openWhatIf(app, {network: 'offline'});
  await expect(page.getByText('History not saved')).toBeVisible();
  await app.captureScreenshot('what-if-offline-empty');
});

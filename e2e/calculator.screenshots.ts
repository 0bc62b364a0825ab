import type {AppDriver} from './support/AppDriver';
import {expect, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

async function openCalculator(app: AppDriver, parameters = {}): Promise<void> {
  await app.launch({entitlement: 'premium', ...parameters});
  await app.openTab('Calculator');
}

test('calculator results', async ({app, page}) => {
  await openCalculator(app);
  await app.fillField('Weight', '12.5');
  await app.chooseRadio('22K');
  await expect(page.getByTestId('calculator-result')).toHaveText('$1,554.03');
  await app.captureScreenshot('calculator');

  await app.fillField('Weight', '1,2,3');
  await app.captureScreenshot('calculator-invalid');

  await app.pressButton(/^Unit,/);
  await app.captureScreenshot('calculator-units');
});

test('calculator selling in rupees', async ({app, page}) => {
  await openCalculator(app, {locale: 'en-IN', currency: 'INR'});
  await app.fillField('Weight', '850');
  await app.selectOption('Unit', 'Tolas');
  await app.pressButton('Adjust, Off');
  await app.chooseRadio('Selling');
  await app.fillField('Local premium', '6');
  await app.fillField('Making charge', '12.5');
  await app.fillField('Tax', '3');
  await expect(page.getByText('Tax 3%')).toBeVisible();
  await app.scrollBy(160);
  await app.captureScreenshot('calculator-selling');
});

test('calculator scrap in yen', async ({app, page}) => {
  await openCalculator(app, {currency: 'JPY'});
  await app.chooseRadio('Value to weight');
  await app.fillField('Value', '9000000000');
  await app.selectOption('Unit', 'Taels (HK)');
  await app.pressButton('Adjust, Off');
  await app.chooseRadio('Scrap');
  await app.fillField('Payout', '85');
  await expect(page.getByText('Paying 85% of melt')).toBeVisible();
  await app.captureScreenshot('calculator-scrap');
});

test('calculator loading', async ({app, stub}) => {
  stub.setSwitches({delayMs: 9000, match: '/quotes'});
  await openCalculator(app);
  await expect(app.getControl('textbox', 'Weight')).toBeVisible();
  await app.captureScreenshot('calculator-loading');
});

test('calculator error', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'error'});
  await openCalculator(app);
  await expect(page.getByText('No gold price yet').last()).toBeVisible();
  await app.captureScreenshot('calculator-error');
});

test('calculator offline with a cache', async ({app, page, stub}) => {
  await openCalculator(app);
  await expect(page.getByTestId('calculator-result')).toHaveText('$135.62');
  stub.setSwitches({fault: 'offline'});
  await openCalculator(app, {network: 'offline'});
  await expect(page.getByTestId('calculator-result')).toHaveText('$135.62');
  await app.captureScreenshot('calculator-offline');
});

test('calculator offline without a cache', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'offline'});
  await openCalculator(app, {network: 'offline'});
  await expect(page.getByText('No gold price yet').last()).toBeVisible();
  await app.captureScreenshot('calculator-offline-empty');
});

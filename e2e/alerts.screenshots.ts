import {type AlertTarget, createAlert} from '../src/domain/alerts';
import {expect, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

const TARGETS: AlertTarget[] = [
  {direction: 'above', targetPrice: 4500, currency: 'USD', priceUnit: 'oz'},
  {direction: 'above', targetPrice: 4200, currency: 'USD', priceUnit: 'oz'},
  {direction: 'below', targetPrice: 115, currency: 'EUR', priceUnit: 'g'},
  {direction: 'above', targetPrice: 15e6, currency: 'INR', priceUnit: 'kg'},
];

const ALERTS = TARGETS.map((target, index) =>
  createAlert(String(index), target, undefined),
);

test('alerts', async ({app, page}) => {
  await app.seedDocuments({alerts: ALERTS});
  await app.launch({push: 'granted'});
  await expect(page.getByText('Gold rose to $4,200.00')).toBeVisible();
  await app.captureScreenshot('alerts-banner');
  await app.pressButton('Dismiss alert');
  await app.pressButton('Price alerts');
  await app.captureScreenshot('alerts');
  await app.pressButton(/^€115.00/);
  await app.captureScreenshot('alerts-edit');
});

test('a new alert', async ({app, page}) => {
  await app.launch();
  await app.pressButton('Price alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await app.captureScreenshot('alerts-empty');
  await app.pressButton('New alert');
  await app.pressButton('+1%');
  await app.captureScreenshot('alerts-new');
  await app.chooseRadio('Below');
  await app.pressButton('Save alert');
  await app.captureScreenshot('alerts-new-error');
});

test('alerts offline, with permission refused', async ({app, page, stub}) => {
  stub.setSwitches({fault: 'offline'});
  await app.seedDocuments({alerts: ALERTS});
  await app.launch({push: 'denied', network: 'offline', locale: 'en-IN'});
  await app.pressButton('Price alerts');
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await app.captureScreenshot('alerts-offline-denied');
});

test('unreadable alerts', async ({app, page}) => {
  await app.seedFiles({'documents/alerts.1.json': '{"version":2}'});
  await app.launch();
  await app.pressButton('Price alerts');
  await expect(page.getByText(/could not be opened/)).toBeVisible();
  await app.captureScreenshot('alerts-unreadable');
});

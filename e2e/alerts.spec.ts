import {QUOTE_POLL_INTERVAL_MS} from '../src/api/marketApi';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

async function addAlert(app: AppDriver, price: string): Promise<void> {
  await app.pressButton('Price alerts');
  await app.pressButton('New alert');
  await app.fillField('Price', price);
  await app.pressButton('Save alert');
  await expect(app.getControl('button', /% away$/)).toBeVisible();
}

test('an alert fires, and its banner opens Market', async ({
  app,
  page,
  stub,
}) => {
  await app.launch();
  await addAlert(app, '2050');

  stub.market.setQuote('XAU', {price: 2061.5});
  await page.clock.fastForward(QUOTE_POLL_INTERVAL_MS);
  await app.pressButton(/^Gold rose to \$2,050.00, \$2,061.50 per troy oz/);

  await expect(page.getByTestId('spot-price')).toBeVisible();
  await expect(page.getByTestId('spot-price')).toHaveText('$2,061.50');
});

test('an alert shows in the app when permission is refused', async ({
  app,
  page,
  stub,
}) => {
  await app.launch({push: 'denied'});
  await addAlert(app, '1950');

  stub.market.setQuote('XAU', {price: 1940});
  await page.clock.fastForward(QUOTE_POLL_INTERVAL_MS);

  await expect(page.getByText('Gold fell to $1,950.00')).toBeVisible();
  await expect(app.getControl('button', 'Open settings')).toBeVisible();
});

test('a scripted push message is a banner', async ({app, page}) => {
  await app.launch({pushMessage: 'received'});

  await expect(page.getByText('Gold is on the move')).toBeVisible();
});

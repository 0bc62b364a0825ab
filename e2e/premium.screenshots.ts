import {expect, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

const PAYWALL_STATES = [
  {name: 'paywall', plans: 'succeed', text: 'Save 49%'},
  {name: 'paywall-loading', plans: 'timeout', text: 'Restore'},
  {name: 'paywall-unavailable', plans: 'fail', text: 'Plans are unavailable'},
];

for (const {name, plans, text} of PAYWALL_STATES) {
  test(name, async ({app, page}) => {
    await app.launch({plans});
    await app.openTab('Portfolio, premium');
    await expect(page.getByText(text)).toBeVisible();
    await app.captureScreenshot(name);
  });
}

for (const purchase of ['cancel', 'pending', 'fail']) {
  test(`paywall after the outcome ${purchase}`, async ({app, page}) => {
    await app.launch({purchase});
    await app.openTab('Portfolio, premium');
    await app.chooseRadio(/^Monthly/);
    await app.pressButton('Purchase for $4.99');
    await expect(page.getByRole('alert')).toBeVisible();
    await app.captureScreenshot(`paywall-${purchase}`);
  });
}

test('locked cards and tabs', async ({app}) => {
  await app.launch();
  await app.getControl('button', /^Unlock /).scrollIntoViewIfNeeded();
  await app.captureScreenshot('premium-locked-cards');
});

test('a premium tab after a failed check', async ({app, page}) => {
  await app.launch({entitlementCheck: 'timeout'});
  await app.openTab('Portfolio');
  await app.captureScreenshot('premium-checking');
  await expect(page.getByText('This is part of Premium')).toBeVisible();
  await app.captureScreenshot('premium-locked-tab');
});

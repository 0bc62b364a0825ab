import {expect, test} from './support/fixtures';

test('settings', async ({app, page}) => {
  await app.launch({entitlement: 'premium'});
  await app.openTab('Settings');
  await expect(page.getByText('Premium · Yearly')).toBeVisible();
  await app.captureScreenshot('settings');
  await app.pressButton(/^Currency,/);
  await app.captureScreenshot('settings-currency');
});

test('settings of a free user', async ({app, page}) => {
  await app.launch();
  await app.openTab('Settings');
  await expect(page.getByText('Get Premium')).toBeVisible();
  await app.captureScreenshot('settings-free');
  await app.pressButton('Restore purchases');
  await app.scrollBy(1000);
  await app.captureScreenshot('settings-nothing-to-restore');
});

for (const [name, title] of [
  ['privacy', 'Privacy'],
  ['terms', 'Terms of use'],
  ['data-sources', 'Data sources'],
]) {
  test(title, async ({app}) => {
    await app.launch();
    await app.openTab('Settings');
    await app.pressButton(title);
    await expect(app.getControl('heading', title)).toBeVisible();
    await app.captureScreenshot(`settings-${name}`);
  });
}

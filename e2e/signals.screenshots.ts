import {expect, test} from './support/fixtures';

test('signals', async ({app, page}) => {
  await page.route('https://news.example/**', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<body style="font: 17px/1.5 serif; margin: 24px; background: white"><h1>Gold extends gains</h1><p>The publisher page appears here.</p>',
    }),
  );
  await app.launch();
  await app.openTab('Signals');
  await expect(page.getByText('62%')).toBeVisible();
  await app.captureScreenshot('signals');
  await app.pressButton('See all');
  await app.captureScreenshot('signals-odds');
  await app.pressButton('Back');
  await app.getControl('link', /^Gold extends/).click();
  await app.captureScreenshot('signals-article');
});

for (const [name, switches] of [
  ['loading', {delayMs: 8000}],
  ['error', {fault: 'error'}],
  ['empty', {fault: 'empty'}],
] as const) {
  test(`signals: ${name}`, async ({app, stub}) => {
    stub.setSwitches(switches);
    await app.launch();
    await app.openTab('Signals');
    await app.captureScreenshot(`signals-${name}`);
  });
}

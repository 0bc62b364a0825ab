import {expect, SHOWCASE_SPOT, test} from './support/fixtures';

test.use({spot: SHOWCASE_SPOT});

test('market', async ({app, page}) => {
  await app.launch();
  await expect(app.getChart()).toBeVisible();
  await app.scrubChart(0.4);
  await expect(page.getByTestId('chart-callout')).toBeVisible();
  await app.captureScreenshot('market');
});

import type {Page} from '@playwright/test';

import {PORTFOLIO} from '../__tests__/transfer/support';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {chooseFile, exportFile, openImport} from './transferSteps';

const PREMIUM = {entitlement: 'premium'};

async function deleteAllData(app: AppDriver, page: Page): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
}

/** 1.5 oz of 24K, and a gift of 31.103 g of 18K, at 2000 USD. */
async function expectSeededTotals(app: AppDriver, page: Page): Promise<void> {
  await app.openTab('Portfolio');
  await expect(page.getByTestId('portfolio-value')).toHaveText('$4,499.98');
  await expect(page.getByTestId('portfolio-cost')).toHaveText(/^\$2,700/);
  await expect(page.getByTestId('portfolio-realized')).toHaveText(/^-\$50/);
}

test('acceptance 12: delete-all empties Portfolio and Sales', async ({
  app,
  page,
}) => {
  await app.seedDocuments({portfolio: PORTFOLIO});
  await app.launch(PREMIUM);
  await expectSeededTotals(app, page);

  await deleteAllData(app, page);

  await app.openTab('Portfolio');
  await expect(page.getByText('No holdings yet')).toBeVisible();
  await expect(page.getByTestId('portfolio-realized')).toBeHidden();
  await app.launch(PREMIUM);
  await app.openTab('Portfolio');
  await expect(page.getByText('No holdings yet')).toBeVisible();
});

test('a backup restores identical records and totals after delete-all', async ({
  app,
  page,
}) => {
  await app.seedDocuments({portfolio: PORTFOLIO});
  await app.launch(PREMIUM);
  await expectSeededTotals(app, page);
  const backup = await exportFile(app, page, 'Backup');
  await deleteAllData(app, page);

  await openImport(app);
  await chooseFile(app, page, backup);
  await app.pressButton('Restore backup');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await app.launch(PREMIUM);
  await expectSeededTotals(app, page);
  const {holdings, sales} = JSON.parse(
    (await exportFile(app, page, 'Backup')).text,
  );
  expect({holdings, sales}).toEqual(PORTFOLIO);
});

test('a spreadsheet imports once, after its date order is chosen', async ({
  app,
  page,
}) => {
  const file = {
    name: 'gold.csv',
    text: 'Mein Gold\r\n\r\nDate;Weight;Karat;Total\r\n01.02.2020;31,1034768 g;18K;1.200,00 US$\r\n',
  };
  async function openFile(): Promise<void> {
    await openImport(app);
    await chooseFile(app, page, file);
    await app.pressButton(/^Which date/);
    await app.chooseRadio('Feb 1, 2020');
  }
  await app.launch(PREMIUM);

  await openFile();
  await app.pressButton('Add 1 holding');
  await app.pressButton('Done');

  await app.openTab('Portfolio');
  await expect(page.getByTestId('portfolio-value')).toHaveText('$1,500.00');
  await openFile();
  await expect(page.getByText(/nothing new to add/)).toBeVisible();
});

import {PORTFOLIO} from '../__tests__/transfer/support';
import {encodeBackup} from '../src/domain/transfer/backup';
import {expect, NOW, test} from './support/fixtures';
import {chooseFile, openImport} from './transferSteps';

const HEADER = 'Date,Item,Quantity,Unit,Karat,Unit price,Gift';

const BACKUP = {
  name: 'troyline-backup-2027-01-11.json',
  text: encodeBackup({exportedAt: NOW, portfolio: PORTFOLIO}),
};

const SPREADSHEETS = {
  preview: [
    `${HEADER},Remaining,Dealer`,
    '2020-03-15,,2,oz,24K,US$1800,no,2,',
    '14 Feb 2021,Wedding set,12.5,tola,22K,"₹54,200.00",no,10,Zaveri',
    '2022-06-30,,3,Krugerrand,,€1795.50,no,3,',
    '2023-09-18,From Grandma,8.4,g,18K,,yes,8.4,',
    '2025-01-20,Vault,2,1 kg bar,,"JPY 13,650,000,000",no,2,',
    'Total,,,,,,,,',
  ],
  questions: ['Date,Weight (g),Price', '01/02/2024,31.103,$2150'],
  errors: [
    HEADER,
    '2020-03-15,Ring,ten,g,18K,€41,no',
    '2031-02-14,Chain,12.5,gr,22K,€52,no',
    '2022-06-30,Coin,1,Krugerrand,24K,,no',
  ],
};

test('export and delete all', async ({app, page}) => {
  await app.seedDocuments({portfolio: PORTFOLIO});
  await app.launch();
  await app.openTab('Settings');
  await page.getByText(/Export is your backup/).scrollIntoViewIfNeeded();
  await app.captureScreenshot('settings-data');
  await app.pressButton('Export');
  await app.captureScreenshot('export');
  await app.pressButton('Close');
  await app.pressButton('Delete all data');
  await app.captureScreenshot('delete-all');
  await app.pressButton('Delete everything');
  await app.pressButton('Export');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await app.captureScreenshot('export-empty');
});

test('backup import', async ({app, page}) => {
  await app.seedDocuments({portfolio: PORTFOLIO});
  await app.launch();
  await openImport(app);
  await app.captureScreenshot('import');
  await chooseFile(app, page, {name: 'gold.xlsx', text: 'PK\0'});
  await expect(page.getByText(/not UTF-8/)).toBeVisible();
  await app.captureScreenshot('import-refused');
  await chooseFile(app, page, BACKUP);
  await app.captureScreenshot('import-backup');
  await app.pressButton('Replace with this backup');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await app.captureScreenshot('import-done');
});

test('spreadsheet import', async ({app, page}) => {
  await app.seedDocuments({portfolio: PORTFOLIO});
  await app.launch();
  await openImport(app);
  for (const [state, lines] of Object.entries(SPREADSHEETS)) {
    const name = `my-gold-${state}.csv`;
    await chooseFile(app, page, {name, text: lines.join('\n')});
    await expect(page.getByText(name)).toBeVisible();
    await app.captureScreenshot(`import-${state}`);
  }
});

test('crash', async ({app, page}) => {
  await app.seedDocuments({portfolio: PORTFOLIO});
  await app.launch({entitlement: 'premium'});
  await expect(app.getChart()).toBeVisible();
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      value: undefined,
    }),
  );
  // The next poll renders a price, which now throws.
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScreenshot('crash');
});

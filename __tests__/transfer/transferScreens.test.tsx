import {screen} from '@testing-library/react-native';

import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {EMPTY_PORTFOLIO} from '../../src/domain/portfolio/holdings';
import {encodeBackup} from '../../src/domain/transfer/backup';
import {pressTwice, readStoredPortfolio} from '../portfolio/screenSteps';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestEnvironment, NOW} from '../support/testServices';
import {buildHolding, HEADER, PORTFOLIO, seedPortfolio} from './support';

const OTHER_PORTFOLIO = {holdings: [buildHolding({id: 'other'})], sales: []};
const OTHER_BACKUP = encodeBackup({
  exportedAt: NOW,
  portfolio: OTHER_PORTFOLIO,
});

let services: FakeServices;

beforeEach(() => {
  ({services} = createTestEnvironment());
});

/** Opens Settings as a free user. */
async function openSettings(portfolio = PORTFOLIO) {
  await seedPortfolio(services, portfolio);
  await renderApp(services);
  await pressControl('tab', 'Settings');
}

async function chooseFile(name: string, text: string, size = text.length) {
  const readText = jest.fn(async () => text);
  services.documentPicker.nextDocument = {name, size, readText};
  await pressControl('button', 'Import');
  await pressControl('button', 'Choose a file');
  return readText;
}

function failOperations(type: string, fault: 'reject' | 'truncate') {
  services.files.selectFault = operation =>
    operation.type === type ? fault : undefined;
}

describe('export', () => {
  it.each([
    [/^Backup/, 'troyline-backup-2027-01-11.json', 'application/json'],
    [/^Holdings/, 'troyline-holdings-2027-01-11.csv', 'text/csv'],
    [/^Sales/, 'troyline-sales-2027-01-11.csv', 'text/csv'],
  ])('shares %s', async (label, name, mimeType) => {
    await openSettings();

    await pressControl('button', 'Export');
    await pressControl('button', label);

    expect(services.sharing.sharedFiles).toEqual([{name, mimeType}]);
  });

  it('never shares a file that was written incompletely', async () => {
    await openSettings();
    failOperations('writeFile', 'truncate');

    await pressControl('button', 'Export');
    await pressControl('button', /^Backup/);

    expect(services.sharing.sharedFiles).toEqual([]);
    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
  });

  it('offers no empty backup of a portfolio that did not load', async () => {
    await services.files.writeFile('documents', 'portfolio.1.json', '{');
    await renderApp(services);
    await pressControl('tab', 'Settings');

    await pressControl('button', 'Export');

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Backup/})).toBeNull();
  });
});

describe('backup import', () => {
  it('changes nothing during the preview', async () => {
    await openSettings();

    await chooseFile('backup.json', OTHER_BACKUP);

    expect(
      screen.getByText(/replaces the 2 holdings and 1 sale/),
    ).toBeOnTheScreen();
    expect(await readStoredPortfolio(services)).toEqual(PORTFOLIO);
  });

  it('replaces the portfolio', async () => {
    await openSettings();
    await chooseFile('backup.json', OTHER_BACKUP);

    await pressControl('button', 'Replace with this backup');

    expect(await readStoredPortfolio(services)).toEqual(OTHER_PORTFOLIO);
  });

  it('restores the earlier portfolio on undo', async () => {
    await openSettings();
    await chooseFile('backup.json', OTHER_BACKUP);
    await pressControl('button', 'Replace with this backup');

    await pressControl('button', 'Undo import');

    expect(await readStoredPortfolio(services)).toEqual(PORTFOLIO);
  });

  it('keeps the portfolio when the write fails', async () => {
    await openSettings();
    await chooseFile('backup.json', OTHER_BACKUP);
    failOperations('writeFile', 'truncate');

    await pressControl('button', 'Replace with this backup');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(await readStoredPortfolio(services)).toEqual(PORTFOLIO);
  });
});

describe('spreadsheet import', () => {
  it('adds to the existing holdings after the date order is chosen', async () => {
    await openSettings();
    await chooseFile('gold.csv', `${HEADER}\n01/02/2020,5,g,22K,45,EUR`);

    await pressControl('button', /^Which date/);
    await pressControl('radio', 'Feb 1, 2020');
    await pressControl('button', 'Add 1 holding');

    expect((await readStoredPortfolio(services))?.holdings).toMatchObject([
      ...PORTFOLIO.holdings,
      {quantity: 5, purchasedAt: '2020-02-01'},
    ]);
  });

  it('adds the rows once for a double tap', async () => {
    await openSettings(EMPTY_PORTFOLIO);
    await chooseFile('gold.csv', `${HEADER}\n2020-02-01,5,g,22K,45,EUR`);

    await pressTwice('Add 1 holding');

    expect((await readStoredPortfolio(services))?.holdings).toHaveLength(1);
  });

  it('shows an error with its row and column', async () => {
    await openSettings(EMPTY_PORTFOLIO);

    await chooseFile('gold.csv', `${HEADER}\n2020-02-01,5,g,25K,45,EUR`);

    expect(screen.getByText('Row 2 · Karat')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Add/})).toBeNull();
  });

  it('refuses a file over 20 MB without reading it', async () => {
    await openSettings();

    const readText = await chooseFile('gold.csv', '', 20 * 1024 * 1024 + 1);

    expect(screen.getByText(/over the limit of 20 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('delete all', () => {
  it('removes every portfolio, alert and export file, and no other', async () => {
    await openSettings();
    for (const name of [
      'portfolio.1.archived',
      'alerts.1.json',
      'settings.1.json',
    ]) {
      await services.files.writeFile('documents', name, '{}');
    }
    await services.files.writeFile('exports', 'troyline-backup.json', '{}');

    await pressControl('button', 'Delete all data');
    await pressControl('button', 'Delete everything');

    const names = await services.files.listFiles('documents');
    expect(names.filter(name => /^(portfolio|alerts)/.test(name))).toEqual([]);
    expect(names).toContain('settings.1.json');
    expect(await services.files.listFiles('exports')).toEqual([]);
  });

  it('deletes nothing when cancelled', async () => {
    await openSettings();

    await pressControl('button', 'Delete all data');
    await pressControl('button', 'Cancel');

    expect(await readStoredPortfolio(services)).toEqual(PORTFOLIO);
  });

  it('stays open with a message when a file cannot be deleted', async () => {
    await openSettings();
    failOperations('deleteFile', 'reject');

    await pressControl('button', 'Delete all data');
    await pressControl('button', 'Delete everything');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });
});

import {MAX_NOTE_LENGTH} from '../../src/domain/portfolio/schema';
import {encodeBackup} from '../../src/domain/transfer/backup';
import {
  checkFileSize,
  parseImportFile,
} from '../../src/domain/transfer/importFile';
import {MAX_HOLDINGS} from '../../src/domain/transfer/limits';
import {buildHolding, catchImportError, PORTFOLIO} from './support';

const BACKUP = {
  exportedAt: Date.parse('2027-01-11T14:41:00Z'),
  portfolio: PORTFOLIO,
};

function catchBackupError(changes: object) {
  const text = JSON.stringify({
    ...JSON.parse(encodeBackup(BACKUP)),
    ...changes,
  });
  return catchImportError(() => parseImportFile('backup.json', text));
}

it('decodes to the records that it encoded', () => {
  expect(parseImportFile('backup.json', encodeBackup(BACKUP))).toEqual({
    kind: 'backup',
    name: 'backup.json',
    backup: BACKUP,
  });
});

it('recognizes a backup that lost its extension and gained a byte order mark', () => {
  expect(parseImportFile('backup', `\ufeff${encodeBackup(BACKUP)}`).kind).toBe(
    'backup',
  );
});

it('keeps a note that contains the replacement character', () => {
  const portfolio = {
    holdings: [buildHolding({note: 'M\ufffdller'})],
    sales: [],
  };

  const file = parseImportFile(
    'backup.json',
    encodeBackup({...BACKUP, portfolio}),
  );

  expect(file).toMatchObject({backup: {portfolio}});
});

it('accepts the size of the largest portfolio that imports can create', () => {
  const id = '0'.repeat(36);
  const quantity = 12345678.12345678;
  const amount = 0.0000012345678901234567;
  const values = {
    id,
    unitType: 'americanEagle',
    quantity,
    pricePerUnit: amount,
  } as const;
  const holding = buildHolding({
    ...values,
    note: '\u0001'.repeat(MAX_NOTE_LENGTH),
  });
  const sale = {
    ...PORTFOLIO.sales[0],
    ...values,
    costBasis: amount,
    realizedGain: -amount,
    lots: [{holdingId: id, qty: quantity}],
  };

  const text = encodeBackup({
    ...BACKUP,
    portfolio: {holdings: [holding], sales: [sale]},
  });

  expect(() =>
    checkFileSize('backup.json', text.length * MAX_HOLDINGS),
  ).not.toThrow();
});

it('refuses a truncated file', () => {
  const text = encodeBackup(BACKUP).slice(0, -20);

  expect(
    catchImportError(() => parseImportFile('backup.json', text)).code,
  ).toBe('invalidJson');
});

it('refuses the file of another app', () => {
  expect(catchBackupError({format: 'other-app'}).code).toBe('foreignFile');
});

it('refuses a newer version before it reads the records', () => {
  expect(catchBackupError({version: 2, holdings: 'changed'}).code).toBe(
    'newerVersion',
  );
});

it('refuses a remaining quantity that disagrees with the sales', () => {
  expect(catchBackupError({sales: []})).toMatchObject({
    code: 'invalidHolding',
    details: {position: 1, field: 'remainingQty'},
  });
});

it('refuses a sale of a holding that is missing', () => {
  expect(catchBackupError({holdings: []})).toMatchObject({
    code: 'invalidSale',
    details: {position: 1, field: 'lots'},
  });
});

it('names a missing collection', () => {
  expect(catchBackupError({sales: undefined})).toMatchObject({
    code: 'invalidBackup',
    details: {field: 'sales'},
  });
});

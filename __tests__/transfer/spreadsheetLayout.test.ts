import {parseImportFile} from '../../src/domain/transfer/importFile';
import {
  MAX_CELL_ERRORS,
  MAX_SPREADSHEET_ROWS,
} from '../../src/domain/transfer/limits';
import {parseTable} from '../../src/domain/transfer/spreadsheet/table';
import {
  catchImportError,
  HEADER,
  readCsv,
  readErrors,
  readHoldings,
} from './support';

const ROW = '2020-03-15,2.5,g,22,45.5,EUR';
const EXPECTED = {
  unitType: 'g',
  quantity: 2.5,
  karat: 22,
  pricePerUnit: 45.5,
  currency: 'EUR',
  purchasedAt: '2020-03-15',
  isGift: false,
  note: '',
};

it.each([
  ['plain CSV', [HEADER, ROW]],
  ['a byte order mark', [`\ufeff${HEADER}`, ROW]],
  ['Windows line ends', [`${HEADER}\r`, `${ROW}\r`, '']],
  ['tabs', [HEADER, ROW].map(line => line.replace(/,/g, '\t'))],
  [
    'semicolons and decimal commas',
    [HEADER.replace(/,/g, ';'), '15.03.2020;2,5;g;22K;45,50;EUR'],
  ],
  ['title and empty rows', ['My gold, 2020', '', HEADER, ',,,,,', ROW]],
  ['a total row', [HEADER, ROW, 'Total,2.5,,,45.5,']],
  ['a repeated header', [HEADER, ROW, HEADER]],
  ['a trailing delimiter', [HEADER, `${ROW},`]],
  [
    'other header names, case and order',
    [
      'PURITY,cost_per_unit, Bought on ,uom,Qty',
      '916,€45.50,15 Mar 2020,Grams,2.5',
    ],
  ],
  [
    'units in the headers',
    ['Date,Weight (g),Karat,Price per gram (EUR)', '2020-03-15,2.5,22,45.5'],
  ],
  [
    'units in the cells',
    ['Date,Weight,Karat,Total', '2020-03-15,2.5 g,22 kt,113.75 EUR'],
  ],
])('reads %s', (_description, lines) => {
  expect(readHoldings(lines)).toEqual([EXPECTED]);
});

it('lists the columns and rows that it leaves out', () => {
  const table = parseTable([`${HEADER},Dealer`, ROW, 'Total,2.5'].join('\n'));

  expect(table).toMatchObject({
    ignoredHeaders: ['Dealer'],
    skippedRowNumbers: [3],
  });
});

it('numbers rows as a spreadsheet does, with titles and empty rows', () => {
  const lines = ['Gold', HEADER, '', '2020-03-15,two,g,25,45,EUR'];

  expect(readErrors(lines)).toEqual([
    [4, 'Quantity', 'number.invalid'],
    [4, 'Karat', 'unknownKarat'],
  ]);
});

it('gives no rows while one row has an error', () => {
  expect(
    readCsv([HEADER, ROW, '2020-03-15,0,g,22,45,EUR']).rows,
  ).toBeUndefined();
});

it('stops at the error limit', () => {
  const rows = Array(MAX_CELL_ERRORS * 2).fill('2020-03-15,0,g,22,45,EUR');

  expect(readErrors([HEADER, ...rows])).toHaveLength(MAX_CELL_ERRORS);
});

it('reports a row that an unquoted comma has shifted', () => {
  const lines = [
    'Date,Qty,Unit,Karat,Total (USD),Note',
    '2020-03-15,1,oz,24,1,800.50,',
  ];

  expect(readErrors(lines)).toEqual([[2, undefined, 'extraCells']]);
});

it.each([
  ['Type', 'Sell', 'sale'],
  ['Date sold', '2021-01-01', 'sale'],
  ['Metal', 'Silver', 'otherMetal'],
])('refuses a row whose %s is %s', (header, text, code) => {
  expect(readErrors([`${HEADER},${header}`, `${ROW},${text}`])).toEqual([
    [2, header, code],
  ]);
});

it.each([
  ['', 'noHeader'],
  [HEADER, 'noRows'],
  ['Quantity,Unit,Unit price\n1,g,45', 'missingDate'],
  ['Date,Unit,Unit price\n2020-03-15,g,45', 'missingQuantity'],
  ['Date,Quantity,Unit\n2020-03-15,1,g', 'missingPrice'],
  [`${HEADER},Weight\n${ROW},10`, 'twoQuantities'],
  [`${HEADER},Purity\n${ROW},916`, 'duplicateColumn'],
  [`${HEADER},Note\n${ROW},"ring\n${ROW},`, 'unclosedQuote'],
  [`${HEADER},Note\n${ROW},M\ufffdller`, 'notUtf8'],
])('refuses the file %j with %s', (text, code) => {
  const error = catchImportError(() => parseImportFile('gold.csv', text));

  expect(error.code).toBe(code);
});

it('accepts a file at the row limit', () => {
  const text = HEADER + `\n${ROW}`.repeat(MAX_SPREADSHEET_ROWS);

  expect(parseTable(text).rows).toHaveLength(MAX_SPREADSHEET_ROWS);
});

it('refuses a file past the row limit', () => {
  const text = HEADER + `\n${ROW}`.repeat(MAX_SPREADSHEET_ROWS + 1);

  expect(catchImportError(() => parseTable(text)).code).toBe('tooManyRows');
});

it('refuses more empty rows than a spreadsheet can have', () => {
  const text = `${HEADER}\n${ROW}${'\n'.repeat(2_000_000)}`;

  expect(catchImportError(() => parseTable(text)).code).toBe('tooManyRows');
});

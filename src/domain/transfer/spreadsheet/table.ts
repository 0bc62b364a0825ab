import Papa from 'papaparse';

import {ImportError} from '../ImportError';
import {MAX_SPREADSHEET_ROWS} from '../limits';
import {
  type Column,
  type Columns,
  mapColumns,
  NOTE_FIELDS,
  parseHeader,
} from './columns';

export interface Row {
  /** As a spreadsheet numbers it: from 1, with title and empty rows counted. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  columns: Columns;
  ignoredHeaders: string[];
  /** A row with more cells has a delimiter inside an unquoted value. */
  maxCellCount: number;
  rows: Row[];
  /** Totals, captions and repeated headers below the header row. */
  skippedRowNumbers: number[];
}

interface HeaderLocation {
  delimiter: string;
  rowIndex: number;
  fieldCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_LENGTH = 16_384;
const MIN_HEADER_FIELDS = 2;
/** Excel can save all of its 1,048,576 rows, most of them empty. */
const MAX_ROW_NUMBER = 1_100_000;
const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum)\b/i;
const EMPTY_CELL = /^(-|–|—|n\/a|null)$/i;

function countFields(cells: string[]): number {
  return new Set(cells.flatMap(cell => parseHeader(cell.trim())?.field ?? []))
    .size;
}

/** Finds the row and the delimiter that give the most known column names. */
function locateHeader(text: string): HeaderLocation {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  let best: HeaderLocation = {delimiter: ',', rowIndex: 0, fieldCount: 0};
  for (const delimiter of DELIMITERS) {
    const {data} = Papa.parse<string[]>(start, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROWS,
    });
    data.forEach((cells, rowIndex) => {
      const fieldCount =
        cells.length > best.fieldCount ? countFields(cells) : 0;
      if (fieldCount > best.fieldCount) {
        best = {delimiter, rowIndex, fieldCount};
      }
    });
  }
  if (best.fieldCount < MIN_HEADER_FIELDS) {
    throw new ImportError('noHeader');
  }
  return best;
}

/** Returns the trimmed text of a cell; a placeholder such as `n/a` is empty. */
export function getCellText(row: Row, column: Column | undefined): string {
  const text = (column && row.cells[column.index]?.trim()) ?? '';
  return text.length <= 4 && EMPTY_CELL.test(text) ? '' : text;
}

/** True for a total, a caption or a repeated header. None has a purchase date. */
function isNonDataRow(row: Row, columns: Columns): boolean {
  const dateText = getCellText(row, columns.date);
  if (dateText === columns.date.header) {
    return true;
  }
  const hasQuantity = /\d/.test(getCellText(row, columns.quantity));
  if (hasQuantity && /\d/.test(dateText)) {
    return false;
  }
  const texts = row.cells.map(cell => cell.trim()).filter(Boolean);
  const isCaption =
    texts.length === 1
      ? /[a-z]/i.test(texts[0])
      : texts.every(text => !/\d/.test(text));
  return isCaption || TOTAL_LABEL.test(texts[0]);
}

/**
 * Some programs end every row but the header with a delimiter. An unquoted
 * `1,800` looks the same, except that its last digits are in a text column.
 */
function hasTrailingDelimiter(rows: Row[], headers: string[]): boolean {
  const textIndexes = headers.flatMap((header, index) =>
    index > 0 && NOTE_FIELDS.includes(parseHeader(header)?.field ?? 'note')
      ? index
      : [],
  );
  return rows.every(
    ({cells}) =>
      cells[headers.length]?.trim() === '' &&
      !textIndexes.some(
        index => /\d$/.test(cells[index - 1]) && /^\d/.test(cells[index]),
      ),
  );
}

function splitRows(text: string, header: HeaderLocation): Row[] {
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({data: cells, errors}) {
      rowNumber += 1;
      if (rowNumber <= header.rowIndex) {
        return;
      }
      if (errors.length > 0) {
        throw new ImportError('unclosedQuote', {row: rowNumber});
      }
      if (cells.some(cell => cell.trim() !== '')) {
        rows.push({rowNumber, cells});
      }
      if (
        rows.length - 1 > MAX_SPREADSHEET_ROWS ||
        rowNumber > MAX_ROW_NUMBER
      ) {
        throw new ImportError('tooManyRows', {limit: MAX_SPREADSHEET_ROWS});
      }
    },
  });
  return rows;
}

/** Splits CSV text into its header and rows. Throws `ImportError`. */
export function parseTable(csvText: string): Table {
  const text = csvText.replace(/\r\n?/g, '\n');
  const [headerRow, ...bodyRows] = splitRows(text, locateHeader(text));
  const headers = headerRow.cells.map(cell => cell.trim());
  const columns = mapColumns(headers);

  const rows: Row[] = [];
  const skippedRowNumbers: number[] = [];
  for (const row of bodyRows) {
    if (isNonDataRow(row, columns)) {
      skippedRowNumbers.push(row.rowNumber);
    } else {
      rows.push(row);
    }
  }
  if (rows.length === 0) {
    throw new ImportError('noRows');
  }

  return {
    columns,
    ignoredHeaders: headers.filter(header => header && !parseHeader(header)),
    maxCellCount: headers.length + Number(hasTrailingDelimiter(rows, headers)),
    rows,
    skippedRowNumbers,
  };
}

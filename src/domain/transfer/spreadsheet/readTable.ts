import {MAX_CELL_ERRORS} from '../limits';
import {type CellError, CellReader, type ReadOptions} from './CellReader';
import type {Question} from './questions';
import {type ImportedRow, readRow} from './readRow';
import type {Table} from './table';

interface TableReading {
  /** Answered questions included, so that the user can change an answer. */
  questions: Question[];
  errors: CellError[];
  /** Every row of the table; undefined while there is an error or an open question. */
  rows?: ImportedRow[];
}

export function readTable(table: Table, options: ReadOptions): TableReading {
  const reader = new CellReader(table, options);
  const {errors, questions} = reader;
  const rows: ImportedRow[] = [];
  for (const row of table.rows) {
    reader.row = row;
    const importedRow = readRow(reader);
    if (importedRow) {
      rows.push(importedRow);
    }
    if (errors.length >= MAX_CELL_ERRORS) {
      break;
    }
  }
  const isComplete = errors.length === 0 && rows.length === table.rows.length;
  return {questions, errors, rows: isComplete ? rows : undefined};
}

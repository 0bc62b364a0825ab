import type {DateError, IsoDate} from '../../calendarDate';
import type {CurrencyCode} from '../../currency';
import type {DecimalSeparator, NumberError} from '../../numberInput';
import type {Column} from './columns';
import {type DateOrder, findDateOrders, readDateCell} from './dateCells';
import {findProvenSeparators} from './numberCells';
import type {
  Answers,
  AnswerTypes,
  Question,
  QuestionKind,
  QuestionOf,
} from './questions';
import {getCellText, type Row, type Table} from './table';

export type CellErrorCode =
  | `number.${NumberError}`
  | `date.${DateError | 'mixedOrders' | 'serialNumber'}`
  | 'empty'
  | 'extraCells'
  | 'unknownUnit'
  | 'noUnit'
  | 'unitMismatch'
  | 'unknownKarat'
  | 'fixedKarat'
  | 'unknownCurrency'
  | 'currencyMismatch'
  | 'unknownFlag'
  | 'noteTooLong'
  | 'remainingTooLarge'
  | 'otherMetal'
  | 'sale';

export interface CellError {
  code: CellErrorCode;
  rowNumber: number;
  /** Undefined when the error concerns the whole row. */
  column?: Column;
  text: string;
}

export interface ReadOptions {
  today: IsoDate;
  /** The currency of a gift that has no price and names no currency. */
  displayCurrency: CurrencyCode;
  answers: Answers;
}

/** One pass over a table: the current row, and the errors and questions so far. */
export class CellReader {
  readonly errors: CellError[] = [];
  readonly questions: Question[] = [];
  row: Row;

  private provenSeparators?: DecimalSeparator[];
  private dateOrders?: DateOrder[];
  private readonly caches = new Map<unknown, Map<string, unknown>>();

  constructor(
    readonly table: Table,
    readonly options: ReadOptions,
  ) {
    this.row = table.rows[0];
  }

  getText(column: Column | undefined): string {
    return getCellText(this.row, column);
  }

  /** Returns `parse(text)`, computed once for each distinct `text`. */
  parseOnce<T>(parse: (text: string) => T, text: string): T {
    let cache = this.caches.get(parse) as Map<string, T> | undefined;
    if (!cache) {
      cache = new Map();
      this.caches.set(parse, cache);
    }
    const value = cache.get(text) ?? parse(text);
    cache.set(text, value);
    return value;
  }

  reportError(code: CellErrorCode, column?: Column): undefined {
    const {rowNumber} = this.row;
    this.errors.push({code, rowNumber, column, text: this.getText(column)});
    return undefined;
  }

  /** Records a question at its first use. Returns undefined until it is answered. */
  askQuestion<Kind extends QuestionKind>(
    kind: Kind,
    options: readonly AnswerTypes[Kind][],
    column: Column,
  ): Answers[Kind] {
    if (!this.questions.some(question => question.kind === kind)) {
      const question: QuestionOf<Kind> = {
        kind,
        options,
        rowNumber: this.row.rowNumber,
        text: this.getText(column),
      };
      this.questions.push(question as Question);
    }
    return this.options.answers[kind];
  }

  getProvenSeparators(): DecimalSeparator[] {
    this.provenSeparators ??= findProvenSeparators(this.table);
    return this.provenSeparators;
  }

  getDateOrders(): DateOrder[] {
    const {rows, columns} = this.table;
    this.dateOrders ??= findDateOrders(
      rows.map(row =>
        this.parseOnce(readDateCell, getCellText(row, columns.date)),
      ),
    );
    return this.dateOrders;
  }
}

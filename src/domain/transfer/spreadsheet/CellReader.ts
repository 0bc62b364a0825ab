import {type DateError, type IsoDate, validateDate} from '../../calendarDate';
import type {CurrencyCode} from '../../currency';
import type {DecimalSeparator, NumberError} from '../../numberInput';
import type {Column} from './columns';
import {DATE_ORDERS, type DateOrder, parseDateCell} from './dateCells';
import {DECIMAL_SEPARATORS, parseNumberCell} from './numberCells';
import type {
  Answers,
  AnswerTypes,
  Question,
  QuestionKind,
  QuestionOf,
} from './questions';
import {getCellText, type Row, type Table} from './table';

type CellErrorCode =
  | `number.${Exclude<NumberError, 'required'>}`
  | `date.${DateError | 'mixedOrders' | 'serialNumber'}`
  | 'empty'
  | 'extraCells'
  | 'unknownUnit'
  | 'noUnit'
  | 'unitMismatch'
  | 'coinSize'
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

const NUMBER_FIELDS = [
  'quantity',
  'remaining',
  'unitPrice',
  'totalPrice',
  'price',
] as const;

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
    if (!cache.has(text)) {
      cache.set(text, parse(text));
    }
    return cache.get(text) as T;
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

  readonly findDateError = (date: IsoDate): DateError | undefined =>
    validateDate(date, this.options.today);

  /** Returns every decimal separator that some number of the table proves. */
  getProvenSeparators(): DecimalSeparator[] {
    if (!this.provenSeparators) {
      const cells = NUMBER_FIELDS.flatMap(field =>
        this.parseColumn(parseNumberCell, this.table.columns[field]),
      );
      this.provenSeparators = DECIMAL_SEPARATORS.filter(separator =>
        cells.some(cell => cell?.provenSeparator === separator),
      );
    }
    return this.provenSeparators;
  }

  /** Returns the orders under which every date is valid; none for a mixed table. */
  getDateOrders(): DateOrder[] {
    if (!this.dateOrders) {
      const cells = this.parseColumn(parseDateCell, this.table.columns.date);
      this.dateOrders = DATE_ORDERS.filter(order =>
        cells.every(cell => !cell || cell.readings[order]),
      );
    }
    return this.dateOrders;
  }

  private parseColumn<T>(parse: (text: string) => T, column?: Column): T[] {
    const rows = column ? this.table.rows : [];
    return rows.map(row => this.parseOnce(parse, getCellText(row, column)));
  }
}

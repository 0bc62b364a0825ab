import type {CurrencyCode} from '../../currency';
import type {DecimalSeparator} from '../../numberInput';
import type {DateOrder} from './dateCells';

export type PriceBasis = 'perUnit' | 'total';

/** What only the user can decide about a file. */
export interface AnswerTypes {
  decimalSeparator: DecimalSeparator;
  dateOrder: DateOrder;
  /** The meaning of a column named just `Price` or `Cost`. */
  priceBasis: PriceBasis;
  /** The column to use where the unit price and the total disagree. */
  priceSource: PriceBasis;
  currency: CurrencyCode;
  karat: number;
}

export type QuestionKind = keyof AnswerTypes;
export type Answers = Partial<AnswerTypes>;

/** `rowNumber` and `text` locate the first cell that needs the answer. */
export interface QuestionOf<Kind extends QuestionKind> {
  kind: Kind;
  options: readonly AnswerTypes[Kind][];
  rowNumber: number;
  text: string;
}

export type Question = {[Kind in QuestionKind]: QuestionOf<Kind>}[QuestionKind];

import {isIsoDate, type IsoDate} from '../../calendarDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell means under each order in which it is valid. */
export type DateReadings = Partial<Record<DateOrder, IsoDate>>;

interface DateCell {
  readings: DateReadings;
  /** Set when every valid order gives the same date. */
  onlyDate?: IsoDate;
}

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const MAX_CELL_LENGTH = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /(t|\s+|\s+at\s+)\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b( of\b)?/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;

function buildDate(
  year: string,
  month: string,
  day: string,
): IsoDate | undefined {
  // Purchases start in 1970, so a two-digit year has one reading.
  const century = year >= '70' ? '19' : '20';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : undefined;
}

function readInEveryOrder(date: IsoDate | undefined): DateReadings {
  return date ? {dayFirst: date, monthFirst: date, yearFirst: date} : {};
}

function findMonthNumber(name: string): number {
  const isMatch = (month: string) => name.length >= 3 && month.startsWith(name);
  return MONTH_NAMES.findIndex(isMatch) + 1;
}

function listReadings(text: string): DateReadings {
  const parts = text
    .slice(0, MAX_CELL_LENGTH)
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) {
    return {};
  }

  const monthName = parts.find(part => /[a-z]/.test(part));
  if (monthName) {
    const month = String(findMonthNumber(monthName));
    const [first, second = ''] = parts.filter(part => part !== monthName);
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return readInEveryOrder(buildDate(year, month, day));
  }

  const [first, second, third] = parts;
  if (first.length === 4) {
    return readInEveryOrder(buildDate(first, second, third));
  }
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

/** Returns undefined when `text` is a date in no order. */
export function parseDateCell(text: string): DateCell | undefined {
  const readings = listReadings(text);
  const dates = Object.values(readings).filter(Boolean);
  if (dates.length === 0) {
    return undefined;
  }
  const isUnique = dates.every(date => date === dates[0]);
  return {readings, onlyDate: isUnique ? dates[0] : undefined};
}

import {format} from 'date-fns/format';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Sorts as a string. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const EARLIEST_DATE: IsoDate = '1970-01-01';

/** Returns UTC midnight of `date`, which is the `t` of that date's candle. */
export function toUtcMidnight(date: IsoDate): number {
  return Date.parse(date);
}

export function toUtcDate(timestamp: number): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the calendar date of `timestamp` in the device's time zone. */
export function toLocalDate(timestamp: number | Date): IsoDate {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Returns local noon of `date`, for date pickers and date-fns arithmetic. */
export function toLocalNoon(date: IsoDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isIsoDate(text: string): boolean {
  const timestamp = toUtcMidnight(text);
  return (
    // Hermes parses an out-of-range month by rolling the year over.
    /^\d{4}-(0[1-9]|1[0-2])-\d{2}$/.test(text) &&
    !Number.isNaN(timestamp) &&
    new Date(timestamp).getUTCDate() === Number(text.slice(8))
  );
}

export type DateError = 'invalid' | 'future' | 'tooEarly';

/** Validates a purchase, sale or start date against the local date `today`. */
export function validateDate(
  date: IsoDate,
  today: IsoDate,
): DateError | undefined {
  if (!isIsoDate(date)) {
    return 'invalid';
  }
  if (date < EARLIEST_DATE) {
    return 'tooEarly';
  }
  return date > today ? 'future' : undefined;
}

import {type IsoDate, toLocalDate, toUtcMidnight} from '../calendarDate';

export interface DeviceLocale {
  /** BCP 47 tag without extensions, such as `en-IN`. */
  languageTag: string;
  uses24HourClock: boolean;
}

const TIME = {hour: 'numeric', minute: '2-digit'} as const;
const MONTH_DAY = {month: 'short', day: 'numeric'} as const;

const DATE_STYLES = {
  date: {year: 'numeric', ...MONTH_DAY},
  monthDay: MONTH_DAY,
  monthYear: {year: 'numeric', month: 'short'},
  month: {month: 'short'},
  year: {year: 'numeric'},
  weekday: {weekday: 'short'},
  hour: {hour: 'numeric'},
  time: TIME,
  weekdayTime: {weekday: 'short', ...TIME},
  monthDayTime: {...MONTH_DAY, ...TIME},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** Formats a calendar date; the result is the same in every time zone. */
  formatDate(date: IsoDate, style?: DateStyle): string;
  /** Formats the `t` of a daily candle as its trading date. */
  formatTradingDay(utcMidnight: number, style?: DateStyle): string;
  /** Formats an instant in the device's time zone. */
  formatInstant(timestamp: number, style: DateStyle): string;
  /** Formats an instant as a time, and adds its date when that is not `today`. */
  formatRecentInstant(timestamp: number, today: IsoDate): string;
}

export function createDateFormatter(locale: DeviceLocale): DateFormatter {
  const formats = new Map<string, Intl.DateTimeFormat>();
  const clockOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? {...TIME, hour: '2-digit', hourCycle: 'h23'}
    : {hourCycle: 'h12'};

  function formatInZone(
    timestamp: number,
    style: DateStyle,
    timeZone?: 'UTC',
  ): string {
    // A format keeps the zone that it was built in, so a new offset needs a new one.
    const key = `${style}:${timeZone ?? new Date(timestamp).getTimezoneOffset()}`;
    const options: Intl.DateTimeFormatOptions = DATE_STYLES[style];
    const format =
      formats.get(key) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        ...(options.hour && clockOptions),
        timeZone,
      });
    formats.set(key, format);
    return format.format(timestamp);
  }

  return {
    formatDate: (date, style = 'date') =>
      formatInZone(toUtcMidnight(date), style, 'UTC'),
    formatTradingDay: (day, style = 'date') => formatInZone(day, style, 'UTC'),
    formatInstant: (timestamp, style) => formatInZone(timestamp, style),
    formatRecentInstant: (timestamp, today) =>
      formatInZone(
        timestamp,
        toLocalDate(timestamp) === today ? 'time' : 'monthDayTime',
      ),
  };
}

import {findFirstIndexFrom, type Series} from '../series';

export const PURCHASE_MODES = ['lumpSum', 'monthly'] as const;

export type PurchaseMode = (typeof PURCHASE_MODES)[number];

/** Every day is UTC midnight of a calendar date. */
export interface Scenario {
  mode: PurchaseMode;
  startDay: number;
  /** The device's local date. */
  today: number;
  /** The trading date of the live gold quote. */
  liveDay: number;
}

function getNextMonthStart(day: number): number {
  const date = new Date(day);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 1);
}

/** Returns the ascending purchase days, from gold's trading days. Never empty. */
export function createSchedule(
  goldSeries: Series,
  {mode, startDay, today, liveDay}: Scenario,
): number[] {
  // Past the last close, the live session is the only known trading day.
  const findTradingDay = (day: number): number =>
    goldSeries[findFirstIndexFrom(goldSeries, day)]?.t ?? liveDay;

  const schedule = [Math.max(startDay, findTradingDay(startDay))];
  while (mode === 'monthly') {
    const monthStart = getNextMonthStart(schedule[schedule.length - 1]);
    const tradingDay = findTradingDay(monthStart);
    if (tradingDay < monthStart || tradingDay > today) {
      break;
    }
    schedule.push(tradingDay);
  }
  return schedule;
}

import {subYears} from 'date-fns/subYears';

import {
  type IsoDate,
  toLocalDate,
  toLocalNoon,
} from '../../domain/calendarDate';
import type {BenchmarkSymbol} from '../../domain/whatIf/assets';
import type {PurchaseMode} from '../../domain/whatIf/schedule';

export interface WhatIfValues {
  amountText: string;
  startDate: IsoDate;
  mode: PurchaseMode;
  benchmarks: BenchmarkSymbol[];
}

export function subtractYears(date: IsoDate, yearCount: number): IsoDate {
  return toLocalDate(subYears(toLocalNoon(date), yearCount));
}

/** Returns the example that the screen opens on. */
export function createInitialValues(today: IsoDate): WhatIfValues {
  return {
    // Ungrouped, because deleting a digit of "10,000" would leave a decimal.
    amountText: '10000',
    startDate: subtractYears(today, 5),
    mode: 'lumpSum',
    benchmarks: ['SPX', 'GLD'],
  };
}

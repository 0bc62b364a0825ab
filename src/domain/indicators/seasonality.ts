import {findLastUntil, type Series} from '../series';

export const SEASONALITY_YEARS = 10;

const MONTHS_PER_YEAR = 12;

/** `monthIndex` may lie outside 0 to 11; it counts from January of `year`. */
function findMonthEndClose(
  closes: Series,
  year: number,
  monthIndex: number,
): number | undefined {
  const close = findLastUntil(closes, Date.UTC(year, monthIndex + 1, 0));
  return close && close.t >= Date.UTC(year, monthIndex, 1)
    ? close.c
    : undefined;
}

/**
 * Returns the mean close-to-close return of each month, January first, over the
 * ten years before `currentYear`. Returns undefined when any month has no close.
 */
export function getSeasonality(
  closes: Series,
  currentYear: number,
): number[] | undefined {
  const firstYear = currentYear - SEASONALITY_YEARS;
  const means = new Array<number>(MONTHS_PER_YEAR).fill(0);
  let previous = findMonthEndClose(closes, firstYear, -1);
  for (let month = 0; month < SEASONALITY_YEARS * MONTHS_PER_YEAR; month++) {
    const close = findMonthEndClose(closes, firstYear, month);
    if (previous === undefined || close === undefined) {
      return undefined;
    }
    means[month % MONTHS_PER_YEAR] +=
      (close / previous - 1) / SEASONALITY_YEARS;
    previous = close;
  }
  return means;
}

import {DAY_MS} from '../calendarDate';

/** The day count of a spreadsheet's XIRR. */
export const YEAR_MS = 365 * DAY_MS;

const MAX_ITERATIONS = 50;
const RATE_TOLERANCE = 1e-10;

/**
 * Returns the money-weighted annual return: the rate at which equal purchases on
 * `purchaseDays` compound to `growthFactor` times their sum on `valuationDay`.
 * At least one purchase must precede `valuationDay`.
 */
export function solveAnnualReturn(
  purchaseDays: readonly number[],
  growthFactor: number,
  valuationDay: number,
): number {
  const durations = purchaseDays.map(
    day => Math.max(0, valuationDay - day) / YEAR_MS,
  );
  const target = growthFactor * durations.length;

  // The logarithm of the compounded sum is convex and increasing in the
  // continuous rate, so Newton's method converges from any initial rate.
  let continuousRate = 0;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    let sum = 0;
    let derivative = 0;
    for (let index = 0; index < durations.length; index++) {
      const compounded = Math.exp(continuousRate * durations[index]);
      sum += compounded;
      derivative += durations[index] * compounded;
    }
    const step = (Math.log(sum / target) * sum) / derivative;
    continuousRate -= step;
    if (Math.abs(step) < RATE_TOLERANCE) {
      break;
    }
  }
  return Math.expm1(continuousRate);
}

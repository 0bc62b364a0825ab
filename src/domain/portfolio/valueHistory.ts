import {type IsoDate, toUtcMidnight} from '../calendarDate';
import {type Candle, findFirstIndexFrom, type Series} from '../series';
import {getFineOunces} from '../units';
import {createLotResolver} from './sales';
import type {Holding, Portfolio} from './types';

/** Returns the net change in fine ounces on each date with a purchase or a sale. */
function listOunceChanges(portfolio: Portfolio): Series {
  const changes = new Map<IsoDate, number>();

  function addChange(date: IsoDate, holding: Holding, quantity: number): void {
    const ounces = getFineOunces(quantity, holding.unitType, holding.karat);
    changes.set(date, (changes.get(date) ?? 0) + ounces);
  }

  const resolveLots = createLotResolver(portfolio);
  for (const holding of portfolio.holdings) {
    addChange(holding.purchasedAt, holding, holding.quantity);
  }
  for (const sale of portfolio.sales) {
    for (const {holding, qty} of resolveLots(sale)) {
      addChange(sale.soldAt, holding, -qty);
    }
  }
  return Array.from(changes, ([date, c]) => ({t: toUtcMidnight(date), c})).sort(
    (left, right) => left.t - right.t,
  );
}

/**
 * Returns the value of the gold held at each of `dailyCloses`, from the first
 * purchase up to the day before `today`.
 */
export function createValueHistory(
  portfolio: Portfolio,
  dailyCloses: Series,
  today: IsoDate,
): Series {
  const changes = listOunceChanges(portfolio);
  const startIndex = findFirstIndexFrom(dailyCloses, changes[0]?.t ?? Infinity);
  const endIndex = findFirstIndexFrom(dailyCloses, toUtcMidnight(today));
  const history: Candle[] = [];
  let ounces = 0;
  let changeIndex = 0;
  for (const {t, c} of dailyCloses.slice(startIndex, endIndex)) {
    while (changeIndex < changes.length && changes[changeIndex].t <= t) {
      ounces += changes[changeIndex].c;
      changeIndex += 1;
    }
    // Selling everything can leave a rounding error just below 0.
    history.push({t, c: Math.max(0, ounces) * c});
  }
  return history;
}

import Big from 'big.js';

import type {IsoDate} from '../calendarDate';
import type {UnitType} from '../units';
import {isStorable, sumQuantities} from './quantity';
import type {Holding} from './types';

/** The part of one holding that a sale consumes. */
export interface ConsumedLot {
  holding: Holding;
  qty: number;
}

export interface LotFilter {
  soldAt: IsoDate;
  /** Undefined selects every karat. */
  karat?: number;
}

type Allocation =
  | {lots: ConsumedLot[]; error?: undefined}
  | {lots?: undefined; error: 'insufficient' | 'tooPrecise'};

/** Orders purchases before gifts, then by purchase date, then by creation time. */
function compareFifoOrder(left: Holding, right: Holding): number {
  if (left.isGift !== right.isGift) {
    return left.isGift ? 1 : -1;
  }
  if (left.purchasedAt !== right.purchasedAt) {
    return left.purchasedAt < right.purchasedAt ? -1 : 1;
  }
  return Date.parse(left.createdAt) - Date.parse(right.createdAt);
}

/** Returns the holdings with open quantity by unit type, each list in FIFO order. */
export function groupOpenLots(
  holdings: readonly Holding[],
): Map<UnitType, Holding[]> {
  const groups = new Map<UnitType, Holding[]>();
  for (const holding of holdings) {
    if (holding.remainingQty > 0) {
      const lots = groups.get(holding.unitType) ?? [];
      lots.push(holding);
      groups.set(holding.unitType, lots);
    }
  }
  groups.forEach(lots => lots.sort(compareFifoOrder));
  return groups;
}

export function filterEligibleLots(
  openLots: readonly Holding[],
  {soldAt, karat}: LotFilter,
): Holding[] {
  return openLots.filter(
    lot => lot.purchasedAt <= soldAt && lot.karat === (karat ?? lot.karat),
  );
}

export function getOpenQuantity(lots: readonly Holding[]): number {
  return sumQuantities(lots.map(lot => lot.remainingQty)).toNumber();
}

/** Returns the distinct karats of `lots`, highest first. */
export function listKarats(lots: readonly Holding[]): number[] {
  const karats = new Set(lots.map(lot => lot.karat));
  return Array.from(karats).sort((left, right) => right - left);
}

/** Takes `quantity` from `eligibleLots`, which must be in FIFO order. */
export function allocateLots(
  eligibleLots: readonly Holding[],
  quantity: number,
): Allocation {
  const lots: ConsumedLot[] = [];
  let outstanding = new Big(quantity);
  for (const holding of eligibleLots) {
    const available = new Big(holding.remainingQty);
    if (available.gte(outstanding)) {
      const isExact =
        isStorable(outstanding) && isStorable(available.minus(outstanding));
      lots.push({holding, qty: outstanding.toNumber()});
      return isExact ? {lots} : {error: 'tooPrecise'};
    }
    lots.push({holding, qty: holding.remainingQty});
    outstanding = outstanding.minus(available);
  }
  return {error: 'insufficient'};
}

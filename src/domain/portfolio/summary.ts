import type {ConvertedAmount} from '../exchangeRates';
import {getRelativeChange} from '../series';
import {getFineOunces, type UnitType} from '../units';
import {addAmounts, type Conversion, getLotCost, ZERO_AMOUNT} from './cost';
import {getOpenQuantity, groupOpenLots} from './fifo';
import {getRealizedGain, listClosedPositions} from './sales';
import type {Holding, Portfolio} from './types';

/** Open gold and its cost. It does not depend on the spot price. */
interface Position {
  purchasedOunces: number;
  giftOunces: number;
  /** Undefined when it needs an exchange rate that is not known. */
  cost: ConvertedAmount | undefined;
}

export interface HoldingPosition extends Position {
  holding: Holding;
}

export interface UnitGroup extends Position {
  unitType: UnitType;
  quantity: number;
  /** In FIFO order. */
  positions: HoldingPosition[];
}

export interface PortfolioSummary extends Position {
  /** The group with the most gold comes first. */
  groups: UnitGroup[];
  realizedGain: ConvertedAmount | undefined;
}

/** A figure is undefined when the spot price or the cost that it needs is. */
export interface Valuation {
  marketValue: number | undefined;
  giftValue: number | undefined;
  unrealizedGain: number | undefined;
  /** Also undefined when the cost is 0. */
  unrealizedRatio: number | undefined;
}

export function getTotalOunces(position: Position): number {
  return position.purchasedOunces + position.giftOunces;
}

function createHoldingPosition(
  holding: Holding,
  conversion: Conversion,
): HoldingPosition {
  const {remainingQty, unitType, karat, isGift} = holding;
  const fineOunces = getFineOunces(remainingQty, unitType, karat);
  return {
    holding,
    purchasedOunces: isGift ? 0 : fineOunces,
    giftOunces: isGift ? fineOunces : 0,
    cost: getLotCost(holding, remainingQty, conversion),
  };
}

function sumPositions(positions: readonly Position[]): Position {
  const sum: Position = {purchasedOunces: 0, giftOunces: 0, cost: ZERO_AMOUNT};
  for (const {purchasedOunces, giftOunces, cost} of positions) {
    sum.purchasedOunces += purchasedOunces;
    sum.giftOunces += giftOunces;
    sum.cost = addAmounts(sum.cost, cost);
  }
  return sum;
}

/** Walks every lot once. A new quote then needs only `valuePosition`. */
export function summarizePortfolio(
  portfolio: Portfolio,
  conversion: Conversion,
): PortfolioSummary {
  const groups = Array.from(
    groupOpenLots(portfolio.holdings),
    ([unitType, lots]): UnitGroup => {
      const positions = lots.map(lot => createHoldingPosition(lot, conversion));
      const quantity = getOpenQuantity(lots);
      return {...sumPositions(positions), unitType, quantity, positions};
    },
  ).sort((left, right) => getTotalOunces(right) - getTotalOunces(left));

  return {
    ...sumPositions(groups),
    groups,
    realizedGain: getRealizedGain(listClosedPositions(portfolio, conversion)),
  };
}

/** Values a holding, a group or the whole portfolio in constant time. */
export function valuePosition(
  position: Position,
  spotPrice: number | undefined,
): Valuation {
  if (spotPrice === undefined) {
    return {
      marketValue: undefined,
      giftValue: undefined,
      unrealizedGain: undefined,
      unrealizedRatio: undefined,
    };
  }
  const {cost} = position;
  const purchasedValue = position.purchasedOunces * spotPrice;
  const giftValue = position.giftOunces * spotPrice;
  return {
    marketValue: purchasedValue + giftValue,
    giftValue,
    unrealizedGain: cost && purchasedValue - cost.amount,
    unrealizedRatio: cost && getRelativeChange(cost.amount, purchasedValue),
  };
}

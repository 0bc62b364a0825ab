import Big from 'big.js';

import {
  type ConvertedAmount,
  convertOnDate,
  type ExchangeRates,
} from '../exchangeRates';
import {addAmounts, type Conversion, getLotCost, ZERO_AMOUNT} from './cost';
import {
  allocateLots,
  type ConsumedLot,
  filterEligibleLots,
  groupOpenLots,
  type LotFilter,
} from './fifo';
import type {Holding, Portfolio, Sale, SaleLot} from './types';

type SaleTerms = Pick<Sale, 'pricePerUnit' | 'currency' | 'soldAt'>;

export type SaleOrder = SaleTerms &
  LotFilter &
  Pick<Sale, 'unitType' | 'quantity'>;

export interface ValuedLot extends ConsumedLot {
  cost: number | undefined;
}

/** An amount is undefined when it needs an exchange rate that is not known. */
export interface SaleFigures {
  lots: ValuedLot[];
  /** The proceeds of all lots, gifts included. */
  proceeds: number | undefined;
  /** The part of `proceeds` that gift lots brought; it is not a gain. */
  giftProceeds: number | undefined;
  cost: number | undefined;
  gain: ConvertedAmount | undefined;
}

export interface ClosedPosition extends SaleFigures {
  sale: Sale;
  /** The gain of this sale and of every earlier one. */
  runningGain: ConvertedAmount | undefined;
}

/** Converts each lot's cost at its purchase date, and the proceeds at `soldAt`. */
export function valueSale(
  terms: SaleTerms,
  consumedLots: readonly ConsumedLot[],
  conversion: Conversion,
): SaleFigures {
  const lots: ValuedLot[] = [];
  let cost: ConvertedAmount | undefined = ZERO_AMOUNT;
  let purchasedQuantity = 0;
  let giftQuantity = 0;
  for (const {holding, qty} of consumedLots) {
    const lotCost = getLotCost(holding, qty, conversion);
    lots.push({holding, qty, cost: lotCost?.amount});
    cost = addAmounts(cost, lotCost);
    if (holding.isGift) {
      giftQuantity += qty;
    } else {
      purchasedQuantity += qty;
    }
  }

  const price = convertOnDate(
    terms.pricePerUnit,
    terms.currency,
    conversion.currency,
    terms.soldAt,
    conversion.rates,
  );
  return {
    lots,
    proceeds: price && price.amount * (purchasedQuantity + giftQuantity),
    giftProceeds: price && price.amount * giftQuantity,
    cost: cost?.amount,
    gain: price &&
      cost && {
        amount: price.amount * purchasedQuantity - cost.amount,
        isEstimated: price.isEstimated || cost.isEstimated,
      },
  };
}

function adjustRemainingQuantities(
  holdings: readonly Holding[],
  lots: readonly SaleLot[],
  operation: 'plus' | 'minus',
): Holding[] {
  const quantities = new Map(lots.map(({holdingId, qty}) => [holdingId, qty]));
  return holdings.map(holding => {
    const qty = quantities.get(holding.id);
    return qty === undefined
      ? holding
      : {
          ...holding,
          remainingQty: new Big(holding.remainingQty)
            [operation](qty)
            .toNumber(),
        };
  });
}

/** Throws when the eligible lots cannot cover `order`, or a rate is missing. */
export function recordSale(
  portfolio: Portfolio,
  order: SaleOrder,
  id: string,
  rates: ExchangeRates,
): Portfolio {
  const {unitType, quantity, pricePerUnit, currency, soldAt} = order;
  const openLots = groupOpenLots(portfolio.holdings).get(unitType) ?? [];
  const allocation = allocateLots(
    filterEligibleLots(openLots, order),
    quantity,
  );
  if (allocation.error) {
    throw new Error(
      `Cannot sell ${quantity} ${unitType}: ${allocation.error}.`,
    );
  }
  const {cost, gain} = valueSale(order, allocation.lots, {currency, rates});
  if (cost === undefined || gain === undefined) {
    throw new Error(`No exchange rate converts the cost to ${currency}.`);
  }

  const lots = allocation.lots.map(({holding, qty}) => ({
    holdingId: holding.id,
    qty,
  }));
  return {
    holdings: adjustRemainingQuantities(portfolio.holdings, lots, 'minus'),
    sales: portfolio.sales.concat({
      id,
      unitType,
      quantity,
      pricePerUnit,
      currency,
      soldAt,
      costBasis: cost,
      realizedGain: gain.amount,
      lots,
    }),
  };
}

/** Returns the sale's quantities to its lots. Other sales keep theirs. */
export function removeSale(portfolio: Portfolio, saleId: string): Portfolio {
  const sale = portfolio.sales.find(({id}) => id === saleId);
  if (!sale) {
    throw new Error(`Sale ${saleId} does not exist.`);
  }
  return {
    holdings: adjustRemainingQuantities(portfolio.holdings, sale.lots, 'plus'),
    sales: portfolio.sales.filter(other => other !== sale),
  };
}

/** Returns a function that pairs each lot of a sale with its holding. */
export function createLotResolver({
  holdings,
}: Portfolio): (sale: Sale) => ConsumedLot[] {
  const holdingsById = new Map<string, Holding>();
  holdings.forEach(holding => holdingsById.set(holding.id, holding));
  return sale =>
    sale.lots.map(({holdingId, qty}) => {
      const holding = holdingsById.get(holdingId);
      if (!holding) {
        throw new Error(`Sale ${sale.id} refers to no holding: ${holdingId}.`);
      }
      return {holding, qty};
    });
}

function compareSaleDates(left: Sale, right: Sale): number {
  return (
    Number(left.soldAt > right.soldAt) - Number(left.soldAt < right.soldAt)
  );
}

/** Returns every sale with its figures, oldest first. */
export function listClosedPositions(
  portfolio: Portfolio,
  conversion: Conversion,
): ClosedPosition[] {
  const resolveLots = createLotResolver(portfolio);
  let runningGain: ConvertedAmount | undefined = ZERO_AMOUNT;
  return portfolio.sales
    .slice()
    .sort(compareSaleDates)
    .map(sale => {
      const figures = valueSale(sale, resolveLots(sale), conversion);
      runningGain = addAmounts(runningGain, figures.gain);
      return {...figures, sale, runningGain};
    });
}

/** `positions` must be oldest first, as `listClosedPositions` returns them. */
export function getRealizedGain(
  positions: readonly ClosedPosition[],
): ConvertedAmount | undefined {
  return positions.length > 0
    ? positions[positions.length - 1].runningGain
    : ZERO_AMOUNT;
}

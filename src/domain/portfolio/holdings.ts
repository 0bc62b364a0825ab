import Big from 'big.js';

import type {HoldingInput} from './schema';
import type {Holding, Portfolio, Sale} from './types';

export const EMPTY_PORTFOLIO: Portfolio = {holdings: [], sales: []};

/** The fields that cannot change once a sale has consumed part of a holding. */
const FIELDS_LOCKED_BY_SALE = [
  'unitType',
  'karat',
  'pricePerUnit',
  'currency',
  'purchasedAt',
  'isGift',
] as const;

export function createHolding(
  input: HoldingInput,
  id: string,
  createdAt: string,
): Holding {
  return {id, ...input, remainingQty: input.quantity, createdAt};
}

export function getSoldQuantity(holding: Holding): Big {
  return new Big(holding.quantity).minus(holding.remainingQty);
}

export function findConsumingSales(
  portfolio: Portfolio,
  holdingId: string,
): Sale[] {
  return portfolio.sales.filter(sale =>
    sale.lots.some(lot => lot.holdingId === holdingId),
  );
}

function getHolding(portfolio: Portfolio, holdingId: string): Holding {
  const holding = portfolio.holdings.find(({id}) => id === holdingId);
  if (!holding) {
    throw new Error(`Holding ${holdingId} does not exist.`);
  }
  return holding;
}

export function addHolding(portfolio: Portfolio, holding: Holding): Portfolio {
  return {...portfolio, holdings: portfolio.holdings.concat(holding)};
}

/** Throws when `input` would alter a recorded sale. */
export function editHolding(
  portfolio: Portfolio,
  holdingId: string,
  input: HoldingInput,
): Portfolio {
  const current = getHolding(portfolio, holdingId);
  const soldQuantity = getSoldQuantity(current);
  const lockedField = FIELDS_LOCKED_BY_SALE.find(
    field => soldQuantity.gt(0) && input[field] !== current[field],
  );
  if (lockedField) {
    throw new Error(`A sale locks ${lockedField} of holding ${holdingId}.`);
  }
  if (soldQuantity.gt(input.quantity)) {
    throw new Error(
      `Quantity ${input.quantity} is below the sold quantity ${soldQuantity}.`,
    );
  }
  const remainingQty = new Big(input.quantity).minus(soldQuantity).toNumber();
  return {
    ...portfolio,
    holdings: portfolio.holdings.map(holding =>
      holding === current ? {...current, ...input, remainingQty} : holding,
    ),
  };
}

/** Throws when a sale has consumed part of the holding. */
export function removeHolding(
  portfolio: Portfolio,
  holdingId: string,
): Portfolio {
  const current = getHolding(portfolio, holdingId);
  if (getSoldQuantity(current).gt(0)) {
    throw new Error(`A sale has consumed part of holding ${holdingId}.`);
  }
  return {
    ...portfolio,
    holdings: portfolio.holdings.filter(holding => holding !== current),
  };
}

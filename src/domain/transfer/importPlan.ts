import {createHolding} from '../portfolio/holdings';
import type {HoldingInput} from '../portfolio/schema';
import type {Holding, Portfolio} from '../portfolio/types';
import {ImportError} from './ImportError';
import {MAX_HOLDINGS} from './limits';
import type {ImportedRow} from './spreadsheet/readRow';

export interface ImportPlan {
  /** The holdings to add, in file order. */
  holdings: HoldingInput[];
  /** Rows that the portfolio already has, whether or not they are added. */
  duplicateCount: number;
  /** Rows with nothing remaining. They are never added. */
  soldCount: number;
  /** Added rows whose remaining quantity is below the purchased quantity. */
  partlySoldCount: number;
}

function getPurchaseKey(holding: HoldingInput, quantity: number): string {
  const {unitType, karat, purchasedAt, isGift, note} = holding;
  // A spreadsheet saves a price as it shows it, often rounded to the cent.
  const price = isGift
    ? ''
    : `${Math.round(holding.pricePerUnit * 100)}${holding.currency}`;
  return `${unitType}|${quantity}|${karat}|${price}|${purchasedAt}|${note}`;
}

/** Returns a test that matches each of `existing` to at most one row. */
function createDuplicateMatcher(
  existing: readonly Holding[],
): (row: ImportedRow) => boolean {
  const counts = new Map<string, number>();
  for (const holding of existing) {
    const key = getPurchaseKey(holding, holding.quantity);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }

  function consumeMatch(holding: HoldingInput, quantity: number): boolean {
    const key = getPurchaseKey(holding, quantity);
    const count = counts.get(key) ?? 0;
    if (count > 0) {
      counts.set(key, count - 1);
    }
    return count > 0;
  }

  // An earlier import of a partly sold row stored only its remaining quantity.
  return ({holding, purchasedQuantity}) =>
    counts.size > 0 &&
    (consumeMatch(holding, purchasedQuantity) ||
      (holding.quantity < purchasedQuantity &&
        consumeMatch(holding, holding.quantity)));
}

export function planImport(
  rows: readonly ImportedRow[],
  existing: readonly Holding[],
  includesDuplicates: boolean,
): ImportPlan {
  const isDuplicate = createDuplicateMatcher(existing);
  const plan: ImportPlan = {
    holdings: [],
    duplicateCount: 0,
    soldCount: 0,
    partlySoldCount: 0,
  };
  for (const row of rows) {
    const isKnown = isDuplicate(row);
    if (row.holding.quantity === 0) {
      plan.soldCount += 1;
      continue;
    }
    plan.duplicateCount += Number(isKnown);
    if (!isKnown || includesDuplicates) {
      plan.holdings.push(row.holding);
      plan.partlySoldCount += Number(
        row.holding.quantity < row.purchasedQuantity,
      );
    }
  }
  return plan;
}

/** Appends `inputs`; `createdAt` rises by 1 ms a row, so FIFO follows file order. */
export function addImportedHoldings(
  portfolio: Portfolio,
  inputs: readonly HoldingInput[],
  now: number,
  createId: () => string,
): Portfolio {
  if (portfolio.holdings.length + inputs.length > MAX_HOLDINGS) {
    throw new ImportError('tooManyHoldings', {limit: MAX_HOLDINGS});
  }
  const added = inputs.map((input, index) =>
    createHolding(input, createId(), new Date(now + index).toISOString()),
  );
  return {...portfolio, holdings: portfolio.holdings.concat(added)};
}

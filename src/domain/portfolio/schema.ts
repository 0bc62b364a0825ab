import {z} from 'zod';

import {EARLIEST_DATE} from '../calendarDate';
import {CURRENCY_CODES} from '../currency';
import {MIN_KARAT, PURE_KARAT} from '../karat';
import {NUMBER_LIMITS} from '../numberInput';
import {UNIT_TYPES, UNITS, type UnitType} from '../units';
import {
  hasSupportedPrecision,
  MAX_QUANTITY_DECIMALS,
  sumQuantities,
} from './quantity';
import type {Holding, Portfolio, Sale} from './types';

export const MAX_NOTE_LENGTH = 200;

/** Counts code points, so that an emoji is not counted twice. */
export function isNoteLengthValid(note: string): boolean {
  return (
    note.length <= MAX_NOTE_LENGTH || Array.from(note).length <= MAX_NOTE_LENGTH
  );
}

/** Returns false when the mint fixes another purity for `unitType`. */
export function isKaratAllowed(unitType: UnitType, karat: number): boolean {
  return karat === (UNITS[unitType].fixedKarat ?? karat);
}

const idSchema = z.string().min(1).max(100);

const quantitySchema = z
  .number()
  .positive()
  .max(NUMBER_LIMITS.quantity)
  .refine(
    hasSupportedPrecision,
    `Expected at most ${MAX_QUANTITY_DECIMALS} decimal places`,
  );

const priceSchema = z.number().min(0).max(NUMBER_LIMITS.price);

// A future date is refused at input only (`validateDate`): a stored document
// must stay valid when the clock or the time zone changes.
const dateSchema = z.iso
  .date()
  .refine(date => date >= EARLIEST_DATE, `Expected ${EARLIEST_DATE} or later`);

/** The rules of everything that a user enters for a holding, typed or imported. */
export const holdingInputSchema = z
  .object({
    unitType: z.enum(UNIT_TYPES),
    quantity: quantitySchema,
    karat: z.int().min(MIN_KARAT).max(PURE_KARAT),
    pricePerUnit: priceSchema,
    currency: z.enum(CURRENCY_CODES),
    purchasedAt: dateSchema,
    isGift: z.boolean(),
    note: z
      .string()
      .refine(
        isNoteLengthValid,
        `Expected at most ${MAX_NOTE_LENGTH} characters`,
      ),
  })
  .refine(({unitType, karat}) => isKaratAllowed(unitType, karat), {
    path: ['karat'],
    error: 'Expected the fixed karat of the unit type',
  });

export type HoldingInput = z.infer<typeof holdingInputSchema>;

const holdingSchema: z.ZodType<Holding> = holdingInputSchema.safeExtend({
  id: idSchema,
  remainingQty: z.number().min(0),
  createdAt: z.iso.datetime({offset: true}),
});

const saleSchema: z.ZodType<Sale> = z.object({
  id: idSchema,
  unitType: z.enum(UNIT_TYPES),
  quantity: quantitySchema,
  pricePerUnit: priceSchema,
  currency: z.enum(CURRENCY_CODES),
  soldAt: dateSchema,
  costBasis: z.number().min(0),
  realizedGain: z.number(),
  lots: z.array(z.object({holdingId: idSchema, qty: quantitySchema})).min(1),
});

type ReportIssue = (path: (string | number)[], message: string) => void;

function checkUniqueIds(
  portfolio: Portfolio,
  collection: keyof Portfolio,
  reportIssue: ReportIssue,
): void {
  const ids = new Set<string>();
  portfolio[collection].forEach(({id}, index) => {
    if (ids.has(id)) {
      reportIssue([collection, index, 'id'], `Duplicate id ${id}`);
    }
    ids.add(id);
  });
}

function findLotProblem(
  sale: Sale,
  holding: Holding | undefined,
): string | undefined {
  if (!holding) {
    return 'No holding has this id';
  }
  if (holding.unitType !== sale.unitType) {
    return `Expected a holding of unit type ${sale.unitType}`;
  }
  return holding.purchasedAt > sale.soldAt
    ? `Expected a holding purchased on or before ${sale.soldAt}`
    : undefined;
}

function checkLots(
  {holdings, sales}: Portfolio,
  reportIssue: ReportIssue,
): void {
  const holdingsById = new Map(holdings.map(holding => [holding.id, holding]));
  const soldQuantities = new Map<string, number[]>();

  sales.forEach((sale, saleIndex) => {
    const consumedIds = new Set<string>();
    sale.lots.forEach(({holdingId, qty}, lotIndex) => {
      const problem = consumedIds.has(holdingId)
        ? `Duplicate holdingId ${holdingId}`
        : findLotProblem(sale, holdingsById.get(holdingId));
      consumedIds.add(holdingId);
      if (problem) {
        const path = ['sales', saleIndex, 'lots', lotIndex, 'holdingId'];
        reportIssue(path, problem);
      }
      const quantities = soldQuantities.get(holdingId) ?? [];
      quantities.push(qty);
      soldQuantities.set(holdingId, quantities);
    });
    if (!sumQuantities(sale.lots.map(lot => lot.qty)).eq(sale.quantity)) {
      reportIssue(
        ['sales', saleIndex, 'quantity'],
        'Expected the sum of the lot quantities',
      );
    }
  });

  holdings.forEach(({id, quantity, remainingQty}, index) => {
    const sold = soldQuantities.get(id);
    const isConserved = sold
      ? sumQuantities([...sold, remainingQty]).eq(quantity)
      : remainingQty === quantity;
    if (!isConserved) {
      reportIssue(
        ['holdings', index, 'remainingQty'],
        'Expected the quantity minus the sold quantity',
      );
    }
  });
}

function checkRelations(
  portfolio: Portfolio,
  context: z.RefinementCtx<Portfolio>,
): void {
  const reportIssue: ReportIssue = (path, message) =>
    context.addIssue({code: 'custom', path, message});
  checkUniqueIds(portfolio, 'holdings', reportIssue);
  checkUniqueIds(portfolio, 'sales', reportIssue);
  checkLots(portfolio, reportIssue);
}

const recordsSchema = z.object({
  holdings: z.array(holdingSchema),
  sales: z.array(saleSchema),
});

const relationsSchema = z.custom<Portfolio>().superRefine(checkRelations);

/** Validates a whole document. The result never depends on the clock. */
export const portfolioSchema: z.ZodType<Portfolio> =
  recordsSchema.superRefine(checkRelations);

/**
 * Throws unless `changed` satisfies `portfolioSchema`. It does not check again
 * the fields of the records that `changed` shares with the valid `original`.
 */
export function validateChange(original: Portfolio, changed: Portfolio): void {
  const validHoldings = new Set(original.holdings);
  const validSales = new Set(original.sales);
  recordsSchema.parse({
    holdings: changed.holdings.filter(holding => !validHoldings.has(holding)),
    sales: changed.sales.filter(sale => !validSales.has(sale)),
  });
  relationsSchema.parse(changed);
}

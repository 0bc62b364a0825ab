import {getFineOunces, UNITS, type UnitType} from './units';

export const CALCULATOR_MODES = ['weightToValue', 'valueToWeight'] as const;
export const ADJUSTMENT_KINDS = ['off', 'selling', 'scrap'] as const;

export type CalculatorMode = (typeof CALCULATOR_MODES)[number];
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** Percentages as typed: 3 is 3%. */
export type Percentages = Record<
  'premium' | 'making' | 'tax' | 'payout',
  number
>;

export type PercentageName = keyof Percentages;

/** The percentages that each kind applies, in order. */
export const APPLIED_PERCENTAGES: Record<
  AdjustmentKind,
  readonly PercentageName[]
> = {
  off: [],
  selling: ['premium', 'making', 'tax'],
  scrap: ['payout'],
};

export interface PricingTerms {
  unitType: UnitType;
  karat: number;
  adjustmentKind: AdjustmentKind;
  percentages: Percentages;
}

export interface LineItem {
  name: PercentageName;
  percent: number;
  /** The change to the subtotal; negative for a payout below 100%. */
  amount: number;
}

export interface Appraisal {
  weight: number;
  meltValue: number;
  lineItems: LineItem[];
  total: number;
}

/** `spotPrice` is the price of one troy ounce of pure gold. */
export function getMeltValue(
  weight: number,
  unitType: UnitType,
  karat: number,
  spotPrice: number,
): number {
  return getFineOunces(weight, unitType, karat) * spotPrice;
}

/** Prices `weight`. Each percentage applies to the subtotal before it. */
export function appraiseWeight(
  weight: number,
  {unitType, karat, adjustmentKind, percentages}: PricingTerms,
  spotPrice: number,
): Appraisal {
  const meltValue = getMeltValue(weight, unitType, karat, spotPrice);
  const lineItems: LineItem[] = [];
  let total = meltValue;
  for (const name of APPLIED_PERCENTAGES[adjustmentKind]) {
    const percent = percentages[name];
    const percentChange = name === 'payout' ? percent - 100 : percent;
    if (percentChange !== 0) {
      const amount = total * (percentChange / 100);
      lineItems.push({name, percent, amount});
      total += amount;
    }
  }
  return {weight, meltValue, lineItems, total};
}

/** Finds the weight that is priced at `total`. Undefined for a payout of 0%. */
export function appraiseTotal(
  total: number,
  terms: PricingTerms,
  spotPrice: number,
): Appraisal | undefined {
  const unitPrice = appraiseWeight(1, terms, spotPrice).total;
  return unitPrice > 0
    ? {...appraiseWeight(total / unitPrice, terms, spotPrice), total}
    : undefined;
}

/** Returns the decimals that show a weight to within 10 mg. */
export function getWeightDecimals(unitType: UnitType): number {
  return 3 + Math.floor(Math.log10(UNITS[unitType].gramsPerUnit));
}

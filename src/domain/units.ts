import {getFineness} from './karat';

export const GRAMS_PER_TROY_OUNCE = 31.1034768;

export type UnitKind = 'weight' | 'bar' | 'coin';

export interface UnitDefinition {
  kind: UnitKind;
  /** Gross weight of one unit, alloy included. */
  gramsPerUnit: number;
  /** Set when the mint fixes the purity. */
  fixedKarat?: number;
}

const ONE_FINE_OUNCE_22K = GRAMS_PER_TROY_OUNCE / getFineness(22);
const SOVEREIGN_GRAMS = 7.98805;

const UNIT_TABLE = {
  oz: {kind: 'weight', gramsPerUnit: GRAMS_PER_TROY_OUNCE},
  g: {kind: 'weight', gramsPerUnit: 1},
  kg: {kind: 'weight', gramsPerUnit: 1000},
  dwt: {kind: 'weight', gramsPerUnit: 1.55517384},
  tola: {kind: 'weight', gramsPerUnit: 11.6638038},
  tael: {kind: 'weight', gramsPerUnit: 37.429},
  grain: {kind: 'weight', gramsPerUnit: 0.06479891},
  lb: {kind: 'weight', gramsPerUnit: 373.2417},
  bar1oz: {kind: 'bar', gramsPerUnit: GRAMS_PER_TROY_OUNCE},
  bar5oz: {kind: 'bar', gramsPerUnit: 5 * GRAMS_PER_TROY_OUNCE},
  bar10oz: {kind: 'bar', gramsPerUnit: 10 * GRAMS_PER_TROY_OUNCE},
  bar10g: {kind: 'bar', gramsPerUnit: 10, fixedKarat: 24},
  bar50g: {kind: 'bar', gramsPerUnit: 50, fixedKarat: 24},
  bar100g: {kind: 'bar', gramsPerUnit: 100, fixedKarat: 24},
  bar1kg: {kind: 'bar', gramsPerUnit: 1000},
  krugerrand: {kind: 'coin', gramsPerUnit: ONE_FINE_OUNCE_22K, fixedKarat: 22},
  americanEagle: {
    kind: 'coin',
    gramsPerUnit: ONE_FINE_OUNCE_22K,
    fixedKarat: 22,
  },
  mapleLeaf: {kind: 'coin', gramsPerUnit: GRAMS_PER_TROY_OUNCE, fixedKarat: 24},
  britannia: {kind: 'coin', gramsPerUnit: GRAMS_PER_TROY_OUNCE, fixedKarat: 24},
  philharmonic: {
    kind: 'coin',
    gramsPerUnit: GRAMS_PER_TROY_OUNCE,
    fixedKarat: 24,
  },
  sovereign: {kind: 'coin', gramsPerUnit: SOVEREIGN_GRAMS, fixedKarat: 22},
  halfSovereign: {
    kind: 'coin',
    gramsPerUnit: SOVEREIGN_GRAMS / 2,
    fixedKarat: 22,
  },
} satisfies Record<string, UnitDefinition>;

export type UnitType = keyof typeof UNIT_TABLE;

export const UNITS: Record<UnitType, UnitDefinition> = UNIT_TABLE;

export const UNIT_TYPES = Object.keys(UNITS) as UnitType[];

export const WEIGHT_UNITS = UNIT_TYPES.filter(
  unitType => UNITS[unitType].kind === 'weight',
);

/** Returns the troy ounces of pure gold in `quantity` units of `karat` gold. */
export function getFineOunces(
  quantity: number,
  unitType: UnitType,
  karat: number,
): number {
  const grossOunces =
    (quantity * UNITS[unitType].gramsPerUnit) / GRAMS_PER_TROY_OUNCE;
  return grossOunces * getFineness(karat);
}

/** The weights for which the spot price can be shown. */
export const PRICE_UNITS = ['oz', 'g', 'g10', 'kg', 'tola', 'tael'] as const;

export type PriceUnit = (typeof PRICE_UNITS)[number];

export function getOuncesPerPriceUnit(priceUnit: PriceUnit): number {
  const grams = priceUnit === 'g10' ? 10 : UNITS[priceUnit].gramsPerUnit;
  return grams / GRAMS_PER_TROY_OUNCE;
}

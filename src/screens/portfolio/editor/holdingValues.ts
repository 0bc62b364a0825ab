import type {IsoDate} from '../../../domain/calendarDate';
import {type CurrencyCode, getCurrencyDecimals} from '../../../domain/currency';
import type {NumberFormatter} from '../../../domain/formatting/numberFormatter';
import {PURE_KARAT} from '../../../domain/karat';
import {getSoldQuantity} from '../../../domain/portfolio/holdings';
import {
  hasSupportedPrecision,
  MAX_QUANTITY_DECIMALS,
} from '../../../domain/portfolio/quantity';
import type {Holding} from '../../../domain/portfolio/types';
import {UNITS, type UnitType} from '../../../domain/units';
import type {HoldingPrefill} from '../../../navigation/routes';
import {defineFormField} from '../hooks/useFormField';

/** The digits of a product of two doubles that carry no rounding error. */
const EXACT_DIGITS = 15;

export type PriceMode = 'perUnit' | 'total';

export interface HoldingValues {
  unitType: UnitType;
  quantity: string;
  /** Ignored for a unit type with a fixed karat. */
  karat: number;
  priceMode: PriceMode;
  price: string;
  currency: CurrencyCode;
  purchasedAt: IsoDate;
  isGift: boolean;
  note: string;
}

export const useHoldingField = defineFormField<HoldingValues>();

type FormatInput = NumberFormatter['formatInput'];

export function createNewValues(
  prefill: HoldingPrefill | undefined,
  currency: CurrencyCode,
  today: IsoDate,
  formatInput: FormatInput,
): HoldingValues {
  const totalPrice = prefill?.totalPrice;
  return {
    unitType: prefill?.unitType ?? 'oz',
    quantity: prefill
      ? formatInput(prefill.quantity, MAX_QUANTITY_DECIMALS)
      : '',
    karat: prefill?.karat ?? PURE_KARAT,
    priceMode: totalPrice === undefined ? 'perUnit' : 'total',
    price:
      totalPrice === undefined
        ? ''
        : formatInput(totalPrice, getCurrencyDecimals(currency)),
    currency,
    purchasedAt: today,
    isGift: false,
    note: '',
  };
}

/** Returns the stored price of `quantity` units as the price field shows it. */
export function formatStoredPrice(
  {pricePerUnit}: Holding,
  quantity: number,
  priceMode: PriceMode,
  formatInput: FormatInput,
): string {
  const price =
    priceMode === 'total'
      ? Number((pricePerUnit * quantity).toPrecision(EXACT_DIGITS))
      : pricePerUnit;
  return formatInput(price, MAX_QUANTITY_DECIMALS);
}

/**
 * A unit price such as 100 / 3 came from a total, and is shown as that total.
 * After a sale the unit price is fixed, so a total would not follow the quantity.
 */
export function createStoredValues(
  holding: Holding,
  formatInput: FormatInput,
): HoldingValues {
  const {unitType, quantity, karat, pricePerUnit} = holding;
  const {currency, purchasedAt, isGift, note} = holding;
  const isTotal =
    !hasSupportedPrecision(pricePerUnit) && getSoldQuantity(holding).eq(0);
  const priceMode = isTotal ? 'total' : 'perUnit';
  return {
    unitType,
    quantity: formatInput(quantity),
    karat: UNITS[unitType].fixedKarat === undefined ? karat : PURE_KARAT,
    priceMode,
    price:
      isGift && pricePerUnit === 0
        ? ''
        : formatStoredPrice(holding, quantity, priceMode, formatInput),
    currency,
    purchasedAt,
    isGift,
    note,
  };
}

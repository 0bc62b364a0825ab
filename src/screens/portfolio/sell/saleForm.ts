import {lruMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {type IsoDate, validateDate} from '../../../domain/calendarDate';
import type {CurrencyCode} from '../../../domain/currency';
import {
  allocateLots,
  type ConsumedLot,
  filterEligibleLots,
  getOpenQuantity,
  groupOpenLots,
  listKarats,
} from '../../../domain/portfolio/fifo';
import type {SaleOrder} from '../../../domain/portfolio/sales';
import type {Holding, Portfolio} from '../../../domain/portfolio/types';
import {UNIT_TYPES, type UnitType} from '../../../domain/units';
import {useToday} from '../../../hooks/useClock';
import {useNumberInput} from '../../../hooks/useNumberInput';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {defineFormField} from '../hooks/useFormField';
import {useQuantityInput} from '../hooks/useQuantityInput';

export type KaratChoice = number | 'all' | 'unanswered';

export interface SaleValues {
  unitType: UnitType;
  karat: KaratChoice;
  quantity: string;
  price: string;
  /** Until it is set, `price` follows the spot price. */
  isPriceTyped: boolean;
  soldAt: IsoDate;
}

export const useSaleField = defineFormField<SaleValues>();

/** The lots that a sale of one unit type, karat and date can consume. */
interface LotSelection {
  /** The karats of the unit type's open lots. More than one requires a choice. */
  karats: number[];
  eligibleLots: Holding[];
  availableQuantity: number;
  /** True when the sale date excludes lots that are otherwise eligible. */
  hasLaterLots: boolean;
}

/** The parsed values of the form, and the lots that they consume. */
export interface SaleDraft extends LotSelection {
  isOversold: boolean;
  consumedLots: ConsumedLot[] | undefined;
  errors: Partial<Record<keyof SaleValues, string>>;
  /** Set when there is no error. */
  order: SaleOrder | undefined;
}

export interface SaleReader {
  /** The unit types with open quantity. */
  unitTypes: UnitType[];
  readDraft: (values: SaleValues) => SaleDraft;
}

function selectLots(
  openLots: readonly Holding[],
  karat: number | undefined,
  soldAt: IsoDate,
): LotSelection {
  const eligibleLots = filterEligibleLots(openLots, {soldAt, karat});
  return {
    karats: listKarats(openLots),
    eligibleLots,
    availableQuantity: getOpenQuantity(eligibleLots),
    hasLaterLots: openLots.some(
      lot => lot.purchasedAt > soldAt && lot.karat === (karat ?? lot.karat),
    ),
  };
}

/** The form validates and renders on every key; few keys change the lots. */
function createLotCache({holdings}: Portfolio) {
  return {
    lotsByUnitType: groupOpenLots(holdings),
    getSelection: lruMemoize(selectLots),
    getAllocation: lruMemoize(allocateLots),
  };
}

export function useSaleReader(
  portfolio: Portfolio,
  currency: CurrencyCode,
): SaleReader {
  const {t} = useTranslation(['portfolio', 'common']);
  const today = useToday();
  const readNumber = useNumberInput();
  const readQuantity = useQuantityInput();
  const {formatQuantity} = useAmountFormatter();
  const {lotsByUnitType, getSelection, getAllocation} = useMemo(
    () => createLotCache(portfolio),
    [portfolio],
  );

  function readDraft(values: SaleValues): SaleDraft {
    const {unitType, soldAt} = values;
    const openLots = lotsByUnitType.get(unitType) ?? [];
    const karat = typeof values.karat === 'number' ? values.karat : undefined;
    const selection = getSelection(openLots, karat, soldAt);
    const {karats, eligibleLots, availableQuantity} = selection;
    const quantity = readQuantity(values.quantity);
    const price = readNumber(values.price, 'price');
    const allocation =
      quantity.value === undefined
        ? undefined
        : getAllocation(eligibleLots, quantity.value);
    const dateError = validateDate(soldAt, today);
    const allocationMessages = {
      insufficient: t('sale.oversold', {
        quantity: formatQuantity(availableQuantity),
      }),
      tooPrecise: t('fields.tooManyDigits'),
    };

    const errors = {
      karat:
        karats.length > 1 && values.karat === 'unanswered'
          ? t('sale.karatRequired')
          : undefined,
      quantity: allocation?.error
        ? allocationMessages[allocation.error]
        : quantity.errorMessage,
      price: price.errorMessage,
      soldAt: dateError && t(`common:dateErrors.${dateError}`),
    };
    const isValid = Object.values(errors).every(error => error === undefined);

    return {
      ...selection,
      isOversold: allocation?.error === 'insufficient',
      consumedLots: allocation?.lots,
      errors,
      order:
        isValid && quantity.value !== undefined && price.value !== undefined
          ? {
              unitType,
              karat,
              quantity: quantity.value,
              pricePerUnit: price.value,
              currency,
              soldAt,
            }
          : undefined,
    };
  }

  return {
    unitTypes: UNIT_TYPES.filter(unitType => lotsByUnitType.has(unitType)),
    readDraft,
  };
}

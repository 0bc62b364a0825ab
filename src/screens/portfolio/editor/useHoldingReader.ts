import Big from 'big.js';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../../context/FormatterContext';
import {validateDate} from '../../../domain/calendarDate';
import {NUMBER_LIMITS} from '../../../domain/numberInput';
import {getSoldQuantity} from '../../../domain/portfolio/holdings';
import {isStorable, ZERO_QUANTITY} from '../../../domain/portfolio/quantity';
import {
  type HoldingInput,
  isNoteLengthValid,
  MAX_NOTE_LENGTH,
} from '../../../domain/portfolio/schema';
import type {Holding} from '../../../domain/portfolio/types';
import {UNITS} from '../../../domain/units';
import {useToday} from '../../../hooks/useClock';
import {type TypedNumber, useNumberInput} from '../../../hooks/useNumberInput';
import {useAmountFormatter} from '../hooks/useAmountFormatter';
import {useQuantityInput} from '../hooks/useQuantityInput';
import {
  formatStoredPrice,
  type HoldingValues,
  type PriceMode,
} from './holdingValues';

/** The parsed values of the form. An invalid number is undefined. */
export interface HoldingDraft {
  karat: number;
  quantity: number | undefined;
  /** `quantity` without what sales have consumed. */
  remainingQty: number | undefined;
  pricePerUnit: number | undefined;
  /** The stored price in each mode. Set until the user types another price. */
  storedPriceTexts: Record<PriceMode, string> | undefined;
  errors: Partial<Record<keyof HoldingValues, string>>;
  /** Set when there is no error. */
  input: HoldingInput | undefined;
}

/** `holding` is the one being edited, or undefined for a new one. */
export function useHoldingReader(
  holding: Holding | undefined,
): (values: HoldingValues) => HoldingDraft {
  const {t} = useTranslation(['portfolio', 'common']);
  const {formatInput} = useFormatter();
  const today = useToday();
  const readNumber = useNumberInput();
  const readTypedQuantity = useQuantityInput();
  const {formatQuantity} = useAmountFormatter();
  const soldQuantity = holding ? getSoldQuantity(holding) : ZERO_QUANTITY;

  function readQuantity(text: string): TypedNumber {
    const quantity = readTypedQuantity(text);
    if (quantity.value === undefined) {
      return quantity;
    }
    if (soldQuantity.gt(quantity.value)) {
      const soldText = formatQuantity(soldQuantity.toNumber());
      return {errorMessage: t('editor.belowSold', {quantity: soldText})};
    }
    return isStorable(new Big(quantity.value).minus(soldQuantity))
      ? quantity
      : {errorMessage: t('fields.tooManyDigits')};
  }

  function findStoredPriceTexts(
    {price, priceMode}: HoldingValues,
    quantity: number | undefined,
  ): HoldingDraft['storedPriceTexts'] {
    if (!holding) {
      return undefined;
    }
    const unitCount = quantity ?? holding.quantity;
    const texts = {
      perUnit: formatStoredPrice(holding, unitCount, 'perUnit', formatInput),
      total: formatStoredPrice(holding, unitCount, 'total', formatInput),
    };
    return price === texts[priceMode] ? texts : undefined;
  }

  function readUnitPrice(
    values: HoldingValues,
    quantity: number | undefined,
  ): Partial<TypedNumber> {
    if (values.isGift) {
      return {value: holding?.pricePerUnit ?? 0};
    }
    // The text is rounded, so reading it back could alter the stored price.
    if (holding && findStoredPriceTexts(values, quantity)) {
      return {value: holding.pricePerUnit};
    }
    const price = readNumber(values.price, 'price');
    if (price.value === undefined || values.priceMode === 'perUnit') {
      return price;
    }
    if (quantity === undefined) {
      return {};
    }
    return price.value / quantity > NUMBER_LIMITS.price
      ? {errorMessage: t('editor.unitPriceTooLarge')}
      : {value: price.value / quantity};
  }

  return values => {
    const {unitType, currency, purchasedAt, isGift} = values;
    const karat = UNITS[unitType].fixedKarat ?? values.karat;
    const note = values.note.trim();
    const {value: quantity, errorMessage: quantityError} = readQuantity(
      values.quantity,
    );
    const {value: pricePerUnit, errorMessage: priceError} = readUnitPrice(
      values,
      quantity,
    );
    // A stored date can be ahead of the local date after a change of time zone.
    const dateError =
      purchasedAt === holding?.purchasedAt
        ? undefined
        : validateDate(purchasedAt, today);

    const errors = {
      quantity: quantityError,
      price: priceError,
      purchasedAt: dateError && t(`common:dateErrors.${dateError}`),
      note: isNoteLengthValid(note)
        ? undefined
        : t('editor.noteTooLong', {count: MAX_NOTE_LENGTH}),
    };
    const isValid = Object.values(errors).every(error => error === undefined);
    const input =
      isValid && quantity !== undefined && pricePerUnit !== undefined
        ? {
            unitType,
            quantity,
            karat,
            pricePerUnit,
            currency,
            purchasedAt,
            isGift,
            note,
          }
        : undefined;
    const remainingQty =
      quantity && new Big(quantity).minus(soldQuantity).toNumber();
    return {
      karat,
      quantity,
      remainingQty,
      pricePerUnit,
      storedPriceTexts: findStoredPriceTexts(values, quantity),
      errors,
      input,
    };
  };
}

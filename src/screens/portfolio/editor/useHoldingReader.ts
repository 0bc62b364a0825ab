import Big from 'big.js';
import {useTranslation} from 'react-i18next';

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
import type {HoldingValues} from './holdingValues';

/** What the values of the form amount to. An invalid number is undefined. */
export interface HoldingDraft {
  karat: number;
  quantity: number | undefined;
  /** `quantity` without what sales have consumed. */
  remainingQty: number | undefined;
  pricePerUnit: number | undefined;
  errors: Partial<Record<keyof HoldingValues, string>>;
  /** Set when there is no error. */
  input: HoldingInput | undefined;
}

/** `holding` is the one being edited; `initialValues` were created from it. */
export function useHoldingReader(
  holding: Holding | undefined,
  initialValues: HoldingValues,
): (values: HoldingValues) => HoldingDraft {
  const {t} = useTranslation(['portfolio', 'common']);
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

  function readUnitPrice(
    values: HoldingValues,
    quantity: number | undefined,
  ): Partial<TypedNumber> {
    const isPerUnit = values.priceMode === 'perUnit';
    const isUnchanged =
      values.isGift === initialValues.isGift &&
      values.price === initialValues.price &&
      values.priceMode === initialValues.priceMode &&
      (isPerUnit || quantity === holding?.quantity);
    // The text is rounded, so reading it back could alter the stored price.
    if (holding && isUnchanged) {
      return {value: holding.pricePerUnit};
    }
    if (values.isGift) {
      return {value: 0};
    }
    const price = readNumber(values.price, 'price');
    if (price.value === undefined || isPerUnit) {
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
    return {karat, quantity, remainingQty, pricePerUnit, errors, input};
  };
}

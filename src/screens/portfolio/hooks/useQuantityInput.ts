import {useTranslation} from 'react-i18next';

import {
  hasSupportedPrecision,
  MAX_QUANTITY_DECIMALS,
} from '../../../domain/portfolio/quantity';
import {type TypedNumber, useNumberInput} from '../../../hooks/useNumberInput';

/** Returns a function that reads the typed quantity of a holding or a sale. */
export function useQuantityInput(): (text: string) => TypedNumber {
  const {t} = useTranslation('portfolio');
  const readNumber = useNumberInput();

  return text => {
    const quantity = readNumber(text, 'quantity');
    return quantity.value === undefined || hasSupportedPrecision(quantity.value)
      ? quantity
      : {errorMessage: t('fields.tooPrecise', {count: MAX_QUANTITY_DECIMALS})};
  };
}

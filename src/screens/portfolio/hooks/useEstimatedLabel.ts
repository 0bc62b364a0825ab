import {useTranslation} from 'react-i18next';

import type {ConvertedAmount} from '../../../domain/exchangeRates';

type LabelMarker = (
  label: string,
  amount: ConvertedAmount | undefined,
) => string;

/** Returns a function that adds "estimated" to the label of an estimated amount. */
export function useEstimatedLabel(): LabelMarker {
  const {t} = useTranslation('portfolio');
  return (label, amount) =>
    amount?.isEstimated ? t('estimatedLabel', {label}) : label;
}

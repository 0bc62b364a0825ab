import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../context/FormatterContext';
import {
  APPLIED_PERCENTAGES,
  type PercentageName,
} from '../../domain/calculator';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {type TypedNumber, useNumberInput} from '../../hooks/useNumberInput';
import {
  percentagesChanged,
  selectPricingTerms,
} from '../../store/calculatorSlice';

export interface PercentageField {
  name: PercentageName;
  text: string;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
}

/** Returns the fields of the current adjustment. Only valid values are stored. */
export function usePercentageFields(): PercentageField[] {
  const {t} = useTranslation();
  const {formatInput} = useFormatter();
  const dispatch = useAppDispatch();
  const readNumber = useNumberInput();
  const {adjustmentKind, percentages} = useAppSelector(selectPricingTerms);
  const [drafts, setDrafts] = useState<Partial<Record<PercentageName, string>>>(
    {},
  );

  function readPercentage(name: PercentageName, text: string): TypedNumber {
    if (name !== 'payout') {
      return text.trim() === '' ? {value: 0} : readNumber(text, 'percent');
    }
    const payout = readNumber(text, 'percent');
    return payout.value === 0
      ? {errorMessage: t('numberErrors.notPositive')}
      : payout;
  }

  return APPLIED_PERCENTAGES[adjustmentKind].map(name => {
    const percent = percentages[name];
    const text = drafts[name] ?? (percent === 0 ? '' : formatInput(percent));
    return {
      name,
      text,
      errorMessage: readPercentage(name, text).errorMessage,
      changeText(changedText) {
        setDrafts(current => ({...current, [name]: changedText}));
        const {value} = readPercentage(name, changedText);
        if (value !== undefined) {
          dispatch(percentagesChanged({[name]: value}));
        }
      },
    };
  });
}

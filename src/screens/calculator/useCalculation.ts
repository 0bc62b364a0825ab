import {useState} from 'react';

import {useFormatter} from '../../context/FormatterContext';
import {
  type Appraisal,
  appraiseTotal,
  appraiseWeight,
  type CalculatorMode,
  getWeightDecimals,
} from '../../domain/calculator';
import {getCurrencyDecimals} from '../../domain/currency';
import {roundToDecimals} from '../../domain/rounding';
import {useAppSelector} from '../../hooks/storeHooks';
import {useSpotPrice} from '../../hooks/useMarketData';
import {useNumberInput} from '../../hooks/useNumberInput';
import type {HoldingPrefill} from '../../navigation/routes';
import {selectPricingTerms} from '../../store/calculatorSlice';
import {selectCurrency} from '../../store/settingsSlice';

/** Empty text, or the start of a number such as 0.05. */
const INCOMPLETE_NUMBER = /^0*[.,]?0*$/;

interface Entry {
  mode: CalculatorMode;
  text: string;
  /** The unrounded result of the other mode, until the user types. */
  exactValue?: number;
  /** True once the field has lost focus with this text. */
  isFinished?: boolean;
}

export interface Calculation {
  mode: CalculatorMode;
  text: string;
  errorMessage: string | undefined;
  appraisal: Appraisal | undefined;
  prefill: HoldingPrefill | undefined;
  changeText: (text: string) => void;
  finishTyping: () => void;
  changeMode: (mode: CalculatorMode) => void;
}

/** Holds the typed weight or value, and appraises it at the live price. */
export function useCalculation(arePercentagesValid: boolean): Calculation {
  const {formatInput} = useFormatter();
  const readNumber = useNumberInput();
  const terms = useAppSelector(selectPricingTerms);
  const currency = useAppSelector(selectCurrency);
  const spotPrice = useSpotPrice();
  const [entry, setEntry] = useState<Entry>({mode: 'weightToValue', text: '1'});

  const isWeightTyped = entry.mode === 'weightToValue';
  const typed = readNumber(entry.text, isWeightTyped ? 'quantity' : 'price');
  const weightDecimals = getWeightDecimals(terms.unitType);
  const totalDecimals = getCurrencyDecimals(currency);
  // After a change of unit or currency, the hidden digits no longer apply.
  const isExact =
    entry.exactValue !== undefined &&
    typed.value ===
      roundToDecimals(
        entry.exactValue,
        isWeightTyped ? weightDecimals : totalDecimals,
      );
  const value = isExact ? entry.exactValue : typed.value;
  const appraise = isWeightTyped ? appraiseWeight : appraiseTotal;
  const appraisal =
    value && spotPrice && arePercentagesValid
      ? appraise(value, terms, spotPrice)
      : undefined;
  const quantity = isWeightTyped
    ? typed.value
    : appraisal && roundToDecimals(appraisal.weight, weightDecimals);

  function changeMode(mode: CalculatorMode): void {
    if (mode === entry.mode) {
      return;
    }
    const exactValue = isWeightTyped ? appraisal?.total : appraisal?.weight;
    const decimals = isWeightTyped ? totalDecimals : weightDecimals;
    const text = exactValue ? formatInput(exactValue, decimals) : '';
    setEntry({mode, text, exactValue});
  }

  return {
    mode: entry.mode,
    text: entry.text,
    errorMessage:
      !entry.isFinished && INCOMPLETE_NUMBER.test(entry.text)
        ? undefined
        : typed.errorMessage,
    appraisal,
    prefill: quantity
      ? {
          unitType: terms.unitType,
          karat: terms.karat,
          quantity,
          totalPrice:
            appraisal && roundToDecimals(appraisal.total, totalDecimals),
        }
      : undefined,
    changeText: text => setEntry({mode: entry.mode, text}),
    finishTyping: () => setEntry(current => ({...current, isFinished: true})),
    changeMode,
  };
}

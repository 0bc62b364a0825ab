import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../context/FormatterContext';
import {
  NUMBER_LIMITS,
  type NumberKind,
  parseNumberInput,
} from '../domain/numberInput';

export type TypedNumber =
  | {value: number; errorMessage?: undefined}
  | {value?: undefined; errorMessage: string};

export type NumberReader = (text: string, kind: NumberKind) => TypedNumber;

/** Returns a stable function that reads a typed number in the device's locale. */
export function useNumberInput(): NumberReader {
  const {t} = useTranslation();
  const {decimalSeparator, formatQuantity} = useFormatter();

  return useMemo(
    () => (text, kind) => {
      const result = parseNumberInput(text, kind, decimalSeparator);
      if (result.error === undefined) {
        return result;
      }
      return {
        errorMessage: t(`numberErrors.${result.error}`, {
          limit: formatQuantity(NUMBER_LIMITS[kind]),
          example: formatQuantity(12.5),
          asDecimal: text.trim().replace('.', decimalSeparator),
          asInteger: text.trim().replace('.', ''),
        }),
      };
    },
    [decimalSeparator, formatQuantity, t],
  );
}

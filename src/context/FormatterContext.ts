import {createContext, useContext} from 'react';

import {
  createDateFormatter,
  type DateFormatter,
  type DeviceLocale,
} from '../domain/formatting/dateFormatter';
import {
  createNumberFormatter,
  type NumberFormatter,
} from '../domain/formatting/numberFormatter';

export type Formatter = NumberFormatter & DateFormatter;

export function createFormatter(locale: DeviceLocale): Formatter {
  return {
    ...createNumberFormatter(locale.languageTag),
    ...createDateFormatter(locale),
  };
}

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterContext provider.');
  }
  return formatter;
}

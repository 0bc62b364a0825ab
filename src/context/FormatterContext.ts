import {createContext, useContext} from 'react';

import {
  createDateFormatter,
  type DateFormatter,
  type DeviceLocale,
} from '../domain/formatting/dateFormatter';
import {getDisplayLocale} from '../domain/formatting/displayLocale';
import {
  createNumberFormatter,
  type NumberFormatter,
} from '../domain/formatting/numberFormatter';

export type Formatter = NumberFormatter & DateFormatter;

export function createFormatter(locale: DeviceLocale): Formatter {
  const languageTag = getDisplayLocale(locale.languageTag);
  return {
    ...createNumberFormatter(languageTag),
    ...createDateFormatter({...locale, languageTag}),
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

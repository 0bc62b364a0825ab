import {
  createDateFormatter,
  type DateFormatter,
  type DeviceLocale,
} from './dateFormatter';
import {getDisplayLocale} from './displayLocale';
import {createNumberFormatter, type NumberFormatter} from './numberFormatter';

export type Formatter = NumberFormatter & DateFormatter;

export function createFormatter(locale: DeviceLocale): Formatter {
  const languageTag = getDisplayLocale(locale.languageTag);
  return {
    ...createNumberFormatter(languageTag),
    ...createDateFormatter({...locale, languageTag}),
  };
}

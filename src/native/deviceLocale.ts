import {
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

import type {DeviceLocale} from '../domain/formatting/dateFormatter';

/**
 * The decimal keypad on iOS has only the separator of the user's region, which can
 * differ from that of the language. The tag must follow the keypad: otherwise
 * 31,103 is parsed as 31103.
 */
function getLanguageTag(): string {
  const [{languageTag}] = getLocales();
  const hasKeypadComma = getNumberFormatSettings().decimalSeparator === ',';
  const hasLanguageComma = new Intl.NumberFormat(languageTag)
    .format(1.5)
    .includes(',');
  if (hasLanguageComma === hasKeypadComma) {
    return languageTag;
  }
  return hasKeypadComma ? 'en-DE' : 'en';
}

export function getDeviceLocale(): DeviceLocale {
  return {languageTag: getLanguageTag(), uses24HourClock: uses24HourClock()};
}

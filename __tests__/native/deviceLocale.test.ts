import {getLocales, getNumberFormatSettings} from 'react-native-localize';

import {createFormatter} from '../../src/domain/formatting/formatter';
import {parseNumberInput} from '../../src/domain/numberInput';
import {getDeviceLocale} from '../../src/native/deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: () => true,
}));

function mockDeviceSettings(languageTag: string, decimalSeparator: string) {
  const [languageCode, countryCode] = languageTag.split('-');
  jest
    .mocked(getLocales)
    .mockReturnValue([{languageTag, languageCode, countryCode, isRTL: false}]);
  jest
    .mocked(getNumberFormatSettings)
    .mockReturnValue({decimalSeparator, groupingSeparator: ' '});
}

it.each([
  ['en-IN', '.'],
  ['fr-FR', ','],
])('keeps %s when the keypad has %p', (languageTag, keypadSeparator) => {
  mockDeviceSettings(languageTag, keypadSeparator);

  expect(getDeviceLocale().languageTag).toBe(languageTag);
});

it.each([
  ['en-GB', '31,103', ','],
  ['de-DE', '31.103', '.'],
])(
  'under %s, parses %s as a decimal when the keypad has %p',
  (languageTag, text, keypadSeparator) => {
    mockDeviceSettings(languageTag, keypadSeparator);

    const {decimalSeparator} = createFormatter(getDeviceLocale());

    expect(parseNumberInput(text, 'quantity', decimalSeparator)).toEqual({
      value: 31.103,
    });
  },
);

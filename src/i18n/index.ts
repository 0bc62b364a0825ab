// Hermes has no Intl.PluralRules; i18next needs it before it initializes.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {common} from './en/common';
import {market} from './en/market';

const en = {common, market};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {en},
  initAsync: false,
  // Values render as React text, never as markup.
  interpolation: {escapeValue: false},
});

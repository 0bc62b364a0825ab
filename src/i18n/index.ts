// Hermes has no Intl.PluralRules; i18next needs it before it initializes.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {alerts} from './en/alerts';
import {calculator} from './en/calculator';
import {common} from './en/common';
import {market} from './en/market';
import {portfolio} from './en/portfolio';
import {premium} from './en/premium';
import {ratios} from './en/ratios';
import {settings} from './en/settings';
import {signals} from './en/signals';
import {transfer} from './en/transfer';
import {whatIf} from './en/whatIf';

const en = {
  alerts,
  calculator,
  common,
  market,
  portfolio,
  premium,
  ratios,
  settings,
  signals,
  transfer,
  whatIf,
};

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

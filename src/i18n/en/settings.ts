export const settings = {
  title: 'Settings',
  status: {
    premium: 'Premium',
    plan: 'Premium · {{plan}}',
    until: 'Until {{date}}',
    manage: 'Manage',
    active: 'Active',
    lifetime: 'Yours for good',
    upgrade: 'Get Premium',
    upgradeDetail: 'Portfolio, What-If, Calculator and more',
    manageFailed: 'Could not open the store. Try again in a moment.',
  },
  display: 'Display',
  currency: 'Currency',
  priceUnit: 'Price per',
  chartStyle: 'Chart style',
  chartStyles: {line: 'Line', dot: 'Dots'},
  appearance: 'Appearance',
  appearances: {system: 'System', light: 'Light', dark: 'Dark'},
  notifications: 'Notifications',
  alertCount: '{{alertCount}} set',
  noAlerts: 'None',
  about: 'About',
  restore: 'Restore purchases',
  version: 'Version',
  topics: {
    privacy: 'Privacy',
    terms: 'Terms of use',
    dataSources: 'Data sources',
  },
  introductions: {
    privacy:
      'Troyline has no accounts, no ads and no analytics. We collect no data about you.',
    terms: 'By using Troyline you agree to these terms.',
    dataSources:
      'Troyline’s server gathers market data from these sources. None of them endorses Troyline.',
  },
  sections: {
    onDevice: {
      title: 'What stays on your phone',
      text: 'Your holdings, sales, price alerts and settings are stored only on this phone, and are left out of its cloud backup. They leave it only when you export them yourself.',
    },
    requests: {
      title: 'What the app asks our server',
      text: 'Prices, exchange rates, news and odds. A request never contains an amount, a purchase date or an alert. As with any internet service, the server needs your network address to answer, and does not record it.',
    },
    purchases: {
      title: 'Purchases',
      text: 'The App Store or Google Play handles payment. Troyline learns only which plan is active, and keeps that on your phone.',
    },
    articles: {
      title: 'News articles',
      text: 'An article opens on its publisher’s website, where the publisher’s privacy policy applies.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Delete all data in Settings removes your holdings, sales and alerts. We hold no copy, so export a backup first if you may want them back.',
    },
    advice: {
      title: 'Information, not advice',
      text: 'Nothing in Troyline is investment, tax or legal advice. Prices can be delayed or wrong, and a dealer will quote above or below spot. Past results do not predict future ones.',
    },
    subscriptions: {
      title: 'Subscriptions',
      text: 'Monthly and yearly plans are charged to your store account and renew automatically at the price shown, unless you cancel at least 24 hours before the period ends. Manage or cancel them in your store account.',
    },
    trials: {
      title: 'Free trials',
      text: 'A free trial turns into a paid subscription unless you cancel at least 24 hours before it ends. The store decides who is eligible.',
    },
    lifetime: {
      title: 'Lifetime plan and refunds',
      text: 'The lifetime plan is a single payment and does not renew. Refunds follow the rules of the store where you paid.',
    },
    premiumEnd: {
      title: 'When Premium ends',
      text: 'Premium screens lock, and nothing is deleted. You can still export, import and delete your data.',
    },
    alerts: {
      title: 'Price alerts',
      text: 'Your phone decides when background checks run, so an alert can be late or missed. Do not rely on one to time a trade.',
    },
    licence: {
      title: 'Your licence',
      text: 'You may use Troyline on your own devices under your store’s standard licence terms. It is provided as is, and its market data may not be resold or republished.',
    },
    prices: {
      title: 'Prices and history',
      text: 'CNBC, Yahoo Finance, Swissquote and the World Gold Council. Futures and some other quotes are delayed.',
    },
    exchangeRates: {
      title: 'Exchange rates',
      text: 'Euro reference rates from the European Central Bank, converted to rates per US dollar. Earlier history comes from the Federal Reserve’s H.10 release, through FRED.',
    },
    realRate: {
      title: 'Real interest rate',
      text: 'The 10-year Treasury yield minus 10-year breakeven inflation, from FRED, Federal Reserve Bank of St. Louis.',
    },
    news: {
      title: 'News',
      text: 'Headlines and logos belong to the publisher named on each item. Troyline estimates the tone of a headline automatically, and can get it wrong.',
    },
    odds: {
      title: 'Market odds',
      text: 'Polymarket. Odds are prices set by traders, not forecasts by Troyline.',
    },
    artwork: {
      title: 'Type and icons',
      text: 'Inter by The Inter Project Authors, under the SIL Open Font License. Material Design Icons by Pictogrammers, under the Apache License 2.0.',
    },
  },
} as const;

export const signals = {
  title: 'Signals',
  odds: {
    title: 'Market odds',
    seeAll: 'See all',
    yes: 'yes',
    change_one: '{{points}} pt 24h',
    change_other: '{{points}} pts 24h',
    themes: {
      rates: 'Interest rates',
      inflation: 'Inflation',
      recession: 'Recession',
      reserves: 'Gold reserves',
    },
    explanation:
      'Odds are the prices at which people trade these questions on a prediction market. They are opinions, not forecasts by Troyline.',
    emptyTitle: 'No open markets',
    emptyMessage:
      'Odds on rates, inflation, recession and gold reserves appear here while they trade.',
    unavailable: 'Odds unavailable',
  },
  news: {
    title: 'News',
    tones: {positive: 'Bullish', negative: 'Bearish', neutral: 'Neutral'},
    age: {
      now: 'now',
      minutes: '{{value}} min',
      hours: '{{value}} h',
      days: '{{value}} d',
    },
    emptyTitle: 'No headlines right now',
    emptyMessage: 'Pull down to check for new stories.',
    unavailable: 'News unavailable',
  },
  article: {
    errorTitle: 'This article did not load',
    errorMessage: 'Check your connection, then try again.',
    insecureTitle: 'This link is not secure',
    insecureMessage:
      'Troyline only opens articles over an encrypted connection.',
  },
} as const;

export const ratios = {
  title: 'Ratios',
  range: 'Chart range',
  unavailable: 'Chart unavailable',
  meaning: 'What it means',
  statistics: {
    title: 'In this period',
    low: 'Low',
    mean: 'Average',
    high: 'High',
  },
  goldSilver: {
    name: 'Gold / Silver',
    shortName: 'Gold/Silver',
    unit: 'oz of silver per oz',
    meaning:
      'How many ounces of silver one ounce of gold buys: the higher it is, the dearer gold is next to silver.',
  },
  bitcoinGold: {
    name: 'BTC / Gold',
    shortName: 'BTC/Gold',
    unit: 'oz of gold per BTC',
    meaning:
      'How many ounces of gold one bitcoin buys: it rises when bitcoin does better than gold.',
  },
  realRate: {
    name: 'Real interest rate',
    shortName: 'Real rate',
    unit: '10-year Treasury after inflation',
    asOf: 'Real interest rate · {{date}}',
    meaning:
      'What a 10-year Treasury pays after expected inflation: the lower it is, the less you give up by holding gold.',
    locked: 'See what Treasuries pay after inflation.',
    terms: 'How it adds up',
    treasuryYield: '10-year Treasury yield',
    breakeven: 'Less expected inflation',
  },
} as const;

export const premium = {
  unlock: 'Unlock',
  brand: 'Troyline Premium',
  headline: 'Know what your\ngold is worth',
  features: {
    portfolio: {
      title: 'Portfolio',
      detail: 'Live profit on every purchase and sale',
    },
    whatIf: {title: 'What-If', detail: 'Any past date, against the S&P 500'},
    calculator: {
      title: 'Karat calculator',
      detail: '24K to 9K, in grams, tola, tael and more',
    },
    analysis: {
      title: 'Deeper analysis',
      detail: 'Real interest rate, futures and miners',
    },
  },
  plansLabel: 'Plans',
  plans: {yearly: 'Yearly', monthly: 'Monthly', lifetime: 'Lifetime'},
  billing: {
    yearly: 'Billed yearly',
    monthly: 'Billed monthly',
    lifetime: 'Pay once',
  },
  trialBilling: {
    yearly: '{{duration}} free, then billed yearly',
    monthly: '{{duration}} free, then billed monthly',
    lifetime: '{{duration}} free, then pay once',
  },
  duration: {
    day_one: '{{count}} day',
    day_other: '{{count}} days',
    month_one: '{{count}} month',
    month_other: '{{count}} months',
    year_one: '{{count}} year',
    year_other: '{{count}} years',
  },
  saving: 'Save {{percent}}',
  startTrial: {
    day: 'Start {{length}}-day free trial',
    month: 'Start {{length}}-month free trial',
    year: 'Start {{length}}-year free trial',
  },
  purchase: 'Purchase',
  purchaseFor: 'Purchase for {{price}}',
  afterTrial: 'Free for {{duration}}.',
  renewal: {
    yearly: 'Renews at {{price}} a year until you cancel.',
    monthly: 'Renews at {{price}} a month until you cancel.',
    lifetime: 'One payment of {{price}}. No subscription.',
  },
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  unavailable: {
    title: 'Plans are unavailable',
    message: 'The store did not answer. Check your connection and try again.',
  },
  outcomes: {
    purchased: 'Premium is unlocked',
    restored: 'Your purchase is restored',
    cancelled: 'Purchase cancelled. You were not charged.',
    pending:
      'Your purchase is waiting for approval or payment. Premium unlocks as soon as it goes through.',
    purchaseFailed:
      'The purchase did not go through. Try again, or tap Restore if you were charged.',
    nothingToRestore: 'This store account has no purchase to restore.',
    restoreFailed:
      'Could not reach the store. Check your connection and try again.',
  },
  locked: {
    title: 'This is part of Premium',
    message:
      'Anything you saved is still on this phone. You can export it from Settings.',
    seePlans: 'See plans',
  },
} as const;

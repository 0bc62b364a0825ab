export const alerts = {
  title: 'Price alerts',
  add: 'New alert',
  directions: {above: 'Above', below: 'Below'},
  rule: {above: 'Above · per {{unit}}', below: 'Below · per {{unit}}'},
  perUnit: 'per {{unit}}',
  currentPrice: 'Gold now',
  lastPrice: 'Last gold price',
  priceUnavailable: 'No price yet. Checks start when one arrives.',
  distance: '{{percent}} away',
  waiting: 'Watching',
  reached: 'Reached',
  lastReached: 'Last reached {{time}}',
  limitReached: 'You have {{limit}} alerts. Delete one to add another.',
  backgroundNote:
    'Troyline checks your alerts with every new price while it is open. When it is closed, your phone decides when background checks run, so an alert can be late or miss a brief move.',
  repeatNote:
    'An alert goes off once each time gold crosses its price. Alerts stay on this phone.',
  empty: {
    title: 'No alerts yet',
    message: 'Get told when gold reaches your price.',
  },
  unreadable: {
    title: 'Your alerts could not be opened',
    message:
      'They may come from a newer version of Troyline. Update the app and try again, or start with an empty list.',
    reset: 'Start with an empty list',
  },
  permission: {
    message: 'Notifications are off. Alerts show only inside Troyline.',
    allow: 'Turn on',
    openSettings: 'Open settings',
    openFailed: 'Could not open your phone’s settings.',
  },
  form: {
    editTitle: 'Edit alert',
    direction: 'Alert me when gold is',
    price: 'Price',
    suffix: '{{currency}} / {{unit}}',
    hint: 'Gold is at {{price}}',
    save: 'Save alert',
    delete: 'Delete alert',
    saved: 'Alert saved',
    deleted: 'Alert deleted',
    errors: {
      above: 'Enter more than the current {{price}}',
      below: 'Enter less than the current {{price}}',
      duplicate: 'You already have this alert',
    },
  },
  discard: {
    title: 'Discard your changes?',
    message: 'The price you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  message: {
    above: 'Gold rose to {{price}}',
    below: 'Gold fell to {{price}}',
    body: '{{price}} per {{unit}} at {{time}}',
  },
  banner: {
    more_one: '{{count}} more alert',
    more_other: '{{count}} more alerts',
    hint: 'Opens Market',
    dismiss: 'Dismiss alert',
  },
  checkFailed:
    'Gold crossed one of your alert prices, but the alert could not be updated. Free some space.',
} as const;

import {FIXTURE_RATES} from '../../dev/api-stub/fixtureInstruments';
import {
  type AlertMarket,
  type AlertTarget,
  createAlert,
  evaluateAlert,
  findTargetError,
} from '../../src/domain/alerts';
import {QUOTE_STALE_AFTER_MS} from '../../src/domain/quote';

const NOW = Date.parse('2027-01-11T14:41:00Z');
const TARGET: AlertTarget = {
  direction: 'above',
  targetPrice: 2050,
  currency: 'USD',
  priceUnit: 'oz',
};

function createMarket(price: number, ts = NOW): AlertMarket {
  return {
    quote: {
      symbol: 'XAU',
      price,
      prevClose: price,
      high: price,
      low: price,
      ts,
    },
    rates: {...FIXTURE_RATES, EUR: 0.9},
  };
}

/** Evaluates one quote a second, and returns the prices at which the alert fired. */
function listCrossings(changes: Partial<AlertTarget>, prices: number[]) {
  let alert = createAlert('id', {...TARGET, ...changes}, undefined);
  return prices.filter((price, index) => {
    const previous = alert.lastCrossing;
    alert = evaluateAlert(alert, createMarket(price, NOW + index * 1000), NOW);
    return alert.lastCrossing !== previous;
  });
}

describe('evaluateAlert', () => {
  it('fires once while the price stays above the target', () => {
    expect(listCrossings({}, [2049.99, 2051, 2060, 2055])).toEqual([2051]);
  });

  it('fires again after the price has crossed back', () => {
    expect(listCrossings({}, [2051, 2049, 2052])).toEqual([2051, 2052]);
  });

  it('fires a below alert on a fall', () => {
    const target = {direction: 'below', targetPrice: 1950} as const;

    expect(listCrossings(target, [2100, 1949, 1900])).toEqual([1949]);
  });

  it('fires when the displayed price equals the target', () => {
    expect(listCrossings({}, [2049.994, 2049.996])).toEqual([2049.996]);
  });

  it('rounds a tie up, as the display does', () => {
    expect(listCrossings({}, [2049.995])).toEqual([2049.995]);
  });

  it('compares in the currency and unit of the alert', () => {
    const target = {currency: 'EUR', priceUnit: 'g', targetPrice: 60} as const;

    expect(listCrossings(target, [2073, 2074])).toEqual([2074]);
  });

  it('ignores a stale quote', () => {
    const alert = createAlert('id', TARGET, undefined);
    const market = createMarket(2100, NOW - QUOTE_STALE_AFTER_MS - 1);

    expect(evaluateAlert(alert, market, NOW)).toBe(alert);
  });

  it('is not re-armed by a quote older than its crossing', () => {
    const alert = createAlert('id', TARGET, undefined);
    const fired = evaluateAlert(alert, createMarket(2100), NOW);

    expect(evaluateAlert(fired, createMarket(2000, NOW - 1), NOW)).toBe(fired);
  });

  it('ignores a quote without the exchange rate', () => {
    const alert = createAlert('id', {...TARGET, currency: 'EUR'}, undefined);
    const market = {...createMarket(9000), rates: undefined};

    expect(evaluateAlert(alert, market, NOW)).toBe(alert);
  });
});

describe('findTargetError', () => {
  it.each([
    ['above', 2000, 'alreadyReached'],
    ['below', 2001, 'alreadyReached'],
    ['below', 0, 'notPositive'],
    ['above', 2050, 'duplicate'],
    ['above', 2051, undefined],
  ] as const)(
    'gives %s %d the error %s',
    (direction, targetPrice, expected) => {
      const target = {...TARGET, direction, targetPrice};
      const alerts = [createAlert('id', TARGET, undefined)];

      expect(findTargetError(target, alerts, createMarket(2000))).toBe(
        expected,
      );
    },
  );

  it('accepts a target when there is no price', () => {
    const market = {quote: undefined, rates: undefined};

    expect(findTargetError(TARGET, [], market)).toBeUndefined();
  });
});

import {DAY_MS} from '../../src/domain/calendarDate';
import {
  type Entitlement,
  getYearlySaving,
  isCacheValid,
  type Plan,
} from '../../src/domain/entitlement';

const CHECKED_AT = Date.parse('2027-01-01T00:00:00Z');
const ENTITLEMENT: Entitlement = {
  premium: true,
  plan: 'monthly',
  expiresAt: '2027-01-02T00:00:00Z',
  checkedAt: new Date(CHECKED_AT).toISOString(),
};

function createPlans(monthlyPrice: number, yearlyPrice: number): Plan[] {
  return [
    {id: 'monthly', displayPrice: '', price: monthlyPrice, trial: null},
    {id: 'yearly', displayPrice: '', price: yearlyPrice, trial: null},
  ];
}

describe('isCacheValid', () => {
  it.each([
    ['accepts a cache of exactly 7 days', 7 * DAY_MS, true],
    ['rejects a cache older than 7 days', 7 * DAY_MS + 1, false],
    ['rejects a cache dated in the future', -1, false],
  ])('%s', (_name, age, expected) => {
    expect(isCacheValid(ENTITLEMENT, CHECKED_AT + age)).toBe(expected);
  });

  it('rejects a cache with an invalid date', () => {
    const entitlement = {...ENTITLEMENT, checkedAt: 'yesterday'};

    expect(isCacheValid(entitlement, CHECKED_AT)).toBe(false);
  });
});

describe('getYearlySaving', () => {
  it.each([
    [4.99, 29.99, 49],
    [4.99, 29.94, 50],
    [0.7, 4.2, 50],
    [800, 7200, 25],
  ])('gives %d a month and %d a year %d percent', (monthly, yearly, saving) => {
    expect(getYearlySaving(createPlans(monthly, yearly))).toBe(saving);
  });

  it('is undefined when the yearly plan is not cheaper', () => {
    expect(getYearlySaving(createPlans(5, 60))).toBeUndefined();
  });

  it('is undefined without a monthly plan', () => {
    expect(getYearlySaving(createPlans(5, 30).slice(1))).toBeUndefined();
  });
});

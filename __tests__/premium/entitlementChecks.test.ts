import {DAY_MS} from '../../src/domain/calendarDate';
import type {AppServices} from '../../src/services/AppServices';
import {marketApi} from '../../src/api/marketApi';
import {createAppStore} from '../../src/store/createAppStore';
import {loadEntitlement} from '../../src/store/entitlement/entitlementCache';
import {selectAccess} from '../../src/store/entitlement/entitlementSlice';
import {
  BILLING_TIMEOUT_MS,
  purchasePlan,
  restorePurchases,
  watchEntitlement,
} from '../../src/store/entitlement/entitlementThunks';
import type {AppStore} from '../../src/store/types';
import {createTestEnvironment, NOW} from '../support/testServices';
import {createFreeEnvironment} from './support';

async function launchStore(services: AppServices): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(loadEntitlement());
  store.dispatch(watchEntitlement());
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function refocusStore(store: AppStore): Promise<void> {
  store.dispatch(marketApi.internalActions.onFocusLost());
  store.dispatch(marketApi.internalActions.onFocus());
  await jest.advanceTimersByTimeAsync(0);
}

it.each([
  ['uses a cache of 6 days', 6 * DAY_MS, 'premium'],
  ['ignores a cache of 8 days', 8 * DAY_MS, 'free'],
  ['ignores a cache dated in the future', -DAY_MS, 'free'],
])('%s when the check fails', async (_name, age, expected) => {
  const {services} = createTestEnvironment();
  await launchStore(services);
  services.billing.checkOutcome = 'fail';
  jest.setSystemTime(NOW + age);

  const store = await launchStore(services);

  expect(selectAccess(store.getState())).toBe(expected);
});

it('does not extend the cache when a check fails', async () => {
  const {services} = createTestEnvironment();
  await launchStore(services);
  services.billing.checkOutcome = 'fail';
  jest.setSystemTime(NOW + 6 * DAY_MS);
  const store = await launchStore(services);
  jest.setSystemTime(NOW + 8 * DAY_MS);

  await refocusStore(store);

  expect(selectAccess(store.getState())).toBe('free');
});

it('treats the user as free when the check times out without a cache', async () => {
  const {services} = createTestEnvironment();
  services.billing.checkOutcome = 'timeout';
  const store = await launchStore(services);

  await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

  expect(selectAccess(store.getState())).toBe('free');
});

it('prefers the store’s answer to the cache', async () => {
  const {services} = createTestEnvironment();
  await launchStore(services);
  services.billing.ownedPlan = null;

  const store = await launchStore(services);

  expect(selectAccess(store.getState())).toBe('free');
});

it('ignores a check that started before a purchase', async () => {
  const {services} = createFreeEnvironment();
  services.billing.checkOutcome = 'timeout';
  const store = await launchStore(services);
  await store.dispatch(purchasePlan('monthly'));

  await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

  expect(selectAccess(store.getState())).toBe('premium');
});

it('keeps premium when a restore fails', async () => {
  const {services} = createTestEnvironment();
  services.billing.restoreOutcome = 'fail';
  const store = await launchStore(services);

  await store.dispatch(restorePurchases());

  expect(selectAccess(store.getState())).toBe('premium');
});

it('replaces an unreadable cache', async () => {
  const {services} = createTestEnvironment();
  await services.files.writeFile('documents', 'entitlement.1.json', '{"ver');
  await launchStore(services);
  services.billing.checkOutcome = 'fail';

  const store = await launchStore(services);

  expect(selectAccess(store.getState())).toBe('premium');
});

it('unlocks a purchase when the cache cannot be written', async () => {
  const {services} = createFreeEnvironment();
  services.files.selectFault = () => 'reject';
  const store = await launchStore(services);

  await store.dispatch(purchasePlan('lifetime'));

  expect(selectAccess(store.getState())).toBe('premium');
});

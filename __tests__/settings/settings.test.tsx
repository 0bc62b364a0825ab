import {screen} from '@testing-library/react-native';

import type {PlanId} from '../../src/domain/entitlement';
import {pressControl, relaunchApp, renderApp} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';

async function openSettings(plan: PlanId | null = 'yearly') {
  const {services} = createTestEnvironment();
  services.billing.ownedPlan = plan;
  await renderApp(services);
  await pressControl('tab', 'Settings');
  return services;
}

it.each([
  ['Currency', 'EUR'],
  ['Price per', 'Tola'],
  ['Chart style', 'Dots'],
  ['Appearance', 'Dark'],
])('keeps the %s choice after a relaunch', async (row, option) => {
  const services = await openSettings();
  await pressControl('button', new RegExp(`^${row},`));
  await pressControl('radio', option);

  await relaunchApp(services);
  await pressControl('tab', 'Settings');

  expect(
    screen.getByRole('button', {name: `${row}, ${option}`}),
  ).toBeOnTheScreen();
});

it('opens the store’s management page from a subscription', async () => {
  const {billing} = await openSettings();

  await pressControl('button', 'Premium · Yearly, Until Jan 11, 2028, Manage');

  expect(billing.managementOpenCount).toBe(1);
});

it('offers no management for the lifetime plan', async () => {
  await openSettings('lifetime');

  expect(screen.getByText('Premium · Lifetime')).toBeOnTheScreen();
  expect(screen.queryByText('Manage')).toBeNull();
});

it('returns to Settings after a purchase that started there', async () => {
  await openSettings(null);
  await pressControl('button', /^Get Premium/);

  await pressControl('button', 'Start 7-day free trial');

  expect(screen.getByText('Premium · Yearly')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const {billing} = await openSettings(null);
  billing.restorablePlan = 'monthly';

  await pressControl('button', 'Restore purchases');

  expect(screen.getByText('Premium · Monthly')).toBeOnTheScreen();
});

it('reports a failed restore', async () => {
  const {billing} = await openSettings(null);
  billing.restoreOutcome = 'fail';

  await pressControl('button', 'Restore purchases');

  expect(screen.getByText(/^Could not reach the store/)).toBeOnTheScreen();
});

it.each([
  ['Privacy', /no accounts/],
  ['Terms of use', /renew automatically/],
  ['Data sources', /European Central Bank/],
])('opens %s in the app', async (row, text) => {
  await openSettings();

  await pressControl('button', row);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows the version', async () => {
  const {appVersion} = await openSettings();

  expect(screen.getByText(appVersion)).toBeOnTheScreen();
});

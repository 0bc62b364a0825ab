import {act, screen} from '@testing-library/react-native';

import {
  FAKE_STORE_TIMEOUT_MS,
  type FakeBillingService,
} from '../../dev/fakes/FakeBillingService';
import {BILLING_TIMEOUT_MS} from '../../src/store/entitlement/entitlementThunks';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';
import {countLockedTabs, createFreeEnvironment} from './support';

const TRIAL_BUTTON = 'Start 7-day free trial';

async function openPaywall(billingState: Partial<FakeBillingService> = {}) {
  const {services} = createFreeEnvironment();
  Object.assign(services.billing, billingState);
  await renderApp(services);
  await pressControl('tab', 'Calculator, premium');
  return services.billing;
}

function getCalculatorTab() {
  return screen.getByRole('tab', {name: 'Calculator'});
}

it('lists the store’s plans with the trial and the computed saving', async () => {
  await openPaywall();

  const labels = screen
    .getAllByRole('radio')
    .map(radio => radio.props.accessibilityLabel);

  expect(labels).toEqual([
    'Yearly, $29.99, 7 days free, then billed yearly, Save 49%',
    'Monthly, $4.99, Billed monthly',
    'Lifetime, $79.99, Pay once',
  ]);
});

it('offers no trial to a user who is not eligible', async () => {
  await openPaywall({
    plans: [{id: 'yearly', displayPrice: '¥4,500', price: 4500, trial: null}],
  });

  expect(screen.getByText('Purchase for ¥4,500')).toBeOnTheScreen();
  expect(screen.queryByText(/free/i)).toBeNull();
});

it('purchases the selected plan and continues to the locked tab', async () => {
  const billing = await openPaywall();
  await pressControl('radio', /^Lifetime/);

  await pressControl('button', 'Purchase for $79.99');

  expect(billing.ownedPlan).toBe('lifetime');
  expect(getCalculatorTab()).toBeSelected();
});

it.each([
  ['cancel', /^Purchase cancelled/],
  ['pending', /waiting for approval/],
  ['fail', /did not go through/],
  ['timeout', /did not go through/],
] as const)('explains the purchase outcome %s', async (outcome, message) => {
  await openPaywall({purchaseOutcome: outcome});

  await pressControl('button', TRIAL_BUTTON);
  await advanceTime(FAKE_STORE_TIMEOUT_MS);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('blocks other store requests during a purchase', async () => {
  await openPaywall({purchaseOutcome: 'timeout'});

  await pressControl('button', TRIAL_BUTTON);

  expect(screen.getByRole('button', {name: TRIAL_BUTTON})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeDisabled();
});

it('continues when a pending purchase completes', async () => {
  const billing = await openPaywall({purchaseOutcome: 'pending'});
  await pressControl('button', TRIAL_BUTTON);

  act(() => billing.emitPlanChange('yearly'));
  await advanceTime();

  expect(getCalculatorTab()).toBeSelected();
});

it('continues after a restore', async () => {
  await openPaywall({restorablePlan: 'monthly'});

  await pressControl('button', 'Restore');

  expect(getCalculatorTab()).toBeSelected();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('button', 'Restore');

  expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
});

it('reports unavailable plans when the store times out', async () => {
  await openPaywall({plansOutcome: 'timeout'});

  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByText('Plans are unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Purchase'})).toBeDisabled();
});

it('loads the plans again on retry', async () => {
  const billing = await openPaywall({plansOutcome: 'fail'});
  billing.plansOutcome = 'succeed';

  await pressControl('button', 'Try again');

  expect(screen.getByRole('button', {name: TRIAL_BUTTON})).toBeEnabled();
});

it('stays locked after the Paywall is closed', async () => {
  await openPaywall();

  await pressControl('button', 'Close');

  expect(countLockedTabs()).toBe(3);
});

import {act, fireEvent, screen} from '@testing-library/react-native';

import {navigationRef} from '../../src/navigation/navigationRef';
import {returnToForeground} from '../support/appState';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';
import {countLockedTabs, createFreeEnvironment} from './support';

const LOCKED_TITLE = 'This is part of Premium';

async function openStackScreen(name: 'HoldingEditor' | 'ClosedPositions') {
  act(() => navigationRef.navigate(name));
  await advanceTime();
}

it.each(['Portfolio', 'What-If', 'Calculator'])(
  'opens the Paywall from the locked %s tab',
  async tab => {
    await renderApp(createFreeEnvironment().services);

    await pressControl('tab', `${tab}, premium`);

    expect(screen.getByText('Troyline Premium')).toBeOnTheScreen();
  },
);

it('shows no lock while the first check is running', async () => {
  const {services} = createTestEnvironment();
  services.billing.checkOutcome = 'timeout';

  await renderApp(services);

  expect(countLockedTabs()).toBe(0);
  expect(screen.queryAllByRole('button', {name: /^Unlock/})).toEqual([]);
});

it('opens a premium screen from the cache before the store answers', async () => {
  const {services} = createTestEnvironment();
  await renderApp(services);
  services.billing.checkOutcome = 'timeout';
  await relaunchApp(services);

  await pressControl('tab', 'Portfolio');

  expect(screen.getByText('No holdings yet')).toBeOnTheScreen();
});

it('checks the entitlement on a return to the foreground', async () => {
  const {services} = createTestEnvironment();
  await renderApp(services);
  services.billing.ownedPlan = null;

  await returnToForeground();

  expect(countLockedTabs()).toBe(3);
});

it('locks the open tab when premium ends', async () => {
  const {services} = createTestEnvironment();
  await renderApp(services);
  await pressControl('tab', 'Calculator');

  act(() => services.billing.emitPlanChange(null));

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('locks closed positions when premium ends', async () => {
  const {services} = createTestEnvironment();
  await renderApp(services);
  await openStackScreen('ClosedPositions');

  act(() => services.billing.emitPlanChange(null));

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('locks the open screen of a miner when premium ends', async () => {
  const {services} = createTestEnvironment();
  await renderApp(services);
  await pressControl('button', /^NEM,/);

  act(() => services.billing.emitPlanChange(null));

  expect(screen.queryByRole('img', {name: /^Newmont chart/})).toBeNull();
});

it('keeps the input of an open holding editor when premium ends', async () => {
  const {services} = createTestEnvironment();
  await renderApp(services);
  await openStackScreen('HoldingEditor');
  fireEvent.changeText(screen.getByLabelText(/^Note/), 'Wedding ring');

  act(() => services.billing.emitPlanChange(null));

  expect(screen.getByDisplayValue('Wedding ring')).toBeOnTheScreen();
});

it('does not open the holding editor for a free user', async () => {
  await renderApp(createFreeEnvironment().services);

  await openStackScreen('HoldingEditor');

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

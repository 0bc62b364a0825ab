import {act, screen} from '@testing-library/react-native';

import {QUOTE_POLL_INTERVAL_MS} from '../../src/api/marketApi';
import {checkAlertsInBackground} from '../../src/store/alerts/backgroundCheck';
import {changeAppState} from '../support/appState';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import type {TestEnvironment} from '../support/testServices';
import {createAlertEnvironment} from './support';

const BANNER_TITLE = 'Gold rose to $2,050.00';

async function pollPrice({stub}: TestEnvironment, price: number) {
  stub.market.setQuote('XAU', {price});
  await advanceTime(QUOTE_POLL_INTERVAL_MS);
}

it('shows a banner that opens Market', async () => {
  const environment = await createAlertEnvironment();
  await renderApp(environment.services);
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Privacy');
  await pollPrice(environment, 2060);

  await pressControl('button', /^Gold rose to \$2,050.00/);

  expect(screen.getByRole('tab', {name: 'Market'})).toBeSelected();
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('opens Market when a notification is tapped', async () => {
  const {services} = await createAlertEnvironment();
  await renderApp(services);
  await pressControl('tab', 'Settings');
  const message = {title: BANNER_TITLE, body: ''};

  act(() => services.push.emitEvent({type: 'opened', message}));

  expect(screen.getByRole('tab', {name: 'Market'})).toBeSelected();
});

it('does not repeat an alert after a relaunch', async () => {
  const environment = await createAlertEnvironment();
  await renderApp(environment.services);
  await pollPrice(environment, 2060);

  await relaunchApp(environment.services);
  await pollPrice(environment, 2070);

  expect(environment.services.push.shownMessages).toHaveLength(1);
});

it('does not repeat an alert that fired in the background', async () => {
  const {services, stub} = await createAlertEnvironment();
  await renderApp(services);
  await changeAppState('background');
  stub.market.setQuote('XAU', {price: 2060});
  await act(() => services.background.runTask());

  await changeAppState('active');

  expect(services.push.shownMessages).toHaveLength(1);
});

it('shows a background crossing at launch when permission is refused', async () => {
  const {services, stub} = await createAlertEnvironment();
  services.push.permission = 'denied';
  stub.market.setQuote('XAU', {price: 2060});
  await checkAlertsInBackground(services);
  stub.market.setQuote('XAU', {price: 2000});

  await renderApp(services);

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('reports a crossing that cannot be saved', async () => {
  const environment = await createAlertEnvironment();
  await renderApp(environment.services);
  environment.services.files.selectFault = ({type}) =>
    type === 'writeFile' ? 'reject' : undefined;

  await pollPrice(environment, 2060);

  expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
});

it('waits for the current exchange rate before it fires', async () => {
  const {services, stub} = await createAlertEnvironment({
    currency: 'EUR',
    targetPrice: 1850,
  });
  await renderApp(services);
  stub.market.setQuote('XAU', {price: 2060});
  stub.market.fxRates.rates.EUR = 0.88;
  stub.setSwitches({delayMs: 1000, match: '/fx'});

  await relaunchApp(services);
  await advanceTime(2000);

  expect(services.push.shownMessages).toEqual([]);
});

it('fires at the cached exchange rate when its request fails', async () => {
  const {services, stub} = await createAlertEnvironment({
    currency: 'EUR',
    targetPrice: 1850,
  });
  await renderApp(services);
  stub.market.setQuote('XAU', {price: 2060});
  stub.setSwitches({delayMs: 1000, fault: 'error', match: '/fx'});

  await relaunchApp(services);
  await advanceTime(2000);

  expect(services.push.shownMessages).toHaveLength(1);
});

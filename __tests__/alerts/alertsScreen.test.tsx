import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import type {AppServices} from '../../src/services/AppServices';
import {returnToForeground} from '../support/appState';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';
import {createAlertEnvironment} from './support';

async function openAlerts(services: AppServices) {
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Price alerts,/);
}

async function startAlert(price: string) {
  await pressControl('button', 'New alert');
  fireEvent.changeText(screen.getByLabelText('Price'), price);
}

async function addAlert(price: string) {
  await startAlert(price);
  await pressControl('button', 'Save alert');
}

it('saves in the display currency, with the direction of the price', async () => {
  const {services} = createTestEnvironment();
  await openAlerts({...services, deviceCurrency: 'EUR'});

  await addAlert('1,750.50');

  expect(
    screen.getByRole('button', {name: /^€1,750.50, Below · per troy oz/}),
  ).toBeOnTheScreen();
});

it('fills in a price from a suggested offset', async () => {
  await openAlerts(createTestEnvironment().services);
  await pressControl('button', 'New alert');

  await pressControl('button', '+5%');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('2100');
});

it('refuses a target that the price has already reached', async () => {
  await openAlerts(createTestEnvironment().services);
  await startAlert('1900');
  await pressControl('radio', 'Above');

  await pressControl('button', 'Save alert');

  expect(
    screen.getByText('Enter more than the current $2,000.00'),
  ).toBeOnTheScreen();
});

it('keeps the form open when the write fails', async () => {
  const {services} = createTestEnvironment();
  await openAlerts(services);
  services.files.selectFault = () => 'reject';

  await addAlert('2100');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('2100');
});

it('asks before it discards a typed price', async () => {
  await openAlerts(createTestEnvironment().services);
  await startAlert('2100');

  await pressControl('button', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('draws the discard dialog inside the modal of its sheet on iOS', async () => {
  await openAlerts(createTestEnvironment().services);
  await startAlert('2100');

  await pressControl('button', 'Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('keeps the currency of an alert when it is edited', async () => {
  const {services} = await createAlertEnvironment({currency: 'EUR'});
  await openAlerts(services);
  await pressControl('button', /^€2,050.00/);
  fireEvent.changeText(screen.getByLabelText('Price'), '1900');

  await pressControl('button', 'Save alert');

  expect(screen.getByText('€1,900.00')).toBeOnTheScreen();
  expect(screen.queryByText('€2,050.00')).toBeNull();
});

it('deletes an alert', async () => {
  await openAlerts((await createAlertEnvironment()).services);
  await pressControl('button', /^\$2,050.00/);

  await pressControl('button', 'Delete alert');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

it('links to the system settings after permission is refused', async () => {
  const {services} = createTestEnvironment();
  services.push.promptAnswer = 'denied';
  await openAlerts(services);
  await addAlert('2100');

  await pressControl('button', 'Open settings');

  expect(services.push.settingsOpenCount).toBe(1);
});

it('hides the permission notice once permission is granted', async () => {
  const {services} = await createAlertEnvironment();
  services.push.permission = 'denied';
  await openAlerts(services);
  services.push.permission = 'granted';

  await returnToForeground();

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

it('keeps an unreadable file when the user starts an empty list', async () => {
  const {services} = createTestEnvironment();
  await services.files.writeFile('documents', 'alerts.1.json', '{"version":2}');
  await openAlerts(services);

  await pressControl('button', 'Start with an empty list');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  expect(await services.files.readFile('documents', 'alerts.1.archived')).toBe(
    '{"version":2}',
  );
});

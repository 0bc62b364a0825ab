import {screen} from '@testing-library/react-native';

import {relaunchApp, renderApp} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';

it('shows the spot price', async () => {
  const {services} = createTestEnvironment();

  await renderApp(services);

  expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
});

it('shows the cached price after an offline relaunch', async () => {
  const {services, stub} = createTestEnvironment();
  await renderApp(services);
  stub.setSwitches({fault: 'offline'});

  await relaunchApp(services);

  expect(screen.getByTestId('spot-price')).toHaveTextContent('$2,000.00');
  expect(screen.getByRole('img', {name: /chart from/})).toBeOnTheScreen();
});

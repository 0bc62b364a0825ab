import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {advanceTime, pressControl, renderApp} from '../support/renderApp';
import {createTestEnvironment} from '../support/testServices';

const PORTRAIT = {width: 390, height: 844, scale: 3, fontScale: 1};
const LANDSCAPE = {...PORTRAIT, width: 844, height: 390};

async function renderMarket() {
  const {services} = createTestEnvironment();
  Dimensions.set({window: PORTRAIT});
  await renderApp(services);
  return services.orientation;
}

async function resizeWindow(window: typeof PORTRAIT) {
  act(() => Dimensions.set({window}));
  await advanceTime();
}

it('allows rotation on Market', async () => {
  const orientation = await renderMarket();

  expect(orientation.allowedOrientation).toBe('any');
});

it('locks other tabs to portrait', async () => {
  const orientation = await renderMarket();

  await pressControl('tab', 'Signals');

  expect(orientation.allowedOrientation).toBe('portrait');
});

it('ignores a device event that the window does not confirm', async () => {
  const orientation = await renderMarket();

  act(() => orientation.rotateDevice('landscape'));

  expect(screen.queryByTestId('fullscreen-chart')).toBeNull();
});

it('keeps rotation allowed when the window opens fullscreen', async () => {
  const orientation = await renderMarket();
  const setAllowed = jest.spyOn(orientation, 'setAllowedOrientation');

  await resizeWindow(LANDSCAPE);

  expect(screen.getByTestId('fullscreen-chart')).toBeOnTheScreen();
  expect(setAllowed).not.toHaveBeenCalledWith('portrait');
});

it('locks to landscape when the button opens fullscreen', async () => {
  const orientation = await renderMarket();

  await pressControl('button', 'Open full screen');

  expect(orientation.allowedOrientation).toBe('landscape');
});

it('stays in portrait when fullscreen is closed with the device in landscape', async () => {
  const orientation = await renderMarket();
  act(() => orientation.rotateDevice('landscape'));
  await resizeWindow(LANDSCAPE);

  await pressControl('button', 'Close');

  expect(orientation.allowedOrientation).toBe('portrait');
});

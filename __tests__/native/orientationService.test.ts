import {Platform} from 'react-native';
import OrientationLocker, {
  OrientationType,
} from 'react-native-orientation-locker';

import {createOrientationService} from '../../src/native/orientationService';

jest.mock('react-native-orientation-locker/src/orientation', () => ({
  getAutoRotateState: jest.fn(),
  getDeviceOrientation: jest.fn(),
  lockToPortrait: jest.fn(),
  lockToLandscape: jest.fn(),
  lockToLandscapeLeft: jest.fn(),
  lockToLandscapeRight: jest.fn(),
  unlockAllOrientations: jest.fn(),
  addDeviceOrientationListener: jest.fn(),
}));

const locker = jest.mocked(OrientationLocker);

function createService({
  platform = 'android' as 'android' | 'ios',
  canRotate = true,
  deviceOrientation = OrientationType.PORTRAIT,
} = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  locker.getAutoRotateState.mockImplementation(reply => reply(canRotate));
  locker.getDeviceOrientation.mockImplementation(reply =>
    reply(deviceOrientation),
  );
  return createOrientationService();
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function rotateDevice(orientation: OrientationType) {
  locker.addDeviceOrientationListener.mock.calls[0][0](orientation);
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('lets the window follow the device', async () => {
  createService().setAllowedOrientation('any');
  await flushPromises();

  expect(locker.unlockAllOrientations).toHaveBeenCalled();
});

it('stays in portrait while auto-rotate is off on Android', async () => {
  createService({canRotate: false}).setAllowedOrientation('any');
  await flushPromises();

  expect(locker.unlockAllOrientations).not.toHaveBeenCalled();
  expect(locker.lockToPortrait).toHaveBeenCalled();
});

it('applies only the latest of two requests', async () => {
  const service = createService();

  service.setAllowedOrientation('any');
  service.setAllowedOrientation('landscape');
  await flushPromises();

  expect(locker.unlockAllOrientations).not.toHaveBeenCalled();
  expect(locker.lockToLandscape).toHaveBeenCalled();
});

it('locks iOS to the landscape side on which the device is held', async () => {
  const deviceOrientation = OrientationType['LANDSCAPE-RIGHT'];
  const service = createService({platform: 'ios', deviceOrientation});

  service.setAllowedOrientation('landscape');
  await flushPromises();

  expect(locker.lockToLandscapeRight).toHaveBeenCalled();
});

it('reports upright and sideways, but not lying flat', async () => {
  const listener = jest.fn();
  createService().onDeviceRotation(listener);

  await rotateDevice(OrientationType['LANDSCAPE-LEFT']);
  await rotateDevice(OrientationType['FACE-UP']);
  await rotateDevice(OrientationType.PORTRAIT);

  expect(listener.mock.calls).toEqual([['landscape'], ['portrait']]);
});

it('reports no rotation while auto-rotate is off on Android', async () => {
  const listener = jest.fn();
  createService({canRotate: false}).onDeviceRotation(listener);

  await rotateDevice(OrientationType['LANDSCAPE-LEFT']);

  expect(listener).not.toHaveBeenCalled();
});

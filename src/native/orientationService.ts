import {AppState, Platform} from 'react-native';
import OrientationLocker, {
  type OrientationType,
} from 'react-native-orientation-locker';

import type {Orientation, OrientationService} from '../services/deviceServices';

/** Lying flat and upside down are absent: neither rotates the window. */
const ORIENTATIONS: Partial<Record<OrientationType, Orientation>> = {
  PORTRAIT: 'portrait',
  'LANDSCAPE-LEFT': 'landscape',
  'LANDSCAPE-RIGHT': 'landscape',
};

/**
 * iOS applies the user's rotation lock itself. On Android the library follows
 * the sensor regardless, so this module applies the lock.
 */
function isAutoRotateEnabled(): Promise<boolean> {
  return Platform.OS === 'android'
    ? new Promise(resolve => OrientationLocker.getAutoRotateState(resolve))
    : Promise.resolve(true);
}

function getDeviceOrientation(): Promise<OrientationType> {
  return new Promise(resolve =>
    OrientationLocker.getDeviceOrientation(resolve),
  );
}

export function createOrientationService(): OrientationService {
  let allowedOrientation: Orientation | 'any' = 'portrait';

  async function applyAllowedOrientation(): Promise<void> {
    const [canRotate, deviceOrientation] = await Promise.all([
      isAutoRotateEnabled(),
      getDeviceOrientation(),
    ]);
    if (allowedOrientation === 'any' && canRotate) {
      OrientationLocker.unlockAllOrientations();
    } else if (allowedOrientation !== 'landscape') {
      OrientationLocker.lockToPortrait();
    } else if (Platform.OS === 'android') {
      OrientationLocker.lockToLandscape();
    } else if (deviceOrientation === 'LANDSCAPE-RIGHT') {
      // `lockToLandscape` sets UIDevice.orientation, which iOS 16 ignores.
      OrientationLocker.lockToLandscapeRight();
    } else {
      OrientationLocker.lockToLandscapeLeft();
    }
  }

  // The library ignores a call that arrives while the app has no window.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      applyAllowedOrientation();
    }
  });

  return {
    setAllowedOrientation(orientation) {
      allowedOrientation = orientation;
      applyAllowedOrientation();
    },

    onDeviceRotation(listener) {
      let isSubscribed = true;
      async function handleRotation(type: OrientationType): Promise<void> {
        const orientation = ORIENTATIONS[type];
        if (orientation && (await isAutoRotateEnabled()) && isSubscribed) {
          listener(orientation);
        }
      }
      OrientationLocker.addDeviceOrientationListener(handleRotation);
      return () => {
        isSubscribed = false;
        OrientationLocker.removeDeviceOrientationListener(handleRotation);
      };
    },
  };
}

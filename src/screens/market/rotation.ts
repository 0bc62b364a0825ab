import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {useWindowDimensions} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import type {Orientation} from '../../services/deviceServices';

/**
 * Calls `onChange` when the window, not merely the device, turns. Device events
 * can be late or stale, so they only decide which orientations are allowed.
 */
function useWindowRotation(onChange: (orientation: Orientation) => void): void {
  const {width, height} = useWindowDimensions();
  const current = width > height ? 'landscape' : 'portrait';
  const previous = useRef(current);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    if (previous.current !== current) {
      previous.current = current;
      reportChange(current);
    }
  }, [current]);
}

/** Lets the window rotate while Market is focused, and opens the fullscreen chart. */
export function useRotateToFullscreen(): void {
  const navigation = useNavigation();
  const {orientation} = useServices();
  const deviceOrientation = useRef<Orientation>('portrait');

  useEffect(
    () =>
      orientation.onDeviceRotation(heldOrientation => {
        deviceOrientation.current = heldOrientation;
        if (heldOrientation === 'portrait' && navigation.isFocused()) {
          orientation.setAllowedOrientation('any');
        }
      }),
    [navigation, orientation],
  );

  useFocusEffect(
    useCallback(() => {
      // A chart closed while the phone is sideways must not reopen at once.
      const isUpright = deviceOrientation.current === 'portrait';
      orientation.setAllowedOrientation(isUpright ? 'any' : 'portrait');
      return () => {
        const routes = navigation.getParent()?.getState().routes ?? [];
        if (!routes.some(route => route.name === 'FullscreenChart')) {
          orientation.setAllowedOrientation('portrait');
        }
      };
    }, [navigation, orientation]),
  );

  useWindowRotation(windowOrientation => {
    if (windowOrientation === 'landscape' && navigation.isFocused()) {
      navigation.navigate('FullscreenChart', {openedBy: 'rotation'});
    }
  });
}

/** Holds the fullscreen chart in landscape, and closes it when the window turns back. */
export function useRotateToClose(openedBy: 'rotation' | 'button'): void {
  const navigation = useNavigation();
  const {orientation} = useServices();

  useEffect(() => {
    orientation.setAllowedOrientation(
      openedBy === 'button' ? 'landscape' : 'any',
    );
    // Once the phone is sideways, turning it upright closes the chart as usual.
    return orientation.onDeviceRotation(heldOrientation => {
      if (heldOrientation === 'landscape') {
        orientation.setAllowedOrientation('any');
      }
    });
  }, [openedBy, orientation]);

  useWindowRotation(windowOrientation => {
    if (windowOrientation === 'portrait' && navigation.isFocused()) {
      navigation.goBack();
    }
  });
}

import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {useWindowDimensions} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import type {Orientation} from '../../services/deviceServices';

/**
 * Calls `onChange` when the window, not merely the device, rotates. Device events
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
      orientation.onDeviceRotation(newOrientation => {
        deviceOrientation.current = newOrientation;
        if (newOrientation === 'portrait' && navigation.isFocused()) {
          orientation.setAllowedOrientation('any');
        }
      }),
    [navigation, orientation],
  );

  useFocusEffect(
    useCallback(() => {
      // A chart closed while the device is in landscape must not reopen at once.
      const isPortrait = deviceOrientation.current === 'portrait';
      orientation.setAllowedOrientation(isPortrait ? 'any' : 'portrait');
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

/** Locks the fullscreen chart to landscape, and closes it when the window rotates back. */
export function useRotateToClose(openedBy: 'rotation' | 'button'): void {
  const navigation = useNavigation();
  const {orientation} = useServices();

  useEffect(() => {
    orientation.setAllowedOrientation(
      openedBy === 'button' ? 'landscape' : 'any',
    );
    // Once the device is in landscape, rotating it to portrait closes the chart as usual.
    return orientation.onDeviceRotation(newOrientation => {
      if (newOrientation === 'landscape') {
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

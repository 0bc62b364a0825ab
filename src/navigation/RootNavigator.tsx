import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';

import {useColors, useScheme} from '../theme';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// A full-screen back swipe, the iOS 26 default, would take over chart scrubs.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

function useNavigationTheme(): Theme {
  const colors = useColors();
  const dark = useScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, dark],
  );
}

export function RootNavigator() {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';

import {AlertsScreen} from '../screens/alerts/AlertsScreen';
import {FullscreenChartScreen} from '../screens/market/FullscreenChartScreen';
import {InstrumentScreen} from '../screens/market/InstrumentScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {ClosedPositionsScreen} from '../screens/portfolio/ClosedPositionsScreen';
import {HoldingEditorScreen} from '../screens/portfolio/HoldingEditorScreen';
import {RatiosScreen} from '../screens/ratios/RatiosScreen';
import {InformationScreen} from '../screens/settings/InformationScreen';
import {ArticleScreen} from '../screens/signals/ArticleScreen';
import {OddsScreen} from '../screens/signals/OddsScreen';
import {ImportScreen} from '../screens/transfer/ImportScreen';
import {useColors, useScheme} from '../theme';
import {navigationRef} from './navigationRef';
import {PremiumGate} from './PremiumGate';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// A full-screen back swipe, the iOS 26 default, would take over chart scrubs.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

// Pushed, not presented: iOS then lets these screens open sheets and show toasts.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

const FULLSCREEN_OPTIONS = {animation: 'fade', gestureEnabled: false} as const;

interface LayoutProps {
  children: ReactElement;
}

function renderPremiumScreen({children}: LayoutProps) {
  return <PremiumGate>{children}</PremiumGate>;
}

function renderPremiumForm({children}: LayoutProps) {
  return <PremiumGate isForm>{children}</PremiumGate>;
}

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
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Instrument" component={InstrumentScreen} />
        <Stack.Screen name="Ratios" component={RatiosScreen} />
        <Stack.Screen name="Odds" component={OddsScreen} />
        <Stack.Screen
          name="ClosedPositions"
          component={ClosedPositionsScreen}
          layout={renderPremiumScreen}
        />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Information" component={InformationScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen
            name="HoldingEditor"
            component={HoldingEditorScreen}
            layout={renderPremiumForm}
          />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
        <Stack.Screen
          name="FullscreenChart"
          component={FullscreenChartScreen}
          options={FULLSCREEN_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {CalculatorScreen} from '../screens/calculator/CalculatorScreen';
import {MarketScreen} from '../screens/market/MarketScreen';
import {PortfolioScreen} from '../screens/portfolio/PortfolioScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SignalsScreen} from '../screens/signals/SignalsScreen';
import {WhatIfScreen} from '../screens/whatIf/WhatIfScreen';
import {PremiumGate} from './PremiumGate';
import {isPremiumTab} from './premiumTabs';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

interface TabLayoutProps {
  route: {name: keyof TabRoutes};
  children: ReactElement;
}

function renderTabLayout({route, children}: TabLayoutProps) {
  return isPremiumTab(route.name) ? (
    <PremiumGate tab={route.name}>{children}</PremiumGate>
  ) : (
    children
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Market" component={MarketScreen} />
      <Tab.Screen name="Signals" component={SignalsScreen} />
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="WhatIf" component={WhatIfScreen} />
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

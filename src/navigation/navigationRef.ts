import {createNavigationContainerRef} from '@react-navigation/native';

import type {StackRoutes} from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Does nothing before the navigator mounts, because Market is the initial tab. */
export function openMarket(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Tabs', {screen: 'Market'}, {pop: true});
  }
}

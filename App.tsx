import './src/i18n';

import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {ToastHost} from './src/components/ToastHost';
import {AppProviders} from './src/context/AppProviders';
import {useAppDispatch} from './src/hooks/storeHooks';
import {useMarketPolling} from './src/hooks/useMarketPolling';
import {RootNavigator} from './src/navigation/RootNavigator';
import {PushBanner} from './src/screens/alerts/PushBanner';
import {CrashBoundary} from './src/screens/crash/CrashBoundary';
import type {AppServices} from './src/services/AppServices';
import {watchAlerts} from './src/store/alerts/watchAlerts';
import {createAppStore} from './src/store/createAppStore';
import {watchEntitlement} from './src/store/entitlement/entitlementThunks';
import {launchApp} from './src/store/launchApp';
import {watchDeviceState} from './src/store/marketLifecycle';
import {defineStyles} from './src/theme';

/** A component of its own, so that polling state re-renders no screen. */
function MarketPoller() {
  useMarketPolling();
  return null;
}

function AppRoot() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    dispatch(launchApp()).then(() => setIsLaunched(true));
    return dispatch(watchDeviceState());
  }, [dispatch]);

  // Runs after the effects of PushBanner, which must be listening when alerts fire.
  useEffect(() => {
    const subscriptions = isLaunched
      ? [dispatch(watchEntitlement()), dispatch(watchAlerts())]
      : [];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dispatch, isLaunched]);

  return (
    <View style={styles.root}>
      {isLaunched && (
        <>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
          <MarketPoller />
          <PushBanner />
          <ToastHost />
        </>
      )}
    </View>
  );
}

interface AppProps {
  services: AppServices;
}

export function App({services}: AppProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <AppRoot />
    </AppProviders>
  );
}

const useStyles = defineStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));

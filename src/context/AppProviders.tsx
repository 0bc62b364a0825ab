import {type ReactNode, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {createFormatter} from '../domain/formatting/formatter';
import type {AppServices} from '../services/AppServices';
import type {AppStore} from '../store/types';
import {AppearanceProvider} from './AppearanceProvider';
import {FormatterContext} from './FormatterContext';
import {ServicesContext} from './ServicesContext';

interface AppProvidersProps {
  services: AppServices;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({services, store, children}: AppProvidersProps) {
  const formatter = useMemo(
    () => createFormatter(services.locale),
    [services.locale],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <ServicesContext value={services}>
              <FormatterContext value={formatter}>
                <AppearanceProvider>{children}</AppearanceProvider>
              </FormatterContext>
            </ServicesContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});

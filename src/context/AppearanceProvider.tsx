import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import {useAppSelector} from '../hooks/storeHooks';
import {selectAppearance} from '../store/settingsSlice';
import {ColorSchemeContext} from '../theme';

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Resolves the appearance setting against the system's colour scheme. */
export function AppearanceProvider({children}: AppearanceProviderProps) {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}

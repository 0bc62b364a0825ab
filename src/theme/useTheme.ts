import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {type ColorScheme, type Palette, PALETTES} from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns a hook that picks one. */
export function defineStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Palette) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const sheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

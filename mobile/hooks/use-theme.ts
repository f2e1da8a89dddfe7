import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, SIZE, type Colors } from '@/constants/tokens';

/** It follows the system, live. */
export const useScheme = (): 'light' | 'dark' => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => PALETTES[useScheme()];

/** Whether a list and its detail fit side by side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= SIZE.wide;

/** Makes a hook for styles that depend on the colours. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(stylesOf: (colors: Colors) => T): () => T {
  const sheets = {
    light: StyleSheet.create(stylesOf(PALETTES.light)),
    dark: StyleSheet.create(stylesOf(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

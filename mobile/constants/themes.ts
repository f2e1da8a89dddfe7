import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, RADIUS } from './tokens';

/** The tokens, in the shapes that Paper and React Navigation take. */
function themesOf(scheme: keyof typeof PALETTES): { paper: MD3Theme; navigation: Theme } {
  const { primary, onPrimary, secondary, background, raised, sunken, text, outline, danger } = PALETTES[scheme];
  const [paper, navigation] = scheme === 'dark' ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme];
  const surfaces = { surface: raised, surfaceVariant: sunken, onSurface: text, onBackground: text };
  const inverse = { inverseSurface: text, inverseOnSurface: background, inversePrimary: background };
  return {
    paper: {
      ...paper,
      roundness: RADIUS.control,
      colors: {
        ...paper.colors,
        ...surfaces,
        ...inverse,
        primary,
        onPrimary,
        secondary,
        background,
        outline,
        error: danger,
      },
    },
    navigation: {
      ...navigation,
      colors: { primary, background, card: background, text, border: outline, notification: danger },
    },
  };
}

export const THEMES = { light: themesOf('light'), dark: themesOf('dark') };

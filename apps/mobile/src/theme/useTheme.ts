import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = defineStyles(LIGHT_THEME);
  const darkStyles = defineStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().scene.isDark ? darkStyles : lightStyles;
  };
}

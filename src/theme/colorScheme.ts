import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useActiveScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveScheme()];
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveScheme()];
  };
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Returns a hook that yields the style sheet for the current colour scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(PALETTES[scheme])));
  };
}

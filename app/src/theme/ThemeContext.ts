import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors, type ColorScheme, GRADIENTS, type Gradients } from './colors';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  gradients: Gradients;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme], gradients: GRADIENTS[scheme] };
}

/** Returns a hook that gives the style sheet for the current color scheme, built once per scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = use(ColorSchemeContext);
    stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS[scheme]));
    return stylesByScheme[scheme];
  };
}

import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export { SCORE_FILLS, type ColorName, type ThemeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = { isDark: false, colors: LIGHT_COLORS };
export const darkTheme: Theme = { isDark: true, colors: DARK_COLORS };

export const PAGE_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 48;
export const RADII = { small: 6, medium: 8, large: 10, pill: 999 };
export const FLOATING_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.3)';

export const TYPOGRAPHY = {
  title: { fontSize: 25, lineHeight: 31, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each theme, once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (colors: ThemeColors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

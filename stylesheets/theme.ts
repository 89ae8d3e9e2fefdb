import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

/** Fills under white text, the same in both themes. */
export const SCORE_FILLS = {
  excellent: '#0B7F55',
  good: '#5A7A12',
  fair: '#A85F00',
  poor: '#C0392B',
  danger: '#C0392B',
  none: '#55646E',
};

const lightColors = {
  /** Header and tab bar. */
  primary: '#0672B0',
  /** Filled buttons, selected chips and count pills. */
  control: '#0672B0',
  /** Text and icons on `primary`, `control` and the score fills. */
  onPrimary: '#FFFFFF',
  /** Titles, labels and links. */
  accent: '#0672B0',
  background: '#FFFFFF',
  /** Cards and input fields. */
  surface: '#EAF4FA',
  /** Sheets, dialogs and controls that float over the map. */
  elevated: '#FFFFFF',
  text: '#10202B',
  secondaryText: '#55646E',
  divider: '#D5E0E7',
  /** Stars and unlocked badges. Not for text. */
  gold: '#E8A013',
  // Text colours of the score bands, from Excellent to Poor.
  success: '#0A754E',
  moderate: '#526F10',
  caution: '#9A5700',
  error: '#BA3627',
  // The gradient behind species images and dive profiles.
  waterTop: '#DCF0FB',
  waterBottom: '#A8D9F4',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  primary: '#0B4466',
  control: '#0D659B',
  onPrimary: '#FFFFFF',
  accent: '#4CC0F5',
  background: '#0A0D10',
  surface: '#17222A',
  elevated: '#10171D',
  text: '#F2F6F8',
  secondaryText: '#A3B1BA',
  divider: '#2A3842',
  gold: '#E8A013',
  success: '#45C995',
  moderate: '#A6C957',
  caution: '#F0AC4D',
  error: '#FF8A7D',
  waterTop: '#2B6C93',
  waterBottom: '#174A6B',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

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
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

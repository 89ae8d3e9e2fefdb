import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import { darkTheme, lightTheme, type Theme } from './theme';

/**
 * Sets every colour, so that none of Paper's default purple shows. `PaperProvider` adds the
 * other defaults; importing them from `MD3LightTheme` would bundle the whole library.
 */
export function createPaperTheme({
  isDark,
  colors,
}: Theme): Pick<MD3Theme, 'dark' | 'roundness' | 'colors'> {
  const inverseColors = (isDark ? lightTheme : darkTheme).colors;
  return {
    dark: isDark,
    roundness: 2,
    colors: {
      primary: colors.accent,
      onPrimary: colors.background,
      primaryContainer: colors.control,
      onPrimaryContainer: colors.onPrimary,
      secondary: colors.accent,
      onSecondary: colors.background,
      secondaryContainer: colors.surface,
      onSecondaryContainer: colors.text,
      tertiary: colors.accent,
      onTertiary: colors.background,
      tertiaryContainer: colors.surface,
      onTertiaryContainer: colors.text,
      error: colors.error,
      onError: colors.background,
      errorContainer: colors.surface,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.elevated,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.secondaryText,
      outlineVariant: colors.divider,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: colors.elevated,
        level2: colors.elevated,
        level3: colors.elevated,
        level4: colors.elevated,
        level5: colors.elevated,
      },
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.primary,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

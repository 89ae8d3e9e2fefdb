import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../stylesheets/theme';

/**
 * Returns the `defaultValue` of an uncontrolled input that holds `text`. React Native resets the
 * input to `defaultValue` when its colour or font size changes, so the value is updated then, and only then.
 */
export function useDefaultValue(text: string | undefined): string | undefined {
  const { isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [snapshot, setSnapshot] = useState({ isDark, fontScale, text });
  if (snapshot.isDark !== isDark || snapshot.fontScale !== fontScale) {
    setSnapshot({ isDark, fontScale, text });
  }
  return snapshot.text;
}

import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName } from '../../stylesheets/theme';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: TextStyle['textAlign'];
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      lineBreakStrategyIOS="hangul-word"
      // Unlike View, React Native's Text does not read `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
    />
  );
}

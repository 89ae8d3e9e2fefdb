import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });

import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE, type ColorName } from '../../stylesheets/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `onPrimary` in the header. */
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

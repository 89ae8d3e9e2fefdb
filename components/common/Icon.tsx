import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { useTheme, type ColorName } from '../../stylesheets/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so the text or control around it carries the meaning. */
export function Icon({ name, size = 24, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  RADII,
  SCORE_FILLS,
  TOUCH_TARGET_SIZE,
  useTheme,
  type ColorName,
} from '../../stylesheets/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  tonal: 'accent',
  text: 'accent',
  destructive: 'onPrimary',
} satisfies Record<string, ColorName>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={variant === 'text' ? 'body' : 'rowTitle'}
        weight={variant === 'text' ? 'medium' : 'bold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: RADII.medium,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.control },
  tonal: { backgroundColor: colors.surface },
  text: { paddingHorizontal: 8 },
  destructive: { backgroundColor: SCORE_FILLS.danger },
}));

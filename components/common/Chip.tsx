import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  PAGE_MARGIN,
  RADII,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a checkbox. Pass `role="radio"` for one of exclusive choices. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.elevated,
  },
  selectedChip: {
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: PAGE_MARGIN },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));

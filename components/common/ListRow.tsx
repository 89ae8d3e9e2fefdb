import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current value of a setting. */
  value?: string;
  /** Shown before the chevron of a row that can be pressed. */
  right?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

/** A flat, divided row of a menu or a picker, from edge to edge of the screen. */
export function ListRow({
  title,
  subtitle,
  icon,
  value,
  right,
  isSelected,
  isDestructive,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          weight="regular"
          color={isDestructive ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text
          color="secondaryText"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {right}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isSelected && <Icon name="check" />}
      {!isChoice && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  value: { maxWidth: '46%' },
  text: { flex: 1, paddingVertical: 8 },
}));

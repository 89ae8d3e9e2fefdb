import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import { Text } from './Text';
import { Wordmark } from './Wordmark';

/** Excludes the top safe-area inset. */
export const HEADER_HEIGHT = 52;

interface HeaderBarProps {
  /** Replaces the wordmark. */
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function HeaderBar({ title, left, right }: HeaderBarProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { paddingTop: top, height: HEADER_HEIGHT + top }]}
    >
      <View style={styles.side}>{left}</View>
      {title ? (
        <Text
          variant="figure"
          color="onPrimary"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      ) : (
        <Wordmark height={24} />
      )}
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.primary,
  },
  side: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));

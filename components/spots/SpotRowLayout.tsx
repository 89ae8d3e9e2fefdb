import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import { Text, Touchable } from '../common';

interface SpotRowLayoutProps {
  badge: ReactNode;
  name: string;
  /** The lines below the name. */
  details: ReactNode;
  figures: ReactNode;
  onPress(): void;
}

/** A divided row from edge to edge of the screen. `children` span the details and the figures, below them. */
export function SpotRowLayout({
  badge,
  name,
  details,
  figures,
  onPress,
  children,
}: PropsWithChildren<SpotRowLayoutProps>) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {badge}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={2} testID="spot-name">
              {name}
            </Text>
            {details}
          </View>
          {figures}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  body: { flex: 1, gap: 2 },
  columns: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
}));

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const GAP = 6;

/** Lays out `MediaCell`s four across. */
export function MediaGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

/** A square. Its children position themselves absolutely. */
export function MediaCell({ children }: PropsWithChildren) {
  return (
    <View style={styles.cell}>
      <View style={styles.square}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { width: '25%', padding: GAP / 2 },
  square: { aspectRatio: 1 },
});

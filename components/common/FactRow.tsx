import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A blue label beside its value, which is a string or any content. */
export function FactRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.row}>
      <Text color="accent" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <Text selectable>{children}</Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  label: { width: '33%' },
  value: { flex: 1 },
});

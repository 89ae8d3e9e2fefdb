import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const DEFAULT_MIN_WIDTH = 100;

interface FieldRowProps {
  /** By field, at the default text size. Without it the fields have equal widths. */
  minWidths?: number[];
}

/** Fields side by side. They wrap when large text leaves too little width. */
export function FieldRow({
  minWidths = [],
  children,
}: PropsWithChildren<FieldRowProps>) {
  const { fontScale } = useWindowDimensions();
  const getCellStyle = (index: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: (minWidths[index] ?? DEFAULT_MIN_WIDTH) * fontScale,
  });
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={getCellStyle(index)}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

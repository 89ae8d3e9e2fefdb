import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 100;

/** Fields of equal width side by side. They wrap when large text leaves too little room. */
export function FieldRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

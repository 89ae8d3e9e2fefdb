import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Skeleton } from '../common';

const ROW_COUNT = 5;

export function RowSkeletons() {
  return range(ROW_COUNT).map(index => (
    <View key={index} style={styles.row}>
      <Skeleton width={56} height={56} />
      <View style={styles.text}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={12} />
        <Skeleton width="55%" height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingTop: 20,
    paddingHorizontal: PAGE_MARGIN,
  },
  text: { flex: 1, gap: 8 },
});

import { FORECAST_DAY_COUNT } from '@sumbi/models/conditions';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../stylesheets/theme';
import { Card, Skeleton } from '../common';
import { RING_SIZE } from './ScoreRing';

function SkeletonColumns({ count, height }: { count: number; height: number }) {
  return (
    <View style={styles.row}>
      {range(count).map(index => (
        <View key={index} style={styles.column}>
          <Skeleton height={height} />
        </View>
      ))}
    </View>
  );
}

export function ConditionsSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('conditions.loading')}
      style={styles.skeleton}
    >
      <Card>
        <View style={styles.row}>
          <Skeleton width={RING_SIZE} height={RING_SIZE} radius={RADII.pill} />
          <View style={styles.column}>
            <Skeleton width="45%" height={20} />
            <Skeleton height={14} />
            <Skeleton width="70%" height={12} />
          </View>
        </View>
        <SkeletonColumns count={4} height={72} />
      </Card>
      <Skeleton width="40%" height={22} />
      <SkeletonColumns count={FORECAST_DAY_COUNT} height={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { flex: 1, gap: 8 },
});

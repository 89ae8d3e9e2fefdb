import { computeDiveTotals, type NumberedDive } from '@sumbi/models/logbook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Card, Text, useFormatter } from '../common';

export function DiveTotals({ dives }: { dives: readonly NumberedDive[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatMeasure } = useFormatter();
  const totals = useMemo(() => computeDiveTotals(dives), [dives]);
  const figures = [
    [t('logbook.totals.dives'), formatNumber(totals.diveCount)],
    [t('logbook.totals.bottomTime'), formatDuration(totals.bottomTimeMin)],
    [t('logbook.totals.deepest'), formatMeasure('depth', totals.maxDepthM)],
  ];

  return (
    <Card style={styles.card}>
      {figures.map(([label, value]) => (
        <View key={label} accessible>
          <Text variant="caption" color="accent">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: PAGE_MARGIN,
    marginHorizontal: PAGE_MARGIN,
  },
});

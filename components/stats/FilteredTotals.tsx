import type { NumberedDive } from '@sumbi/models/logbook';
import {
  computeAverages,
  countDiveDays,
  countLoggedSpecies,
  countSpots,
  type StatsFilter,
} from '@sumbi/models/stats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useAppStore, useFormatter } from '../common';
import { useCollection } from '../species';
import { TotalsCard } from './TotalsCard';

interface FilteredTotalsProps {
  /** The dives that match `filter`. Not empty. */
  dives: readonly NumberedDive[];
  filter: StatsFilter;
}

export function FilteredTotals({ dives, filter }: FilteredTotalsProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMeasure } = useFormatter();
  const collection = useCollection();
  const priorDiveCount = useAppStore(
    'records',
    state => state.profile?.priorDiveCount ?? 0,
  );
  const isFiltered = filter.year !== null || filter.activity !== null;
  const averages = computeAverages(dives);

  return (
    <View style={styles.totals}>
      <TotalsCard
        dives={dives}
        speciesCount={isFiltered ? countLoggedSpecies(dives) : collection.size}
        extraFigures={[
          {
            icon: 'map-marker-outline',
            label: t('stats.totals.spots'),
            value: t('stats.values.spots', { value: countSpots(dives) }),
          },
          {
            icon: 'calendar-blank-outline',
            label: t('stats.totals.days'),
            value: t('stats.values.days', { value: countDiveDays(dives) }),
          },
          {
            icon: 'timer-sand',
            label: t('stats.averages.duration'),
            value: formatDuration(averages.durationMin),
          },
          {
            icon: 'arrow-expand-vertical',
            label: t('stats.averages.depth'),
            value: formatMeasure('depth', averages.maxDepthM),
          },
        ]}
      />
      {!isFiltered && priorDiveCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('stats.priorDives', { count: priorDiveCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: 6 } });

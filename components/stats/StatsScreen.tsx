import {
  filterDives,
  resolveStatsFilter,
  type StatsFilter,
} from '@sumbi/models/stats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Chip,
  ChipRow,
  EmptyState,
  ScrollScreen,
  useAppStore,
} from '../common';
import { useNumberedDives } from '../logbook';
import type { ScreenProps } from '../navigation';
import { FirstSyncPlaceholder } from '../sync';
import { DiveCharts } from './DiveCharts';
import { FilteredTotals } from './FilteredTotals';
import { RecordDives } from './RecordDives';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>) {
  const { t } = useTranslation();
  const isFirstSyncIncomplete = useAppStore(
    'records',
    state => state.lastSyncedAt === null,
  );
  const allDives = useNumberedDives();
  const [selection, setSelection] = useState<StatsFilter>({
    year: null,
    activity: null,
  });

  if (allDives.length === 0) {
    return (
      <ScrollScreen hasMargin={false}>
        {isFirstSyncIncomplete ? (
          <FirstSyncPlaceholder />
        ) : (
          <EmptyState
            icon="chart-bar"
            title={t('stats.empty.title')}
            message={t('stats.empty.message')}
            action={{
              label: t('stats.empty.action'),
              onPress: () => navigation.navigate('LogEditor', {}),
            }}
          />
        )}
      </ScrollScreen>
    );
  }

  const { filter, years, activities } = resolveStatsFilter(allDives, selection);
  const dives = filterDives(allDives, filter);
  return (
    <ScrollScreen hasMargin={false}>
      <View style={styles.filters}>
        <ChipRow>
          {[null, ...years].map(year => (
            <Chip
              key={year}
              role="radio"
              label={year ?? t('stats.allYears')}
              isSelected={year === filter.year}
              onPress={() => setSelection({ ...filter, year })}
            />
          ))}
        </ChipRow>
        <ChipRow>
          {[null, ...activities].map(activity => (
            <Chip
              key={activity}
              role="radio"
              label={
                activity
                  ? t(`catalog.activities.${activity}`)
                  : t('stats.allActivities')
              }
              isSelected={activity === filter.activity}
              onPress={() => setSelection({ ...filter, activity })}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.sections}>
        <FilteredTotals dives={dives} filter={filter} />
        <DiveCharts dives={dives} />
        <RecordDives dives={dives} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: 6 },
  sections: { gap: 20, paddingHorizontal: PAGE_MARGIN },
});

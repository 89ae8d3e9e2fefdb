import { useNavigation } from '@react-navigation/native';
import { isUnlocked } from '@sumbi/models/achievements';
import { getDeviceDateTime, type NumberedDive } from '@sumbi/models/logbook';
import { countDivesByRecentMonth } from '@sumbi/models/stats';
import { getYearMonth } from '@sumbi/models/time';
import { useTranslation } from 'react-i18next';
import { Notice, Section, useAppStore, useFormatter } from '../common';
import { useNumberedDives } from '../logbook';
import { useCollection } from '../species';
import { FirstSyncPlaceholder } from '../sync';
import { MonthChart } from './MonthChart';
import { TotalsCard } from './TotalsCard';

function RecentMonthChart({ dives }: { dives: readonly NumberedDive[] }) {
  const { formatWallClock } = useFormatter();
  const currentYearMonth = useAppStore('device', state =>
    getYearMonth(getDeviceDateTime(new Date(state.nowMs))),
  );
  const counts = countDivesByRecentMonth(dives, currentYearMonth);
  const firstMonth = formatWallClock(`${counts[0]!.yearMonth}-01`, 'yearMonth');
  const lastMonth = formatWallClock(
    `${counts.at(-1)!.yearMonth}-01`,
    'yearMonth',
  );
  return (
    <MonthChart counts={counts} caption={`${firstMonth} – ${lastMonth}`} />
  );
}

/** The totals and the monthly chart, for the Profile tab. */
export function StatsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dives = useNumberedDives();
  const collection = useCollection();
  const unlockedCount = useAppStore(
    'achievements',
    state => state.progressList.filter(isUnlocked).length,
  );
  const isFirstSyncIncomplete = useAppStore(
    'records',
    state => state.lastSyncedAt === null,
  );

  if (dives.length === 0 && isFirstSyncIncomplete) {
    return <FirstSyncPlaceholder />;
  }
  return (
    <>
      <TotalsCard
        dives={dives}
        speciesCount={collection.size}
        extraFigures={[
          {
            icon: 'trophy-outline',
            label: t('stats.totals.achievements'),
            value: t('stats.values.achievements', { value: unlockedCount }),
          },
        ]}
      />
      {dives.length > 0 ? (
        <Section
          title={t('stats.byMonth')}
          action={{
            label: t('stats.seeAll'),
            onPress: () => navigation.navigate('Stats'),
          }}
        >
          <RecentMonthChart dives={dives} />
        </Section>
      ) : (
        <Notice
          icon="chart-bar"
          message={t('stats.empty.message')}
          action={{
            label: t('stats.empty.action'),
            onPress: () => navigation.navigate('LogEditor', {}),
          }}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { NumberedDive } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { findRecordDives } from '@sumbi/models/stats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { ListRow, Section, Text, useFormatter, type IconName } from '../common';
import { useDescribeSpot } from '../logbook';

interface RecordRowProps {
  icon: IconName;
  title: string;
  value: string;
  log: DiveLog;
}

function RecordRow({ icon, title, value, log }: RecordRowProps) {
  const navigation = useNavigation();
  const { formatWallClock } = useFormatter();
  const describeSpot = useDescribeSpot();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={`${describeSpot(log).name}\n${formatWallClock(
        log.dateTime,
        'date',
      )}`}
      right={<Text weight="bold">{value}</Text>}
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}
    />
  );
}

export function RecordDives({ dives }: { dives: readonly NumberedDive[] }) {
  const { t } = useTranslation();
  const { formatMeasure, formatDuration } = useFormatter();
  const { deepest, longest, coldest } = findRecordDives(dives);

  return (
    <Section title={t('stats.records.title')}>
      <View style={styles.rows}>
        {deepest && (
          <RecordRow
            icon="arrow-collapse-down"
            title={t('stats.records.deepest')}
            value={formatMeasure('depth', deepest.log.maxDepthM)}
            log={deepest.log}
          />
        )}
        {longest && (
          <RecordRow
            icon="timer-outline"
            title={t('stats.records.longest')}
            value={formatDuration(longest.log.durationMin)}
            log={longest.log}
          />
        )}
        {coldest && (
          <RecordRow
            icon="snowflake"
            title={t('stats.records.coldest')}
            value={formatMeasure('temperature', coldest.log.waterTempC!)}
            log={coldest.log}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -8, marginHorizontal: -PAGE_MARGIN },
});

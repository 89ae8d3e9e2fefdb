import { useNavigation } from '@react-navigation/native';
import type { NumberedDive } from '@sumbi/models/logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable, useFormatter } from '../common';
import { MediaSummary } from '../media';
import { DiveSyncIcon } from './DiveSyncIcon';
import { DiveThumbnail } from './DiveThumbnail';
import { useRowStyles } from './row-styles';
import { useDescribeSpot } from './use-describe-spot';

interface DiveRowProps {
  dive: NumberedDive;
  /** `monthDayTime` suits a list whose headings show the year. */
  dateStyle?: 'dateTime' | 'monthDayTime';
}

/** Runs from edge to edge of the screen and opens Log Detail. */
export function DiveRow({ dive, dateStyle = 'dateTime' }: DiveRowProps) {
  const { t } = useTranslation();
  const { formatMeasure, formatWallClock } = useFormatter();
  const navigation = useNavigation();
  const styles = useRowStyles();
  const describeSpot = useDescribeSpot();
  const { log } = dive;
  const { name, location } = describeSpot(log);

  return (
    <Touchable
      onPress={() => navigation.navigate('LogDetail', { logId: log.id })}
      style={styles.row}
    >
      <DiveThumbnail dive={dive} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {location}
        </Text>
        <Text variant="caption">
          {formatWallClock(log.dateTime, dateStyle)}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text weight="bold">{formatMeasure('depth', log.maxDepthM)}</Text>
        <Text variant="caption">
          {t('common.minutes', { minutes: log.durationMin })}
        </Text>
        <View style={styles.icons}>
          <MediaSummary logId={log.id} />
          <DiveSyncIcon logId={log.id} />
        </View>
      </View>
    </Touchable>
  );
}

import { getScoreStatus, type ConditionsView } from '@sumbi/models/conditions';
import { StyleSheet, View } from 'react-native';
import { Text, useFormatter } from '../common';
import { ScoreTile } from './ScoreTile';
import { useConditionsText } from './use-conditions-text';
import { WarningIcon } from './WarningIcon';

interface WeekOutlookProps {
  conditions: ConditionsView;
  /** The date to emphasize. */
  selectedDate?: string;
}

/** The daily scores of one spot, small enough for a list row. */
export function WeekOutlook({ conditions, selectedDate }: WeekOutlookProps) {
  const { formatWallClock } = useFormatter();
  const { describeScore } = useConditionsText();
  const days = conditions.forecast.map(day => ({
    ...day,
    weekday: formatWallClock(day.date, 'weekday'),
    status: getScoreStatus(day),
  }));
  const label = days
    .map(
      ({ weekday, score, status }) =>
        `${weekday}: ${describeScore(score, status)}`,
    )
    .join('; ');

  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      {days.map(day => (
        <View key={day.date} style={styles.day}>
          <View style={styles.heading}>
            {day.status === 'danger' && (
              <WarningIcon warnings={day.warnings} size={11} />
            )}
            <Text
              variant="small"
              maxFontSizeMultiplier={1.15}
              color={day.date === selectedDate ? 'accent' : 'secondaryText'}
              weight={day.date === selectedDate ? 'bold' : 'regular'}
            >
              {day.weekday}
            </Text>
          </View>
          <ScoreTile period={day} variant="small" style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, maxWidth: 56, gap: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { minHeight: 22 },
});

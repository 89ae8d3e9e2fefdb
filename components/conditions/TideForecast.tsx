import type { DayTide, TideStation } from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useFormatter } from '../common';
import { TideCurve } from './TideCurve';
import { useConditionsText } from './use-conditions-text';

interface TideForecastProps {
  tide: DayTide;
  station: TideStation | null;
  cursorMinute: number;
}

export function TideForecast({
  tide,
  station,
  cursorMinute,
}: TideForecastProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { formatHeight, formatMinuteOfDay } = useConditionsText();

  return (
    <View style={styles.forecast}>
      <TideCurve tide={tide} cursorMinute={cursorMinute} />
      {tide.extremes.length > 0 && (
        <View style={styles.extremes}>
          {tide.extremes.map(({ type, minuteOfDay, levelM }) => (
            <View key={minuteOfDay} accessible style={styles.extreme}>
              <Text variant="small" color="accent">
                {t(`conditions.tide.${type}`)}
              </Text>
              <Text variant="caption" weight="medium">
                {formatMinuteOfDay(minuteOfDay)}
              </Text>
              <Text variant="small" color="secondaryText">
                {formatHeight(levelM)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Text variant="small" color="secondaryText">
        {station
          ? t('conditions.tide.station', {
              station: station.name,
              distance: formatDistance(station.distanceKm),
            })
          : t('conditions.tide.trend')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: 6 },
  extremes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 4,
  },
  extreme: { alignItems: 'center' },
});

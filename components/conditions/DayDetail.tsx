import {
  hasSnorkelCaution,
  type DayForecast,
  type DetailedView,
} from '@sumbi/models/conditions';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useFormatter } from '../common';
import { DayFacts } from './DayFacts';
import { HourlyForecast } from './HourlyForecast';
import { useConditionsText } from './use-conditions-text';
import { WarningList } from './WarningList';
import { getWeatherIcon } from './weather-icons';

interface DayDetailProps {
  view: DetailedView;
  day: DayForecast;
  isSnorkelSpot: boolean;
}

export function DayDetail({ view, day, isSnorkelSpot }: DayDetailProps) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const { formatAsOf, formatBestWindow } = useConditionsText();
  const { status, fetchedAt, detailsFetchedAt } = view;

  return (
    <View style={styles.detail}>
      <View style={styles.row}>
        <Text variant="rowTitle" role="heading">
          {formatWallClock(day.date, 'weekdayMonthDay')}
        </Text>
        {day.weather && (
          <View style={styles.iconLabel}>
            <Icon name={getWeatherIcon(day.weather)} size={20} />
            <Text variant="label">
              {t(`conditions.weather.${day.weather}`)}
            </Text>
          </View>
        )}
      </View>
      <WarningList
        warnings={day.warnings}
        hasSnorkelCaution={
          isSnorkelSpot &&
          hasSnorkelCaution({
            waveHeightM: day.waveHeightMaxM,
            windSpeedMs: day.windSpeedMaxMs,
            warnings: day.warnings,
          })
        }
      />
      {detailsFetchedAt && (
        <View style={styles.row}>
          {day.bestWindow && (
            <View style={styles.iconLabel}>
              <Icon name="clock-check-outline" size={18} />
              <Text variant="label" weight="medium" style={styles.label}>
                {formatBestWindow(day.bestWindow)}
              </Text>
            </View>
          )}
          <Text variant="small" color="secondaryText">
            {compact([
              t('conditions.forecast.localTime'),
              (status === 'stale' || detailsFetchedAt < fetchedAt) &&
                formatAsOf(detailsFetchedAt),
            ]).join(' · ')}
          </Text>
        </View>
      )}
      {day.hours.some(hour => hour.score !== null) && (
        <HourlyForecast key={day.date} view={view} day={day} />
      )}
      <DayFacts day={day} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  iconLabel: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});

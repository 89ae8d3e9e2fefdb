import { getScoreStatus, type HourForecast } from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Icon, IconButton, Text } from '../common';
import { ScoreTile } from './ScoreTile';
import { useConditionsText } from './use-conditions-text';
import { WarningIcon } from './WarningIcon';
import { getWeatherIcon } from './weather-icons';

interface HourReadoutProps {
  hours: HourForecast[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The values of the selected hour, between buttons that step through the day. */
export function HourReadout({
  hours,
  selectedIndex,
  onSelect,
}: HourReadoutProps) {
  const { t } = useTranslation();
  const text = useConditionsText();
  const styles = useStyles();
  const hour = hours[selectedIndex];
  if (!hour) {
    return null;
  }
  const time = text.formatMinuteOfDay(hour.minuteOfDay);
  const waves = text.formatHeight(hour.waveHeightM);
  const wind = text.formatSpeed(hour.windSpeedMs);
  const label = [
    time,
    text.describeScore(hour.score, getScoreStatus(hour)),
    `${t('conditions.waves')} ${waves}`,
    `${t('conditions.wind')} ${wind}`,
    ...hour.warnings.map(text.getWarningText),
  ].join(', ');

  return (
    <View style={styles.readout}>
      <IconButton
        icon="chevron-left"
        label={t('conditions.forecast.previousHour')}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View
        accessible
        aria-label={label}
        aria-live="polite"
        style={styles.values}
      >
        <View style={styles.group}>
          <Text variant="label" weight="bold">
            {time}
          </Text>
          <ScoreTile period={hour} variant="small" style={styles.tile} />
          {hour.warnings.length > 0 ? (
            <WarningIcon warnings={hour.warnings} size={20} />
          ) : (
            hour.weather && (
              <Icon
                name={getWeatherIcon(hour.weather, hour.isDaylight)}
                size={20}
              />
            )
          )}
        </View>
        <Text variant="label">{`${waves} · ${wind}`}</Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('conditions.forecast.nextHour')}
        disabled={selectedIndex === hours.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
    paddingVertical: 4,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tile: { minWidth: 32, minHeight: 22 },
}));

import { getScoreStatus, type DayForecast } from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  PAGE_MARGIN,
  RADII,
} from '../../stylesheets/theme';
import { Icon, Text, Touchable, useFormatter } from '../common';
import { ScoreTile } from './ScoreTile';
import { useConditionsText } from './use-conditions-text';
import { WarningIcon } from './WarningIcon';
import { getWeatherIcon } from './weather-icons';

/** At the default text size, seven days fill the narrowest phone. */
const MIN_DAY_WIDTH = 46;

interface DayTabProps {
  day: DayForecast;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

/** A day without waves or a score, as at an inland spot, shows its weather and air temperature instead. */
function DayTab({ day, isToday, isSelected, onPress }: DayTabProps) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const text = useConditionsText();
  const styles = useStyles();
  const minWidth = MIN_DAY_WIDTH * useWindowDimensions().fontScale;
  const label = [
    isToday ? t('common.today') : formatWallClock(day.date, 'longWeekday'),
    text.describeScore(day.score, getScoreStatus(day)),
    ...day.warnings.map(text.getWarningText),
  ].join(', ');

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, { minWidth }, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" weight={isSelected ? 'medium' : 'regular'}>
        {isToday ? t('common.today') : formatWallClock(day.date, 'weekday')}
      </Text>
      <View style={styles.symbol}>
        {day.score === null && day.weather ? (
          <Icon name={getWeatherIcon(day.weather)} size={28} />
        ) : (
          <ScoreTile period={day} style={styles.tile} />
        )}
        {day.warnings.length > 0 && (
          <View style={styles.warningBadge}>
            <WarningIcon warnings={day.warnings} size={13} />
          </View>
        )}
      </View>
      <Text variant="small">
        {day.waveHeightMaxM === null
          ? text.formatTemperature(day.airTempMaxC)
          : text.formatHeight(day.waveHeightMaxM)}
      </Text>
      <Text variant="small" color="secondaryText">
        {text.formatSpeed(day.windSpeedMaxMs)}
      </Text>
    </Touchable>
  );
}

interface ForecastStripProps {
  days: DayForecast[];
  localDate: string;
  selectedDate: string;
  onSelect(date: string): void;
}

/** Fills the page's width, and scrolls only if large text makes the days wider than that. */
export function ForecastStrip({
  days,
  localDate,
  selectedDate,
  onSelect,
}: ForecastStripProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map(day => (
        <DayTab
          key={day.date}
          day={day}
          isToday={day.date === localDate}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { marginHorizontal: -PAGE_MARGIN },
  days: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  day: {
    flexGrow: 1,
    maxWidth: 88,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.medium,
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.surface },
  tile: { minWidth: 38, minHeight: 28, paddingHorizontal: 3 },
  symbol: { minWidth: 38, marginVertical: 3, alignItems: 'center' },
  warningBadge: {
    position: 'absolute',
    right: -5,
    top: -5,
    padding: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));

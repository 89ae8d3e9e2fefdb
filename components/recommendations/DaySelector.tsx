import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Text, Touchable, useFormatter } from '../common';

interface DaySelectorProps {
  /** YYYY-MM-DD, starting with today. */
  dates: string[];
  selectedDate: string;
  onSelect(date: string): void;
}

export function DaySelector({
  dates,
  selectedDate,
  onSelect,
}: DaySelectorProps) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.days}>
      {dates.map((date, index) => {
        const isSelected = date === selectedDate;
        const todayLabel = index === 0 ? t('common.today') : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={todayLabel ?? formatWallClock(date, 'longWeekday')}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              variant="small"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {todayLabel ?? formatWallClock(date, 'weekday')}
            </Text>
            <Text variant="figure" color={isSelected ? 'onPrimary' : 'text'}>
              {new Date(date).getUTCDate()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.medium,
  },
  selectedDay: { backgroundColor: colors.control },
}));

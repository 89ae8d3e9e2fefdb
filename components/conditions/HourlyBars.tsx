import {
  getScoreStatus,
  type DayForecast,
  type HourForecast,
  type TimeWindow,
} from '@sumbi/models/conditions';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, RADII, useTheme } from '../../stylesheets/theme';
import { Text } from '../common';
import { SCORE_TEXT_COLORS } from './score-colors';
import { useConditionsText } from './use-conditions-text';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;
const MARKER_SIZE = 6;
/** At a quarter, a half and three quarters of the width. */
const AXIS_MINUTES = [6 * 60, 12 * 60, 18 * 60];

function getBarOpacity(
  { minuteOfDay, isDaylight, warnings }: HourForecast,
  best: TimeWindow | null,
): number {
  const isBest =
    best && minuteOfDay >= best.startMinute && minuteOfDay < best.endMinute;
  if (isBest || warnings.length > 0) {
    return 1;
  }
  return isDaylight ? 0.55 : 0.25;
}

interface HourlyBarsProps {
  day: DayForecast;
  selectedIndex: number;
  onSelect(index: number): void;
}

/**
 * One bar per hour: solid if best or dangerous, and faint at night. A touch or drag
 * selects an hour. Screen readers use the buttons of `HourReadout` instead.
 */
export function HourlyBars({ day, selectedIndex, onSelect }: HourlyBarsProps) {
  const { colors } = useTheme();
  const { formatMinuteOfDay } = useConditionsText();
  const styles = useStyles();
  const [width, setWidth] = useState(1);

  function selectTouchedHour({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(
      (nativeEvent.locationX / width) * day.hours.length,
    );
    onSelect(clamp(index, 0, day.hours.length - 1));
  }

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedHour}
      onResponderMove={selectTouchedHour}
      style={styles.chart}
    >
      <View style={styles.columns}>
        {day.hours.map((hour, index) => (
          // An hour occurs twice when daylight saving time ends, so the index is the key.
          <View key={index} style={styles.column}>
            {index === selectedIndex && <View style={styles.marker} />}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (MAX_BAR_HEIGHT * (hour.score ?? 0)) / 100,
                  ),
                  opacity: getBarOpacity(hour, day.bestWindow),
                  backgroundColor:
                    colors[SCORE_TEXT_COLORS[getScoreStatus(hour)]],
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_MINUTES.map(minuteOfDay => (
          <Text
            key={minuteOfDay}
            variant="small"
            color="secondaryText"
            align="center"
            style={styles.axisLabel}
          >
            {formatMinuteOfDay(minuteOfDay)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // With box-only, locationX is relative to the chart and not to a bar.
  chart: { gap: 4, pointerEvents: 'box-only' },
  columns: {
    height: MAX_BAR_HEIGHT + 2 * MARKER_SIZE,
    flexDirection: 'row',
    gap: 2,
  },
  column: { flex: 1, justifyContent: 'flex-end', gap: 4 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  bar: { borderRadius: 3 },
  axis: { flexDirection: 'row', justifyContent: 'center' },
  axisLabel: { width: '25%' },
}));

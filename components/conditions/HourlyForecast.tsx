import {
  getLocalTime,
  type DayForecast,
  type DetailedView,
} from '@sumbi/models/conditions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../common';
import { HourlyBars } from './HourlyBars';
import { HourReadout } from './HourReadout';
import { TideForecast } from './TideForecast';

const NOON_MINUTE = 12 * 60;
/** From the start of an hour to the centre of its bar. */
const BAR_CENTER_OFFSET_MIN = 30;

/** Hourly scores above the tide, on one time axis. It opens on the current hour today, and on the best one later. */
export function HourlyForecast({
  view,
  day,
}: {
  view: DetailedView;
  day: DayForecast;
}) {
  const nowMs = useAppStore('device', state => state.nowMs);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const now = getLocalTime(nowMs, view.utcOffsetMin);
  const defaultMinute =
    day.date === now.date
      ? now.minuteOfDay
      : day.bestWindow?.startMinute ?? NOON_MINUTE;
  const defaultIndex = day.hours.findLastIndex(
    hour => hour.minuteOfDay <= defaultMinute,
  );
  const selectedIndex = chosenIndex ?? Math.max(0, defaultIndex);
  const selectedMinute = day.hours[selectedIndex]?.minuteOfDay ?? 0;

  return (
    <View style={styles.forecast}>
      <HourReadout
        hours={day.hours}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
      />
      <HourlyBars
        day={day}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
      />
      {day.tide && (
        <TideForecast
          tide={day.tide}
          station={view.tideStation}
          cursorMinute={selectedMinute + BAR_CENTER_OFFSET_MIN}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ forecast: { gap: 6 } });

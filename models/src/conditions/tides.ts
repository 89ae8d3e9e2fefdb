import { round } from 'es-toolkit';
import { HOUR_MS, MINUTES_PER_DAY } from '../time';
import type { DayTide, TideStation } from './conditions';
import type { LocalDay } from './local-days';
import { getZonedTime } from './local-time';
import type { WeatherSeries } from './weather-series';

interface TideLevel {
  timeMs: number;
  levelM: number;
}

export interface TidePrediction {
  station: TideStation | null;
  /** One level per hour. */
  levels: TideLevel[];
  extremes: (TideLevel & { type: 'high' | 'low' })[];
}

/** The weather model's sea level can be hours off, so it gives a trend without extremes. */
export function getTideTrend(series: WeatherSeries): TidePrediction {
  const levels = series.hours.flatMap(({ timeMs, seaLevelM }) =>
    seaLevelM === null ? [] : [{ timeMs, levelM: seaLevelM }],
  );
  return { station: null, levels, extremes: [] };
}

/** Returns the part of `prediction` from the start of `day` through the following midnight. */
export function getDayTide(
  prediction: TidePrediction,
  day: LocalDay,
): DayTide | null {
  const hourTimes = day.hours.map(hour => hour.timeMs);
  const startMs = Math.min(...hourTimes);
  const endMs = Math.max(...hourTimes) + HOUR_MS;

  function convertLevel({ timeMs, levelM }: TideLevel) {
    const { date, minuteOfDay } = getZonedTime(timeMs, day.timeZone);
    return {
      minuteOfDay: date === day.date ? minuteOfDay : MINUTES_PER_DAY,
      levelM: round(levelM, 2),
    };
  }

  const levels = prediction.levels
    .filter(({ timeMs }) => startMs <= timeMs && timeMs <= endMs)
    .map(convertLevel);
  const extremes = prediction.extremes
    .filter(
      ({ timeMs }) => getZonedTime(timeMs, day.timeZone).date === day.date,
    )
    .map(extreme => ({ ...convertLevel(extreme), type: extreme.type }));
  return levels.length > 1 ? { levels, extremes } : null;
}

import { mean, sum } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../time';
import { findBestWindow } from './best-window';
import type {
  DayForecast,
  DaySummary,
  HourForecast,
  TimeWindow,
} from './conditions';
import type { LocalDay } from './local-days';
import { getZonedTime } from './local-time';
import { computeFormulaScore, type ScoreInputs } from './score';
import { isDanger, listWarnings } from './warnings';
import {
  aggregateValues,
  getRecentRainMm,
  hasThunderstorm,
  type WeatherHour,
  type WeatherSeries,
} from './weather-series';
import { getWeatherType } from './weather-type';

const getMin = (values: number[]) => Math.min(...values);
const getMax = (values: number[]) => Math.max(...values);

function getScoreInputs({ hours, scoredHours }: LocalDay): ScoreInputs {
  return {
    waterTempC: aggregateValues(hours, 'waterTempC', mean),
    waveHeightM: aggregateValues(scoredHours, 'waveHeightM', getMax),
    windSpeedMs: aggregateValues(scoredHours, 'windSpeedMs', getMax),
  };
}

export function summarizeDay(
  day: LocalDay,
  series: WeatherSeries,
  hasShoreEntry: boolean,
): DaySummary {
  const inputs = getScoreInputs(day);
  const formulaScore = computeFormulaScore(inputs);
  const endMs = getMax(day.scoredHours.map(hour => hour.timeMs));
  return {
    date: day.date,
    score: formulaScore?.score ?? null,
    scoreReason: formulaScore?.reason ?? null,
    warnings: listWarnings({
      ...inputs,
      recentRainMm: getRecentRainMm(series, endMs),
      hasShoreEntry,
      hasThunderstormNow: false,
      hasThunderstormInDay: day.hours.some(hasThunderstorm),
    }),
    waveHeightMaxM: inputs.waveHeightM,
  };
}

function buildHourForecast(hour: WeatherHour, day: LocalDay): HourForecast {
  const warnings = listWarnings({
    ...hour,
    recentRainMm: null,
    hasShoreEntry: false,
    hasThunderstormNow: hasThunderstorm(hour),
    hasThunderstormInDay: false,
  });
  return {
    minuteOfDay: getZonedTime(hour.timeMs, day.timeZone).minuteOfDay,
    isDaylight: day.daylightHours.includes(hour),
    score: computeFormulaScore(hour)?.score ?? null,
    warnings: warnings.filter(isDanger),
    waveHeightM: hour.waveHeightM,
    windSpeedMs: hour.windSpeedMs,
    weather: getWeatherType(hour.weatherCode),
  };
}

function getDaylight({ sunTimes, timeZone }: LocalDay): TimeWindow | null {
  if (!sunTimes) {
    return null;
  }
  const durationMs = sunTimes.sunsetMs - sunTimes.sunriseMs;
  if (durationMs <= 0 || durationMs >= DAY_MS) {
    return null;
  }
  return {
    startMinute: getZonedTime(sunTimes.sunriseMs, timeZone).minuteOfDay,
    endMinute: getZonedTime(sunTimes.sunsetMs, timeZone).minuteOfDay,
  };
}

/** Null on a day with a danger warning, in polar night, and once the daylight has passed. */
function getBestDaylightWindow(
  day: LocalDay,
  { warnings }: DaySummary,
  nowMs: number,
): TimeWindow | null {
  if (warnings.some(isDanger)) {
    return null;
  }
  const unclampedWindow = findBestWindow(
    day.daylightHours
      .filter(hour => hour.timeMs + HOUR_MS > nowMs)
      .map(hour => buildHourForecast(hour, day)),
  );
  const daylight = getDaylight(day);
  if (
    !unclampedWindow ||
    !daylight ||
    daylight.endMinute <= unclampedWindow.startMinute
  ) {
    return unclampedWindow;
  }
  return {
    ...unclampedWindow,
    endMinute: Math.min(unclampedWindow.endMinute, daylight.endMinute),
  };
}

/** Adds the hours and the secondary values of `day` to its `summary`. */
export function buildDayForecast(
  day: LocalDay,
  summary: DaySummary,
  nowMs: number,
): Omit<DayForecast, 'tide'> {
  const { hours, scoredHours } = day;
  const { windSpeedMs, waterTempC } = getScoreInputs(day);
  return {
    ...summary,
    windSpeedMaxMs: windSpeedMs,
    waterTempC,
    airTempMinC: aggregateValues(hours, 'airTempC', getMin),
    airTempMaxC: aggregateValues(hours, 'airTempC', getMax),
    precipitationMm: aggregateValues(hours, 'precipitationMm', sum),
    uvIndexMax: aggregateValues(hours, 'uvIndex', getMax),
    weather: getWeatherType(
      aggregateValues(scoredHours, 'weatherCode', getMax),
    ),
    daylight: getDaylight(day),
    bestWindow: getBestDaylightWindow(day, summary, nowMs),
    hours: hours.map(hour => buildHourForecast(hour, day)),
  };
}

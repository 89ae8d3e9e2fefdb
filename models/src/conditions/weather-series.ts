import { isNotNil, round, sum } from 'es-toolkit';
import { HOUR_MS } from '../time';
import { getWeatherType } from './weather-type';

export interface AtmosphereValues {
  airTempC: number | null;
  windSpeedMs: number | null;
  windGustMs: number | null;
  /** The direction that the wind comes from. */
  windDirectionDeg: number | null;
  /** A WMO weather code. A higher code is more severe. */
  weatherCode: number | null;
  /** The total of the preceding hour. */
  precipitationMm: number | null;
  uvIndex: number | null;
}

export interface MarineValues {
  waterTempC: number | null;
  waveHeightM: number | null;
  wavePeriodS: number | null;
  /** The direction that the waves come from. */
  waveDirectionDeg: number | null;
  swellHeightM: number | null;
  swellPeriodS: number | null;
  currentSpeedMs: number | null;
  /** Relative to the global mean sea level. */
  seaLevelM: number | null;
}

export const MISSING_MARINE_VALUES: MarineValues = {
  waterTempC: null,
  waveHeightM: null,
  wavePeriodS: null,
  waveDirectionDeg: null,
  swellHeightM: null,
  swellPeriodS: null,
  currentSpeedMs: null,
  seaLevelM: null,
};

export interface WeatherHour extends AtmosphereValues, MarineValues {
  timeMs: number;
}

/** The two times are equal in polar night, and 24 hours apart in polar day. */
export interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** What a weather source reports for one position: three past days and at least seven coming ones. */
export interface WeatherSeries {
  /** IANA time zone name. */
  timeZone: string;
  /** In ascending order of time. */
  hours: WeatherHour[];
  sunTimes: SunTimes[];
}

const RECENT_RAIN_DURATION_MS = 72 * HOUR_MS;

const PRIMARY_VARIABLES = [
  'airTempC',
  'windSpeedMs',
  'waterTempC',
  'waveHeightM',
] as const;

export function findHour(
  series: WeatherSeries,
  timeMs: number,
): WeatherHour | undefined {
  return series.hours.find(
    hour => hour.timeMs <= timeMs && timeMs < hour.timeMs + HOUR_MS,
  );
}

/** Applies `aggregate` to the values of `variable` that exist. Returns null if none does. */
export function aggregateValues(
  hours: WeatherHour[],
  variable: keyof WeatherHour,
  aggregate: (values: number[]) => number,
): number | null {
  const values = hours.map(hour => hour[variable]).filter(isNotNil);
  return values.length > 0 ? round(aggregate(values), 2) : null;
}

/** Returns the precipitation of the 72 hours that end at `endMs`. */
export function getRecentRainMm(
  series: WeatherSeries,
  endMs: number,
): number | null {
  const recentHours = series.hours.filter(
    ({ timeMs }) => timeMs > endMs - RECENT_RAIN_DURATION_MS && timeMs <= endMs,
  );
  return aggregateValues(recentHours, 'precipitationMm', sum);
}

export function hasThunderstorm(hour: WeatherHour): boolean {
  return getWeatherType(hour.weatherCode) === 'thunderstorm';
}

function measureCoverage(
  series: WeatherSeries,
  variable: keyof WeatherHour,
  nowMs: number,
) {
  return {
    hasCurrentValue: isNotNil(findHour(series, nowMs)?.[variable]),
    futureValueCount: series.hours.filter(
      hour => hour.timeMs > nowMs && hour[variable] !== null,
    ).length,
  };
}

/**
 * Tests whether `series` may be stored in place of `storedSeries`. Air temperature and
 * wind exist everywhere, so it needs both. Of each primary variable, it must also keep
 * the current value and at least half as many future values as the stored series has.
 */
export function canReplaceSeries(
  series: WeatherSeries,
  storedSeries: WeatherSeries | undefined,
  nowMs: number,
): boolean {
  const hour = findHour(series, nowMs);
  if (!hour || hour.airTempC === null || hour.windSpeedMs === null) {
    return false;
  }
  if (!storedSeries) {
    return true;
  }
  return PRIMARY_VARIABLES.every(variable => {
    const coverage = measureCoverage(series, variable, nowMs);
    const storedCoverage = measureCoverage(storedSeries, variable, nowMs);
    return (
      (coverage.hasCurrentValue || !storedCoverage.hasCurrentValue) &&
      coverage.futureValueCount >= storedCoverage.futureValueCount / 2
    );
  });
}

import {
  buildConditions,
  getTideTrend,
  type Conditions,
  type ConditionsSite,
  type WeatherHour,
  type WeatherSeries,
} from '@sumbi/models/conditions';
import { DAY_MS, HOUR_MS } from '@sumbi/models/time';
import { range } from 'es-toolkit';

/** A Friday, 09:30 UTC. */
export const NOW_MS = Date.parse('2026-03-06T09:30Z');

export const BOAT_SITE: ConditionsSite = {
  id: 'reef',
  lat: 0,
  lon: 0,
  waterType: 'sea',
  entryTypes: ['boat'],
  timeZone: 'UTC',
  difficulty: 'beginner',
};

const CALM_VALUES: Omit<WeatherHour, 'timeMs'> = {
  airTempC: 28,
  windSpeedMs: 4,
  windGustMs: 6,
  windDirectionDeg: 135,
  weatherCode: 0,
  precipitationMm: 0,
  uvIndex: 5,
  waterTempC: 26,
  waveHeightM: 0.4,
  wavePeriodS: 7,
  waveDirectionDeg: 270,
  swellHeightM: 0.3,
  swellPeriodS: 11,
  currentSpeedMs: 0.2,
  seaLevelM: 0.1,
};

/**
 * Creates a calm series from 3 to 13 March 2026, with daylight from 06:00 to 18:00 UTC.
 * A key of `overrides` is a prefix of an ISO time: `2026-03-07` selects a day, `2026-03-07T03` an hour.
 */
export function createSeries(
  overrides: Record<string, Partial<WeatherHour>> = {},
): WeatherSeries {
  const startMs = Date.parse('2026-03-03T00:00Z');
  const endMs = Date.parse('2026-03-14T00:00Z');
  return {
    timeZone: 'UTC',
    hours: range(startMs, endMs, HOUR_MS).map(timeMs => {
      const matches = Object.entries(overrides)
        .filter(([prefix]) => new Date(timeMs).toISOString().startsWith(prefix))
        .map(([, values]) => values);
      return Object.assign({ timeMs }, CALM_VALUES, ...matches);
    }),
    sunTimes: range(startMs, endMs, DAY_MS).map(dayMs => ({
      sunriseMs: dayMs + 6 * HOUR_MS,
      sunsetMs: dayMs + 18 * HOUR_MS,
    })),
  };
}

/** Derives conditions, by default from a calm series that was fetched at `nowMs`. */
export function createConditions({
  series = createSeries(),
  site = {},
  nowMs = NOW_MS,
  fetchedAtMs = nowMs,
  modelScore = null,
  tides = getTideTrend(series),
} = {}): Conditions {
  const record = { fetchedAt: new Date(fetchedAtMs), series, modelScore };
  return {
    ...buildConditions({ ...BOAT_SITE, ...site }, record, tides, nowMs)!,
    source: { name: 'Test data', url: null, license: null },
  };
}

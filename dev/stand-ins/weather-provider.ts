import {
  MISSING_MARINE_VALUES,
  type WeatherSeries,
} from '@sumbi/models/conditions';
import { DAY_MS, HOUR_MS } from '@sumbi/models/time';
import { range } from 'es-toolkit';
import type { Clock } from '../../server/src/clock';
import type {
  WeatherLocation,
  WeatherProvider,
} from '../../server/src/weather/weather-provider';
import {
  getAtmosphereValues,
  getMarineValues,
  getSunTimes,
} from './sample-weather';

/** The sign of an Etc/GMT zone is inverted: Etc/GMT-9 is UTC+9. */
function getNauticalTimeZone(lon: number): string {
  const offsetHours = Math.round(lon / 15);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

function generateSeries(
  location: WeatherLocation,
  nowMs: number,
): WeatherSeries {
  const utcMidnightMs = nowMs - (nowMs % DAY_MS);
  const startMs = utcMidnightMs - 3 * DAY_MS;
  const endMs = utcMidnightMs + 8 * DAY_MS;
  return {
    timeZone: getNauticalTimeZone(location.lon),
    hours: range(startMs, endMs, HOUR_MS).map(timeMs => ({
      timeMs,
      ...getAtmosphereValues(location, timeMs),
      ...(location.waterType === 'sea'
        ? getMarineValues(location, timeMs)
        : MISSING_MARINE_VALUES),
    })),
    sunTimes: range(startMs, endMs, DAY_MS).map(dayMs =>
      getSunTimes(location, dayMs),
    ),
  };
}

/** Generates plausible weather for the latitude and season, without a network. */
export function createSampleWeatherProvider(clock: Clock): WeatherProvider {
  return {
    source: { name: 'Sample data', url: null, license: null },
    fetchSeries: async locations =>
      locations.map(location =>
        generateSeries(location, clock.now().getTime()),
      ),
  };
}

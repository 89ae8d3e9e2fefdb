import { groupBy } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../time';
import { FORECAST_DAY_COUNT } from './conditions';
import { getZonedTime } from './local-time';
import type { SunTimes, WeatherHour, WeatherSeries } from './weather-series';

/** The part of a series that falls on one local date: 23 to 25 hours. */
export interface LocalDay {
  date: string;
  timeZone: string;
  hours: WeatherHour[];
  daylightHours: WeatherHour[];
  /** The daylight hours, or all hours in polar night. */
  scoredHours: WeatherHour[];
  sunTimes: SunTimes | undefined;
}

/** Returns up to `FORECAST_DAY_COUNT` days, starting with the one that contains `nowMs`. */
export function listLocalDays(
  series: WeatherSeries,
  timeZone: string,
  nowMs: number,
): LocalDay[] {
  const getLocalDate = (timeMs: number) => getZonedTime(timeMs, timeZone).date;
  const today = getLocalDate(nowMs);
  const hoursByDate = groupBy(
    series.hours.filter(hour => hour.timeMs > nowMs - DAY_MS - HOUR_MS),
    hour => getLocalDate(hour.timeMs),
  );
  // Solar noon identifies the date, because a summer sunset can follow midnight.
  const sunTimesByDate = new Map(
    series.sunTimes.map(sunTimes => [
      getLocalDate((sunTimes.sunriseMs + sunTimes.sunsetMs) / 2),
      sunTimes,
    ]),
  );

  return Object.entries(hoursByDate)
    .filter(([date]) => date >= today)
    .slice(0, FORECAST_DAY_COUNT)
    .map(([date, hours]) => {
      const sunTimes = sunTimesByDate.get(date);
      const daylightHours = hours.filter(
        ({ timeMs }) =>
          sunTimes &&
          sunTimes.sunriseMs <= timeMs &&
          timeMs < sunTimes.sunsetMs,
      );
      const scoredHours = daylightHours.length > 0 ? daylightHours : hours;
      return { date, timeZone, hours, daylightHours, scoredHours, sunTimes };
    });
}

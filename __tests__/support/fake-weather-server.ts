import { range } from 'es-toolkit';
import { systemClock } from '../../server/src/clock';
import { startFakeServer } from './fake-server';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;

/** The unit and the default value of each hourly variable. The defaults score 100. */
const VARIABLES: Record<string, [unit: string, value: number]> = {
  temperature_2m: ['°C', 28],
  wind_speed_10m: ['m/s', 4],
  wind_gusts_10m: ['m/s', 9],
  wind_direction_10m: ['°', 135],
  weather_code: ['wmo code', 2],
  precipitation: ['mm', 0],
  uv_index: ['', 6],
  sea_surface_temperature: ['°C', 26],
  wave_height: ['m', 0.4],
  wave_period: ['s', 7],
  wave_direction: ['°', 270],
  swell_wave_height: ['m', 0.3],
  swell_wave_period: ['s', 11],
  ocean_current_velocity: ['m/s', 0.2],
  sea_level_height_msl: ['m', 0.1],
};

/** Starts a server that implements the Open-Meteo API and reports the same values for every location and hour. */
export async function startFakeWeatherServer({
  clock = systemClock,
  timeZone = 'GMT',
  utcOffsetS = 0,
} = {}) {
  let values: Record<string, number | null> = {};

  function buildLocationBody(query: URLSearchParams) {
    const names = query.get('hourly')!.split(',');
    const localNowS = clock.now().getTime() / 1000 + utcOffsetS;
    const midnightS = Math.floor(localNowS / DAY_S) * DAY_S - utcOffsetS;
    const startS = midnightS - Number(query.get('past_days')) * DAY_S;
    const endS = midnightS + Number(query.get('forecast_days')) * DAY_S;
    const hourTimes = range(startS, endS, HOUR_S);
    const dayTimes = range(startS, endS, DAY_S);
    const getValue = (name: string) =>
      name in values ? values[name] : VARIABLES[name][1];
    return {
      utc_offset_seconds: utcOffsetS,
      timezone: timeZone,
      hourly_units: Object.fromEntries([
        ['time', 'unixtime'],
        ...names.map(name => [name, VARIABLES[name][0]]),
      ]),
      hourly: Object.fromEntries([
        ['time', hourTimes],
        ...names.map(name => [name, hourTimes.map(() => getValue(name))]),
      ]),
      daily: {
        time: dayTimes,
        sunrise: dayTimes.map(timeS => timeS + 6 * HOUR_S),
        sunset: dayTimes.map(timeS => timeS + 18 * HOUR_S),
      },
    };
  }

  /** Returns the JSON of a successful response to `url`. */
  function buildBody(url: URL): string {
    const bodies = url.searchParams
      .get('latitude')!
      .split(',')
      .map(() => buildLocationBody(url.searchParams));
    return JSON.stringify(bodies.length === 1 ? bodies[0] : bodies);
  }

  const server = await startFakeServer((response, request) =>
    response.end(buildBody(request.url)),
  );

  return {
    ...server,
    buildBody,
    environment: { WEATHER_API_URL: server.url, MARINE_API_URL: server.url },
    /** Overrides the defaults of the named variables, such as `wave_height`. */
    setValues(newValues: Record<string, number | null>) {
      values = newValues;
    },
  };
}

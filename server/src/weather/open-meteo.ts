import {
  FORECAST_DAY_COUNT,
  type WeatherSource,
} from '@sumbi/models/conditions';
import { clamp, trimEnd } from 'es-toolkit';
import { z } from 'zod';
import type { Config } from '../config';
import {
  FORECAST_VARIABLES,
  forecastResponseSchema,
  joinResponses,
  MARINE_VARIABLES,
  marineResponseSchema,
} from './open-meteo-response';
import {
  WeatherRateLimitError,
  WeatherRequestError,
  type WeatherLocation,
  type WeatherProvider,
} from './weather-provider';

export const OPEN_METEO_SOURCE: WeatherSource = {
  name: 'Open-Meteo.com',
  url: 'https://open-meteo.com/',
  license: {
    name: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
    attribution: 'Copernicus Marine, Météo-France, DWD, ECMWF, NOAA',
  },
};

const COMMON_PARAMETERS = {
  // The extra day keeps a full week in a series that is read after local midnight.
  forecast_days: String(FORECAST_DAY_COUNT + 1),
  timezone: 'auto',
  timeformat: 'unixtime',
  wind_speed_unit: 'ms',
  cell_selection: 'sea',
};

const DEFAULT_RETRY_AFTER_S = 60;
const MAX_RETRY_AFTER_S = 86_400;
const MAX_ERROR_BODY_LENGTH = 200;

function joinNames(variables: Record<string, { name: string }>): string {
  return Object.values(variables)
    .map(variable => variable.name)
    .join(',');
}

async function createResponseError(response: Response): Promise<Error> {
  const body = (await response.text()).slice(0, MAX_ERROR_BODY_LENGTH);
  const message = `The weather source responded with status ${response.status}: ${body}`;
  if (response.status === 429) {
    const retryAfterS =
      Number(response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_S;
    return new WeatherRateLimitError(
      message,
      clamp(retryAfterS, 1, MAX_RETRY_AFTER_S) * 1000,
    );
  }
  return response.status === 400
    ? new WeatherRequestError(message)
    : new Error(message);
}

/** Creates a provider for any server that implements the Open-Meteo API. */
export function createOpenMeteoProvider(
  config: Pick<
    Config,
    'WEATHER_API_URL' | 'MARINE_API_URL' | 'WEATHER_API_KEY'
  >,
): WeatherProvider {
  const apiKey = config.WEATHER_API_KEY;
  const forecastEndpoint = {
    url: `${trimEnd(config.WEATHER_API_URL, '/')}/v1/forecast`,
    parameters: {
      hourly: joinNames(FORECAST_VARIABLES),
      daily: 'sunrise,sunset',
      // The rain warning looks back 72 hours.
      past_days: '3',
    },
    schema: forecastResponseSchema,
  };
  const marineEndpoint = {
    url: `${trimEnd(config.MARINE_API_URL, '/')}/v1/marine`,
    // Offshore, the source's time zone can start today later than the spot's.
    parameters: { hourly: joinNames(MARINE_VARIABLES), past_days: '1' },
    schema: marineResponseSchema,
  };

  async function fetchResponses<Body>(
    endpoint: { url: string; parameters: object; schema: z.ZodType<Body> },
    locations: WeatherLocation[],
    signal: AbortSignal,
  ): Promise<Body[]> {
    if (locations.length === 0) {
      return [];
    }
    const query = new URLSearchParams({
      latitude: locations.map(({ lat }) => lat.toFixed(4)).join(','),
      longitude: locations.map(({ lon }) => lon.toFixed(4)).join(','),
      ...COMMON_PARAMETERS,
      ...endpoint.parameters,
    });
    const response = await fetch(`${endpoint.url}?${query}`, {
      headers: apiKey ? { 'X-Api-Key': apiKey } : {},
      // A redirect would forward the key to another host.
      redirect: 'error',
      signal,
    });
    if (!response.ok) {
      throw await createResponseError(response);
    }
    // The body is an object for one location and an array for several.
    const bodies = [await response.json()].flat();
    return z.array(endpoint.schema).length(locations.length).parse(bodies);
  }

  return {
    source: OPEN_METEO_SOURCE,
    async fetchSeries(locations, signal) {
      // For a lake near the coast, the marine endpoint would return the sea's values.
      const seaLocations = locations.filter(
        location => location.waterType === 'sea',
      );
      const forecasts = await fetchResponses(
        forecastEndpoint,
        locations,
        signal,
      );
      const marines = await fetchResponses(
        marineEndpoint,
        seaLocations,
        signal,
      );
      const alignedMarines = locations.map(
        location => marines[seaLocations.indexOf(location)],
      );
      return forecasts.map((forecast, index) =>
        joinResponses(forecast, alignedMarines[index]),
      );
    },
  };
}

import type {
  ConditionsSite,
  WeatherSeries,
  WeatherSource,
} from '@sumbi/models/conditions';

export type WeatherLocation = Pick<ConditionsSite, 'lat' | 'lon' | 'waterType'>;

export interface WeatherProvider {
  source: WeatherSource;
  /**
   * Resolves to one series per location, in the same order. Each hour starts on a
   * whole UTC hour. An inland location has no marine values.
   */
  fetchSeries(
    locations: WeatherLocation[],
    signal: AbortSignal,
  ): Promise<WeatherSeries[]>;
}

/** The source asks for no further request during `retryAfterMs`. */
export class WeatherRateLimitError extends Error {
  constructor(message: string, readonly retryAfterMs: number) {
    super(message);
    this.name = 'WeatherRateLimitError';
  }
}

/** The source rejects the request itself, possibly because of one location in it. */
export class WeatherRequestError extends Error {
  name = 'WeatherRequestError';
}

import type { ConditionsSite } from '@sumbi/models/conditions';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Scorer } from '../scoring/scorer';
import { createWeatherQuota, type WeatherQuota } from '../weather/quota';
import type { WeatherProvider } from '../weather/weather-provider';
import { createTaskGroup, type TaskGroup } from './task-group';

export interface ConditionsDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  weatherProvider: WeatherProvider;
  /** The calls that the weather source allows per UTC day. Undefined means unlimited. */
  weatherDailyQuota?: number;
  /** Undefined selects the formula for every score. */
  scorer?: Scorer;
}

/** What the modules of one conditions service share. */
export interface ConditionsContext extends ConditionsDependencies {
  quota: WeatherQuota;
  tasks: TaskGroup;
  getCacheKey(site: ConditionsSite): string;
}

export function createConditionsContext(
  dependencies: ConditionsDependencies,
): ConditionsContext {
  const { pool, clock, weatherProvider, weatherDailyQuota } = dependencies;
  return {
    ...dependencies,
    quota: createWeatherQuota({ pool, clock, dailyQuota: weatherDailyQuota }),
    tasks: createTaskGroup(),
    // A moved spot and a replaced source get new rows instead of the old weather.
    getCacheKey: ({ id, lat, lon, waterType }) =>
      [weatherProvider.source.name, id, lat, lon, waterType].join(':'),
  };
}

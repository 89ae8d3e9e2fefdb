import {
  buildConditions,
  buildConditionsSummary,
  getTideTrend,
  isWeatherFresh,
  type Conditions,
  type ConditionsSite,
  type ConditionsSummary,
  type WeatherSource,
} from '@sumbi/models/conditions';
import { ApiError } from '../http/api-error';
import { predictStationTides } from '../tides/station-tides';
import { createBackgroundRefresh } from './background-refresh';
import {
  createConditionsContext,
  type ConditionsDependencies,
} from './context';
import { createOnDemandRefresh } from './on-demand-refresh';
import { findWeatherRecord, getCacheStates, type CacheState } from './queries';
import { createWeatherFetcher } from './weather-fetcher';

/** Fetches, caches and scores the weather of any site. */
export interface ConditionsService {
  source: WeatherSource;
  /** Resolves to one state per site, in the same order. */
  listCacheStates(sites: ConditionsSite[]): Promise<(CacheState | undefined)[]>;
  /** Fetches the weather of a stale site. Resolves in under 3 s, also if the fetch fails or continues. */
  refreshSite(site: ConditionsSite): Promise<void>;
  /** Reads the cache, however old. Throws a 503 if it does not cover the current hour. */
  readConditions(site: ConditionsSite): Promise<Conditions>;
  /** Reads the cache, however old. Resolves to null if it does not cover the current hour. */
  readSummary(site: ConditionsSite): Promise<ConditionsSummary | null>;
  /** Runs one cycle of the background refresh. */
  refreshDueSpots(): Promise<void>;
  startBackgroundRefresh(): void;
  /** Aborts all fetches and resolves when the service no longer uses the pool. */
  close(): Promise<void>;
}

export function isCacheFresh(
  state: CacheState | undefined,
  now: Date,
): boolean {
  return state?.fetchedAt
    ? isWeatherFresh(state.fetchedAt, now.getTime())
    : false;
}

export function createConditionsService(
  dependencies: ConditionsDependencies,
): ConditionsService {
  const context = createConditionsContext(dependencies);
  const { pool, clock, tasks, getCacheKey } = context;
  const { source } = context.weatherProvider;
  const fetcher = createWeatherFetcher(context);
  const backgroundRefresh = createBackgroundRefresh(context, fetcher);

  async function findConditions(site: ConditionsSite) {
    const record = await findWeatherRecord(pool, getCacheKey(site));
    if (!record) {
      return null;
    }
    const nowMs = clock.now().getTime();
    // A position without waves is not on the sea, even if a station is near.
    const isOnSea = record.series.hours.some(hour => hour.waveHeightM !== null);
    const stationTides = isOnSea
      ? await predictStationTides(site, nowMs)
      : null;
    const tides = stationTides ?? getTideTrend(record.series);
    return buildConditions(site, record, tides, nowMs);
  }

  return {
    source,
    refreshSite: createOnDemandRefresh(context, fetcher),
    refreshDueSpots: backgroundRefresh.refreshDueSpots,
    startBackgroundRefresh: backgroundRefresh.startLoop,

    async listCacheStates(sites) {
      const keys = sites.map(getCacheKey);
      const states = await getCacheStates(pool, keys);
      return keys.map(key => states.get(key));
    },

    async readConditions(site) {
      const conditions = await findConditions(site);
      if (!conditions) {
        throw new ApiError(
          'conditionsUnavailable',
          `No weather data is available for spot "${site.id}".`,
        );
      }
      return { ...conditions, source };
    },

    async readSummary(site) {
      const record = await findWeatherRecord(pool, getCacheKey(site));
      return record
        ? buildConditionsSummary(site, record, clock.now().getTime())
        : null;
    },

    async close() {
      await Promise.all([backgroundRefresh.stopLoop(), tasks.stopTasks()]);
    },
  };
}

import {
  canReplaceSeries,
  CONDITIONS_TTL_MS,
  type ConditionsSite,
  type WeatherSeries,
} from '@sumbi/models/conditions';
import { Semaphore, zip } from 'es-toolkit';
import type { FetchTrigger } from '../weather/quota';
import { WeatherRateLimitError } from '../weather/weather-provider';
import type { ConditionsContext } from './context';
import {
  claimKeys,
  findWeatherRecord,
  releaseKeys,
  storeSeries,
} from './queries';

export const FETCH_TIMEOUT_MS = 20_000;
const CLAIM_DURATION_MS = FETCH_TIMEOUT_MS + 10_000;
/** Keeps a burst of requests from repeating a failed fetch. The background refresh schedules its own retries. */
const RETRY_DELAYS_MS = { request: 5000, background: 0 };

export interface FetchedWeather {
  site: ConditionsSite;
  series: WeatherSeries;
  fetchedAt: Date;
}

export class QuotaExhaustedError extends Error {
  name = 'QuotaExhaustedError';
}

export function createWeatherFetcher({
  pool,
  clock,
  logger,
  weatherProvider,
  quota,
  tasks,
  getCacheKey,
}: ConditionsContext) {
  const semaphore = new Semaphore(quota.maxConcurrentFetchCount);

  async function requestSeries(
    sites: ConditionsSite[],
    trigger: FetchTrigger,
    signal: AbortSignal,
  ): Promise<WeatherSeries[]> {
    await semaphore.acquire();
    try {
      signal.throwIfAborted();
      if (!(await quota.reserveCalls(sites, trigger))) {
        throw new QuotaExhaustedError(
          `The weather quota allows no ${trigger} fetch of ${sites.length} sites now.`,
        );
      }
      return await weatherProvider.fetchSeries(sites, signal);
    } catch (error) {
      if (error instanceof WeatherRateLimitError) {
        await quota.pauseCalls(error.retryAfterMs);
      }
      throw error;
    } finally {
      semaphore.release();
    }
  }

  async function storeUsableSeries(
    sites: ConditionsSite[],
    seriesList: WeatherSeries[],
  ): Promise<FetchedWeather[]> {
    const fetchedAt = clock.now();
    const results: FetchedWeather[] = [];
    for (const [site, series] of zip(sites, seriesList)) {
      const key = getCacheKey(site);
      const record = await findWeatherRecord(pool, key);
      if (canReplaceSeries(series, record?.series, fetchedAt.getTime())) {
        await storeSeries(pool, key, series, fetchedAt);
        results.push({ site, series, fetchedAt });
      } else {
        logger.warn({ siteId: site.id }, 'Incomplete weather series discarded');
      }
    }
    return results;
  }

  async function claimAndFetchSites(
    sites: ConditionsSite[],
    trigger: FetchTrigger,
    signal: AbortSignal,
  ): Promise<FetchedWeather[]> {
    const keys = await claimKeys(pool, sites.map(getCacheKey), {
      now: clock.now(),
      claimMs: CLAIM_DURATION_MS,
      ttlMs: CONDITIONS_TTL_MS,
      retryDelayMs: RETRY_DELAYS_MS[trigger],
    });
    if (keys.length === 0) {
      return [];
    }
    const claimedSites = sites.filter(site => keys.includes(getCacheKey(site)));
    try {
      const seriesList = await requestSeries(claimedSites, trigger, signal);
      return await storeUsableSeries(claimedSites, seriesList);
    } finally {
      await releaseKeys(pool, keys, clock.now());
    }
  }

  return {
    /**
     * Fetches, in one batch, those of `sites` that are stale and that no instance is
     * fetching. Resolves to what it stored. Rejects if the source or the quota refuses.
     */
    async fetchWeather(
      sites: ConditionsSite[],
      trigger: FetchTrigger,
    ): Promise<FetchedWeather[]> {
      const results = await tasks.runTask(FETCH_TIMEOUT_MS, signal =>
        claimAndFetchSites(sites, trigger, signal),
      );
      return results ?? [];
    },
  };
}

export type WeatherFetcher = ReturnType<typeof createWeatherFetcher>;

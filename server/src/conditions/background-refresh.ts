import { randomUUID } from 'node:crypto';
import type { Spot } from '@sumbi/models/catalog';
import { FORECAST_DAY_COUNT } from '@sumbi/models/conditions';
import { DAY_MS, MINUTE_MS } from '@sumbi/models/time';
import { chunk, noop, sortBy } from 'es-toolkit';
import { createBackgroundLoop } from '../background-loop';
import { createCatalogCache } from '../catalog/catalog-cache';
import { WeatherRequestError } from '../weather/weather-provider';
import type { ConditionsContext } from './context';
import { createScoringJob } from './model-scoring';
import {
  acquireRefresherLease,
  deleteCacheRows,
  getCacheStates,
  releaseRefresherLease,
  type CacheState,
} from './queries';
import { QuotaExhaustedError, type WeatherFetcher } from './weather-fetcher';

const CYCLE_INTERVAL_MS = 10_000;
const LEASE_DURATION_MS = 45_000;
const FIRST_RETRY_DELAY_MS = 30_000;
/** A failed fetch uses quota too, so the pause grows with the number of failed spots. */
const PAUSE_PER_FAILED_SPOT_MS = 1000;
const MAX_PAUSE_MS = 30 * MINUTE_MS;
/** After this time, every hour of a series has passed. */
const RETENTION_MS = (FORECAST_DAY_COUNT + 1) * DAY_MS;

function getDueTimeMs(state: CacheState | undefined, intervalMs: number) {
  if (!state) {
    return 0;
  }
  if (state.fetchedAt && state.attemptCount === 0) {
    return state.fetchedAt.getTime() + intervalMs;
  }
  const retryDelayMs = FIRST_RETRY_DELAY_MS * 2 ** (state.attemptCount - 1);
  return state.attemptedAt.getTime() + Math.min(retryDelayMs, intervalMs);
}

/** Keeps the weather of all catalogue spots stored. Of several instances, only the holder of the lease fetches. */
export function createBackgroundRefresh(
  context: ConditionsContext,
  fetcher: WeatherFetcher,
) {
  const { pool, clock, logger, quota, getCacheKey } = context;
  const catalogCache = createCatalogCache(pool);
  const refresherId = randomUUID();
  const loop = createBackgroundLoop({
    intervalMs: CYCLE_INTERVAL_MS,
    runCycle: refreshDueSpots,
    onError: error => logger.error({ err: error }, 'Background refresh failed'),
  });
  let scoringQueue = Promise.resolve();
  let failedSpotCount = 0;
  let pausedUntilMs = 0;

  async function canFetch(): Promise<boolean> {
    const now = clock.now();
    return (
      !loop.isStopped() &&
      (await acquireRefresherLease(
        pool,
        refresherId,
        now,
        LEASE_DURATION_MS,
      )) &&
      now.getTime() >= pausedUntilMs
    );
  }

  /** Returns the spots that are due, the most overdue first. */
  async function listDueSpots(): Promise<Spot[]> {
    const spots = [...(await catalogCache.getCatalog()).spotsById.values()];
    const states = await getCacheStates(pool, spots.map(getCacheKey));
    const intervalMs = quota.getRefreshIntervalMs(spots);
    const getSpotDueTimeMs = (spot: Spot) =>
      getDueTimeMs(states.get(getCacheKey(spot)), intervalMs);
    const nowMs = clock.now().getTime();
    return sortBy(
      spots.filter(spot => getSpotDueTimeMs(spot) <= nowMs),
      [getSpotDueTimeMs],
    );
  }

  function pauseFetching(durationMs: number): void {
    pausedUntilMs = clock.now().getTime() + Math.min(durationMs, MAX_PAUSE_MS);
  }

  function recordFailure(spots: Spot[]): void {
    failedSpotCount += spots.length;
    // A single failed spot does not indicate an outage.
    if (failedSpotCount > 1) {
      pauseFetching(failedSpotCount * PAUSE_PER_FAILED_SPOT_MS);
    }
  }

  async function fetchBatch(spots: Spot[]): Promise<void> {
    const results = await fetcher.fetchWeather(spots, 'background');
    // One job at a time, and not awaited: a slow model must not delay the weather.
    for (const weather of results) {
      scoringQueue = scoringQueue.then(createScoringJob(context, weather));
    }
    if (results.length > 0) {
      failedSpotCount = 0;
    } else {
      recordFailure(spots);
    }
  }

  async function handleBatchError(error: unknown, spots: Spot[]) {
    if (error instanceof QuotaExhaustedError) {
      pauseFetching(MINUTE_MS);
      return;
    }
    logger.warn(
      { err: error, spotCount: spots.length },
      'Weather batch failed',
    );
    if (error instanceof WeatherRequestError && spots.length > 1) {
      // One unsupported location fails its whole batch.
      await refreshInBatches(spots, 1);
    } else {
      recordFailure(spots);
    }
  }

  async function refreshInBatches(spots: Spot[], batchSize: number) {
    for (const batch of chunk(spots, batchSize)) {
      if (!(await canFetch())) {
        return;
      }
      await fetchBatch(batch).catch(error => handleBatchError(error, batch));
    }
  }

  async function refreshDueSpots(): Promise<void> {
    if (await canFetch()) {
      await deleteCacheRows(
        pool,
        new Date(clock.now().getTime() - RETENTION_MS),
      );
      await refreshInBatches(await listDueSpots(), quota.batchSize);
    }
  }

  return {
    refreshDueSpots,
    startLoop: loop.startLoop,
    async stopLoop(): Promise<void> {
      await loop.stopLoop();
      // If the database is unreachable, the lease expires instead.
      await releaseRefresherLease(pool, refresherId).catch(noop);
    },
  };
}

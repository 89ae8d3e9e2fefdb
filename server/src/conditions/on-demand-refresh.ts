import { setTimeout as delay } from 'node:timers/promises';
import type { ConditionsSite } from '@sumbi/models/conditions';
import type { ConditionsContext } from './context';
import { createScoringJob } from './model-scoring';
import { getCacheStates } from './queries';
import { FETCH_TIMEOUT_MS, type WeatherFetcher } from './weather-fetcher';

/** Leaves time to read the cache and respond within 3 s, also on an instance that has just started. */
const MAX_WAIT_MS = 2000;
const POLL_INTERVAL_MS = 100;

export function createOnDemandRefresh(
  context: ConditionsContext,
  fetcher: WeatherFetcher,
) {
  const { pool, clock, logger, tasks, getCacheKey } = context;
  const pendingRefreshes = new Map<string, Promise<void>>();

  async function isClaimed(key: string): Promise<boolean> {
    const state = (await getCacheStates(pool, [key])).get(key);
    return state?.claimedUntil ? state.claimedUntil > clock.now() : false;
  }

  async function waitUntilUnclaimed(key: string, signal: AbortSignal) {
    while (await isClaimed(key)) {
      await delay(POLL_INTERVAL_MS, undefined, { signal });
    }
  }

  async function runRefresh(site: ConditionsSite, key: string): Promise<void> {
    try {
      const [weather] = await fetcher.fetchWeather([site], 'request');
      if (weather) {
        const scoreWeather = createScoringJob(context, weather);
        await scoreWeather();
      } else {
        // The background refresh or another instance may be fetching this site.
        await tasks.runTask(FETCH_TIMEOUT_MS, signal =>
          waitUntilUnclaimed(key, signal),
        );
      }
    } catch (error) {
      logger.warn({ err: error, siteId: site.id }, 'Weather fetch failed');
    } finally {
      pendingRefreshes.delete(key);
    }
  }

  /**
   * Starts or joins the refresh of `site` and waits for it up to `MAX_WAIT_MS`.
   * A slower refresh continues, and stores its result for later requests.
   */
  return async function refreshSite(site: ConditionsSite): Promise<void> {
    const key = getCacheKey(site);
    if (!pendingRefreshes.has(key)) {
      pendingRefreshes.set(key, runRefresh(site, key));
    }
    await Promise.race([
      pendingRefreshes.get(key),
      delay(MAX_WAIT_MS, undefined, { ref: false }),
    ]);
  };
}

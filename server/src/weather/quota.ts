import { CONDITIONS_TTL_MS } from '@sumbi/models/conditions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import { clamp, sumBy } from 'es-toolkit';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { runTransaction } from '../database';
import {
  getCallCount,
  lockPausedUntil,
  setCallCount,
  setPausedUntil,
} from './queries';
import type { WeatherLocation } from './weather-provider';

/** What caused a fetch. Each has half of the daily quota, so neither can starve the other. */
export type FetchTrigger = 'request' | 'background';

const MAX_BATCH_SIZE = 50;
/** A sea location needs the forecast and the marine endpoint. Batching saves no calls. */
const CALL_COUNTS = { sea: 2, inland: 1 };

function countCalls(locations: WeatherLocation[]): number {
  return sumBy(locations, location => CALL_COUNTS[location.waterType]);
}

/** The minute and hour limits lie below those of Open-Meteo's free endpoint. */
function listLimits(trigger: FetchTrigger, dailyQuota: number) {
  return [
    {
      name: 'minute',
      windowMs: MINUTE_MS,
      maxCallCount: trigger === 'request' ? 500 : 400,
    },
    { name: 'hour', windowMs: HOUR_MS, maxCallCount: 4500 },
    { name: `${trigger}Day`, windowMs: DAY_MS, maxCallCount: dailyQuota / 2 },
  ];
}

/** Limits the calls of all instances to the weather source. Without `dailyQuota`, only a pause limits them. */
export function createWeatherQuota({
  pool,
  clock,
  dailyQuota,
}: {
  pool: Pool;
  clock: Clock;
  dailyQuota: number | undefined;
}) {
  const backgroundQuota = (dailyQuota ?? Infinity) / 2;

  return {
    /** A metered source serves one request of a client at a time. */
    maxConcurrentFetchCount: dailyQuota ? 1 : 16,

    batchSize: clamp(
      Math.floor(backgroundQuota / CALL_COUNTS.sea),
      1,
      MAX_BATCH_SIZE,
    ),

    /** Returns the shortest interval at which the background quota can refresh all `locations`. */
    getRefreshIntervalMs(locations: WeatherLocation[]): number {
      const intervalMs = (DAY_MS * countCalls(locations)) / backgroundQuota;
      return Math.max(CONDITIONS_TTL_MS, intervalMs);
    },

    /** Counts the calls for `locations`. Resolves to false, counting nothing, at a limit or during a pause. */
    reserveCalls(
      locations: WeatherLocation[],
      trigger: FetchTrigger,
    ): Promise<boolean> {
      return runTransaction(pool, async client => {
        const pausedUntil = await lockPausedUntil(client);
        const now = clock.now();
        if (now < pausedUntil) {
          return false;
        }
        const counters = [];
        for (const limit of dailyQuota ? listLimits(trigger, dailyQuota) : []) {
          const window = {
            limitName: limit.name,
            index: Math.floor(now.getTime() / limit.windowMs),
          };
          const callCount =
            (await getCallCount(client, window)) + countCalls(locations);
          if (callCount > limit.maxCallCount) {
            return false;
          }
          counters.push({ window, callCount });
        }
        for (const { window, callCount } of counters) {
          await setCallCount(client, window, callCount);
        }
        return true;
      });
    },

    pauseCalls(durationMs: number): Promise<void> {
      return setPausedUntil(pool, new Date(clock.now().getTime() + durationMs));
    },
  };
}

export type WeatherQuota = ReturnType<typeof createWeatherQuota>;

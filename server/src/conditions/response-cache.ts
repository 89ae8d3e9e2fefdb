import type { Spot } from '@sumbi/models/catalog';
import {
  HOUR_MS,
  MINUTE_MS,
  type ConditionsList,
  type ConditionsSummary,
} from '@sumbi/models/conditions';
import type { Pool } from 'pg';
import type { CatalogCache } from '../catalog/catalog-cache';
import type { Clock } from '../clock';
import { prepareJson, type PreparedJson } from '../http/prepared-json';
import { getCacheVersion, type CacheState } from './queries';
import { isCacheFresh, type ConditionsService } from './service';

export interface ResponseCacheDependencies {
  pool: Pool;
  clock: Clock;
  catalogCache: CatalogCache;
  conditionsService: ConditionsService;
}

/**
 * Memoizes `deriveValue` per spot until its weather, its model score or the current hour
 * changes. A catalogue edit replaces the `Spot` objects, which discards their entries.
 */
function memoizePerSpot<Value>(
  clock: Clock,
  deriveValue: (spot: Spot) => Promise<Value>,
) {
  const entries = new WeakMap<
    Spot,
    { version: string; value: Promise<Value> }
  >();

  return (spot: Spot, state: CacheState | undefined): Promise<Value> => {
    const now = clock.now();
    const version = [
      state?.fetchedAt?.getTime(),
      state?.hasModelScore && isCacheFresh(state, now),
      Math.floor(now.getTime() / HOUR_MS),
    ].join();
    let entry = entries.get(spot);
    if (entry?.version !== version) {
      entry = { version, value: deriveValue(spot) };
      entry.value.catch(() => entries.delete(spot));
      entries.set(spot, entry);
    }
    return entry.value;
  };
}

/** Keeps the serialized responses in memory and validates them against the database on every read. */
export function createResponseCache({
  pool,
  clock,
  catalogCache,
  conditionsService,
}: ResponseCacheDependencies) {
  const getSummary = memoizePerSpot(clock, conditionsService.readSummary);
  const getSpotResponse = memoizePerSpot(clock, async spot =>
    prepareJson(await conditionsService.readConditions(spot)),
  );
  let list: { version: string; response: PreparedJson } | undefined;
  let pendingValidation: Promise<PreparedJson> | undefined;

  async function buildList(spots: Spot[]): Promise<ConditionsList> {
    const states = await conditionsService.listCacheStates(spots);
    const items: ConditionsSummary[] = [];
    // Sequential, so that one series is in memory at a time.
    for (const [index, spot] of spots.entries()) {
      const state = states[index];
      const summary = state?.fetchedAt && (await getSummary(spot, state));
      if (summary) {
        items.push(summary);
      }
    }
    return { items, source: conditionsService.source };
  }

  async function validateList(): Promise<PreparedJson> {
    const [catalog, cacheVersion] = await Promise.all([
      catalogCache.getCatalog(),
      getCacheVersion(pool),
    ]);
    // The current hour advances and model scores expire without any write.
    const minuteIndex = Math.floor(clock.now().getTime() / MINUTE_MS);
    const version = [catalog.version, cacheVersion, minuteIndex].join();
    if (list?.version !== version) {
      const spots = [...catalog.spotsById.values()];
      list = { version, response: await prepareJson(await buildList(spots)) };
    }
    return list.response;
  }

  /** Concurrent callers share one validation. */
  function getListResponse(): Promise<PreparedJson> {
    pendingValidation ??= validateList().finally(() => {
      pendingValidation = undefined;
    });
    return pendingValidation;
  }

  return { getListResponse, getSpotResponse };
}

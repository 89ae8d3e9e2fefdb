import type { Spot } from '@sumbi/models/catalog';
import { type ConditionsList } from '@sumbi/models/conditions';
import { HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import { chunk, compact } from 'es-toolkit';
import type { Pool } from 'pg';
import type { CatalogCache } from '../catalog/catalog-cache';
import type { Clock } from '../clock';
import { coalesceCalls } from '../coalesce-calls';
import { prepareJson, type PreparedJson } from '../http/prepared-json';
import { getCacheVersion, type CacheState } from './queries';
import { isCacheFresh, type ConditionsService } from './service';

/** Reading one series at a time is slow behind a busy pool, and all at once takes too much memory. */
const CONCURRENT_READ_COUNT = 20;

export interface ResponseCacheDependencies {
  pool: Pool;
  clock: Clock;
  catalogCache: CatalogCache;
  conditionsService: ConditionsService;
}

/** The cache states of all visible spots, at one version of the catalogue and the weather cache. */
interface Snapshot {
  version: string;
  entriesBySpotId: Map<string, { spot: Spot; state: CacheState | undefined }>;
  listResponse?: Promise<PreparedJson>;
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
  const prepareDetails = memoizePerSpot(clock, async spot =>
    prepareJson(await conditionsService.readConditions(spot)),
  );
  let snapshot: Snapshot | undefined;

  const getSnapshot = coalesceCalls(async () => {
    const [catalog, cacheVersion] = await Promise.all([
      catalogCache.getCatalog(),
      getCacheVersion(pool),
    ]);
    // The current hour advances and model scores expire without any write.
    const minuteIndex = Math.floor(clock.now().getTime() / MINUTE_MS);
    const version = [catalog.version, cacheVersion, minuteIndex].join();
    if (snapshot?.version !== version) {
      const spots = [...catalog.spotsById.values()];
      const states = await conditionsService.listCacheStates(spots);
      const entriesBySpotId = new Map(
        spots.map((spot, index) => [spot.id, { spot, state: states[index] }]),
      );
      snapshot = { version, entriesBySpotId };
    }
    return snapshot;
  });

  async function prepareList({ entriesBySpotId }: Snapshot) {
    const list: ConditionsList = {
      items: [],
      source: conditionsService.source,
    };
    const fetchedEntries = [...entriesBySpotId.values()].filter(
      ({ state }) => state?.fetchedAt,
    );
    for (const entries of chunk(fetchedEntries, CONCURRENT_READ_COUNT)) {
      const summaries = await Promise.all(
        entries.map(({ spot, state }) => getSummary(spot, state)),
      );
      list.items.push(...compact(summaries));
    }
    return prepareJson(list);
  }

  async function getListResponse(): Promise<PreparedJson> {
    const current = await getSnapshot();
    current.listResponse ??= prepareList(current).catch(error => {
      current.listResponse = undefined;
      throw error;
    });
    return current.listResponse;
  }

  /** Refreshes a stale spot first. Throws a 404 if the spot is unknown or hidden. */
  async function getSpotResponse(spotId: string): Promise<PreparedJson> {
    const entry = (await getSnapshot()).entriesBySpotId.get(spotId);
    if (entry && isCacheFresh(entry.state, clock.now())) {
      return prepareDetails(entry.spot, entry.state);
    }
    const spot = await catalogCache.getSpot(spotId);
    await conditionsService.refreshSite(spot);
    const [state] = await conditionsService.listCacheStates([spot]);
    return prepareDetails(spot, state);
  }

  return { getListResponse, getSpotResponse };
}

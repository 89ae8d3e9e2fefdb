import {
  getWeatherCell,
  hasPosition,
  mySpotConditionsSchema,
  type LocatedMySpot,
  type MySpotConditions,
} from '@sumbi/models/my-spots';
import { HOUR_MS } from '@sumbi/models/time';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../services/api-client';
import { openBoundedCache } from '../services/bounded-cache';
import type { AccountStore } from './account-store';
import { getFailureStatus, type RefreshStatus } from './conditions-store';
import type { RecordsStore } from './records-store';

const CACHE_OPTIONS = { keyPrefix: 'mySpotConditions', maxEntryCount: 40 };
/** Half of the server's hourly fetch limit remains for the spots that the user opens. */
const MAX_PREFETCH_COUNT = 15;

export interface MySpotConditionsState {
  /** Keyed by weather cell, so that a moved spot never shows the conditions of its old position. */
  conditionsByCellId: ReadonlyMap<string, MySpotConditions>;
  /** Publishes the stored conditions at once, and then the server's. */
  refreshConditions(spot: LocatedMySpot): Promise<RefreshStatus>;
  /** Publishes the stored conditions of `spots`, and refreshes the first ones if they are outdated. */
  prefetchConditions(spots: LocatedMySpot[]): Promise<RefreshStatus>;
}

/** A forecast reveals where a private spot is, so it stays on the phone only as long as the spot does. */
export function createMySpotConditionsStore({
  accountStore,
  recordsStore,
  apiClient,
}: {
  accountStore: AccountStore;
  recordsStore: RecordsStore;
  apiClient: ApiClient;
}) {
  let cache = openCache();

  const store = createStore<MySpotConditionsState>()(() => ({
    conditionsByCellId: new Map(),
    refreshConditions,
    prefetchConditions,
  }));

  function openCache() {
    const { ownerStorage } = accountStore.getState();
    return (
      ownerStorage &&
      openBoundedCache<MySpotConditions>(ownerStorage, CACHE_OPTIONS)
    );
  }

  function listUsedCellIds(): Set<string> {
    const spots = [...recordsStore.getState().records.mySpot.values()];
    return new Set(
      spots.filter(hasPosition).map(spot => getWeatherCell(spot).id),
    );
  }

  function publishConditions(conditions: MySpotConditions): void {
    store.setState(state => ({
      conditionsByCellId: new Map(state.conditionsByCellId).set(
        conditions.cellId,
        conditions,
      ),
    }));
  }

  function findConditions(spot: LocatedMySpot): MySpotConditions | undefined {
    return store.getState().conditionsByCellId.get(getWeatherCell(spot).id);
  }

  function loadStoredConditions(spot: LocatedMySpot): void {
    const storedConditions =
      !findConditions(spot) && cache?.readEntry(getWeatherCell(spot).id);
    if (storedConditions) {
      publishConditions(storedConditions);
    }
  }

  function hasCurrentConditions(spot: LocatedMySpot): boolean {
    const conditions = findConditions(spot);
    return (
      conditions !== undefined &&
      Date.now() - Date.parse(conditions.validAt) < HOUR_MS
    );
  }

  async function fetchConditions(spot: LocatedMySpot): Promise<RefreshStatus> {
    const { pendingIds, syncRecords } = recordsStore.getState();
    // The server reads the position from its own copy of the spot.
    if (pendingIds.mySpot.has(spot.id)) {
      await syncRecords();
    }
    const conditions = await apiClient.sendRequest(
      { method: 'GET', path: `/v1/my-spots/${spot.id}/conditions` },
      mySpotConditionsSchema,
    );
    // During the request, the spot can have been moved or deleted, or its account erased.
    if (listUsedCellIds().has(conditions.cellId)) {
      publishConditions(conditions);
      cache?.writeEntry(conditions.cellId, conditions);
    }
    return conditions.cellId === getWeatherCell(spot).id
      ? 'loaded'
      : 'unavailable';
  }

  function refreshConditions(spot: LocatedMySpot): Promise<RefreshStatus> {
    loadStoredConditions(spot);
    return fetchConditions(spot).catch(getFailureStatus);
  }

  async function prefetchConditions(
    spots: LocatedMySpot[],
  ): Promise<RefreshStatus> {
    spots.forEach(loadStoredConditions);
    for (const spot of spots.slice(0, MAX_PREFETCH_COUNT)) {
      if (!hasCurrentConditions(spot)) {
        const status = await refreshConditions(spot);
        if (status !== 'loaded') {
          return status;
        }
      }
    }
    return 'loaded';
  }

  function removeUnusedConditions(): void {
    const usedCellIds = listUsedCellIds();
    store.setState(state => ({
      conditionsByCellId: new Map(
        [...state.conditionsByCellId].filter(([id]) => usedCellIds.has(id)),
      ),
    }));
    cache?.removeEntries(id => !usedCellIds.has(id));
  }

  accountStore.subscribe((state, previous) => {
    if (state.ownerStorage !== previous.ownerStorage) {
      cache = openCache();
    }
  });
  recordsStore.subscribe((state, previous) => {
    if (state.records.mySpot !== previous.records.mySpot) {
      removeUnusedConditions();
    }
  });
  return store;
}

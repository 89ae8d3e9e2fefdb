import {
  conditionsListSchema,
  conditionsSchema,
  conditionsSummarySchema,
  getConditionsView,
  isNewerSummary,
  type Conditions,
  type ConditionsList,
  type ConditionsSummary,
  type ConditionsView,
  type WeatherSource,
} from '@sumbi/models/conditions';
import { createStore } from 'zustand/vanilla';
import { RequestError, type ApiClient } from '../services/api-client';
import {
  createConditionsStorage,
  MAX_STORED_DETAILS_COUNT,
} from '../services/conditions-storage';
import type { LocalStorage } from '../services/local-storage';

/** Half of the stored details remain for the spots that the user opens. */
const MAX_PREFETCH_COUNT = MAX_STORED_DETAILS_COUNT / 2;

const SPOT_PATHS = { catalog: '/v1/spots', mine: '/v1/my-spots' };

export interface SpotReference {
  spotId: string;
  spotKind: keyof typeof SPOT_PATHS;
}

export type RefreshStatus = 'loading' | 'loaded' | 'offline' | 'unavailable';

export interface ConditionsState {
  /** The newest conditions of each spot, as they may be shown at `nowMs`. */
  viewsBySpotId: ReadonlyMap<string, ConditionsView>;
  /** Hours and tides. Stored details are read when their spot is first refreshed. */
  detailsBySpotId: ReadonlyMap<string, Conditions>;
  /** The time of the last refresh attempt. */
  nowMs: number;
  source: WeatherSource | null;
  summariesStatus: RefreshStatus;
  refreshSummaries(): Promise<void>;
  refreshDetails(spot: SpotReference): Promise<RefreshStatus>;
  /** Stores the details of `spots` for offline use. Stops when the server is unreachable. */
  prefetchDetails(spots: SpotReference[]): Promise<void>;
}

export function getFailureStatus(error: unknown): RefreshStatus {
  if (!(error instanceof RequestError)) {
    throw error;
  }
  return error.code === 'networkError' ? 'offline' : 'unavailable';
}

export function createConditionsStore({
  apiClient,
  localStorage,
}: {
  apiClient: ApiClient;
  localStorage: LocalStorage;
}) {
  const storage = createConditionsStorage(localStorage);
  const storedList = storage.readList();
  const summariesBySpotId = new Map<string, ConditionsSummary>(
    storedList?.items.map(summary => [summary.spotId, summary]),
  );
  let listEtag: string | undefined;
  let pendingListRefresh: Promise<void> | undefined;
  const pendingDetailRefreshes = new Map<string, Promise<RefreshStatus>>();

  function deriveViews() {
    const nowMs = Date.now();
    const viewsBySpotId = new Map<string, ConditionsView>();
    for (const summary of summariesBySpotId.values()) {
      const view = getConditionsView(summary, nowMs);
      if (view) {
        viewsBySpotId.set(view.spotId, view);
      }
    }
    return { nowMs, viewsBySpotId };
  }

  return createStore<ConditionsState>()((set, get) => {
    function mergeSummaries({ items, source }: ConditionsList) {
      for (const summary of items) {
        const existing = summariesBySpotId.get(summary.spotId);
        if (!existing || !isNewerSummary(existing, summary)) {
          summariesBySpotId.set(summary.spotId, summary);
        }
      }
      set({ ...deriveViews(), source });
      const unexpiredSummaries = [...summariesBySpotId.values()].filter(
        summary => get().viewsBySpotId.has(summary.spotId),
      );
      storage.writeList({ items: unexpiredSummaries, source });
    }

    function setDetails(details: Conditions) {
      const retainedEntries = [...get().detailsBySpotId].filter(([spotId]) =>
        storage.hasDetails(spotId),
      );
      set({
        detailsBySpotId: new Map(retainedEntries).set(details.spotId, details),
      });
    }

    async function fetchSummaries(): Promise<RefreshStatus> {
      const response = await apiClient.fetchIfModified(
        '/v1/conditions',
        conditionsListSchema,
        listEtag,
      );
      if (response) {
        mergeSummaries(response.body);
        listEtag = response.etag;
      }
      return 'loaded';
    }

    /** Publishes the stored details at once, and then the server's. */
    async function loadDetails({
      spotId,
      spotKind,
    }: SpotReference): Promise<RefreshStatus> {
      const storedDetails = storage.readDetails(spotId);
      if (storedDetails) {
        setDetails(storedDetails);
      }
      const details = await apiClient.sendRequest(
        { method: 'GET', path: `${SPOT_PATHS[spotKind]}/${spotId}/conditions` },
        conditionsSchema,
      );
      setDetails(details);
      mergeSummaries({
        items: [conditionsSummarySchema.parse(details)],
        source: details.source,
      });
      storage.writeDetails(details);
      return 'loaded';
    }

    function hasFreshDetails(spotId: string): boolean {
      const details = storage.readDetails(spotId);
      const view = getConditionsView(details, Date.now());
      return view !== null && view.status !== 'stale';
    }

    return {
      ...deriveViews(),
      detailsBySpotId: new Map(),
      source: storedList?.source ?? null,
      summariesStatus: 'loading',

      refreshSummaries() {
        // Scores that aged in the background turn stale at once, not after the request's timeout.
        set({ ...deriveViews(), summariesStatus: 'loading' });
        pendingListRefresh ??= fetchSummaries()
          .catch(getFailureStatus)
          .then(summariesStatus => set({ summariesStatus }))
          .finally(() => {
            pendingListRefresh = undefined;
          });
        return pendingListRefresh;
      },

      refreshDetails(spot) {
        const refresh =
          pendingDetailRefreshes.get(spot.spotId) ??
          loadDetails(spot)
            .catch(getFailureStatus)
            .finally(() => pendingDetailRefreshes.delete(spot.spotId));
        pendingDetailRefreshes.set(spot.spotId, refresh);
        return refresh;
      },

      async prefetchDetails(spots) {
        const dueSpots = spots
          .slice(0, MAX_PREFETCH_COUNT)
          .filter(spot => !hasFreshDetails(spot.spotId));
        for (const spot of dueSpots) {
          if ((await get().refreshDetails(spot)) === 'offline') {
            return;
          }
        }
      },
    };
  });
}

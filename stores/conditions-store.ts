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
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { RequestError, type ApiClient } from '../services/api-client';
import {
  createConditionsStorage,
  MAX_STORED_DETAILS_COUNT,
} from '../services/conditions-storage';
import type { LocalStorage } from '../services/local-storage';

/** Half of the stored details remain for the spots that the user opens. */
const MAX_PREFETCH_COUNT = MAX_STORED_DETAILS_COUNT / 2;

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
  refreshDetails(spotId: string): Promise<RefreshStatus>;
  /** Stores the details of `spotIds` for offline use. Stops when the server is unreachable. */
  prefetchDetails(spotIds: string[]): Promise<void>;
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
        const existingSummary = summariesBySpotId.get(summary.spotId);
        if (!existingSummary || !isNewerSummary(existingSummary, summary)) {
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
    async function loadDetails(spotId: string): Promise<RefreshStatus> {
      const storedDetails = storage.readDetails(spotId);
      if (storedDetails) {
        setDetails(storedDetails);
      }
      const details = await apiClient.sendRequest(
        { method: 'GET', path: `/v1/spots/${spotId}/conditions` },
        conditionsSchema,
      );
      setDetails(details);
      const summary = conditionsSummarySchema.parse(details);
      // Merging rewrites the stored list and renders every pin and row again.
      if (!isEqual(summary, summariesBySpotId.get(spotId))) {
        mergeSummaries({ items: [summary], source: details.source });
      }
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

      refreshDetails(spotId) {
        const refresh =
          pendingDetailRefreshes.get(spotId) ??
          loadDetails(spotId)
            .catch(getFailureStatus)
            .finally(() => pendingDetailRefreshes.delete(spotId));
        pendingDetailRefreshes.set(spotId, refresh);
        return refresh;
      },

      async prefetchDetails(spotIds) {
        const dueSpotIds = spotIds
          .slice(0, MAX_PREFETCH_COUNT)
          .filter(spotId => !hasFreshDetails(spotId));
        for (const spotId of dueSpotIds) {
          if ((await get().refreshDetails(spotId)) === 'offline') {
            return;
          }
        }
      },
    };
  });
}

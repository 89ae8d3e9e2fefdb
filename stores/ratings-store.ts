import { ratingListSchema, type Rating } from '@sumbi/models/reviews';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../services/api-client';
import type { LocalStorage } from '../services/local-storage';

const STORAGE_KEY = 'ratings';

interface RatingsSnapshot {
  etag?: string;
  items: (Rating & { spotId: string })[];
}

export interface RatingsState {
  /** Omits the spots without a review. */
  ratingsBySpotId: ReadonlyMap<string, Rating>;
  /** Rejects with a `RequestError` and keeps the current ratings if the server is unreachable. */
  refreshRatings(): Promise<void>;
}

function indexRatings({ items }: RatingsSnapshot): Map<string, Rating> {
  return new Map(items.map(({ spotId, ...rating }) => [spotId, rating]));
}

export function createRatingsStore({
  storage,
  apiClient,
}: {
  storage: LocalStorage;
  apiClient: ApiClient;
}) {
  let snapshot = storage.readValue<RatingsSnapshot>(STORAGE_KEY) ?? {
    items: [],
  };
  let latestRequestId = 0;

  return createStore<RatingsState>(set => ({
    ratingsBySpotId: indexRatings(snapshot),

    async refreshRatings() {
      const requestId = ++latestRequestId;
      const response = await apiClient.fetchIfModified(
        '/v1/ratings',
        ratingListSchema,
        snapshot.etag,
      );
      if (response && requestId === latestRequestId) {
        snapshot = { etag: response.etag, items: response.body.items };
        set({ ratingsBySpotId: indexRatings(snapshot) });
        storage.writeValue(STORAGE_KEY, snapshot);
      }
    },
  }));
}

export type RatingsStore = ReturnType<typeof createRatingsStore>;

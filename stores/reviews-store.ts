import {
  reviewPageSchema,
  type ReportReason,
  type ReviewPage,
} from '@sumbi/models/reviews';
import { createStore } from 'zustand/vanilla';
import { RequestError, type ApiClient } from '../services/api-client';
import { openBoundedCache } from '../services/bounded-cache';
import type { LocalStorage } from '../services/local-storage';
import type { RefreshStatus } from './conditions-store';
import type { RatingsStore } from './ratings-store';

const MAX_CACHED_SPOT_COUNT = 40;
const MAX_CACHED_REVIEWS_PER_SPOT = 60;

export interface SpotReviews {
  /** The pages loaded so far, concatenated. Null until the cache or the server provides one. */
  page: ReviewPage | null;
  firstPageStatus: RefreshStatus;
  nextPageStatus: RefreshStatus;
}

export const UNLOADED_REVIEWS: SpotReviews = {
  page: null,
  firstPageStatus: 'loading',
  nextPageStatus: 'loaded',
};

/** Everyone's published reviews. The user's own reviews are in the records store. */
export interface ReviewsState {
  reviewsBySpotId: ReadonlyMap<string, SpotReviews>;
  /** Publishes the cached reviews at once, and then the server's first page. Never rejects. */
  refreshReviews(spotId: string): Promise<void>;
  /** Never rejects. */
  loadNextPage(spotId: string): Promise<void>;
  /** Removes the loaded and cached pages that have a review by `authorId`, and so the author's name. */
  evictAuthorPages(authorId: string): void;
  /** Rejects with a `RequestError`. */
  reportReview(reviewId: string, reason: ReportReason): Promise<void>;
}

export function createReviewsStore({
  storage,
  apiClient,
  ratingsStore,
  reportError,
}: {
  storage: LocalStorage;
  apiClient: ApiClient;
  ratingsStore: RatingsStore;
  reportError(error: unknown): void;
}) {
  const cache = openBoundedCache<ReviewPage>(storage, {
    keyPrefix: 'reviews',
    maxEntryCount: MAX_CACHED_SPOT_COUNT,
  });
  const latestRequestsBySpotId = new Map<string, Promise<unknown>>();

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof RequestError)) {
      reportError(error);
    }
  }

  /** Resolves to null if a later request for the spot supersedes this one. */
  async function fetchPage(
    spotId: string,
    cursor?: string,
  ): Promise<{ status: RefreshStatus; page?: ReviewPage } | null> {
    const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
    const request = apiClient.sendRequest(
      { method: 'GET', path: `/v1/spots/${spotId}/reviews${query}` },
      reviewPageSchema,
    );
    latestRequestsBySpotId.set(spotId, request);
    const result = await request.then(
      page => ({ status: 'loaded' as const, page }),
      ({ code }: RequestError) =>
        ({
          status: code === 'networkError' ? 'offline' : 'unavailable',
        } as const),
    );
    return latestRequestsBySpotId.get(spotId) === request ? result : null;
  }

  function cachePage(spotId: string, page: ReviewPage): void {
    try {
      if (page.items.length <= MAX_CACHED_REVIEWS_PER_SPOT) {
        cache.writeEntry(spotId, page);
      }
    } catch (error) {
      // Reviews must stay readable on a phone whose storage is full.
      reportError(error);
    }
  }

  /** Keeps the rating in spot lists equal to the one above the reviews. */
  async function refreshOutdatedRating(spotId: string, page: ReviewPage) {
    const { ratingsBySpotId, refreshRatings } = ratingsStore.getState();
    const rating = ratingsBySpotId.get(spotId);
    if (
      page.ratingAvg !== (rating?.ratingAvg ?? null) ||
      page.ratingCount !== (rating?.ratingCount ?? 0)
    ) {
      await refreshRatings().catch(reportUnexpectedError);
    }
  }

  return createStore<ReviewsState>()((set, get) => {
    function getReviews(spotId: string): SpotReviews {
      return get().reviewsBySpotId.get(spotId) ?? UNLOADED_REVIEWS;
    }

    function updateReviews(spotId: string, changes: Partial<SpotReviews>) {
      const reviews = { ...getReviews(spotId), ...changes };
      set({
        reviewsBySpotId: new Map(get().reviewsBySpotId).set(spotId, reviews),
      });
    }

    return {
      reviewsBySpotId: new Map(),

      async refreshReviews(spotId) {
        const previousPage =
          getReviews(spotId).page ?? cache.readEntry(spotId) ?? null;
        updateReviews(spotId, { ...UNLOADED_REVIEWS, page: previousPage });
        const result = await fetchPage(spotId);
        if (!result) {
          return;
        }
        updateReviews(spotId, {
          page: result.page ?? previousPage,
          firstPageStatus: result.status,
        });
        if (result.page) {
          cachePage(spotId, result.page);
          await refreshOutdatedRating(spotId, result.page);
        }
      },

      async loadNextPage(spotId) {
        const { page, firstPageStatus, nextPageStatus } = getReviews(spotId);
        if (
          !page?.nextCursor ||
          firstPageStatus === 'loading' ||
          nextPageStatus === 'loading'
        ) {
          return;
        }
        updateReviews(spotId, { nextPageStatus: 'loading' });
        const result = await fetchPage(spotId, page.nextCursor);
        if (!result) {
          return;
        }
        const extendedPage = result.page && {
          ...result.page,
          items: [...page.items, ...result.page.items],
        };
        updateReviews(spotId, {
          page: extendedPage ?? page,
          nextPageStatus: result.status,
        });
        if (extendedPage) {
          cachePage(spotId, extendedPage);
        }
      },

      evictAuthorPages(authorId) {
        const hasAuthor = (page: ReviewPage | null | undefined) =>
          page?.items.some(review => review.authorId === authorId) ?? false;
        cache.removeEntries(spotId => hasAuthor(cache.readEntry(spotId)));
        set({
          reviewsBySpotId: new Map(
            [...get().reviewsBySpotId].filter(
              ([, { page }]) => !hasAuthor(page),
            ),
          ),
        });
      },

      reportReview: (reviewId, reason) =>
        apiClient.sendCommand({
          method: 'POST',
          path: `/v1/reviews/${reviewId}/reports`,
          body: { reason },
        }),
    };
  });
}

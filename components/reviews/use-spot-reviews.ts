import { useNavigation } from '@react-navigation/native';
import { filterReviews } from '@sumbi/models/reviews';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { UNLOADED_REVIEWS } from '../../stores/reviews-store';
import { useAppStore, useStores } from '../common';
import { useRunSignedIn } from '../sign-in';

/** Loads a spot's reviews, and loads them again after a failure once the phone reconnects. */
export function useSpotReviews(spotId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();
  const stores = useStores();
  const refreshReviews = useAppStore('reviews', state => state.refreshReviews);
  const { page, firstPageStatus, nextPageStatus } = useAppStore(
    'reviews',
    state => state.reviewsBySpotId.get(spotId) ?? UNLOADED_REVIEWS,
  );
  const profile = useAppStore('records', state => state.profile);
  const ownReview = useAppStore('records', state =>
    state.records.review.get(spotId),
  );
  const { visibleReviews, blockedCount } = useMemo(
    () => filterReviews(page?.items ?? [], profile),
    [page, profile],
  );
  const hasFailed =
    firstPageStatus === 'offline' || firstPageStatus === 'unavailable';

  useEffect(() => {
    refreshReviews(spotId);
  }, [refreshReviews, spotId]);

  useEffect(
    () =>
      stores.device.subscribe(({ isOnline }, previous) => {
        if (hasFailed && isOnline && !previous.isOnline) {
          refreshReviews(spotId);
        }
      }),
    [stores, hasFailed, refreshReviews, spotId],
  );

  return {
    page,
    firstPageStatus,
    nextPageStatus,
    ownReview,
    visibleReviews,
    blockedCount,
    refreshReviews: () => refreshReviews(spotId),
    editorAction: {
      label: t(ownReview ? 'reviews.edit' : 'reviews.write'),
      onPress: () =>
        runSignedIn(() => navigation.navigate('ReviewEditor', { spotId })),
    },
  };
}

export type SpotReviewsView = ReturnType<typeof useSpotReviews>;

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Button, List, PullToRefresh, Screen, useAppStore } from '../common';
import type { ScreenProps } from '../navigation';
import { LoadFailureNotice, ReviewSkeleton } from './load-states';
import { ReviewRow } from './ReviewRow';
import { ReviewsOverview } from './ReviewsOverview';
import { SpotTitle } from './SpotTitle';
import { useReviewMenu } from './use-review-menu';
import { useSpotReviews, type SpotReviewsView } from './use-spot-reviews';

function NextPageFooter({
  reviews: { page, firstPageStatus, nextPageStatus },
  onLoad,
}: {
  reviews: SpotReviewsView;
  onLoad(): void;
}) {
  const { t } = useTranslation();
  if (!page?.nextCursor) {
    return null;
  }
  if (firstPageStatus === 'loading' || nextPageStatus === 'loading') {
    return <ReviewSkeleton />;
  }
  if (nextPageStatus === 'loaded') {
    // `onEndReached` does not fire again after a page that has only blocked authors.
    return (
      <Button variant="tonal" label={t('reviews.loadMore')} onPress={onLoad} />
    );
  }
  return (
    <LoadFailureNotice
      status={nextPageStatus}
      result="missing"
      onRetry={onLoad}
    />
  );
}

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>) {
  const { spotId } = route.params;
  const { openMenu, menuSheet } = useReviewMenu();
  const reviews = useSpotReviews(spotId);
  const loadNextPage = useAppStore('reviews', state => state.loadNextPage);

  return (
    <Screen footer={<Button icon="pencil-outline" {...reviews.editorAction} />}>
      <List
        data={reviews.visibleReviews}
        keyExtractor={review => review.id}
        renderItem={({ item }) => (
          <ReviewRow review={item} onOpenMenu={openMenu} />
        )}
        onEndReached={() => loadNextPage(spotId)}
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={reviews.refreshReviews} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SpotTitle spotId={spotId} />
            <ReviewsOverview reviews={reviews} />
          </View>
        }
        ListFooterComponent={
          <NextPageFooter
            reviews={reviews}
            onLoad={() => loadNextPage(spotId)}
          />
        }
      />
      {menuSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN },
  header: { gap: 12, paddingBottom: PAGE_MARGIN },
});

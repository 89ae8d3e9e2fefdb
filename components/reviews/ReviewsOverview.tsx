import { useNavigation } from '@react-navigation/native';
import type { OwnReview } from '@sumbi/models/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconButton, Notice, Text, useAppStore } from '../common';
import { LoadFailureNotice, ReviewSkeleton } from './load-states';
import { RatingSummary } from './RatingSummary';
import { ReviewContent } from './ReviewContent';
import type { SpotReviewsView } from './use-spot-reviews';

function OwnReviewCard({
  review,
  onEdit,
}: {
  review: OwnReview;
  onEdit(): void;
}) {
  const { t } = useTranslation();
  const isPending = useAppStore('records', state =>
    state.pendingIds.review.has(review.spotId),
  );
  return (
    <Card style={styles.card}>
      <ReviewContent
        title={t('reviews.own')}
        review={review}
        action={
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
        }
      />
      {isPending && (
        <View style={styles.pending}>
          <Icon name="cloud-upload-outline" size={16} color="secondaryText" />
          <Text variant="caption" color="secondaryText" style={styles.text}>
            {t('reviews.pending')}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** Everything above the list of other users' reviews. */
export function ReviewsOverview({ reviews }: { reviews: SpotReviewsView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { page, firstPageStatus, ownReview, blockedCount } = reviews;
  return (
    <View style={styles.overview}>
      {page && <RatingSummary starCounts={page.starCounts} />}
      {!page && firstPageStatus === 'loading' && <ReviewSkeleton />}
      {page?.ratingCount === 0 && !ownReview && (
        <Notice icon="star-outline" message={t('reviews.empty')} />
      )}
      {ownReview && (
        <OwnReviewCard
          review={ownReview}
          onEdit={reviews.editorAction.onPress}
        />
      )}
      <LoadFailureNotice
        status={firstPageStatus}
        result={page ? 'outdated' : 'missing'}
        onRetry={reviews.refreshReviews}
      />
      {blockedCount > 0 && (
        <Notice
          icon="eye-off-outline"
          message={t('reviews.blocked.hiddenCount', { count: blockedCount })}
          action={{
            label: t('reviews.blocked.manage'),
            onPress: () => navigation.navigate('BlockedAuthors'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
  card: { gap: 6, paddingTop: 8 },
  pending: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});

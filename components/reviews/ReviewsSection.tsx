import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Section } from '../common';
import { ReviewRow } from './ReviewRow';
import { ReviewsOverview } from './ReviewsOverview';
import { useReviewMenu } from './use-review-menu';
import { useSpotReviews } from './use-spot-reviews';

const PREVIEW_REVIEW_COUNT = 3;

/** The rating, the user's own review and the newest reviews of a catalogue spot. */
export function ReviewsSection({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMenu, menuSheet } = useReviewMenu();
  const reviews = useSpotReviews(spotId);
  const { page, visibleReviews } = reviews;
  const hasMoreReviews =
    visibleReviews.length > PREVIEW_REVIEW_COUNT ||
    page?.nextCursor !== undefined;

  return (
    <Section
      title={t('reviews.title')}
      count={page?.ratingCount || undefined}
      action={reviews.editorAction}
    >
      <ReviewsOverview reviews={reviews} />
      {visibleReviews.length > 0 && (
        <View>
          {visibleReviews.slice(0, PREVIEW_REVIEW_COUNT).map(review => (
            <ReviewRow key={review.id} review={review} onOpenMenu={openMenu} />
          ))}
        </View>
      )}
      {hasMoreReviews && (
        <Button
          variant="tonal"
          label={t('reviews.seeAll')}
          onPress={() => navigation.navigate('Reviews', { spotId })}
        />
      )}
      {menuSheet}
    </Section>
  );
}

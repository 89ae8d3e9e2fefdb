import type { Review } from '@sumbi/models/reviews';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { IconButton } from '../common';
import { ReviewContent } from './ReviewContent';

export function getAuthorName(review: Review, t: TFunction): string {
  return review.authorId === null
    ? t('reviews.formerDiver')
    : review.authorDisplayName ?? t('reviews.unnamedDiver');
}

interface ReviewRowProps {
  review: Review;
  onOpenMenu(review: Review): void;
}

/** Another user's review. */
export function ReviewRow({ review, onOpenMenu }: ReviewRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getAuthorName(review, t);
  return (
    <View style={styles.row}>
      <ReviewContent
        title={name}
        review={review}
        action={
          <IconButton
            icon="dots-vertical"
            color="secondaryText"
            label={t('reviews.menu.open', { name })}
            onPress={() => onOpenMenu(review)}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingTop: 8,
    paddingBottom: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));

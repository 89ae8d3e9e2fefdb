import type { Rating } from '@sumbi/models/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TYPOGRAPHY } from '../../stylesheets/theme';
import { Icon, Text, useFormatter } from '../common';

interface RatingLabelProps {
  rating: Rating | null;
  variant?: 'caption' | 'body';
  style?: StyleProp<ViewStyle>;
}

/** A star, the average and the review count. Renders nothing for a spot without reviews. */
export function RatingLabel({
  rating,
  variant = 'caption',
  style,
}: RatingLabelProps) {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormatter();
  if (rating === null || rating.ratingAvg === null) {
    return null;
  }
  const average = formatRating(rating.ratingAvg);
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.rating', { average, count: rating.ratingCount })}
      style={[styles.label, style]}
    >
      <Icon name="star" color="gold" size={TYPOGRAPHY[variant].fontSize + 2} />
      <Text variant={variant} weight="bold">
        {average}
      </Text>
      <Text variant={variant} color="secondaryText">
        ({formatNumber(rating.ratingCount)})
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

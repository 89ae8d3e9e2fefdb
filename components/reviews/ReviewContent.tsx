import type { OwnReview } from '@sumbi/models/reviews';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text, useFormatter } from '../common';
import { Stars } from './Stars';

const COLLAPSED_LINE_COUNT = 5;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` lines even on the widest phone. */
const MAX_SHORT_TEXT_LENGTH = 320;

function isLongText(text: string): boolean {
  return (
    text.length > MAX_SHORT_TEXT_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT
  );
}

function ReviewText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || !isLongText(text)) {
    return <Text selectable>{text}</Text>;
  }
  return (
    <View>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button
        variant="text"
        label={t('reviews.readMore')}
        onPress={() => setIsExpanded(true)}
        style={styles.readMore}
      />
    </View>
  );
}

interface ReviewContentProps {
  title: string;
  review: OwnReview;
  /** An icon button at the end of the title. */
  action: ReactNode;
}

export function ReviewContent({ title, review, action }: ReviewContentProps) {
  const { formatInstant } = useFormatter();
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.row}>
            <Stars stars={review.stars} />
            <Text variant="caption" color="secondaryText">
              {formatInstant(review.createdAt, 'date')}
            </Text>
          </View>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {/* The key collapses the text again when FlashList recycles the row. */}
      {review.text !== '' && (
        <ReviewText key={review.updatedAt} text={review.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: { flex: 1 },
  action: { marginRight: -12 },
  readMore: { alignSelf: 'flex-start', marginLeft: -8, marginVertical: -10 },
});

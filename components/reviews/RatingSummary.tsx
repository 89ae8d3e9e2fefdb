import { computeRating } from '@sumbi/models/reviews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useFormatter } from '../common';
import { STAR_VALUES } from './Stars';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

/** The average beside the star distribution. Renders nothing for a spot without reviews. */
export function RatingSummary({ starCounts }: { starCounts: number[] }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatter();
  const { ratingAvg, ratingCount } = computeRating(starCounts);
  if (ratingAvg === null) {
    return null;
  }
  const average = formatRating(ratingAvg);

  return (
    <View style={styles.summary}>
      <View
        accessible
        role="summary"
        aria-label={t('reviews.rating', { average, count: ratingCount })}
        style={styles.figures}
      >
        <Text weight="bold" style={styles.average}>
          {average}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('reviews.count', { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.distribution}>
        {DESCENDING_STAR_VALUES.map(stars => (
          <View key={stars} style={styles.bar}>
            <Text
              aria-hidden
              variant="small"
              color="secondaryText"
              style={styles.digit}
            >
              {stars}
            </Text>
            <ProgressBar
              color="gold"
              label={t('reviews.stars', { count: stars })}
              fraction={(starCounts[stars - 1] ?? 0) / ratingCount}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  figures: { alignItems: 'center' },
  average: { fontSize: 40, lineHeight: 46 },
  distribution: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  digit: { fontVariant: ['tabular-nums'] },
});

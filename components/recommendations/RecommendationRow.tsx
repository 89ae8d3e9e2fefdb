import type { Recommendation } from '@sumbi/models/recommendations';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Skeleton } from '../common';
import { useConditionsText, WeekOutlook } from '../conditions';
import { SpotRow, useOpenSpot } from '../spots';

const SKELETON_ROW_COUNT = 5;

export function RecommendationRow({
  recommendation: { listing, day, scoreReason },
}: {
  recommendation: Recommendation;
}) {
  const { getReasonText } = useConditionsText();
  const openSpot = useOpenSpot();
  return (
    <SpotRow
      listing={listing}
      day={day}
      note={scoreReason ? getReasonText(scoreReason) : undefined}
      noteIcon="information-outline"
      onPress={openSpot}
    >
      {listing.conditions && (
        <View style={styles.outlook}>
          <WeekOutlook
            conditions={listing.conditions}
            selectedDate={day?.date}
          />
        </View>
      )}
    </SpotRow>
  );
}

export function RowSkeletons() {
  return range(SKELETON_ROW_COUNT).map(index => (
    <View key={index} style={styles.skeletonRow}>
      <Skeleton width={56} height={56} />
      <View style={styles.skeletonText}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={12} />
        <Skeleton width="55%" height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  outlook: { marginTop: 4 },
  skeletonRow: {
    flexDirection: 'row',
    gap: 12,
    paddingTop: 20,
    paddingHorizontal: PAGE_MARGIN,
  },
  skeletonText: { flex: 1, gap: 8 },
});

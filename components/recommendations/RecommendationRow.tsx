import type { Recommendation } from '@sumbi/models/recommendations';
import { StyleSheet, View } from 'react-native';
import { usePushScreen } from '../common';
import { useConditionsText, WeekOutlook } from '../conditions';
import { SpotRow } from '../spots';

export function RecommendationRow({
  recommendation: { listing, day, scoreReason },
}: {
  recommendation: Recommendation;
}) {
  const { getReasonText } = useConditionsText();
  const pushScreen = usePushScreen();
  return (
    <SpotRow
      listing={listing}
      day={day}
      note={scoreReason ? getReasonText(scoreReason) : undefined}
      noteIcon="information-outline"
      onPress={spotId =>
        pushScreen('SpotDetail', { spotId, forecastDate: day?.date })
      }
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

const styles = StyleSheet.create({ outlook: { marginTop: 4 } });

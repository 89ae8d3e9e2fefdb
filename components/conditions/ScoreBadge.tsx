import type { ScoreStatus } from '@sumbi/models/conditions';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../stylesheets/theme';
import { Text } from '../common';
import { getScoreColor } from './score-colors';
import { MISSING_VALUE, useConditionsText } from './use-conditions-text';

/** The square at the start of a spot's row. Its size is fixed, so its text scales only a little. */
export function ScoreBadge({
  score,
  status,
}: {
  score: number | null;
  status: ScoreStatus;
}) {
  const { describeScore, getStatusText } = useConditionsText();
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(score, status)}
      style={[styles.badge, { backgroundColor: getScoreColor(status) }]}
    >
      <Text
        color="onPrimary"
        weight="bold"
        maxFontSizeMultiplier={1.15}
        style={styles.score}
      >
        {score ?? MISSING_VALUE}
      </Text>
      <Text
        color="onPrimary"
        maxFontSizeMultiplier={1.15}
        style={styles.status}
      >
        {getStatusText(status)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
  score: { fontSize: 23, lineHeight: 28 },
  status: { fontSize: 11, lineHeight: 14 },
});

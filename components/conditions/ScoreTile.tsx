import { getScoreStatus, type DaySummary } from '@sumbi/models/conditions';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../stylesheets/theme';
import { Text } from '../common';
import { getScoreColor } from './score-colors';
import { MISSING_VALUE } from './use-conditions-text';

interface ScoreTileProps {
  /** A forecast day or hour. */
  period: Pick<DaySummary, 'score' | 'warnings'>;
  variant?: 'body' | 'small';
  style: StyleProp<ViewStyle>;
}

/** A forecast score on its colour. The parent provides the accessibility label. */
export function ScoreTile({ period, variant = 'body', style }: ScoreTileProps) {
  const backgroundColor = getScoreColor(getScoreStatus(period));
  return (
    <View style={[styles.tile, { backgroundColor }, style]}>
      <Text
        variant={variant}
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
      >
        {period.score ?? MISSING_VALUE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
});

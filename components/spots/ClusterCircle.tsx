import type { StatusShare } from '@sumbi/models/explore';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';
import { Text } from '../common';
import { getScoreColor } from '../conditions';

const SIZE = 44;
const CENTER = SIZE / 2;
const DISC_RADIUS = 15;
const RING_WIDTH = 4;
const RING_RADIUS = 18.75;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface ClusterCircleProps {
  count: number;
  shares: StatusShare[];
}

/** The number of spots, inside a ring that is divided among the colours of their scores. */
export function ClusterCircle({ count, shares }: ClusterCircleProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.cluster}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.onPrimary} />
        <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={colors.control} />
        {shares.map(({ status, start, end }) => (
          <Circle
            key={status}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={
              status === 'unscored' ? colors.waterBottom : getScoreColor(status)
            }
            strokeWidth={RING_WIDTH}
            strokeDasharray={[(end - start) * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Text
        variant={count < 100 ? 'label' : 'small'}
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={styles.count}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});

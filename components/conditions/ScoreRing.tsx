import type { ScoreStatus } from '@sumbi/models/conditions';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';
import { Text } from '../common';
import { SCORE_TEXT_COLORS } from './score-colors';

export const RING_SIZE = 78;
const STROKE_WIDTH = 7;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills clockwise to `score`, or completely for a danger. Reanimated skips the animation under reduced motion. */
export function ScoreRing({
  score,
  status,
}: {
  score: number;
  status: ScoreStatus;
}) {
  const { colors } = useTheme();
  const color = SCORE_TEXT_COLORS[status];
  const filledFraction = status === 'danger' ? 1 : score / 100;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(filledFraction, { duration: 500 }));
  }, [progress, filledFraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle
            {...CIRCLE}
            fill={colors.background}
            stroke={colors[color]}
            strokeOpacity={0.22}
          />
          <AnimatedCircle
            {...CIRCLE}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text
        variant="title"
        color={status === 'stale' || status === 'danger' ? color : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, useTheme } from '../../stylesheets/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. Reanimated skips the animation under reduced motion. */
export function Skeleton({
  width = '100%',
  height,
  radius = RADII.small,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.divider,
      }}
    />
  );
}

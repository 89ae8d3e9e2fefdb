import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Larger than a scroll view's touch slop, so that scrolling inside the page takes precedence. */
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 16;
/** The left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 32;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.15;
const PAGE_CHANGE_WIDTH_FRACTION = 0.3;
const OVERSCROLL_FACTOR = 0.2;
const ANIMATION = { duration: 140 };

interface SwipePagerProps {
  /** Undefined on the first page. */
  onPrevious: (() => void) | undefined;
  /** Undefined on the last page. */
  onNext: (() => void) | undefined;
}

/** One page that slides out on a swipe. Give each page its own `key`. */
export function SwipePager({
  onPrevious,
  onNext,
  children,
}: PropsWithChildren<SwipePagerProps>) {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId('swipe-pager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onUpdate(({ translationX }) => {
      const changePage = translationX > 0 ? onPrevious : onNext;
      offsetX.set(translationX * (changePage ? 1 : OVERSCROLL_FACTOR));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_DURATION_S;
      const changePage = distance > 0 ? onPrevious : onNext;
      const isPastThreshold =
        Math.abs(distance) > width * PAGE_CHANGE_WIDTH_FRACTION;
      if (isCompleted && isPastThreshold && changePage) {
        offsetX.set(
          withTiming(Math.sign(distance) * width, ANIMATION, () =>
            scheduleOnRN(changePage),
          ),
        );
      } else {
        offsetX.set(withTiming(0, ANIMATION));
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        entering={FadeIn.duration(ANIMATION.duration)}
        style={styles.page}
      >
        <Animated.View style={[styles.page, animatedStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });

import { noop } from 'es-toolkit';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Fits the hint or error below an input. */
const INPUT_BOTTOM_MARGIN = 32;

export interface KeyboardAwareScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolls the focused input into view once the keyboard has opened. iOS does not do so for a multiline input. */
export function KeyboardAwareScrollView({
  ref,
  onLayout,
  onScroll,
  ...props
}: KeyboardAwareScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null!);
  const contentRef = useRef<View>(null!);
  const viewportRef = useRef({ offsetY: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current);

  useEffect(() => {
    function scrollToInput(inputBottomY: number) {
      const { offsetY, height } = viewportRef.current;
      const minOffsetY = inputBottomY + INPUT_BOTTOM_MARGIN - height;
      if (offsetY < minOffsetY) {
        scrollViewRef.current.scrollTo({ y: minOffsetY });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      // The measurement fails for an input on another screen of the stack.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => scrollToInput(y + height),
        noop,
      ),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      onScroll={event => {
        viewportRef.current.offsetY = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}

import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const { scrollTo } = ScrollView.prototype;

function openKeyboard(inputLayout: { y: number; height: number }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, inputLayout.y, 320, inputLayout.height),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<KeyboardAwareScrollView testID="scroll-view" />);
  fireEvent(screen.getByTestId('scroll-view'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
});

test('an input below the viewport scrolls into view with its hint', () => {
  openKeyboard({ y: 400, height: 100 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 232 });
});

test('an input that is already visible does not move', () => {
  fireEvent.scroll(screen.getByTestId('scroll-view'), {
    nativeEvent: { contentOffset: { y: 350 } },
  });
  openKeyboard({ y: 400, height: 100 });
  expect(scrollTo).not.toHaveBeenCalled();
});

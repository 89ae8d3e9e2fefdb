import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Dimensions,
  Platform,
  useColorScheme,
} from 'react-native';
import { TextField } from './TextField';

const getInput = () => screen.getByLabelText('Notes');

function renderEditedField() {
  render(<TextField label="Notes" defaultValue="Turtle" />);
  fireEvent.changeText(getInput(), 'Turtle and manta');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useColorScheme).mockReturnValue('light');
});

test('typing does not write the text back to the native input', () => {
  renderEditedField();
  expect(getInput()).toHaveProp('defaultValue', 'Turtle');
});

test('a change of theme keeps the typed text', () => {
  renderEditedField();
  jest.mocked(useColorScheme).mockReturnValue('dark');
  screen.rerender(<TextField label="Notes" defaultValue="Turtle" />);
  expect(getInput()).toHaveProp('defaultValue', 'Turtle and manta');
});

test('a change of text size keeps the typed text', () => {
  renderEditedField();
  act(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }),
  );
  expect(getInput()).toHaveProp('defaultValue', 'Turtle and manta');
});

test('an error is a live region, which Android reads', () => {
  render(<TextField label="Notes" error="Too long" />);
  expect(screen.getByText('Too long')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('an error is announced explicitly on iOS only', () => {
  render(<TextField label="Notes" error="Too long" />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Too long']], android: [] }),
  );
});

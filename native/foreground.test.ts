import { expect, jest, test } from '@jest/globals';
import { AppState } from 'react-native';
import { subscribeToForeground } from './foreground';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)(
  'a change to %s calls the listener %i times',
  (state, expectedCallCount) => {
    const listener = jest.fn();
    subscribeToForeground(listener);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock
      .lastCall!;
    emitChange(state);
    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);

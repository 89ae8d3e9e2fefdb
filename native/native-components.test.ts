import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { createNativeComponents } from './native-components';
import { NativeMapView } from './NativeMapView';

jest.mock('./NativeDateTimePicker', () => ({}));
jest.mock('./NativeMapView', () => ({ NativeMapView: jest.fn() }));
jest.mock('./NativeVideo', () => ({}));

test('a build with a Maps key has a map', () => {
  expect(createNativeComponents('maps-key').MapView).toBe(NativeMapView);
});

test('a build without a Maps key has a map only on iOS', () => {
  expect(createNativeComponents('').MapView).toBe(
    Platform.select({ ios: NativeMapView, android: undefined }),
  );
});

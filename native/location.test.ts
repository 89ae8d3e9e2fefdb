import { beforeEach, expect, jest, test } from '@jest/globals';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import { createLocationService } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const FIX = {
  coords: {
    latitude: 33.227,
    longitude: 126.566,
    accuracy: 35,
    altitude: 0,
    altitudeAccuracy: -1,
    heading: -1,
    speed: -1,
  },
  timestamp: 1_799_000_000_000,
};
const TIMEOUT_ERROR = {
  code: 3,
  message: 'Location request timed out',
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const FOUND_RESULT = {
  status: 'found',
  position: { lat: 33.227, lon: 126.566 },
};

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);
const location = createLocationService();

function setPermission(status: PermissionStatus, fineStatus = status) {
  const statuses = Platform.select({
    ios: { 'ios.permission.LOCATION_WHEN_IN_USE': status },
    android: {
      'android.permission.ACCESS_COARSE_LOCATION': status,
      'android.permission.ACCESS_FINE_LOCATION': fineStatus,
    },
  });
  jest.mocked(checkMultiple).mockResolvedValue(statuses);
  jest.mocked(requestMultiple).mockResolvedValue(statuses);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('granted');
  getCurrentPosition.mockImplementation(onSuccess => onSuccess(FIX));
});

test('a fix becomes a position', async () => {
  expect(await location.requestPosition()).toEqual(FOUND_RESULT);
});

test('approximate location counts as permitted', async () => {
  setPermission('granted', 'denied');
  expect(await location.hasPermission()).toBe(true);
});

test('checking an undecided permission does not prompt', async () => {
  setPermission('denied');
  expect(await location.hasPermission()).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each(['denied', 'blocked'] as const)(
  'a %s permission is reported as denied',
  async status => {
    setPermission(status);
    expect(await location.requestPosition()).toEqual({ status: 'denied' });
  },
);

test('GPS is used when the network gives no fix', async () => {
  getCurrentPosition.mockImplementation((onSuccess, onError, options) =>
    options?.enableHighAccuracy ? onSuccess(FIX) : onError?.(TIMEOUT_ERROR),
  );
  expect(await location.requestPosition()).toEqual(FOUND_RESULT);
});

test('a precise position is a new GPS fix', async () => {
  await location.requestPosition('precise');
  expect(getCurrentPosition.mock.calls.map(call => call[2])).toMatchObject([
    { enableHighAccuracy: true, maximumAge: 0 },
  ]);
});

test('the position is unavailable when no provider gives a fix', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.(TIMEOUT_ERROR),
  );
  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

test('the position is unavailable when the prompt fails', async () => {
  jest
    .mocked(requestMultiple)
    .mockRejectedValue(new Error('Not attached to an Activity'));
  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

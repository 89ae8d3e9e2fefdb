import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { subscribeToNetwork } from './network';

// The library's JavaScript runs unmocked, on the preset's mock of the native module.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'wifi',
  isConnected: true,
  details: { isConnectionExpensive: false },
});

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));
const listener = jest.fn();
let unsubscribe: () => void;

function emitNativeState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  await NetInfo.refresh();
  listener.mockClear();
  unsubscribe = subscribeToNetwork(listener);
});
afterEach(() => unsubscribe());

test('a new subscriber receives the current state', () => {
  expect(listener.mock.calls).toEqual([[{ isOnline: true, isWifi: true }]]);
});

test('losing the connection is reported as offline', () => {
  emitNativeState({ type: 'none', isConnected: false, details: null });
  expect(listener).toHaveBeenLastCalledWith({ isOnline: false, isWifi: false });
});

test('a connection that Android cannot validate is online', () => {
  emitNativeState({
    type: 'cellular',
    isConnected: true,
    isInternetReachable: false,
  });
  expect(listener).toHaveBeenLastCalledWith({ isOnline: true, isWifi: false });
});

test('a change of connection details is not reported', () => {
  emitNativeState({
    type: 'wifi',
    isConnected: true,
    details: { ipAddress: '192.168.0.7' },
  });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('no reachability request is sent', () => {
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('unsubscribing stops the reports', () => {
  unsubscribe();
  emitNativeState({ type: 'none', isConnected: false, details: null });
  expect(listener).toHaveBeenCalledTimes(1);
});

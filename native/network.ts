import NetInfo from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit';
import type { NetworkState, Unsubscribe } from '../services/device-services';

// Both NetInfo and Android test reachability against Google hosts, which some countries
// block. A connection therefore counts as online, and failed requests are retried.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetwork(
  listener: (state: NetworkState) => void,
): Unsubscribe {
  let previousState: NetworkState | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    // `isConnected` is null while the state is unknown.
    const state = { isOnline: isConnected !== false, isWifi: type === 'wifi' };
    // NetInfo also emits changes of details, such as the cellular generation.
    if (!isEqual(state, previousState)) {
      previousState = state;
      listener(state);
    }
  });
}

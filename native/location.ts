import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import type { Position } from '@sumbi/models/geo';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  LocationService,
  PositionAccuracy,
  PositionResult,
} from '../services/device-services';

const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      ];

const MAX_POSITION_AGE_MS = 60_000;
const NETWORK_OPTIONS = { enableHighAccuracy: false, timeout: 8_000 };
const GPS_OPTIONS = { enableHighAccuracy: true, timeout: 20_000 };

/** Android grants only the coarse permission if the user chooses "Approximate". */
function isAnyGranted(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

function getPosition(options: GeolocationOptions): Promise<Position> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      { maximumAge: MAX_POSITION_AGE_MS, ...options },
    );
  });
}

/** Android uses one provider per request. The network gives no fix at sea, and GPS none indoors. */
function getCoarsePosition(): Promise<Position> {
  return getPosition(NETWORK_OPTIONS).catch(() => getPosition(GPS_OPTIONS));
}

async function requestPosition(
  accuracy: PositionAccuracy = 'coarse',
): Promise<PositionResult> {
  try {
    if (!isAnyGranted(await requestMultiple(LOCATION_PERMISSIONS))) {
      return { status: 'denied' };
    }
    const position =
      accuracy === 'precise'
        ? await getPosition({ ...GPS_OPTIONS, maximumAge: 0 })
        : await getCoarsePosition();
    return { status: 'found', position };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createLocationService(): LocationService {
  // The library's own prompt counts toward its timeout on iOS, and repeats
  // on Android for a user who chose "Approximate".
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return {
    hasPermission: async () =>
      isAnyGranted(await checkMultiple(LOCATION_PERMISSIONS)),
    requestPosition,
  };
}

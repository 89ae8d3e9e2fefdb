import { createStores } from '../../stores';
import { renderApp } from './render-app';
import { signInDevice } from './sign-in-device';
import { createTestDevice } from './test-device';

export const HOUSE_REEF = {
  id: '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b',
  name: 'House reef',
  lat: 33.226412,
  lon: 126.566187,
  countryCode: 'KR',
  maxDepthM: 18.288,
};

/** Launches the app at `route` for a new account that has `records`, and returns its device. */
export async function openWithRecords(
  server,
  { route, records, position, nativeComponents, isOnline = true },
) {
  const device = createTestDevice({ serverUrl: server.url, position });
  await signInDevice(device, server, { records });
  device.setNetwork({ isOnline });
  await renderApp(device, { route, nativeComponents });
  return device;
}

/** Reads the records of `type` from device storage. */
export function listSavedRecords(device, type) {
  const { records } = createStores(device.services).records.getState();
  return [...records[type].values()];
}

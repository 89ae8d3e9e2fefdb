import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createStores } from '.';
import { signIn } from '../__tests__/support/accounts';
import { createTestDevice } from '../__tests__/support/test-device';
import { startTestServer } from '../__tests__/support/test-server';

const JEJU = { name: 'House reef', lat: 33.2264, lon: 126.5661 };
const BALI = { lat: -8.27, lon: 115.59 };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Signs in and saves a spot, without waiting for its sync. */
async function startPhoneWithSpot() {
  const device = createTestDevice({ serverUrl: server.url });
  const stores = createStores(device.services);
  await signIn(server, stores.account);
  const records = stores.records.getState();
  onTestFinished(records.startSync());
  return {
    ...stores.mySpotConditions.getState(),
    device,
    stores,
    records,
    spot: records.saveRecord('mySpot', JEJU),
  };
}

function listPublishedCellIds(stores) {
  return [...stores.mySpotConditions.getState().conditionsByCellId.keys()];
}

function isStored(device, text) {
  const storage = device.services.keyValueStorage;
  return storage.listKeys().some(key => storage.getString(key).includes(text));
}

it('loads the conditions of a spot that is not synced yet', async () => {
  const { refreshConditions, spot } = await startPhoneWithSpot();

  expect(await refreshConditions(spot)).toBe('loaded');
});

it('publishes the stored conditions after an offline restart', async () => {
  const { device, refreshConditions, spot } = await startPhoneWithSpot();
  await refreshConditions(spot);
  device.setNetwork({ isOnline: false });
  const restartedStores = createStores(device.services);

  await restartedStores.mySpotConditions.getState().refreshConditions(spot);

  expect(listPublishedCellIds(restartedStores)).toEqual(['33.25,126.55']);
});

it('replaces the conditions of a moved spot', async () => {
  const { stores, records, refreshConditions, spot } =
    await startPhoneWithSpot();
  await refreshConditions(spot);

  records.patchRecord('mySpot', spot, BALI);
  await refreshConditions({ ...spot, ...BALI });

  expect(listPublishedCellIds(stores)).toEqual(['-8.25,115.6']);
});

it('erases the conditions of a deleted spot', async () => {
  const { device, records, refreshConditions, spot } =
    await startPhoneWithSpot();
  await refreshConditions(spot);
  expect(isStored(device, '33.25,126.55')).toBe(true);

  records.deleteRecord('mySpot', spot.id);

  expect(isStored(device, '33.25,126.55')).toBe(false);
});

it('erases the conditions on sign-out', async () => {
  const { device, stores, refreshConditions, spot } =
    await startPhoneWithSpot();
  await refreshConditions(spot);

  stores.account.getState().signOut();

  expect(isStored(device, '33.25,126.55')).toBe(false);
  expect(listPublishedCellIds(stores)).toEqual([]);
});

it('discards a response that arrives after the spot is deleted', async () => {
  const { device, records, refreshConditions, spot } =
    await startPhoneWithSpot();
  await records.syncRecords();
  device.services.httpClient.interceptors.response.use(response => {
    records.deleteRecord('mySpot', spot.id);
    return response;
  });

  await refreshConditions(spot);

  expect(isStored(device, '33.25,126.55')).toBe(false);
});

it('prefetches only the first 15 spots of a list', async () => {
  const { stores, records, prefetchConditions } = await startPhoneWithSpot();
  const spots = records.saveRecords(
    'mySpot',
    range(20).map(lat => ({ ...JEJU, lat })),
  );

  await prefetchConditions(spots);

  expect(listPublishedCellIds(stores)).toHaveLength(15);
});

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createStores } from '.';
import { createEmail, signIn } from '../__tests__/support/accounts';
import { createLogInputs } from '../__tests__/support/records';
import { createTestDevice } from '../__tests__/support/test-device';
import { startTestServer } from '../__tests__/support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Signs in without syncing, so the first pull is pending. */
async function createPhone(email = createEmail()) {
  const device = createTestDevice({ serverUrl: server.url });
  const stores = createStores(device.services);
  await signIn(server, stores.account, email);
  const getRecordsState = stores.records.getState;
  return {
    device,
    stores,
    email,
    getRecordsState,
    stopUnlocking: stores.achievements.getState().startUnlocking(),
    getAnnouncedIds: () => stores.achievements.getState().announcedIds,
    listUnlockedIds: () => [
      ...getRecordsState().records.achievementUnlock.keys(),
    ],
    saveMySpot: () =>
      getRecordsState().saveRecord('mySpot', { name: 'House reef' }),
    async startSync() {
      onTestFinished(getRecordsState().startSync());
      await getRecordsState().syncRecords();
    },
  };
}

async function createSyncedPhone(email?) {
  const phone = await createPhone(email);
  await phone.startSync();
  return phone;
}

test('an achievement unlocks and is announced offline', async () => {
  const phone = await createSyncedPhone();
  phone.device.setNetwork({ isOnline: false });

  phone.saveMySpot();

  expect(phone.listUnlockedIds()).toEqual(['my-spots-1']);
  expect(phone.getAnnouncedIds()).toEqual(['my-spots-1']);
});

test('a review counts towards achievements', async () => {
  const phone = await createSyncedPhone();

  phone
    .getRecordsState()
    .saveRecord('review', { spotId: 'kr-munseom', stars: 5, text: '' });

  expect(phone.listUnlockedIds()).toEqual(['reviews-1']);
});

test('an achievement stays unlocked when its record is deleted', async () => {
  const phone = await createSyncedPhone();
  const { id } = phone.saveMySpot();

  phone.getRecordsState().deleteRecord('mySpot', id);
  await phone.getRecordsState().syncRecords();

  expect(phone.listUnlockedIds()).toEqual(['my-spots-1']);
});

test('consecutive batches share one announcement and one haptic', async () => {
  const phone = await createSyncedPhone();

  phone.getRecordsState().saveRecords('diveLog', createLogInputs(5));
  phone.getRecordsState().saveRecords('diveLog', createLogInputs(5));

  expect(phone.getAnnouncedIds()).toEqual(
    expect.arrayContaining(['dives-1', 'dives-5', 'dives-10']),
  );
  expect(phone.device.calls.hapticCount).toBe(1);
});

test('unlocks that become due during a pause are announced when it ends', async () => {
  const phone = await createSyncedPhone();
  const resumeUnlocking = phone.stores.achievements.getState().pauseUnlocking();
  phone.saveMySpot();
  await phone.getRecordsState().syncRecords();
  expect(phone.getAnnouncedIds()).toEqual([]);

  resumeUnlocking();

  expect(phone.getAnnouncedIds()).toEqual(['my-spots-1']);
});

test('a second phone receives an unlock without announcing it', async () => {
  const phone = await createSyncedPhone();
  phone.saveMySpot();
  await phone.getRecordsState().syncRecords();

  const secondPhone = await createSyncedPhone(phone.email);

  expect(secondPhone.listUnlockedIds()).toEqual(['my-spots-1']);
  expect(secondPhone.getAnnouncedIds()).toEqual([]);
});

test('a second phone that pulls a record before its unlock announces nothing', async () => {
  const phone = await createSyncedPhone();
  const secondPhone = await createSyncedPhone(phone.email);
  phone.stopUnlocking();
  phone.saveMySpot();
  await phone.getRecordsState().syncRecords();

  await secondPhone.getRecordsState().syncRecords();

  expect(secondPhone.listUnlockedIds()).toEqual(['my-spots-1']);
  expect(secondPhone.getAnnouncedIds()).toEqual([]);
});

test('a save before the first pull is announced after that pull', async () => {
  const phone = await createPhone();
  phone.saveMySpot();
  expect(phone.getAnnouncedIds()).toEqual([]);

  await phone.startSync();

  expect(phone.getAnnouncedIds()).toEqual(['my-spots-1']);
});

test('a failure to store the unlock does not fail the save', async () => {
  const phone = await createSyncedPhone();
  const storage = phone.device.services.keyValueStorage;
  const { setString } = storage;
  const storageError = new Error('Storage is full');
  vi.spyOn(storage, 'setString')
    .mockImplementationOnce(setString)
    .mockImplementationOnce(() => {
      throw storageError;
    });

  expect(phone.saveMySpot).not.toThrow();
  expect(phone.device.calls.reportedErrors).toEqual([storageError]);
});

test('an unlock that the server rejects is sent once', async () => {
  const phone = await createSyncedPhone();
  phone.stores.catalog.setState({
    achievements: [{ id: 'withdrawn', metric: 'mySpots', threshold: 1 }],
  });

  phone.saveMySpot();
  await phone.getRecordsState().syncRecords();

  expect(
    phone.device.calls.responses.filter(({ path }) =>
      path.endsWith('/withdrawn'),
    ),
  ).toHaveLength(1);
});

test('signing out dismisses the announcement', async () => {
  const phone = await createSyncedPhone();
  phone.saveMySpot();

  phone.stores.account.getState().signOut();

  expect(phone.getAnnouncedIds()).toEqual([]);
});

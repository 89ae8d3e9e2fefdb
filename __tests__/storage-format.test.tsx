import { RECORD_SCHEMAS } from '@sumbi/models/records';
import { screen } from '@testing-library/react-native';
import { createStores } from '../stores';
import VERSION_1_VALUES from './fixtures/device-storage-v1.json';
import { pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { createTestDevice } from './support/test-device';

// The fixture is what users' phones hold. If a test fails, convert the
// data in services/local-storage.ts; do not edit the fixture.

const server = setUpServerProcess();

function createVersion1Device(options) {
  const device = createTestDevice(options);
  for (const [key, value] of Object.entries(VERSION_1_VALUES)) {
    device.services.keyValueStorage.setString(key, JSON.stringify(value));
  }
  return device;
}

function openStores() {
  return createStores(createVersion1Device().services);
}

function listRecords(type) {
  return [...openStores().records.getState().records[type].values()];
}

async function launchOffline(name, params) {
  const device = createVersion1Device();
  await device.services.tokenStorage.setToken('stored-token');
  await renderApp(device, { route: { name, params } });
}

describe('device storage of format version 1', () => {
  describe.each([
    ['profile', [{ displayName: 'Test Diver', priorDiveCount: 400 }]],
    ['favorite', [{ spotId: 'kr-munseom' }]],
    ['review', [{ stars: 5, text: 'Soft coral wall.' }]],
    ['seenSpecies', [{ speciesId: 'giant-carnation-coral' }]],
    ['achievementUnlock', [{ achievementId: 'bottom-time-10080' }]],
    ['mySpot', [{ name: 'House reef', lat: 33.2264, lon: 126.5662 }]],
    [
      'diveLog',
      [
        { notes: '문섬 첫 다이빙', visibilityM: 20 },
        { spotName: 'House reef', durationMin: 50 },
      ],
    ],
    ['mediaItem', [{ kind: 'video', durationS: 12 }]],
  ])('has %s records', (type, expectedRecords) => {
    test('with the queue applied', () => {
      expect(listRecords(type)).toMatchObject(expectedRecords);
    });

    test('with exactly the fields of the current schema', () => {
      const records = listRecords(type);

      expect(RECORD_SCHEMAS[type].array().parse(records)).toEqual(records);
    });
  });

  test('has the account', () => {
    expect(openStores().account.getState().account.email).toBe(
      'version-1@sumbi.test',
    );
  });

  test('has the settings', () => {
    const { settings, uploads } = openStores();

    expect({ ...settings.getState(), ...uploads.getState() }).toMatchObject({
      units: 'imperial',
      homeHemisphere: 'south',
      isWifiOnly: true,
    });
  });

  test('has the last import', () => {
    expect(openStores().import.getState().lastImport.fileName).toBe(
      'logbook.uddf',
    );
  });

  test('has the photo of the log draft', () => {
    expect(openStores().media.getState().drafts).toMatchObject({
      new: { addedItems: [{ kind: 'photo' }] },
    });
  });

  test('reopens the log draft', async () => {
    await launchOffline('Logbook');

    await pressControl('Continue');

    expect(await screen.findByDisplayValue('Draft note')).toBeOnTheScreen();
  });

  test('reopens the rejected log for correction', async () => {
    await launchOffline('Sync');

    await pressControl('Fix');

    expect(await screen.findByDisplayValue('Rejected note')).toBeOnTheScreen();
  });

  test('names the blocked author', async () => {
    await launchOffline('BlockedAuthors');

    expect(await screen.findByText('Blocked Author')).toBeOnTheScreen();
  });

  test('shows the cached reviews', async () => {
    await launchOffline('Reviews', { spotId: 'kr-munseom' });

    expect(await screen.findByText('1 review')).toBeOnTheScreen();
  });

  test('has a queue that the server accepts', async () => {
    const device = createVersion1Device({ serverUrl: server.url });

    await signInDevice(device, server, { email: 'version-1@sumbi.test' });

    expect(createStores(device.services).records.getState()).toMatchObject({
      pendingCount: 0,
      syncErrors: [{ record: { notes: 'Rejected note' } }],
    });
  });
});

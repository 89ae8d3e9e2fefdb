import { fireEvent, screen } from '@testing-library/react-native';
import { createStores } from '../stores';
import {
  HOUSE_REEF,
  listSavedRecords,
  openWithRecords,
} from './support/my-spots';
import { createLogInput } from './support/records';
import { enterText, pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

async function startNewSpot(options = {}) {
  const device = await openWithRecords(server, {
    route: { name: 'MySpots' },
    isOnline: false,
    ...options,
  });
  await pressControl('Add a spot');
  await enterText('Name', 'Secret wall');
  return device;
}

async function editHouseReef(records = {}) {
  const device = await openWithRecords(server, {
    route: { name: 'MySpotDetail', params: { spotId: HOUSE_REEF.id } },
    records: { mySpot: [HOUSE_REEF], ...records },
    isOnline: false,
  });
  await pressControl('Edit');
  return device;
}

async function saveSpot(device) {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Delete spot' });
  return listSavedRecords(device, 'mySpot')[0];
}

test('a spot with only a name is saved without signal', async () => {
  const device = await startNewSpot();

  expect(await saveSpot(device)).toMatchObject({
    name: 'Secret wall',
    lat: null,
    countryCode: null,
  });
});

test('the optional facts are saved', async () => {
  const device = await startNewSpot();

  await pressControl('Advanced', 'radio');
  await pressControl('Scuba', 'checkbox');
  await enterText('Max depth', '18,5');
  await enterText('Notes', 'Enter by the steps.');

  expect(await saveSpot(device)).toMatchObject({
    difficulty: 'advanced',
    activities: ['scuba'],
    maxDepthM: 18.5,
    notes: 'Enter by the steps.',
  });
});

test('typed coordinates set the position and the country without a map', async () => {
  const device = await startNewSpot({
    nativeComponents: { MapView: undefined },
  });

  await enterText('Coordinates', "8°16.5'S 115°35.4'E");

  expect(await saveSpot(device)).toMatchObject({
    lat: -8.275,
    lon: 115.59,
    countryCode: 'ID',
  });
});

test('the position can be chosen on the map', async () => {
  const device = await startNewSpot();

  await pressControl('Choose on map');
  fireEvent(screen.getByTestId('map'), 'pressPosition', {
    lat: 13.436,
    lon: 144.627,
  });
  await pressControl('Use this position');

  expect(await saveSpot(device)).toMatchObject({
    name: 'Secret wall',
    lat: 13.436,
    lon: 144.627,
    countryCode: 'GU',
  });
});

test('the position can be the current location', async () => {
  const device = await startNewSpot({
    position: { lat: 26.445, lon: 127.772 },
  });

  await pressControl('Use my location');

  expect(await saveSpot(device)).toMatchObject({ lat: 26.445, lon: 127.772 });
});

test('a denied location explains what the permission is for', async () => {
  await startNewSpot();

  await pressControl('Use my location');

  expect(
    await screen.findByText(/to mark the spot where you are/),
  ).toBeOnTheScreen();
});

test('the derived country can be corrected', async () => {
  const device = await startNewSpot();
  await enterText('Coordinates', '4.115, 118.629');

  await pressControl('Country or region');
  await enterText('Search countries and regions', '말레이');
  await pressControl('Malaysia', 'radio');

  expect((await saveSpot(device)).countryCode).toBe('MY');
});

test.each([
  ['Name', ' ', /This is required/],
  ['Max depth', '331', /0–330 m/],
  ['Max depth', '18,5,2', /Enter a number/],
  [
    'Coordinates',
    '33,5,126',
    /33.0000° N, 5.1260° E or 33.5000° N, 126.0000° E/,
  ],
])(
  '%s "%s" blocks the save with an explanation',
  async (label, text, message) => {
    const device = await startNewSpot();
    await enterText(label, text);

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(listSavedRecords(device, 'mySpot')).toEqual([]);
  },
);

test('leaving asks first and keeps what was typed', async () => {
  await startNewSpot();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Secret wall')).toBeOnTheScreen();
});

test('an edit keeps the precision of untouched values', async () => {
  const device = await editHouseReef();

  await enterText('Notes', 'Calm in winter.');

  expect(await saveSpot(device)).toMatchObject({
    ...HOUSE_REEF,
    notes: 'Calm in winter.',
  });
});

test('the dives at a spot follow its new name and country', async () => {
  const device = await editHouseReef({
    diveLog: [createLogInput({ spotId: HOUSE_REEF.id, spotKind: 'mine' })],
  });

  await enterText('Name', 'Coral garden');
  await enterText('Coordinates', '-8.275, 115.59');
  await saveSpot(device);

  expect(listSavedRecords(device, 'diveLog')).toMatchObject([
    { spotName: 'Coral garden', countryCode: 'ID' },
  ]);
});

/** Edits a spot that the server has as deleted, which leaves a sync error on the device. */
async function createRejectedEdit(device) {
  await signInDevice(device, server, { records: { mySpot: [HOUSE_REEF] } });
  const stores = createStores(device.services);
  await stores.account.getState().restoreSession();
  const { records, deleteRecord, patchRecord, startSync, syncRecords } =
    stores.records.getState();
  deleteRecord('mySpot', HOUSE_REEF.id);
  patchRecord('mySpot', records.mySpot.get(HOUSE_REEF.id), {
    notes: 'Rejected note',
  });
  const stopSync = startSync();
  await syncRecords();
  stopSync();
}

test('a rejected edit is corrected and saved again', async () => {
  const device = createTestDevice({ serverUrl: server.url });
  await createRejectedEdit(device);
  device.setNetwork({ isOnline: false });
  await renderApp(device, {
    route: {
      name: 'MySpotEditor',
      params: { spotId: HOUSE_REEF.id, isSyncError: true },
    },
  });

  await enterText('Name', 'Restored reef');
  await pressControl('Save');
  await screen.findByRole('tab', { name: 'Explore' });

  expect(listSavedRecords(device, 'mySpot')).toMatchObject([
    { name: 'Restored reef', notes: 'Rejected note' },
  ]);
  expect(createStores(device.services).records.getState().syncErrors).toEqual(
    [],
  );
});

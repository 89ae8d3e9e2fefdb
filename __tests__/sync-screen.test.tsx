import { act, screen } from '@testing-library/react-native';
import { createStores } from '../stores';
import { createLogInput, createLogInputs } from './support/records';
import { enterText, pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

/** Queues the changes of `writeRecords` on a signed-in device, then launches the app. */
async function launchWithChanges(
  writeRecords,
  { isOnline = true, routeName = 'Sync' } = {},
) {
  const device = createTestDevice({ serverUrl: server.url });
  const { email } = await signInDevice(device, server);
  writeRecords(createStores(device.services).records.getState());
  device.setNetwork({ isOnline });
  await renderApp(device, { route: { name: routeName } });
  return { device, email };
}

function saveFavorite({ saveRecord }) {
  saveRecord('favorite', { spotId: 'kr-munseom' });
}

function saveFutureLog({ saveRecord }) {
  saveRecord(
    'diveLog',
    createLogInput({ dateTime: '2099-03-01T10:30', maxDepthM: 23.5 }),
  );
}

function editDeletedSpot({ saveRecord, deleteRecord, patchRecord }) {
  const spot = saveRecord('mySpot', { name: 'House reef' });
  deleteRecord('mySpot', spot.id);
  patchRecord('mySpot', spot, { name: 'North reef' });
}

async function listServerSpotNames(email) {
  const { rows } = await server.callMethod(
    'pool.query',
    `SELECT content ->> 'name' AS name FROM records JOIN accounts ON accounts.id = owner_id
    WHERE email = $1 AND type = 'mySpot' AND content IS NOT NULL`,
    [email],
  );
  return rows.map(row => row.name);
}

test('a pending change is listed by name', async () => {
  await launchWithChanges(saveFavorite, { isOnline: false });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Munseom')).toBeOnTheScreen();
});

test('a large import is summarised', async () => {
  await launchWithChanges(
    ({ saveRecords }) => saveRecords('diveLog', createLogInputs(200)),
    { isOnline: false },
  );

  expect(await screen.findByText(/and 195 more/)).toBeOnTheScreen();
});

test('reconnecting clears the pending changes', async () => {
  const { device } = await launchWithChanges(saveFavorite, { isOnline: false });
  await screen.findByText('No connection');

  await act(async () => device.setNetwork({ isOnline: true }));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen();
});

test('Profile counts the changes that cannot be sent', async () => {
  await launchWithChanges(saveFavorite, {
    isOnline: false,
    routeName: 'Profile',
  });

  expect(
    await screen.findByText('1 change is waiting to sync'),
  ).toBeOnTheScreen();
});

test('the notice on Profile leads to the cause of a rejection', async () => {
  await launchWithChanges(saveFutureLog, { routeName: 'Profile' });
  await screen.findByText('1 change needs attention');

  await pressControl('Details');

  expect(await screen.findByText(/are in the future/)).toBeOnTheScreen();
});

test('correcting a rejected log opens the editor with its values', async () => {
  await launchWithChanges(saveFutureLog);

  await pressControl('Fix');

  expect(await screen.findByDisplayValue('23.5')).toBeOnTheScreen();
});

test('a rejected My Spot can be corrected', async () => {
  const { device, email } = await launchWithChanges(
    ({ saveRecord }) => saveRecord('mySpot', { name: 'House reef' }),
    { isOnline: false },
  );
  // The phone applies the server's rules, so only an altered request is rejected.
  device.services.httpClient.interceptors.request.use(request =>
    request.data?.name === 'House reef'
      ? { ...request, data: { ...request.data, name: '' } }
      : request,
  );
  await act(async () => device.setNetwork({ isOnline: true }));

  await pressControl('Fix');
  await enterText('Name', 'North reef');
  await pressControl('Save');

  await screen.findByText('Up to date');
  expect(await listServerSpotNames(email)).toEqual(['North reef']);
});

test('an edit of a deleted record can be saved as new', async () => {
  const { email } = await launchWithChanges(editDeletedSpot);

  await pressControl('Save as new');

  await screen.findByText('Up to date');
  expect(await listServerSpotNames(email)).toEqual(['North reef']);
});

test('a discarded change is not saved', async () => {
  const { email } = await launchWithChanges(editDeletedSpot);

  await pressControl('Discard');
  await pressControl('Discard change');

  await screen.findByText('Up to date');
  expect(await listServerSpotNames(email)).toEqual([]);
});

test('an expired session offers Sign-in, which resumes the sync', async () => {
  const { device, email } = await launchWithChanges(saveFavorite, {
    isOnline: false,
  });
  await server.callMethod('pool.query', 'DELETE FROM sessions');
  await act(async () => device.setNetwork({ isOnline: true }));
  await pressControl('Close');

  await pressControl('Sign in');
  await completeSignIn(server, email);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

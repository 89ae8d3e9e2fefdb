import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fillFields,
  launchWithLogs,
  pickDate,
  pickSpot,
  saveDive,
} from './support/logbook-flow';
import { createLogInput } from './support/records';
import { enterText, pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

const openLogbook = logs => launchWithLogs(server, { name: 'Logbook' }, logs);

const findDiveRow = diveNumber =>
  screen.findByRole('button', { name: `Dive #${diveNumber}` });

async function logDiveAtMunseom() {
  await pickSpot('Munseom');
  await fillFields({ 'Max depth': '18', 'Dive time': '45' });
  await saveDive();
  await pressControl('Back');
}

test('a guest signs in from the logbook and can log a first dive', async () => {
  await renderApp(createTestDevice({ serverUrl: server.url }), {
    route: { name: 'Logbook' },
  });

  await pressControl('Sign in');
  await completeSignIn(server);

  expect(await screen.findByText('Log your first dive')).toBeOnTheScreen();
});

test('the first log appears as dive #1', async () => {
  await openLogbook([]);

  await pressControl('Log your first dive');
  await logDiveAtMunseom();

  expect(await findDiveRow(1)).toHaveTextContent(/Munseom.*18 m45 min/);
});

test('a dive on March 5 is numbered between those of March 1 and March 10', async () => {
  await openLogbook([
    createLogInput({ dateTime: '2026-03-01T10:00' }),
    createLogInput({ dateTime: '2026-03-10T10:00' }),
  ]);

  await pressControl('Log a dive');
  await pickDate('2026-03-05');
  await logDiveAtMunseom();

  expect(await findDiveRow(1)).toHaveTextContent(/Mar 1,/);
  expect(await findDiveRow(2)).toHaveTextContent(/Mar 5,/);
  expect(await findDiveRow(3)).toHaveTextContent(/Mar 10,/);
});

test('a dive in Jeju keeps its local time and month in Los Angeles', async () => {
  await openLogbook([createLogInput({ dateTime: '2026-03-01T00:30' })]);

  expect(await screen.findByText('Mar 1, 00:30')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'March 2026' })).toBeOnTheScreen();
});

test('a dive logged without signal is marked until it syncs', async () => {
  const device = await openLogbook([]);
  await act(async () => device.setNetwork({ isOnline: false }));
  await pressControl('Log your first dive');
  await logDiveAtMunseom();
  await screen.findByLabelText('Waiting to sync');

  await act(async () => device.setNetwork({ isOnline: true }));

  await waitFor(() =>
    expect(screen.queryByLabelText('Waiting to sync')).not.toBeOnTheScreen(),
  );
});

test('a dive logged on a network without internet says that it is saved on the phone', async () => {
  const device = await openLogbook([]);
  device.services.httpClient.defaults.adapter = () =>
    Promise.reject(new Error('Network Error'));

  await pressControl('Log your first dive');
  await pickSpot('Munseom');
  await fillFields({ 'Max depth': '18', 'Dive time': '45' });
  await saveDive();

  expect(await screen.findByText(/^Saved on this phone/)).toBeOnTheScreen();
});

test('a search keeps the matching dives and their numbers', async () => {
  await openLogbook([
    createLogInput({ dateTime: '2026-03-01T10:00' }),
    createLogInput({ dateTime: '2026-03-02T20:00', notes: 'Night dive' }),
  ]);

  await enterText('Search spot, buddy or notes', 'night');

  expect(
    await screen.findByRole('button', { name: /^Dive #/ }),
  ).toHaveTextContent(/^2Munseom/);
});

test('a group shows its totals', async () => {
  await openLogbook([
    createLogInput({ maxDepthM: 18, durationMin: 45 }),
    createLogInput({ maxDepthM: 27, durationMin: 40 }),
  ]);

  await pressControl('By country or region', 'radio');

  expect(
    await screen.findByRole('button', { name: 'South Korea' }),
  ).toHaveTextContent(/1 h 25 min · deepest 27 m/);
});

test('a group opens its own dives', async () => {
  await openLogbook([
    createLogInput({ dateTime: '2026-03-01T10:00', buddy: 'Buddy A' }),
    createLogInput({ dateTime: '2026-03-02T10:00', buddy: 'Buddy B' }),
  ]);

  await pressControl('By buddy', 'radio');
  await pressControl('Buddy A');

  expect(
    await screen.findByRole('button', { name: /^Dive #/ }),
  ).toHaveTextContent(/Mar 1,/);
});

test('a row draws the depth profile of its dive', async () => {
  await openLogbook([createLogInput({ depthProfile: '0:0 600:18 2700:0' })]);

  expect(await screen.findByTestId('depth-profile')).toBeOnTheScreen();
});

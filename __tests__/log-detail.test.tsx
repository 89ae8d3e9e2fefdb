import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { launchWithLogs } from './support/logbook-flow';
import { createLogInput } from './support/records';
import { pressControl } from './support/render-app';
import { setUpServerProcess } from './support/server-process';

const server = setUpServerProcess();

const MORNING = { dateTime: '2026-03-01T09:00' };
const NOON = { dateTime: '2026-03-01T11:15' };

/** Opens the last of the logs. */
function openLogDetail(...overridesList) {
  const logs = overridesList.map(overrides => createLogInput(overrides));
  const route = { name: 'LogDetail', params: { logId: logs.at(-1).id } };
  return launchWithLogs(server, route, logs);
}

function swipePage(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-pager'), [
      { translationX, velocityX: 0 },
    ]),
  );
}

test('gas consumption is computed from the pressures', async () => {
  await openLogDetail({
    tankL: 12,
    startPressureBar: 200,
    endPressureBar: 60,
    avgDepthM: 11,
  });

  expect(await screen.findByText('17.8 L/min')).toBeOnTheScreen();
});

test('a repetitive dive shows its surface interval', async () => {
  await openLogDetail(MORNING, NOON);

  expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
});

test('a water temperature of 0 °C is shown', async () => {
  await openLogDetail({ waterTempC: 0 });

  expect(await screen.findByText('0 °C')).toBeOnTheScreen();
});

test('a depth profile replaces the schematic', async () => {
  await openLogDetail({ depthProfile: '0:0 600:18 2700:0' });

  expect(await screen.findByTestId('depth-profile')).toBeOnTheScreen();
});

test('a species is captioned with the number of its sighting', async () => {
  const speciesIds = ['green-turtle'];

  await openLogDetail({ ...MORNING, speciesIds }, { ...NOON, speciesIds });

  expect(await screen.findByText('Sighting #2')).toBeOnTheScreen();
});

test('a log keeps the name and country of a spot that no longer exists', async () => {
  await openLogDetail({
    spotId: randomUUID(),
    spotKind: 'mine',
    spotName: 'House reef',
    countryCode: 'JP',
  });

  expect(await screen.findByText('House reef')).toBeOnTheScreen();
  expect(screen.getByText('My Spot · Japan')).toBeOnTheScreen();
});

test('a swipe to the right shows the previous dive', async () => {
  await openLogDetail(MORNING, NOON);

  await swipePage(400);

  expect(await screen.findByText('Dive 1 of 2')).toBeOnTheScreen();
});

test('a button shows the previous dive', async () => {
  await openLogDetail(MORNING, NOON);

  await pressControl('Previous dive');

  expect(await screen.findByText('Dive 1 of 2')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the dive', async () => {
  await openLogDetail(MORNING);

  await pressControl('Delete dive');
  await pressControl('Cancel');

  expect(screen.getByLabelText('Dive #1')).toBeOnTheScreen();
});

test('a confirmed deletion renumbers the later dives', async () => {
  await launchWithLogs(server, { name: 'Logbook' }, [
    createLogInput(MORNING),
    createLogInput(NOON),
  ]);

  await pressControl('Dive #1');
  await pressControl('Delete dive');
  await pressControl('Delete');

  expect(
    await screen.findByRole('button', { name: /^Dive #/ }),
  ).toHaveTextContent(/^1Munseom.*11:15/);
});

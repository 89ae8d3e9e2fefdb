import { screen } from '@testing-library/react-native';
import { launchWithLogs } from './support/logbook-flow';
import { createLogInput } from './support/records';
import { pressControl } from './support/render-app';
import { setUpServerProcess } from './support/server-process';

const server = setUpServerProcess();

beforeEach(() =>
  launchWithLogs(server, { name: 'Stats' }, [
    createLogInput({
      dateTime: '2025-03-01T10:00',
      durationMin: 30,
      waterTempC: 0,
    }),
    createLogInput({
      dateTime: '2026-03-01T00:30',
      durationMin: 45,
      waterTempC: 15,
    }),
    createLogInput({
      dateTime: '2026-08-01T10:00',
      durationMin: 70,
      activity: 'snorkel',
      maxDepthM: 3,
    }),
  ]),
);

test('the monthly chart counts the dives of each month', () => {
  expect(screen.getByLabelText('March: 2 dives')).toBeOnTheScreen();
});

test('the depth distribution counts the dives of each bin', () => {
  expect(screen.getByLabelText('15–20 m: 2 dives')).toBeOnTheScreen();
});

test.each([
  ['All time', '2 h 25 min'],
  ['2026', '1 h 55 min'],
  ['Snorkeling', '1 h 10 min'],
])(
  'with "%s" selected, the bottom time is %s',
  async (option, expectedTime) => {
    await pressControl(option, 'radio');

    expect(
      screen.getByLabelText(`Bottom time: ${expectedTime}`),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['Coldest dive', 'Dive #1'],
  ['Longest dive', 'Dive #3'],
])('"%s" opens %s', async (record, expectedDive) => {
  await pressControl(record);

  expect(await screen.findByLabelText(expectedDive)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import {
  fillFields,
  launchWithLogs,
  pickSpot,
  saveDive,
} from './support/logbook-flow';
import { createLogInputs } from './support/records';
import { enterText, pressControl, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';

const server = setUpServerProcess();

const EDITOR_ROUTE = { name: 'LogEditor', params: {} };

async function fillRequiredFields() {
  await pickSpot('Munseom');
  await fillFields({ 'Max depth': '18', 'Dive time': '45' });
}

async function findTurtleCard() {
  await pressControl('Encyclopedia', 'tab');
  await enterText('Search marine life', 'Chelonia mydas');
  return screen.findByRole('button', { name: 'Chelonia mydas' });
}

describe('a first log with one species', () => {
  async function saveFirstLog() {
    await launchWithLogs(server, EDITOR_ROUTE);
    await fillRequiredFields();
    await pressControl('Add marine life');
    await enterText('Search marine life', 'Chelonia mydas');
    await pressControl('Chelonia mydas', 'checkbox');
    await pressControl('Done (1)');
    await saveDive();
    await pressControl('Back');
  }

  test('shows the species as collected in the Encyclopedia', async () => {
    await saveFirstLog();

    expect(await findTurtleCard()).toHaveAccessibleName(
      'Green turtle, collected',
    );
  });

  test('is listed as dive #1 on Species Detail', async () => {
    await saveFirstLog();
    await findTurtleCard();

    await pressControl('Green turtle, collected');

    expect(
      await screen.findByRole('button', { name: 'Dive #1' }),
    ).toBeOnTheScreen();
  });

  test('counts as 1 dive and 45 min in the statistics', async () => {
    await saveFirstLog();

    await pressControl('Profile', 'tab');

    expect(await screen.findByLabelText('Dives: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottom time: 45 min')).toBeOnTheScreen();
  });
});

test.each([
  [1, 'not collected'],
  [2, 'collected'],
])(
  'with a log count of %d for a species, deleting one log leaves it %s in the Encyclopedia',
  async (logCount, expectedState) => {
    const logs = createLogInputs(logCount, { speciesIds: ['green-turtle'] });
    await launchWithLogs(server, { name: 'Encyclopedia' }, logs);
    expect(await findTurtleCard()).toHaveAccessibleName(
      'Green turtle, collected',
    );

    await pressControl('Logbook', 'tab');
    await pressControl('Dive #1');
    await pressControl('Delete dive');
    await pressControl('Delete');

    expect(await findTurtleCard()).toHaveAccessibleName(
      `Green turtle, ${expectedState}`,
    );
  },
);

test('with nine logs, "10 Dives" is locked', async () => {
  await launchWithLogs(server, { name: 'Achievements' }, createLogInputs(9));

  await pressControl('10 Dives, locked, 9 / 10');

  expect(await screen.findByText('Log 10 dives.')).toBeOnTheScreen();
});

describe('a tenth log, saved offline', () => {
  async function saveTenthLog() {
    const device = await launchWithLogs(
      server,
      EDITOR_ROUTE,
      createLogInputs(9),
    );
    await act(async () => device.setNetwork({ isOnline: false }));
    await fillRequiredFields();
    await saveDive();
    return device;
  }

  test('shows a toast for "10 Dives" with one haptic', async () => {
    const device = await saveTenthLog();

    expect(
      screen.getByRole('button', { name: 'Achievement unlocked' }),
    ).toHaveTextContent(/10 Dives/);
    expect(device.calls.hapticCount).toBe(1);
  });

  test('has a toast that opens the unlocked badge', async () => {
    await saveTenthLog();

    await pressControl('Achievement unlocked');

    expect(
      await screen.findByLabelText('10 Dives, unlocked'),
    ).toBeOnTheScreen();
  });

  test('is not announced again after a restart', async () => {
    const device = await saveTenthLog();

    await restartApp(device, { route: { name: 'Achievements' } });

    await screen.findByLabelText('10 Dives, unlocked');
    expect(screen.queryByText('Achievement unlocked')).not.toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { createStores } from '../stores';
import {
  fillFields,
  launchWithLogs,
  pickDate,
  saveDive,
} from './support/logbook-flow';
import { createLogInput } from './support/records';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

const LOGBOOK = { name: 'Logbook' };
const NEW_LOG = { name: 'LogEditor', params: { spotId: 'kr-munseom' } };
const REQUIRED_FIELDS = { 'Max depth': '18', 'Dive time': '45' };

const openEditor = logs => launchWithLogs(server, NEW_LOG, logs);

async function restartWithUnits(device, units, route) {
  await screen.unmountAsync();
  const { profile, patchRecord } = createStores(
    device.services,
  ).records.getState();
  patchRecord('profile', profile, { units });
  await renderApp(device, { route });
}

async function findServerLog(notes) {
  const { rows } = await server.callMethod(
    'pool.query',
    "SELECT content FROM records WHERE content ->> 'notes' = $1",
    [notes],
  );
  return rows[0]?.content;
}

describe('validation', () => {
  test('an average depth of 20 m with a maximum of 15 m blocks the save', async () => {
    await openEditor();
    await fillFields({
      'Max depth': '15',
      'Avg depth': '20',
      'Dive time': '45',
    });

    await pressControl('Save dive');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Can’t be deeper than max depth.',
    );
    expect(screen.getByRole('button', { name: 'Save dive' })).toBeEnabled();
  });

  test('the spot is required', async () => {
    await launchWithLogs(server, { name: 'LogEditor', params: {} });
    await fillFields(REQUIRED_FIELDS);

    await pressControl('Save dive');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This is required.',
    );
  });

  test('a future date is an error', async () => {
    await openEditor();

    await pickDate('2999-01-01');

    expect(await screen.findByRole('alert')).toHaveTextContent(/in the future/);
  });

  test('a limit is stated in the units of the user', async () => {
    await restartWithUnits(await openEditor(), 'imperial', NEW_LOG);

    await enterText('Max depth', '2000');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Allowed range: 0 to 1,083 ft',
    );
  });
});

describe('fields', () => {
  test('a guest who logs a dive from Spot Detail gets that spot after signing in', async () => {
    await renderApp(createTestDevice({ serverUrl: server.url }), {
      route: { name: 'SpotDetail', params: { spotId: 'kr-munseom' } },
    });

    await pressControl('Log a dive here');
    await completeSignIn(server);

    expect(
      await screen.findByRole('button', { name: 'Spot' }),
    ).toHaveTextContent(/Munseom/);
  });

  test('every field reaches the server', async () => {
    await openEditor();
    await fillFields({
      'Max depth': '18,5',
      'Dive time': '45',
      'Avg depth': '11',
      'Water temp': '-1',
      Visibility: '25',
      Buddy: 'Guide',
      Notes: 'Every field',
      'Start pressure': '200',
      'End pressure': '60',
      'Tank size': '12',
      Oxygen: '32',
      Suit: 'Drysuit',
      Weights: '9',
      'Other gear': 'Torch',
    });

    await saveDive();

    await waitFor(async () =>
      expect(await findServerLog('Every field')).toMatchObject({
        maxDepthM: 18.5,
        durationMin: 45,
        avgDepthM: 11,
        waterTempC: -1,
        visibilityM: 25,
        buddy: 'Guide',
        startPressureBar: 200,
        endPressureBar: 60,
        tankL: 12,
        oxygenPercent: 32,
        suit: 'Drysuit',
        weightsKg: 9,
        gear: 'Torch',
      }),
    );
  });

  test('the equipment of the previous dive is filled in', async () => {
    await openEditor([createLogInput({ suit: 'Semi-dry' })]);

    expect(await screen.findByLabelText('Suit')).toHaveDisplayValue('Semi-dry');
  });

  test('the equipment follows a change of activity', async () => {
    await launchWithLogs(server, { name: 'LogEditor', params: {} }, [
      createLogInput({ dateTime: '2026-03-01T09:00', suit: 'Semi-dry' }),
      createLogInput({ dateTime: '2026-03-01T12:00', activity: 'snorkel' }),
    ]);

    await pressControl('Scuba', 'radio');

    expect(screen.getByLabelText('Suit')).toHaveDisplayValue('Semi-dry');
  });

  test('the AL80 preset is 11.1 L', async () => {
    await openEditor();

    await pressControl('AL80', 'checkbox');

    expect(screen.getByLabelText('Tank size')).toHaveDisplayValue('11.1');
  });

  test('60 ft and 41 lb survive an edit of the notes in metric units', async () => {
    const device = await openEditor();
    await restartWithUnits(device, 'imperial', NEW_LOG);
    await fillFields({ 'Max depth': '60', 'Dive time': '45', Weights: '41' });
    await saveDive();

    await restartWithUnits(device, 'metric', LOGBOOK);
    await pressControl('Dive #1');
    await pressControl('Edit');
    await enterText('Notes', 'Calm');
    await saveDive();
    await restartWithUnits(device, 'imperial', LOGBOOK);
    await pressControl('Dive #1');

    expect(await screen.findByText('Calm')).toBeOnTheScreen();
    expect(screen.getByText('60 ft')).toBeOnTheScreen();
    expect(screen.getByText('41 lb')).toBeOnTheScreen();
  });
});

describe('pickers', () => {
  test('the spot picker starts with the most recent spot', async () => {
    await openEditor([createLogInput({ spotId: 'pw-blue-corner' })]);

    await pressControl('Spot');
    await screen.findByText('Recent');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Blue Corner/);
  });

  test('a My Spot is added from the spot picker with only a name', async () => {
    await openEditor();
    await pressControl('Spot');
    await enterText('Search spots and My Spots', 'Secret Ledge');

    await pressControl('Add “Secret Ledge” to My Spots');
    await pressControl('Save');
    await fillFields(REQUIRED_FIELDS);
    await saveDive();

    expect(
      screen.getByRole('link', { name: 'Secret Ledge' }),
    ).toBeOnTheScreen();
  });

  test('a picked species is saved with the dive', async () => {
    await openEditor();
    await fillFields(REQUIRED_FIELDS);

    await pressControl('Add marine life');
    await enterText('Search marine life', 'Chelonia mydas');
    await pressControl('Chelonia mydas', 'checkbox');
    await pressControl('Done (1)');
    await saveDive();

    expect(
      screen.getByRole('button', { name: 'First sighting' }),
    ).toHaveTextContent(/Green turtle/);
  });
});

describe('drafts', () => {
  test('a draft survives the termination of the app', async () => {
    const device = await openEditor();
    await enterText('Notes', 'Half written');

    await restartApp(device, { route: LOGBOOK });
    await pressControl('Continue');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(
      'Half written',
    );
  });

  test('starting over empties a restored draft', async () => {
    const device = await openEditor();
    await enterText('Notes', 'Half written');
    await restartApp(device, { route: NEW_LOG });

    await pressControl('Start over');
    await pressControl('Discard');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });

  test('leaving with changes asks first', async () => {
    await openEditor();
    await enterText('Notes', 'Half written');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a discarded draft is not restored', async () => {
    const device = await openEditor();
    await enterText('Notes', 'Half written');
    await pressControl('Back');
    await pressControl('Discard');

    await restartApp(device, { route: NEW_LOG });

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });

  test('a saved dive leaves no draft', async () => {
    const device = await openEditor();
    await fillFields(REQUIRED_FIELDS);
    await saveDive();

    await restartApp(device, { route: NEW_LOG });

    expect(await screen.findByLabelText('Max depth')).toHaveDisplayValue('');
  });

  test('an edit of a log that was deleted meanwhile is saved as a new log', async () => {
    const log = createLogInput();
    const route = { name: 'LogEditor', params: { logId: log.id } };
    const device = await launchWithLogs(server, route, [log]);
    await enterText('Notes', 'Worth keeping');
    await screen.unmountAsync();
    createStores(device.services)
      .records.getState()
      .deleteRecord('diveLog', log.id);

    await renderApp(device, { route });
    await saveDive();

    expect(screen.getByText('Worth keeping')).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the form', async () => {
    const device = await openEditor();
    await fillFields(REQUIRED_FIELDS);
    device.services.keyValueStorage.setString = () => {
      throw new Error('The device storage is full.');
    };

    await pressControl('Save dive');

    expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Max depth')).toHaveDisplayValue('18');
  });
});

describe('a log that the server rejected', () => {
  function openRejectedLog() {
    const log = createLogInput({ dateTime: '2999-01-01T10:00' });
    const params = { logId: log.id, isSyncError: true };
    return launchWithLogs(server, { name: 'LogEditor', params }, [log]);
  }

  test('opens with the error on its field', async () => {
    await openRejectedLog();

    expect(await screen.findByRole('alert')).toHaveTextContent(/in the future/);
  });

  test('reaches the server once it is corrected', async () => {
    const device = await openRejectedLog();

    await pickDate('2026-03-01');
    await saveDive();

    await waitFor(() =>
      expect(device.calls.responses).toContainEqual({
        method: 'post',
        path: '/v1/dive-logs',
        status: 201,
      }),
    );
  });
});

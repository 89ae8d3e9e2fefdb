import { act, screen } from '@testing-library/react-native';
import { createSubsurfaceFile } from '../dev/sample-data/subsurface-file';
import { createStores } from '../stores';
import { createLogInput, createLogInputs } from './support/records';
import { pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { createTestDevice } from './support/test-device';
import { createPickedDocument } from './support/test-documents';

const server = setUpServerProcess();
const ROUTE = { name: 'ImportExport' };
let device;

/** Every flow runs without a connection. */
async function openScreen({ logs = [], route = ROUTE } = {}) {
  device = createTestDevice({ serverUrl: server.url });
  await signInDevice(device, server, { records: { diveLog: logs } });
  device.setNetwork({ isOnline: false });
  await renderApp(device, { route });
}

async function chooseFile(content) {
  device.services.documents.nextDocument = createPickedDocument(content);
  await pressControl('Choose a file');
}

/** FlashList renders once more in the frame after it mounts. */
async function waitForPreview() {
  await screen.findByText('Duplicates');
  await act(() => new Promise(requestAnimationFrame));
}

async function previewTable() {
  await pressControl('Preview dives');
  await waitForPreview();
}

async function previewDives(diveCount) {
  await chooseFile(createSubsurfaceFile(diveCount));
  await waitForPreview();
}

async function importDives(diveCount) {
  await openScreen();
  await previewDives(diveCount);
  await pressControl(`Import ${diveCount} dives`);
  await screen.findByText(`${diveCount} dives imported`);
}

/** Calls `changeRecords` with the records store's state while the app is closed. */
async function restartApp(changeRecords) {
  await screen.unmountAsync();
  changeRecords(createStores(device.services).records.getState());
  await renderApp(device, { route: ROUTE });
}

test('an import announces its achievements in one toast', async () => {
  await importDives(12);

  expect(
    await screen.findByText(/^\d+ achievements unlocked$/),
  ).toBeOnTheScreen();
});

test('a file that was imported before has only duplicates', async () => {
  await importDives(2);

  await previewDives(2);

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Duplicates/ })).toBeSelected();
});

test('the last import can be undone', async () => {
  await importDives(2);

  await pressControl('Undo');
  await pressControl('Delete 2 dives');

  expect(
    await screen.findByText(/^Once you have logged a dive/),
  ).toBeOnTheScreen();
});

test('undo offers to keep a dive that was edited since', async () => {
  await importDives(3);
  await restartApp(({ records, patchRecord }) => {
    const [log] = records.diveLog.values();
    patchRecord('diveLog', log, { notes: 'Edited' });
  });

  await pressControl('Undo');
  await pressControl('Delete 2 unchanged dives');

  expect(
    await screen.findByText(/^Save your dive in a file/),
  ).toBeOnTheScreen();
});

test('an ambiguous table cannot be previewed before its questions are answered', async () => {
  await openScreen();

  await chooseFile('Date,Depth,Duration\n03/04/2025,60,45');

  expect(
    await screen.findByText('Answer 2 questions to continue.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview dives' })).toBeDisabled();
});

test('the chosen date order applies to the preview', async () => {
  await openScreen();
  await chooseFile('Date,Depth (m),Duration\n03/04/2025,18,45');

  await pressControl('Apr 3, 2025', 'radio');
  await previewTable();

  expect(await screen.findByText(/^Apr 3, 2025.+00:00$/)).toBeOnTheScreen();
});

test('the columns whose values would be lost are named', async () => {
  await openScreen();

  await chooseFile('Date,Depth (m),Duration,Guide,Boat\n2025-04-03,18,45,A,');

  expect(
    await screen.findByText('These columns aren’t imported: Guide'),
  ).toBeOnTheScreen();
});

test('an unknown column can be mapped', async () => {
  await openScreen();
  await chooseFile('Date,Tiefe (ft),Duration\n2025-04-03,60,45');

  await pressControl(/Tiefe/);
  await pressControl('Max depth', 'radio');
  await previewTable();

  expect(await screen.findByText('18.3 m')).toBeOnTheScreen();
});

test('Back returns from the preview to the columns', async () => {
  await openScreen();
  await chooseFile('Date,Depth (m),Duration\n2025-04-03,18,45');
  await previewTable();

  await pressControl('Back');

  expect(await screen.findByText('Check your table')).toBeOnTheScreen();
});

test('an unreadable row is listed with its reason', async () => {
  await openScreen();
  await chooseFile(
    'Date,Depth (m),Duration\n2025-04-03,18,45\n2025-04-04,deep,45',
  );
  await previewTable();

  await pressControl(/Problems/, 'tab');

  expect(await screen.findByText('Max depth: can’t be read')).toBeOnTheScreen();
});

test('a tank size in cubic feet gets instructions', async () => {
  await openScreen();
  await chooseFile(
    'Date,Depth (ft),Duration,Tank (cu ft)\n2025-04-03,60,45,80',
  );
  await previewTable();

  await pressControl(/Problems/, 'tab');

  expect(await screen.findByText(/not cubic feet$/)).toBeOnTheScreen();
});

test('a file that is not UTF-8 gets instructions', async () => {
  await openScreen();

  await chooseFile(Buffer.from('Date,Site\n2025-04-03,Curaçao', 'latin1'));

  expect(await screen.findByText(/“CSV UTF-8”/)).toBeOnTheScreen();
});

test.each([
  ['ImportExport', 'Export as UDDF', 'sumbi-logbook.uddf'],
  ['DeleteAccount', 'Export as CSV', 'sumbi-logbook.csv'],
])('on %s, "%s" shares %s', async (routeName, buttonName, fileName) => {
  await openScreen({ logs: [createLogInput()], route: { name: routeName } });

  await pressControl(buttonName);

  expect(device.services.documents.sharedFiles).toMatchObject([
    { name: fileName, text: expect.stringContaining('Munseom') },
  ]);
});

test('more than 5,000 logs get a warning about the size of UDDF', async () => {
  await openScreen();
  await restartApp(({ saveRecords }) =>
    saveRecords('diveLog', createLogInputs(5001)),
  );

  expect(await screen.findByText(/Keep a CSV file/)).toBeOnTheScreen();
});

test('Delete account explains why export is unavailable before the first sync', async () => {
  device = createTestDevice({ serverUrl: server.url });
  const email = 'unsynced@sumbi.test';
  const { requestCode, verifyCode } = createStores(
    device.services,
  ).account.getState();
  await requestCode(email, 'en');
  await verifyCode(email, await server.callMethod('mailer.getLastCode', email));
  device.setNetwork({ isOnline: false });

  await renderApp(device, { route: { name: 'DeleteAccount' } });

  expect(await screen.findByText(/finished downloading/)).toBeOnTheScreen();
});

import { classifyImportedLogs } from '@sumbi/models/import';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import { signIn } from '../__tests__/support/accounts';
import { createLogInput, createPhotoInput } from '../__tests__/support/records';
import { createTestDevice } from '../__tests__/support/test-device';
import { createPickedDocument } from '../__tests__/support/test-documents';
import { startTestServer } from '../__tests__/support/test-server';
import { createSubsurfaceFile } from '../dev/sample-data/subsurface-file';
import { createStores } from '.';

const NAMING = { language: 'en', unknownSpotName: 'Unknown spot' };

let server;
let device;
let stores;
const getImportState = () => stores.import.getState();
const getRecordsState = () => stores.records.getState();
const listRecords = type => [...getRecordsState().records[type].values()];

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  device = createTestDevice({ serverUrl: server.url });
  stores = createStores(device.services);
  await signIn(server, stores.account);
  const stopSync = getRecordsState().startSync();
  await getRecordsState().syncRecords();
  return stopSync;
});
afterAll(() => server.close());

function readDives(diveCount) {
  const pickedDocument = createPickedDocument(createSubsurfaceFile(diveCount));
  return getImportState().readDocument(pickedDocument, NAMING);
}

function savePreview() {
  return getImportState().savePlan(getImportState().step.plan);
}

async function importDives(diveCount) {
  await readDives(diveCount);
  await savePreview();
}

it('nothing is saved before the preview is confirmed', async () => {
  await readDives(3);
  expect(getRecordsState().pendingCount).toBe(0);
});

it('a file that extends an imported one adds only its new dives', async () => {
  await importDives(10);
  await importDives(14);
  expect(listRecords('diveLog')).toHaveLength(14);
});

it('cancelling while a file is read shows no preview', async () => {
  const reading = readDives(3);
  getImportState().cancelImport();
  await reading;
  expect(getImportState().step).toEqual({ name: 'idle' });
});

it('5,000 dives sync in batches', async () => {
  await importDives(5000);
  await getRecordsState().syncRecords();

  const logRequests = device.calls.responses.filter(({ path }) =>
    path.startsWith('/v1/dive-logs'),
  );
  expect(getRecordsState()).toMatchObject({ pendingCount: 0, syncErrors: [] });
  expect(listRecords('diveLog')).toHaveLength(5000);
  expect(logRequests.length).toBeLessThanOrEqual(20);
});

it('the achievements of an import in several batches are announced once', async () => {
  const announcements = new Set();
  stores.achievements.getState().startUnlocking();
  stores.achievements.subscribe(({ announcedIds }) =>
    announcements.add(announcedIds),
  );

  await importDives(1100);

  expect([...announcements].filter(ids => ids.length > 0)).toHaveLength(1);
});

it('a failed write rejects and ends the import', async () => {
  await readDives(3);
  vi.spyOn(device.services.keyValueStorage, 'setString').mockImplementationOnce(
    () => {
      throw new Error('Storage is full');
    },
  );

  await expect(savePreview()).rejects.toThrow('Storage is full');
  expect(getImportState().step).toEqual({ name: 'idle' });
});

it('signing out discards the preview and the last import', async () => {
  await importDives(1);
  await readDives(3);
  await stores.account.getState().signOut();
  expect(getImportState()).toMatchObject({
    step: { name: 'idle' },
    lastImport: null,
  });
});

describe('undo', () => {
  beforeEach(() => importDives(3));

  const classifyLogs = () =>
    classifyImportedLogs(
      getImportState().lastImport,
      getRecordsState().records,
    );
  const undoImport = () =>
    getImportState().undoLastImport(classifyLogs().unchangedIds);

  it('removes synced dives and their spots after a restart', async () => {
    await getRecordsState().syncRecords();
    stores = createStores(device.services);
    undoImport();
    expect([...listRecords('diveLog'), ...listRecords('mySpot')]).toEqual([]);
  });

  it('counts an edited dive as changed', () => {
    const [log] = listRecords('diveLog');
    getRecordsState().patchRecord('diveLog', log, { notes: 'Edited' });
    expect(classifyLogs().changedIds).toEqual([log.id]);
  });

  it('counts a dive with a photo as changed', () => {
    const [log] = listRecords('diveLog');
    getRecordsState().saveRecord('mediaItem', createPhotoInput(log.id));
    expect(classifyLogs().changedIds).toEqual([log.id]);
  });

  it('keeps a spot that another dive uses', () => {
    const [spot] = listRecords('mySpot');
    getRecordsState().saveRecord(
      'diveLog',
      createLogInput({ spotId: spot.id, spotKind: 'mine' }),
    );
    undoImport();
    expect(listRecords('mySpot')).toEqual([spot]);
  });

  it('keeps an edited spot', () => {
    const [spot] = listRecords('mySpot');
    getRecordsState().patchRecord('mySpot', spot, {
      notes: 'Park by the pier',
    });
    undoImport();
    expect(listRecords('mySpot')).toMatchObject([{ id: spot.id }]);
  });
});

import { range } from 'es-toolkit';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import {
  createLogInput,
  createLogInputs,
  createPhotoInput,
} from '../__tests__/support/records';
import { startSignedInPhone } from '../__tests__/support/sync-phone';
import { startTestServer } from '../__tests__/support/test-server';

let server;
let phone;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  phone = await startSignedInPhone(server);
});
afterAll(() => server.close());

function spyOnStorageWrites() {
  return vi.spyOn(phone.device.services.keyValueStorage, 'setString');
}

function spyOnRequests() {
  return vi.spyOn(phone.device.services.httpClient, 'request');
}

function throwStorageError() {
  throw new Error('Storage is full');
}

/** Makes writes fail for the keys that match `keyPattern`. */
function failStorageWrites(keyPattern) {
  const { setString } = phone.device.services.keyValueStorage;
  return spyOnStorageWrites().mockImplementation((key, value) =>
    keyPattern.test(key) ? throwStorageError() : setString(key, value),
  );
}

async function countServerLogs() {
  const otherPhone = await startSignedInPhone(
    server,
    phone.account.account.email,
  );
  return otherPhone.state.records.diveLog.size;
}

describe('without a connection', () => {
  beforeEach(() => phone.device.setNetwork({ isOnline: false }));

  it('a saved log is pending and survives a restart', async () => {
    const log = phone.state.saveRecord('diveLog', createLogInput());
    await phone.restartApp();
    await phone.syncRecords();
    expect(phone.state).toMatchObject({
      records: { diveLog: new Map([[log.id, log]]) },
      pendingIds: { diveLog: new Set([log.id]) },
      syncStatus: 'offline',
    });
  });

  it('the profile is editable', () => {
    phone.state.patchRecord('profile', phone.state.profile, {
      priorDiveCount: 400,
    });
    expect(phone.state.profile.priorDiveCount).toBe(400);
  });

  it('deleting a log deletes its media items', () => {
    const log = phone.state.saveRecord('diveLog', createLogInput());
    phone.state.saveRecord('mediaItem', createPhotoInput(log.id));
    phone.state.deleteRecord('diveLog', log.id);
    expect(phone.state.records.mediaItem.size).toBe(0);
  });

  it('an invalid record is refused with its field errors', () => {
    expect(() =>
      phone.state.saveRecord('diveLog', createLogInput({ avgDepthM: 20 })),
    ).toThrow(
      expect.objectContaining({ fields: { avgDepthM: 'exceedsMaxDepth' } }),
    );
  });

  it('an eleventh media item is refused', () => {
    const log = phone.state.saveRecord('diveLog', createLogInput());
    phone.state.saveRecords(
      'mediaItem',
      range(10).map(() => createPhotoInput(log.id)),
    );
    expect(() =>
      phone.state.saveRecord('mediaItem', createPhotoInput(log.id)),
    ).toThrow(expect.objectContaining({ code: 'limitExceeded' }));
  });
});

describe('a failed sync', () => {
  it.each([
    [
      'a 429',
      { status: 429, data: { error: { code: 'rateLimited', message: '' } } },
    ],
    [
      'a 500',
      { status: 500, data: { error: { code: 'internalError', message: '' } } },
    ],
    ["a proxy's 404", { status: 404, data: '<html></html>' }],
    ["a captive portal's 200", { status: 200, data: '<html></html>' }],
  ])('sends the mutation again after %s', async (_description, response) => {
    spyOnRequests().mockResolvedValueOnce(response);
    phone.state.saveRecord('diveLog', createLogInput());
    await phone.syncRecords();
    expect(phone.state.syncStatus).toBe('failed');
    await phone.syncRecords();
    expect(await countServerLogs()).toBe(1);
  });

  it('is retried with a doubling delay', async () => {
    vi.useFakeTimers({ now: 0 });
    const random = vi.spyOn(Math, 'random').mockReturnValue(0);
    onTestFinished(() => {
      vi.useRealTimers();
      random.mockRestore();
    });
    const attemptTimesMs = [];
    spyOnRequests().mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new Error('Network Error');
    });
    await phone.syncRecords();
    await vi.advanceTimersByTimeAsync(20_000);
    expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000, 15_000]);
  });
});

describe('a failed storage write', () => {
  it('reaches the caller and saves no part of an import', async () => {
    failStorageWrites(/queue\/2$/);
    expect(() =>
      phone.state.saveRecords('diveLog', createLogInputs(600)),
    ).toThrow('Storage is full');
    await phone.restartApp();
    expect(phone.state.records.diveLog.size).toBe(0);
  });

  it('of the snapshot is repeated by the next sync', async () => {
    const storageWrites = failStorageWrites(/snapshot/);
    phone.state.saveRecord('diveLog', createLogInput());
    await phone.syncRecords();
    storageWrites.mockRestore();
    await phone.syncRecords();
    await phone.restartApp();
    expect([
      phone.state.records.diveLog.size,
      phone.state.pendingCount,
    ]).toEqual([1, 0]);
  });
});

describe('a large logbook', () => {
  let logs;
  beforeEach(async () => {
    logs = phone.state.saveRecords('diveLog', createLogInputs(1200));
    await phone.syncRecords();
  });

  function countRequests(path) {
    return phone.device.calls.responses.filter(
      response => response.path === path,
    ).length;
  }

  it('is uploaded in batches', async () => {
    expect([
      countRequests('/v1/dive-logs/batch'),
      await countServerLogs(),
    ]).toEqual([3, 1200]);
  });

  it('is pulled by a new phone without repeating a page', async () => {
    const { device } = await startSignedInPhone(
      server,
      phone.account.account.email,
    );
    expect(
      device.calls.responses.filter(
        ({ path }) => path === '/v1/changes?sinceRevision=0',
      ),
    ).toHaveLength(1);
  });

  it('publishes one state for an edit of many logs', () => {
    const listener = vi.fn();
    phone.recordsStore.subscribe(listener);
    phone.state.patchRecords('diveLog', logs.slice(0, 3), {
      spotName: 'North reef',
    });
    expect(listener).toHaveBeenCalledOnce();
  });

  it('is deleted in batches', async () => {
    phone.state.deleteRecords(
      'diveLog',
      logs.map(log => log.id),
    );
    await phone.syncRecords();
    expect([
      countRequests('/v1/dive-logs/batch-deletions'),
      await countServerLogs(),
    ]).toEqual([3, 0]);
  });

  it('has one chunk rewritten by an edit', async () => {
    const storageWrites = spyOnStorageWrites();
    phone.state.patchRecord('diveLog', logs[700], { notes: 'Calm' });
    await phone.syncRecords();
    expect(
      storageWrites.mock.calls.filter(([key]) => key.includes('snapshot')),
    ).toHaveLength(1);
  });

  it('keeps its identity when an edit is confirmed', async () => {
    phone.state.patchRecord('diveLog', logs[700], { notes: 'Calm' });
    const expectedLogs = phone.state.records.diveLog;
    await phone.syncRecords();
    expect(phone.state.records.diveLog).toBe(expectedLogs);
  });
});

it('keeps batches of long multi-byte notes under the body limit', async () => {
  phone.state.saveRecords(
    'diveLog',
    createLogInputs(60, { notes: '숨'.repeat(10_000) }),
  );
  await phone.syncRecords();
  expect(await countServerLogs()).toBe(60);
});

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createLogInput, createPhotoInput } from './support/records';
import { startPhonePair } from './support/sync-phone';
import { startTestServer } from './support/test-server';

const FUTURE_DATE_TIME = '2999-01-01T10:00';

let server;
let first;
let second;
let log;

/** The first phone's changes arrive first. */
async function syncPhones() {
  await first.syncRecords();
  second.device.setNetwork({ isOnline: true });
  await second.syncRecords();
  await first.syncRecords();
}

function listLogs(phone) {
  return [...phone.state.records.diveLog.values()];
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [first, second] = await startPhonePair(server);
  log = first.state.saveRecord('diveLog', createLogInput());
  await syncPhones();
  second.device.setNetwork({ isOnline: false });
});
afterAll(() => server.close());

describe('edits on two phones', () => {
  it('of the same field end with the later arrival', async () => {
    second.state.patchRecord('diveLog', log, { notes: 'Arrives later' });
    first.state.patchRecord('diveLog', log, { notes: 'Arrives first' });
    await syncPhones();
    expect(listLogs(first)).toMatchObject([{ notes: 'Arrives later' }]);
  });

  it('both survive when one is pulled while the other editor is open', async () => {
    first.state.patchRecord('diveLog', log, { notes: 'Calm' });
    await syncPhones();
    second.state.patchRecord('diveLog', log, { ...log, visibilityM: 20 });
    await syncPhones();
    expect(listLogs(first)).toMatchObject([{ notes: 'Calm', visibilityM: 20 }]);
  });

  it("never combine one spot with another's country", async () => {
    first.state.patchRecord('diveLog', log, {
      spotId: 'us-kealakekua-bay',
      spotName: 'Kealakekua Bay',
      countryCode: 'US',
    });
    second.state.patchRecord('diveLog', log, {
      spotId: 'kr-beomseom',
      spotName: 'Beomseom',
    });
    await syncPhones();
    expect(listLogs(first)).toMatchObject([
      { spotId: 'kr-beomseom', countryCode: 'KR' },
    ]);
  });
});

describe('an edit that is invalid once merged', () => {
  beforeEach(async () => {
    first.state.patchRecord('diveLog', log, { maxDepthM: 10 });
    second.state.patchRecord('diveLog', log, { avgDepthM: 15, notes: 'Calm' });
    second.state.saveRecord('favorite', { spotId: 'kr-munseom' });
    await syncPhones();
  });

  it('becomes a sync error that survives a restart', async () => {
    await second.restartApp();
    expect(second.state.syncErrors).toMatchObject([
      {
        code: 'validationFailed',
        fields: { avgDepthM: 'exceedsMaxDepth' },
        record: { avgDepthM: 15, notes: 'Calm' },
      },
    ]);
  });

  it('does not block the rest of the queue', () => {
    expect(first.state.records.favorite.has('kr-munseom')).toBe(true);
  });

  it('can be corrected', async () => {
    second.state.resubmitSyncError(second.state.syncErrors[0], {
      avgDepthM: 8,
    });
    await syncPhones();
    expect(listLogs(first)).toMatchObject([
      { maxDepthM: 10, avgDepthM: 8, notes: 'Calm' },
    ]);
  });

  it('can be discarded', () => {
    second.state.discardSyncError(second.state.syncErrors[0]);
    expect([second.state.syncErrors, listLogs(second)]).toEqual([
      [],
      listLogs(first),
    ]);
  });
});

describe('an edit of a log that the other phone deleted', () => {
  beforeEach(async () => {
    first.state.deleteRecord('diveLog', log.id);
    second.state.patchRecord('diveLog', log, { notes: 'Calm' });
    second.state.patchRecord('diveLog', log, { visibilityM: 20 });
    second.state.saveRecord('mediaItem', createPhotoInput(log.id));
    await syncPhones();
  });

  it('can be saved as new, with the added photo', async () => {
    const newLogId = second.state.resubmitSyncError(second.state.syncErrors[0]);
    await syncPhones();
    expect(listLogs(first)).toMatchObject([
      { id: newLogId, notes: 'Calm', visibilityM: 20 },
    ]);
    expect([...first.state.records.mediaItem.values()]).toMatchObject([
      { logId: newLogId },
    ]);
  });

  it('is discarded together with the added photo', () => {
    second.state.discardSyncError(second.state.syncErrors[0]);
    expect(second.state.syncErrors).toEqual([]);
  });
});

describe('a rejected new log', () => {
  let futureLog;
  beforeEach(() => {
    [, futureLog] = second.state.saveRecords('diveLog', [
      createLogInput(),
      createLogInput({ dateTime: FUTURE_DATE_TIME }),
    ]);
  });

  it('is the only one of its batch that fails', async () => {
    await syncPhones();
    expect([listLogs(first).length, second.state.syncErrors.length]).toEqual([
      2, 1,
    ]);
  });

  it('keeps its cause and its later edits', async () => {
    second.state.patchRecord('diveLog', futureLog, { notes: 'Calm' });
    await syncPhones();
    expect(second.state.syncErrors).toMatchObject([
      { fields: { dateTime: 'futureDate' }, record: { notes: 'Calm' } },
    ]);
  });

  it('keeps its id when it is corrected', async () => {
    await syncPhones();
    second.state.resubmitSyncError(second.state.syncErrors[0], {
      dateTime: '2026-01-01T10:00',
    });
    await syncPhones();
    expect(first.state.records.diveLog.get(futureLog.id).dateTime).toBe(
      '2026-01-01T10:00',
    );
  });

  it('creates no sync error if the user has deleted it', async () => {
    second.state.deleteRecord('diveLog', futureLog.id);
    await syncPhones();
    expect(second.state).toMatchObject({ syncErrors: [], pendingCount: 0 });
  });
});

describe('after a backup is restored', () => {
  /** Returns the server to the time when the account had only its profile. */
  function restoreBackup() {
    return server.pool.query(`
      DELETE FROM records WHERE revision > 1;
      DELETE FROM idempotency_keys;
      UPDATE accounts SET revision = 1, sync_epoch = gen_random_uuid()`);
  }

  /** Restores a backup that contains every record. */
  function restoreCurrentBackup() {
    return server.pool.query(
      'UPDATE accounts SET sync_epoch = gen_random_uuid()',
    );
  }

  it('a phone uploads the logs that the backup lacks', async () => {
    first.state.saveRecord('diveLog', createLogInput());
    await first.syncRecords();
    await restoreBackup();
    await syncPhones();
    expect(listLogs(second)).toHaveLength(2);
  });

  it('a phone uploads the edits that the backup lacks', async () => {
    first.state.patchRecord('diveLog', log, { notes: 'Calm' });
    await first.syncRecords();
    await restoreBackup();
    // The second phone supplies the log as it was before the edit.
    second.device.setNetwork({ isOnline: true });
    await second.syncRecords();
    await syncPhones();
    expect(listLogs(second)).toMatchObject([{ notes: 'Calm' }]);
  });

  it('a phone with an older copy does not undo an edit', async () => {
    first.state.patchRecord('diveLog', log, { notes: 'Calm' });
    await first.syncRecords();
    await restoreBackup();
    second.state.patchRecord('diveLog', log, { visibilityM: 20 });
    await syncPhones();
    expect(listLogs(first)).toMatchObject([{ notes: 'Calm', visibilityM: 20 }]);
  });

  it('a phone with an older copy does not undo an edit that arrived late', async () => {
    second.state.patchRecord('diveLog', log, { visibilityM: 20 });
    await second.syncRecords();
    first.state.patchRecord('diveLog', log, { notes: 'Calm' });
    await first.syncRecords();
    second.device.setNetwork({ isOnline: true });
    await second.syncRecords();
    await restoreCurrentBackup();
    await first.syncRecords();
    expect(listLogs(first)).toMatchObject([{ notes: 'Calm', visibilityM: 20 }]);
  });

  it('a phone uploads the My Spot edits that the backup lacks', async () => {
    const spot = first.state.saveRecord('mySpot', { name: 'House reef' });
    await syncPhones();
    first.state.patchRecord('mySpot', spot, { lat: 33.2, lon: 126.5 });
    await first.syncRecords();
    await restoreBackup();
    // The second phone supplies the spot as it was before the edit.
    await second.syncRecords();
    await syncPhones();
    expect(second.state.records.mySpot.get(spot.id).lat).toBe(33.2);
  });

  it('a rejected edit of a log that the backup has can be corrected', async () => {
    await restoreCurrentBackup();
    first.state.patchRecord('diveLog', log, {
      dateTime: FUTURE_DATE_TIME,
      notes: 'Calm',
    });
    await first.syncRecords();
    first.state.resubmitSyncError(first.state.syncErrors[0], {
      dateTime: log.dateTime,
    });
    await syncPhones();
    expect(listLogs(second)).toMatchObject([{ notes: 'Calm' }]);
  });

  it('a queued edit of a lost log applies without a sync error', async () => {
    await restoreBackup();
    first.state.patchRecord('diveLog', log, { notes: 'Calm' });
    await syncPhones();
    expect([first.state.syncErrors, listLogs(second)]).toMatchObject([
      [],
      [{ notes: 'Calm' }],
    ]);
  });

  describe('an account that the backup lacks', () => {
    beforeEach(async () => {
      const { email } = first.account.account;
      first.state.patchRecord('profile', first.state.profile, {
        priorDiveCount: 400,
      });
      await first.syncRecords();
      second.account.signOut();
      await server.pool.query('TRUNCATE accounts CASCADE');
      await first.syncRecords();
      await first.signIn(email);
      second.device.setNetwork({ isOnline: true });
      await second.signIn(email);
    });

    it('gets its logs back at sign-in', () => {
      expect(listLogs(second)).toEqual([log]);
    });

    it('gets its profile back at sign-in', () => {
      expect(second.state.profile.priorDiveCount).toBe(400);
    });
  });
});

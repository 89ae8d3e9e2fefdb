import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import type { Page } from 'playwright-core';
import {
  createRecordWriter,
  openOwnerStorage,
  openReplica,
} from '../../../services/sync';
import { openLocalStorage } from '../../../services/local-storage';
import { createMemoryStorage } from '../../stand-ins/memory-storage';
import type { Scenario } from '../scenario';

const API_URL_PATTERN = '**/v1/**';

/** Writes a queue into the browser's storage. The server rejects its future dive and its edit of a deleted spot. */
async function enqueueChanges(page: Page): Promise<void> {
  const ownerId = await page.evaluate(
    () => JSON.parse(localStorage.account).ownerId,
  );
  const storage = createMemoryStorage();
  const replica = openReplica({
    storage: openOwnerStorage(openLocalStorage(storage), ownerId),
    createUuid: randomUUID,
    onChange: noop,
  });
  const { saveRecord, patchRecord, deleteRecord } = createRecordWriter({
    getReplica: () => replica,
    createUuid: randomUUID,
    onEnqueue: noop,
  });

  const spotId = 'kr-munseom';
  saveRecord('favorite', { spotId });
  saveRecord('review', { spotId, stars: 5 });
  for (const dateTime of ['2026-03-01T10:30', '2062-03-01T13:00']) {
    saveRecord('diveLog', {
      spotId,
      spotKind: 'catalog',
      spotName: 'Munseom',
      dateTime,
      activity: 'scuba',
      maxDepthM: 18,
      durationMin: 45,
    });
  }
  const mySpot = saveRecord('mySpot', { name: 'House reef' });
  deleteRecord('mySpot', mySpot.id);
  patchRecord('mySpot', mySpot, { maxDepthM: 14 });

  await page.evaluate(values => {
    Object.assign(localStorage, values);
  }, Object.fromEntries(storage.listKeys().map(key => [key, storage.getString(key)])));
}

export const statuses: Scenario = async ({
  t,
  page,
  server,
  signIn,
  openApp,
  pressControl,
  captureScreen,
}) => {
  await signIn('empty');
  await openApp({ name: 'Sync' });
  await captureScreen('sync-up-to-date');

  await page.route(API_URL_PATTERN, route => route.abort());
  await enqueueChanges(page);
  await openApp({ name: 'Sync' });
  await captureScreen('sync-waiting');

  await page.unroute(API_URL_PATTERN);
  await openApp({ name: 'Profile' });
  await captureScreen('sync-notice');
  await openApp({ name: 'Sync' });
  await captureScreen('sync-errors');

  await server.pool.query('DELETE FROM sessions');
  await pressControl(t('sync.syncNow'));
  await pressControl(t('common.close'));
  await captureScreen('sync-expired');
};

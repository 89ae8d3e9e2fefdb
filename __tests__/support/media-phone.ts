import { onTestFinished, vi } from 'vitest';
import { createStores } from '../../stores';
import { startBackgroundTasks } from '../../stores/background-tasks';
import { createEmail, signIn } from './accounts';
import { createLogInput } from './records';
import { createTestDevice } from './test-device';

export const DRAFT_KEY = 'new';

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 10_000 });
}

/** Launches every store and background task on a signed-in test device. */
export async function startMediaPhone(server, email = createEmail()) {
  const device = createTestDevice({ serverUrl: server.url });
  let stores;
  let stopTasks;

  const phone = {
    device,
    email,
    getState: storeName => stores[storeName].getState(),
    listItems: () => [...phone.getState('records').records.mediaItem.values()],
    syncRecords: () => phone.getState('records').syncRecords(),

    async signIn(accountEmail) {
      await signIn(server, stores.account, accountEmail);
      await phone.syncRecords();
    },

    restartApp() {
      stopTasks?.();
      stores = createStores(device.services);
      stopTasks = startBackgroundTasks(stores, device.services);
    },

    /** Adds files, described as for `selectFiles`, to the draft. */
    attachFiles(descriptions = [{}]) {
      device.media.selectFiles(...descriptions);
      return phone.getState('media').attachFiles(DRAFT_KEY, 'library', 10);
    },

    /** Saves a log with files, by default one photo. */
    async saveLog(descriptions, logInput = createLogInput()) {
      await phone.attachFiles(descriptions);
      const log = phone.getState('records').saveRecord('diveLog', logInput);
      phone.getState('media').saveDraft(DRAFT_KEY, log.id);
      return log;
    },

    waitForStatus: status =>
      waitUntil(
        () =>
          phone.listItems().length > 0 &&
          phone.listItems().every(item => item.status === status),
      ),
  };

  phone.restartApp();
  onTestFinished(() => stopTasks());
  await phone.signIn(email);
  return phone;
}

import { onTestFinished } from 'vitest';
import { createApiClient } from '../../services/api-client';
import { openLocalStorage } from '../../services/local-storage';
import { createAccountStore } from '../../stores/account-store';
import { createRecordsStore } from '../../stores/records-store';
import { createEmail, signIn } from './accounts';
import { createTestDevice } from './test-device';

/** Launches only the account and records stores on a test device. `account` and `state` are their current states. */
export async function startPhone(server) {
  const device = createTestDevice({ serverUrl: server.url });
  const deviceServices = device.services;

  const phone = {
    device,
    get account() {
      return phone.accountStore.getState();
    },
    get state() {
      return phone.recordsStore.getState();
    },
    syncRecords: () => phone.state.syncRecords(),

    async signIn(email) {
      await signIn(server, phone.accountStore, email);
      await phone.syncRecords();
    },

    /** Keeps only device storage and the keychain. */
    async restartApp() {
      phone.stopSync?.();
      const apiClient = createApiClient(deviceServices.httpClient);
      const storage = openLocalStorage(deviceServices.keyValueStorage);
      const accountStore = createAccountStore({
        apiClient,
        storage,
        deviceServices,
      });
      phone.accountStore = accountStore;
      phone.recordsStore = createRecordsStore({
        accountStore,
        apiClient,
        deviceServices,
      });
      phone.stopSync = phone.state.startSync();
      await phone.account.restoreSession();
    },
  };

  await phone.restartApp();
  onTestFinished(() => phone.stopSync());
  return phone;
}

export async function startSignedInPhone(server, email = createEmail()) {
  const phone = await startPhone(server);
  await phone.signIn(email);
  return phone;
}

/** Starts two phones that are signed in to one new account. */
export async function startPhonePair(server) {
  const email = createEmail();
  return [
    await startSignedInPhone(server, email),
    await startSignedInPhone(server, email),
  ];
}

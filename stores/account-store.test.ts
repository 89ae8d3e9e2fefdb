import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApi, createEmail } from '../__tests__/support/accounts';
import { createLogInput } from '../__tests__/support/records';
import {
  startPhone,
  startPhonePair,
  startSignedInPhone,
} from '../__tests__/support/sync-phone';
import { startTestServer } from '../__tests__/support/test-server';

const WAIT_OPTIONS = { timeout: 30_000 };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function listStorageKeys(phone) {
  return phone.device.services.keyValueStorage.listKeys();
}

/** Returns a phone that has one unsynced log and a rejected token. */
async function startExpiredPhone(email) {
  const phone = await startSignedInPhone(server, email);
  await server.pool.query('DELETE FROM sessions');
  phone.state.saveRecord('diveLog', createLogInput());
  await phone.syncRecords();
  return phone;
}

describe('a session', () => {
  it('survives a restart without a connection', async () => {
    const phone = await startSignedInPhone(server);
    phone.device.setNetwork({ isOnline: false });
    await phone.restartApp();
    expect(phone.account.sessionStatus).toBe('active');
  });

  it('expires if the keychain loses the token', async () => {
    const phone = await startSignedInPhone(server);
    await phone.device.services.tokenStorage.clearToken();
    await phone.restartApp();
    expect(phone.account.sessionStatus).toBe('expired');
  });

  it('of an earlier installation is removed from the keychain', async () => {
    const phone = await startPhone(server);
    const { tokenStorage } = phone.device.services;
    await tokenStorage.setToken('earlier-token');
    await phone.restartApp();
    expect(await tokenStorage.getToken()).toBeUndefined();
  });

  it('expires on a 401 and keeps the queue', async () => {
    const phone = await startExpiredPhone();
    expect([phone.account.sessionStatus, phone.state.pendingCount]).toEqual([
      'expired',
      1,
    ]);
  });
});

describe('a second account on the phone', () => {
  it("neither sees nor uploads the first account's records", async () => {
    const phone = await startExpiredPhone();
    await phone.signIn(createEmail());
    expect(phone.state.records.diveLog.size).toBe(0);
  });

  it("does not see the first account's drafts", async () => {
    const phone = await startExpiredPhone();
    phone.account.ownerStorage.writeValue('draft', 'Private');
    await phone.signIn(createEmail());
    expect(phone.account.ownerStorage.readValue('draft')).toBeUndefined();
  });

  it("leaves the first account's queue to sync at its next sign-in", async () => {
    const email = createEmail();
    const phone = await startExpiredPhone(email);
    await phone.signIn(createEmail());
    phone.account.signOut();
    await phone.signIn(email);
    expect([
      phone.state.records.diveLog.size,
      phone.state.pendingCount,
    ]).toEqual([1, 0]);
  });
});

describe('signing out', () => {
  it("erases the account's data without a connection", async () => {
    const phone = await startSignedInPhone(server);
    phone.device.setNetwork({ isOnline: false });
    phone.state.saveRecord('diveLog', createLogInput());
    phone.account.signOut();
    expect([phone.state.records.diveLog.size, listStorageKeys(phone)]).toEqual([
      0,
      ['formatVersion'],
    ]);
  });

  it('revokes the token', async () => {
    const phone = await startSignedInPhone(server);
    const api = createApi(
      server,
      await phone.device.services.tokenStorage.getToken(),
    );
    phone.account.signOut();
    await vi.waitFor(() => api.get('/v1/profile').expect(401), WAIT_OPTIONS);
  });

  it('discards the response of a pull in progress', async () => {
    const phone = await startSignedInPhone(server);
    const { interceptors } = phone.device.services.httpClient;
    interceptors.response.use(response => {
      interceptors.response.clear();
      phone.account.signOut();
      return response;
    });
    await phone.syncRecords();
    expect(listStorageKeys(phone)).toEqual(['formatVersion']);
  });

  it('ignores a draft that is written afterwards', async () => {
    const phone = await startSignedInPhone(server);
    const { ownerStorage, signOut } = phone.account;
    signOut();
    ownerStorage.writeValue('draft', 'Private');
    expect(listStorageKeys(phone)).toEqual(['formatVersion']);
  });

  it('is completed at the next launch if it is interrupted', async () => {
    const phone = await startSignedInPhone(server);
    vi.spyOn(
      phone.device.services.keyValueStorage,
      'removeKey',
    ).mockImplementationOnce(() => {
      throw new Error('Terminated');
    });
    expect(phone.account.signOut).toThrow('Terminated');
    await phone.restartApp();
    expect(listStorageKeys(phone)).toEqual(['formatVersion']);
  });
});

describe('deleting the account', () => {
  it("erases each phone's copy", async () => {
    const phones = await startPhonePair(server);
    await phones[0].account.deleteAccount();
    await phones[1].syncRecords();
    expect(phones.map(listStorageKeys)).toEqual([
      ['formatVersion'],
      ['formatVersion'],
    ]);
  });

  it('fails without a connection and keeps the session', async () => {
    const phone = await startSignedInPhone(server);
    phone.device.setNetwork({ isOnline: false });
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({
      code: 'networkError',
    });
    expect(phone.account.sessionStatus).toBe('active');
  });

  it('succeeds if the account is already deleted', async () => {
    const [first, second] = await startPhonePair(server);
    await first.account.deleteAccount();
    await second.account.deleteAccount();
    expect(second.account.sessionStatus).toBe('guest');
  });

  it('keeps an account that signed in before the response arrived', async () => {
    const phone = await startSignedInPhone(server);
    const { interceptors } = phone.device.services.httpClient;
    interceptors.response.use(async response => {
      interceptors.response.clear();
      phone.account.signOut();
      await phone.signIn();
      return response;
    });
    await phone.account.deleteAccount();
    expect(phone.account.sessionStatus).toBe('active');
  });
});

describe("a deleted account's phone without a valid token", () => {
  /** Returns a phone that has one synced log and has not synced since its account was deleted. */
  async function startPhoneWithDeletedAccount() {
    const [phone, otherPhone] = await startPhonePair(server);
    phone.state.saveRecord('diveLog', createLogInput());
    await phone.syncRecords();
    await otherPhone.account.deleteAccount();
    await server.pool.query('DELETE FROM sessions');
    return phone;
  }

  it('erases its copy after a 401', async () => {
    const phone = await startPhoneWithDeletedAccount();
    await phone.syncRecords();
    await expect
      .poll(() => listStorageKeys(phone), WAIT_OPTIONS)
      .toEqual(['formatVersion']);
  });

  it('erases its copy at a launch without the keychain entry', async () => {
    const phone = await startPhoneWithDeletedAccount();
    await phone.device.services.tokenStorage.clearToken();
    await phone.restartApp();
    await expect
      .poll(() => listStorageKeys(phone), WAIT_OPTIONS)
      .toEqual(['formatVersion']);
  });

  it("does not upload its copy to the email's new account", async () => {
    const phone = await startPhoneWithDeletedAccount();
    const { email } = phone.account.account;
    await phone.device.services.tokenStorage.clearToken();
    phone.device.setNetwork({ isOnline: false });
    await phone.restartApp();
    await expect(phone.account.checkAccountDeletion()).rejects.toThrow(
      'Network Error',
    );
    phone.device.setNetwork({ isOnline: true });
    await phone.signIn(email);
    expect(phone.state.records.diveLog.size).toBe(0);
  });
});

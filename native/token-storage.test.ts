import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Keychain from 'react-native-keychain';
import { createMemoryStorage } from '../dev/stand-ins/memory-storage';
import { createTokenStorage } from './token-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
let credentials: Keychain.UserCredentials | false;

beforeEach(() => {
  credentials = false;
  keychain.getGenericPassword.mockImplementation(async () => credentials);
  keychain.setGenericPassword.mockImplementation(async (username, password) => {
    const result = {
      service: 'app.sumbi.session',
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    };
    credentials = { ...result, username, password };
    return result;
  });
  keychain.resetGenericPassword.mockImplementation(async () => {
    credentials = false;
    return true;
  });
});

async function createStorageWithToken() {
  const tokenStorage = createTokenStorage(createMemoryStorage());
  await tokenStorage.setToken('token-1');
  return tokenStorage;
}

test('the token survives a restart', async () => {
  const keyValueStorage = createMemoryStorage();
  await createTokenStorage(keyValueStorage).setToken('token-1');
  expect(await createTokenStorage(keyValueStorage).getToken()).toBe('token-1');
});

test('clearing the token removes it from the keychain', async () => {
  const tokenStorage = await createStorageWithToken();
  await tokenStorage.clearToken();
  expect(credentials).toBe(false);
});

test("a reinstalled app discards the previous installation's token", async () => {
  await createStorageWithToken();
  expect(
    await createTokenStorage(createMemoryStorage()).getToken(),
  ).toBeUndefined();
  expect(credentials).toBe(false);
});

test('a backup restored without its keychain has no token', async () => {
  const tokenStorage = await createStorageWithToken();
  credentials = false;
  expect(await tokenStorage.getToken()).toBeUndefined();
});

test('a token that cannot be decrypted reads as undefined', async () => {
  const tokenStorage = await createStorageWithToken();
  keychain.getGenericPassword.mockRejectedValueOnce(
    new Error('Decryption failed'),
  );
  expect(await tokenStorage.getToken()).toBeUndefined();
});

test('a failed write rejects', async () => {
  keychain.setGenericPassword.mockRejectedValueOnce(
    new Error('Encryption failed'),
  );
  await expect(createStorageWithToken()).rejects.toThrow('Encryption failed');
});

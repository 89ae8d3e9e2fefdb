import * as Keychain from 'react-native-keychain';
import type {
  KeyValueStorage,
  TokenStorage,
} from '../services/device-services';

const KEYCHAIN_ENTRY = { service: 'app.sumbi.session' };

/** The iOS keychain survives uninstalling the app. This key does not. */
const HAS_TOKEN_KEY = 'hasKeychainToken';

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  async function clearToken() {
    storage.removeKey(HAS_TOKEN_KEY);
    await Keychain.resetGenericPassword(KEYCHAIN_ENTRY);
  }

  async function readToken() {
    if (storage.getString(HAS_TOKEN_KEY) === undefined) {
      await clearToken();
      return undefined;
    }
    const credentials = await Keychain.getGenericPassword(KEYCHAIN_ENTRY);
    return credentials ? credentials.password : undefined;
  }

  return {
    // Android rejects if the keystore can no longer decrypt the entry.
    getToken: () => readToken().catch(() => undefined),
    async setToken(token) {
      await Keychain.setGenericPassword('session', token, {
        ...KEYCHAIN_ENTRY,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      storage.setString(HAS_TOKEN_KEY, 'true');
    },
    clearToken,
  };
}

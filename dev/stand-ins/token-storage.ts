import type {
  KeyValueStorage,
  TokenStorage,
} from '../../services/device-services';

const TOKEN_KEY = 'keychainToken';

/** Stands in for the keychain, without encryption. */
export function createPlainTokenStorage(
  storage: KeyValueStorage,
): TokenStorage {
  return {
    getToken: async () => storage.getString(TOKEN_KEY),
    setToken: async token => storage.setString(TOKEN_KEY, token),
    clearToken: async () => storage.removeKey(TOKEN_KEY),
  };
}

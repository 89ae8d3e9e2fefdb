import type { KeyValueStorage } from './device-services';

const FORMAT_VERSION_KEY = 'formatVersion';

/** Increment it, and convert older data in `openLocalStorage`, whenever a stored shape changes. */
const FORMAT_VERSION = 1;

/** JSON values in device storage. They are validated before they are written, not when read. */
export interface LocalStorage {
  readValue<Value>(key: string): Value | undefined;
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  listKeys(prefix: string): string[];
}

export function openLocalStorage(storage: KeyValueStorage): LocalStorage {
  const localStorage: LocalStorage = {
    readValue(key) {
      const json = storage.getString(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    writeValue: (key, value) => storage.setString(key, JSON.stringify(value)),
    removeValue: key => storage.removeKey(key),
    listKeys: prefix =>
      storage.listKeys().filter(key => key.startsWith(prefix)),
  };

  const storedVersion = localStorage.readValue<number>(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    localStorage.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new Error(
      `Device storage has format version ${storedVersion}; this build reads version ${FORMAT_VERSION}.`,
    );
  }
  return localStorage;
}

import { difference } from 'es-toolkit';
import { MMKVLoader } from 'react-native-mmkv-storage';
import type { KeyValueStorage } from '../services/device-services';

/** The library's own entries: its instance marker and, on iOS, its type indexes. */
const INTERNAL_KEYS = ['default', 'boolIndex', 'stringIndex'];

export async function openKeyValueStorage(): Promise<KeyValueStorage> {
  // A type index lists every key, and is rewritten whenever a key is added or
  // removed. iOS ignores this option, so there that cost grows with the key count.
  const mmkv = new MMKVLoader().disableIndexing().initialize();

  // The library lists keys only asynchronously, so `listKeys` reads this copy.
  const storedKeys = (await mmkv.indexer.getKeys()) ?? [];
  const keys = new Set(difference(storedKeys, INTERNAL_KEYS));

  return {
    getString: key => mmkv.getString(key) ?? undefined,
    setString(key, value) {
      mmkv.setString(key, value);
      // The native code returns true even if the write failed, as it does on a full disk.
      if (mmkv.getString(key) !== value) {
        throw new Error(`MMKV did not store the value of key "${key}".`);
      }
      keys.add(key);
    },
    removeKey(key) {
      mmkv.removeItem(key);
      if (mmkv.indexer.hasKey(key)) {
        throw new Error(`MMKV did not remove key "${key}".`);
      }
      keys.delete(key);
    },
    listKeys: () => [...keys],
  };
}

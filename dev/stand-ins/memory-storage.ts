import type { KeyValueStorage } from '../../services/device-services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

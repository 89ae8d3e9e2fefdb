import { partition, without } from 'es-toolkit';
import type { LocalStorage } from './local-storage';

/** Opens a cache in device storage that keeps the `maxEntryCount` most recently written entries. */
export function openBoundedCache<Value>(
  storage: LocalStorage,
  { keyPrefix, maxEntryCount }: { keyPrefix: string; maxEntryCount: number },
) {
  const indexKey = `${keyPrefix}/index`;
  const getEntryKey = (id: string) => `${keyPrefix}/entries/${id}`;
  /** Most recently written first. */
  let ids = storage.readValue<string[]>(indexKey) ?? [];

  return {
    hasEntry: (id: string) => ids.includes(id),
    readEntry: (id: string) => storage.readValue<Value>(getEntryKey(id)),

    writeEntry(id: string, value: Value): void {
      ids = [id, ...without(ids, id)];
      for (const evictedId of ids.splice(maxEntryCount)) {
        storage.removeValue(getEntryKey(evictedId));
      }
      storage.writeValue(indexKey, ids);
      storage.writeValue(getEntryKey(id), value);
    },

    removeEntries(isObsolete: (id: string) => boolean): void {
      const [obsoleteIds, retainedIds] = partition(ids, isObsolete);
      if (obsoleteIds.length > 0) {
        obsoleteIds.forEach(id => storage.removeValue(getEntryKey(id)));
        ids = retainedIds;
        storage.writeValue(indexKey, ids);
      }
    },
  };
}

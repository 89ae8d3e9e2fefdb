import type { LocalStorage } from '../local-storage';

/** The part of device storage that belongs to one account. */
export interface OwnerStorage extends LocalStorage {
  /** Removes every value. Later writes, such as the draft of a closing editor, are ignored. */
  eraseValues(): void;
}

export function openOwnerStorage(
  storage: LocalStorage,
  ownerId: string,
): OwnerStorage {
  const ownerPrefix = `owners/${ownerId}/`;
  let isErased = false;

  return {
    readValue: key => storage.readValue(ownerPrefix + key),
    writeValue(key, value) {
      if (!isErased) {
        storage.writeValue(ownerPrefix + key, value);
      }
    },
    removeValue: key => storage.removeValue(ownerPrefix + key),
    listKeys: prefix =>
      storage
        .listKeys(ownerPrefix + prefix)
        .map(key => key.slice(ownerPrefix.length)),
    eraseValues() {
      isErased = true;
      storage.listKeys(ownerPrefix).forEach(storage.removeValue);
    },
  };
}

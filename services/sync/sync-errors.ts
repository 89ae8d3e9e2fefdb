import type { FieldErrors } from '@sumbi/models/api';
import type { RecordType, UserRecord } from '@sumbi/models/records';
import { union } from 'es-toolkit';
import type { LocalStorage } from '../local-storage';
import { pickFields } from './changed-fields';

const KEY_PREFIX = 'syncErrors/';

/** A change that the server rejected, kept until the user resubmits or discards it. */
export type SyncError<Type extends RecordType = RecordType> = {
  [Key in RecordType]: {
    type: Key;
    recordId: string;
    /** The record as the user last saved it. */
    record: UserRecord<Key>;
    /** The fields of a rejected edit. Null if the whole record was rejected. */
    changedFields: string[] | null;
    /** An error code of the API, such as `validationFailed`, `recordDeleted` or `limitExceeded`. */
    code: string;
    fields: FieldErrors;
  };
}[Type];

function getStorageKey({ type, recordId }: SyncError): string {
  return `${KEY_PREFIX}${type}/${recordId}`;
}

/** A later edit of a rejected record fails as a consequence, so the first cause is kept. */
function mergeSyncErrors(storedError: SyncError, later: SyncError): SyncError {
  if (later.changedFields === null) {
    return later;
  }
  return {
    ...(storedError.changedFields === null ? storedError : later),
    record: {
      ...storedError.record,
      ...pickFields(later.record, later.changedFields),
    },
    changedFields:
      storedError.changedFields &&
      union(storedError.changedFields, later.changedFields),
  } as SyncError;
}

/** Opens the list of sync errors, which has at most one for each record. */
export function openSyncErrorList(storage: LocalStorage) {
  let syncErrors: readonly SyncError[] = storage
    .listKeys(KEY_PREFIX)
    .flatMap(key => storage.readValue<SyncError>(key) ?? []);

  function omitSyncError({ type, recordId }: SyncError): SyncError[] {
    return syncErrors.filter(
      other => other.recordId !== recordId || other.type !== type,
    );
  }

  return {
    listSyncErrors: () => syncErrors,

    addSyncError(syncError: SyncError): void {
      const key = getStorageKey(syncError);
      const storedError = storage.readValue<SyncError>(key);
      const mergedError = storedError
        ? mergeSyncErrors(storedError, syncError)
        : syncError;
      storage.writeValue(key, mergedError);
      syncErrors = [...omitSyncError(syncError), mergedError];
    },

    removeSyncError(syncError: SyncError): void {
      storage.removeValue(getStorageKey(syncError));
      syncErrors = omitSyncError(syncError);
    },
  };
}

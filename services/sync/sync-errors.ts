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
function mergeSyncErrors(earlier: SyncError, later: SyncError): SyncError {
  if (later.changedFields === null) {
    return later;
  }
  return {
    ...(earlier.changedFields === null ? earlier : later),
    record: {
      ...earlier.record,
      ...pickFields(later.record, later.changedFields),
    },
    changedFields:
      earlier.changedFields &&
      union(earlier.changedFields, later.changedFields),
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
      const earlier = storage.readValue<SyncError>(key);
      const merged = earlier ? mergeSyncErrors(earlier, syncError) : syncError;
      storage.writeValue(key, merged);
      syncErrors = [...omitSyncError(syncError), merged];
    },

    removeSyncError(syncError: SyncError): void {
      storage.removeValue(getStorageKey(syncError));
      syncErrors = omitSyncError(syncError);
    },
  };
}

import {
  createTimestamps,
  getRecordId,
  RECORD_ID_FIELDS,
  type RecordInput,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import { compact, isUndefined, omitBy } from 'es-toolkit';
import { pickChangedFields, pickFields } from './changed-fields';
import type { Mutation } from './mutation';
import {
  createDeleteMutations,
  createSaveMutations,
} from './mutation-requests';
import type { RecordMap } from './record-maps';
import { checkRecordLimits, parseRecord } from './record-validation';
import type { Replica } from './replica';
import type { SyncError } from './sync-errors';

type CreatableType = Exclude<RecordType, 'profile'>;
type PatchableType = 'profile' | 'mySpot' | 'diveLog';
type DeletableType = Exclude<CreatableType, 'achievementUnlock'>;

/**
 * Each method returns once its change is in device storage. It throws a `RecordError` for
 * invalid input, or the storage's error for a failed write, and then saves nothing.
 */
export interface RecordWriter {
  /**
   * Creates a record, with a new UUID and timestamps unless `input` has them. It replaces
   * a record that is identified by a catalogue id, and ignores a UUID that is already saved.
   */
  saveRecord<Type extends CreatableType>(
    type: Type,
    input: RecordInput<Type>,
  ): UserRecord<Type>;
  saveRecords<Type extends CreatableType>(
    type: Type,
    inputs: RecordInput<Type>[],
  ): UserRecord<Type>[];
  /**
   * Saves the fields of `changes` that differ from `original`, the record that the user started
   * to edit. Fields that another phone changed in the meantime therefore keep their new values.
   */
  patchRecord<Type extends PatchableType>(
    type: Type,
    original: UserRecord<Type>,
    changes: Partial<UserRecord<Type>>,
  ): void;
  patchRecords<Type extends PatchableType>(
    type: Type,
    originals: UserRecord<Type>[],
    changes: Partial<UserRecord<Type>>,
  ): void;
  /** Deleting a log also deletes its media items. */
  deleteRecord(type: DeletableType, recordId: string): void;
  deleteRecords(type: DeletableType, recordIds: string[]): void;
  /**
   * Queues a rejected record again, with `corrections`, and returns its id. An edit
   * of a deleted record is saved as a new record. A log's rejected media items follow it.
   */
  resubmitSyncError(
    syncError: SyncError,
    corrections?: Partial<UserRecord>,
  ): string;
  discardSyncError(syncError: SyncError): void;
}

/** A record that a catalogue id identifies is replaced whole, never patched. */
function isReplaceable(type: RecordType): boolean {
  return RECORD_ID_FIELDS[type] !== 'id';
}

export function createRecordWriter({
  getReplica,
  createUuid,
  onEnqueue,
}: {
  getReplica(): Replica;
  createUuid(): string;
  onEnqueue(): void;
}): RecordWriter {
  function getRecords(type: RecordType): RecordMap {
    return getReplica().getState().records[type];
  }

  function enqueueMutations(mutations: Mutation[]): void {
    if (mutations.length > 0) {
      getReplica().enqueueMutations(mutations);
      onEnqueue();
    }
  }

  function saveRecords<Type extends RecordType>(
    type: Type,
    inputs: object[],
  ): UserRecord<Type>[] {
    const savedRecords = getRecords(type);
    const timestamps = createTimestamps(new Date());
    const records = inputs.map(input =>
      parseRecord(type, {
        id: createUuid(),
        ...timestamps,
        ...omitBy(input, isUndefined),
      }),
    );
    const newRecords = records.filter(
      record => !savedRecords.has(getRecordId(type, record)),
    );
    checkRecordLimits(type, savedRecords, newRecords);
    enqueueMutations(
      createSaveMutations(
        type,
        isReplaceable(type) ? records : newRecords,
        createUuid,
      ),
    );
    return records;
  }

  function saveRecord<Type extends RecordType>(
    type: Type,
    input: object,
  ): UserRecord<Type> {
    return saveRecords(type, [input])[0]!;
  }

  /** Returns null if `input` changes no field. */
  function createPatchMutation(
    type: RecordType,
    original: UserRecord,
    input: object,
  ): Mutation | null {
    const changedFields = pickChangedFields(
      original,
      parseRecord(type, { ...original, ...input }),
    );
    if (Object.keys(changedFields).length === 0) {
      return null;
    }
    const changes =
      'updatedAt' in original
        ? { ...changedFields, updatedAt: new Date().toISOString() }
        : changedFields;
    const current =
      getRecords(type).get(getRecordId(type, original)) ?? original;
    const record = parseRecord(type, { ...current, ...changes });
    return { id: createUuid(), type, operation: 'patch', changes, record };
  }

  function patchRecords(
    type: RecordType,
    originals: UserRecord[],
    input: object,
  ): void {
    enqueueMutations(
      compact(
        originals.map(original => createPatchMutation(type, original, input)),
      ),
    );
  }

  function deleteRecords(type: RecordType, recordIds: string[]): void {
    const savedRecords = getRecords(type);
    enqueueMutations(
      createDeleteMutations(
        type,
        recordIds.filter(id => savedRecords.has(id)),
        createUuid,
      ),
    );
  }

  function listMediaErrors(logId: string): SyncError[] {
    return getReplica()
      .getState()
      .syncErrors.filter(
        ({ type, record }) => type === 'mediaItem' && record.logId === logId,
      );
  }

  function resubmitRecord(
    { type, recordId, record, changedFields }: SyncError,
    corrections?: object,
  ): string {
    const correctedRecord = { ...record, ...corrections };
    const current = getRecords(type).get(recordId);
    if (!current || isReplaceable(type)) {
      // The id of a deleted record has a tombstone, so it cannot be used again.
      const id = changedFields === null ? recordId : createUuid();
      return getRecordId(type, saveRecord(type, { ...correctedRecord, id }));
    }
    patchRecords(type, [current], {
      ...pickFields(record, changedFields ?? Object.keys(record)),
      ...pickChangedFields(record, correctedRecord),
    });
    return recordId;
  }

  return {
    saveRecord,
    saveRecords,
    patchRecord: (type, original, changes) =>
      patchRecords(type, [original], changes),
    patchRecords,
    deleteRecord: (type, recordId) => deleteRecords(type, [recordId]),
    deleteRecords,

    resubmitSyncError(syncError, corrections) {
      const mediaErrors = listMediaErrors(syncError.recordId);
      const recordId = resubmitRecord(syncError, corrections);
      // Not through saveRecords: an item past the log's limit must not fail the log's resubmission.
      const mediaItems = mediaErrors.map(({ record }) => ({
        ...record,
        logId: recordId,
      }));
      enqueueMutations(
        createSaveMutations('mediaItem', mediaItems, createUuid),
      );
      getReplica().removeSyncErrors([syncError, ...mediaErrors]);
      return recordId;
    },

    discardSyncError(syncError) {
      const isLogSaved = getRecords('diveLog').has(syncError.recordId);
      getReplica().removeSyncErrors([
        syncError,
        ...(isLogSaved ? [] : listMediaErrors(syncError.recordId)),
      ]);
    },
  };
}

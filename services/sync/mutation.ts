import {
  getRecordId,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import { isEqual } from 'es-toolkit';
import type { RecordMap } from './record-maps';

interface MutationHeader {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  type: RecordType;
}

interface SaveMutation extends MutationHeader {
  operation: 'save';
  records: UserRecord[];
  /** Set if it uploads the phone's copy to a server that was restored from a backup. */
  isRecovery?: boolean;
}

interface PatchMutation extends MutationHeader {
  operation: 'patch';
  changes: Partial<UserRecord>;
  /** The whole edited record, which the user can recover if another phone deletes it. */
  record: UserRecord;
}

interface DeleteMutation extends MutationHeader {
  operation: 'delete';
  recordIds: string[];
}

export type Mutation = SaveMutation | PatchMutation | DeleteMutation;

export function listRecordIds(mutation: Mutation): string[] {
  switch (mutation.operation) {
    case 'save':
      return mutation.records.map(record => getRecordId(mutation.type, record));
    case 'patch':
      return [getRecordId(mutation.type, mutation.record)];
    case 'delete':
      return mutation.recordIds;
  }
}

function applyMutation(
  records: Map<string, UserRecord>,
  mutation: Mutation,
): void {
  switch (mutation.operation) {
    case 'save':
      mutation.records.forEach(record =>
        records.set(getRecordId(mutation.type, record), record),
      );
      break;
    case 'patch': {
      const id = getRecordId(mutation.type, mutation.record);
      const mergedRecord = {
        ...mutation.record,
        ...records.get(id),
        ...mutation.changes,
      };
      // Reusing the mutation's object keeps the record's identity between calls.
      records.set(
        id,
        isEqual(mergedRecord, mutation.record) ? mutation.record : mergedRecord,
      );
      break;
    }
    case 'delete':
      mutation.recordIds.forEach(id => records.delete(id));
      break;
  }
}

/** The server deletes a log's media items with it. */
function deleteMediaOfDeletedLogs(
  mediaItems: Map<string, UserRecord>,
  mutations: Mutation[],
): void {
  const deletedLogIds = new Set(
    mutations
      .filter(
        ({ type, operation }) => type === 'diveLog' && operation === 'delete',
      )
      .flatMap(listRecordIds),
  );
  mediaItems.forEach((item, id) => {
    if ('logId' in item && deletedLogIds.has(item.logId)) {
      mediaItems.delete(id);
    }
  });
}

/** Returns the records of `type` as they will be once the server has applied `mutations`. */
export function applyMutations(
  type: RecordType,
  snapshotRecords: RecordMap,
  mutations: Mutation[],
): RecordMap {
  const records = new Map(snapshotRecords);
  for (const mutation of mutations) {
    if (mutation.type === type) {
      applyMutation(records, mutation);
    }
  }
  if (type === 'mediaItem') {
    deleteMediaOfDeletedLogs(records, mutations);
  }
  return records;
}

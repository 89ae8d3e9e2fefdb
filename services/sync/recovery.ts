import type { RecordType, UserRecord } from '@sumbi/models/records';
import { pickChangedFields } from './changed-fields';
import { listRecordIds, type Mutation } from './mutation';
import { createSaveMutations } from './mutation-requests';
import type { RecordMap, RecordMaps } from './record-maps';

/** Creates the mutations that upload `records` to a server that was restored from a backup. */
export function createRecoverySaves(
  type: RecordType,
  records: UserRecord[],
  createUuid: () => string,
): Mutation[] {
  return createSaveMutations(type, records, createUuid).map(mutation => ({
    ...mutation,
    isRecovery: true,
  }));
}

const VERSIONED_TYPES = ['mySpot', 'diveLog'] as const;
type VersionedRecord = UserRecord<(typeof VERSIONED_TYPES)[number]>;

/**
 * The server ignores the upload of a log or My Spot that the backup has. This creates
 * a patch for each such record that was edited after the backup.
 */
export function createRecoveryPatches({
  acknowledgedMutations,
  localRecords,
  getServerRecords,
  createUuid,
}: {
  acknowledgedMutations: Mutation[];
  localRecords: RecordMaps;
  getServerRecords(type: RecordType): RecordMap;
  createUuid(): string;
}): Mutation[] {
  const recordIds = acknowledgedMutations
    .filter(mutation => mutation.operation === 'save' && mutation.isRecovery)
    .flatMap(listRecordIds);

  return VERSIONED_TYPES.flatMap(type =>
    recordIds.flatMap((id): Mutation[] => {
      const record = localRecords[type].get(id);
      const serverRecord = getServerRecords(type).get(id) as
        | VersionedRecord
        | undefined;
      if (
        !record ||
        !serverRecord ||
        serverRecord.updatedAt >= record.updatedAt
      ) {
        return [];
      }
      const changes = {
        ...pickChangedFields(serverRecord, record),
        updatedAt: record.updatedAt,
      };
      return [{ id: createUuid(), type, operation: 'patch', changes, record }];
    }),
  );
}

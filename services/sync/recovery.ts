import type { RecordType, UserRecord } from '@sumbi/models/records';
import { pickChangedFields } from './changed-fields';
import { listRecordIds, type Mutation } from './mutation';
import { createSaveMutations } from './mutation-requests';
import type { RecordMap } from './record-maps';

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

/**
 * The server ignores the upload of a log that the backup has. This creates a patch
 * for each such log that was edited after the backup.
 */
export function createRecoveryPatches({
  acknowledgedMutations,
  localLogs,
  serverLogs,
  createUuid,
}: {
  acknowledgedMutations: Mutation[];
  localLogs: RecordMap<'diveLog'>;
  serverLogs: RecordMap;
  createUuid(): string;
}): Mutation[] {
  return acknowledgedMutations
    .filter(mutation => mutation.operation === 'save' && mutation.isRecovery)
    .flatMap(listRecordIds)
    .flatMap((id): Mutation[] => {
      const record = localLogs.get(id);
      const serverLog = serverLogs.get(id) as UserRecord<'diveLog'> | undefined;
      if (!record || !serverLog || serverLog.updatedAt >= record.updatedAt) {
        return [];
      }
      const changes = {
        ...pickChangedFields(serverLog, record),
        updatedAt: record.updatedAt,
      };
      return [
        {
          id: createUuid(),
          type: 'diveLog',
          operation: 'patch',
          changes,
          record,
        },
      ];
    });
}

import type { RecordType } from '@sumbi/models/records';
import { applyMutations, listRecordIds, type Mutation } from './mutation';
import { mapRecordTypes, type RecordMap, type RecordMaps } from './record-maps';
import type { SyncError } from './sync-errors';

/** A record, map or list keeps its identity until its content changes. */
export interface ReplicaState {
  /** The snapshot with the queue applied. */
  records: RecordMaps;
  /** The ids of the saved, edited and deleted records that are waiting to sync. */
  pendingIds: Record<RecordType, ReadonlySet<string>>;
  syncErrors: readonly SyncError[];
  /** When the last pull completed. Null while `records` can lack some of the server's: before the first pull and between pages. */
  lastSyncedAt: string | null;
}

export const EMPTY_REPLICA_STATE: ReplicaState = {
  records: mapRecordTypes(() => new Map<string, never>()),
  pendingIds: mapRecordTypes(() => new Set()),
  syncErrors: [],
  lastSyncedAt: null,
};

/** Compares the records by identity. */
function haveSameRecords(first: RecordMap, second: RecordMap): boolean {
  return (
    first.size === second.size &&
    [...first.keys()].every(id => first.get(id) === second.get(id))
  );
}

function haveSameIds(
  first: ReadonlySet<string>,
  second: ReadonlySet<string>,
): boolean {
  return first.size === second.size && [...first].every(id => second.has(id));
}

/** Applies the queue to the snapshots of `changedTypes`, and reuses whatever is unchanged from `previous`. */
export function deriveRecords({
  previous,
  changedTypes,
  snapshots,
  mutations,
}: {
  previous: ReplicaState;
  changedTypes: RecordType[];
  snapshots: Record<RecordType, { getRecords(): RecordMap }>;
  mutations: Mutation[];
}): Pick<ReplicaState, 'records' | 'pendingIds'> {
  const affectedTypes = new Set(changedTypes);
  if (affectedTypes.has('diveLog')) {
    affectedTypes.add('mediaItem');
  }
  const records: Record<RecordType, RecordMap> = { ...previous.records };
  const pendingIds = { ...previous.pendingIds };
  for (const type of affectedTypes) {
    const currentRecords = applyMutations(
      type,
      snapshots[type].getRecords(),
      mutations,
    );
    if (!haveSameRecords(currentRecords, records[type])) {
      records[type] = currentRecords;
    }
    const currentIds = new Set(
      mutations
        .filter(mutation => mutation.type === type)
        .flatMap(listRecordIds),
    );
    if (!haveSameIds(currentIds, pendingIds[type])) {
      pendingIds[type] = currentIds;
    }
  }
  return { records: records as RecordMaps, pendingIds };
}

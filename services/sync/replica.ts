import {
  getRecordId,
  RECORD_TYPES,
  type ChangePage,
  type RecordChange,
  type RecordType,
} from '@sumbi/models/records';
import { isEqual, without } from 'es-toolkit';
import type { RequestError } from '../api-client';
import type { LocalStorage } from '../local-storage';
import type { Mutation } from './mutation';
import { openMutationQueue } from './mutation-queue';
import { mapRecordTypes } from './record-maps';
import { createRecoveryPatches, createRecoverySaves } from './recovery';
import { getRejectedRecords } from './rejection';
import {
  deriveRecords,
  EMPTY_REPLICA_STATE,
  type ReplicaState,
} from './replica-state';
import { openSnapshot } from './snapshot';
import { openSyncErrorList, type SyncError } from './sync-errors';

const CURSOR_KEY = 'syncCursor';

/** The last change that the snapshot includes. */
interface SyncCursor {
  epoch: string;
  revision: number;
  /** When the last page was pulled. Null while pages remain. */
  completedAt: string | null;
}

/** Opens one owner's records on the phone. Every method throws if device storage fails. */
export function openReplica({
  storage,
  createUuid,
  onChange,
}: {
  storage: LocalStorage;
  createUuid(): string;
  onChange(state: ReplicaState): void;
}) {
  const snapshots = mapRecordTypes(type => openSnapshot(storage, type));
  const queue = openMutationQueue(storage);
  const syncErrorList = openSyncErrorList(storage);
  let cursor = storage.readValue<SyncCursor>(CURSOR_KEY);
  // Counts from the head of the queue. It is not stored: after a restart, the
  // server recognises the repeated mutations by their idempotency keys.
  let acknowledgedCount = 0;
  let state = computeState(EMPTY_REPLICA_STATE, RECORD_TYPES);

  function computeState(
    previous: ReplicaState,
    changedTypes: RecordType[],
  ): ReplicaState {
    return {
      ...deriveRecords({
        previous,
        changedTypes,
        snapshots,
        mutations: queue.listMutations(),
      }),
      syncErrors: syncErrorList.listSyncErrors(),
      lastSyncedAt: cursor?.completedAt ?? null,
    };
  }

  /** Always the last step of a method, because `onChange` can call back into the replica. */
  function publishState(changedTypes: RecordType[]): void {
    state = computeState(state, changedTypes);
    onChange(state);
  }

  function saveCursor(newCursor: SyncCursor): void {
    storage.writeValue(CURSOR_KEY, newCursor);
    cursor = newCursor;
  }

  /** The server's echo of a local save keeps the local object, so that nothing is recomputed. */
  function reuseLocalRecord(change: RecordChange): RecordChange {
    const record = state.records[change.type].get(change.id);
    return record && isEqual(record, change.record)
      ? { ...change, record }
      : change;
  }

  return {
    getState: () => state,
    getCursor: () => cursor,

    enqueueMutations(mutations: Mutation[]): void {
      queue.appendMutations(mutations);
      publishState(mutations.map(mutation => mutation.type));
    },

    getUnsentMutation: () => queue.listMutations()[acknowledgedCount],

    acknowledgeMutation(): void {
      acknowledgedCount += 1;
    },

    /** Call it after a complete pull, which has put their effects in the snapshot. */
    removeAcknowledgedMutations(): void {
      const mutations = queue.listMutations().slice(0, acknowledgedCount);
      queue.appendMutations(
        createRecoveryPatches({
          acknowledgedMutations: mutations,
          localRecords: state.records,
          getServerRecords: type => snapshots[type].getRecords(),
          createUuid,
        }),
      );
      while (acknowledgedCount > 0) {
        queue.removeFirstMutation();
        acknowledgedCount -= 1;
      }
      publishState(mutations.map(mutation => mutation.type));
    },

    /** Moves the rejected records of the queue's first mutation to the sync errors. The rest of a batch stays queued. */
    rejectMutation(mutation: Mutation, rejection: RequestError): void {
      const { type } = mutation;
      const rejectedRecords = getRejectedRecords(mutation, rejection);
      const changedFields =
        mutation.operation === 'patch' ? Object.keys(mutation.changes) : null;
      rejectedRecords.forEach((fields, recordId) => {
        const record = state.records[type].get(recordId);
        // A record that the user has deleted needs no sync error.
        if (record) {
          syncErrorList.addSyncError({
            type,
            recordId,
            record,
            changedFields,
            code: rejection.code,
            fields,
          } as SyncError);
        }
      });

      const validRecords =
        mutation.operation === 'save'
          ? mutation.records.filter(
              record => !rejectedRecords.has(getRecordId(type, record)),
            )
          : [];
      if (validRecords.length > 0) {
        queue.replaceFirstMutation({
          ...mutation,
          id: createUuid(),
          operation: 'save',
          records: validRecords,
        });
      } else {
        queue.removeFirstMutation();
      }
      publishState([type]);
    },

    removeSyncErrors(syncErrors: readonly SyncError[]): void {
      syncErrors.forEach(syncErrorList.removeSyncError);
      publishState([]);
    },

    /** The cursor is written last, so an interrupted page is pulled again. */
    applyChangePage({ items, epoch, revision, nextCursor }: ChangePage): void {
      const changes = items.map(reuseLocalRecord);
      for (const type of RECORD_TYPES) {
        snapshots[type].applyChanges(
          changes.filter(change => change.type === type),
        );
      }
      saveCursor({
        epoch,
        revision,
        completedAt: nextCursor ? null : new Date().toISOString(),
      });
      publishState(changes.map(change => change.type));
    },

    /**
     * Queues the snapshot's records ahead of all mutations and rewinds to revision 0,
     * because a server in a new epoch can have lost any record or acknowledged mutation.
     */
    startEpoch(epoch: string): void {
      // The server creates the profile with the account.
      const types = without(RECORD_TYPES, 'profile');
      const mutations = types.flatMap(type => {
        const recordIds = [...snapshots[type].getRecords().keys()];
        const records = recordIds.flatMap(
          id => state.records[type].get(id) ?? [],
        );
        return createRecoverySaves(type, records, createUuid);
      });
      acknowledgedCount = 0;
      queue.prependMutations(mutations);
      types.forEach(type => snapshots[type].clearRecords());
      saveCursor({ epoch, revision: 0, completedAt: null });
      publishState(types);
    },
  };
}

export type Replica = ReturnType<typeof openReplica>;

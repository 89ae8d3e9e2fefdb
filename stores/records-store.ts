import type { Profile } from '@sumbi/models/accounts';
import { omit, sumBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../services/api-client';
import type { DeviceServices, Unsubscribe } from '../services/device-services';
import {
  createRecordWriter,
  createSyncEngine,
  EMPTY_REPLICA_STATE,
  openReplica,
  type RecordWriter,
  type Replica,
  type ReplicaState,
  type SyncEngine,
  type SyncStatus,
} from '../services/sync';
import type { AccountStore } from './account-store';

/** The signed-in account's records. For a guest they are empty and every write throws. */
export interface RecordsState extends ReplicaState, RecordWriter {
  /** Null for a guest. */
  profile: Profile | null;
  /** The number of records that are waiting to sync. Unlocks are not counted: the user did not enter them. */
  pendingCount: number;
  syncStatus: SyncStatus;
  /** Resolves when the attempt ends. It never rejects: `syncStatus` has the outcome. */
  syncRecords(): Promise<void>;
  /** Syncs whenever a session starts or a record is written, until the returned function is called. */
  startSync(): Unsubscribe;
}

export function createRecordsStore({
  accountStore,
  apiClient,
  deviceServices: { createUuid, reportError },
}: {
  accountStore: AccountStore;
  apiClient: ApiClient;
  deviceServices: Pick<DeviceServices, 'createUuid' | 'reportError'>;
}) {
  let replica: Replica | null = null;
  let engine: SyncEngine | null = null;

  const store = createStore<RecordsState>()(() => ({
    ...EMPTY_REPLICA_STATE,
    ...createRecordWriter({ getReplica, createUuid, onEnqueue: syncRecords }),
    profile: null,
    pendingCount: 0,
    syncStatus: 'idle',
    syncRecords,
    startSync,
  }));

  function getReplica(): Replica {
    if (!replica) {
      throw new Error('Writing a record requires a signed-in account.');
    }
    return replica;
  }

  function setReplicaState(state: ReplicaState): void {
    const { account } = accountStore.getState();
    store.setState({
      ...state,
      profile:
        account &&
        (state.records.profile.get(account.initialProfile.id) ??
          account.initialProfile),
      pendingCount: sumBy(
        Object.values(omit(state.pendingIds, ['achievementUnlock'])),
        ids => ids.size,
      ),
    });
  }

  function loadReplica(): void {
    const { ownerStorage } = accountStore.getState();
    replica =
      ownerStorage &&
      openReplica({
        storage: ownerStorage,
        createUuid,
        onChange: setReplicaState,
      });
    setReplicaState(replica?.getState() ?? EMPTY_REPLICA_STATE);
  }

  /** An account that a restored backup lacks is created again, with `newProfile` as its profile. */
  function restoreProfile(newProfile: Profile): void {
    const { profile, patchRecord } = store.getState();
    if (profile && profile.id !== newProfile.id) {
      patchRecord('profile', newProfile, omit(profile, ['id']));
    }
  }

  async function syncRecords(): Promise<void> {
    await engine?.syncRecords();
  }

  function stopEngine(): void {
    engine?.stopSync();
    engine = null;
  }

  function restartEngine(): void {
    stopEngine();
    store.setState({ syncStatus: 'idle' });
    if (accountStore.getState().sessionStatus === 'active') {
      engine = createSyncEngine({
        apiClient,
        replica: getReplica(),
        onStatusChange: syncStatus => store.setState({ syncStatus }),
        reportError,
      });
      syncRecords();
    }
  }

  function startSync(): Unsubscribe {
    restartEngine();
    const unsubscribe = accountStore.subscribe(restartEngine);
    return () => {
      unsubscribe();
      stopEngine();
    };
  }

  loadReplica();
  accountStore.subscribe((state, previous) => {
    if (state.ownerStorage !== previous.ownerStorage) {
      loadReplica();
    } else if (state.account && state.account !== previous.account) {
      restoreProfile(state.account.initialProfile);
    }
  });
  return store;
}

export type RecordsStore = ReturnType<typeof createRecordsStore>;

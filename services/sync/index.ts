export {
  getSyncErrorResolution,
  omitDependentErrors,
} from './error-resolution';
export { openOwnerStorage, type OwnerStorage } from './owner-storage';
export type { RecordMap, RecordMaps } from './record-maps';
export { RecordError } from './record-validation';
export { createRecordWriter, type RecordWriter } from './record-writer';
export { openReplica, type Replica } from './replica';
export { EMPTY_REPLICA_STATE, type ReplicaState } from './replica-state';
export {
  createSyncEngine,
  type SyncEngine,
  type SyncStatus,
} from './sync-engine';
export type { SyncError } from './sync-errors';

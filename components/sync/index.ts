export * from './FirstSyncPlaceholder';
export * from './SyncNotice';
export * from './SyncScreen';
export { useSyncSummary } from './use-sync-summary';

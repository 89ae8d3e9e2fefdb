export * from './FirstSyncPlaceholder';
export * from './SyncNotice';
export * from './SyncScreen';

export * from './use-numbered-dives';

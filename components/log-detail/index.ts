export * from './LogDetailScreen';

export * from './depth-distribution';
export * from './dive-counts';
export * from './dive-stats';

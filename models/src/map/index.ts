export * from './clusters';
export * from './region';

export * from './collection';
export * from './device-time';
export * from './species-search';
export * from './species-sort';

export * from './collection';
export * from './species-search';
export * from './species-sort';

export * from './filters';
export * from './listing';
export * from './range-slider';
export * from './sort';
export * from './spot-facts';
export * from './spot-search';
export * from './spot-search-index';
export * from './status-shares';

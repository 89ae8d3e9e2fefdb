export * from './species-search';

export * from './SpeciesImage';
export * from './SpeciesStrip';
export * from './use-open-species';
export * from './use-species-search';

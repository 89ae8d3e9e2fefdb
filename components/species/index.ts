export * from './CollectedMark';
export * from './SpeciesImage';
export * from './SpeciesStrip';
export * from './use-collection';
export * from './use-open-species';
export * from './use-species-search';

export * from './CollectionScreen';
export * from './CollectionSection';
export * from './EncyclopediaScreen';
export * from './SpeciesDetailScreen';

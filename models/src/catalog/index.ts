export * from './achievement';
export * from './catalog-id';
export * from './seasons';
export * from './species';
export * from './spot';

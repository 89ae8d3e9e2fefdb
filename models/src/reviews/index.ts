export * from './filter';
export * from './review';

export * from './measures';
export * from './parse-number';

export * from './measures';
export * from './parse-decimal';

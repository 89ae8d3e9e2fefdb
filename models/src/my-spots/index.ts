export * from './entries';
export * from './position';
export * from './weather-cell';

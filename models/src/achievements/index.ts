export * from './display-progress';
export * from './progress';

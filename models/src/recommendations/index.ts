export * from './day';
export * from './season';

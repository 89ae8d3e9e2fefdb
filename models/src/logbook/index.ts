export * from './buddies';
export * from './gas';
export * from './groups';
export * from './numbering';
export * from './search';
export * from './timing';

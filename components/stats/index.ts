export * from './StatsScreen';
export * from './StatsSection';

export * from './LocationSection';
export { SpotDetailScreen } from './SpotDetailScreen';

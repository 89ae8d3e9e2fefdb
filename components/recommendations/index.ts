export { RecommendationsScreen } from './RecommendationsScreen';

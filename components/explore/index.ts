export { ExploreScreen } from './ExploreScreen';
export { SearchResultsChip } from './SearchResultsChip';
export { useExploreResults } from './use-explore-results';

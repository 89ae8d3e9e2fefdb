import { localizeText, type Language } from '../language';
import { isClosedNow, type SpotListing } from './listing';

const SPOT_SORTS = [
  'relevance',
  'distance',
  'name',
  'score',
  'rating',
] as const;
export type SpotSort = (typeof SPOT_SORTS)[number];

/** Larger than any score, so that subtracting it moves a spot below all the others. */
const SCORE_TIER_SIZE = 1000;

/** Returns the sorts for which `listings` and `query` provide values. */
export function listAvailableSorts(
  listings: readonly SpotListing[],
  hasQuery: boolean,
): SpotSort[] {
  const isAvailable: Record<SpotSort, boolean> = {
    relevance: hasQuery,
    distance: listings.some(listing => listing.distanceKm !== null),
    name: true,
    score: true,
    rating: listings.some(listing => listing.rating !== null),
  };
  return SPOT_SORTS.filter(sort => isAvailable[sort]);
}

/** Current scores come first, then outdated ones, then dangerous or closed spots, then no score. */
function getScoreSortKey(listing: SpotListing): number {
  const { conditions } = listing;
  if (conditions === null || conditions.score === null) {
    return -3 * SCORE_TIER_SIZE;
  }
  if (conditions.status === 'danger' || isClosedNow(listing)) {
    return conditions.score - 2 * SCORE_TIER_SIZE;
  }
  return conditions.status === 'stale'
    ? conditions.score - SCORE_TIER_SIZE
    : conditions.score;
}

/** Nearest first. Without an origin, all distances are equal. */
export function compareDistances(a: SpotListing, b: SpotListing): number {
  return (a.distanceKm ?? 0) - (b.distanceKm ?? 0);
}

/** Highest average first, then most reviews. */
export function compareRatings(a: SpotListing, b: SpotListing): number {
  return (
    (b.rating?.ratingAvg ?? 0) - (a.rating?.ratingAvg ?? 0) ||
    (b.rating?.ratingCount ?? 0) - (a.rating?.ratingCount ?? 0)
  );
}

/** Computes each key once rather than in every comparison. Equal keys sort by distance. */
function sortByKey<Key>(
  listings: readonly SpotListing[],
  getKey: (listing: SpotListing) => Key,
  compareKeys: (a: Key, b: Key) => number,
): SpotListing[] {
  return listings
    .map(listing => ({ listing, key: getKey(listing) }))
    .sort(
      (a, b) =>
        compareKeys(a.key, b.key) || compareDistances(a.listing, b.listing),
    )
    .map(({ listing }) => listing);
}

/** `relevance` sorts by distance here, which `selectMatches` keeps among equally good matches. */
export function sortListings(
  listings: readonly SpotListing[],
  sort: SpotSort,
  language: Language,
): SpotListing[] {
  switch (sort) {
    case 'relevance':
    case 'distance':
      return [...listings].sort(compareDistances);
    case 'name':
      return sortByKey(
        listings,
        ({ spot }) => localizeText(spot.name, language),
        new Intl.Collator(language).compare,
      );
    case 'score':
      return sortByKey(listings, getScoreSortKey, (a, b) => b - a);
    case 'rating':
      return [...listings].sort(
        (a, b) => compareRatings(a, b) || compareDistances(a, b),
      );
  }
}

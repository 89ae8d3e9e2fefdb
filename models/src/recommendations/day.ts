import { range } from 'es-toolkit';
import {
  FORECAST_DAY_COUNT,
  getLocalTime,
  isDanger,
  type DaySummary,
  type ScoreReason,
} from '../conditions';
import { compareDistances, compareRatings, type SpotListing } from '../explore';
import { DAY_MS, getMonth } from '../time';

export const NEARBY_RADIUS_KM = 500;
const MAX_RECOMMENDATION_COUNT = 10;

export const RECOMMENDATION_SCOPES = ['nearby', 'worldwide'] as const;
export type RecommendationScope = (typeof RECOMMENDATION_SCOPES)[number];

export interface Recommendation {
  listing: SpotListing;
  score: number;
  scoreReason: ScoreReason | null;
  /** The forecast day that was scored. Undefined for the current conditions. */
  day: DaySummary | undefined;
}

export interface Ranking {
  recommendations: Recommendation[];
  /** `worldwide` also when `nearby` was requested and no nearby spot qualifies. */
  scope: RecommendationScope;
}

/** Returns today's date and the following forecast dates at `utcOffsetMin`. */
export function listForecastDates(
  nowMs: number,
  utcOffsetMin: number,
): string[] {
  return range(FORECAST_DAY_COUNT).map(
    dayIndex => getLocalTime(nowMs + dayIndex * DAY_MS, utcOffsetMin).date,
  );
}

/** Returns no candidate for a spot that is unscored, dangerous or closed on `day`, or now without one. */
function listCandidates(
  listing: SpotListing,
  day?: DaySummary,
): Recommendation[] {
  const values = day ?? listing.conditions;
  const month = day ? getMonth(day.date) : listing.localMonth;
  if (
    values === null ||
    values.score === null ||
    values.warnings.some(isDanger) ||
    listing.spot.closedMonths.includes(month)
  ) {
    return [];
  }
  return [
    { listing, day, score: values.score, scoreReason: values.scoreReason },
  ];
}

function compareRecommendations(a: Recommendation, b: Recommendation): number {
  return (
    b.score - a.score ||
    compareDistances(a.listing, b.listing) ||
    compareRatings(a.listing, b.listing) ||
    (a.listing.spot.id < b.listing.spot.id ? -1 : 1)
  );
}

function isNearby({ listing: { distanceKm } }: Recommendation): boolean {
  return distanceKm !== null && distanceKm <= NEARBY_RADIUS_KM;
}

function rankCandidates(
  candidates: Recommendation[],
  requestedScope: RecommendationScope,
): Ranking {
  const scope = candidates.some(isNearby) ? requestedScope : 'worldwide';
  const recommendations = candidates
    .filter(candidate => scope === 'worldwide' || isNearby(candidate))
    .sort(compareRecommendations)
    .slice(0, MAX_RECOMMENDATION_COUNT);
  return { recommendations, scope };
}

/** Ranks by the forecast for `date`, which is the local date at each spot. */
export function recommendForDate(
  listings: readonly SpotListing[],
  scope: RecommendationScope,
  date: string,
): Ranking {
  const candidates = listings.flatMap(listing => {
    const day = listing.conditions?.forecast.find(
      summary => summary.date === date,
    );
    return day ? listCandidates(listing, day) : [];
  });
  return rankCandidates(candidates, scope);
}

/** Ranks by the current scores or, if all of them are outdated, by the forecast for `todayDate`. */
export function recommendForToday(
  listings: readonly SpotListing[],
  scope: RecommendationScope,
  todayDate: string,
): Ranking {
  const currentListings = listings.filter(
    ({ conditions }) => conditions !== null && conditions.status !== 'stale',
  );
  if (currentListings.length === 0) {
    return recommendForDate(listings, scope, todayDate);
  }
  return rankCandidates(
    currentListings.flatMap(listing => listCandidates(listing)),
    scope,
  );
}

import {
  compareDistances,
  compareRatings,
  isInSeason,
  isWholeYear,
  type SpotListing,
} from '../explore';
import { getHemisphere, type Hemisphere } from '../geo';

/** Spots that are good all year come last, because `month` is not a peak season there. */
function compareSeasonalSpots(a: SpotListing, b: SpotListing): number {
  const aMonths = a.spot.bestMonthsNorth;
  const bMonths = b.spot.bestMonthsNorth;
  return (
    Number(isWholeYear(aMonths)) - Number(isWholeYear(bMonths)) ||
    compareDistances(a, b) ||
    aMonths.length - bMonths.length ||
    compareRatings(a, b)
  );
}

/** Returns the spots of `hemisphere` that are at their best in `month`, open and not dangerous. */
export function recommendForSeason(
  listings: readonly SpotListing[],
  hemisphere: Hemisphere,
  month: number,
): SpotListing[] {
  return listings
    .filter(
      listing =>
        getHemisphere(listing.spot.lat) === hemisphere &&
        listing.conditions?.status !== 'danger' &&
        isInSeason(listing.spot, month),
    )
    .sort(compareSeasonalSpots);
}

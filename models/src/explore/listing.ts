import { shiftMonthsForLatitude, type Spot } from '../catalog';
import { getLocalTime, type ConditionsView } from '../conditions';
import { getDistanceKm, type Position } from '../geo';
import type { Rating } from '../reviews';
import { getMonth } from '../time';

const SOLAR_MINUTES_PER_DEGREE = 4;

/** A spot with the changing values by which lists show, filter and sort it. */
export interface SpotListing {
  spot: Spot;
  conditions: ConditionsView | null;
  rating: Rating | null;
  distanceKm: number | null;
  /** The current month at the spot, 1 to 12. */
  localMonth: number;
}

export interface ListingSources {
  conditionsBySpotId: ReadonlyMap<string, ConditionsView>;
  ratingsBySpotId?: ReadonlyMap<string, Rating>;
  /** The position from which distances are measured. */
  origin: Position | undefined;
  nowMs: number;
}

export function createSpotListings(
  spots: readonly Spot[],
  { conditionsBySpotId, ratingsBySpotId, origin, nowMs }: ListingSources,
): SpotListing[] {
  return spots.map(spot => {
    const conditions = conditionsBySpotId.get(spot.id) ?? null;
    // Solar time is close enough to select the month, and a time zone lookup is slow on Hermes.
    const utcOffsetMin =
      conditions?.utcOffsetMin ??
      Math.round(spot.lon * SOLAR_MINUTES_PER_DEGREE);
    return {
      spot,
      conditions,
      rating: ratingsBySpotId?.get(spot.id) ?? null,
      distanceKm: origin ? getDistanceKm(origin, spot) : null,
      localMonth: getMonth(getLocalTime(nowMs, utcOffsetMin).date),
    };
  });
}

export function isClosedNow({ spot, localMonth }: SpotListing): boolean {
  return spot.closedMonths.includes(localMonth);
}

export function isInSeason(spot: Spot, month: number): boolean {
  const [northernMonth] = shiftMonthsForLatitude([month], spot.lat);
  return (
    spot.bestMonthsNorth.includes(northernMonth!) &&
    !spot.closedMonths.includes(month)
  );
}

import { getHemisphere } from '../geo';
import type { Spot } from './spot';

/**
 * Converts between true local months and their northern equivalents at `lat`.
 * A shift by six is its own inverse, so one function serves both directions.
 */
export function shiftMonthsForLatitude(
  months: number[],
  lat: number,
): number[] {
  const shift = getHemisphere(lat) === 'south' ? 6 : 0;
  return months
    .map(month => ((month - 1 + shift) % 12) + 1)
    .sort((left, right) => left - right);
}

/** Returns the true local best months, ascending. */
export function getBestMonths(
  spot: Pick<Spot, 'bestMonthsNorth' | 'lat'>,
): number[] {
  return shiftMonthsForLatitude(spot.bestMonthsNorth, spot.lat);
}

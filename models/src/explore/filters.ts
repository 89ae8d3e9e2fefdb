import type { Activity, Difficulty, EntryType, SiteType } from '../catalog';
import { convertToDisplay, convertToMetric, type UnitSystem } from '../units';
import { isInSeason, type SpotListing } from './listing';

/** Inclusive. A null bound is open. */
export interface ValueRange {
  min: number | null;
  max: number | null;
}

export const OPEN_RANGE: ValueRange = { min: null, max: null };

/** Filters combine with AND, and the values of one filter with OR. An empty list accepts all. */
export interface SpotFilters {
  activities: Activity[];
  difficulties: Difficulty[];
  entryTypes: EntryType[];
  siteTypes: SiteType[];
  maxDepthRangeM: ValueRange;
  waterTempRangeC: ValueRange;
  isInSeason: boolean;
  speciesId: string | null;
}

export const EMPTY_FILTERS: SpotFilters = {
  activities: [],
  difficulties: [],
  entryTypes: [],
  siteTypes: [],
  maxDepthRangeM: OPEN_RANGE,
  waterTempRangeC: OPEN_RANGE,
  isInSeason: false,
  speciesId: null,
};

export function isBounded({ min, max }: ValueRange): boolean {
  return min !== null || max !== null;
}

function isInRange(value: number | null, { min, max }: ValueRange): boolean {
  return (
    value !== null &&
    (min === null || value >= min) &&
    (max === null || value <= max)
  );
}

/** Rows show whole degrees: 25.5 °C reads "26 °C", so it belongs to a range that starts at 26. */
function widenToRoundedDegrees(
  { min, max }: ValueRange,
  units: UnitSystem,
): ValueRange {
  const shiftBound = (tempC: number, offset: number) =>
    convertToMetric(
      'temperature',
      convertToDisplay('temperature', tempC, units, 0) + offset,
      units,
    );
  return {
    min: min === null ? null : shiftBound(min, -0.5),
    max: max === null ? null : shiftBound(max, 0.499),
  };
}

function includesAny<Value>(values: Value[], selection: Value[]): boolean {
  return selection.some(value => values.includes(value));
}

export function filterListings(
  listings: readonly SpotListing[],
  filters: SpotFilters,
  units: UnitSystem,
): SpotListing[] {
  const { activities, difficulties, entryTypes, siteTypes, speciesId } =
    filters;
  const hasDepthRange = isBounded(filters.maxDepthRangeM);
  const hasWaterTempRange = isBounded(filters.waterTempRangeC);
  const waterTempRangeC = widenToRoundedDegrees(filters.waterTempRangeC, units);

  return listings.filter(listing => {
    const { spot, conditions } = listing;
    return (
      (difficulties.length === 0 || difficulties.includes(spot.difficulty)) &&
      (activities.length === 0 || includesAny(spot.activities, activities)) &&
      (entryTypes.length === 0 || includesAny(spot.entryTypes, entryTypes)) &&
      (siteTypes.length === 0 || includesAny(spot.siteTypes, siteTypes)) &&
      (speciesId === null || spot.speciesIds.includes(speciesId)) &&
      (!hasDepthRange || isInRange(spot.maxDepthM, filters.maxDepthRangeM)) &&
      (!hasWaterTempRange ||
        isInRange(conditions?.waterTempC ?? null, waterTempRangeC)) &&
      (!filters.isInSeason || isInSeason(spot, listing.localMonth))
    );
  });
}

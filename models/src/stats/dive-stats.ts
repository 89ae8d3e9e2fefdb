import { compact, maxBy, meanBy, minBy, uniq } from 'es-toolkit';
import { ACTIVITIES, type Activity } from '../catalog';
import { type NumberedDive } from '../logbook';
import { getDate, getYear } from '../time';

/** Null selects every year or activity. */
export interface StatsFilter {
  year: string | null;
  activity: Activity | null;
}

export function filterDives(
  dives: readonly NumberedDive[],
  { year, activity }: StatsFilter,
): NumberedDive[] {
  return dives.filter(
    ({ log }) =>
      (year === null || getYear(log.dateTime) === year) &&
      (activity === null || log.activity === activity),
  );
}

/**
 * Lists the years that have dives, newest first, and the activities of the selected year.
 * `filter` is `selection` without the values that are not listed, so it always matches a dive.
 */
export function resolveStatsFilter(
  dives: readonly NumberedDive[],
  selection: StatsFilter,
) {
  const years = uniq(dives.map(({ log }) => getYear(log.dateTime)))
    .sort()
    .reverse();
  const year = years.find(option => option === selection.year) ?? null;
  const divesOfYear = filterDives(dives, { year, activity: null });
  const activities = ACTIVITIES.filter(option =>
    divesOfYear.some(({ log }) => log.activity === option),
  );
  const activity =
    activities.find(option => option === selection.activity) ?? null;
  return { filter: { year, activity }, years, activities };
}

export function countLoggedSpecies(dives: readonly NumberedDive[]): number {
  return new Set(dives.flatMap(({ log }) => log.speciesIds)).size;
}

export function countCountries(dives: readonly NumberedDive[]): number {
  return new Set(compact(dives.map(({ log }) => log.countryCode))).size;
}

export function countSpots(dives: readonly NumberedDive[]): number {
  return new Set(dives.map(({ log }) => log.spotId)).size;
}

export function countDiveDays(dives: readonly NumberedDive[]): number {
  return new Set(dives.map(({ log }) => getDate(log.dateTime))).size;
}

/** `dives` must not be empty. */
export function computeAverages(dives: readonly NumberedDive[]) {
  return {
    maxDepthM: meanBy(dives, ({ log }) => log.maxDepthM),
    durationMin: Math.round(meanBy(dives, ({ log }) => log.durationMin)),
  };
}

/** A tie goes to the dive that comes first in `dives`. */
export function findRecordDives(dives: readonly NumberedDive[]) {
  return {
    deepest: maxBy(dives, ({ log }) => log.maxDepthM),
    longest: maxBy(dives, ({ log }) => log.durationMin),
    coldest: minBy(
      dives.filter(({ log }) => log.waterTempC !== null),
      ({ log }) => log.waterTempC!,
    ),
  };
}

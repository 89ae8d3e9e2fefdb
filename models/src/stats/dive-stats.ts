import { compact, maxBy, meanBy, minBy } from 'es-toolkit';
import type { Activity } from '../catalog';
import { getDate, getYear, type NumberedDive } from '../logbook';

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

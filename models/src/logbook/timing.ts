import { getWallClockDateTime, type DiveLog } from '../records';
import type { NumberedDive } from './numbering';

const MS_PER_MINUTE = 60_000;
/** After a day on the surface, a dive no longer counts as repetitive. */
const MAX_SURFACE_INTERVAL_MIN = 24 * 60;

type TimedDive = Pick<DiveLog, 'dateTime' | 'durationMin'>;

/** Returns the instant whose UTC fields equal the wall-clock `dateTime`, so that no time zone shifts it. */
export function convertToUtcDate(dateTime: string): Date {
  return new Date(`${dateTime}Z`);
}

/** The inverse of `convertToUtcDate`. */
export function convertToDateTime(utcDate: Date): string {
  return utcDate.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function addMinutes(dateTime: string, minuteCount: number): string {
  const timeMs = convertToUtcDate(dateTime).getTime();
  return convertToDateTime(new Date(timeMs + minuteCount * MS_PER_MINUTE));
}

export const getYear = (dateTime: string) => dateTime.slice(0, 'YYYY'.length);

export const getYearMonth = (dateTime: string) =>
  dateTime.slice(0, 'YYYY-MM'.length);

export const getDate = (dateTime: string) =>
  dateTime.slice(0, 'YYYY-MM-DD'.length);

export function getEndDateTime({ dateTime, durationMin }: TimedDive): string {
  return addMinutes(dateTime, durationMin);
}

const isSubmerged = ({ log }: NumberedDive) => log.activity !== 'snorkel';

/**
 * Returns the time since the previous dive ended, in which snorkeling counts as surface time.
 * Null if the dives overlap or are more than 24 hours apart. `dives` is ordered from oldest to newest.
 */
export function getSurfaceIntervalMin(
  dive: NumberedDive,
  dives: readonly NumberedDive[],
): number | null {
  const previousDive = dives
    .filter(other => other.diveNumber < dive.diveNumber && isSubmerged(other))
    .at(-1);
  if (!previousDive || !isSubmerged(dive)) {
    return null;
  }
  const intervalMin =
    (convertToUtcDate(dive.log.dateTime).getTime() -
      convertToUtcDate(getEndDateTime(previousDive.log)).getTime()) /
    MS_PER_MINUTE;
  return intervalMin > 0 && intervalMin <= MAX_SURFACE_INTERVAL_MIN
    ? intervalMin
    : null;
}

/** Returns the latest `dateTime` that is not in the future. An undefined `timeZone` counts as UTC+14. */
export function getLatestDateTime(
  timeZone: string | undefined,
  now: Date,
): string {
  return getWallClockDateTime(now, timeZone ?? 'Pacific/Kiritimati');
}

/** Returns the wall-clock time in the device's time zone, in the format of a log's `dateTime`. */
export function getDeviceDateTime(time: Date): string {
  return addMinutes(convertToDateTime(time), -time.getTimezoneOffset());
}

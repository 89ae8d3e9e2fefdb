import { getWallClockDateTime, type DiveLog } from '../records';
import {
  addMinutes,
  convertToDateTime,
  convertToUtcDate,
  MINUTE_MS,
} from '../time';
import type { NumberedDive } from './numbering';

/** After a day on the surface, a dive no longer counts as repetitive. */
const MAX_SURFACE_INTERVAL_MIN = 24 * 60;

type TimedDive = Pick<DiveLog, 'dateTime' | 'durationMin'>;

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
    MINUTE_MS;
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

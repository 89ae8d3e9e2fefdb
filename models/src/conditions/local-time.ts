import { memoize } from 'es-toolkit';
import { DAY_MS, getDate, MINUTE_MS, MINUTES_PER_DAY } from '../time';

/** A wall-clock time at a spot. */
export interface LocalTime {
  /** YYYY-MM-DD. */
  date: string;
  minuteOfDay: number;
}

const getWallClockFormat = memoize(
  (timeZone: string) =>
    // The Swedish format is ISO 8601 with a space before the time.
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    }),
);

/** For the server only: on Android, Hermes does not guarantee the format that this parses. */
export function getUtcOffsetMin(timeMs: number, timeZone: string): number {
  const wallClock = getWallClockFormat(timeZone).format(timeMs);
  const wallClockMs = Date.parse(`${wallClock.replace(' ', 'T')}Z`);
  return Math.round((wallClockMs - timeMs) / MINUTE_MS);
}

// Every spot formats the same few days, and toISOString is slow without a JIT compiler.
const formatEpochDay = memoize((epochDay: number) =>
  getDate(new Date(epochDay * DAY_MS).toISOString()),
);

export function getLocalTime(timeMs: number, utcOffsetMin: number): LocalTime {
  const epochMinute = Math.floor(timeMs / MINUTE_MS) + utcOffsetMin;
  return {
    date: formatEpochDay(Math.floor(epochMinute / MINUTES_PER_DAY)),
    minuteOfDay: epochMinute % MINUTES_PER_DAY,
  };
}

export function getZonedTime(timeMs: number, timeZone: string): LocalTime {
  return getLocalTime(timeMs, getUtcOffsetMin(timeMs, timeZone));
}

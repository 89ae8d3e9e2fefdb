import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { convertToDateTime, HOUR_MS } from '../time';

const EARLIEST_DATE_TIME = '1900-01-01T00:00';
const MIN_UTC_OFFSET_H = -12;
const MAX_UTC_OFFSET_H = 14;

/** The wall-clock time at the spot, such as "2026-03-01T00:30". String order is time order. */
export const diveDateTimeSchema = z.iso
  .datetime({ local: true, precision: z.TimePrecision.Minute })
  .refine(
    dateTime => !dateTime.endsWith('Z') && dateTime >= EARLIEST_DATE_TIME,
    'invalid',
  );

function getDateTimeAtOffset(time: Date, utcOffsetH: number): string {
  return convertToDateTime(new Date(time.getTime() + utcOffsetH * HOUR_MS));
}

/** Memoized because constructing a format is slow on Android's Hermes. */
const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the wall-clock time in the IANA zone `timeZone`, in the format of a log's `dateTime`. */
export function getWallClockDateTime(time: Date, timeZone: string): string {
  const parts = getWallClockFormat(timeZone).formatToParts(time);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** An undefined `timeZone` counts as UTC+14, the first zone to reach each date. */
export function isFutureDateTime(
  dateTime: string,
  timeZone: string | undefined,
  now: Date,
): boolean {
  if (timeZone === undefined) {
    return dateTime > getDateTimeAtOffset(now, MAX_UTC_OFFSET_H);
  }
  // The first comparison avoids thousands of slow Intl calls in an import.
  return (
    dateTime > getDateTimeAtOffset(now, MIN_UTC_OFFSET_H) &&
    dateTime > getWallClockDateTime(now, timeZone)
  );
}

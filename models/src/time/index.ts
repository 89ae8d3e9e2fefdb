export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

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
  return convertToDateTime(new Date(timeMs + minuteCount * MINUTE_MS));
}

export const getYear = (dateTime: string) => dateTime.slice(0, 'YYYY'.length);

export const getYearMonth = (dateTime: string) =>
  dateTime.slice(0, 'YYYY-MM'.length);

export const getDate = (dateTime: string) =>
  dateTime.slice(0, 'YYYY-MM-DD'.length);

/** Returns the month, 1 to 12, of a string that starts with YYYY-MM. */
export const getMonth = (dateTime: string) => Number(dateTime.slice(5, 7));

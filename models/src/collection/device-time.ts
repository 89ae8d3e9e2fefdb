import { addMinutes, convertToDateTime } from '../logbook';

/** Returns the wall-clock time in the device's time zone, in the format of a log's `dateTime`. */
export function getDeviceDateTime(time: Date): string {
  return addMinutes(convertToDateTime(time), -time.getTimezoneOffset());
}

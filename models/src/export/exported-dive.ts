import type { NumberedDive } from '../logbook';

/** Small enough to format within a few frames on a phone. */
export const DIVES_PER_CHUNK = 50;

export interface ExportedDive extends NumberedDive {
  /** The position of the log's spot. */
  lat: number | null;
  lon: number | null;
}

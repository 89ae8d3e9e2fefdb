import { orderBy } from 'es-toolkit';
import type { DiveLog, MySpot } from '../records';

export interface MySpotEntry {
  spot: MySpot;
  diveCount: number;
  /** The time of the last dive, or of the spot's creation if it has no dive. */
  lastUsedAt: string;
}

/** Returns the spots with their dive counts, most recently used first. */
export function listMySpotEntries(
  spots: Iterable<MySpot>,
  logs: Iterable<Pick<DiveLog, 'spotId' | 'dateTime'>>,
): MySpotEntry[] {
  const entriesById = new Map<string, MySpotEntry>();
  for (const spot of spots) {
    entriesById.set(spot.id, {
      spot,
      diveCount: 0,
      lastUsedAt: spot.createdAt,
    });
  }
  for (const { spotId, dateTime } of logs) {
    const entry = entriesById.get(spotId);
    if (entry) {
      if (entry.diveCount === 0 || dateTime > entry.lastUsedAt) {
        entry.lastUsedAt = dateTime;
      }
      entry.diveCount += 1;
    }
  }
  return orderBy([...entriesById.values()], ['lastUsedAt'], ['desc']);
}

import { isEqual, partition } from 'es-toolkit';
import type { DiveLog, MediaItem, MySpot } from '../records';

/** What an import saved, kept so that it can be undone. */
export interface ImportReceipt {
  fileName: string;
  importedAt: string;
  logs: Pick<DiveLog, 'id' | 'updatedAt'>[];
  spots: MySpot[];
}

interface SavedRecords {
  diveLog: ReadonlyMap<string, DiveLog>;
  mySpot: ReadonlyMap<string, MySpot>;
  mediaItem: ReadonlyMap<string, MediaItem>;
}

/** Splits the imported logs that still exist by whether the user has edited them or added media. */
export function classifyImportedLogs(
  receipt: ImportReceipt,
  records: SavedRecords,
): { changedIds: string[]; unchangedIds: string[] } {
  const idsWithMedia = new Set(
    [...records.mediaItem.values()].map(item => item.logId),
  );
  const [changedLogs, unchangedLogs] = partition(
    receipt.logs.filter(({ id }) => records.diveLog.has(id)),
    ({ id, updatedAt }) =>
      idsWithMedia.has(id) || records.diveLog.get(id)?.updatedAt !== updatedAt,
  );
  return {
    changedIds: changedLogs.map(log => log.id),
    unchangedIds: unchangedLogs.map(log => log.id),
  };
}

/** Lists the imported My Spots that the user has not edited and that no log uses. */
export function listUnusedSpotIds(
  receipt: ImportReceipt,
  records: SavedRecords,
): string[] {
  const usedIds = new Set([...records.diveLog.values()].map(log => log.spotId));
  return receipt.spots
    .filter(
      spot =>
        !usedIds.has(spot.id) && isEqual(spot, records.mySpot.get(spot.id)),
    )
    .map(spot => spot.id);
}

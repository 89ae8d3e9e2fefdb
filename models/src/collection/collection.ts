import { orderBy } from 'es-toolkit';
import type { Species } from '../catalog';
import { getDeviceDateTime } from '../logbook';
import type { DiveLog, SeenSpecies } from '../records';

export interface CollectionEntry {
  species: Species;
  /** The wall-clock time of the first log or of the mark, whichever is earlier. */
  firstSeenAt: string;
  /** Null if the mark is the first sighting. */
  firstLogId: string | null;
  /** The logs that list the species, from oldest to newest. */
  logs: DiveLog[];
  isMarkedAsSeen: boolean;
}

/** Entries by species id. */
export type Collection = ReadonlyMap<string, CollectionEntry>;

/** `logs` must be ordered from oldest to newest. Ids that `speciesById` lacks are skipped. */
export function buildCollection(
  logs: readonly DiveLog[],
  marks: Iterable<SeenSpecies>,
  speciesById: ReadonlyMap<string, Species>,
): Collection {
  const collection = new Map<string, CollectionEntry>();

  function addEntry(
    speciesId: string,
    firstSeenAt: string,
    firstLogId: string | null,
  ): CollectionEntry | undefined {
    const species = speciesById.get(speciesId);
    if (species) {
      collection.set(speciesId, {
        species,
        firstSeenAt,
        firstLogId,
        logs: [],
        isMarkedAsSeen: false,
      });
    }
    return collection.get(speciesId);
  }

  for (const log of logs) {
    for (const speciesId of log.speciesIds) {
      const entry =
        collection.get(speciesId) ?? addEntry(speciesId, log.dateTime, log.id);
      entry?.logs.push(log);
    }
  }

  for (const mark of marks) {
    // A mark has no spot that could supply a time zone.
    const markedAt = getDeviceDateTime(new Date(mark.createdAt));
    const entry =
      collection.get(mark.speciesId) ??
      addEntry(mark.speciesId, markedAt, null);
    if (entry) {
      entry.isMarkedAsSeen = true;
      if (markedAt < entry.firstSeenAt) {
        entry.firstSeenAt = markedAt;
        entry.firstLogId = null;
      }
    }
  }
  return collection;
}

/** Lists the entries from the newest first sighting to the oldest. */
export function listFirstSightings(collection: Collection): CollectionEntry[] {
  return orderBy([...collection.values()], ['firstSeenAt'], ['desc']);
}

export function getCollectionProgress(
  species: readonly Species[],
  collection: Collection,
) {
  const totalCount = species.length;
  const collectedCount = species.filter(({ id }) => collection.has(id)).length;
  return {
    collectedCount,
    totalCount,
    fraction: totalCount === 0 ? 0 : collectedCount / totalCount,
  };
}

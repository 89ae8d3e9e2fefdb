import type { LocalStorage } from '../local-storage';
import type { Mutation } from './mutation';

const KEY_PREFIX = 'queue/';

interface QueueEntry {
  sequenceNumber: number;
  mutation: Mutation;
}

/** Opens the ordered list of unsynced mutations. Each has a storage key of its own. */
export function openMutationQueue(storage: LocalStorage) {
  let entries = storage
    .listKeys(KEY_PREFIX)
    .flatMap(key => storage.readValue<QueueEntry>(key) ?? [])
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);

  /** Writes all of `mutations`, or none if a write fails. */
  function writeEntries(
    mutations: Mutation[],
    firstSequenceNumber: number,
  ): QueueEntry[] {
    const writtenEntries: QueueEntry[] = [];
    try {
      for (const mutation of mutations) {
        const entry = {
          sequenceNumber: firstSequenceNumber + writtenEntries.length,
          mutation,
        };
        storage.writeValue(KEY_PREFIX + entry.sequenceNumber, entry);
        writtenEntries.push(entry);
      }
    } catch (error) {
      writtenEntries.forEach(entry =>
        storage.removeValue(KEY_PREFIX + entry.sequenceNumber),
      );
      throw error;
    }
    return writtenEntries;
  }

  function getFirstSequenceNumber(): number {
    return entries[0]?.sequenceNumber ?? 0;
  }

  return {
    listMutations: () => entries.map(entry => entry.mutation),

    appendMutations(mutations: Mutation[]): void {
      const lastSequenceNumber = entries.at(-1)?.sequenceNumber ?? 0;
      entries = [
        ...entries,
        ...writeEntries(mutations, lastSequenceNumber + 1),
      ];
    },

    prependMutations(mutations: Mutation[]): void {
      entries = [
        ...writeEntries(mutations, getFirstSequenceNumber() - mutations.length),
        ...entries,
      ];
    },

    replaceFirstMutation(mutation: Mutation): void {
      entries = [
        ...writeEntries([mutation], getFirstSequenceNumber()),
        ...entries.slice(1),
      ];
    },

    removeFirstMutation(): void {
      storage.removeValue(KEY_PREFIX + getFirstSequenceNumber());
      entries.shift();
    },
  };
}

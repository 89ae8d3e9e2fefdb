import {
  getRecordId,
  type RecordChange,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import type { LocalStorage } from '../local-storage';
import type { RecordMap } from './record-maps';

const CHUNK_SIZE = 100;

interface Chunk {
  key: string;
  recordIds: Set<string>;
}

/**
 * Opens the phone's copy of the server's records of one type. It is stored in chunks,
 * so that a changed record rewrites at most `CHUNK_SIZE` records.
 */
export function openSnapshot(storage: LocalStorage, type: RecordType) {
  const keyPrefix = `snapshot/${type}/`;
  const recordsById = new Map<string, UserRecord>();
  const chunks = storage.listKeys(keyPrefix).map(loadChunk);
  // A chunk stays here if its write fails, so that the next pull writes it again.
  const unsavedChunks = new Set<Chunk>();

  function loadChunk(key: string): Chunk {
    const recordIds = new Set<string>();
    storage.readValue<UserRecord[]>(key)?.forEach(record => {
      const id = getRecordId(type, record);
      recordIds.add(id);
      recordsById.set(id, record);
    });
    return { key, recordIds };
  }

  /** Chunks are written in order of creation and never removed, so the count is an unused key. */
  function addChunk(): Chunk {
    const chunk = {
      key: keyPrefix + chunks.length,
      recordIds: new Set<string>(),
    };
    chunks.push(chunk);
    return chunk;
  }

  function findChunk(id: string): Chunk | undefined {
    return recordsById.has(id)
      ? chunks.find(({ recordIds }) => recordIds.has(id))
      : undefined;
  }

  function setRecord(id: string, record: UserRecord): void {
    const chunk =
      findChunk(id) ??
      chunks.find(({ recordIds }) => recordIds.size < CHUNK_SIZE) ??
      addChunk();
    chunk.recordIds.add(id);
    recordsById.set(id, record);
    unsavedChunks.add(chunk);
  }

  function deleteRecord(id: string): void {
    const chunk = findChunk(id);
    if (chunk) {
      chunk.recordIds.delete(id);
      recordsById.delete(id);
      unsavedChunks.add(chunk);
    }
  }

  function saveChunks(): void {
    for (const chunk of unsavedChunks) {
      storage.writeValue(
        chunk.key,
        [...chunk.recordIds].map(id => recordsById.get(id)),
      );
      unsavedChunks.delete(chunk);
    }
  }

  return {
    getRecords: (): RecordMap => recordsById,

    applyChanges(changes: RecordChange[]): void {
      for (const { id, record } of changes) {
        if (record) {
          setRecord(id, record);
        } else {
          deleteRecord(id);
        }
      }
      saveChunks();
    },

    clearRecords(): void {
      [...recordsById.keys()].forEach(deleteRecord);
      saveChunks();
    },
  };
}

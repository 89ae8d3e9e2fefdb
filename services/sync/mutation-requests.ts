import {
  MAX_BATCH_SIZE,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import { chunk } from 'es-toolkit';
import type { ApiRequest } from '../api-client';
import { listRecordIds, type Mutation } from './mutation';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays under the 1 MB body limit.
const MAX_BATCH_JSON_LENGTH = 250_000;

interface Endpoint {
  recordPath: string;
  /** Where a POST creates a record. Without it, a PUT to `recordPath` does. */
  collectionPath?: string;
  hasBatchRoutes?: boolean;
}

const ENDPOINTS: Record<RecordType, Endpoint> = {
  profile: { recordPath: '/v1/profile' },
  favorite: { recordPath: '/v1/favorites/:id' },
  review: { recordPath: '/v1/spots/:id/review' },
  seenSpecies: { recordPath: '/v1/collection/:id' },
  achievementUnlock: { recordPath: '/v1/achievement-unlocks/:id' },
  mySpot: {
    recordPath: '/v1/my-spots/:id',
    collectionPath: '/v1/my-spots',
    hasBatchRoutes: true,
  },
  diveLog: {
    recordPath: '/v1/dive-logs/:id',
    collectionPath: '/v1/dive-logs',
    hasBatchRoutes: true,
  },
  mediaItem: { recordPath: '/v1/media/:id', collectionPath: '/v1/media' },
};

function getMaxBatchSize(type: RecordType): number {
  return ENDPOINTS[type].hasBatchRoutes ? MAX_BATCH_SIZE : 1;
}

function splitIntoBatches(
  type: RecordType,
  records: UserRecord[],
): UserRecord[][] {
  const batches: { records: UserRecord[]; jsonLength: number }[] = [];
  for (const record of records) {
    const jsonLength = JSON.stringify(record).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.records.length < getMaxBatchSize(type) &&
      batch.jsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.records.push(record);
      batch.jsonLength += jsonLength;
    } else {
      batches.push({ records: [record], jsonLength });
    }
  }
  return batches.map(batch => batch.records);
}

/** Creates one mutation for each request that saving `records` takes. */
export function createSaveMutations(
  type: RecordType,
  records: UserRecord[],
  createUuid: () => string,
): Mutation[] {
  return splitIntoBatches(type, records).map(batch => ({
    id: createUuid(),
    type,
    operation: 'save',
    records: batch,
  }));
}

/** Creates one mutation for each request that deleting `recordIds` takes. */
export function createDeleteMutations(
  type: RecordType,
  recordIds: string[],
  createUuid: () => string,
): Mutation[] {
  return chunk(recordIds, getMaxBatchSize(type)).map(batch => ({
    id: createUuid(),
    type,
    operation: 'delete',
    recordIds: batch,
  }));
}

export function createMutationRequest(mutation: Mutation): ApiRequest {
  const { recordPath, collectionPath } = ENDPOINTS[mutation.type];
  const ids = listRecordIds(mutation);
  const isBatch = ids.length > 1;
  const path = recordPath.replace(':id', String(ids[0]));
  const headers = { 'Idempotency-Key': mutation.id };

  switch (mutation.operation) {
    case 'save':
      if (isBatch) {
        return {
          method: 'POST',
          path: `${collectionPath}/batch`,
          headers,
          body: { items: mutation.records },
        };
      }
      return collectionPath
        ? {
            method: 'POST',
            path: collectionPath,
            headers,
            body: mutation.records[0],
          }
        : { method: 'PUT', path, headers, body: mutation.records[0] };
    case 'patch':
      return { method: 'PATCH', path, headers, body: mutation.changes };
    case 'delete':
      return isBatch
        ? {
            method: 'POST',
            path: `${collectionPath}/batch-deletions`,
            headers,
            body: { ids },
          }
        : { method: 'DELETE', path, headers };
  }
}

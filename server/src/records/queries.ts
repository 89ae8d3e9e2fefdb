import {
  getRecordId,
  type ChangePage,
  type RecordChange,
  type RecordType,
  type UserRecord,
} from '@sumbi/models/records';
import type { Queryable } from '../database';
import { ApiError } from '../http/api-error';

const MAX_PAGE_ITEM_COUNT = 500;
/** 500 logs with long notes take 15 MB, more than a slow connection delivers before the app's timeout. */
const MAX_PAGE_BYTE_COUNT = 1_000_000;

/** Every query is confined to one owner's records. */
export interface OwnerScope {
  database: Queryable;
  ownerId: string;
}

function createAccountDeletedError(ownerId: string): ApiError {
  return new ApiError('accountDeleted', `Account ${ownerId} is deleted.`);
}

/** Serialises the owner's write transactions, so that they commit in revision order. */
export async function lockOwner({
  database,
  ownerId,
}: OwnerScope): Promise<void> {
  const { rowCount } = await database.query(
    'SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
    [ownerId],
  );
  if (rowCount === 0) {
    throw createAccountDeletedError(ownerId);
  }
}

/** Returns false if the key is already recorded. */
export async function insertIdempotencyKey(
  { database, ownerId }: OwnerScope,
  key: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'INSERT INTO idempotency_keys (owner_id, key) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ownerId, key],
  );
  return rowCount === 1;
}

/** Returns the records by id. A deleted record is null and an unknown id is absent. */
export async function findRecords<Type extends RecordType>(
  { database, ownerId }: OwnerScope,
  type: Type,
  ids: string[],
): Promise<Map<string, UserRecord<Type> | null>> {
  const { rows } = await database.query(
    'SELECT id, content FROM records WHERE owner_id = $1 AND type = $2 AND id = ANY ($3)',
    [ownerId, type, ids],
  );
  return new Map(rows.map(row => [row.id, row.content]));
}

/** Returns null if the record is deleted and undefined if `id` is unknown. */
export async function findRecord<Type extends RecordType>(
  scope: OwnerScope,
  type: Type,
  id: string,
): Promise<UserRecord<Type> | null | undefined> {
  return (await findRecords(scope, type, [id])).get(id);
}

/** Throws a 404 if the owner has no such record and a 410 if it is deleted. */
export async function getRecord<Type extends RecordType>(
  scope: OwnerScope,
  type: Type,
  id: string,
): Promise<UserRecord<Type>> {
  const record = await findRecord(scope, type, id);
  if (record === undefined) {
    throw createNotFoundError(type, id);
  }
  if (record === null) {
    throw new ApiError('recordDeleted', `The ${type} "${id}" is deleted.`);
  }
  return record;
}

export function createNotFoundError(type: RecordType, id: string): ApiError {
  return new ApiError(
    'notFound',
    `The account has no ${type} with id "${id}".`,
  );
}

export async function countRecords(
  { database, ownerId }: OwnerScope,
  type: RecordType,
): Promise<number> {
  const { rows } = await database.query(
    `SELECT count(*)::integer FROM records
    WHERE owner_id = $1 AND type = $2 AND content IS NOT NULL`,
    [ownerId, type],
  );
  return rows[0].count;
}

export async function listMediaIds(
  { database, ownerId }: OwnerScope,
  logIds: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM records
    WHERE owner_id = $1 AND type = 'mediaItem' AND content ->> 'logId' = ANY ($2)`,
    [ownerId, logIds],
  );
  return rows.map(row => row.id);
}

/** Stamps each row with a revision of its own, so that a page of changes can end at any row. */
async function upsertRows(
  { database, ownerId }: OwnerScope,
  type: RecordType,
  rows: { id: string; content?: UserRecord }[],
): Promise<void> {
  await database.query({
    name: 'upsertRows',
    text: `WITH account AS (
      UPDATE accounts SET revision = revision + $4 WHERE id = $1
      RETURNING revision - $4 AS previous_revision
    )
    INSERT INTO records (owner_id, type, id, revision, content)
    SELECT $1, $2, entry ->> 'id', previous_revision + position, entry -> 'content'
    FROM account, jsonb_array_elements($3) WITH ORDINALITY AS entries (entry, position)
    ON CONFLICT (owner_id, type, id) DO UPDATE
    SET revision = excluded.revision, content = excluded.content`,
    values: [ownerId, type, JSON.stringify(rows), rows.length],
  });
}

/** Stores `records` as they are. Their ids must be distinct. */
export function writeRecords<Type extends RecordType>(
  scope: OwnerScope,
  type: Type,
  records: UserRecord<Type>[],
): Promise<void> {
  return upsertRows(
    scope,
    type,
    records.map(content => ({ id: getRecordId(type, content), content })),
  );
}

export function writeTombstones(
  scope: OwnerScope,
  type: RecordType,
  ids: string[],
): Promise<void> {
  return upsertRows(
    scope,
    type,
    ids.map(id => ({ id })),
  );
}

/** The last change of a page is the one that reaches `MAX_PAGE_ITEM_COUNT` or `MAX_PAGE_BYTE_COUNT`. */
export async function getChangePage(
  { database, ownerId }: OwnerScope,
  sinceRevision: number,
): Promise<ChangePage> {
  const { rows } = await database.query<{
    epoch: string;
    lastRevision: number;
    items: (RecordChange & { revision: number })[];
  }>({
    name: 'getChangePage',
    text: `WITH change AS (
      SELECT type, id, revision, content AS record FROM records
      WHERE owner_id = $1 AND revision > $2 ORDER BY revision LIMIT $3
    ), item AS MATERIALIZED (
      SELECT revision, to_json(change) AS body FROM change
    ), page AS (
      SELECT *, sum(octet_length(body::text)) OVER (ORDER BY revision) - octet_length(body::text) AS byte_offset
      FROM item
    )
    SELECT sync_epoch AS epoch, revision AS "lastRevision",
      to_json(ARRAY(SELECT body FROM page WHERE byte_offset < $4 ORDER BY page.revision)) AS items
    FROM accounts WHERE id = $1`,
    values: [ownerId, sinceRevision, MAX_PAGE_ITEM_COUNT, MAX_PAGE_BYTE_COUNT],
  });
  if (!rows[0]) {
    throw createAccountDeletedError(ownerId);
  }
  const { epoch, lastRevision, items } = rows[0];
  const revision = items.at(-1)?.revision ?? sinceRevision;
  const hasNextPage = items.length > 0 && revision < lastRevision;
  return {
    epoch,
    items,
    revision,
    nextCursor: hasNextPage ? String(revision) : undefined,
  };
}

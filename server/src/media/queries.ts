import type { MediaItem } from '@sumbi/models/records';
import type { Pool } from 'pg';
import { runTransaction } from '../database';
import { getRecord, lockOwner, writeRecords } from '../records/queries';

interface MediaReference {
  ownerId: string;
  mediaId: string;
}

export interface PendingDeletion extends MediaReference {
  isFirstAttempt: boolean;
}

/** Returns the updated item. An uploaded item stays as it is. Throws if the item or its account is deleted. */
export function recordUploadResult(
  pool: Pool,
  { ownerId, mediaId }: MediaReference,
  changes: Partial<Pick<MediaItem, 'status' | 'durationS' | 'sizeBytes'>>,
): Promise<MediaItem> {
  return runTransaction(pool, async database => {
    const scope = { database, ownerId };
    await lockOwner(scope);
    const item = await getRecord(scope, 'mediaItem', mediaId);
    if (item.status === 'uploaded') {
      return item;
    }
    const updatedItem = { ...item, ...changes };
    await writeRecords(scope, 'mediaItem', [updatedItem]);
    return updatedItem;
  });
}

/** Returns the total size of the owner's uploaded files. */
export async function getStoredBytes(
  pool: Pool,
  ownerId: string,
): Promise<number> {
  const { rows } = await pool.query(
    `SELECT coalesce(sum((content ->> 'sizeBytes')::bigint), 0) AS total
    FROM records WHERE owner_id = $1 AND type = 'mediaItem'`,
    [ownerId],
  );
  return Number(rows[0].total);
}

/** Takes one deletion that was not attempted since `cutoffTime`, so that other instances skip it. */
export async function claimPendingDeletion(
  pool: Pool,
  { now, cutoffTime }: { now: Date; cutoffTime: Date },
): Promise<PendingDeletion | undefined> {
  const { rows } = await pool.query<PendingDeletion>(
    `WITH due AS (
      SELECT * FROM pending_file_deletions WHERE attempted_at < $2
      ORDER BY attempted_at LIMIT 1 FOR UPDATE SKIP LOCKED
    )
    UPDATE pending_file_deletions AS deletion SET attempted_at = $1 FROM due
    WHERE (deletion.owner_id, deletion.media_id) = (due.owner_id, due.media_id)
    RETURNING due.owner_id AS "ownerId", due.media_id AS "mediaId",
      due.attempted_at = '-infinity' AS "isFirstAttempt"`,
    [now, cutoffTime],
  );
  return rows[0];
}

export async function removePendingDeletion(
  pool: Pool,
  { ownerId, mediaId }: MediaReference,
): Promise<void> {
  await pool.query(
    'DELETE FROM pending_file_deletions WHERE owner_id = $1 AND media_id = $2',
    [ownerId, mediaId],
  );
}

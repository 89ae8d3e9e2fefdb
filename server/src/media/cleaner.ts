import { HOUR_MS, MINUTE_MS } from '@sumbi/models/time';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createBackgroundLoop } from '../background-loop';
import type { Clock } from '../clock';
import { getFileKeys, type MediaStore } from './media-store';
import {
  claimPendingDeletion,
  removePendingDeletion,
  type PendingDeletion,
} from './queries';
import { removeStagedFiles } from './staging';

const CYCLE_INTERVAL_MS = 5000;
/** Longer than the HTTP server's idle timeout, so that no instance is still writing such a file. */
const MAX_STAGED_FILE_AGE_MS = 5 * MINUTE_MS;
/** Longer than the HTTP server's request timeout, so that no upload of the item is still running. */
const DELETION_REPEAT_DELAY_MS = 2 * HOUR_MS;

/** Removes the files of deleted items, and the staged files that a crashed instance left. */
export function createMediaCleaner({
  pool,
  clock,
  logger,
  mediaStore,
}: {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mediaStore: MediaStore;
}) {
  const { startLoop, stopLoop, isStopped } = createBackgroundLoop({
    intervalMs: CYCLE_INTERVAL_MS,
    runCycle: removeUnusedFiles,
    onError: error => logger.error({ err: error }, 'Media cleanup failed'),
  });

  function getCutoffTime(ageMs: number): Date {
    return new Date(clock.now().getTime() - ageMs);
  }

  async function deleteFiles(deletion: PendingDeletion): Promise<void> {
    const keys = getFileKeys(deletion.ownerId, deletion.mediaId);
    await mediaStore.deleteFile(keys.content);
    await mediaStore.deleteFile(keys.thumbnail);
    // An upload in progress can store its files after the first attempt.
    if (!deletion.isFirstAttempt) {
      await removePendingDeletion(pool, deletion);
    }
  }

  async function removeUnusedFiles(): Promise<void> {
    await removeStagedFiles(
      mediaStore.stagingDirectory,
      getCutoffTime(MAX_STAGED_FILE_AGE_MS),
    );
    while (!isStopped()) {
      const deletion = await claimPendingDeletion(pool, {
        now: clock.now(),
        cutoffTime: getCutoffTime(DELETION_REPEAT_DELAY_MS),
      });
      if (!deletion) {
        return;
      }
      await deleteFiles(deletion);
    }
  }

  return { removeUnusedFiles, startLoop, stopLoop };
}

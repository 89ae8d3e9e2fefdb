import { stat } from 'node:fs/promises';
import {
  getMaxSizeBytes,
  MEDIA_QUOTA_GB,
  type MediaKind,
} from '@sumbi/models/media';
import type { MediaItem } from '@sumbi/models/records';
import type { Request } from 'express';
import type { Pool } from 'pg';
import { ApiError } from '../http/api-error';
import { inspectFile } from './inspection';
import { getFileKeys, type MediaStore } from './media-store';
import { getStoredBytes, recordUploadResult } from './queries';
import { runWithStagedFile } from './staging';

const MEDIA_QUOTA_BYTES = MEDIA_QUOTA_GB * 1024 ** 3;

function checkSize(kind: MediaKind, sizeBytes: number): void {
  const maxSizeBytes = getMaxSizeBytes(kind);
  if (sizeBytes > maxSizeBytes) {
    throw new ApiError(
      'payloadTooLarge',
      `The content of a ${kind} exceeds ${maxSizeBytes} bytes.`,
    );
  }
}

/** Yields the body of `request`. Throws a 413 as soon as its declared or actual size is too large for `kind`. */
export async function* readUploadBody(
  request: Request,
  kind: MediaKind,
): AsyncIterable<Buffer> {
  checkSize(kind, Number(request.get('Content-Length') ?? 0));
  let sizeBytes = 0;
  // Destroying the request would close the socket before the error response.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    sizeBytes += chunk.length;
    checkSize(kind, sizeBytes);
    yield chunk;
  }
}

interface Upload {
  ownerId: string;
  item: MediaItem;
  content: Buffer | AsyncIterable<Buffer>;
}

interface UploadDependencies {
  pool: Pool;
  mediaStore: MediaStore;
}

/** It takes no lock, so uploads that finish together can exceed the quota by their sizes. */
async function checkQuota(
  pool: Pool,
  ownerId: string,
  sizeBytes: number,
): Promise<void> {
  if ((await getStoredBytes(pool, ownerId)) + sizeBytes > MEDIA_QUOTA_BYTES) {
    throw new ApiError(
      'limitExceeded',
      `An account can store at most ${MEDIA_QUOTA_BYTES} bytes of media.`,
    );
  }
}

function storeFiles(
  { pool, mediaStore }: UploadDependencies,
  { ownerId, item, content }: Upload,
): Promise<Pick<MediaItem, 'durationS' | 'sizeBytes'>> {
  const { stagingDirectory } = mediaStore;
  const keys = getFileKeys(ownerId, item.id);
  return runWithStagedFile(stagingDirectory, content, async contentPath => {
    const { mimeType, durationS, thumbnail } = await inspectFile(
      contentPath,
      item.kind,
    );
    const { size: sizeBytes } = await stat(contentPath);
    await checkQuota(pool, ownerId, sizeBytes);
    if (thumbnail) {
      await runWithStagedFile(stagingDirectory, thumbnail, thumbnailPath =>
        mediaStore.saveFile(keys.thumbnail, thumbnailPath, 'image/webp'),
      );
    }
    await mediaStore.saveFile(keys.content, contentPath, mimeType);
    return { durationS, sizeBytes };
  });
}

/**
 * Validates and stores the content of an item, and returns the uploaded item.
 * If it refuses the content, it records that in the item's status and throws an `ApiError`.
 */
export async function saveUpload(
  dependencies: UploadDependencies,
  upload: Upload,
): Promise<MediaItem> {
  const { pool } = dependencies;
  const reference = { ownerId: upload.ownerId, mediaId: upload.item.id };
  const measurements = await storeFiles(dependencies, upload).catch(
    async error => {
      if (error instanceof ApiError) {
        const status = error.code === 'limitExceeded' ? 'overQuota' : 'failed';
        await recordUploadResult(pool, reference, { status });
      }
      throw error;
    },
  );
  return recordUploadResult(pool, reference, {
    status: 'uploaded',
    ...measurements,
  });
}

import { getMaxSizeBytes, type MediaKind } from '@sumbi/models/media';
import type { MediaItem } from '@sumbi/models/records';
import type { Request } from 'express';
import type { Pool } from 'pg';
import { ApiError } from '../http/api-error';
import { inspectFile } from './inspection';
import { getFileKeys, type MediaStore } from './media-store';
import { recordUploadResult } from './queries';
import { runWithStagedFile } from './staging';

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

/** Resolves to the measured duration. */
function storeFiles(
  mediaStore: MediaStore,
  { ownerId, item, content }: Upload,
): Promise<number | null> {
  const { stagingDirectory } = mediaStore;
  const keys = getFileKeys(ownerId, item.id);
  return runWithStagedFile(stagingDirectory, content, async contentPath => {
    const { mimeType, durationS, thumbnail } = await inspectFile(
      contentPath,
      item.kind,
    );
    if (thumbnail) {
      await runWithStagedFile(stagingDirectory, thumbnail, thumbnailPath =>
        mediaStore.saveFile(keys.thumbnail, thumbnailPath, 'image/webp'),
      );
    }
    await mediaStore.saveFile(keys.content, contentPath, mimeType);
    return durationS;
  });
}

/**
 * Validates and stores the content of an item, and returns the uploaded item.
 * For unacceptable content, it marks the item as failed and throws an `ApiError`.
 */
export async function saveUpload(
  { pool, mediaStore }: { pool: Pool; mediaStore: MediaStore },
  upload: Upload,
): Promise<MediaItem> {
  const reference = { ownerId: upload.ownerId, mediaId: upload.item.id };
  const durationS = await storeFiles(mediaStore, upload).catch(async error => {
    if (error instanceof ApiError) {
      await recordUploadResult(pool, reference, { status: 'failed' });
    }
    throw error;
  });
  return recordUploadResult(pool, reference, { status: 'uploaded', durationS });
}

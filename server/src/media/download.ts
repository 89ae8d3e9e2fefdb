import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { ApiError } from '../http/api-error';
import type { ByteRange, MediaStore } from './media-store';

const UNSATISFIABLE_RANGE = -1;

/** HTTP lets a server ignore a Range header. This one ignores malformed and multiple ranges. */
function parseRange(
  request: Request,
  sizeBytes: number,
): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    return 'unsatisfiable';
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Streams the file under `key`, or the part of it that the Range header selects. */
export async function sendStoredFile(
  request: Request,
  response: Response,
  { mediaStore, key }: { mediaStore: MediaStore; key: string },
): Promise<void> {
  const file = await mediaStore.findFile(key);
  if (!file) {
    throw new ApiError('notFound', `No file is stored for ${request.path}.`);
  }
  const range = parseRange(request, file.sizeBytes);
  if (range === 'unsatisfiable') {
    response.set('Content-Range', `bytes */${file.sizeBytes}`);
    response.status(416).end();
    return;
  }

  // Opened first, so that an error response does not get the file's headers.
  const body =
    request.method === 'HEAD' ? [] : await mediaStore.readFile(key, range);
  response.vary('Authorization').set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, max-age=31536000, immutable',
    'Content-Type': file.mimeType,
    'Content-Length': file.sizeBytes,
  });
  if (range) {
    response.status(206).set({
      'Content-Range': `bytes ${range.start}-${range.end}/${file.sizeBytes}`,
      'Content-Length': range.end - range.start + 1,
    });
  }
  await pipeline(body, response);
}

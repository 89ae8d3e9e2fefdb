import {
  clampDuration,
  isVideoTooLong,
  VIDEO_MIME_TYPES,
  type MediaKind,
} from '@sumbi/models/media';
import { MAX_VIDEO_DURATION_S } from '@sumbi/models/records';
import { noop } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const MIME_TYPES = {
  photo: ['image/jpeg', 'image/png', 'image/webp', 'image/gif'],
  video: VIDEO_MIME_TYPES,
};
const MAX_PIXEL_COUNT = 70_000_000;
const THUMBNAIL_SIZE_PX = 400;
const DURATION_TOLERANCE_S = 2;

// No image is read twice, and the cache would keep deleted files open.
sharp.cache(false);

interface Inspection {
  mimeType: string;
  durationS: number | null;
  /** A square WebP image. Null for a video. */
  thumbnail: Buffer | null;
}

function rejectContent(reason: string): never {
  throw new ApiError('validationFailed', `content: ${reason}`, {
    content: 'invalid',
  });
}

function createThumbnail(filePath: string): Promise<Buffer> {
  // The default level, "warning", rejects the usable JPEG files of some cameras.
  return sharp(filePath, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT })
    .autoOrient()
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
    .webp()
    .toBuffer();
}

async function measureDurationS(filePath: string): Promise<number> {
  const input = new Input({
    // A failed read-ahead would otherwise terminate the process.
    source: new FilePathSource(filePath, { handleUnhandledError: noop }),
    formats: [MP4, QTFF],
  });
  try {
    if (!(await input.getPrimaryVideoTrack())) {
      throw new Error('The file has no video track.');
    }
    const durationS = await input.computeDuration();
    const declaredDurationS = (await input.getDurationFromMetadata()) ?? 0;
    if (declaredDurationS > durationS + DURATION_TOLERANCE_S) {
      throw new Error(`The file is truncated at ${durationS} s.`);
    }
    return durationS;
  } finally {
    input.dispose();
  }
}

/** Validates an uploaded file by its content alone. Throws a 422 unless it is an acceptable `kind`. */
export async function inspectFile(
  filePath: string,
  kind: MediaKind,
): Promise<Inspection> {
  const fileType = await fileTypeFromFile(filePath).catch(() => undefined);
  const mimeType = fileType?.mime ?? 'unknown';
  if (!MIME_TYPES[kind].includes(mimeType)) {
    rejectContent(
      `type ${mimeType} is not one of ${MIME_TYPES[kind].join(', ')}.`,
    );
  }

  if (kind === 'photo') {
    const thumbnail = await createThumbnail(filePath).catch(() =>
      rejectContent(
        `the image is corrupt or has more than ${MAX_PIXEL_COUNT} pixels.`,
      ),
    );
    return { mimeType, durationS: null, thumbnail };
  }

  const durationS = await measureDurationS(filePath).catch(() =>
    rejectContent('the file is corrupt or has no video track.'),
  );
  if (isVideoTooLong(durationS)) {
    throw new ApiError(
      'validationFailed',
      `durationS: ${durationS} exceeds ${MAX_VIDEO_DURATION_S}.`,
      { durationS: 'tooLarge' },
    );
  }
  return { mimeType, durationS: clampDuration(durationS), thumbnail: null };
}

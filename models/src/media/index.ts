import { clamp, compact, uniq } from 'es-toolkit';
import { MAX_VIDEO_DURATION_S, type MediaItem } from '../records';

export type MediaKind = MediaItem['kind'];

export const MAX_FILE_SIZES_MB = { photo: 25, video: 300 };

/** The most that the photos and videos of one account can take on the server. */
export const MEDIA_QUOTA_GB = 20;

/** The MP4 and QuickTime containers, which both phone platforms can play. */
export const VIDEO_MIME_TYPES = [
  'video/mp4',
  'video/quicktime',
  'video/x-m4v',
  'video/3gpp',
];

export interface MediaFileFacts {
  mimeType: string;
  sizeBytes: number;
  /** Null for a photo. */
  durationS: number | null;
}

export type SelectionError =
  | 'tooMany'
  | 'unsupportedFormat'
  | 'videoTooLong'
  | `${MediaKind}TooLarge`;

export function getMaxSizeBytes(kind: MediaKind): number {
  return MAX_FILE_SIZES_MB[kind] * 1024 * 1024;
}

export function getMediaKind(mimeType: string): MediaKind {
  return mimeType.startsWith('image/') ? 'photo' : 'video';
}

/** Compares whole seconds, because a camera that stops at the limit records a few frames more. */
export function isVideoTooLong(durationS: number): boolean {
  return Math.floor(durationS) > MAX_VIDEO_DURATION_S;
}

/** Every image type passes, because the picker converts it. */
function findFileError({
  mimeType,
  sizeBytes,
  durationS,
}: MediaFileFacts): SelectionError | null {
  const kind = getMediaKind(mimeType);
  if (
    sizeBytes === 0 ||
    (kind === 'video' && !VIDEO_MIME_TYPES.includes(mimeType))
  ) {
    return 'unsupportedFormat';
  }
  if (durationS !== null && isVideoTooLong(durationS)) {
    return 'videoTooLong';
  }
  return sizeBytes > getMaxSizeBytes(kind) ? `${kind}TooLarge` : null;
}

/** Returns the first `maxCount` acceptable files from the picker, and the reasons for omitting the others. */
export function selectMediaFiles<File extends MediaFileFacts>(
  pickedFiles: File[],
  maxCount: number,
): { files: File[]; errors: SelectionError[] } {
  const validFiles = pickedFiles.filter(file => !findFileError(file));
  const errors = uniq(compact(pickedFiles.map(findFileError)));
  return {
    files: validFiles.slice(0, maxCount),
    errors: validFiles.length > maxCount ? [...errors, 'tooMany'] : errors,
  };
}

/** Returns the `durationS` of a media item: the accepted excess over the limit is dropped. */
export function clampDuration(durationS: number | null): number | null {
  return durationS === null ? null : clamp(durationS, 0, MAX_VIDEO_DURATION_S);
}

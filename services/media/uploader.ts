import { mediaItemSchema, type MediaItem } from '@sumbi/models/records';
import { MINUTE_MS } from '@sumbi/models/time';
import { omit, omitBy, sortBy } from 'es-toolkit';
import type { UploadRequest } from './media-services';

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** What this phone knows about an upload beyond the status in the item's record. */
export type UploadAttempt =
  | { status: 'retryRequested' | 'uploaded' | 'failed' }
  | { status: 'uploading'; fraction: number };

/** By media id. */
export type UploadAttempts = Partial<Record<string, UploadAttempt>>;

interface UploaderOptions {
  /** False while the session, the network or the Wi-Fi setting forbids uploads. */
  canUpload(): boolean;
  /** The items whose file is on this phone and whose record is on the server. */
  listItems(): MediaItem[];
  /** Resolves to the response body. */
  sendFile(
    mediaId: string,
    options: Pick<UploadRequest, 'signal' | 'onProgress'>,
  ): Promise<string>;
  onAttemptsChange(attempts: UploadAttempts): void;
  onUploadEnd(): void;
}

/** Uploads one file at a time, because iOS holds each upload in memory. */
export function createUploader({
  canUpload,
  listItems,
  sendFile,
  onAttemptsChange,
  onUploadEnd,
}: UploaderOptions) {
  let attempts: UploadAttempts = {};
  let activeUpload: { mediaId: string; controller: AbortController } | null =
    null;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function setAttempts(newAttempts: UploadAttempts): void {
    attempts = newAttempts;
    onAttemptsChange(attempts);
  }

  function setAttempt(mediaId: string, attempt: UploadAttempt): void {
    setAttempts({ ...attempts, [mediaId]: attempt });
  }

  /** An item that the server refused is sent again only at the user's request. */
  function isDue({ id, status }: MediaItem): boolean {
    const attempt = attempts[id];
    return attempt ? attempt.status === 'retryRequested' : status === 'pending';
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      retryCount += 1;
      resumeUploads();
    }, Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
  }

  async function uploadItem(mediaId: string): Promise<void> {
    const controller = new AbortController();
    activeUpload = { mediaId, controller };
    setAttempt(mediaId, { status: 'uploading', fraction: 0 });
    try {
      const body = await sendFile(mediaId, {
        signal: controller.signal,
        onProgress(fraction) {
          if (activeUpload?.controller === controller) {
            setAttempt(mediaId, { status: 'uploading', fraction });
          }
        },
      });
      // Only the item is an acknowledgement: a captive portal's page also has status 200.
      mediaItemSchema.parse(JSON.parse(body));
      retryCount = 0;
      setAttempt(mediaId, { status: 'uploaded' });
    } catch {
      if (controller.signal.aborted) {
        setAttempts(omit(attempts, [mediaId]));
      } else {
        setAttempt(mediaId, { status: 'failed' });
        scheduleRetry();
      }
    }
    activeUpload = null;
    onUploadEnd();
    updateUploads();
  }

  /** Starts the next upload, or cancels one that is no longer allowed. Call it when an input changes. */
  function updateUploads(): void {
    const items = !isStopped && canUpload() ? listItems() : [];
    if (activeUpload) {
      const { mediaId, controller } = activeUpload;
      if (!items.some(item => item.id === mediaId)) {
        controller.abort();
      }
      return;
    }

    // The record's status now takes precedence, so an item that a restored server lacks is sent again.
    const confirmedIds = items
      .filter(item => item.status === 'uploaded' && attempts[item.id])
      .map(item => item.id);
    if (confirmedIds.length > 0) {
      setAttempts(omit(attempts, confirmedIds));
    }

    // Photos sort before videos, which can take minutes.
    const [nextItem] = sortBy(items.filter(isDue), ['kind', 'createdAt']);
    if (nextItem) {
      uploadItem(nextItem.id);
    }
  }

  /** Makes the interrupted uploads due again. */
  function resumeUploads(): void {
    clearTimeout(retryTimer);
    setAttempts(omitBy(attempts, attempt => attempt?.status === 'failed'));
    updateUploads();
  }

  function retryUpload(mediaId: string): void {
    setAttempt(mediaId, { status: 'retryRequested' });
    updateUploads();
  }

  function stopUploads(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    updateUploads();
  }

  return { updateUploads, resumeUploads, retryUpload, stopUploads };
}

export type Uploader = ReturnType<typeof createUploader>;

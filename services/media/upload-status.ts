import type { MediaItem } from '@sumbi/models/records';
import type { UploadAttempt } from './uploader';

export type UploadStatus =
  | 'pending'
  | 'waitingForWifi'
  | 'onOtherPhone'
  | 'uploading'
  | 'uploaded'
  /** The transfer failed. It is retried automatically. */
  | 'failed'
  /** The server refused the content. */
  | 'rejected'
  /** The account's storage is full. */
  | 'overQuota';

export function getUploadStatus(
  item: MediaItem,
  {
    attempt,
    hasLocalFile,
    isWaitingForWifi,
  }: {
    attempt: UploadAttempt | undefined;
    hasLocalFile: boolean;
    isWaitingForWifi: boolean;
  },
): UploadStatus {
  if (item.status === 'uploaded' || attempt?.status === 'uploaded') {
    return 'uploaded';
  }
  if (!hasLocalFile) {
    return 'onOtherPhone';
  }
  if (attempt?.status === 'uploading') {
    return 'uploading';
  }
  if (item.status !== 'pending' && attempt?.status !== 'retryRequested') {
    return item.status === 'overQuota' ? 'overQuota' : 'rejected';
  }
  if (attempt?.status === 'failed') {
    return 'failed';
  }
  return isWaitingForWifi ? 'waitingForWifi' : 'pending';
}

export function isUploadFailure(status: UploadStatus) {
  return status === 'failed' || status === 'rejected' || status === 'overQuota';
}

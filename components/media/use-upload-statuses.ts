import type { MediaItem } from '@sumbi/models/records';
import { useShallow } from 'zustand/react/shallow';
import { getUploadStatus, type UploadStatus } from '../../services/media';
import { useAppStore } from '../common';

/** Returns the status of each of `items`. A change of progress alone causes no render. */
export function useUploadStatuses(items: MediaItem[]): UploadStatus[] {
  const localFiles = useAppStore('media', state => state.localFiles);
  const isWifi = useAppStore('device', state => state.isWifi);
  return useAppStore(
    'uploads',
    useShallow(({ attempts, isWifiOnly }) =>
      items.map(item =>
        getUploadStatus(item, {
          attempt: attempts[item.id],
          hasLocalFile: item.id in localFiles,
          isWaitingForWifi: isWifiOnly && !isWifi,
        }),
      ),
    ),
  );
}

/** Counts the files that exist only on this phone, except those that `pendingCount` already includes. */
export function useUnsentFileCount(): number {
  const localFiles = useAppStore('media', state => state.localFiles);
  return useAppStore(
    'records',
    ({ records, pendingIds }) =>
      [...records.mediaItem.values()].filter(
        ({ id, status }) =>
          status !== 'uploaded' &&
          id in localFiles &&
          !pendingIds.mediaItem.has(id),
      ).length,
  );
}

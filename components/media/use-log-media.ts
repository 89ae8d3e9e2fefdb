import type { MediaItem } from '@sumbi/models/records';
import { groupBy, sortBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';
import type { DraftTarget } from '../../services/log-drafts';
import type { RecordMap } from '../../services/sync';
import { useAppStore } from '../common';

type MediaIndex = Record<string, MediaItem[]>;

const NO_ITEMS: MediaItem[] = [];

/** Every row of the logbook shares one index for each version of the records. */
const indexCache = new WeakMap<RecordMap<'mediaItem'>, MediaIndex>();

function getItemsByLogId(items: RecordMap<'mediaItem'>): MediaIndex {
  let index = indexCache.get(items);
  if (!index) {
    const sortedItems = sortBy([...items.values()], ['createdAt', 'id']);
    index = groupBy(sortedItems, item => item.logId);
    indexCache.set(items, index);
  }
  return index;
}

/** Returns the saved items of a log in the order in which they were added. */
export function useLogMedia(logId: string | undefined): MediaItem[] {
  const items = useAppStore('records', ({ records }) =>
    logId ? getItemsByLogId(records.mediaItem)[logId] : undefined,
  );
  return items ?? NO_ITEMS;
}

/** Returns the items that were rejected with a log. Saving its correction resubmits them. */
export function useRejectedMedia({
  logId,
  isSyncError,
}: DraftTarget): MediaItem[] {
  return useAppStore(
    'records',
    useShallow(({ syncErrors }) =>
      syncErrors
        .filter(syncError => syncError.type === 'mediaItem')
        .map(syncError => syncError.record)
        .filter(item => isSyncError && item.logId === logId),
    ),
  );
}

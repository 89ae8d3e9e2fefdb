import type { MediaItem } from '@sumbi/models/records';

/** A media item before its log is saved. */
export type DraftItem = Omit<MediaItem, 'logId' | 'status' | 'sizeBytes'>;

/** The unsaved media changes of one Log Editor. */
export interface MediaDraft {
  addedItems: DraftItem[];
  /** Saved items that the user removed. */
  removedIds: string[];
}

export const EMPTY_DRAFT: MediaDraft = { addedItems: [], removedIds: [] };

export function isDraftEmpty({ addedItems, removedIds }: MediaDraft): boolean {
  return addedItems.length === 0 && removedIds.length === 0;
}

/** Returns the items that the log has once `draft` is saved. */
export function applyDraft(
  savedItems: MediaItem[],
  { addedItems, removedIds }: MediaDraft,
): DraftItem[] {
  // An added item is also a saved one if the app was terminated during the save.
  const hiddenIds = [...removedIds, ...addedItems.map(item => item.id)];
  return [
    ...savedItems.filter(item => !hiddenIds.includes(item.id)),
    ...addedItems,
  ];
}

export function removeDraftItem(
  { addedItems, removedIds }: MediaDraft,
  mediaId: string,
): MediaDraft {
  return addedItems.some(item => item.id === mediaId)
    ? { addedItems: addedItems.filter(item => item.id !== mediaId), removedIds }
    : { addedItems, removedIds: [...removedIds, mediaId] };
}

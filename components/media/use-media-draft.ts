import { useMemo } from 'react';
import { useAppStore } from '../common';

/** Lets an editor save or discard the changes made in the `MediaField` with the same `draftKey`. */
export function useMediaDraft(draftKey: string) {
  const hasChanges = useAppStore('media', ({ drafts }) => draftKey in drafts);
  const saveDraft = useAppStore('media', state => state.saveDraft);
  const discardDraft = useAppStore('media', state => state.discardDraft);

  const actions = useMemo(
    () => ({
      saveChanges: (logId: string) => saveDraft(draftKey, logId),
      discardChanges: () => discardDraft(draftKey),
    }),
    [draftKey, saveDraft, discardDraft],
  );
  return { hasChanges, ...actions };
}

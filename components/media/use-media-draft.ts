import { useMemo } from 'react';
import { useAppStore } from '../common';

/**
 * Lets an editor save or discard the changes made in the `MediaField` with the same `draftKey`.
 * A save while `isPicking` would omit the files that the picker has yet to deliver.
 */
export function useMediaDraft(draftKey: string) {
  const hasDraft = useAppStore('media', ({ drafts }) => draftKey in drafts);
  const isPicking = useAppStore(
    'media',
    state => state.pickingDraftKey === draftKey,
  );
  const saveDraft = useAppStore('media', state => state.saveDraft);
  const discardDraft = useAppStore('media', state => state.discardDraft);

  const actions = useMemo(
    () => ({
      saveChanges: (logId: string) => saveDraft(draftKey, logId),
      discardChanges: () => discardDraft(draftKey),
    }),
    [draftKey, saveDraft, discardDraft],
  );
  return { hasChanges: hasDraft || isPicking, isPicking, ...actions };
}

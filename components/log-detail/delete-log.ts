import { getDraftKey, removeLogDraft } from '../../services/log-drafts';
import type { Stores } from '../../stores';

/** Also discards an unfinished edit of the log, and with it the files attached to that edit. */
export function deleteLog(stores: Stores, logId: string): void {
  stores.records.getState().deleteRecord('diveLog', logId);
  stores.media.getState().discardDraft(getDraftKey({ logId }));
  const { ownerStorage } = stores.account.getState();
  if (ownerStorage) {
    removeLogDraft(ownerStorage, { logId });
  }
}

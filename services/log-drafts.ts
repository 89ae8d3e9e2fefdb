import type { LogDraft } from '@sumbi/models/logbook';
import type { LocalStorage } from './local-storage';

const KEY_PREFIX = 'logDrafts/';

/** What an editor edits: a new log, the log `logId`, or that log's rejected version. */
export interface DraftTarget {
  logId?: string;
  isSyncError?: boolean;
}

interface StoredDraft {
  target: DraftTarget;
  draft: LogDraft;
}

/** Each target has at most one draft. */
export function getDraftKey({ logId = 'new', isSyncError }: DraftTarget) {
  return isSyncError ? `${logId}-rejected` : logId;
}

export function readLogDraft(
  storage: LocalStorage,
  target: DraftTarget,
): LogDraft | undefined {
  return storage.readValue<StoredDraft>(KEY_PREFIX + getDraftKey(target))
    ?.draft;
}

export function writeLogDraft(
  storage: LocalStorage,
  target: DraftTarget,
  draft: LogDraft,
): void {
  storage.writeValue(KEY_PREFIX + getDraftKey(target), { target, draft });
}

export function removeLogDraft(
  storage: LocalStorage,
  target: DraftTarget,
): void {
  storage.removeValue(KEY_PREFIX + getDraftKey(target));
}

export function listDraftTargets(storage: LocalStorage): DraftTarget[] {
  return storage
    .listKeys(KEY_PREFIX)
    .flatMap(key => storage.readValue<StoredDraft>(key)?.target ?? []);
}

import { isSavedLog, type LogFormSource } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import type { DraftTarget } from '../../services/log-drafts';
import type { RecordsState } from '../../stores/records-store';
import { findSyncError } from './editor-sources';

/** Returns the id of the saved log, which is new if a rejected edit's log had been deleted. */
export function saveLog(
  state: RecordsState,
  target: DraftTarget,
  source: LogFormSource,
  log: DiveLog,
): string {
  const syncError = findSyncError(state, target);
  if (syncError) {
    return state.resubmitSyncError(syncError, log);
  }
  const currentLog = state.records.diveLog.get(log.id);
  if (currentLog) {
    // A new log already exists if an earlier attempt failed to save its media.
    state.patchRecord('diveLog', isSavedLog(source) ? source : currentLog, log);
    return log.id;
  }
  // The server never accepts the id of a deleted log again.
  const id = isSavedLog(source) ? undefined : log.id;
  return state.saveRecord('diveLog', { ...log, id }).id;
}

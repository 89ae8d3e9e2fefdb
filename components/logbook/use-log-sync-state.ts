import { useAppStore } from '../common';

export function useLogSyncState(logId: string) {
  return useAppStore('records', ({ syncErrors, pendingIds }) => {
    if (syncErrors.some(({ recordId }) => recordId === logId)) {
      return 'rejected';
    }
    return pendingIds.diveLog.has(logId) ? 'pending' : 'synced';
  });
}

import type { SyncError } from './sync-errors';

export interface SyncErrorResolution {
  cause:
    | 'futureDate'
    | 'invalid'
    | 'deleted'
    | 'logDeleted'
    | 'notInCatalog'
    | 'accountLimit'
    | 'mediaLimit';
  /** What the user can do besides discarding the change. Null if no resubmission can succeed. */
  action: 'correct' | 'saveAsNew' | 'retry' | null;
}

export function getSyncErrorResolution({
  type,
  code,
  fields,
}: SyncError): SyncErrorResolution {
  const hasEditor = type === 'diveLog' || type === 'mySpot';
  const isMedia = type === 'mediaItem';
  switch (code) {
    case 'recordDeleted':
    case 'notFound':
      if (hasEditor) {
        return { cause: 'deleted', action: 'saveAsNew' };
      }
      return { cause: isMedia ? 'logDeleted' : 'notInCatalog', action: null };
    case 'limitExceeded':
      return {
        cause: isMedia ? 'mediaLimit' : 'accountLimit',
        action: 'retry',
      };
    default:
      return {
        cause: fields.dateTime === 'futureDate' ? 'futureDate' : 'invalid',
        action: hasEditor ? 'correct' : 'retry',
      };
  }
}

/** Omits the media items of a rejected log, which are resubmitted or discarded with it. */
export function omitDependentErrors(
  syncErrors: readonly SyncError[],
): SyncError[] {
  const rejectedIds = new Set(syncErrors.map(({ recordId }) => recordId));
  return syncErrors.filter(
    ({ type, record }) =>
      type !== 'mediaItem' || !rejectedIds.has(record.logId),
  );
}

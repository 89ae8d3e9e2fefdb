import {
  createLogDefaults,
  type DiveSpot,
  type LogFormSource,
} from '@sumbi/models/logbook';
import type { DraftTarget } from '../../services/log-drafts';
import type { SyncError } from '../../services/sync';
import type { Stores } from '../../stores';
import { selectNumberedDives } from '../../stores/numbered-dives';
import type { RecordsState } from '../../stores/records-store';

export function findSpot(stores: Stores, spotId: string): DiveSpot | undefined {
  return (
    stores.catalog.getState().spotsById.get(spotId) ??
    stores.records.getState().records.mySpot.get(spotId)
  );
}

/** Undefined unless `target` is a rejected log. */
export function findSyncError(
  { syncErrors }: RecordsState,
  target: DraftTarget,
): SyncError<'diveLog'> | undefined {
  return syncErrors
    .filter(syncError => syncError.type === 'diveLog')
    .find(({ recordId }) => target.isSyncError && recordId === target.logId);
}

export function getDefaultsContext(stores: Stores) {
  return {
    dives: selectNumberedDives(stores.records.getState()),
    spotsById: stores.catalog.getState().spotsById,
    now: new Date(),
  };
}

/** Undefined if the log to edit no longer exists. */
export function loadFormSource(
  stores: Stores,
  { spotId, ...target }: DraftTarget & { spotId?: string },
  createUuid: () => string,
): LogFormSource | undefined {
  const recordsState = stores.records.getState();
  if (target.logId !== undefined) {
    return (
      findSyncError(recordsState, target)?.record ??
      recordsState.records.diveLog.get(target.logId)
    );
  }
  return createLogDefaults(
    {
      id: createUuid(),
      spot: spotId === undefined ? undefined : findSpot(stores, spotId),
      language: stores.settings.getState().language,
    },
    getDefaultsContext(stores),
  );
}

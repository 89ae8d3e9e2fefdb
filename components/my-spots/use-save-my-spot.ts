import type { MySpot } from '@sumbi/models/records';
import type { SyncError } from '../../services/sync';
import { useStores } from '../common';

/** What the editor was opened for. `spot` has its initial values. */
export type EditorTarget =
  | { mode: 'create' | 'edit'; spot: MySpot }
  | { mode: 'correct'; spot: MySpot; syncError: SyncError<'mySpot'> };

/** Returns a function that saves the edited spot and, like every write, throws on failure. */
export function useSaveMySpot(target: EditorTarget): (spot: MySpot) => void {
  const recordsStore = useStores().records;

  function writeSpot(spot: MySpot): void {
    const { saveRecord, patchRecord, resubmitSyncError } =
      recordsStore.getState();
    if (target.mode === 'correct') {
      resubmitSyncError(target.syncError, spot);
    } else if (target.mode === 'edit') {
      patchRecord('mySpot', target.spot, spot);
    } else {
      saveRecord('mySpot', spot);
    }
  }

  /** A log has its own copy of the spot's name and country, and the statistics count that copy. */
  function updateLogs({ id, name, countryCode }: MySpot): void {
    const { records, patchRecords } = recordsStore.getState();
    const changes = {
      ...(name !== target.spot.name && { spotName: name }),
      ...(countryCode !== target.spot.countryCode && { countryCode }),
    };
    const logs = [...records.diveLog.values()].filter(log => log.spotId === id);
    patchRecords('diveLog', logs, changes);
  }

  return function saveSpot(spot) {
    writeSpot(spot);
    updateLogs(spot);
  };
}

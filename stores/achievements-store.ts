import {
  computeMetricValues,
  isUnlockDue,
  listAchievementProgress,
  type AchievementProgress,
} from '@sumbi/models/achievements';
import type { RecordType } from '@sumbi/models/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices, Unsubscribe } from '../services/device-services';
import type { CatalogState } from './catalog-store';
import { selectCollection } from './collection';
import { selectNumberedDives } from './numbered-dives';
import type { RecordsState, RecordsStore } from './records-store';

/** The record types from which the metrics are computed. */
const SOURCE_TYPES = ['diveLog', 'seenSpecies', 'review', 'mySpot'] as const;

export interface AchievementsState {
  /** Every achievement, ordered by metric and threshold. */
  progressList: AchievementProgress[];
  /** The ids of the unlocks that the toast shows. */
  announcedIds: string[];
  dismissAnnouncement(): void;
  /** Saves the due unlocks now and after every change, until the returned function is called. */
  startUnlocking(): Unsubscribe;
  /** For a long series of saves. The returned function resumes, and announces their unlocks together. */
  pauseUnlocking(): () => void;
}

/** False on a phone that only received the records: the phone that saved them announces their unlocks. */
function hasLocalChanges({ pendingIds }: RecordsState): boolean {
  return SOURCE_TYPES.some(type => pendingIds[type].size > 0);
}

/** Saving a rejected unlock again would repeat the rejection without end. */
function isRejected({ syncErrors }: RecordsState, id: string): boolean {
  return syncErrors.some(
    ({ type, recordId }) => type === 'achievementUnlock' && recordId === id,
  );
}

export function createAchievementsStore({
  recordsStore,
  catalogStore,
  deviceServices: { triggerSuccessHaptic, reportError },
}: {
  recordsStore: RecordsStore;
  catalogStore: StoreApi<CatalogState>;
  deviceServices: Pick<DeviceServices, 'triggerSuccessHaptic' | 'reportError'>;
}) {
  let isPaused = false;

  const store = createStore<AchievementsState>()(() => ({
    progressList: computeProgress(),
    announcedIds: [],
    dismissAnnouncement,
    startUnlocking,
    pauseUnlocking,
  }));

  function computeProgress(): AchievementProgress[] {
    const state = recordsStore.getState();
    const { achievements, speciesById } = catalogStore.getState();
    const values = computeMetricValues(selectNumberedDives(state), {
      species: selectCollection(state, speciesById).size,
      reviews: state.records.review.size,
      mySpots: state.records.mySpot.size,
    });
    return listAchievementProgress(
      achievements,
      values,
      state.records.achievementUnlock,
    );
  }

  function updateProgress(): void {
    store.setState({ progressList: computeProgress() });
  }

  function dismissAnnouncement(): void {
    store.setState({ announcedIds: [] });
  }

  /** Unlocks that follow while the toast is open join it. */
  function announceUnlocks(ids: string[]): void {
    if (ids.length === 0) {
      return;
    }
    const { announcedIds } = store.getState();
    store.setState({ announcedIds: [...announcedIds, ...ids] });
    if (announcedIds.length === 0) {
      triggerSuccessHaptic();
    }
  }

  /** Returns the ids of the achievements that it unlocked. */
  function saveDueUnlocks(): string[] {
    const state = recordsStore.getState();
    const dueIds = store
      .getState()
      .progressList.filter(isUnlockDue)
      .map(({ achievement }) => achievement.id)
      .filter(id => !isRejected(state, id));
    // Until a pull completes, the phone can lack unlocks that the server has.
    if (isPaused || dueIds.length === 0 || state.lastSyncedAt === null) {
      return [];
    }
    try {
      state.saveRecords(
        'achievementUnlock',
        dueIds.map(achievementId => ({ achievementId })),
      );
      return dueIds;
    } catch (error) {
      // The save that triggered this one succeeded, so it must not throw. The next change retries.
      reportError(error);
      return [];
    }
  }

  function handleChange(): void {
    const unlockedIds = saveDueUnlocks();
    if (hasLocalChanges(recordsStore.getState())) {
      announceUnlocks(unlockedIds);
    }
  }

  function startUnlocking(): Unsubscribe {
    handleChange();
    const stopFunctions = [
      recordsStore.subscribe(handleChange),
      catalogStore.subscribe(handleChange),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  function pauseUnlocking(): () => void {
    isPaused = true;
    return () => {
      isPaused = false;
      announceUnlocks(saveDueUnlocks());
    };
  }

  // These listeners subscribe first, so `saveDueUnlocks` reads current progress.
  catalogStore.subscribe(updateProgress);
  recordsStore.subscribe(({ records, profile }, previous) => {
    const hasChanged = (type: RecordType) =>
      records[type] !== previous.records[type];
    if (SOURCE_TYPES.some(hasChanged) || hasChanged('achievementUnlock')) {
      updateProgress();
    }
    if (profile?.id !== previous.profile?.id) {
      dismissAnnouncement();
    }
  });
  return store;
}

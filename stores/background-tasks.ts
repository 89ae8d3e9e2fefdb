import { MINUTE_MS } from '@sumbi/models/time';
import { RequestError } from '../services/api-client';
import type { DeviceServices } from '../services/device-services';
import type { Stores } from '.';
import { prefetchFavoriteConditions } from './favorite-conditions';
import type { RecordsState } from './records-store';

const CLOCK_INTERVAL_MS = 60_000;
const CONDITIONS_INTERVAL_MS = 5 * MINUTE_MS;

/** Refreshes the stores at launch, on foreground and on reconnect. Returns a function that stops. */
export function startBackgroundTasks(
  stores: Stores,
  deviceServices: DeviceServices,
): () => void {
  /** A failed request is expected offline: screens keep their stored data until the next refresh. */
  function runTask(task: Promise<unknown>): void {
    task.catch(error => {
      if (!(error instanceof RequestError)) {
        deviceServices.reportError(error);
      }
    });
  }

  function updateClock(): void {
    stores.device.setState({ nowMs: Date.now() });
  }

  function refreshConditions(): void {
    runTask(stores.conditions.getState().refreshSummaries());
  }

  function refreshStores(): void {
    updateClock();
    refreshConditions();
    runTask(stores.records.getState().syncRecords());
    runTask(stores.account.getState().checkAccountDeletion());
    runTask(stores.catalog.getState().refreshCatalog());
    runTask(stores.location.getState().refreshPosition());
    runTask(stores.ratings.getState().refreshRatings());
    runTask(prefetchFavoriteConditions(stores));
  }

  function handleRecordsChange(
    { records, pendingIds }: RecordsState,
    previous: RecordsState,
  ): void {
    if (records.favorite !== previous.records.favorite) {
      runTask(prefetchFavoriteConditions(stores));
    }
    // A review that has synced changes its spot's rating.
    for (const spotId of previous.pendingIds.review) {
      if (!pendingIds.review.has(spotId)) {
        runTask(stores.reviews.getState().refreshReviews(spotId));
      }
    }
  }

  runTask(stores.account.getState().restoreSession());
  refreshStores();
  const timers = [
    setInterval(updateClock, CLOCK_INTERVAL_MS),
    setInterval(refreshConditions, CONDITIONS_INTERVAL_MS),
  ];
  const stopFunctions = [
    () => timers.forEach(clearInterval),
    stores.records.subscribe(handleRecordsChange),
    stores.records.getState().startSync(),
    stores.media.getState().startFileTracking(),
    stores.uploads.getState().startUploads(),
    stores.achievements.getState().startUnlocking(),
    deviceServices.subscribeToForeground(refreshStores),
    deviceServices.subscribeToNetwork(network => {
      const hasReconnected =
        network.isOnline && !stores.device.getState().isOnline;
      stores.device.setState(network);
      if (hasReconnected) {
        refreshStores();
      }
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}

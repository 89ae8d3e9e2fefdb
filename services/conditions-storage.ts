import type { Conditions, ConditionsList } from '@sumbi/models/conditions';
import { openBoundedCache } from './bounded-cache';
import type { LocalStorage } from './local-storage';

/** One spot's details take about 30 KB. */
export const MAX_STORED_DETAILS_COUNT = 60;

const LIST_KEY = 'conditions/list';

/** Keeps the summaries of all spots, and the details of the most recently fetched ones. */
export function createConditionsStorage(storage: LocalStorage) {
  const detailsCache = openBoundedCache<Conditions>(storage, {
    keyPrefix: 'conditions/details',
    maxEntryCount: MAX_STORED_DETAILS_COUNT,
  });

  return {
    readList: () => storage.readValue<ConditionsList>(LIST_KEY),
    writeList: (list: ConditionsList) => storage.writeValue(LIST_KEY, list),
    hasDetails: detailsCache.hasEntry,
    readDetails: detailsCache.readEntry,
    writeDetails: (details: Conditions) =>
      detailsCache.writeEntry(details.spotId, details),
  };
}

import type { Conditions, ConditionsList } from '@sumbi/models/conditions';
import { without } from 'es-toolkit';
import type { LocalStorage } from './local-storage';

/** One spot's details take about 30 KB. */
export const MAX_STORED_DETAILS_COUNT = 60;

const LIST_KEY = 'conditions/list';
const DETAILS_INDEX_KEY = 'conditions/detailsIndex';

function getDetailsKey(spotId: string): string {
  return `conditions/details/${spotId}`;
}

/** Keeps the summaries of all spots, and the details of the most recently fetched ones. */
export function createConditionsStorage(localStorage: LocalStorage) {
  /** The spots whose details are stored, most recently written first. */
  let spotIds = localStorage.readValue<string[]>(DETAILS_INDEX_KEY) ?? [];

  return {
    readList: () => localStorage.readValue<ConditionsList>(LIST_KEY),
    writeList: (list: ConditionsList) =>
      localStorage.writeValue(LIST_KEY, list),
    hasDetails: (spotId: string) => spotIds.includes(spotId),
    readDetails: (spotId: string) =>
      localStorage.readValue<Conditions>(getDetailsKey(spotId)),

    writeDetails(details: Conditions): void {
      spotIds = [details.spotId, ...without(spotIds, details.spotId)];
      for (const evictedId of spotIds.splice(MAX_STORED_DETAILS_COUNT)) {
        localStorage.removeValue(getDetailsKey(evictedId));
      }
      localStorage.writeValue(DETAILS_INDEX_KEY, spotIds);
      localStorage.writeValue(getDetailsKey(details.spotId), details);
    },
  };
}

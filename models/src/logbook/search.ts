import type { DiveLog } from '../records';
import { createSearchIndex, rankMatches, type SearchIndex } from '../search';
import type { NumberedDive } from './numbering';

/**
 * Creates a function that keeps the dives matching a query, in their order. It searches
 * `listSpotTexts`, the buddy, notes, suit and gear. "48" and "#48" also find dive number 48.
 */
export function createDiveSearch(
  listSpotTexts: (log: DiveLog) => (string | null)[],
) {
  // Indexing is the slow step, so each log is indexed once, by the first search that needs it.
  const entriesByLog = new WeakMap<DiveLog, SearchIndex<DiveLog>[number]>();

  function getIndexEntry({ log }: NumberedDive) {
    let entry = entriesByLog.get(log);
    if (!entry) {
      entry = createSearchIndex([log], () => [
        [...listSpotTexts(log), log.buddy, log.notes, log.suit, log.gear],
      ])[0]!;
      entriesByLog.set(log, entry);
    }
    return entry;
  }

  return function searchDives(
    dives: readonly NumberedDive[],
    query: string,
  ): readonly NumberedDive[] {
    const trimmedQuery = query.trim();
    if (trimmedQuery === '') {
      return dives;
    }
    const queriedNumber = Number(trimmedQuery.replace(/^#/, ''));
    const matches = rankMatches(dives.map(getIndexEntry), trimmedQuery);
    return dives.filter(
      ({ log, diveNumber }) => matches.has(log) || diveNumber === queriedNumber,
    );
  };
}

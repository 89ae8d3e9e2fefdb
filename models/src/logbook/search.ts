import { memoize } from 'es-toolkit';
import type { Spot } from '../catalog';
import type { LocalizedText } from '../language';
import type { DiveLog } from '../records';
import { createSearchIndex, rankMatches } from '../search';
import type { NumberedDive } from './numbering';

/**
 * Creates a function that keeps the dives matching a query, in their order. It searches the
 * spot, region and country in every language, and the buddy, notes, suit and gear.
 * "48" and "#48" also find dive number 48.
 */
export function createDiveSearch(
  spotsById: ReadonlyMap<string, Pick<Spot, 'name' | 'regionName' | 'aliases'>>,
  countryNames: Record<string, LocalizedText>,
) {
  // Indexing is the slow step, so each log is indexed once.
  const getLogIndex = memoize((log: DiveLog) => {
    const { name, regionName, aliases = [] } = spotsById.get(log.spotId) ?? {};
    const translations = [
      name,
      regionName,
      countryNames[log.countryCode ?? ''],
    ].flatMap(text => Object.values(text ?? {}));
    const { spotName, buddy, notes, suit, gear } = log;
    return createSearchIndex([log], () => [
      [spotName, ...aliases, ...translations, buddy, notes, suit, gear],
    ]);
  });

  return function searchDives(
    dives: readonly NumberedDive[],
    query: string,
  ): readonly NumberedDive[] {
    const trimmedQuery = query.trim();
    if (trimmedQuery === '') {
      return dives;
    }
    const queriedNumber = Number(trimmedQuery.replace(/^#/, ''));
    const matches = rankMatches(
      dives.flatMap(({ log }) => getLogIndex(log)),
      trimmedQuery,
    );
    return dives.filter(
      ({ log, diveNumber }) => diveNumber === queriedNumber || matches.has(log),
    );
  };
}

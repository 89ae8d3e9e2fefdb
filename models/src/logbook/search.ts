import { chunk, memoize } from 'es-toolkit';
import type { Species, Spot } from '../catalog';
import type { LocalizedText } from '../language';
import type { DiveLog } from '../records';
import { createQueryPredicate, createSearchText } from '../search';
import { parseCount } from '../units';
import type { NumberedDive } from './numbering';

/** Small enough for a batch to fit in one frame without a JIT compiler. */
const INDEX_BATCH_SIZE = 100;

interface SearchCatalog {
  spotsById: ReadonlyMap<string, Pick<Spot, 'name' | 'regionName' | 'aliases'>>;
  speciesById: ReadonlyMap<string, Pick<Species, 'names'>>;
}

/**
 * Creates an index of the spot, region, country and species in every language, and of
 * the buddy, notes, suit and gear.
 */
export function createDiveSearch(
  { spotsById, speciesById }: SearchCatalog,
  countryNames: Record<string, LocalizedText>,
) {
  // Normalizing is the slow step, so each spot, species and log is normalized once.
  const getSpotText = memoize(
    ({ spotId, spotName, countryCode }: DiveLog) => {
      const { name, regionName, aliases = [] } = spotsById.get(spotId) ?? {};
      const translations = [
        name,
        regionName,
        countryNames[countryCode ?? ''],
      ].flatMap(text => Object.values(text ?? {}));
      return createSearchText([spotName, ...aliases, ...translations]);
    },
    { getCacheKey: log => `${log.spotId} ${log.countryCode} ${log.spotName}` },
  );
  const getSpeciesText = memoize((speciesId: string) =>
    createSearchText(Object.values(speciesById.get(speciesId)?.names ?? {})),
  );
  const textsByLog = new WeakMap<DiveLog, string>();

  function getLogText(log: DiveLog): string {
    let text = textsByLog.get(log);
    if (text === undefined) {
      const { buddy, notes, suit, gear } = log;
      text = [
        getSpotText(log),
        ...log.speciesIds.map(getSpeciesText),
        createSearchText([buddy, notes, suit, gear]),
      ].join('');
      textsByLog.set(log, text);
    }
    return text;
  }

  return {
    /** Each task indexes one batch. `searchDives` indexes any dive whose task has not run. */
    listIndexingTasks(dives: readonly NumberedDive[]): (() => void)[] {
      const unindexedDives = dives.filter(({ log }) => !textsByLog.has(log));
      return chunk(unindexedDives, INDEX_BATCH_SIZE).map(
        batch => () => batch.forEach(({ log }) => getLogText(log)),
      );
    },

    /** Keeps the dives that match `query`, in their order. "48" and "#48" also find dive number 48. */
    searchDives(
      dives: readonly NumberedDive[],
      query: string,
    ): readonly NumberedDive[] {
      const trimmedQuery = query.trim();
      if (trimmedQuery === '') {
        return dives;
      }
      const queriedNumber = parseCount(trimmedQuery.replace(/^[#＃]/, ''));
      const hasTerms = createQueryPredicate(trimmedQuery, 'anywhere');
      return dives.filter(
        ({ log, diveNumber }) =>
          diveNumber === queriedNumber || hasTerms(getLogText(log)),
      );
    },
  };
}

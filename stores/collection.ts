import { buildCollection, type Collection } from '@sumbi/models/collection';
import type { RecordMap } from '../services/sync';
import type { CatalogState } from './catalog-store';
import { selectNumberedDives } from './numbered-dives';
import type { RecordsState } from './records-store';

type SpeciesById = CatalogState['speciesById'];

const resultsByLogs = new WeakMap<
  RecordMap<'diveLog'>,
  {
    marks: RecordMap<'seenSpecies'>;
    speciesById: SpeciesById;
    collection: Collection;
  }
>();

/** Every caller gets the same map until a log, a mark or `speciesById` changes. */
export function selectCollection(
  state: RecordsState,
  speciesById: SpeciesById,
): Collection {
  const { diveLog: logs, seenSpecies: marks } = state.records;
  const result = resultsByLogs.get(logs);
  if (result?.marks === marks && result.speciesById === speciesById) {
    return result.collection;
  }
  const collection = buildCollection(
    selectNumberedDives(state).map(dive => dive.log),
    marks.values(),
    speciesById,
  );
  resultsByLogs.set(logs, { marks, speciesById, collection });
  return collection;
}

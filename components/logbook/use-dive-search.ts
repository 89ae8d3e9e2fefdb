import { createDiveSearch, type NumberedDive } from '@sumbi/models/logbook';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { COUNTRY_NAMES } from '../../services/country-names';
import type { CatalogState } from '../../stores/catalog-store';
import { useAppStore } from '../common';
import { useNumberedDives } from './use-numbered-dives';

/** All screens share one index for each version of the catalogue. */
const getDiveSearch = memoize((spotsById: CatalogState['spotsById']) =>
  createDiveSearch(spotsById, COUNTRY_NAMES),
);

/** The dives that match `query`, from oldest to newest. */
export function useDiveSearch(query: string): readonly NumberedDive[] {
  const dives = useNumberedDives();
  const searchDives = useAppStore('catalog', state =>
    getDiveSearch(state.spotsById),
  );
  return useMemo(() => searchDives(dives, query), [searchDives, dives, query]);
}

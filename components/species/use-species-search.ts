import type { Species } from '@sumbi/models/catalog';
import { createSpeciesSearchIndex } from '@sumbi/models/collection';
import { searchItems } from '@sumbi/models/search';
import { useMemo } from 'react';

/** Returns the matches of `query`, best first. Equal matches, and a blank query, keep the order of `species`. */
export function useSpeciesSearch(
  species: readonly Species[],
  query: string,
): Species[] {
  const index = useMemo(() => createSpeciesSearchIndex(species), [species]);
  return useMemo(() => searchItems(index, query), [index, query]);
}

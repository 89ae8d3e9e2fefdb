import type { Species } from '../catalog';
import { createSearchIndex, type SearchIndex } from '../search';

export function createSpeciesSearchIndex(
  species: readonly Species[],
): SearchIndex<Species> {
  return createSearchIndex(species, ({ names, aliases, scientificName }) => [
    Object.values(names),
    [scientificName, ...aliases],
  ]);
}

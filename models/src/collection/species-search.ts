import type { Species, SpeciesCategory } from '../catalog';
import { createSearchIndex, type SearchIndex } from '../search';

export function createSpeciesSearchIndex(
  species: readonly Species[],
): SearchIndex<Species> {
  return createSearchIndex(species, ({ names, aliases, scientificName }) => [
    Object.values(names),
    [scientificName, ...aliases],
  ]);
}

/** A null `category` keeps every species. */
export function filterByCategory(
  species: readonly Species[],
  category: SpeciesCategory | null,
): Species[] {
  return species.filter(
    item => category === null || item.category === category,
  );
}

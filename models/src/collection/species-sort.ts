import { countBy, identity } from 'es-toolkit';
import type { Species, Spot } from '../catalog';
import { localizeText, type Language } from '../language';

export const SPECIES_SORTS = ['spotCount', 'name', 'size'] as const;
export type SpeciesSort = (typeof SPECIES_SORTS)[number];

/** `spotCount` and `size` sort in descending order, and their ties by name. */
export function sortSpecies(
  species: readonly Species[],
  sort: SpeciesSort,
  { spots, language }: { spots: readonly Spot[]; language: Language },
): Species[] {
  const { compare } = new Intl.Collator(language);
  const speciesByName = [...species].sort((a, b) =>
    compare(localizeText(a.names, language), localizeText(b.names, language)),
  );
  switch (sort) {
    case 'name':
      return speciesByName;
    case 'size':
      return speciesByName.sort((a, b) => b.maxLengthCm - a.maxLengthCm);
    case 'spotCount': {
      const spotCounts = countBy(
        spots.flatMap(spot => spot.speciesIds),
        identity,
      );
      return speciesByName.sort(
        (a, b) => (spotCounts[b.id] ?? 0) - (spotCounts[a.id] ?? 0),
      );
    }
  }
}

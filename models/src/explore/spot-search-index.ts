import { countBy, memoize, uniq } from 'es-toolkit';
import { SITE_TYPES, type SiteType, type Species, type Spot } from '../catalog';
import type { LocalizedText } from '../language';
import {
  createSearchIndex,
  normalizePhrase,
  type SearchIndex,
} from '../search';
import {
  ALL_ATTRIBUTE_TERMS,
  COUNTRY_ALIASES,
  listAttributeTerms,
} from './search-terms';

/** The display names of the codes in a spot. */
interface SearchLabels {
  countryNames: Record<string, LocalizedText>;
  getSiteTypeName(siteType: SiteType): string;
}

export interface SpotSearchIndex {
  spotIndex: SearchIndex<Spot>;
  speciesIndex: SearchIndex<Species>;
  species: readonly Species[];
  spotsBySpeciesId: ReadonlyMap<string, Spot[]>;
  /** The spots of each region, country or other area, by its name as `normalizePhrase` returns it. */
  spotsByLocationName: ReadonlyMap<string, Set<Spot>>;
  /** The keys of `spotsByLocationName` that name a country. */
  countryNames: ReadonlySet<string>;
  /** The lowercase words of English species names and attributes, which a query may have in the plural. */
  singularWords: ReadonlySet<string>;
}

function groupSpotsByLocationName(
  spots: readonly Spot[],
  listLocationNames: (spot: Spot) => string[],
): Map<string, Set<Spot>> {
  const normalize = memoize(normalizePhrase);
  const spotCountsByAlias = countBy(
    spots.flatMap(spot => spot.aliases),
    alias => alias,
  );
  const spotsByName = new Map<string, Set<Spot>>();
  for (const spot of spots) {
    // An alias that several spots share names an area, such as a town, an island or a sea.
    const areas = spot.aliases.filter(alias => spotCountsByAlias[alias]! > 1);
    for (const text of [...listLocationNames(spot), ...areas]) {
      const name = normalize(text);
      spotsByName.set(name, (spotsByName.get(name) ?? new Set()).add(spot));
    }
  }
  return spotsByName;
}

function listSingularWords(species: readonly Species[]): string[] {
  const texts = [
    ...species.map(({ names }) => names.en),
    ...SITE_TYPES,
    ...ALL_ATTRIBUTE_TERMS,
  ];
  return texts.join(' ').toLowerCase().split(' ');
}

export function createSpotSearchIndex(
  spots: readonly Spot[],
  species: readonly Species[],
  { countryNames, getSiteTypeName }: SearchLabels,
): SpotSearchIndex {
  const spotsBySpeciesId = new Map(species.map(({ id }) => [id, [] as Spot[]]));
  for (const spot of spots) {
    spot.speciesIds.forEach(id => spotsBySpeciesId.get(id)?.push(spot));
  }
  const listCountryNames = (countryCode: string) => [
    ...Object.values<string>(countryNames[countryCode] ?? {}),
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ];
  const listLocationNames = ({ regionName, countryCode }: Spot) => [
    ...Object.values(regionName),
    ...listCountryNames(countryCode),
  ];
  const countryCodes = uniq(spots.map(spot => spot.countryCode));
  return {
    species,
    spotsBySpeciesId,
    spotsByLocationName: groupSpotsByLocationName(spots, listLocationNames),
    countryNames: new Set(
      countryCodes.flatMap(listCountryNames).map(normalizePhrase),
    ),
    singularWords: new Set(listSingularWords(species)),
    spotIndex: createSearchIndex(spots, spot => [
      Object.values(spot.name),
      [
        ...spot.aliases,
        ...listLocationNames(spot),
        ...spot.siteTypes.map(getSiteTypeName),
        ...listAttributeTerms(spot),
      ],
    ]),
    speciesIndex: createSearchIndex(species, ({ names, aliases }) => [
      Object.values(names),
      aliases,
    ]),
  };
}

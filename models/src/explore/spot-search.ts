import { range, uniqBy } from 'es-toolkit';
import type { SiteType, Species, Spot } from '../catalog';
import type { LocalizedText } from '../language';
import {
  createSearchIndex,
  normalizeText,
  rankMatches,
  searchItems,
  sortByRank,
  type SearchIndex,
} from '../search';
import type { SpotListing } from './listing';
import type { SpotSort } from './sort';

/** Follows the text ranks: name (0), alias, region or country (1), and inside a word (2). */
const SPECIES_RANK = 3;
/** Bounds the number of searches that a pasted paragraph causes. */
const MAX_COMBINED_WORD_COUNT = 6;

/** Everyday names that differ from the displayed ones. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Britain'],
  KR: ['Korea', '대한민국'],
  US: ['USA'],
};

/** The display names of the codes in a spot. */
interface SearchLabels {
  countryNames: Record<string, LocalizedText>;
  getSiteTypeName(siteType: SiteType): string;
}

export interface SpotSearchIndex {
  spotIndex: SearchIndex<Spot>;
  speciesIndex: SearchIndex<Species>;
  species: readonly Species[];
  /** The normalized names of the regions and countries. */
  locationNames: ReadonlySet<string>;
  spotsBySpeciesId: ReadonlyMap<string, Spot[]>;
}

export interface SpotMatches {
  ranksBySpot: Map<Spot, number>;
  /** The species through which a spot matched, where its own text did not. */
  speciesBySpot: Map<Spot, Species>;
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
  const listLocationNames = ({ regionName, countryCode }: Spot) => [
    ...Object.values(regionName),
    ...Object.values<string>(countryNames[countryCode] ?? {}),
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ];
  const regionSpots = uniqBy(spots, spot => spot.regionId);
  return {
    species,
    locationNames: new Set(
      regionSpots.flatMap(listLocationNames).map(normalizeText),
    ),
    spotsBySpeciesId,
    spotIndex: createSearchIndex(spots, spot => [
      Object.values(spot.name),
      [
        ...spot.aliases,
        ...listLocationNames(spot),
        ...spot.siteTypes.map(getSiteTypeName),
      ],
    ]),
    speciesIndex: createSearchIndex(species, ({ names, aliases }) => [
      Object.values(names),
      aliases,
    ]),
  };
}

/** A scientific name needs its whole genus, because its first syllables match too many other words. */
function findSpecies(index: SpotSearchIndex, query: string): Species[] {
  const normalizedQuery = normalizeText(query);
  const scientificPrefix = normalizedQuery.includes(' ')
    ? normalizedQuery
    : `${normalizedQuery} `;
  return [
    ...searchItems(index.speciesIndex, query),
    ...index.species.filter(({ scientificName }) =>
      scientificName.toLowerCase().startsWith(scientificPrefix),
    ),
  ];
}

function addSpeciesMatches(
  { ranksBySpot, speciesBySpot }: SpotMatches,
  species: Species,
  spots: readonly Spot[],
): void {
  for (const spot of spots) {
    if (!ranksBySpot.has(spot)) {
      ranksBySpot.set(spot, SPECIES_RANK);
      speciesBySpot.set(spot, species);
    }
  }
}

/** Lists each way to read `query` as a species and a location, in either order. */
function listCombinedQueries(query: string) {
  const words = query.trim().split(/\s+/);
  if (words.length > MAX_COMBINED_WORD_COUNT) {
    return [];
  }
  return range(1, words.length).flatMap(splitIndex => {
    const head = words.slice(0, splitIndex).join(' ');
    const tail = words.slice(splitIndex).join(' ');
    return [
      { speciesQuery: head, locationQuery: tail },
      { speciesQuery: tail, locationQuery: head },
    ];
  });
}

/** Matches a query such as "whale shark philippines". */
function matchSpeciesInLocation(
  index: SpotSearchIndex,
  query: string,
): SpotMatches {
  const matches = { ranksBySpot: new Map(), speciesBySpot: new Map() };
  for (const { speciesQuery, locationQuery } of listCombinedQueries(query)) {
    const foundSpecies = findSpecies(index, speciesQuery);
    if (foundSpecies.length > 0 && matches.ranksBySpot.size === 0) {
      const localSpots = rankMatches(index.spotIndex, locationQuery);
      for (const species of foundSpecies) {
        const spots = index.spotsBySpeciesId.get(species.id) ?? [];
        addSpeciesMatches(
          matches,
          species,
          spots.filter(spot => localSpots.has(spot)),
        );
      }
    }
  }
  return matches;
}

/** Finds spots by name, alias, region, country, site type or species. */
export function matchSpots(index: SpotSearchIndex, query: string): SpotMatches {
  // "oman" means neither Tioman nor every spot with an Oman butterflyfish.
  if (index.locationNames.has(normalizeText(query))) {
    return {
      ranksBySpot: rankMatches(index.spotIndex, query, 'wholeWord'),
      speciesBySpot: new Map(),
    };
  }
  const matches = {
    ranksBySpot: rankMatches(index.spotIndex, query),
    speciesBySpot: new Map(),
  };
  // A lone letter occurs in most species names. A lone Chinese character is a word.
  const foundSpecies = /^[a-zㄱ-ㅎ]$/i.test(query)
    ? []
    : findSpecies(index, query);
  for (const species of foundSpecies) {
    const spots = index.spotsBySpeciesId.get(species.id) ?? [];
    addSpeciesMatches(matches, species, spots);
  }
  return matches.ranksBySpot.size > 0
    ? matches
    : matchSpeciesInLocation(index, query);
}

/** Keeps the listings that matched, in their order unless `sort` is `relevance`. */
export function selectMatches(
  listings: readonly SpotListing[],
  { ranksBySpot }: SpotMatches,
  sort: SpotSort,
): SpotListing[] {
  return sort === 'relevance'
    ? sortByRank(listings, ({ spot }) => ranksBySpot.get(spot))
    : listings.filter(({ spot }) => ranksBySpot.has(spot));
}

import { range } from 'es-toolkit';
import type { Species, Spot } from '../catalog';
import {
  normalizePhrase,
  normalizeText,
  rankMatches,
  searchItems,
  sortByRank,
} from '../search';
import type { SpotListing } from './listing';
import { removeStopWords } from './search-terms';
import type { SpotSort } from './sort';
import type { SpotSearchIndex } from './spot-search-index';

/** Follows the text ranks: name (0), other text (1), and inside a word (2). */
const SPECIES_RANK = 3;

// These limits bound the work that a pasted paragraph causes.
const MAX_COMBINED_WORD_COUNT = 6;
const MAX_LOCATION_PREFIX_LENGTH = 8;

export interface SpotMatches {
  ranksBySpot: Map<Spot, number>;
  /** The species through which a spot matched, where its own text did not. */
  speciesBySpot: Map<Spot, Species>;
}

/** Returns the words of `query` without stop words and with known plurals in the singular. */
function listQueryWords(index: SpotSearchIndex, query: string): string[] {
  return removeStopWords(query)
    .trim()
    .split(/\s+/)
    .map(word => {
      const singular = word.toLowerCase().replace(/s$/, '');
      return index.singularWords.has(singular) ? singular : word;
    });
}

/** Splits 冲绳浮潜 into 冲绳 and 浮潜. Returns null for a Latin word, or if no location name starts like `word`. */
function splitLocationPrefix(
  index: SpotSearchIndex,
  word: string,
): string[] | null {
  if (/^[a-z]/i.test(word)) {
    return null;
  }
  const locationNames = [...index.spotsByLocationName.keys()];
  const maxLength = Math.min(word.length - 1, MAX_LOCATION_PREFIX_LENGTH);
  const prefixLength = range(maxLength, 1, -1).find(length => {
    const prefix = normalizePhrase(word.slice(0, length));
    return locationNames.some(name => name.startsWith(prefix));
  });
  if (prefixLength === undefined) {
    return null;
  }
  // の and で are the Japanese particles that can follow a location.
  const remainder = word.slice(prefixLength).replace(/^[ので]/, '');
  return [word.slice(0, prefixLength), remainder];
}

/**
 * Returns null unless `query` is the full name of a location. Such a query matches no species,
 * and other spots only by whole words: "bali" finds "Bali Sea" but not Balicasag.
 */
function matchLocationName(
  index: SpotSearchIndex,
  query: string,
): SpotMatches | null {
  const name = normalizePhrase(query);
  const localSpots = index.spotsByLocationName.get(name);
  if (!localSpots) {
    return null;
  }
  const ranksBySpot = new Map<Spot, number>();
  // A country matches no other spot, because 인도 (India) is also the start of 인도네시아.
  if (!index.countryNames.has(name)) {
    for (const [spot] of rankMatches(index.spotIndex, query, 'wholeWord')) {
      ranksBySpot.set(spot, 1);
    }
  }
  localSpots.forEach(spot => ranksBySpot.set(spot, 0));
  return { ranksBySpot, speciesBySpot: new Map() };
}

function findSpecies(index: SpotSearchIndex, query: string): Species[] {
  // A single letter occurs in most species names. A single Chinese character is a word.
  if (/^[a-zㄱ-ㅎ]?$/i.test(query)) {
    return [];
  }
  // A scientific name needs its whole genus, because its first syllables match too many other words.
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

interface SpeciesSearch {
  speciesQuery: string;
  /** Undefined for a worldwide search. */
  locationQuery?: string;
}

/** Adds to `matches` the spots that it lacks and that have a matching species. */
function addSpeciesMatches(
  { ranksBySpot, speciesBySpot }: SpotMatches,
  index: SpotSearchIndex,
  { speciesQuery, locationQuery }: SpeciesSearch,
): void {
  const foundSpecies = findSpecies(index, speciesQuery);
  if (foundSpecies.length === 0) {
    return;
  }
  const localSpots =
    locationQuery &&
    (matchLocationName(index, locationQuery)?.ranksBySpot ??
      rankMatches(index.spotIndex, locationQuery));
  for (const species of foundSpecies) {
    for (const spot of index.spotsBySpeciesId.get(species.id) ?? []) {
      if ((!localSpots || localSpots.has(spot)) && !ranksBySpot.has(spot)) {
        ranksBySpot.set(spot, SPECIES_RANK);
        speciesBySpot.set(spot, species);
      }
    }
  }
}

/** Lists each way to read `words` as a species and a location, such as "whale shark philippines". */
function listCombinedSearches(words: string[]): Required<SpeciesSearch>[] {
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

function matchWords(index: SpotSearchIndex, words: string[]): SpotMatches {
  const query = words.join(' ');
  const matches = {
    ranksBySpot: rankMatches(index.spotIndex, query),
    speciesBySpot: new Map(),
  };
  addSpeciesMatches(matches, index, { speciesQuery: query });
  for (const search of listCombinedSearches(words)) {
    // "manta maldives" also matches by species and location; "manta point" matches only by text.
    if (
      matches.ranksBySpot.size === 0 ||
      index.spotsByLocationName.has(normalizePhrase(search.locationQuery))
    ) {
      addSpeciesMatches(matches, index, search);
    }
  }
  return matches;
}

/** Finds spots by name, alias, region, country, attribute or species. */
export function matchSpots(index: SpotSearchIndex, query: string): SpotMatches {
  const words = listQueryWords(index, query);
  const matches =
    matchLocationName(index, words.join(' ')) ?? matchWords(index, words);
  if (matches.ranksBySpot.size > 0) {
    return matches;
  }
  const [firstWord = '', ...otherWords] = words;
  const splitWords = splitLocationPrefix(index, firstWord);
  return splitWords
    ? matchWords(index, [...splitWords, ...otherWords])
    : matches;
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

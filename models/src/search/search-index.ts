import { compact, memoize } from 'es-toolkit';
import { normalizeText } from './normalize';

// The conjoining jamo to which `normalizeText` reduces Hangul.
const CONSONANT = '[\u1100-\u1112]';
const VOWEL = '[\u1161-\u1175]';
const CONSONANTS_ONLY = new RegExp(`^${CONSONANT}+$`);

// Korean, Japanese and Chinese are typed with or without spaces, so they are indexed without.
const CJK_CHARACTER = '[\u1100-\u11ff\u3000-\u9fff]';
const SPACES_BEFORE_CJK = new RegExp(` +(?=${CJK_CHARACTER})`, 'g');
const STARTS_WITH_CJK = new RegExp(`^${CJK_CHARACTER}`);

/** Further terms, as in a pasted paragraph, are ignored. */
const MAX_TERM_COUNT = 12;

type TextGroup = readonly (string | null | undefined)[];

interface IndexEntry<Item> {
  item: Item;
  /** Element `n` joins the groups 0 to `n`. */
  cumulativeTexts: string[];
  fullText: string;
}

export type SearchIndex<Item> = readonly IndexEntry<Item>[];

/** Where a term must occur. Korean, Japanese and Chinese terms match anywhere. */
type TermPosition = 'anywhere' | 'wordStart' | 'wholeWord';

type TextPredicate = (text: string) => boolean;

/** `normalizeText` without the optional spaces of Korean, Japanese and Chinese. */
export function normalizePhrase(text: string): string {
  return normalizeText(text).replace(SPACES_BEFORE_CJK, '');
}

/** Returns the text that a query predicate tests. Such texts can be concatenated. */
export function createSearchText(
  texts: TextGroup,
  normalize = normalizePhrase,
): string {
  return ` ${compact(texts)
    .map(text => normalize(text))
    .join(' ')}`;
}

/** `getTextGroups` returns an item's texts by descending importance, such as `[names, [region]]`. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTextGroups: (item: Item) => TextGroup[],
): SearchIndex<Item> {
  // Items share many texts, such as the names of a country.
  const normalize = memoize(normalizePhrase);
  return items.map(item => {
    const cumulativeTexts: string[] = [];
    let fullText = '';
    for (const group of getTextGroups(item)) {
      fullText += createSearchText(group, normalize);
      cumulativeTexts.push(fullText);
    }
    return { item, cumulativeTexts, fullText };
  });
}

/** Matches consecutive syllables by their initial consonants: ㅁㅅ for 문섬. */
function createInitialsPredicate(initials: string): TextPredicate {
  const syllables = [...initials].map(initial => `${initial}${VOWEL}+`);
  const pattern = new RegExp(syllables.join(`${CONSONANT}*`));
  return text => pattern.test(text);
}

function createTermPredicate(
  term: string,
  position: TermPosition,
): TextPredicate {
  if (CONSONANTS_ONLY.test(term)) {
    return createInitialsPredicate(term);
  }
  if (position === 'anywhere' || STARTS_WITH_CJK.test(term)) {
    return text => text.includes(term);
  }
  const wordStart = ` ${term}`;
  if (position === 'wordStart') {
    return text => text.includes(wordStart);
  }
  // A normalized term has only letters and digits, so it needs no escaping.
  const wholeWord = new RegExp(`${wordStart}(?![a-z])`);
  return text => text.includes(wordStart) && wholeWord.test(text);
}

function combinePredicates(
  first: TextPredicate,
  second: TextPredicate,
): TextPredicate {
  return text => first(text) && second(text);
}

/** Tests whether a result of `createSearchText` contains every term of `query`. */
export function createQueryPredicate(
  query: string,
  position: TermPosition,
): TextPredicate {
  return normalizeText(query)
    .split(/ +/, MAX_TERM_COUNT)
    .map(term => createTermPredicate(term, position))
    .reduce(combinePredicates);
}

/**
 * Returns the rank of each item that contains every term of `query`, in the order of the index.
 * Lower is better: matches at the start of words rank by group, followed by matches inside words.
 * A blank query matches every item.
 */
export function rankMatches<Item>(
  index: SearchIndex<Item>,
  query: string,
  position: TermPosition = 'anywhere',
): Map<Item, number> {
  const hasTerms = createQueryPredicate(query, position);
  const hasTermsAtWordStarts = createQueryPredicate(query, 'wordStart');
  const ranksByItem = new Map<Item, number>();
  for (const { item, cumulativeTexts, fullText } of index) {
    if (hasTerms(fullText)) {
      const groupIndex = cumulativeTexts.findIndex(hasTermsAtWordStarts);
      ranksByItem.set(
        item,
        groupIndex === -1 ? cumulativeTexts.length : groupIndex,
      );
    }
  }
  return ranksByItem;
}

/** A stable sort in linear time for small integer ranks. Omits items whose rank is undefined. */
export function sortByRank<Item>(
  items: Iterable<Item>,
  getRank: (item: Item) => number | undefined,
): Item[] {
  const buckets: Item[][] = [];
  for (const item of items) {
    const rank = getRank(item);
    if (rank !== undefined) {
      (buckets[rank] ??= []).push(item);
    }
  }
  return buckets.flat();
}

/** Returns the items that match `query`, best first. Equal matches keep the order of the index. */
export function searchItems<Item>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const ranksByItem = rankMatches(index, query);
  return sortByRank(ranksByItem.keys(), item => ranksByItem.get(item));
}

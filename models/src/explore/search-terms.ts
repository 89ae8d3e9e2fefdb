import type {
  Activity,
  Difficulty,
  EntryType,
  SiteType,
  Spot,
} from '../catalog';

/** Common names that differ from the displayed ones. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Britain'],
  KR: ['Korea', '대한민국'],
  US: ['USA'],
};

type SpotAttribute = Activity | Difficulty | EntryType | SiteType;

/** The attributes that users type instead of selecting a filter, with their spellings in all languages. */
const ATTRIBUTE_TERMS: Partial<Record<SpotAttribute, string>> = {
  snorkel:
    'snorkeling snorkelling 스노클링 스노쿨링 シュノーケル シュノーケリング スノーケル スノーケリング 浮潜 浮潛',
  skin: 'skin freedive freediving 스킨 프리다이빙 スキン フリー 素潜り 自由潜 自由潛',
  beginner: 'beginner 초급 초보 初級 初心者 初级 新手',
  shore: 'shore 비치 ビーチ 岸潜 岸潛',
  liveaboard: 'liveaboard 리브어보드 クルーズ 船宿',
  wreck: 'wreck shipwreck 난파선 침선 沈船 レック 沉船',
  cave: 'cave cavern 동굴 洞窟 ケーブ 洞穴',
};

export const ALL_ATTRIBUTE_TERMS = Object.values(ATTRIBUTE_TERMS);

export function listAttributeTerms(spot: Spot): string[] {
  const { activities, difficulty, entryTypes, siteTypes } = spot;
  return [...activities, difficulty, ...entryTypes, ...siteTypes].flatMap(
    attribute => ATTRIBUTE_TERMS[attribute] ?? [],
  );
}

/** "Diving", "scuba" and "spot" in each language. 프리다이빙 is freediving. */
const STOP_WORD_PATTERNS = [
  /\b(scuba|dives?|diving|sites?|spots?|in(?= ))\b/gi,
  /(스킨)?스쿠버|(?<!프리)다이빙|포인트/g,
  /[ので]?(スキューバ|ダイビング|ポイント|スポット)/g,
  /[潜潛](水[点點]?|[点點])/g,
];

/** Removes the words that describe every spot, so that "jeju diving" finds what "jeju" finds. */
export function removeStopWords(query: string): string {
  return STOP_WORD_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    query,
  );
}

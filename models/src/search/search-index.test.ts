import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex, searchItems } from '.';

function searchTexts(texts, query) {
  return searchItems(
    createSearchIndex(texts, text => [[text]]),
    query,
  );
}

test.each([
  ['MUNSEOM', 'Munseom', 'case'],
  ['curacao', 'Curaçao', 'accents'],
  ['tromso', 'Tromsø', 'letters that do not decompose'],
  ['ｊｅｊｕ', 'Jeju', 'full-width Latin'],
  ['shaab', "Sha'ab Ali", 'apostrophes'],
  ['vatu i ra', 'Vatu-i-Ra', 'hyphens'],
  ['hole blue', 'Blue Hole', 'word order'],
  ['洞窟', '青の洞窟', 'part of a Japanese name'],
  ['けらま', 'ケラマ', 'kana type'],
  ['ｹﾗﾏ', 'ケラマ', 'half-width kana'],
  ['ｼﾞﾝﾍﾞｴ', 'ジンベエザメ', 'half-width voicing marks'],
  ['サメ', 'ジンベエザメ', 'voicing in a compound'],
  ['ラスモハメッド', 'ラス・モハメッド', 'a middle dot'],
  ['문서', '문섬', 'a syllable without its final consonant'],
  ['문ㅅ', '문섬', 'a syllable without its vowel'],
  ['젲', '제주', 'an initial that is still a final consonant'],
  ['서구', '서귀포', 'half of a compound vowel'],
  ['ㅁㅅ', '문섬', 'initial consonants'],
  ['ㅄ', '범섬', 'initials that the keyboard merged'],
  ['푸른동굴', '푸른 동굴', 'omitted Korean spacing'],
  ['고래 상어', '고래상어', 'added Korean spacing'],
  ['문섬'.normalize('NFD'), '문섬', 'decomposed Hangul'],
])('"%s" finds "%s": %s', (query, text) => {
  expect(searchTexts(['Other', text], query)).toEqual([text]);
});

test('initials do not match a final consonant', () => {
  expect(searchTexts(['범섬', '문섬'], 'ㅁㅅ')).toEqual(['문섬']);
});

test('every term must match', () => {
  expect(searchTexts(['Blue Hole', 'Blue Corner'], 'blue cor')).toEqual([
    'Blue Corner',
  ]);
});

test('a blank query returns every item in order', () => {
  expect(searchTexts(['문섬', 'Blue Hole'], '  ')).toEqual([
    '문섬',
    'Blue Hole',
  ]);
});

test('the start of a word ranks above the inside of a word', () => {
  expect(searchTexts(['Tioman', 'Oman'], 'oman')).toEqual(['Oman', 'Tioman']);
});

const siteIndex = createSearchIndex(
  [
    { name: 'Canyon', region: 'Dahab', notes: null },
    { name: 'Dahab Blue Hole', region: 'Sinai', notes: null },
  ],
  site => [[site.name], [site.region, site.notes]],
);

function searchSiteNames(query) {
  return searchItems(siteIndex, query).map(site => site.name);
}

test('an earlier text group ranks higher', () => {
  expect(searchSiteNames('dahab')).toEqual(['Dahab Blue Hole', 'Canyon']);
});

test('the terms can match different text groups', () => {
  expect(searchSiteNames('dahab canyon')).toEqual(['Canyon']);
});

test('a term does not span two Chinese texts of an item', () => {
  const index = createSearchIndex(['item'], () => [['海马', '代达罗斯']]);

  expect(searchItems(index, '马代')).toEqual([]);
});

test('a missing text is not indexed as "null"', () => {
  expect(searchSiteNames('null')).toEqual([]);
});

test('any ASCII text finds itself, including regular expression syntax', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(searchTexts([text], text)).toEqual([text]);
    }),
    { seed: 1 },
  );
});

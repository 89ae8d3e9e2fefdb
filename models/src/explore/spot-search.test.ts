import { expect, test } from 'vitest';
import { createSpotSearchIndex, matchSpots, selectMatches } from '.';
import {
  createListing,
  listSpotIds,
} from '../../../__tests__/support/spot-listings';

const SPECIES = [
  {
    id: 'manta',
    names: { en: 'Reef manta ray', ko: '암초대왕쥐가오리' },
    aliases: ['만타'],
    scientificName: 'Mobula alfredi',
  },
  {
    id: 'titan',
    names: { en: 'Titan triggerfish' },
    aliases: ['Indonesia trigger', 'Red Sea trigger'],
    scientificName: 'Balistoides viridescens',
  },
];
const COUNTRY_NAMES = {
  ID: { en: 'Indonesia' },
  PW: { en: 'Palau', ja: 'パラオ', ko: '팔라우' },
  TH: { en: 'Thailand', ja: 'タイ' },
};
const LISTINGS = [
  createListing('channel', {
    countryCode: 'PW',
    speciesIds: ['manta', 'titan'],
  }),
  createListing('manta-point', {
    countryCode: 'ID',
    regionName: { en: 'Bali' },
    speciesIds: ['manta'],
  }),
  createListing('balicasag', { countryCode: 'PH', siteTypes: ['wall'] }),
  createListing('munseom', {
    name: { en: 'Munseom', ko: '문섬' },
    aliases: ['Moon Island'],
    regionName: { en: 'Jeju', ko: '제주' },
  }),
];
const SPOTS = LISTINGS.map(listing => listing.spot);
const LABELS = {
  countryNames: COUNTRY_NAMES,
  getSiteTypeName: siteType => siteType,
};
const index = createSpotSearchIndex(SPOTS, SPECIES, LABELS);

function searchIds(query, sort = 'relevance') {
  return listSpotIds(selectMatches(LISTINGS, matchSpots(index, query), sort));
}

/** Searches a catalogue with one spot for each entry of `fieldsById`. */
function searchCatalog(fieldsById, query) {
  const listings = Object.entries(fieldsById).map(([id, fields]) =>
    createListing(id, fields),
  );
  const spots = listings.map(listing => listing.spot);
  const matches = matchSpots(
    createSpotSearchIndex(spots, SPECIES, LABELS),
    query,
  );
  return listSpotIds(selectMatches(listings, matches, 'relevance'));
}

test.each(['jeju', '제주', '문서', 'ㅁㅅ', 'moon island', 'jeju 문섬'])(
  '"%s" finds Munseom',
  query => {
    expect(searchIds(query)).toEqual(['munseom']);
  },
);

test('a country is found by its name in any language', () => {
  expect(searchIds('ぱらお')).toEqual(['channel']);
});

test.each(['만타', '쥐가오리', 'mobula', 'Mobula alf'])(
  'the species name "%s" finds the spots where it lives',
  query => {
    expect(searchIds(query)).toEqual(['channel', 'manta-point']);
  },
);

test('a country is found by its everyday name', () => {
  expect(searchIds('korea')).toEqual(['munseom']);
});

test('a site type finds the spots of that type', () => {
  expect(searchIds('wall')).toEqual(['balicasag']);
});

test('a name match ranks above a species match', () => {
  expect(searchIds('manta')).toEqual(['manta-point', 'channel']);
});

test('another sort ignores the quality of the match', () => {
  expect(searchIds('manta', 'distance')).toEqual(['channel', 'manta-point']);
});

test('only a spot that matched through a species reports that species', () => {
  expect([...matchSpots(index, 'manta').speciesBySpot]).toEqual([
    [SPOTS[0], SPECIES[0]],
  ]);
});

test('part of a genus does not match', () => {
  expect(searchIds('balist')).toEqual([]);
});

test('the full name of a region does not match longer words', () => {
  expect(searchIds('bali')).toEqual(['manta-point']);
});

test('the full name of a country does not match species', () => {
  expect(searchIds('indonesia')).toEqual(['manta-point']);
});

test.each(['manta ray palau', 'palau manta ray'])(
  '"%s" finds a species in a country',
  query => {
    expect(searchIds(query)).toEqual(['channel']);
  },
);

test('the words of a query do not match different species', () => {
  expect(searchIds('titan ray')).toEqual([]);
});

test('a species in a country is found also where a spot is named after it', () => {
  const fields = { countryCode: 'PW', speciesIds: ['manta'] };

  expect(
    searchCatalog({ 'manta-point': fields, channel: fields }, 'palau manta'),
  ).toEqual(['manta-point', 'channel']);
});

test("a spot's name is not read as a species and a location", () => {
  const fields = { speciesIds: ['manta'] };

  expect(
    searchCatalog(
      { 'manta-point': fields, 'shark-point': fields },
      'manta point',
    ),
  ).toEqual(['manta-point']);
});

test('an alias that several spots share does not match species', () => {
  const catalog = {
    dahab: { aliases: ['Red Sea'] },
    eilat: { aliases: ['Red Sea'] },
    mafia: { speciesIds: ['titan'] },
  };

  expect(searchCatalog(catalog, 'red sea')).toEqual(['dahab', 'eilat']);
});

test('the Japanese name of a country does not match longer words', () => {
  const catalog = {
    'sail-rock': { countryCode: 'TH' },
    'tiger-beach': { name: { ja: 'タイガービーチ' } },
  };

  expect(searchCatalog(catalog, 'タイ')).toEqual(['sail-rock']);
});

test('a country beside a species does not match longer words', () => {
  const catalog = {
    'koh-bon': { countryCode: 'TH', speciesIds: ['manta'] },
    'tiger-beach': { name: { ja: 'タイガービーチ' }, speciesIds: ['manta'] },
  };

  expect(searchCatalog(catalog, 'タイ manta')).toEqual(['koh-bon']);
});

test("a region's own spots precede those that contain its name by chance", () => {
  const catalog = {
    bermuda: { regionName: { ko: '서부 산호초' } },
    busan: { regionName: { ko: '부산' } },
  };

  expect(searchCatalog(catalog, '부산')).toEqual(['busan', 'bermuda']);
});

test.each([
  'okinawa snorkel',
  'snorkeling in okinawa',
  '沖縄　シュノーケル',
  '沖縄シュノーケリング',
  '沖縄でシュノーケリング',
  '冲绳浮潜',
  'okinawa beginners',
  'okinawa shore dive',
])('"%s" finds only the spots that offer it', query => {
  const regionName = { en: 'Okinawa', ja: '沖縄', zh: '冲绳' };
  const catalog = {
    'gorilla-chop': {
      regionName,
      activities: ['snorkel'],
      difficulty: 'beginner',
      entryTypes: ['shore'],
    },
    emmons: { regionName },
  };

  expect(searchCatalog(catalog, query)).toEqual(['gorilla-chop']);
});

test.each(['wrecks', 'shipwreck', '난파선', '沈船', '沉船'])(
  '"%s" finds a wreck in any interface language',
  query => {
    expect(
      searchCatalog({ emmons: { siteTypes: ['wreck'] }, sunabe: {} }, query),
    ).toEqual(['emmons']);
  },
);

test.each([
  'jeju scuba diving',
  'dive sites in jeju',
  '제주 다이빙 포인트',
  '제주다이빙',
  'jejuのダイビング',
  'jeju潜水',
])('"%s" ignores the words that describe every spot', query => {
  expect(searchIds(query)).toEqual(['munseom']);
});

test('a query with only such words matches every spot', () => {
  expect(searchIds('diving')).toEqual(listSpotIds(LISTINGS));
});

test('the plural of a species finds it', () => {
  expect(searchIds('mantas')).toEqual(['manta-point', 'channel']);
});

test('a country and a species need no space between them', () => {
  expect(searchIds('팔라우만타')).toEqual(['channel']);
});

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
    aliases: ['Indonesia trigger'],
    scientificName: 'Balistoides viridescens',
  },
];
const COUNTRY_NAMES = {
  ID: { en: 'Indonesia' },
  PW: { en: 'Palau', ja: 'パラオ' },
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
const index = createSpotSearchIndex(SPOTS, SPECIES, {
  countryNames: COUNTRY_NAMES,
  getSiteTypeName: siteType => siteType,
});

function searchIds(query, sort = 'relevance') {
  return listSpotIds(selectMatches(LISTINGS, matchSpots(index, query), sort));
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

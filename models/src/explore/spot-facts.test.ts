import { expect, test } from 'vitest';
import {
  createSpotListings,
  findNearbySpots,
  getLocalName,
  listMonthRanges,
} from '.';
import { createSpot } from '../../../__tests__/support/spot-listings';

test.each([
  ['KR', 'en', '문섬'],
  ['KR', 'ko', null],
  ['EG', 'ko', 'Munseom'],
  ['EG', 'ja', null],
])(
  'in %s, the local name for a user of "%s" is %s',
  (countryCode, language, expected) => {
    const spot = createSpot('reef', {
      countryCode,
      name: { en: 'Munseom', ko: '문섬' },
    });

    expect(getLocalName(spot, language)).toBe(expected);
  },
);

test('nearby spots are the others within a day trip, nearest first', () => {
  const origin = createSpot('origin', { lat: -16.8, lon: 179.95 });
  const spots = [
    origin,
    createSpot('distant', { lat: -16.8, lon: 177 }),
    createSpot('west', { lat: -16.8, lon: 179.5 }),
    createSpot('across-180', { lat: -16.8, lon: -179.95 }),
  ];

  expect(findNearbySpots(origin, spots).map(spot => spot.id)).toEqual([
    'across-180',
    'west',
  ]);
});

test('a month range continues across the new year', () => {
  expect(listMonthRanges([1, 2, 6, 11, 12])).toEqual([
    { firstMonth: 6, lastMonth: 6 },
    { firstMonth: 11, lastMonth: 2 },
  ]);
});

test("a listing's month is the month at its spot", () => {
  const listings = createSpotListings(
    [createSpot('jeju', { lon: 126 }), createSpot('kona', { lon: -156 })],
    {
      conditionsBySpotId: new Map(),
      origin: undefined,
      nowMs: Date.parse('2026-03-31T20:00Z'),
    },
  );

  expect(listings.map(listing => listing.localMonth)).toEqual([4, 3]);
});

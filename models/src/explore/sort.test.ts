import { expect, test } from 'vitest';
import { listAvailableSorts, sortListings } from '.';
import {
  createListing,
  createStaleView,
  createView,
  listSpotIds,
} from '../../../__tests__/support/spot-listings';

function sortIds(listings, sort, language = 'en') {
  return listSpotIds(sortListings(listings, sort, language));
}

test('distance sorts the nearest first', () => {
  const listings = [
    createListing('far', { distanceKm: 100 }),
    createListing('near', { distanceKm: 9 }),
  ];

  expect(sortIds(listings, 'distance')).toEqual(['near', 'far']);
});

test('names sort in the language of the user', () => {
  const listings = [
    createListing('chagwido', { name: { en: 'Chagwido', ko: '차귀도' } }),
    createListing('munseom', { name: { en: 'Munseom', ko: '문섬' } }),
  ];

  expect(sortIds(listings, 'name', 'ko')).toEqual(['munseom', 'chagwido']);
});

test('outdated, dangerous and unscored spots sort below any current score', () => {
  const listings = [
    createListing('unscored', { conditions: null }),
    createListing('storm', {
      conditions: createView({ score: 100, warnings: ['thunderstorm'] }),
    }),
    createListing('outdated', { conditions: createStaleView({ score: 95 }) }),
    createListing('fair', { conditions: createView({ score: 45 }) }),
    createListing('good', { conditions: createView({ score: 70 }) }),
  ];

  expect(sortIds(listings, 'score')).toEqual([
    'good',
    'fair',
    'outdated',
    'storm',
    'unscored',
  ]);
});

test('ratings sort by average, then by review count', () => {
  const listings = [
    createListing('unrated'),
    createListing('few', { rating: { ratingAvg: 4, ratingCount: 1 } }),
    createListing('many', { rating: { ratingAvg: 4, ratingCount: 9 } }),
    createListing('best', { rating: { ratingAvg: 4.5, ratingCount: 2 } }),
  ];

  expect(sortIds(listings, 'rating')).toEqual([
    'best',
    'many',
    'few',
    'unrated',
  ]);
});

test('without a query, a position or ratings, only name and score are available', () => {
  expect(listAvailableSorts([createListing('reef')], false)).toEqual([
    'name',
    'score',
  ]);
});

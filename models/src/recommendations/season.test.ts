import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { recommendForSeason } from '.';
import {
  createListing,
  createView,
  listSpotIds,
} from '../../../__tests__/support/spot-listings';

function recommendIds(listings, hemisphere = 'north') {
  return listSpotIds(recommendForSeason(listings, hemisphere, 3));
}

test.each([
  ['north', 'similan'],
  ['south', 'raja-ampat'],
])('in March, the hemisphere %s lists %s', (hemisphere, expected) => {
  const listings = [
    createListing('similan', { lat: 8, bestMonthsNorth: [3] }),
    createListing('jeju', { lat: 33, bestMonthsNorth: [9] }),
    createListing('raja-ampat', { lat: -0.5, bestMonthsNorth: [9] }),
    createListing('komodo', { lat: -8, bestMonthsNorth: [3] }),
  ];

  expect(recommendIds(listings, hemisphere)).toEqual([expected]);
});

test.each([
  ['closed', { closedMonths: [3] }],
  ['dangerous', { conditions: createView({ warnings: ['dangerousWaves'] }) }],
])('a %s spot is not recommended in its season', (id, fields) => {
  expect(recommendIds([createListing(id, fields)])).toEqual([]);
});

test('seasonal spots come nearest first, before those that are good all year', () => {
  const listings = [
    createListing('all-year', { distanceKm: 1, bestMonthsNorth: range(1, 13) }),
    createListing('far', { distanceKm: 900 }),
    createListing('near', { distanceKm: 90 }),
  ];

  expect(recommendIds(listings)).toEqual(['near', 'far', 'all-year']);
});

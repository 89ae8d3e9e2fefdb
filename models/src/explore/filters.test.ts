import { expect, test } from 'vitest';
import {
  convertRangeToSlider,
  convertSliderToRange,
  EMPTY_FILTERS,
  filterListings,
} from '.';
import {
  createListing,
  createView,
  listSpotIds,
} from '../../../__tests__/support/spot-listings';

function filterSpots(fieldsById, filters) {
  const listings = Object.entries(fieldsById).map(([id, fields]) =>
    createListing(id, fields),
  );
  return listSpotIds(
    filterListings(listings, { ...EMPTY_FILTERS, ...filters }, 'metric'),
  );
}

function createWaterTempFields(waterTempC) {
  return { conditions: createView({ waterTempC }) };
}

test('different filters combine with AND', () => {
  const spots = {
    both: { difficulty: 'beginner', activities: ['scuba', 'snorkel'] },
    onlyBeginner: { difficulty: 'beginner' },
    onlySnorkel: { activities: ['snorkel'] },
  };

  expect(
    filterSpots(spots, { difficulties: ['beginner'], activities: ['snorkel'] }),
  ).toEqual(['both']);
});

test('the values of one filter combine with OR', () => {
  const spots = {
    wreck: { siteTypes: ['wreck'] },
    reef: { siteTypes: ['reef'] },
    cave: { siteTypes: ['reef', 'cave'] },
  };

  expect(filterSpots(spots, { siteTypes: ['wreck', 'cave'] })).toEqual([
    'wreck',
    'cave',
  ]);
});

test('the entry filter keeps spots that offer that entry', () => {
  const spots = { boat: {}, both: { entryTypes: ['shore', 'boat'] } };

  expect(filterSpots(spots, { entryTypes: ['shore'] })).toEqual(['both']);
});

test('the depth range includes both bounds', () => {
  const spots = {
    shallow: { maxDepthM: 17 },
    lower: { maxDepthM: 18 },
    upper: { maxDepthM: 30 },
    deep: { maxDepthM: 31 },
  };

  expect(filterSpots(spots, { maxDepthRangeM: { min: 18, max: 30 } })).toEqual([
    'lower',
    'upper',
  ]);
});

test('the temperature range omits spots without a temperature but keeps 0 °C', () => {
  const spots = {
    ice: createWaterTempFields(0),
    lake: createWaterTempFields(null),
    unknown: { conditions: null },
  };

  expect(
    filterSpots(spots, { waterTempRangeC: { min: null, max: 10 } }),
  ).toEqual(['ice']);
});

test('the temperature range tests the whole degrees that a row shows', () => {
  const spots = {
    reads25: createWaterTempFields(25.4),
    reads26: createWaterTempFields(25.5),
  };

  expect(
    filterSpots(spots, { waterTempRangeC: { min: 26, max: null } }),
  ).toEqual(['reads26']);
});

test('a southern spot is in season six months from its stored months', () => {
  const spots = {
    march: { lat: -8, bestMonthsNorth: [9] },
    september: { lat: -8, bestMonthsNorth: [3] },
  };

  expect(filterSpots(spots, { isInSeason: true })).toEqual(['march']);
});

test('the species filter keeps the spots where it lives', () => {
  const spots = { other: {}, manta: { speciesIds: ['reef-manta'] } };

  expect(filterSpots(spots, { speciesId: 'reef-manta' })).toEqual(['manta']);
});

test('a slider in feet gives a range in metres', () => {
  expect(convertSliderToRange('depth', [30, 60], 'imperial')).toEqual({
    min: 9.144,
    max: 18.288,
  });
});

test('a thumb at the end of its scale leaves that bound open', () => {
  expect(convertSliderToRange('depth', [30, 50], 'metric')).toEqual({
    min: 30,
    max: null,
  });
});

test('a range in Celsius positions the thumbs in Fahrenheit', () => {
  expect(
    convertRangeToSlider('temperature', { min: 25, max: null }, 'imperial'),
  ).toEqual([77, 90]);
});

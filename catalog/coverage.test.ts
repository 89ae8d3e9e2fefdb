import { ACHIEVEMENT_METRICS, SPECIES_CATEGORIES } from '@sumbi/models/catalog';
import { expect, test } from 'vitest';
import { readCatalog } from './scripts/read-catalog';

const { regions, spots, species, achievements } = readCatalog();

function countSpotsInCountries(...countryCodes) {
  return spots.filter(spot => countryCodes.includes(spot.region.countryCode))
    .length;
}

function countSpotsWithActivity(activity) {
  return spots.filter(spot => spot.activities.includes(activity)).length;
}

test.each([
  [500, 'spots', spots.length],
  [
    70,
    'countries and territories',
    new Set(regions.map(region => region.countryCode)).size,
  ],
  [20, 'spots in Korea', countSpotsInCountries('KR')],
  [45, 'spots in Japan', countSpotsInCountries('JP')],
  [
    15,
    'spots in Taiwan, Hong Kong and mainland China',
    countSpotsInCountries('TW', 'HK', 'CN'),
  ],
  [100, 'snorkeling spots', countSpotsWithActivity('snorkel')],
  [80, 'skin diving spots', countSpotsWithActivity('skin')],
  [240, 'species', species.length],
  [36, 'achievements', achievements.length],
])('the catalogue has at least %d %s', (minCount, _subject, count) => {
  expect(count).toBeGreaterThanOrEqual(minCount);
});

test('at least 60% of the spots have a position source', () => {
  expect(
    spots.filter(spot => spot.positionSource).length / spots.length,
  ).toBeGreaterThanOrEqual(0.6);
});

test('every category has a species', () => {
  expect(new Set(species.map(entry => entry.category))).toEqual(
    new Set(SPECIES_CATEGORIES),
  );
});

test('every metric has an achievement', () => {
  expect(new Set(achievements.map(entry => entry.metric))).toEqual(
    new Set(ACHIEVEMENT_METRICS),
  );
});

test('no depth achievement goes beyond 40 m', () => {
  expect(
    achievements.filter(
      entry => entry.metric === 'maxDepth' && entry.threshold > 40,
    ),
  ).toEqual([]);
});

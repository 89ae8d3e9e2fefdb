import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listForecastDates, recommendForDate, recommendForToday } from '.';
import {
  createListing,
  createStaleView,
  createView,
} from '../../../__tests__/support/spot-listings';

const TODAY = '2026-03-06';
const SATURDAY = '2026-03-07';

function listIds({ recommendations }) {
  return recommendations.map(({ listing }) => listing.spot.id);
}

function rankToday(listings, scope = 'nearby') {
  return recommendForToday(listings, scope, TODAY);
}

function createForecast(date, day) {
  return createView({ forecast: [{ date, score: 90, warnings: [], ...day }] });
}

test('Today lists the ten highest current scores', () => {
  const listings = range(80, 92).map(score =>
    createListing(`spot-${score}`, { conditions: createView({ score }) }),
  );

  expect(rankToday(listings).recommendations.map(item => item.score)).toEqual([
    91, 90, 89, 88, 87, 86, 85, 84, 83, 82,
  ]);
});

test('ties break by distance, then rating, then id', () => {
  const rating = { ratingAvg: 4, ratingCount: 1 };
  const listings = [
    createListing('b', { distanceKm: 20 }),
    createListing('a', { distanceKm: 20 }),
    createListing('rated', { distanceKm: 20, rating }),
    createListing('near', { distanceKm: 10 }),
  ];

  expect(listIds(rankToday(listings))).toEqual(['near', 'rated', 'a', 'b']);
});

test.each([
  ['nearby', ['inside']],
  ['worldwide', ['inside', 'outside']],
])('around 500 km, the scope %s lists %j', (scope, expected) => {
  const listings = [
    createListing('inside', { distanceKm: 500 }),
    createListing('outside', { distanceKm: 501 }),
  ];

  expect(listIds(rankToday(listings, scope))).toEqual(expected);
});

test('with no scored spot nearby, the ranking is worldwide and says so', () => {
  const ranking = rankToday([
    createListing('lake', { distanceKm: 5, conditions: null }),
    createListing('sea', { distanceKm: 900 }),
  ]);

  expect(ranking.scope).toBe('worldwide');
  expect(listIds(ranking)).toEqual(['sea']);
});

test.each([
  ['dangerous', { conditions: createView({ warnings: ['thunderstorm'] }) }],
  ['unscored', { conditions: createView({ score: null }) }],
  ['outdated', { conditions: createStaleView() }],
  ['closed', { closedMonths: [3] }],
])('a spot that is %s is not recommended', (id, fields) => {
  const listings = [createListing(id, fields), createListing('open')];

  expect(listIds(rankToday(listings))).toEqual(['open']);
});

test("when every score is outdated, Today uses the day's forecast", () => {
  const conditions = createStaleView({ score: 12 });

  expect(
    rankToday([createListing('reef', { conditions })]).recommendations,
  ).toMatchObject([{ score: 100, day: { date: TODAY } }]);
});

test("another day ranks by that day's forecast", () => {
  const listings = [
    createListing('fair', {
      conditions: createForecast(SATURDAY, { score: 50 }),
    }),
    createListing('good', {
      conditions: createForecast(SATURDAY, { score: 70 }),
    }),
  ];

  expect(listIds(recommendForDate(listings, 'worldwide', SATURDAY))).toEqual([
    'good',
    'fair',
  ]);
});

test('a spot that closes before the chosen day is not recommended', () => {
  const listing = createListing('reef', {
    closedMonths: [4],
    conditions: createForecast('2026-04-01'),
  });

  expect(
    listIds(recommendForDate([listing], 'worldwide', '2026-04-01')),
  ).toEqual([]);
});

test("the selectable week starts on the user's own date", () => {
  const dates = listForecastDates(Date.parse('2026-02-28T16:00Z'), 9 * 60);

  expect([dates[0], dates.at(-1)]).toEqual(['2026-03-01', '2026-03-07']);
});

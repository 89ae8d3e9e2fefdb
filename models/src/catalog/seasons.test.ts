import { expect, test } from 'vitest';
import { getBestMonths, shiftMonthsForLatitude } from './seasons';

test('a northern spot keeps its stored months', () => {
  expect(getBestMonths({ lat: 33.2, bestMonthsNorth: [7, 8, 9] })).toEqual([
    7, 8, 9,
  ]);
});

test('a southern spot shifts its stored months by six', () => {
  expect(getBestMonths({ lat: -34, bestMonthsNorth: [6, 7, 8] })).toEqual([
    1, 2, 12,
  ]);
});

test('October to April survives storage just south of the equator', () => {
  const localMonths = [1, 2, 3, 4, 10, 11, 12];

  const bestMonthsNorth = shiftMonthsForLatitude(localMonths, -0.5);

  expect(getBestMonths({ lat: -0.5, bestMonthsNorth })).toEqual(localMonths);
});

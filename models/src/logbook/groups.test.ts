import { expect, test } from 'vitest';
import { createNumberedDives } from '../../../__tests__/support/dive-logs';
import {
  computeDiveTotals,
  groupDives,
  listMonthSections,
  type DiveGrouping,
} from './groups';

function listGroupSizes(grouping: DiveGrouping, logs: object[]) {
  return groupDives(createNumberedDives(logs), grouping).map(group => [
    group.value,
    group.dives.length,
  ]);
}

test('months and their dives are listed newest first', () => {
  const dives = createNumberedDives([
    { dateTime: '2026-02-10T10:00' },
    { dateTime: '2026-03-05T10:00' },
    { dateTime: '2026-03-10T10:00' },
  ]);

  expect(listMonthSections(dives)).toMatchObject([
    { yearMonth: '2026-03', diveCount: 2 },
    { diveNumber: 3 },
    { diveNumber: 2 },
    { yearMonth: '2026-02', diveCount: 1 },
    { diveNumber: 1 },
  ]);
});

test('years are listed newest first', () => {
  expect(
    listGroupSizes('year', [
      { dateTime: '2025-06-01T10:00' },
      { dateTime: '2025-12-31T23:30' },
      { dateTime: '2026-01-01T00:30' },
    ]),
  ).toEqual([
    ['2026', 1],
    ['2025', 2],
  ]);
});

test('spots are listed by dive count', () => {
  expect(
    listGroupSizes('spot', [
      { spotId: 'kr-udo' },
      { spotId: 'kr-udo' },
      { spotId: 'kr-munseom' },
    ]),
  ).toEqual([
    ['kr-udo', 2],
    ['kr-munseom', 1],
  ]);
});

test('dives without a country come last', () => {
  expect(
    listGroupSizes('country', [
      { countryCode: 'JP' },
      { countryCode: null },
      { countryCode: null },
    ]),
  ).toEqual([
    ['JP', 1],
    [null, 2],
  ]);
});

test('a dive counts for each of its buddies, ignoring case', () => {
  expect(
    listGroupSizes('buddy', [
      { buddy: 'Buddy A, Buddy B' },
      { buddy: 'buddy b' },
    ]),
  ).toEqual([
    ['Buddy B', 2],
    ['Buddy A', 1],
  ]);
});

test('totals cover the count, the bottom time and the deepest dive', () => {
  const dives = createNumberedDives([
    { maxDepthM: 30, durationMin: 35 },
    { maxDepthM: 12, durationMin: 60 },
  ]);

  expect(computeDiveTotals(dives)).toEqual({
    diveCount: 2,
    bottomTimeMin: 95,
    maxDepthM: 30,
  });
});

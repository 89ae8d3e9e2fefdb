import { describe, expect, test } from 'vitest';
import {
  computeMetricValues,
  getDisplayProgress,
  isUnlockDue,
  listAchievementProgress,
  selectFeaturedAchievements,
} from '.';

function createAchievement(metric, threshold) {
  return { id: `${metric}-${threshold}`, metric, threshold };
}

function createProgress(metric, value, threshold, unlockedAt = null) {
  return {
    achievement: createAchievement(metric, threshold),
    value,
    unlockedAt,
  };
}

test('four metrics are computed from the logs', () => {
  const dives = [
    { log: { countryCode: 'KR', maxDepthM: 18, durationMin: 45 } },
    { log: { countryCode: 'KR', maxDepthM: 12, durationMin: 50 } },
  ];

  expect(computeMetricValues(dives, {})).toEqual({
    dives: 2,
    countries: 1,
    maxDepth: 18,
    bottomTimeMin: 95,
  });
});

test('tiers rise with the thresholds of a metric', () => {
  const achievements = [100, 5, 25, 1, 10].map(threshold =>
    createAchievement('dives', threshold),
  );

  const progressList = listAchievementProgress(
    achievements,
    { dives: 0 },
    new Map(),
  );

  expect(
    progressList.map(({ achievement, tier }) => [achievement.threshold, tier]),
  ).toEqual([
    [1, 'bronze'],
    [5, 'bronze'],
    [10, 'silver'],
    [25, 'gold'],
    [100, 'pearl'],
  ]);
});

test.each([
  [9, false],
  [10, true],
])('with %d of 10 dives, an unlock is due: %s', (diveCount, expected) => {
  expect(isUnlockDue(createProgress('dives', diveCount, 10))).toBe(expected);
});

describe('displayed progress', () => {
  test.each([
    ['maxDepth', 17.9832, 18, 'imperial', { value: 59, threshold: 60 }],
    ['maxDepth', 17.9832, 18, 'metric', { value: 17, threshold: 18 }],
    ['bottomTimeMin', 59, 60, 'metric', { value: 0.9, threshold: 1 }],
  ])(
    '%s at %d of %d does not read as complete in %s units',
    (metric, value, threshold, units, expected) => {
      expect(
        getDisplayProgress(createProgress(metric, value, threshold), units),
      ).toEqual(expected);
    },
  );
});

describe('featured achievements', () => {
  function listFeaturedIds(progressList) {
    return selectFeaturedAchievements(progressList, 3).map(
      ({ achievement }) => achievement.id,
    );
  }

  test('the latest unlock precedes the closest goal of each metric', () => {
    expect(
      listFeaturedIds([
        createProgress('dives', 9, 1, '2026-01-01T00:00:00Z'),
        createProgress('dives', 9, 5, '2026-02-01T00:00:00Z'),
        createProgress('dives', 9, 10),
        createProgress('dives', 9, 12),
        createProgress('species', 1, 10),
        createProgress('reviews', 3, 5),
      ]),
    ).toEqual(['dives-5', 'dives-10', 'reviews-5']);
  });

  test('a greater depth is never suggested', () => {
    expect(listFeaturedIds([createProgress('maxDepth', 29, 30)])).toEqual([]);
  });
});

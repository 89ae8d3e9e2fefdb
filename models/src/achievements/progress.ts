import { maxBy, orderBy, partition, sortBy, uniqBy } from 'es-toolkit';
import {
  ACHIEVEMENT_METRICS,
  type Achievement,
  type AchievementMetric,
} from '../catalog';
import { computeDiveTotals, type NumberedDive } from '../logbook';
import type { AchievementUnlock } from '../records';
import { countCountries } from '../stats';

const TIERS = ['bronze', 'silver', 'gold', 'pearl'] as const;
export type AchievementTier = (typeof TIERS)[number];

export type MetricValues = Record<AchievementMetric, number>;

export interface AchievementProgress {
  achievement: Achievement;
  tier: AchievementTier;
  /** The current value of the achievement's metric. It can fall below the threshold after the unlock. */
  value: number;
  unlockedAt: string | null;
}

export function computeMetricValues(
  dives: readonly NumberedDive[],
  counts: Pick<MetricValues, 'species' | 'reviews' | 'mySpots'>,
): MetricValues {
  const { diveCount, bottomTimeMin, maxDepthM } = computeDiveTotals(dives);
  return {
    ...counts,
    dives: diveCount,
    countries: countCountries(dives),
    maxDepth: maxDepthM,
    bottomTimeMin,
  };
}

/** Only the last of a metric's achievements has the top tier. The others share the lower tiers evenly. */
function getTier(index: number, achievementCount: number): AchievementTier {
  const lastIndex = Math.max(achievementCount - 1, 1);
  return TIERS[Math.floor((index * (TIERS.length - 1)) / lastIndex)]!;
}

/** Returns the progress of every achievement, ordered by metric and threshold. */
export function listAchievementProgress(
  achievements: readonly Achievement[],
  values: MetricValues,
  unlocksById: ReadonlyMap<string, AchievementUnlock>,
): AchievementProgress[] {
  return ACHIEVEMENT_METRICS.flatMap(metric => {
    const metricAchievements = sortBy(
      achievements.filter(achievement => achievement.metric === metric),
      ['threshold'],
    );
    return metricAchievements.map((achievement, index) => ({
      achievement,
      tier: getTier(index, metricAchievements.length),
      value: values[metric],
      unlockedAt: unlocksById.get(achievement.id)?.unlockedAt ?? null,
    }));
  });
}

export function isUnlocked({ unlockedAt }: AchievementProgress): boolean {
  return unlockedAt !== null;
}

export function isUnlockDue(progress: AchievementProgress): boolean {
  return (
    !isUnlocked(progress) && progress.value >= progress.achievement.threshold
  );
}

/** A tie goes to the first. `progressList` must not be empty. */
export function findHighestTier(
  progressList: readonly AchievementProgress[],
): AchievementProgress {
  return maxBy(progressList, ({ tier }) => TIERS.indexOf(tier))!;
}

/**
 * Selects `count` achievements: the latest unlock, then the goals closest to completion, one
 * per metric. Depth is never a goal, so that the app does not urge anyone to dive deeper.
 */
export function selectFeaturedAchievements(
  progressList: readonly AchievementProgress[],
  count: number,
): AchievementProgress[] {
  const [unlocked, locked] = partition(progressList, isUnlocked);
  const latestUnlocks = orderBy(unlocked, ['unlockedAt'], ['desc']);
  const goals = orderBy(
    uniqBy(locked, ({ achievement }) => achievement.metric).filter(
      ({ achievement }) => achievement.metric !== 'maxDepth',
    ),
    [({ value, achievement }) => value / achievement.threshold],
    ['desc'],
  );
  return [
    ...latestUnlocks.slice(0, 1),
    ...goals,
    ...latestUnlocks.slice(1),
  ].slice(0, count);
}

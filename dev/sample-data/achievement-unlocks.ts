import type { Achievement, AchievementMetric } from '@sumbi/models/catalog';
import type { AchievementUnlock, DiveLog } from '@sumbi/models/records';
import { sumBy } from 'es-toolkit';
import { OWN_REVIEWS } from './reviews';
import { SAMPLE_MY_SPOTS } from './spots';

function computeMetrics(logs: DiveLog[]): Record<AchievementMetric, number> {
  return {
    dives: logs.length,
    countries: new Set(logs.map(log => log.countryCode)).size,
    species: new Set(logs.flatMap(log => log.speciesIds)).size,
    maxDepth: Math.max(...logs.map(log => log.maxDepthM)),
    bottomTimeMin: sumBy(logs, log => log.durationMin),
    reviews: OWN_REVIEWS.length,
    mySpots: SAMPLE_MY_SPOTS.length,
  };
}

/** Dates each unlock at the log that reached its threshold. `logs` is ordered from oldest to newest. */
export function createSampleUnlocks(
  achievements: Achievement[],
  logs: DiveLog[],
): AchievementUnlock[] {
  const history = logs.map((log, index) => ({
    time: log.createdAt,
    metrics: computeMetrics(logs.slice(0, index + 1)),
  }));
  return achievements.flatMap(({ id, metric, threshold }) => {
    const entry = history.find(({ metrics }) => metrics[metric] >= threshold);
    return entry ? { achievementId: id, unlockedAt: entry.time } : [];
  });
}

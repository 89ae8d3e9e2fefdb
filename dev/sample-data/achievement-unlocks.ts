import { computeMetricValues } from '@sumbi/models/achievements';
import type { Achievement } from '@sumbi/models/catalog';
import { numberDives } from '@sumbi/models/logbook';
import type { AchievementUnlock, DiveLog } from '@sumbi/models/records';
import { OWN_REVIEWS } from './reviews';
import { SAMPLE_MY_SPOTS } from './spots';

function computeSampleMetrics(logs: DiveLog[]) {
  return computeMetricValues(numberDives(logs, 0), {
    species: new Set(logs.flatMap(log => log.speciesIds)).size,
    reviews: OWN_REVIEWS.length,
    mySpots: SAMPLE_MY_SPOTS.length,
  });
}

/** Dates each unlock at the log that reached its threshold. `logs` is ordered from oldest to newest. */
export function createSampleUnlocks(
  achievements: Achievement[],
  logs: DiveLog[],
): AchievementUnlock[] {
  const history = logs.map((log, index) => ({
    time: log.createdAt,
    metrics: computeSampleMetrics(logs.slice(0, index + 1)),
  }));
  return achievements.flatMap(({ id, metric, threshold }) => {
    const entry = history.find(({ metrics }) => metrics[metric] >= threshold);
    return entry ? { achievementId: id, unlockedAt: entry.time } : [];
  });
}

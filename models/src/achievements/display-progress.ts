import { convertToDisplay, type UnitSystem } from '../units';
import type { AchievementProgress } from './progress';

const MINUTES_PER_TENTH_HOUR = 6;

/**
 * Converts depths to whole metres or feet, and minutes to hours with one decimal. The value rounds
 * down and the threshold up, so that a locked achievement never reads as complete.
 */
export function getDisplayProgress(
  { achievement: { metric, threshold }, value }: AchievementProgress,
  units: UnitSystem,
): { value: number; threshold: number } {
  switch (metric) {
    case 'maxDepth':
      return {
        value: Math.floor(convertToDisplay('depth', value, units, 3)),
        threshold: Math.ceil(convertToDisplay('depth', threshold, units, 3)),
      };
    case 'bottomTimeMin':
      return {
        value: Math.floor(value / MINUTES_PER_TENTH_HOUR) / 10,
        threshold: Math.ceil(threshold / MINUTES_PER_TENTH_HOUR) / 10,
      };
    default:
      return { value, threshold };
  }
}

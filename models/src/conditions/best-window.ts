import { maxBy } from 'es-toolkit';
import { MINUTES_PER_DAY } from '../time';
import type { HourForecast, TimeWindow } from './conditions';
import { SCORE_BAND_RANGES } from './score';

const SCORE_TOLERANCE = 4;

type RatedHour = Pick<HourForecast, 'minuteOfDay' | 'score' | 'warnings'>;

/**
 * Returns the longest run of consecutive `hours` that are neither dangerous nor poor and
 * score within `SCORE_TOLERANCE` of the best such hour. The earliest run wins a tie.
 */
export function findBestWindow(hours: RatedHour[]): TimeWindow | null {
  const safeHours = hours.flatMap(({ minuteOfDay, score, warnings }) =>
    score !== null && warnings.length === 0 ? [{ minuteOfDay, score }] : [],
  );
  const topScore = Math.max(...safeHours.map(hour => hour.score));
  const minScore = Math.max(
    topScore - SCORE_TOLERANCE,
    SCORE_BAND_RANGES.fair.min,
  );
  const bestHours = safeHours.filter(hour => hour.score >= minScore);

  const runs: TimeWindow[] = [];
  for (const { minuteOfDay } of bestHours) {
    const endMinute = Math.min(minuteOfDay + 60, MINUTES_PER_DAY);
    const lastRun = runs.at(-1);
    if (lastRun?.endMinute === minuteOfDay) {
      lastRun.endMinute = endMinute;
    } else {
      runs.push({ startMinute: minuteOfDay, endMinute });
    }
  }
  return maxBy(runs, run => run.endMinute - run.startMinute) ?? null;
}

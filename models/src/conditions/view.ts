import { HOUR_MS } from '../time';
import type { ConditionsSummary } from './conditions';
import { getLocalTime } from './local-time';
import { getScoreBand, type ScoreBand } from './score';
import { isDanger, type Warning } from './warnings';

/** Current values count as current until one hour after the hour that they describe. */
const MAX_CURRENT_HOUR_AGE_MS = 2 * HOUR_MS;
/** Under a request quota, the server reads the current hour from a forecast several hours old. */
const MAX_FORECAST_AGE_MS = 12 * HOUR_MS;

/** Selects the colour and the word that accompany a score. */
export type ScoreStatus = ScoreBand | 'danger' | 'unscored' | 'stale';

/** What may be shown of a summary at a given time. */
export interface ConditionsView extends ConditionsSummary {
  /** `stale` if the current values are too old to be presented as current. */
  status: ScoreStatus;
  /** The current date at the spot. `forecast` has no earlier day. */
  localDate: string;
}

/** Returns the status of the current hour, of a forecast hour or of a day. A danger replaces the band. */
export function getScoreStatus({
  score,
  warnings,
}: {
  score: number | null;
  warnings: Warning[];
}): ScoreStatus {
  if (warnings.some(isDanger)) {
    return 'danger';
  }
  return score === null ? 'unscored' : getScoreBand(score);
}

/** Returns null if there is no summary or all its days have passed. */
export function getConditionsView(
  summary: ConditionsSummary | undefined,
  nowMs: number,
): ConditionsView | null {
  if (!summary) {
    return null;
  }
  const localDate = getLocalTime(nowMs, summary.utcOffsetMin).date;
  const forecast = summary.forecast.filter(day => day.date >= localDate);
  if (forecast.length === 0) {
    return null;
  }
  const isStale =
    nowMs - Date.parse(summary.validAt) >= MAX_CURRENT_HOUR_AGE_MS ||
    nowMs - Date.parse(summary.fetchedAt) >= MAX_FORECAST_AGE_MS;
  const status = isStale ? 'stale' : getScoreStatus(summary);
  return { ...summary, forecast, localDate, status };
}

/** Orders by fetch time, then by hour. */
export function isNewerSummary(
  summary: ConditionsSummary,
  other: ConditionsSummary,
): boolean {
  if (summary.fetchedAt !== other.fetchedAt) {
    return summary.fetchedAt > other.fetchedAt;
  }
  return summary.validAt > other.validAt;
}

import {
  computeFormulaScore,
  findHour,
  getRecentRainMm,
  getWeatherType,
  type ConditionsSite,
  type DiveScore,
  type WeatherHour,
  type WeatherSeries,
  type WeatherType,
} from '@sumbi/models/conditions';
import { pick } from 'es-toolkit';

const HOURLY_VARIABLES = [
  'waveHeightM',
  'wavePeriodS',
  'swellHeightM',
  'swellPeriodS',
  'windSpeedMs',
  'windGustMs',
  'currentSpeedMs',
  'waterTempC',
  'airTempC',
] as const;

/** Has no name or position, so the scoring model learns nothing about a private spot. */
export interface ScoringInput
  extends Pick<WeatherHour, (typeof HOURLY_VARIABLES)[number]>,
    Pick<ConditionsSite, 'entryTypes' | 'difficulty'> {
  weather: WeatherType | null;
  rainLast72HoursMm: number | null;
  formula: DiveScore;
}

export interface Scorer {
  /** Rejects if the model fails or its answer is invalid. */
  scoreConditions(input: ScoringInput, signal: AbortSignal): Promise<DiveScore>;
}

/** Returns null if the hour of `timeMs` has no formula score to bound the model's. */
export function buildScoringInput(
  site: ConditionsSite,
  series: WeatherSeries,
  timeMs: number,
): ScoringInput | null {
  const hour = findHour(series, timeMs);
  const formula = hour && computeFormulaScore(hour);
  if (!formula) {
    return null;
  }
  return {
    ...pick(hour, HOURLY_VARIABLES),
    weather: getWeatherType(hour.weatherCode),
    rainLast72HoursMm: getRecentRainMm(series, hour.timeMs),
    entryTypes: site.entryTypes,
    difficulty: site.difficulty,
    formula,
  };
}

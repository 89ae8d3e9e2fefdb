import { clamp } from 'es-toolkit';

/** The deciding factor of a score. The last five are factors that only the scoring model sees. */
export const SCORE_REASONS = [
  'calm',
  'smallWaves',
  'highWaves',
  'breeze',
  'strongWind',
  'coldWater',
  'hotWater',
  'longSwell',
  'gusts',
  'rain',
  'current',
  'roughEntry',
] as const;
export type ScoreReason = (typeof SCORE_REASONS)[number];

export const SCORE_SOURCES = ['ai', 'formula'] as const;
export type ScoreSource = (typeof SCORE_SOURCES)[number];

/** In descending order of score. */
export const SCORE_BANDS = ['excellent', 'good', 'fair', 'poor'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

export const SCORE_BAND_RANGES = {
  excellent: { min: 80, max: 100 },
  good: { min: 60, max: 79 },
  fair: { min: 40, max: 59 },
  poor: { min: 0, max: 39 },
} satisfies Record<ScoreBand, unknown>;

/** The formula subtracts nothing within these limits. */
export const IDEAL_CONDITIONS = {
  maxWaveHeightM: 0.5,
  maxWindSpeedMs: 5,
  minWaterTempC: 20,
  maxWaterTempC: 32,
};

export const MAX_MODEL_SCORE_DIFFERENCE = 20;

const MIN_CALM_SCORE = 95;
/** In hundredths of a point: the penalties of 1.25 m waves and of 10 m/s wind. */
const HIGH_WAVES_PENALTY = 1875;
const STRONG_WIND_PENALTY = 1500;

export interface ScoreInputs {
  waveHeightM: number | null;
  windSpeedMs: number | null;
  waterTempC: number | null;
}

export interface DiveScore {
  score: number;
  reason: ScoreReason;
}

/** In hundredths of a point. Integers keep a half point exact, so it always rounds up. */
export interface ScorePenalties {
  waves: number;
  wind: number;
  water: number;
}

function convertToHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Returns null if an input is missing. */
export function computePenalties({
  waveHeightM,
  windSpeedMs,
  waterTempC,
}: ScoreInputs): ScorePenalties | null {
  if (waveHeightM === null || windSpeedMs === null || waterTempC === null) {
    return null;
  }
  const excessWaveHeightM = waveHeightM - IDEAL_CONDITIONS.maxWaveHeightM;
  const excessWindSpeedMs = windSpeedMs - IDEAL_CONDITIONS.maxWindSpeedMs;
  const excessTempC = Math.max(
    IDEAL_CONDITIONS.minWaterTempC - waterTempC,
    waterTempC - IDEAL_CONDITIONS.maxWaterTempC,
  );
  return {
    waves: clamp(25 * convertToHundredths(excessWaveHeightM), 0, 5000),
    wind: clamp(3 * convertToHundredths(excessWindSpeedMs), 0, 3000),
    water: clamp(2 * convertToHundredths(excessTempC), 0, 2000),
  };
}

function getLargestPenaltyReason(
  { waves, wind, water }: ScorePenalties,
  { waterTempC }: ScoreInputs,
): ScoreReason {
  if (waves >= wind && waves >= water) {
    return waves >= HIGH_WAVES_PENALTY ? 'highWaves' : 'smallWaves';
  }
  if (wind >= water) {
    return wind >= STRONG_WIND_PENALTY ? 'strongWind' : 'breeze';
  }
  return waterTempC !== null && waterTempC > IDEAL_CONDITIONS.maxWaterTempC
    ? 'hotWater'
    : 'coldWater';
}

/** Returns null if an input is missing. */
export function computeFormulaScore(inputs: ScoreInputs): DiveScore | null {
  const penalties = computePenalties(inputs);
  if (!penalties) {
    return null;
  }
  const { waves, wind, water } = penalties;
  const score = Math.round((10_000 - waves - wind - water) / 100);
  return {
    score,
    reason:
      score >= MIN_CALM_SCORE
        ? 'calm'
        : getLargestPenaltyReason(penalties, inputs),
  };
}

/** Selects `modelScore` if it is within `MAX_MODEL_SCORE_DIFFERENCE` of the formula, and the formula otherwise. */
export function selectScore(
  inputs: ScoreInputs,
  modelScore: DiveScore | null,
): {
  score: number | null;
  scoreReason: ScoreReason | null;
  scoreSource: ScoreSource;
} {
  const formulaScore = computeFormulaScore(inputs);
  const isModelAccepted =
    formulaScore !== null &&
    modelScore !== null &&
    Math.abs(modelScore.score - formulaScore.score) <=
      MAX_MODEL_SCORE_DIFFERENCE;
  const selected = isModelAccepted ? modelScore : formulaScore;
  return {
    score: selected?.score ?? null,
    scoreReason: selected?.reason ?? null,
    scoreSource: isModelAccepted ? 'ai' : 'formula',
  };
}

export function getScoreBand(score: number): ScoreBand {
  return (
    SCORE_BANDS.find(band => score >= SCORE_BAND_RANGES[band].min) ?? 'poor'
  );
}

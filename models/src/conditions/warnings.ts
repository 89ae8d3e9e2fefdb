import type { ScoreInputs } from './score';

const DANGERS = ['thunderstorm', 'dangerousWaves', 'dangerousWind'] as const;
const CAUTIONS = [
  'highWaves',
  'strongWind',
  'thunderstormRisk',
  'coldWater',
  'recentRain',
] as const;

/** In descending order of severity. */
export const WARNINGS = [...DANGERS, ...CAUTIONS] as const;
export type Warning = (typeof WARNINGS)[number];

export const DANGEROUS_WAVE_HEIGHT_M = 2.5;
export const DANGEROUS_WIND_SPEED_MS = 14;

export type WarningLevel = 'danger' | 'caution';

export interface WarningInputs extends ScoreInputs {
  /** The precipitation of the preceding 72 hours. */
  recentRainMm: number | null;
  hasShoreEntry: boolean;
  hasThunderstormNow: boolean;
  hasThunderstormInDay: boolean;
}

function isAtLeast(value: number | null, threshold: number): boolean {
  return value !== null && value >= threshold;
}

/** Uses whichever inputs exist. A danger replaces the caution about the same input. */
export function listWarnings(inputs: WarningInputs): Warning[] {
  const { waveHeightM, windSpeedMs, waterTempC, hasThunderstormNow } = inputs;
  const dangerousWaves = isAtLeast(waveHeightM, DANGEROUS_WAVE_HEIGHT_M);
  const dangerousWind = isAtLeast(windSpeedMs, DANGEROUS_WIND_SPEED_MS);
  const isActive: Record<Warning, boolean> = {
    thunderstorm: hasThunderstormNow,
    dangerousWaves,
    dangerousWind,
    highWaves:
      !dangerousWaves && isAtLeast(waveHeightM, inputs.hasShoreEntry ? 1 : 1.5),
    strongWind: !dangerousWind && isAtLeast(windSpeedMs, 10),
    thunderstormRisk: !hasThunderstormNow && inputs.hasThunderstormInDay,
    coldWater: waterTempC !== null && waterTempC < 10,
    recentRain: isAtLeast(inputs.recentRainMm, 25),
  };
  return WARNINGS.filter(warning => isActive[warning]);
}

export function isDanger(warning: Warning): boolean {
  return DANGERS.some(danger => danger === warning);
}

/** Returns the level of the most severe warning, or null if there is none. */
export function getWarningLevel(warnings: Warning[]): WarningLevel | null {
  if (warnings.length === 0) {
    return null;
  }
  return warnings.some(isDanger) ? 'danger' : 'caution';
}

/** False under a danger warning, which applies to snorkelers too. */
export function hasSnorkelCaution({
  waveHeightM,
  windSpeedMs,
  warnings,
}: Omit<ScoreInputs, 'waterTempC'> & { warnings: Warning[] }): boolean {
  return (
    !warnings.some(isDanger) &&
    (isAtLeast(waveHeightM, 0.6) || isAtLeast(windSpeedMs, 7))
  );
}

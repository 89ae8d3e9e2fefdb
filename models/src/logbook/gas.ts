import type { DiveLog } from '../records';

export const AIR_OXYGEN_PERCENT = 21;
export const OXYGEN_PRESETS = [AIR_OXYGEN_PERCENT, 32, 36];

/** `tankL` is the water volume. The names are the same in every language. */
export const TANK_PRESETS = [
  { name: 'AL80', tankL: 11.1 },
  { name: '10 L', tankL: 10 },
  { name: '12 L', tankL: 12 },
  { name: '15 L', tankL: 15 },
  { name: 'AL63', tankL: 9 },
  { name: 'AL100', tankL: 13.2 },
  { name: 'HP100', tankL: 12.9 },
  { name: '2 × 12 L', tankL: 24 },
];

const METERS_PER_BAR = 10;

/** Returns the gas breathed in litres a minute at surface pressure, or null if an input is missing. */
export function getGasConsumptionLPerMin({
  tankL,
  startPressureBar,
  endPressureBar,
  avgDepthM,
  durationMin,
}: DiveLog): number | null {
  if (
    tankL === null ||
    startPressureBar === null ||
    endPressureBar === null ||
    avgDepthM === null
  ) {
    return null;
  }
  const gasVolumeL = (startPressureBar - endPressureBar) * tankL;
  const ambientPressureBar = 1 + avgDepthM / METERS_PER_BAR;
  return gasVolumeL > 0 ? gasVolumeL / durationMin / ambientPressureBar : null;
}

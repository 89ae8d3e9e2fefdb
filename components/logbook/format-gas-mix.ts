import { AIR_OXYGEN_PERCENT } from '@sumbi/models/logbook';
import type { TFunction } from 'i18next';

/** "Air", "EAN32", or the percentage for a mix that is not nitrox. */
export function formatGasMix(oxygenPercent: number, t: TFunction): string {
  const percent = Math.round(oxygenPercent);
  if (percent === AIR_OXYGEN_PERCENT) {
    return t('logbook.air');
  }
  const isNitrox = percent > AIR_OXYGEN_PERCENT && percent < 100;
  return isNitrox ? `EAN${percent}` : `O₂ ${percent}%`;
}

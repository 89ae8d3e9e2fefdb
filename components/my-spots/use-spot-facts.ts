import type { MySpot } from '@sumbi/models/records';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../common';

/** Returns the difficulty and the depth as text, where they are known. */
export function useSpotFacts({ difficulty, maxDepthM }: MySpot): string[] {
  const { t } = useTranslation();
  const { formatMeasure } = useFormatter();
  return compact([
    difficulty && t(`catalog.difficulties.${difficulty}`),
    maxDepthM !== null &&
      t('mySpots.depth', { depth: formatMeasure('depth', maxDepthM) }),
  ]);
}

import {
  getDisplayProgress,
  type AchievementProgress,
} from '@sumbi/models/achievements';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../common';

export function useAchievementText(progress: AchievementProgress) {
  const { t } = useTranslation();
  const { units, formatNumber, getUnitSymbol, localizeText } = useFormatter();
  const { metric, title } = progress.achievement;
  const { value, threshold } = getDisplayProgress(progress, units);
  const depthUnit = getUnitSymbol('depth');

  function formatThreshold(): string {
    const number = formatNumber(threshold);
    switch (metric) {
      case 'maxDepth':
        return `${number} ${depthUnit}`;
      case 'bottomTimeMin':
        return t('common.hours', { hours: number });
      default:
        return number;
    }
  }

  return {
    title: localizeText(title),
    goal: t(`achievements.goals.${metric}`, {
      count: threshold,
      unit: depthUnit,
    }),
    /** "30 m" */
    threshold: formatThreshold(),
    /** "24 / 30 m" */
    ratio: `${formatNumber(Math.min(value, threshold))} / ${formatThreshold()}`,
  };
}

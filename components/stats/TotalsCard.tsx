import { computeDiveTotals, type NumberedDive } from '@sumbi/models/logbook';
import { countCountries } from '@sumbi/models/stats';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../common';
import { FigureGrid, type Figure } from './FigureGrid';

/** From this total on, the minutes are dropped so that the figure fits its column. */
const WHOLE_HOURS_THRESHOLD_MIN = 600;

interface TotalsCardProps {
  dives: readonly NumberedDive[];
  speciesCount: number;
  /** Shown after the five totals. */
  extraFigures: Figure[];
}

export function TotalsCard({
  dives,
  speciesCount,
  extraFigures,
}: TotalsCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMeasure } = useFormatter();
  const { diveCount, bottomTimeMin, maxDepthM } = computeDiveTotals(dives);
  const shownTimeMin =
    bottomTimeMin < WHOLE_HOURS_THRESHOLD_MIN
      ? bottomTimeMin
      : bottomTimeMin - (bottomTimeMin % 60);

  return (
    <FigureGrid
      figures={[
        {
          icon: 'diving-scuba-tank',
          label: t('stats.totals.dives'),
          value: t('stats.values.dives', { value: diveCount }),
        },
        {
          icon: 'timer-outline',
          label: t('stats.totals.bottomTime'),
          value: formatDuration(shownTimeMin),
        },
        {
          icon: 'arrow-collapse-down',
          label: t('stats.totals.deepest'),
          value: formatMeasure('depth', maxDepthM),
        },
        {
          icon: 'earth',
          label: t('stats.totals.countries'),
          value: t('stats.values.countries', { value: countCountries(dives) }),
        },
        {
          icon: 'fish',
          label: t('stats.totals.species'),
          value: t('stats.values.species', { value: speciesCount }),
        },
        ...extraFigures,
      ]}
    />
  );
}

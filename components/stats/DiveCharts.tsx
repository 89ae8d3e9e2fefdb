import type { NumberedDive } from '@sumbi/models/logbook';
import {
  countDivesByCalendarMonth,
  countDivesByDepth,
  countDivesByYear,
} from '@sumbi/models/stats';
import { useTranslation } from 'react-i18next';
import { Section, useFormatter } from '../common';
import { BarList } from './BarList';
import { MonthChart } from './MonthChart';

/** `dives` must not be empty. */
export function DiveCharts({ dives }: { dives: readonly NumberedDive[] }) {
  const { t } = useTranslation();
  const { units, getUnitSymbol } = useFormatter();
  const depthUnit = getUnitSymbol('depth');
  const depthBars = countDivesByDepth(dives, units).map(
    ({ minDepth, maxDepth, diveCount }) => ({
      label:
        maxDepth === null
          ? `> ${minDepth} ${depthUnit}`
          : `${minDepth}–${maxDepth} ${depthUnit}`,
      diveCount,
    }),
  );
  const yearBars = countDivesByYear(dives).map(({ year, diveCount }) => ({
    label: year,
    diveCount,
  }));
  const hasSeveralYears = yearBars.length > 1;

  return (
    <>
      <Section title={t('stats.byMonth')}>
        <MonthChart
          counts={countDivesByCalendarMonth(dives)}
          caption={
            hasSeveralYears ? t('stats.allYearsCombined') : yearBars[0]!.label
          }
        />
      </Section>
      {hasSeveralYears && (
        <Section title={t('stats.byYear')}>
          <BarList bars={yearBars} />
        </Section>
      )}
      <Section title={t('stats.byDepth')}>
        <BarList bars={depthBars} />
      </Section>
    </>
  );
}

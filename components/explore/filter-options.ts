import type { Species } from '@sumbi/models/catalog';
import {
  isBounded,
  OPEN_RANGE,
  type SpotFilters,
  type ValueRange,
} from '@sumbi/models/explore';
import type { Measure } from '@sumbi/models/units';
import { compact, without } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../translation/formatter';

export interface FilterOption {
  label: string;
  /** What pressing the option's chip changes. */
  changes: Partial<SpotFilters>;
}

/** "10–30 m", "30 m or less", "10 m or more" or "Any" */
export function formatValueRange(
  measure: Measure,
  { min, max }: ValueRange,
  { formatMeasure, formatRange }: Formatter,
  t: TFunction,
): string {
  if (min !== null && max !== null) {
    return formatRange(measure, min, max, 0);
  }
  if (min !== null) {
    return t('explore.range.atLeast', {
      value: formatMeasure(measure, min, 0),
    });
  }
  if (max !== null) {
    return t('explore.range.atMost', { value: formatMeasure(measure, max, 0) });
  }
  return t('explore.range.any');
}

/** Lists each active filter value with the change that removes it. */
export function listActiveFilters(
  filters: SpotFilters,
  speciesById: ReadonlyMap<string, Species>,
  formatter: Formatter,
  t: TFunction,
): FilterOption[] {
  const { activities, difficulties, entryTypes, siteTypes } = filters;
  const { speciesId, maxDepthRangeM, waterTempRangeC } = filters;
  const species = speciesId === null ? undefined : speciesById.get(speciesId);
  return compact<FilterOption | false>([
    speciesId !== null && {
      label: species
        ? formatter.localizeText(species.names)
        : t('spotDetail.species'),
      changes: { speciesId: null },
    },
    ...activities.map(value => ({
      label: t(`catalog.activities.${value}`),
      changes: { activities: without(activities, value) },
    })),
    ...difficulties.map(value => ({
      label: t(`catalog.difficulties.${value}`),
      changes: { difficulties: without(difficulties, value) },
    })),
    isBounded(maxDepthRangeM) && {
      label: t('explore.filters.depthChip', {
        range: formatValueRange('depth', maxDepthRangeM, formatter, t),
      }),
      changes: { maxDepthRangeM: OPEN_RANGE },
    },
    isBounded(waterTempRangeC) && {
      label: t('explore.filters.temperatureChip', {
        range: formatValueRange('temperature', waterTempRangeC, formatter, t),
      }),
      changes: { waterTempRangeC: OPEN_RANGE },
    },
    filters.isInSeason && {
      label: t('explore.filters.inSeason'),
      changes: { isInSeason: false },
    },
    ...entryTypes.map(value => ({
      label: t(`catalog.entryTypes.${value}`),
      changes: { entryTypes: without(entryTypes, value) },
    })),
    ...siteTypes.map(value => ({
      label: t(`catalog.siteTypes.${value}`),
      changes: { siteTypes: without(siteTypes, value) },
    })),
  ]);
}

/** Lists the most common filters that are not in use, with the change that applies each. */
export function listSuggestedFilters(
  { activities, difficulties, entryTypes, isInSeason }: SpotFilters,
  t: TFunction,
): FilterOption[] {
  return compact<FilterOption | false>([
    activities.length === 0 && {
      label: t('catalog.activities.scuba'),
      changes: { activities: ['scuba'] },
    },
    difficulties.length === 0 && {
      label: t('catalog.difficulties.beginner'),
      changes: { difficulties: ['beginner'] },
    },
    activities.length === 0 && {
      label: t('catalog.activities.snorkel'),
      changes: { activities: ['snorkel'] },
    },
    !isInSeason && {
      label: t('explore.filters.inSeason'),
      changes: { isInSeason: true },
    },
    entryTypes.length === 0 && {
      label: t('catalog.entryTypes.shore'),
      changes: { entryTypes: ['shore'] },
    },
  ]);
}

import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, useAppStore, useFormatter } from '../common';
import { listActiveFilters } from './filter-options';
import type { ExploreResults } from './use-explore-results';

interface SearchResultsChipProps {
  results: ExploreResults;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

/** Lets another screen apply the query and filters of Explore. Renders nothing without any. */
export function SearchResultsChip({
  results: { query, filters },
  isSelected,
  onChange,
}: SearchResultsChipProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const speciesById = useAppStore('catalog', state => state.speciesById);
  const activeFilters = listActiveFilters(filters, speciesById, formatter, t);
  const criteria = compact([query, ...activeFilters.map(({ label }) => label)]);
  if (criteria.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      <Chip
        icon={isSelected ? 'check' : 'filter-variant'}
        label={t('explore.onlyResults', { criteria: criteria.join(' · ') })}
        isSelected={isSelected}
        onPress={() => onChange(!isSelected)}
      />
    </ChipGroup>
  );
}

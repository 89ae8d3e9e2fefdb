import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, useAppStore, useFormatter } from '../common';
import { listActiveFilters, listSuggestedFilters } from './filter-options';

export function FilterChips({ onOpenFilters }: { onOpenFilters(): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const speciesById = useAppStore('catalog', state => state.speciesById);
  const filters = useAppStore('explore', state => state.filters);
  const updateFilters = useAppStore('explore', state => state.updateFilters);
  const activeFilters = listActiveFilters(filters, speciesById, formatter, t);
  const title = t('explore.filters.title');

  return (
    <ChipRow>
      <Chip
        icon="white-balance-sunny"
        label={t('common.today')}
        onPress={() => navigation.navigate('Recommendations')}
      />
      <Chip
        icon="tune-variant"
        label={
          activeFilters.length === 0
            ? title
            : `${title} · ${activeFilters.length}`
        }
        onPress={onOpenFilters}
      />
      {activeFilters.map(({ label, changes }) => (
        <Chip
          key={label}
          label={label}
          isSelected
          trailingIcon="close"
          role="button"
          aria-checked={undefined}
          aria-label={t('explore.filters.remove', { filter: label })}
          onPress={() => updateFilters(changes)}
        />
      ))}
      {listSuggestedFilters(filters, t).map(({ label, changes }) => (
        <Chip
          key={label}
          label={label}
          onPress={() => updateFilters(changes)}
        />
      ))}
    </ChipRow>
  );
}

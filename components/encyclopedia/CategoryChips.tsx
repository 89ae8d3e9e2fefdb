import {
  SPECIES_CATEGORIES,
  type Species,
  type SpeciesCategory,
} from '@sumbi/models/catalog';
import { filterByCategory } from '@sumbi/models/collection';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, useFormatter } from '../common';

interface CategoryChipsProps {
  /** The species that the chips count. */
  species: readonly Species[];
  value: SpeciesCategory | null;
  onChange(category: SpeciesCategory | null): void;
}

export function CategoryChips({
  species,
  value,
  onChange,
}: CategoryChipsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <ChipRow>
      {[null, ...SPECIES_CATEGORIES].map(category => {
        const name = category
          ? t(`encyclopedia.categories.${category}`)
          : t('encyclopedia.allCategories');
        const speciesCount = filterByCategory(species, category).length;
        return (
          <Chip
            key={name}
            role="radio"
            label={`${name} · ${formatNumber(speciesCount)}`}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        );
      })}
    </ChipRow>
  );
}

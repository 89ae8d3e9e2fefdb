import { SPECIES_SORTS, type SpeciesSort } from '@sumbi/models/collection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Sheet } from '../common';

interface SortButtonProps {
  sort: SpeciesSort;
  onChange(sort: SpeciesSort): void;
}

export function SortButton({ sort, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('encyclopedia.sort.title');

  return (
    <>
      <IconButton
        icon="sort-variant"
        color="onPrimary"
        label={title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        hasMargin={false}
        onClose={() => setIsSheetOpen(false)}
      >
        {SPECIES_SORTS.map(option => (
          <ListRow
            key={option}
            title={t(`encyclopedia.sort.${option}`)}
            isSelected={option === sort}
            onPress={() => {
              onChange(option);
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

import type { SpotSort } from '@sumbi/models/explore';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import { Icon, ListRow, Sheet, Text, Touchable, useAppStore } from '../common';
import { useLocate } from '../spots';

interface SortButtonProps {
  sort: SpotSort;
  availableSorts: SpotSort[];
}

export function SortButton({ sort, availableSorts }: SortButtonProps) {
  const { t } = useTranslation();
  const setSort = useAppStore('explore', state => state.setSort);
  const { locateUser, permissionDialog } = useLocate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`explore.sort.${sort}`);
  // Distance is offered without a position too, and choosing it requests one.
  const options = union<SpotSort>(availableSorts, ['distance']);

  function chooseSort(option: SpotSort) {
    setSort(option);
    setIsSheetOpen(false);
    if (!availableSorts.includes(option)) {
      locateUser();
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('explore.sort.current', { sort: label })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="label" color="accent">
          {label}
        </Text>
        <Icon name="menu-down" size={20} />
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('explore.sort.title')}
        hasMargin={false}
        onClose={() => setIsSheetOpen(false)}
      >
        {options.map(option => (
          <ListRow
            key={option}
            title={t(`explore.sort.${option}`)}
            isSelected={option === sort}
            onPress={() => chooseSort(option)}
          />
        ))}
      </Sheet>
      {permissionDialog}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
